import { expect, test } from 'vitest';
import { openClan } from '@/tests/support/clans';
import type { TestUser } from '@/tests/support/client';
import { readAllPages } from '@/tests/support/members';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const fourUsers = () => Promise.all([server.signUp(), server.signUp(), server.signUp(), server.signUp()]);
const rolesIn = async (clan: string, viewer: TestUser) =>
  (await viewer.get(`${clan}/members`)).items.map(({ id, role }: any) => [id, role]);

test('a clan is made for a series, a genre or any theme, and found by the words of each', async () => {
  const [owner, seeker] = await fourUsers();
  const title = await addTitle(server.db, { name: 'Pokémon: Paper Lanterns' });
  const series = await owner.post('/clans', {
    name: 'Lamp Lighters',
    type: 'series',
    titleId: title.id,
    genre: 'Drama',
  });
  expect(series).toMatchObject({
    titleName: title.name,
    genre: null,
    ownerId: owner.id,
    role: 'owner',
    memberCount: 1,
  });
  await owner.post('/clans', { name: '日常クラブ', type: 'genre', genre: 'slice of life' });
  await owner.post('/clans', { name: '★★★', type: 'open' });
  const found = async (q: string) => (await seeker.get(`/clans?q=${encodeURIComponent(q)}`)).items;
  expect(await found('POKEMON ligh')).toEqual([{ ...series, role: null }]);
  for (const q of ['slice', '日常']) expect(await found(q)).toMatchObject([{ genre: 'Slice of Life' }]);
  expect(await found('★')).toMatchObject([{ type: 'open' }]);
  expect(await found('lamp slice')).toEqual([]);
  expect([(await owner.get('/me/clans')).items.length, (await seeker.get('/me/clans')).items.length]).toEqual(
    [3, 0],
  );

  for (const [draft, field] of [
    [{ name: ' ab ', type: 'open' }, 'name'],
    [{ name: 'x'.repeat(41), type: 'open' }, 'name'],
    [{ name: 'Fans', type: 'series' }, 'titleId'],
    [{ name: 'Fans', type: 'series', titleId: crypto.randomUUID() }, 'titleId'],
    [{ name: 'Fans', type: 'genre', genre: 'Knitting' }, 'genre'],
  ] as const) {
    expect(await owner.call('POST', '/clans', draft)).toMatchObject({ status: 400, body: { field } });
  }
});

test('a search with few or many matches pages through each once, largest clan first', async () => {
  const user = await server.signUp();
  const clans = Array.from({ length: 520 }, (_, index) => ({
    id: crypto.randomUUID(),
    name: 'Crowd',
    type: 'open' as const,
    memberCount: index % 7,
    createdAt: 0,
  }));
  const words = clans.flatMap(({ id }, index) =>
    ['crowd', ...(index < 40 ? ['rare'] : [])].map((word) => ({ clanId: id, word })),
  );
  await server.db.insertInto('clans').values(clans).execute();
  await server.db.insertInto('clanWords').values(words).execute();
  for (const [q, count] of [
    ['cro', 520],
    ['crowd rare', 40],
  ] as const) {
    const found = await readAllPages(user, `/clans?q=${q}`);
    expect(found.map(({ id }) => id).sort()).toEqual(
      clans
        .slice(0, count)
        .map(({ id }) => id)
        .sort(),
    );
    expect(found).toEqual(found.toSorted((a, b) => b.memberCount - a.memberCount));
  }
});

test('the count and the one owner stay right when joins and leaves repeat and cross', async () => {
  const [owner, ann, ben, cat] = await fourUsers();
  const clan = await openClan(server, owner);
  const seat = `${clan}/membership`;
  await Promise.all([ann, ben, cat, ann, ben, cat, owner].map((user) => user.put(seat)));
  expect(await owner.get(clan)).toMatchObject({ memberCount: 4, role: 'owner' });
  await Promise.all([owner, ann, ben, owner, ann, ben].map((user) => user.delete(seat)));
  expect(await cat.get(clan)).toMatchObject({ memberCount: 1, role: 'owner', ownerId: cat.id });
  await cat.delete(seat);
  expect([(await cat.call('GET', clan)).status, (await cat.call('PUT', seat)).status]).toEqual([404, 404]);
});

