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
  /** Oldest first, so that ranking can stop at the first that is too old to make the page. */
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

export interface PageWanted {
  count: number;
  after?: FeedPlace;
  admits?(reel: Candidate): boolean;
}

/** The best of the reels that were seen, or of those that were not, found without sorting the rest. */
function rankPart(
  groups: (CandidateGroup & { affinity: number })[],
  { asOf, seenIds }: FeedView,
  { count, after, admits }: PageWanted,
  isSeen: boolean,
): FeedPlace[] {
  const best: FeedPlace[] = [];
  const highestScore = after?.score ?? Infinity;
  let lowestScore = -Infinity;
  for (const { affinity, reels } of groups) {
    const baseScore = isSeen ? affinity - SEEN_PENALTY : affinity;
    if (baseScore > highestScore || baseScore + NEWNESS_BONUS < lowestScore) continue;
    for (let at = reels.length - 1, reel = reels[at]; reel; reel = reels[--at]) {
      const score = baseScore + NEWNESS_BONUS / (1 + Math.max(0, asOf - reel.liveAt) / NEWNESS_HALVES_AT_MS);
      if (score < lowestScore) break;
      if (score > highestScore) continue;
      const { id } = reel;
      if (after && (id === after.id || comesBefore(score, id, after))) continue;
      if (seenIds.has(id) !== isSeen || admits?.(reel) === false) continue;
      const index = best.findIndex((place) => comesBefore(score, id, place));
      best.splice(index === -1 ? best.length : index, 0, { score, id });
      if (best.length > count) best.pop();
      lowestScore = best[count - 1]?.score ?? -Infinity;
    }
  }
  return best;
}

/** The `count` places that follow `after`. */
export function rankReels(groups: CandidateGroup[], view: FeedView, wanted: PageWanted): FeedPlace[] {
  // With the likeliest groups first, most of the others are passed over unopened.
  const ordered = groups
    .map(({ genres, reels }) => ({ genres, reels, affinity: genreAffinity(view.leanings, genres) }))
    .sort((a, b) => b.affinity - a.affinity);
  const unseen = rankPart(ordered, view, wanted, false);
  const count = wanted.count - unseen.length;
  return count === 0 ? unseen : [...unseen, ...rankPart(ordered, view, { ...wanted, count }, true)];
}
