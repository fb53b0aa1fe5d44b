import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, toInstant } from '@/rules/time';
import { useServer } from '../support/server';
import { newViewing } from '../support/viewing';

const server = useServer();
const NOON = Date.parse('2027-03-10T12:00:00Z');
const daysAgo = (days: number) => ({ updatedAt: toInstant(NOON - days * DAY_MS) });

beforeEach(() => server.setClock(NOON));

describe('XP and streak', () => {
  it('turn a streak of 4 into 5 and add 10 XP; a second episode adds only XP', async () => {
    const { user, play } = await newViewing(server);
    await server.db
      .updateTable('users')
      .set({ streakDays: 4, lastWatchDate: '2027-03-09' })
      .where('id', '=', user.id)
      .execute();
    await play(1, 1440);
    expect(await user.get('/me')).toMatchObject({ streakDays: 5, xp: 10, level: 0 });
    await play(2, 1440);
    expect(await user.get('/me')).toMatchObject({ streakDays: 5, xp: 20 });
  });

  it('cap a day at 200 XP, when everything arrives at once and twice', async () => {
    const { user, episodes, play } = await newViewing(server, { episodeCount: 23 });
    await Promise.all([...episodes, ...episodes].map(({ number }) => play(number, 1440)));
    expect(await user.get('/me')).toMatchObject({ xp: 200, level: 1, streakDays: 1 });
    await play(1, 1440, daysAgo(1));
    expect(await user.get('/me')).toMatchObject({ xp: 210, streakDays: 2 });
  });

  it('show 0 after a missed day, until a late upload of a rewatch fills it', async () => {
    const { user, play } = await newViewing(server);
    await play(1, 1440, daysAgo(2));
    expect((await user.get('/me')).streakDays).toBe(0);
    await play(2, 1440);
    expect((await user.get('/me')).streakDays).toBe(1);
    await play(1, 1440, daysAgo(1));
    expect(await user.get('/me')).toMatchObject({ streakDays: 3, xp: 20 });
  });

  it("count days in the viewer's zone, up to 30 back", async () => {
    const { user, play } = await newViewing(server, { timezone: 'Asia/Tokyo' });
    await play(1, 1440, { updatedAt: '2027-03-09T14:59:00Z' });
    await play(2, 1440, { updatedAt: '2027-03-09T15:01:00Z' });
    expect((await play(3, 1440, daysAgo(31))).completed).toBe(true);
    expect(await user.get('/me')).toMatchObject({ streakDays: 2, xp: 20 });
  });
});

interface Act {
  number: number;
  at: number;
  what: number | 'watched' | 'unwatched';
}

/** What a single device would end with, taking the acts in true order. */
function replayInOrder(acts: Act[]) {
  const places = new Map<number, { positionSec: number; completed: boolean }>();
  const rewarded = new Set<number>();
  const xpByDay = new Map<number, number>();
  for (const { number, at, what } of [...acts].sort((a, b) => a.at - b.at)) {
    const positionSec = what === 'watched' ? 1440 : what === 'unwatched' ? 0 : what;
    const wasCompleted = what !== 'unwatched' && places.get(number)?.completed === true;
    places.set(number, { positionSec, completed: wasCompleted || positionSec >= 1296 });
    if (typeof what !== 'number' || what < 1296) continue;
    const day = Math.floor(at / DAY_MS);
    xpByDay.set(day, Math.min(200, (xpByDay.get(day) ?? 0) + (rewarded.has(number) ? 0 : 10)));
    rewarded.add(number);
  }
  const today = Math.floor(NOON / DAY_MS);
  let streakDays = 0;
  for (let day = xpByDay.has(today) ? today : today - 1; xpByDay.has(day); day--) streakDays++;
  return { places, streakDays, xp: [...xpByDay.values()].reduce((sum, xp) => sum + xp, 0) };
}

it('ends as a replay in true order does, however writes are delayed, doubled and reordered', async () => {
  const act = fc.record({
    number: fc.integer({ min: 1, max: 3 }),
    at: fc.integer({ min: 1, max: 100 }).map((hours) => NOON - hours * HOUR_MS),
    what: fc.constantFrom<Act['what']>(0, 300, 760, 1295, 1296, 1400, 1440, 'watched', 'unwatched'),
  });
  const deliveries = fc
    .uniqueArray(act, { selector: ({ at }) => at, minLength: 4, maxLength: 14 })
    .chain((acts) => fc.shuffledSubarray([...acts, ...acts], { minLength: acts.length }));
  await fc.assert(
    fc.asyncProperty(deliveries, fc.boolean(), async (acts, together) => {
      const { user, play, mark, pathOf } = await newViewing(server);
      const send = ({ number, at, what }: Act) => {
        const stamp = { updatedAt: toInstant(at) };
        return typeof what === 'number' ? play(number, what, stamp) : mark(number, what === 'watched', stamp);
      };
      if (together) await Promise.all(acts.map(send));
      else for (const one of acts) await send(one);
      const { places, xp, streakDays } = replayInOrder(acts);
      expect(await user.get('/me')).toMatchObject({ xp, streakDays });
      for (const [number, place] of places) expect(await user.get(pathOf(number))).toMatchObject(place);
    }),
    { seed: 3, numRuns: 30 },
  );
});
