import { expect, test } from 'vitest';
import { clientFor, PASSWORD } from '@/tests/support/client';
import { addFollowers, follow, publishBare } from '@/tests/support/releases';
import { addTitle } from '@/tests/support/rows';
import { startTestServer, useServer } from '@/tests/support/server';

const server = useServer();
const PATIENT = { timeout: 20_000 };

async function follower(title: { id: string }, preferences = {}, notify: 0 | 1 = 1) {
  const user = await server.signUp();
  await user.patch('/me', preferences);
  await follow(server.context, user, title, notify);
  return { ...user, alerts: async () => (await user.get('/alerts')).items };
}

test('20 episodes together are one alert, for those with the bell and the switch on', async () => {
  const title = await addTitle(server.db);
  const keen = await follower(title);
  const quiet = [await follower(title, {}, 0), await follower(title, { episodeAlerts: false })];
  const socket = await keen.connect();
  const episodes = Array.from({ length: 20 }, (_, index) => index + 1);
  await publishBare(server.context, title.id, episodes);
  const alerts = await keen.alerts();
  expect(alerts).toMatchObject([{ titleId: title.id, episodes, audio: 'sub' }]);
  await expect.poll(() => socket.received('alert:new'), PATIENT).toEqual(alerts);
  for (const user of quiet) expect(await user.alerts()).toEqual([]);
  socket.close();
});

test('a later dub alerts only dub viewers', async () => {
  const title = await addTitle(server.db);
  const [sub, dub] = [await follower(title), await follower(title, { audio: 'dub' })];
  await publishBare(server.context, title.id, [1]);
  server.advanceClock(1000);
  await publishBare(server.context, title.id, [1], 'dub');
  expect(await sub.alerts()).toMatchObject([{ audio: 'sub' }]);
  expect(await dub.alerts()).toMatchObject([{ audio: 'dub' }, { audio: 'sub' }]);
});

test('each device collects an alert once, however often it registers', async () => {
  const title = await addTitle(server.db);
  const phone = await follower(title);
  const { accessToken } = await server.anonymous.post('/auth/login', {
    email: phone.email,
    password: PASSWORD,
  });
  const devices = [phone, clientFor(server.url, accessToken)];
  for (const device of devices) await device.put('/alerts/device', { token: 'local', platform: 'ios' });
  await publishBare(server.context, title.id, [1]);
  for (const count of [1, 0]) {
    for (const device of devices) {
      await device.put('/alerts/device', { token: 'local', platform: 'ios' });
      expect((await device.post('/alerts/collect')).items).toHaveLength(count);
    }
  }
});

test('an alert waits until the device says that it was shown', async () => {
  const title = await addTitle(server.db);
  const phone = await follower(title);
  await phone.put('/alerts/device', { token: 'local', platform: 'ios' });
  await publishBare(server.context, title.id, [1]);
  const collect = async (...shown: string[]) => (await phone.post('/alerts/collect', { shown })).items;
  const [alert] = await phone.alerts();
  expect([await collect(), await collect(title.id)]).toEqual([[alert], [alert]]);
  expect([await collect(alert.id), await collect()]).toEqual([[], []]);
});

test('a restart while followers are being told loses and repeats nothing, nor does publishing again', async () => {
  const first = await startTestServer();
  const title = await addTitle(first.db);
  const ids = await addFollowers(first.context, title.id, 2100);
  await publishBare(first.context, title.id, [1]);
  await first.close();

  const second = await startTestServer(first.settings);
  second.advanceClock(60_000);
  await publishBare(second.context, title.id, [1]);
  const stored = () => second.db.selectFrom('alerts').select('userId').execute();
  await expect.poll(async () => (await stored()).length, PATIENT).toBe(ids.length);
  expect(await second.db.selectFrom('announcements').select('id').execute()).toHaveLength(1);
  await second.close();
}, 60_000);
