import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyWrite, blankProgress, foldWrites, upNext } from '@/rules/progress';
import { HOUR_MS, toInstant } from '@/rules/time';
import { progressWriteSchema, type ProgressWrite } from '@/types/progress';

const episodes = [1, 2, 3].map((number) => ({ id: `e${number}`, titleId: 't', number, durationSec: 1440 }));
const at = (hour: number) => toInstant(hour * HOUR_MS);
const played = (number: number, positionSec: number, hour: number) =>
  applyWrite(blankProgress(episodes[number - 1]!), { positionSec, updatedAt: at(hour) });
const outcomeOf = (writes: ProgressWrite[]) => {
  const { positionSec, completed, updatedAt, deviceId } = writes.reduce(
    applyWrite,
    blankProgress(episodes[0]!),
  );
  return { positionSec, completed, updatedAt, deviceId };
};

it('gives one outcome for writes in any order or folded together, tied stamps included', () => {
  const write = fc.record({
    positionSec: fc.constantFrom(0, 760, 1296, 1440),
    updatedAt: fc.integer({ min: 1, max: 4 }).map(at),
    deviceId: fc.constantFrom('a', 'b'),
  });
  fc.assert(
    fc.property(fc.array(write, { minLength: 1 }), (writes: ProgressWrite[]) => {
      expect(outcomeOf([...writes].reverse())).toEqual(outcomeOf(writes));
      expect(outcomeOf([writes.reduce((one, other) => foldWrites(one, other, 1440))])).toEqual(
        outcomeOf(writes),
      );
    }),
    { seed: 3 },
  );
});

it('folds any number of completions into a write that the server accepts, keeping the first and last', () => {
  const writes: ProgressWrite[] = Array.from({ length: 200 }, (_, hour) => ({
    positionSec: 1400,
    updatedAt: at(hour + 1),
  }));
  const { completions = [] } = progressWriteSchema.parse(
    writes.reduce((one, other) => foldWrites(one, other, 1440)),
  );
  expect([completions[0], completions.at(-1)]).toEqual([at(1), at(200)]);
});

it.each([
  ['nothing played', [], 1, 0],
  ['the episode played last', [played(3, 100, 1), played(2, 760, 2)], 2, 760],
  ['the one after an ended episode', [played(1, 1320, 1)], 2, 0],
  ['the place already reached in the next', [played(2, 300, 1), played(1, 1440, 2)], 2, 300],
  ['the credits of the last episode', [played(3, 1300, 1)], 3, 1300],
])('picks what to play next: %s', (_, saved, number, positionSec) => {
  expect(upNext(episodes, saved)).toMatchObject({ episode: { number }, positionSec });
});
