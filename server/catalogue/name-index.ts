import { isOneTypoApart, searchWords } from '@/rules/search-text';
import { MIN_TYPO_LENGTH, Vocabulary } from './vocabulary';

export interface Named {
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
export class NameIndex {
  /** How many slots have been given out. One is never changed or taken back. */
  size = 0;
  /** For each name, the slot that it belongs to, and whether it is that slot's main name. */
  private readonly owners: number[] = [];
  private readonly isMain: boolean[] = [];
  /** For each slot, the position of its first name; the others follow it. */
  private readonly firstNames = [0];
  /** Every name's search key on a line of its own, and where each line starts. */
  private allNames = '';
  private readonly starts = [0];
  private readonly nameWords = new Vocabulary();
  /** By slot, where the other is by name. */
  private readonly genreWords = new Vocabulary();

  /** Returns the slot that its score will be in. */
  add({ name, altNames, genres }: Named): number {
    const slot = this.size++;
    // Joined as well, so that "scifi" finds Sci-Fi.
    for (const word of new Set(genres.map(searchWords).flatMap((words) => [...words, words.join('')])))
      this.genreWords.add(word, slot);
    for (const text of new Set([name, ...altNames])) {
      const words = searchWords(text);
      const key = words.join('');
      if (!key) continue;
      const position = this.owners.push(slot) - 1;
      this.isMain.push(text === name);
      this.allNames += `${key}\n`;
      this.starts.push(this.allNames.length);
      for (const word of words) this.nameWords.add(word, position);
    }
    this.firstNames.push(this.owners.length);
    return slot;
  }

  /** Each slot's score, lowest best: by kind of match, then shorter names, then main names. No match is Infinity. */
  scoresFor(query: string): Float64Array {
    const words = searchWords(query);
    const typed = words.join('');
    const scores = new Float64Array(this.size).fill(Infinity);
    if (!typed) return scores;
    const offer: Offer = (position, rank) => {
      const slot = this.owners[position]!;
      // A name's length says nothing about how well its genre matched.
      const fit = rank === RANK.genre ? 0 : this.lengthOf(position) * 2 + (this.isMain[position] ? 0 : 1);
      scores[slot] = Math.min(scores[slot]!, rank * RANK_STEP + fit);
    };
    this.matchText(typed, offer);
    this.matchWords([...new Set(words)].slice(0, MAX_QUERY_WORDS), offer);
    this.matchWithTypo(typed, offer);
    return scores;
  }

  private forEachName(visit: (position: number) => void): (slot: number) => void {
    return (slot) => {
      for (let position = this.firstNames[slot]!; position < this.firstNames[slot + 1]!; position++)
        visit(position);
    };
  }

  private lengthOf(position: number): number {
    return this.starts[position + 1]! - this.starts[position]! - 1;
  }

  /** Names that hold the text anywhere, which also serves scripts that have no spaces. */
  private matchText(typed: string, offer: Offer): void {
    let position = 0;
    // A name's first match is its best.
    for (
      let at = this.allNames.indexOf(typed);
      at >= 0;
      at = this.allNames.indexOf(typed, this.starts[position + 1])
    ) {
      while (this.starts[position + 1]! <= at) position++;
      if (at > this.starts[position]!) offer(position, RANK.inside);
      else offer(position, this.lengthOf(position) === typed.length ? RANK.wholeName : RANK.start);
    }
  }

  /** Whole names that are one typo away, which leaves the first or the last character alone. */
  private matchWithTypo(typed: string, offer: Offer): void {
    const { allNames, starts } = this;
    const [first, last] = [typed.charCodeAt(0), typed.charCodeAt(typed.length - 1)];
    for (let position = 0; position < this.owners.length; position++) {
      const start = starts[position]!;
      const end = starts[position + 1]! - 1;
      if (Math.abs(end - start - typed.length) > 1 || Math.max(end - start, typed.length) < MIN_TYPO_LENGTH)
        continue;
      if (allNames.charCodeAt(start) !== first && allNames.charCodeAt(end - 1) !== last) continue;
      if (isOneTypoApart(typed, allNames.slice(start, end))) offer(position, RANK.nameTypo);
    }
  }

  /** Names that every word meets, in any order, ranked by the word that fits worst. */
  private matchWords(words: string[], offer: Offer): void {
    const wordsMet = new Uint8Array(this.owners.length);
    const ranks = new Uint8Array(this.owners.length);
    words.forEach((word, turn) => {
      // Closer kinds are tried first, and a name counts once for each word.
      const meetAs = (rank: number) => (position: number) => {
        if (wordsMet[position] !== turn) return;
        ranks[position] = Math.max(ranks[position]!, rank);
        wordsMet[position] = turn + 1;
        if (turn + 1 === words.length) offer(position, ranks[position]);
      };
      this.nameWords.forEachStartingWith(word, meetAs(RANK.words));
      this.genreWords.forEachStartingWith(word, this.forEachName(meetAs(RANK.genre)));
      this.nameWords.forEachOneTypoFrom(word, meetAs(RANK.wordTypo));
      this.genreWords.forEachOneTypoFrom(word, this.forEachName(meetAs(RANK.wordTypo)));
    });
  }
}
