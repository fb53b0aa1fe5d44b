import { isOneTypoApart, searchKey, searchWords } from '@/rules/search-text';

export interface SearchableTitle {
  id: string;
  name: string;
  altNames: string[];
  genres: string[];
}

/** Kinds of match, best first. */
const RANK = { wholeName: 0, start: 1, words: 2, genre: 3, inside: 4, nameTypo: 5, wordTypo: 6 };
const MIN_TYPO_LENGTH = 4;
const MAX_QUERY_WORDS = 12;
const RANK_STEP = 10_000;
/** How one word of a query met a name; lower is closer. */
const HIT = { none: 0, word: 1, genre: 2, typo: 3 };

function addTo(lists: Map<string, number[]>, key: string, value: number): void {
  const list = lists.get(key);
  if (!list) lists.set(key, [value]);
  else if (list.at(-1) !== value) list.push(value);
}

/** Names and genres, held in memory so that search is the same on both databases and in any script. */
export class SearchIndex {
  private readonly ids: string[] = [];
  private readonly names: { key: string; title: number; isMain: boolean }[] = [];
  private readonly namesByWord = new Map<string, number[]>();
  private readonly namesByGenreWord = new Map<string, number[]>();
  private readonly genresByKey = new Map<string, { label: string; titleIds: Set<string> }>();

  add({ id, name, altNames, genres }: SearchableTitle): void {
    const title = this.ids.push(id) - 1;
    const genreWords = genres.flatMap((label) => {
      const words = searchWords(label);
      const genre = this.genresByKey.get(words.join('')) ?? { label, titleIds: new Set<string>() };
      this.genresByKey.set(words.join(''), genre);
      genre.titleIds.add(id);
      // Joined as well, so that "scifi" finds Sci-Fi.
      return [...words, words.join('')];
    });
    for (const text of new Set([name, ...altNames])) {
      const words = searchWords(text);
      const position = this.names.push({ key: words.join(''), title, isMain: text === name }) - 1;
      for (const word of words) addTo(this.namesByWord, word, position);
      for (const word of genreWords) addTo(this.namesByGenreWord, word, position);
    }
  }

  /** In the order that they were added. */
  allIds(): readonly string[] {
    return this.ids;
  }

  genres(): string[] {
    return [...this.genresByKey.values()].map((genre) => genre.label);
  }

  idsInGenre(genre: string): ReadonlySet<string> {
    return this.genresByKey.get(searchKey(genre))?.titleIds ?? new Set();
  }

  /** Title ids, best first: by kind of match, then shorter names, then main names. */
  search(query: string): string[] {
    const words = searchWords(query);
    const typed = words.join('');
    if (!typed) return [];
    const hits = this.matchWords([...new Set(words)].slice(0, MAX_QUERY_WORDS));
    const rankOf = (key: string, hit: number | undefined): number | undefined => {
      const foundAt = key.indexOf(typed);
      if (foundAt === 0) return key === typed ? RANK.wholeName : RANK.start;
      if (hit === HIT.word) return RANK.words;
      if (hit === HIT.genre) return RANK.genre;
      if (foundAt > 0) return RANK.inside;
      const isLongEnough = Math.max(typed.length, key.length) >= MIN_TYPO_LENGTH;
      if (isLongEnough && isOneTypoApart(typed, key)) return RANK.nameTypo;
      return hit === HIT.typo ? RANK.wordTypo : undefined;
    };
    const scores = new Map<number, number>();
    this.names.forEach(({ key, title, isMain }, position) => {
      const rank = rankOf(key, hits[position]);
      if (rank === undefined) return;
      // A name's length says nothing about how well its genre matched.
      const score = rank * RANK_STEP + (rank === RANK.genre ? 0 : key.length * 2 + (isMain ? 0 : 1));
      if (score < (scores.get(title) ?? Infinity)) scores.set(title, score);
    });
    return [...scores].sort((a, b) => a[1] - b[1]).map(([title]) => this.ids[title]);
  }

  /** For each name, the loosest hit among the words, or none if any word missed it. */
  private matchWords(words: string[]): Uint8Array {
    const loosest = new Uint8Array(this.names.length).fill(HIT.word);
    for (const typed of words) {
      const hits = new Uint8Array(this.names.length);
      const collect = (vocabulary: Map<string, number[]>, exactHit: number): void =>
        vocabulary.forEach((positions, word) => {
          const isExact = word[0] === typed[0] && word.startsWith(typed);
          if (!isExact && !(typed.length >= MIN_TYPO_LENGTH && isOneTypoApart(typed, word))) return;
          const hit = isExact ? exactHit : HIT.typo;
          for (const position of positions) hits[position] = Math.min(hits[position] || hit, hit);
        });
      collect(this.namesByWord, HIT.word);
      collect(this.namesByGenreWord, HIT.genre);
      for (let position = 0; position < hits.length; position++) {
        loosest[position] =
          hits[position] && loosest[position] && Math.max(hits[position], loosest[position]);
      }
    }
    return loosest;
  }
}
