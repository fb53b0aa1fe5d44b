import fc from 'fast-check';
import { expect, it } from 'vitest';
import { genreAffinity, recommend, tasteFrom, type TasteSignal } from '@/rules/recommendations';

const GENRES = ['Action', 'Comedy', 'Drama', 'Horror', 'Mecha', 'Music', 'Romance', 'Sports'];
const SEEDED = { seed: 7, numRuns: 200 };
const genres = fc.subarray(GENRES, { minLength: 1 });
const signals = fc.array(
  fc.record({ kind: fc.constantFrom('chosen', 'watching', 'completed', 'liked'), genres }),
  { minLength: 1 },
);
const chosen = (...names: string[]): TasteSignal[] =>
  names.map((name) => ({ kind: 'chosen', genres: [name] }));

it('weighs every genre met from above 0 to 1, in any order of signals', () => {
  fc.assert(
    fc.property(signals, (given) => {
      const [taste, reversed] = [tasteFrom(given), tasteFrom([...given].reverse())];
      expect(new Set(taste.keys())).toEqual(new Set(given.flatMap((signal) => signal.genres)));
      expect(Math.max(...taste.values())).toBe(1);
      expect(Math.min(...taste.values())).toBeGreaterThan(0);
      for (const [genre, weight] of taste) expect(reversed.get(genre)).toBeCloseTo(weight);
    }),
    SEEDED,
  );
});

it('lowers a score for a genre that the viewer has never met', () => {
  fc.assert(
    fc.property(signals, genres, (given, own) => {
      const taste = tasteFrom(given);
      fc.pre(genreAffinity(taste, own) > 0);
      expect(genreAffinity(taste, [...own, 'Cooking'])).toBeLessThan(genreAffinity(taste, own));
    }),
    SEEDED,
  );
});

it('ranks each overlapping title once, best first, and none that is excluded', () => {
  fc.assert(
    fc.property(signals, fc.array(fc.tuple(genres, fc.boolean())), (given, titles) => {
      const taste = tasteFrom(given);
      const groups = titles.map(([own], id) => ({ genres: own, titleIds: [`${id}`] }));
      const excluded = new Set(titles.flatMap(([, isOwned], id) => (isOwned ? [`${id}`] : [])));
      const ids = recommend(taste, groups, excluded).map(Number);
      const due = titles.flatMap(([own, isOwned], id) =>
        !isOwned && own.some((genre) => taste.has(genre)) ? [id] : [],
      );
      expect([...ids].sort((a, b) => a - b)).toEqual(due);
      const scores = ids.map((id) => genreAffinity(taste, groups[id]!.genres));
      expect(scores).toEqual([...scores].sort((a, b) => b - a));
    }),
    SEEDED,
  );
});

it('puts a title of every genre below one that has only a liked genre', () => {
  const groups = [GENRES, ['Music'], ['Music', 'Drama']].map((own) => ({
    genres: own,
    titleIds: [`${own.length}`],
  }));
  expect(recommend(tasteFrom(chosen('Music', 'Drama', 'Mecha')), groups, new Set())).toEqual(['2', '1', '8']);
});

it('counts two spellings as one genre, and recommends nothing without a taste', () => {
  expect(Object.fromEntries(tasteFrom(chosen('Sci-Fi', 'scifi', 'Drama')))).toEqual({
    'Sci-Fi': 1,
    scifi: 1,
    Drama: 0.5,
  });
  expect(recommend(tasteFrom([]), [{ genres: GENRES, titleIds: ['a'] }], new Set())).toEqual([]);
});
