import { levelOf, shownStreak, xpForLevel } from '@/rules/standing';
import { localDate } from '@/rules/time';
import { serverClock } from '@/services/session';
import { useAccount } from './use-account';

export interface Standing {
  streakDays: number;
  xp: number;
  level: number;
  xpToNextLevel: number;
  levelFraction: number;
}

export function useStanding(): Standing {
  const { xp, streakDays, lastWatchDate, timezone } = useAccount((account) => account);
  const level = levelOf(xp);
  const [floor, ceiling] = [xpForLevel(level), xpForLevel(level + 1)];
  return {
    // The profile on the device may be days old.
    streakDays: shownStreak(streakDays, lastWatchDate, localDate(serverClock.now(), timezone)),
    xp,
    level,
    xpToNextLevel: ceiling - xp,
    levelFraction: (xp - floor) / (ceiling - floor),
  };
}
