import { afterAll, beforeAll, expect, test } from 'vitest';
import { FEATURES } from '@/server/features';
import type { TestUser } from '@/tests/support/client';
import { addBareUsers, readAllPages } from '@/tests/support/members';
import { befriend } from '@/tests/support/rows';
import { startTestServer, type TestServer } from '@/tests/support/server';
import { orderedPair } from '@/server/relations/reach';
import { MAX_FRIENDS } from '@/types/relations';

let server: TestServer;
const ended: string[][] = [];
beforeAll(async () => {
  const listener = { onFriendshipEnded: async (_: unknown, ...pair: string[]) => void ended.push(pair) };
  server = await startTestServer({}, [...FEATURES, listener]);
});
afterAll(() => server.close());

const twoUsers = () => Promise.all([server.signUp(), server.signUp()]);
const idsAt = async (user: TestUser, path: string) => (await readAllPages(user, path)).map(({ id }) => id);
const relationSeenBy = async (user: TestUser, other: TestUser) =>
  (await user.get(`/users?q=${other.username}`)).items[0]?.relation;

test('a request is seen from both sides, live, and accepting it makes friends', async () => {
  const [ann, ben] = await twoUsers();
  const socket = await ben.connect();
  expect(await ann.post(`/friends/${ben.id}`)).toEqual({ state: 'pending' });
  expect(await ann.post(`/friends/${ben.id}`)).toEqual({ state: 'pending' });
  expect(await idsAt(ann, '/friends/requests?direction=sent')).toEqual([ben.id]);
  expect(await idsAt(ann, '/friends/requests')).toEqual([]);
  expect(await idsAt(ben, '/friends/requests')).toEqual([ann.id]);
  expect([await relationSeenBy(ann, ben), await relationSeenBy(ben, ann)]).toEqual(['sent', 'received']);
  await expect.poll(() => socket.received('relation:changed')).toEqual([{ userId: ann.id }]);

  expect(await ben.post(`/friends/${ann.id}`)).toEqual({ state: 'accepted' });
  expect([await idsAt(ann, '/friends'), await idsAt(ben, '/friends')]).toEqual([[ben.id], [ann.id]]);
  expect(await idsAt(ben, '/friends/requests')).toEqual([]);
  await ann.delete(`/friends/${ben.id}`);
  expect(await idsAt(ben, '/friends')).toEqual([]);
  expect(ended).toContainEqual([ann.id, ben.id]);
  socket.close();
});

test('either side can drop a request, and nobody can befriend or block themselves or no one', async () => {
  const [ann, ben] = await twoUsers();
  for (const [dropper, other] of [
    [ann, ben],
    [ben, ann],
  ] as const) {
    await ann.post(`/friends/${ben.id}`);
    await dropper.delete(`/friends/${other.id}`);
    expect(await relationSeenBy(ann, ben)).toBe('none');
  }
  expect(ended.flat()).not.toContain(ann.id);
  for (const [method, path] of [
    ['POST', '/friends'],
    ['PUT', '/blocks'],
  ] as const) {
    expect((await ann.call(method, `${path}/${ann.id}`)).status).toBe(400);
    expect((await ann.call(method, `${path}/${crypto.randomUUID()}`)).status).toBe(404);
  }
});

test('crossing requests end as friends, and a block that crosses an acceptance wins', async () => {
  const [ann, ben] = await twoUsers();
  for (let round = 0; round < 10; round++) {
    await Promise.all([ann.post(`/friends/${ben.id}`), ben.post(`/friends/${ann.id}`)]);
    expect(await relationSeenBy(ann, ben)).toBe('friend');
    await ann.delete(`/friends/${ben.id}`);
    await ann.post(`/friends/${ben.id}`);
    await Promise.all([ben.call('POST', `/friends/${ann.id}`), ann.put(`/blocks/${ben.id}`)]);
    await ann.delete(`/blocks/${ben.id}`);
    expect(await relationSeenBy(ann, ben)).toBe('none');
  }
});

test('a block hides each from the other and ends the friendship, until the blocker lifts it', async () => {
  const [ann, ben] = await twoUsers();
  await befriend(server.db, ann, ben);
  const [own, theirs] = await Promise.all([ann.connect(), ben.connect()]);
  await ann.put(`/blocks/${ben.id}`);
  expect(ended).toContainEqual([ann.id, ben.id]);
  await expect.poll(() => own.received('relation:changed')).toEqual([{ userId: ben.id }]);
  await expect.poll(() => theirs.received('relation:changed')).toEqual([{ userId: ann.id }]);
  await ben.delete(`/blocks/${ann.id}`);
  for (const [user, other] of [
    [ann, ben],
    [ben, ann],
  ] as const) {
    expect(await relationSeenBy(user, other)).toBeUndefined();
    expect(await idsAt(user, '/friends')).toEqual([]);
    expect((await user.call('POST', `/friends/${other.id}`)).status).toBe(404);
  }
  expect([await idsAt(ann, '/blocks'), await idsAt(ben, '/blocks')]).toEqual([[ben.id], []]);
  await ann.delete(`/blocks/${ben.id}`);
  expect(await relationSeenBy(ben, ann)).toBe('none');
  own.close();
  theirs.close();
});

test('search matches the start of a username in any case, and leaves out the caller and deleted accounts', async () => {
  const user = await server.signUp({ username: 'Kit_self' });
  const [kept, deleted] = await addBareUsers(server.db, 2, 'Kit_');
  await addBareUsers(server.db, 1, 'Kite');
  await server.db.updateTable('users').set({ state: 'deleted' }).where('id', '=', deleted!.id).execute();
  expect((await user.get('/users?q=@kIT_')).items).toEqual([
    { id: kept!.id, username: 'Kit_0', avatarUrl: null, relation: 'none' },
  ]);
  for (const q of ['', '%25', 'it_', 'キット']) expect(await idsAt(user, `/users?q=${q}`)).toEqual([]);
});

test('every list pages without gaps or repeats, and the number of friends has a stated limit', async () => {
  const user = await server.signUp();
  const crowd = await addBareUsers(server.db, MAX_FRIENDS + 120, 'Crowd');
  const idsOf = (users: { id: string }[]) => users.map(({ id }) => id).sort();
  const rows = crowd.map(({ id }, index) => ({
    ...orderedPair(user.id, id),
    state: index < 120 ? ('pending' as const) : ('accepted' as const),
    requestedBy: id,
    createdAt: index % 3,
  }));
  await server.db.insertInto('friendships').values(rows).execute();
  expect((await idsAt(user, '/friends/requests')).sort()).toEqual(idsOf(crowd.slice(0, 120)));
  expect((await idsAt(user, '/friends')).sort()).toEqual(idsOf(crowd.slice(120)));
  expect((await idsAt(user, '/users?q=crowd')).sort()).toEqual(idsOf(crowd));
  const refused = await user.call('POST', `/friends/${crowd[0]!.id}`);
  expect(refused).toMatchObject({ status: 409, body: { message: expect.stringContaining('1000 friends') } });
});
