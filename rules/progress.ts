import {
  MAX_CARRIED_COMPLETIONS,
  type Progress,
  type ProgressWrite,
  type WatchedMark,
} from '@/types/progress';
import type { EpisodeSummary } from '@/types/titles';
import { toInstant } from './time';

/** The stamp of an episode that was never played. */
export const NEVER = toInstant(0);
const CREDITS_SEC = 90;
/** Positions closer than this are the same place to a viewer. */
const NEARBY_SEC = 15;

type Stamped = Pick<ProgressWrite, 'positionSec' | 'updatedAt'> & { deviceId?: string | null };

/** 90% of the length, or 90 s from the end but never before half-way. */
export function completionThreshold(durationSec: number): number {
  const beforeCredits = Math.max(durationSec - CREDITS_SEC, durationSec / 2);
  return Math.ceil(Math.min((durationSec * 9) / 10, beforeCredits));
}

export function isPastThreshold(positionSec: number, durationSec: number): boolean {
  return positionSec >= completionThreshold(durationSec);
}

export function blankProgress(episode: Pick<EpisodeSummary, 'id' | 'titleId' | 'durationSec'>): Progress {
  return {
    episodeId: episode.id,
    titleId: episode.titleId,
    durationSec: episode.durationSec,
    positionSec: 0,
    completed: false,
    updatedAt: NEVER,
    completedAt: null,
    resetAt: null,
    deviceId: null,
    displacedSec: null,
  };
}

/** Equal stamps fall to the further position, then the device, so arrival order never decides. */
export function isNewer(one: Stamped, other: Stamped): boolean {
  const lead = Date.parse(one.updatedAt) - Date.parse(other.updatedAt) || one.positionSec - other.positionSec;
  return lead === 0 ? (one.deviceId ?? '') > (other.deviceId ?? '') : lead > 0;
}

function later(one: string | null, other: string | null): string | null {
  if (one === null || other === null) return one ?? other;
  return Date.parse(other) > Date.parse(one) ? other : one;
}

/** Joins two copies of one episode's progress, with the same result in any order and any number of times. */
export function mergeProgress(known: Progress, incoming: Progress): Progress {
  const completedAt = later(known.completedAt, incoming.completedAt);
  const resetAt = later(known.resetAt, incoming.resetAt);
  return {
    ...(isNewer(known, incoming) ? known : incoming),
    completedAt,
    resetAt,
    completed: completedAt !== null && later(completedAt, resetAt) === completedAt,
  };
}

/** Every moment at which this write says that the episode was completed. */
export function completionsOf(write: ProgressWrite, durationSec: number): string[] {
  const carried = write.completions ?? [];
  return isPastThreshold(write.positionSec, durationSec) ? [...carried, write.updatedAt] : carried;
}

function displacedBy(known: Progress, write: ProgressWrite): number | null {
  if (write.deviceId === undefined) return null;
  const sawIt = Date.parse(write.basedOn ?? NEVER) >= Date.parse(known.updatedAt);
  const candidate = write.deviceId === known.deviceId ? known.displacedSec : sawIt ? null : known.positionSec;
  return candidate && Math.abs(candidate - write.positionSec) > NEARBY_SEC ? candidate : null;
}

/** The one rule by which app and server take in a playback position. */
export function applyWrite(known: Progress, write: ProgressWrite): Progress {
  const incoming: Progress = {
    ...known,
    positionSec: Math.min(Math.floor(write.positionSec), known.durationSec),
    updatedAt: write.updatedAt,
    deviceId: write.deviceId ?? null,
    completedAt: completionsOf(write, known.durationSec).reduce<string | null>(later, null),
  };
  if (isNewer(incoming, known)) incoming.displacedSec = displacedBy(known, write);
  return mergeProgress(known, incoming);
}

export function applyMark(known: Progress, { watched, updatedAt }: WatchedMark): Progress {
  return mergeProgress(known, {
    ...known,
    updatedAt,
    deviceId: null,
    displacedSec: null,
    ...(watched
      ? { positionSec: known.durationSec, completedAt: updatedAt }
      : { positionSec: 0, resetAt: updatedAt }),
  });
}

const QUARTER_HOUR_MS = 15 * 60_000;

/** Folds two unsent writes for one episode into one that has the effect of both. */
export function foldWrites(one: ProgressWrite, other: ProgressWrite, durationSec: number): ProgressWrite {
  const stamps = [...completionsOf(one, durationSec), ...completionsOf(other, durationSec)]
    .map((stamp) => Date.parse(stamp))
    .sort((a, b) => a - b);
  // Every zone's midnight falls on a quarter hour, so one stamp from each keeps every local day.
  const kept = [...new Map(stamps.map((stamp) => [Math.floor(stamp / QUARTER_HOUR_MS), stamp])).values()];
  // The first decides the day of the XP, and the last ones the streak.
  kept.splice(1, Math.max(0, kept.length - MAX_CARRIED_COMPLETIONS));
  const newest = isNewer(one, other) ? one : other;
  return kept.length > 0 ? { ...newest, completions: kept.map(toInstant) } : newest;
}

/** Where an episode opens, and whether to offer Next, Resume and Start over first. */
export function openingPoint(
  positionSec: number,
  durationSec: number,
): { positionSec: number; offerChoices: boolean } {
  const offerChoices = isPastThreshold(positionSec, durationSec);
  if (offerChoices && durationSec - positionSec < NEARBY_SEC) return { positionSec: 0, offerChoices: false };
  return { positionSec, offerChoices };
}

/** False for an episode that was never played, or was last marked unwatched. */
export function isUnderWay({ updatedAt, resetAt, positionSec }: Progress): boolean {
  return positionSec > 0 || Date.parse(updatedAt) > Date.parse(resetAt ?? NEVER);
}

/** Whether the second only moves the position on, which leaves every list of viewings as it was. */
export function isSameViewing(one: Progress, other: Progress): boolean {
  return (
    one.episodeId === other.episodeId &&
    one.deviceId === other.deviceId &&
    one.completed === other.completed &&
    isUnderWay(one) === isUnderWay(other) &&
    isPastThreshold(one.positionSec, one.durationSec) ===
      isPastThreshold(other.positionSec, other.durationSec)
  );
}

/** What a title's main button plays. With nothing after a finished episode, it is that episode again. */
export function upNext<Episode extends Pick<EpisodeSummary, 'id' | 'number'>>(
  episodes: Episode[],
  saved: Progress[],
): { episode: Episode; positionSec: number } | undefined {
  const byEpisode = new Map(saved.filter(isUnderWay).map((progress) => [progress.episodeId, progress]));
  const ordered = [...episodes].sort((a, b) => a.number - b.number);
  let latest: { index: number; progress: Progress } | undefined;
  for (const [index, { id }] of ordered.entries()) {
    const progress = byEpisode.get(id);
    if (progress && Date.parse(progress.updatedAt) >= Date.parse(latest?.progress.updatedAt ?? NEVER)) {
      latest = { index, progress };
    }
  }
  if (!latest) return ordered[0] && { episode: ordered[0], positionSec: 0 };
  const { positionSec, durationSec } = latest.progress;
  const next = ordered[latest.index + 1];
  if (next && isPastThreshold(positionSec, durationSec)) {
    const begun = byEpisode.get(next.id);
    const midway = begun && !isPastThreshold(begun.positionSec, begun.durationSec);
    return { episode: next, positionSec: midway ? begun.positionSec : 0 };
  }
  return { episode: ordered[latest.index]!, positionSec: openingPoint(positionSec, durationSec).positionSec };
}
