import type { Download } from '@/types/downloads';
import { DAY_MS, HOUR_MS } from './time';

export const MAX_DOWNLOADS = 25;
export const VALID_FOR_MS = 30 * DAY_MS;
export const CHECK_IN_WITHIN_MS = 7 * DAY_MS;
export const WARN_AHEAD_MS = 48 * HOUR_MS;

export function countsTowardsLimit({ state }: Download): boolean {
  return state !== 'failed' && state !== 'expired';
}

/** Expiry is worked out each time, never stored, so the 7-day rule lifts by itself at the next check. */
export function withExpiry(download: Download, now: number, lastCheckAt: number): Download {
  if (download.state !== 'done' || download.expiresAt === undefined) return download;
  if (now >= download.expiresAt)
    return { ...download, state: 'expired', reason: 'Expired after 30 days. Retry to renew' };
  const checkBy = lastCheckAt + CHECK_IN_WITHIN_MS;
  if (now >= checkBy) return { ...download, state: 'expired', reason: 'Go online once to play this again' };
  return { ...download, expiresAt: Math.min(download.expiresAt, checkBy) };
}

export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(1)} GB`;
  return `${(bytes / 1e6).toFixed(bytes < 1e7 ? 1 : 0)} MB`;
}

export function describeTimeLeft(ms: number): string {
  return ms < WARN_AHEAD_MS
    ? `Expires in ${Math.ceil(ms / HOUR_MS)} h`
    : `Plays offline for ${Math.round(ms / DAY_MS)} days`;
}
