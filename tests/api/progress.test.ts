import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openingPoint } from '@/rules/progress';
import { HOUR_MS, toInstant } from '@/rules/time';
import { inChunks } from '@/server/db/portable';
import { commitFor } from '@/server/progress/group-commit';
import { addEpisode, addTitle } from '../support/rows';
import { useServer } from '../support/server';
import { newViewing } from '../support/viewing';

const server = useServer();
const hoursAgo = (hours: number) => toInstant(server.context.now() - hours * HOUR_MS);

describe('saving a position', () => {
  it('returns it exactly, tells the other devices, and shows it to nobody else', async () => {
    const { user, play, pathOf } = await newViewing(server);
    const socket = await user.connect();
    const updatedAt = hoursAgo(1);
    const saved = await play(1, 760.9, { updatedAt });
    expect(saved).toMatchObject({ positionSec: 760, completed: false, updatedAt });
    expect(await user.get(pathOf(1))).toEqual(saved);
    await expect.poll(() => socket.received('progress:changed')).toEqual([saved]);
    socket.close();
    expect(await (await server.signUp()).get(pathOf(1))).toMatchObject({ positionSec: 0, completed: false });
  });

  it('spares the socket that the saving device names, and no other', async () => {
    const { user, pathOf } = await newViewing(server);
    const [own, other] = await Promise.all([user.connect(), user.connect()]);
    const write = (positionSec: number) => ({ positionSec, updatedAt: hoursAgo(1 / positionSec) });
    const first = await user.put(`${pathOf(2)}?socketId=${own.id}`, write(1));
    const second = await user.put(pathOf(2), write(2));
    await expect.poll(() => other.received('progress:changed')).toEqual([first, second]);
    await expect.poll(() => own.received('progress:changed')).toEqual([second]);
    expect((await user.call('PUT', `${pathOf(2)}?socketId=user:${user.id}`, write(3))).status).toBe(400);
    for (const socket of [own, other]) socket.close();
  });

  it('keeps the newer position against a late upload, and follows a rewind', async () => {
    const { play } = await newViewing(server);
    await play(1, 1152, { updatedAt: hoursAgo(1), deviceId: 'b' });
    expect(await play(1, 864, { updatedAt: hoursAgo(2), deviceId: 'a' })).toMatchObject({
      positionSec: 1152,
    });
    expect(await play(1, 200, { deviceId: 'b' })).toMatchObject({ positionSec: 200, displacedSec: null });
  });

  it('ignores an idle device that sends its old position again', async () => {
    const { play } = await newViewing(server);
    const paused = { updatedAt: hoursAgo(2), deviceId: 'a' };
    await play(1, 300, paused);
    await play(1, 900, { deviceId: 'b', basedOn: paused.updatedAt });
    expect(await play(1, 300, paused)).toMatchObject({ positionSec: 900, displacedSec: null });
  });

  it('lowers a future stamp, so that it blocks nobody', async () => {
    const { play } = await newViewing(server);
    const { updatedAt } = await play(1, 500, { updatedAt: hoursAgo(-24) });
    expect(Date.parse(updatedAt)).toBeLessThanOrEqual(server.context.now());
    expect((await play(1, 700)).positionSec).toBe(700);
  });

  it('keeps the position that a stale device displaced, until the viewer gets there', async () => {
    const { play } = await newViewing(server);
    const { updatedAt: basedOn } = await play(1, 300, { deviceId: 'a' });
    await play(1, 1152, { deviceId: 'b', basedOn });
    expect(await play(1, 400, { deviceId: 'a', basedOn })).toMatchObject({
      positionSec: 400,
      displacedSec: 1152,
    });
    expect((await play(1, 410, { deviceId: 'a', basedOn })).displacedSec).toBe(1152);
    expect((await play(1, 1153, { deviceId: 'a', basedOn })).displacedSec).toBeNull();
  });

  it.each([-1, '760', null, 99_999, 1e300])(
    'refuses the position %s and keeps the saved one',
    async (positionSec) => {
      const { user, play, pathOf } = await newViewing(server);
      const saved = await play(1, 760);
      const answer = await user.call('PUT', pathOf(1), { positionSec, updatedAt: hoursAgo(0) });
      expect(answer).toMatchObject({ status: 400, body: { code: 'invalid', field: 'positionSec' } });
      expect(await user.get(pathOf(1))).toEqual(saved);
    },
  );

  it('refuses an unknown episode without harming the writes beside it', async () => {
    const { user, play } = await newViewing(server);
    const [unknown, saved] = await Promise.all([
      user.call('PUT', `/progress/${randomUUID()}`, { positionSec: 1, updatedAt: hoursAgo(0) }),
      play(1, 1443),
    ]);
    expect(unknown.status).toBe(404);
    expect(saved.positionSec).toBe(1440);
  });

  it('gives a crowd of writes at once the result that they have one by one', async () => {
    const writes = Array.from({ length: 60 }, (_, index) => ({
      number: (index % 3) + 1,
      positionSec: (index * 397) % 1440,
      updatedAt: hoursAgo(((index * 7) % 60) / 1000 + 0.001),
    }));
    async function resultOf(groupSize: number) {
      const { user, play, pathOf } = await newViewing(server);
      for (const group of inChunks(writes, groupSize))
        await Promise.all(
          group.map(({ number, positionSec, updatedAt }) => play(number, positionSec, { updatedAt })),
        );
      const rows = await Promise.all([1, 2, 3].map((number) => user.get(pathOf(number))));
      const { items } = await user.get('/continue-watching');
      return {
        rows: rows.map(({ positionSec, updatedAt, completedAt }) => [positionSec, updatedAt, completedAt]),
        shelf: items.map(({ episode, positionSec }: any) => [episode.number, positionSec]),
        xp: (await user.get('/me')).xp,
      };
    }
    const together = await resultOf(writes.length);
    expect(together).toEqual(await resultOf(1));
    expect(together.xp).toBe(30);
  });

  it('rolls back only the failing write of a group', async () => {
    const { user } = await newViewing(server);
    const gain = (xp: number) =>
      commitFor(server.context, user.id, async (trx) => {
        await trx
          .updateTable('users')
          .set((eb) => ({ xp: eb('xp', '+', xp) }))
          .where('id', '=', user.id)
          .execute();
        if (xp === 20) throw new Error('Fails after writing');
      });
    const results = await Promise.allSettled([gain(1), gain(20), gain(300)]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await user.get('/me')).xp).toBe(301);
  });
});

