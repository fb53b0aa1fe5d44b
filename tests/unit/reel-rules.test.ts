import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parsePosition, reelDraftSchema } from '@/rules/reel-draft';
import { leaningsOf, rankReels, type CandidateGroup, type FeedPlace, type FeedView } from '@/rules/reel-feed';
import { DAY_MS, formatPosition } from '@/rules/time';

const SEEDED = { seed: 7, numRuns: 150 };
const NOW = 400 * DAY_MS;
const genre = fc.constantFrom('Action', 'Romance', 'Horror', 'Comedy');
const genres = fc.uniqueArray(genre, { maxLength: 3 });
const liveAt = fc.integer({ min: 0, max: 41 }).map((step) => step * 10 * DAY_MS);
const taste = fc
  .array(fc.tuple(genre, fc.double({ min: 0, max: 1, noNaN: true })))
  .map((pairs) => new Map(pairs));
const history = fc.array(fc.record({ genres, watchedPct: fc.integer({ min: 0, max: 100 }) }));

const feeds = fc
  .tuple(fc.array(fc.tuple(genres, fc.array(fc.tuple(liveAt, fc.boolean())))), taste, history)
  .map(([shapes, liked, watched]) => {
    const seenIds = new Set<string>();
    const groups: CandidateGroup[] = shapes.map(([names, reels], group) => ({
      genres: names,
      reels: [...reels]
        .sort(([a], [b]) => a - b)
        .map(([at, isSeen], index) => {
          if (isSeen) seenIds.add(`${group}-${index}`);
          return { id: `${group}-${index}`, authorId: null, liveAt: at };
        }),
    }));
    return { groups, view: { asOf: NOW, leanings: leaningsOf(liked, watched), seenIds } satisfies FeedView };
  });

const whole = (groups: CandidateGroup[], view: FeedView): FeedPlace[] =>
  rankReels(groups, view, { count: 1000 });
const only = (name: string, at: number): CandidateGroup => ({
  genres: [name],
  reels: [{ id: name, authorId: null, liveAt: at }],
});

describe('the feed', () => {
  it('gives every reel once, in one order, whatever the page size and the order of storage', () => {
    fc.assert(
      fc.property(feeds, fc.integer({ min: 1, max: 9 }), ({ groups, view }, count) => {
        const reversed = [...groups].reverse();
        const paged: FeedPlace[] = [];
        for (let page; (page = rankReels(reversed, view, { count, after: paged.at(-1) })).length > 0;)
          paged.push(...page);
        expect(paged).toEqual(whole(groups, view));
        const ids = groups.flatMap(({ reels }) => reels.map(({ id }) => id));
        expect(paged.map(({ id }) => id).sort()).toEqual(ids.sort());
      }),
      SEEDED,
    );
  });

  it('puts what was seen after all that was not', () => {
    fc.assert(
      fc.property(feeds, ({ groups, view }) => {
        const seen = whole(groups, view).map(({ id }) => view.seenIds.has(id));
        expect(seen).toEqual([...seen].sort());
      }),
      SEEDED,
    );
  });

  it('puts a favourite genre before a strange one, however much older', () => {
    fc.assert(
      fc.property(liveAt, liveAt, (first, second) => {
        const view = {
          asOf: NOW,
          leanings: leaningsOf(new Map([['Action', 1]]), []),
          seenIds: new Set<string>(),
        };
        expect(whole([only('Romance', first), only('Action', second)], view)[0].id).toBe('Action');
      }),
      SEEDED,
    );
  });

  it('leans no less to a genre for watching more of its reel, and stays within -1 and 1', () => {
    fc.assert(
      fc.property(taste, history, fc.nat(100), fc.nat(100), (liked, watched, a, b) => {
        const after = (watchedPct: number) =>
          leaningsOf(liked, [...watched, { genres: ['Horror'], watchedPct }]);
        expect(after(Math.max(a, b)).get('Horror')).toBeGreaterThanOrEqual(
          after(Math.min(a, b)).get('Horror')!,
        );
        for (const weight of after(a).values()) expect(Math.abs(weight)).toBeLessThanOrEqual(1);
      }),
      SEEDED,
    );
  });
});

describe('a draft', () => {
  it('reads back any position that the app writes', () => {
    fc.assert(
      fc.property(fc.nat(20_000), (seconds) => parsePosition(formatPosition(seconds)) === seconds),
      SEEDED,
    );
    expect(['', '1:5', '1:60', '-3', '1.5', 'soon'].map(parsePosition)).toEqual(Array(6).fill(undefined));
  });

  it('is accepted exactly when it is 5 to 60 s long and inside the episode', () => {
    const schema = reelDraftSchema({ episodeId: crypto.randomUUID(), durationSec: 90 });
    fc.assert(
      fc.property(fc.nat(100), fc.nat(100), (start, end) => {
        const { success } = schema.safeParse({
          startSec: formatPosition(start),
          endSec: String(end),
          caption: '',
        });
        expect(success).toBe(end - start >= 5 && end - start <= 60 && end <= 90);
      }),
      SEEDED,
    );
  });
});