test('only a higher rank manages a member, and a removed member needs letting back', async () => {
  const [owner, moderator, member, other] = await fourUsers();
  const clan = await openClan(server, owner, moderator, member, other);
  const seatOf = (user: TestUser) => `${clan}/members/${user.id}`;
  await owner.patch(seatOf(moderator), { role: 'moderator' });
  await moderator.patch(seatOf(other), { role: 'moderator' });
  for (const [actor, target] of [
    [member, member],
    [member, moderator],
    [moderator, other],
    [moderator, owner],
    [owner, owner],
  ] as const) {
    expect((await actor.call('PATCH', seatOf(target), { role: 'member' })).status).toBe(403);
    expect((await actor.call('DELETE', seatOf(target))).status).toBe(403);
  }
  expect((await owner.call('PATCH', seatOf(other), { role: 'owner' })).status).toBe(400);
  await owner.patch(seatOf(other), { role: 'member' });

  await moderator.delete(seatOf(member));
  expect(await member.get(clan)).toMatchObject({ memberCount: 3, role: null });
  for (const [user, method, path] of [
    [member, 'PUT', 'membership'],
    [member, 'GET', 'members'],
    [member, 'DELETE', `removed/${member.id}`],
    [other, 'GET', 'removed'],
  ] as const) {
    expect((await user.call(method, `${clan}/${path}`)).status).toBe(403);
  }
  expect((await moderator.get(`${clan}/removed`)).items).toMatchObject([{ id: member.id }]);
  await moderator.delete(`${clan}/removed/${member.id}`);
  server.advanceClock(1000);
  await member.put(`${clan}/membership`);
  expect(await rolesIn(clan, member)).toEqual([
    [owner.id, 'owner'],
    [moderator.id, 'moderator'],
    [other.id, 'member'],
    [member.id, 'member'],
  ]);
});

test('a clan passes to the longest-serving moderator, then member, on leaving and on deletion', async () => {
  const [owner, first, second, third] = await fourUsers();
  const last = await server.signUp();
  const clan = await openClan(server, owner, first, second, third, last);
  for (const user of [third, second]) {
    server.advanceClock(1000);
    await owner.patch(`${clan}/members/${user.id}`, { role: 'moderator' });
  }
  await owner.delete(`${clan}/membership`);
  expect(await third.get(clan)).toMatchObject({ ownerId: third.id, role: 'owner', memberCount: 4 });
  for (const [leaver, heir, memberCount] of [
    [third, second, 3],
    [second, first, 2],
    [first, last, 1],
  ] as const) {
    await leaver.delete('/me');
    await expect.poll(() => heir.get(clan)).toMatchObject({ ownerId: heir.id, role: 'owner', memberCount });
  }
  await last.delete('/me');
  await expect.poll(async () => (await owner.call('GET', clan)).status).toBe(404);
});

test('those who leave or are removed hear no more of the clan', async () => {
  const [owner, leaver, expelled] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  const clan = await openClan(server, owner, leaver, expelled);
  const sockets = await Promise.all([owner, leaver, expelled].map((user) => user.connect()));
  const watch = () =>
    Promise.all(sockets.map((socket) => socket.emitWithAck('clan:watch', { clanId: clan.split('/')[2] })));
  await watch();
  await leaver.delete(`${clan}/membership`);
  await owner.delete(`${clan}/members/${expelled.id}`);
  await owner.post(`${clan}/posts`, { text: 'Just me now' });
  await watch();
  expect(sockets.map((socket) => socket.received('clan:changed').length)).toEqual([3, 1, 2]);
  for (const socket of sockets) socket.close();
});
