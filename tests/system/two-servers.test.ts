import { beforeAll, expect, test } from 'vitest';
import { say } from '../support/chats';
import { clientFor, signUp } from '../support/client';
import { useCluster } from '../support/cluster';
import { follow, publishBare } from '../support/releases';
import { addEpisode, addTitle, befriend } from '../support/rows';

const cluster = useCluster({ RATE_LIMITS: 'on' });
let aki, ben, akis, bens;
const onServer = (index: number, user) => clientFor(cluster.servers[index].url, user.accessToken);

beforeAll(async () => {
  [aki, ben] = await Promise.all(cluster.servers.map(({ url }) => signUp(url)));
  await befriend(cluster.db, aki, ben);
  [akis, bens] = await Promise.all([aki.connect(), ben.connect()]);
});

test('a position saved on one server reaches the same viewer on the other', async () => {
  const episode = await addEpisode(cluster.db, (await addTitle(cluster.db)).id);
  await onServer(1, aki).put(`/progress/${episode.id}`, {
    positionSec: 760,
    updatedAt: new Date().toISOString(),
  });
  await expect.poll(() => akis.received('progress:changed')).toMatchObject([{ positionSec: 760 }]);
});

test('friends on different servers see each other online, and chat', async () => {
  await expect.poll(async () => (await aki.get('/friends/online')).items).toEqual([ben.id]);
  const chat = await aki.post('/chats', { userId: ben.id });
  await say(akis, chat.id, 'Over there?');
  await say(bens, chat.id, 'Here.');
  for (const socket of [akis, bens]) {
    await expect
      .poll(() =>
        socket
          .received('message:new')
          .map(({ text }) => text)
          .sort(),
      )
      .toEqual(['Here.', 'Over there?']);
  }
});

test('a call is rung, answered, routed and ended across the servers', async () => {
  const { callId } = await akis.emitWithAck('call:offer', { calleeId: ben.id, kind: 'video', sdp: 'offer' });
  await expect.poll(() => bens.received('call:offer')).toMatchObject([{ callId, sdp: 'offer' }]);
  await bens.emitWithAck('call:answer', { callId, sdp: 'answer' });
  await expect.poll(() => akis.received('call:answer')).toEqual([{ callId, sdp: 'answer' }]);
  for (const [from, to] of [
    [akis, bens],
    [bens, akis],
  ]) {
    await from.emitWithAck('call:ice', { callId, candidate: { candidate: from.id } });
    await expect.poll(() => to.received('call:ice')).toMatchObject([{ candidate: { candidate: from.id } }]);
  }
  await akis.emitWithAck('call:end', { callId });
  await expect.poll(() => bens.received('call:end')).toEqual([{ callId, reason: 'hungUp' }]);
});

test('each release is announced once, whichever server takes its job', async () => {
  const titles = await Promise.all(Array.from({ length: 12 }, () => addTitle(cluster.db)));
  for (const title of titles) for (const user of [aki, ben]) await follow(cluster.context, user, title);
  await Promise.all(titles.map((title) => publishBare(cluster.context, title.id, [1])));
  const dueJobs = () =>
    cluster.db.selectFrom('jobs').select('kind').where('kind', '=', 'tell-followers').execute();
  const ids = titles.map(({ id }) => id).sort();
  for (const socket of [akis, bens]) {
    await expect.poll(() => socket.received('alert:new').length).toBeGreaterThanOrEqual(ids.length);
  }
  await expect.poll(dueJobs).toEqual([]);
  for (const socket of [akis, bens])
    expect(
      socket
        .received('alert:new')
        .map(({ titleId }) => titleId)
        .sort(),
    ).toEqual(ids);
});

test('an allowance is shared between the servers', async () => {
  const statuses = [];
  for (let attempt = 0; attempt < 16; attempt++) {
    const body = { email: 'nobody@example.com', password: 'a wrong guess' };
    statuses.push(
      (await clientFor(cluster.servers[attempt % 2].url).call('POST', '/auth/login', body)).status,
    );
  }
  expect(statuses).toEqual([...Array(15).fill(401), 429]);
});

test('deleting an account on one server closes its socket on the other', async () => {
  await onServer(0, ben).delete('/me');
  await expect.poll(() => bens.connected).toBe(false);
});
