import { searchKey } from '@/rules/search-text';
import type { NameIndex } from './name-index';

export interface Listing {
  id: string;
  genres: string[];
  /** Where the `NameIndex` holds its names. */
  slot: number;
}

interface Genre {
  label: string;
  titleIds: Set<string>;
}

/** A list as it was at one moment, to browse or search. Versions share their names, which are slow to index. */
export class SearchIndex {
  private readonly ids: string[];
  private readonly genresByKey = new Map<string, Genre>();

  constructor(
    private readonly names: NameIndex,
    private readonly listings: readonly Listing[],
  ) {
    this.ids = listings.map(({ id }) => id);
    const genresByLabel = new Map<string, Genre>();
    for (const { id, genres } of listings) {
      for (const label of genres) {
        if (!genresByLabel.has(label)) genresByLabel.set(label, this.genreLabelled(label));
        genresByLabel.get(label)!.titleIds.add(id);
      }
    }
  }

  private genreLabelled(label: string): Genre {
    const key = searchKey(label);
    if (!this.genresByKey.has(key)) this.genresByKey.set(key, { label, titleIds: new Set() });
    return this.genresByKey.get(key)!;
  }

  /** In the order of the listings. */
  allIds(): readonly string[] {
    return this.ids;
  }

  genres(): string[] {
    return [...this.genresByKey.values()].map((genre) => genre.label);
  }

  idsInGenre(genre: string): ReadonlySet<string> {
    return this.genresByKey.get(searchKey(genre))?.titleIds ?? new Set();
  }

  /** Ids, best match first; equal matches keep the order of the listings. */
  search(query: string): string[] {
    const scores = this.names.scoresFor(query);
    const count = this.ids.length;
    const matches = new Float64Array(count);
    let found = 0;
    this.listings.forEach(({ slot }, place) => {
      // The place rides in the low digits, so that a plain numeric sort is enough.
      if (scores[slot] !== Infinity) matches[found++] = scores[slot]! * count + place;
    });
    const ids: string[] = [];
    for (const match of matches.subarray(0, found).sort()) ids.push(this.ids[match % count]!);
    return ids;
  }
}
