import { shiftDate } from './time';

const EPISODE_XP = 10;
const DAILY_EPISODE_XP_CAP = 200;
/** How late a completion may reach the server and still count for its day. */
export const REWARD_REACH_DAYS = 30;

/** The XP of a day on which this many episodes were completed for the first time. */
export function episodeXpOfDay(firstCompletions: number): number {
  return Math.min(firstCompletions * EPISODE_XP, DAILY_EPISODE_XP_CAP);
}

export interface Streak {
  streakDays: number;
  lastWatchDate: string | null;
}

/** Takes in every day with a completion, so that a day which arrives late can join two runs. */
export function extendStreak(known: Streak, watchDates: string[]): Streak {
  const dates = new Set(watchDates);
  for (let back = 0; known.lastWatchDate && back < known.streakDays; back++) {
    dates.add(shiftDate(known.lastWatchDate, -back));
  }
  const lastWatchDate = [...dates].sort().pop() ?? null;
  let streakDays = 0;
  while (lastWatchDate && dates.has(shiftDate(lastWatchDate, -streakDays))) streakDays++;
  return { streakDays, lastWatchDate };
}
