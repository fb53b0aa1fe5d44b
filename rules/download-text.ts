import type { Download } from '@/types/downloads';
import { validityOf } from './downloads';
import { DAY_MS, HOUR_MS } from './time';

export function formatBytes(bytes: number): string {
  if (bytes >= 999.5e6) return `${(bytes / 1e9).toFixed(1)} GB`;
  if (bytes >= 999.5e3) return `${(bytes / 1e6).toFixed(bytes < 1e7 ? 1 : 0)} MB`;
  return `${Math.round(bytes / 1e3)} kB`;
}

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

function formatWait(seconds: number): string {
  if (seconds < 60) return `${Math.ceil(seconds)} s`;
  return seconds < 90 * 60 ? `${Math.round(seconds / 60)} min` : `${Math.round(seconds / 3600)} h`;
}

function describeTransfer({ bytes, bytesDone, bytesPerSec, sha256, reason }: Download): string {
  if (reason) return reason;
  if (sha256 === undefined) return 'Preparing';
  const percent = `${Math.floor((100 * bytesDone) / bytes)}%`;
  if (!bytesPerSec) return `Downloading · ${percent}`;
  return `${percent} · ${formatBytes(bytesPerSec)}/s · ${formatWait((bytes - bytesDone) / bytesPerSec)} left`;
}

/** A download's state in words, with its reason or its time left. */
export function describeDownload(download: Download, now: number, lastCheckAt: number): string {
  const { state, reason, bytes, bytesDone } = download;
  if (state === 'downloading') return describeTransfer(download);
  if (state === 'paused')
    return bytesDone > 0 ? `Paused at ${Math.floor((100 * bytesDone) / bytes)}%` : 'Paused';
  const validity = validityOf(download, now, lastCheckAt);
  if (!validity) return reason ?? 'Queued';
  const hours = `${Math.ceil(validity.msLeft / HOUR_MS)} h`;
  if (validity.remedy === 'renew') return `Expires in ${hours}`;
  if (validity.remedy === 'go-online') return `Go online within ${hours} to keep it`;
  return `Valid for ${Math.round(((download.expiresAt ?? now) - now) / DAY_MS)} days`;
}

/** The warning 48 h ahead, if any download is that near its end. */
export function describeExpiring(
  downloads: Download[],
  now: number,
  lastCheckAt: number,
): string | undefined {
  const remedies = downloads.flatMap((download) => validityOf(download, now, lastCheckAt)?.remedy ?? []);
  if (remedies.length === 0) return undefined;
  const advice = remedies.includes('renew')
    ? 'Renew while you are online.'
    : 'Go online once to keep watching.';
  return `${countOf(remedies.length, 'download')} will expire within 48 hours. ${advice}`;
}