describe('completion', () => {
  it.each([
    [1440, 1296],
    [720, 630],
    [90, 45],
  ])('of %i s comes at %i', async (durationSec, threshold) => {
    const { play } = await newViewing(server, { durationSec });
    expect((await play(1, threshold - 1)).completed).toBe(false);
    expect((await play(1, threshold)).completed).toBe(true);
  });

  it('sticks through a rewatch, which has its own position and earns nothing', async () => {
    const { user, play, shelf } = await newViewing(server);
    await play(1, 1400);
    expect(await play(1, 400)).toMatchObject({ positionSec: 400, completed: true });
    expect(await shelf()).toEqual([[1, 400]]);
    await play(1, 1400);
    expect((await user.get('/me')).xp).toBe(10);
  });

  it('counts when its write loses on position, or was folded into a later one', async () => {
    const { user, play } = await newViewing(server);
    await play(1, 100);
    expect(await play(1, 1400, { updatedAt: hoursAgo(1) })).toMatchObject({
      positionSec: 100,
      completed: true,
    });
    expect(await play(2, 100, { completions: [hoursAgo(1)] })).toMatchObject({
      positionSec: 100,
      completed: true,
    });
    expect((await user.get('/me')).xp).toBe(20);
  });

  it('still offers Resume in a film with 11 minutes left, and opens an ended one from 0', async () => {
    const { play } = await newViewing(server, { durationSec: 6900 });
    const { positionSec, durationSec, completed } = await play(1, 6240);
    expect(completed).toBe(true);
    expect(openingPoint(positionSec, durationSec)).toEqual({ positionSec: 6240, offerChoices: true });
    expect(openingPoint(6900, durationSec)).toEqual({ positionSec: 0, offerChoices: false });
  });

  it('can be marked up to an episode, with no XP and no history', async () => {
    const { user, title, mark, shelf } = await newViewing(server);
    await mark(2, true, { andEarlier: true });
    const { items } = await user.get(`/titles/${title.id}/progress`);
    expect(items.map((row: any) => row.completed)).toEqual([true, true]);
    expect(await shelf()).toEqual([[3, 0]]);
    expect(await user.get('/me')).toMatchObject({ xp: 0, streakDays: 0 });
    expect((await user.get('/history')).items).toEqual([]);
    await mark(2, false);
    expect(await shelf()).toEqual([[2, 0]]);
    await mark(2, false, { andEarlier: true });
    expect(await shelf()).toEqual([]);
  });

  it('is reset by "Mark unwatched" only if it is older', async () => {
    const { play, mark } = await newViewing(server);
    await mark(1, false, { updatedAt: hoursAgo(2) });
    expect(await play(1, 1400, { updatedAt: hoursAgo(3) })).toMatchObject({
      positionSec: 0,
      completed: false,
    });
    await play(1, 1400, { updatedAt: hoursAgo(1) });
    expect((await mark(1, false, { updatedAt: hoursAgo(2) })).items[0].completed).toBe(true);
  });
});

