import { searchKey, searchWords } from '@/rules/search-text';
import { Vocabulary } from './vocabulary';

export interface SearchableTitle {
  id: string;
  name: string;
  altNames: string[];
  genres: string[];
}

/** Kinds of match, best first. */
const RANK = { wholeName: 0, start: 1, words: 2, genre: 3, inside: 4, nameTypo: 5, wordTypo: 6 };
const RANK_STEP = 10_000;
const MAX_QUERY_WORDS = 12;

type Offer = (position: number, rank: number) => void;

/** Names and genres, held in memory so that search is the same on both databases and in any script. */
export class SearchIndex {
  private readonly ids: string[] = [];
  private readonly names: { length: number; title: number; isMain: boolean }[] = [];
  /** Every name's search key on a line of its own, and where each line starts. */
  private allNames = '';
  private readonly starts = [0];
  private readonly wholeNames = new Vocabulary();
  private readonly nameWords = new Vocabulary();
  private readonly genreWords = new Vocabulary();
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
      const key = words.join('');
      if (!key) continue;
      const position = this.names.push({ length: key.length, title, isMain: text === name }) - 1;
      this.allNames += `${key}\n`;
      this.starts.push(this.allNames.length);
      this.wholeNames.add(key, position);
      for (const word of words) this.nameWords.add(word, position);
      for (const word of new Set(genreWords)) this.genreWords.add(word, position);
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
    const scores = new Float64Array(this.ids.length).fill(Infinity);
    const offer: Offer = (position, rank) => {
      const { length, title, isMain } = this.names[position]!;
      // A name's length says nothing about how well its genre matched.
      const score = rank * RANK_STEP + (rank === RANK.genre ? 0 : length * 2 + (isMain ? 0 : 1));
      // The title rides in the low digits, so that a plain numeric sort is enough.
      scores[title] = Math.min(scores[title]!, score * scores.length + title);
    };
    this.matchText(typed, offer);
    this.matchWords([...new Set(words)].slice(0, MAX_QUERY_WORDS), offer);
    this.wholeNames.forEachOneTypoFrom(typed, (position) => offer(position, RANK.nameTypo));

    const ids: string[] = [];
    for (const score of scores.filter(Number.isFinite).sort()) ids.push(this.ids[score % scores.length]!);
    return ids;
  }

  /** Names that hold the text anywhere, which also serves scripts that have no spaces. */
  private matchText(typed: string, offer: Offer): void {
    let position = 0;
    for (let at = this.allNames.indexOf(typed); at >= 0; at = this.allNames.indexOf(typed, at + 1)) {
      while (this.starts[position + 1]! <= at) position++;
      if (at > this.starts[position]!) offer(position, RANK.inside);
      else offer(position, this.names[position]!.length === typed.length ? RANK.wholeName : RANK.start);
    }
  }

  /** Names that every word meets, in any order, ranked by the word that fits worst. */
  private matchWords(words: string[], offer: Offer): void {
    const wordsMet = new Uint8Array(this.names.length);
    const ranks = new Uint8Array(this.names.length);
    words.forEach((word, turn) => {
      // Closer kinds are tried first, and a name counts once for each word.
      const meetAs = (rank: number) => (position: number) => {
        if (wordsMet[position] !== turn) return;
        ranks[position] = Math.max(ranks[position]!, rank);
        wordsMet[position] = turn + 1;
        if (turn + 1 === words.length) offer(position, ranks[position]);
      };
      this.nameWords.forEachStartingWith(word, meetAs(RANK.words));
      this.genreWords.forEachStartingWith(word, meetAs(RANK.genre));
      this.nameWords.forEachOneTypoFrom(word, meetAs(RANK.wordTypo));
      this.genreWords.forEachOneTypoFrom(word, meetAs(RANK.wordTypo));
    });
  }
}
