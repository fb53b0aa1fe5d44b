import { sql } from 'kysely';
import { episodeXpOfDay, extendStreak } from '@/rules/rewards';
import type { Trx } from '@/server/db/schema';
import type { Place } from './places';

/** Changes a day's count of first completions, and returns the XP that this gains or loses. */
async function recount(trx: Trx, userId: string, date: string, change: 1 | -1): Promise<number> {
  const { firstCompletions } = await trx
    .updateTable('watchDays')
    .set((eb) => ({ firstCompletions: eb('firstCompletions', '+', change) }))
    .where('userId', '=', userId)
    .where('date', '=', date)
    .returning('firstCompletions')
    .executeTakeFirstOrThrow();
  return episodeXpOfDay(firstCompletions) - episodeXpOfDay(firstCompletions - change);
}

/** Says whether any of the days was new. */
async function addWatchDays(trx: Trx, userId: string, dates: string[]): Promise<boolean> {
  const added = await trx
    .insertInto('watchDays')
    .values(dates.map((date) => ({ userId, date, firstCompletions: 0 })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('date')
    .execute();
  if (added.length === 0) return false;
  const known = await trx
    .selectFrom('users')
    .select(['streakDays', 'lastWatchDate'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const days = await trx.selectFrom('watchDays').select('date').where('userId', '=', userId).execute();
  const streak = extendStreak(
    known,
    days.map(({ date }) => date),
  );
  await trx.updateTable('users').set(streak).where('id', '=', userId).execute();
  return true;
}

/**
 * Counts completions on these local days towards the streak and XP. The episode's XP belongs to the
 * earliest of its days, and moves there if that one arrives late, so arrival order changes nothing.
 */
export async function rewardCompletions(
  trx: Trx,
  { userId, xpDate }: Place,
  dates: string[],
): Promise<{ xpDate: string | null; accountChanged: boolean }> {
  const [earliest] = [...dates].sort();
  // Spares the database for the ticks that follow a completion.
  if (earliest === undefined || dates.every((date) => date === xpDate))
    return { xpDate, accountChanged: false };
  const streakChanged = await addWatchDays(trx, userId, [...new Set(dates)]);
  if (xpDate !== null && xpDate <= earliest) return { xpDate, accountChanged: streakChanged };
  const gained = await recount(trx, userId, earliest, 1);
  const change = gained + (xpDate === null ? 0 : await recount(trx, userId, xpDate, -1));
  await trx
    .updateTable('users')
    .set({ xp: sql`xp + ${change}` })
    .where('id', '=', userId)
    .execute();
  return { xpDate: earliest, accountChanged: streakChanged || change !== 0 };
}
