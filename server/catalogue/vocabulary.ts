import { isOneTypoApart } from '@/rules/search-text';

interface Term {
  text: string;
  positions: number[];
}

const MIN_TYPO_LENGTH = 4;

function fileUnder(shelves: Map<number, Term[]>, key: number, term: Term): void {
  if (!shelves.get(key)?.push(term)) shelves.set(key, [term]);
}

const shelfOf = (text: string, at: number, length: number): number => length * 0x10000 + text.charCodeAt(at);

/** Terms and where they occur, shelved so that a look-up reads only a few of them. */
export class Vocabulary {
  private readonly terms = new Map<string, Term>();
  private readonly byInitial = new Map<number, Term[]>();
  private readonly byLengthAndEnds = new Map<number, Term[]>();

  add(text: string, position: number): void {
    const known = this.terms.get(text);
    if (known) return void known.positions.push(position);
    const term = { text, positions: [position] };
    this.terms.set(text, term);
    fileUnder(this.byInitial, text.charCodeAt(0), term);
    for (const at of [0, text.length - 1])
      fileUnder(this.byLengthAndEnds, shelfOf(text, at, text.length), term);
  }

  forEachStartingWith(typed: string, visit: (position: number) => void): void {
    for (const term of this.byInitial.get(typed.charCodeAt(0)) ?? []) {
      if (term.text.startsWith(typed)) term.positions.forEach(visit);
    }
  }

  /** One typo leaves the first or the last character alone. A position may be visited twice. */
  forEachOneTypoFrom(typed: string, visit: (position: number) => void): void {
    for (const length of [typed.length - 1, typed.length, typed.length + 1]) {
      if (Math.max(length, typed.length) < MIN_TYPO_LENGTH) continue;
      for (const at of [0, typed.length - 1]) {
        for (const term of this.byLengthAndEnds.get(shelfOf(typed, at, length)) ?? []) {
          if (isOneTypoApart(typed, term.text)) term.positions.forEach(visit);
        }
      }
    }
  }
}