describe('Continue Watching', () => {
  it('has one row for each title, newest first, and moves on to the next released episode', async () => {
    const { user, title, play, shelf } = await newViewing(server, { episodeCount: 2 });
    const other = await addEpisode(server.db, (await addTitle(server.db)).id, { number: 7 });
    await user.put(`/progress/${other.id}`, { positionSec: 50, updatedAt: hoursAgo(1) });
    await play(1, 1320);
    expect(await shelf()).toEqual([
      [2, 0],
      [7, 50],
    ]);
    await play(2, 1440);
    expect(await shelf()).toEqual([[7, 50]]);
    await addEpisode(server.db, title.id, { number: 2.5 });
    expect(await shelf()).toEqual([
      [2.5, 0],
      [7, 50],
    ]);
  });

  it('drops a dismissed row on every device, keeps its position, and returns when played again', async () => {
    const { user, title, play, pathOf, shelf } = await newViewing(server);
    const socket = await user.connect();
    await play(1, 700, { updatedAt: hoursAgo(3) });
    await user.put(`/continue-watching/${title.id}/dismissed`, { updatedAt: hoursAgo(1) });
    await expect.poll(() => socket.received('progress:title-changed')).toEqual([{ titleId: title.id }]);
    socket.close();
    await play(1, 760, { updatedAt: hoursAgo(2) });
    expect(await shelf()).toEqual([]);
    expect((await user.get(pathOf(1))).positionSec).toBe(760);
    await play(1, 770);
    expect(await shelf()).toEqual([[1, 770]]);
  });

  it('finds a title under way behind many that are done, and the history pages through all', async () => {
    const { user, play, shelf } = await newViewing(server);
    await play(1, 760, { updatedAt: hoursAgo(2) });
    const updatedAt = hoursAgo(1);
    for (let count = 0; count < 65; count++) {
      const film = await addEpisode(server.db, (await addTitle(server.db)).id);
      await user.put(`/progress/${film.id}`, { positionSec: 1440, updatedAt });
    }
    expect(await shelf()).toEqual([[1, 760]]);
    const first = await user.get('/history');
    const second = await user.get(`/history?cursor=${first.nextCursor}`);
    expect(new Set([...first.items, ...second.items].map((row) => row.episode.id)).size).toBe(66);
    expect(second.items.at(-1).positionSec).toBe(760);
    expect(second.nextCursor).toBeUndefined();
  });
});
