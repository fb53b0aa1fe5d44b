import { distance } from 'fastest-levenshtein';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOneTypoApart } from '@/rules/search-text';
import { NameIndex } from '@/server/catalogue/name-index';
import { SearchIndex } from '@/server/catalogue/search-index';

const names = new NameIndex();
const listings = [
  ['Harbour Lights: The Long Winter', 'Drama'],
  ['Harbour Lights', 'Drama', 'ハーバーライツ', 'Огни гавани', '항구의 불빛'],
  ['Café Étoile', 'Slice of Life', '星の喫茶店'],
  ['Alice', 'Fantasy'],
  ['Re:Start!', 'Sci-Fi'],
  ['The Witch’s Straße', 'Fantasy'],
  ['Q', 'Mystery'],
  ['◯', 'Mystery'],
].map(([name, genre, ...altNames]) => ({
  id: name,
  genres: [genre],
  slot: names.add({ name, altNames, genres: [genre] }),
}));
const index = new SearchIndex(names, listings);

test.each([
  ['harbour lights', 'Harbour Lights'],
  ['HARBOURLIGHTS', 'Harbour Lights'],
  ['ｈａｒｂｏｕｒ', 'Harbour Lights'],
  ['ﾊｰﾊﾞｰ', 'Harbour Lights'],
  ['はーばー', 'Harbour Lights'],
  ['ОГНИ', 'Harbour Lights'],
  ['불빛', 'Harbour Lights'],
  ['harbuor lights', 'Harbour Lights'],
  ['harbour winter', 'Harbour Lights: The Long Winter'],
  ['wintr harbour', 'Harbour Lights: The Long Winter'],
  ['cafe etoile', 'Café Étoile'],
  ['喫茶', 'Café Étoile'],
  ['slice', 'Café Étoile'],
  ['scifi', 'Re:Start!'],
  ['re start', 'Re:Start!'],
  ["witch's strasse", 'The Witch’s Straße'],
  ['q', 'Q'],
  ['◯', '◯'],
])('"%s" finds %s first', (query, name) => {
  expect(index.search(query)[0]).toBe(name);
});

test.each(['%', '_', '.*', 'harbour submarine'])('"%s" finds nothing', (query) => {
  expect(index.search(query)).toEqual([]);
});

test('one typo means one edit, or a swap of neighbours', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'c'), maxLength: 5 });
  fc.assert(
    fc.property(word, word, (a, b) => {
      const swaps = [...a].slice(1).map((next, at) => a.slice(0, at) + next + a[at] + a.slice(at + 2));
      expect(isOneTypoApart(a, b)).toBe(distance(a, b) <= 1 || swaps.includes(b));
    }),
    { numRuns: 3000 },
  );
});
