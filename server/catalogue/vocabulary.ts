import { isOneTypoApart } from '@/rules/search-text';

export const MIN_TYPO_LENGTH = 4;
const NONE = -1;

function fileUnder(shelves: Map<number, string[]>, key: number, term: string): void {
  if (!shelves.get(key)?.push(term)) shelves.set(key, [term]);
}

const shelfOf = (text: string, at: number, length: number): number => length * 0x10000 + text.charCodeAt(at);

/** Terms and where they occur, shelved so that a look-up reads only a few of them. */
export class Vocabulary {
  /** Each term's occurrences are a chain through two shared lists: a list for each would double the memory. */
  private readonly lastOccurrences = new Map<string, number>();
  private readonly positions: number[] = [];
  private readonly earlierOccurrences: number[] = [];
  private readonly byInitial = new Map<number, string[]>();
  private readonly byLengthAndEnds = new Map<number, string[]>();

  add(term: string, position: number): void {
    const earlier = this.lastOccurrences.get(term) ?? NONE;
    this.lastOccurrences.set(term, this.positions.push(position) - 1);
    this.earlierOccurrences.push(earlier);
    if (earlier !== NONE) return;
    fileUnder(this.byInitial, term.charCodeAt(0), term);
    for (const at of [0, term.length - 1])
      fileUnder(this.byLengthAndEnds, shelfOf(term, at, term.length), term);
  }

  private forEachPositionOf(term: string, visit: (position: number) => void): void {
    for (let at = this.lastOccurrences.get(term)!; at !== NONE; at = this.earlierOccurrences[at]!)
      visit(this.positions[at]!);
  }

  forEachStartingWith(typed: string, visit: (position: number) => void): void {
    for (const term of this.byInitial.get(typed.charCodeAt(0)) ?? []) {
      if (term.startsWith(typed)) this.forEachPositionOf(term, visit);
    }
  }

  /** One typo leaves the first or the last character alone. A position may be visited twice. */
  forEachOneTypoFrom(typed: string, visit: (position: number) => void): void {
    for (const length of [typed.length - 1, typed.length, typed.length + 1]) {
      if (Math.max(length, typed.length) < MIN_TYPO_LENGTH) continue;
      for (const at of [0, typed.length - 1]) {
        for (const term of this.byLengthAndEnds.get(shelfOf(typed, at, length)) ?? []) {
          if (isOneTypoApart(typed, term)) this.forEachPositionOf(term, visit);
        }
      }
    }
  }
}
