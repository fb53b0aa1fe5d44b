import { MAX_DOWNLOADS, type Download } from '@/types/downloads';
import { DAY_MS, HOUR_MS } from './time';

export const VALID_FOR_MS = 30 * DAY_MS;
export const CHECK_IN_WITHIN_MS = 7 * DAY_MS;
export const WARN_AHEAD_MS = 48 * HOUR_MS;
/** Left free for the rest of the device. */
export const SPARE_BYTES = 50_000_000;

export function countsTowardsLimit({ state }: Download): boolean {
  return state !== 'failed' && state !== 'expired';
}

/** How many more downloads may be added. */
export function roomLeft(downloads: Download[]): number {
  return Math.max(0, MAX_DOWNLOADS - downloads.filter(countsTowardsLimit).length);
}

export function bytesUsed(downloads: Download[]): number {
  return downloads.reduce((sum, { bytesDone, extraBytes }) => sum + bytesDone + extraBytes, 0);
}

/** Expiry is worked out each time, never stored, so the 7-day rule lifts by itself at the next check. */
export function withExpiry(download: Download, now: number, lastCheckAt: number): Download {
  if (download.state !== 'done' || download.expiresAt === undefined) return download;
  if (now >= download.expiresAt)
    return { ...download, state: 'expired', reason: 'Expired after 30 days. Retry to renew' };
  if (now >= lastCheckAt + CHECK_IN_WITHIN_MS)
    return { ...download, state: 'expired', reason: 'Go online once to play this again' };
  return download;
}

export interface Validity {
  /** Until whichever of the two rules ends it first. */
  msLeft: number;
  /** Set within 48 h of the end: what would give the download more time. */
  remedy?: 'renew' | 'go-online';
}

export function validityOf(
  { state, expiresAt }: Download,
  now: number,
  lastCheckAt: number,
): Validity | undefined {
  if (state !== 'done' || expiresAt === undefined) return undefined;
  const msLeft = Math.min(expiresAt, lastCheckAt + CHECK_IN_WITHIN_MS) - now;
  if (msLeft > WARN_AHEAD_MS) return { msLeft };
  return { msLeft, remedy: expiresAt - now <= WARN_AHEAD_MS ? 'renew' : 'go-online' };
}

/** Runs of a file, by where they start and how long they are. */
export interface ByteRun {
  offset: number;
  bytes: number;
}

/** The parts of `wanted` that `present` does not cover, cut into runs of at most `longest`. */
export function missingRuns(wanted: ByteRun, present: ByteRun[], longest: number): ByteRun[] {
  const end = wanted.offset + wanted.bytes;
  const runs: ByteRun[] = [];
  let offset = wanted.offset;
  for (const next of [...present, { offset: end, bytes: 0 }].sort((a, b) => a.offset - b.offset)) {
    for (
      const gapEnd = Math.min(next.offset, end);
      offset < gapEnd;
      offset = Math.min(offset + longest, gapEnd)
    )
      runs.push({ offset, bytes: Math.min(longest, gapEnd - offset) });
    offset = Math.max(offset, next.offset + next.bytes);
  }
  return runs;
}

/** Why transfers must wait, if they must. */
export function reasonToWait(
  link: { isOnline: boolean; isCellular: boolean },
  wifiOnly: boolean,
): string | undefined {
  if (!link.isOnline) return 'Waiting for a connection';
  return link.isCellular && wifiOnly ? 'Waiting for Wi-Fi' : undefined;
}
