import { expect, test } from 'vitest';
import { SERVER_DEAD_AFTER_MS } from '@/server/relations/presence';
import { clientFor, type TestUser } from '@/tests/support/client';
import { spawnServer } from '@/tests/support/program';
import { befriend } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const onlineFor = async (user: TestUser) => (await user.get('/friends/online')).items;

async function twoFriends() {
  const [ann, ben] = await Promise.all([server.signUp(), server.signUp()]);
  await befriend(server.db, ann, ben);
  return [ann, ben] as const;
}

test('a friend is online until their last device goes, and only friends are told', async () => {
  const [ann, ben] = await twoFriends();
  const [other, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  await befriend(server.db, ann, other);
  await stranger.post(`/friends/${ben.id}`);
  const [watching, prying] = await Promise.all([ann.connect(), stranger.connect()]);
  const newsOf = ({ id }: TestUser) =>
    watching
      .received('presence:changed')
      .filter(({ userId }) => userId === id)
      .map(({ isOnline }) => isOnline);
  const [phone, laptop] = await Promise.all([ben.connect(), ben.connect()]);
  await expect.poll(() => newsOf(ben).at(-1)).toBe(true);
  expect([await onlineFor(ann), await onlineFor(stranger)]).toEqual([[ben.id], []]);

  phone.close();
  // A later arrival shows that the departure has been dealt with.
  const later = await other.connect();
  await expect.poll(() => newsOf(other)).toContain(true);
  expect(newsOf(ben)).not.toContain(false);
  laptop.close();
  await expect.poll(() => newsOf(ben).at(-1)).toBe(false);
  expect(await onlineFor(ann)).toEqual([other.id]);
  expect(prying.received('presence:changed')).toEqual([]);
  for (const socket of [watching, prying, later]) socket.close();
});

test('a device on another server counts, until that server is killed', async () => {
  const [ann, ben] = await twoFriends();
  const second = await spawnServer(server.settings);
  const serversOf = ({ id }: TestUser) =>
    server.db.selectFrom('presences').selectAll().where('userId', '=', id).execute();
  const watching = await ann.connect();
  try {
    const [here] = await Promise.all([ben.connect(), clientFor(second.url, ben.accessToken).connect()]);
    await expect.poll(() => serversOf(ben)).toHaveLength(2);
    here.close();
    await expect.poll(() => serversOf(ben)).toHaveLength(1);
    expect(await onlineFor(ann)).toEqual([ben.id]);
  } finally {
    await second.stop('SIGKILL');
  }
  await server.worker.settle();
  server.advanceClock(SERVER_DEAD_AFTER_MS);
  expect(await onlineFor(ann)).toEqual([]);
  await expect
    .poll(() => watching.received('presence:changed').at(-1))
    .toEqual({ userId: ben.id, isOnline: false });
  await expect.poll(() => serversOf(ben)).toEqual([]);
  watching.close();
});

test('a server that was taken for dead lists its users again', async () => {
  const [ann, ben] = await twoFriends();
  const socket = await ben.connect();
  await expect.poll(() => onlineFor(ann)).toEqual([ben.id]);
  await server.db.deleteFrom('socketServers').execute();
  server.advanceClock(SERVER_DEAD_AFTER_MS);
  await expect.poll(() => onlineFor(ann)).toEqual([ben.id]);
  socket.close();
});
