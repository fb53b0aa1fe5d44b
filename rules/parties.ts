import type { PartyTimeline } from '@/types/parties';
import { MINUTE_MS, SECOND_MS } from './time';

export const PARTY_XP = 5;
export const JOIN_AHEAD_MS = 10 * MINUTE_MS;
/** A party that the two were never in together is cancelled this long after its start. */
export const UNJOINED_AFTER_MS = 60 * MINUTE_MS;

const SEEK_BEYOND_SEC = 2;
const NUDGE_BEYOND_SEC = 0.15;
const NUDGE_UNTIL_SEC = 0.04;
const NUDGE = 0.1;

export function positionAt(
  { positionSec, paused, at }: Omit<PartyTimeline, 'revision'>,
  now: number,
  durationSec: number,
): number {
  return Math.min(positionSec + (paused ? 0 : Math.max(0, now - at) / SECOND_MS), durationSec);
}

export interface DriftCorrection {
  seekToSec?: number;
  rate: number;
}

/**
 * More than 2 s off, a follower seeks. A smaller gap is closed by playing a little faster or slower,
 * and a nudge carries on until the gap is nearly gone, so that the speed does not flutter.
 */
export function correctDrift(ownSec: number, partySec: number, rate: number): DriftCorrection {
  const behindSec = partySec - ownSec;
  if (Math.abs(behindSec) > SEEK_BEYOND_SEC) return { seekToSec: partySec, rate: 1 };
  const towards = 1 + Math.sign(behindSec) * NUDGE;
  const toleranceSec = rate === towards ? NUDGE_UNTIL_SEC : NUDGE_BEYOND_SEC;
  return { rate: Math.abs(behindSec) > toleranceSec ? towards : 1 };
}

export interface ClockSample {
  sentAt: number;
  serverTime: number;
  receivedAt: number;
}

/** What to add to the device's clock. The quickest round trip leaves the least doubt about it. */
export function clockOffset(samples: ClockSample[]): number {
  const [quickest] = [...samples].sort((a, b) => a.receivedAt - a.sentAt - (b.receivedAt - b.sentAt));
  return quickest ? quickest.serverTime - (quickest.sentAt + quickest.receivedAt) / 2 : 0;
}
