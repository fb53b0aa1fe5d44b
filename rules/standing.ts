import { shiftDate } from './time';

export function levelOf(xp: number): number {
  return Math.floor(Math.sqrt(xp / 100));
}

export function xpForLevel(level: number): number {
  return 100 * level ** 2;
}

/** A stored streak shows as 0 once a whole local day has passed with nothing completed. */
export function shownStreak(streakDays: number, lastWatchDate: string | null, today: string): number {
  return lastWatchDate !== null && lastWatchDate >= shiftDate(today, -1) ? streakDays : 0;
}
