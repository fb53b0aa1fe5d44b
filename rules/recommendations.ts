import { searchKey } from './search-text';

/** How much a viewer likes each genre, from above 0 to 1 for the favourite. */
export type Taste = Map<string, number>;

const SIGNAL_WEIGHTS = { chosen: 1, watching: 1.5, completed: 2, liked: 0.5 };

/** Something that the viewer did with a genre or with a title of these genres. */
export interface TasteSignal {
  kind: keyof typeof SIGNAL_WEIGHTS;
  genres: string[];
}

/** Two spellings of a genre, such as Sci-Fi and SciFi, share one weight, and both are keys. */
export function tasteFrom(signals: TasteSignal[]): Taste {
  const keyOfGenre = new Map<string, string>();
  const totals = new Map<string, number>();
  for (const { kind, genres } of signals) {
    for (const genre of genres) if (!keyOfGenre.has(genre)) keyOfGenre.set(genre, searchKey(genre));
    const keys = new Set(genres.map((genre) => keyOfGenre.get(genre)!));
    // A title's say is shared among its genres, so that one with many does not drown the rest.
    const share = SIGNAL_WEIGHTS[kind] / keys.size;
    for (const key of keys) totals.set(key, (totals.get(key) ?? 0) + share);
  }
  const strongest = Math.max(...totals.values());
  return new Map([...keyOfGenre].map(([genre, key]) => [genre, totals.get(key)! / strongest]));
}

/**
 * The mean weight of a title's genres, as if it had one more that counts for nothing. Two liked genres
 * beat one, but a further genre lowers the score unless it is liked more than the score so far.
 */
export function genreAffinity(taste: Taste, genres: readonly string[]): number {
  return genres.reduce((sum, genre) => sum + (taste.get(genre) ?? 0), 0) / (genres.length + 1);
}

/** Titles that have exactly the same genres, and so the same score. */
export interface GenreGroup {
  genres: string[];
  titleIds: string[];
}

/** Titles that share a genre with the taste, best first. Ties keep the order that they came in. */
export function recommend(
  taste: Taste,
  groups: GenreGroup[],
  excluded: ReadonlySet<string>,
  limit = Infinity,
): string[] {
  const ranked = groups
    .map(({ genres, titleIds }) => ({ titleIds, score: genreAffinity(taste, genres) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const ids: string[] = [];
  for (const { titleIds } of ranked)
    for (const id of titleIds) if (!excluded.has(id) && ids.push(id) >= limit) return ids;
  return ids;
}
