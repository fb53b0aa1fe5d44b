import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { inChunks } from '@/server/db/portable';
import type { Feature } from '@/server/feature';
import { FEATURES } from '@/server/features';
import { PASSWORD } from '@/tests/support/client';
import { addTitle, befriend } from '@/tests/support/rows';
import { startTestServer, useServer, type TestServer } from '@/tests/support/server';

const server = useServer();
const rowOf = ({ db }: TestServer, id: string) =>
  db.selectFrom('users').select('state').where('id', '=', id).executeTakeFirst();

test('deleting ends sign-ins and sockets at once, and tells friends', async () => {
  const [user, friend] = [await server.signUp(), await server.signUp()];
  await befriend(server.db, user, friend);
  const [own, theirs] = [await user.connect(), await friend.connect()];
  onTestFinished(() => void theirs.close());

  expect((await user.call('DELETE', '/me')).status).toBe(204);
  expect((await user.call('GET', '/me')).status).toBe(401);
  const signIn = (path: string, body: object) => server.anonymous.call('POST', path, body);
  expect((await signIn('/auth/refresh', { refreshToken: user.refreshToken })).status).toBe(401);
  expect((await signIn('/auth/login', { email: user.email, password: PASSWORD })).status).toBe(401);
  await expect.poll(() => own.connected).toBe(false);
  expect(own.received('account:deleted')).toEqual([{ id: user.id }]);
  await expect.poll(() => theirs.received('relation:changed')).toContainEqual({ userId: user.id });
});

test('the address and username are free at once, and an erasure that failed is finished after a restart', async () => {
  const failing: Feature = { eraseUser: () => Promise.reject(new Error('The disk is away')) };
  const first = await startTestServer({ LOG_LEVEL: 'silent' }, [...FEATURES, failing]);
  const [user, friend] = [await first.signUp(), await first.signUp()];
  await user.delete('/me');
  const successor = await first.signUp({ username: user.username });
  expect(successor.email).toBe(user.email);
  expect(await rowOf(first, user.id)).toEqual({ state: 'deleted' });
  await befriend(first.db, user, friend);
  await first.close();

  const ended: string[][] = [];
  const listening: Feature = { onFriendshipEnded: async (_context, ...ids) => void ended.push(ids) };
  const second = await startTestServer(first.settings, [...FEATURES, listening]);
  onTestFinished(second.close);
  second.advanceClock(3_600_000);
  await expect.poll(() => rowOf(second, user.id)).toBeUndefined();
  expect(ended).toEqual([[user.id, friend.id]]);
  expect(await rowOf(second, successor.id)).toEqual({ state: 'active' });
});

test('a long history goes a part at a time, with other queries answered in between', async () => {
  const user = await server.signUp();
  const days = Array.from({ length: 20_000 }, () => ({
    userId: user.id,
    date: randomUUID(),
    firstCompletions: 1,
  }));
  for (const chunk of inChunks(days)) await server.db.insertInto('watchDays').values(chunk).execute();
  const bystander = await server.signUp();
  await bystander.put(`/library/${(await addTitle(server.db)).id}`, { status: 'planned' });

  const deletion = user.delete('/me');
  const countsSeen = new Set<number>();
  while (await rowOf(server, user.id)) {
    const { left } = await server.db
      .selectFrom('watchDays')
      .select((eb) => eb.fn.countAll<number>().as('left'))
      .executeTakeFirstOrThrow();
    countsSeen.add(left);
    await new Promise(setImmediate);
  }
  await deletion;
  expect([...countsSeen].some((left) => left > 0 && left < days.length)).toBe(true);
  expect((await bystander.get('/library')).items).toHaveLength(1);
});
