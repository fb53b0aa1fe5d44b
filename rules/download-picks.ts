import type { Download } from '@/types/downloads';
import type { Progress } from '@/types/progress';
import type { EpisodeSummary } from '@/types/titles';
import { countsTowardsLimit } from './downloads';
import { upNext } from './progress';

export const NEXT_COUNT = 3;
/** A player's last report falls this near the length, which is itself rounded. */
const VERY_END_SEC = 2;

/** In order: the episodes that are neither watched nor on the device or on their way to it. */
export function stillToDownload(
  episodes: EpisodeSummary[],
  saved: Progress[],
  downloads: Download[],
): EpisodeSummary[] {
  const settled = new Set([
    ...saved.filter(({ completed }) => completed).map(({ episodeId }) => episodeId),
    ...downloads.filter(countsTowardsLimit).map(({ episode }) => episode.id),
  ]);
  return episodes.filter(({ id }) => !settled.has(id)).sort((a, b) => a.number - b.number);
}

/** The first few of those, counted from where the viewer is. */
export function nextToDownload(
  episodes: EpisodeSummary[],
  saved: Progress[],
  downloads: Download[],
): EpisodeSummary[] {
  const from = upNext(episodes, saved)?.episode.number ?? 0;
  return stillToDownload(episodes, saved, downloads)
    .filter(({ number }) => number >= from)
    .slice(0, NEXT_COUNT);
}

/**
 * Completion is not enough, since a scene may follow the credits. Nor does a viewing from before
 * the download count: that episode was downloaded to be seen again.
 */
export function isWatchedToVeryEnd({ state, queuedAt }: Download, progress: Progress | undefined): boolean {
  if (!progress || (state !== 'done' && state !== 'expired')) return false;
  return (
    progress.positionSec >= progress.durationSec - VERY_END_SEC && Date.parse(progress.updatedAt) > queuedAt
  );
}
