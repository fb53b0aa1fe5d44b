import { genreAffinity, type Taste } from './recommendations';
import { DAY_MS } from './time';

/** Genre weights from -1 (skipped) to 1 (loved). */
export type Leanings = Map<string, number>;

export interface WatchedReel {
  genres: readonly string[];
  watchedPct: number;
}

export interface Candidate {
  id: string;
  authorId: string | null;
  liveAt: number;
}

/** Reels whose titles have the same genres. */
export interface CandidateGroup {
  genres: readonly string[];
  /** Ranking is quickest when these are oldest first. */
  reels: readonly Candidate[];
}

export interface FeedPlace {
  score: number;
  id: string;
}

/** Fixed when the first page is asked for, so that every page is cut from one order. */
export interface FeedView {
  asOf: number;
  leanings: Leanings;
  seenIds: ReadonlySet<string>;
}

const MAX_GENRES = 20;
/** A few reels say less than a library does; this many say half as much as a long history. */
const HALF_TRUSTED_REELS = 4;
const NEWNESS_BONUS = 0.2;
const NEWNESS_HALVES_AT_MS = 7 * DAY_MS;
/** More than affinity and newness can make up, so that what was seen follows all that was not. */
const SEEN_PENALTY = 3;

/** Half from the viewer's taste, and half from reels: watching most of one counts for its genres, skipping it against. */
export function leaningsOf(taste: Taste, history: readonly WatchedReel[]): Leanings {
  const tallies = new Map<string, { sum: number; count: number }>();
  for (const { genres, watchedPct } of history) {
    for (const genre of genres) {
      const { sum, count } = tallies.get(genre) ?? { sum: 0, count: 0 };
      tallies.set(genre, { sum: sum + (watchedPct - 50) / 50, count: count + 1 });
    }
  }
  const weights = new Map(taste);
  for (const [genre, { sum, count }] of tallies)
    weights.set(genre, (weights.get(genre) ?? 0) + sum / (count + HALF_TRUSTED_REELS));
  // Few and short, because the cursor carries them.
  const strongest = [...weights].sort((a, b) => Math.abs(b[1]) - Math.abs(a[1])).slice(0, MAX_GENRES);
  return new Map(strongest.map(([genre, weight]) => [genre, Math.round(weight * 500) / 1000]));
}

const comesBefore = (score: number, id: string, other: FeedPlace): boolean =>
  score > other.score || (score === other.score && id < other.id);

/** The `count` places that follow `after`, found in one pass without sorting the rest. */
export function rankReels(
  groups: Iterable<CandidateGroup>,
  { asOf, leanings, seenIds }: FeedView,
  { count, after, admits }: { count: number; after?: FeedPlace; admits?(reel: Candidate): boolean },
): FeedPlace[] {
  const best: FeedPlace[] = [];
  let lowestScore = -Infinity;
  for (const { genres, reels } of groups) {
    const affinity = genreAffinity(leanings, genres);
    if (affinity + NEWNESS_BONUS < lowestScore) continue;
    for (let at = reels.length - 1, reel = reels[at]; reel; reel = reels[--at]) {
      const unseenScore =
        affinity + NEWNESS_BONUS / (1 + Math.max(0, asOf - reel.liveAt) / NEWNESS_HALVES_AT_MS);
      if (unseenScore < lowestScore) continue;
      const { id } = reel;
      const score = seenIds.has(id) ? unseenScore - SEEN_PENALTY : unseenScore;
      if (score < lowestScore || admits?.(reel) === false) continue;
      if (after && (id === after.id || comesBefore(score, id, after))) continue;
      const index = best.findIndex((place) => comesBefore(score, id, place));
      best.splice(index === -1 ? best.length : index, 0, { score, id });
      if (best.length > count) best.pop();
      lowestScore = best[count - 1]?.score ?? -Infinity;
    }
  }
  return best;
}
