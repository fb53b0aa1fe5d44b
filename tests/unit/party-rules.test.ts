import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockOffset, correctDrift, positionAt } from '@/rules/parties';

const SEEDED = { seed: 11, numRuns: 200 };
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((ms) => ms / 1000);

test('a follower seeks, to the party, exactly when it is more than 2 s off', () => {
  fc.assert(
    fc.property(between(10, 1400), between(-6, 6), fc.constantFrom(0.9, 1, 1.1), (partySec, offSec, rate) => {
      fc.pre(Math.abs(offSec) !== 2);
      const { seekToSec } = correctDrift(partySec + offSec, partySec, rate);
      expect(seekToSec).toBe(Math.abs(offSec) > 2 ? partySec : undefined);
    }),
    SEEDED,
  );
});

test('a smaller gap closes by speed alone, with no overshoot and at most two changes of speed', () => {
  fc.assert(
    fc.property(between(-1.5, 1.5), (startGapSec) => {
      let gapSec = startGapSec;
      const rates = [1];
      for (let tick = 0; tick < 80; tick++) {
        const { rate } = correctDrift(600 + gapSec, 600, rates.at(-1)!);
        if (rate !== rates.at(-1)) rates.push(rate);
        gapSec += (rate - 1) / 4;
      }
      expect(Math.abs(gapSec)).toBeLessThan(0.151);
      expect(gapSec * startGapSec).toBeGreaterThanOrEqual(0);
      expect(rates.length).toBeLessThanOrEqual(3);
    }),
    SEEDED,
  );
});

test('the position stands while paused, runs with the clock, and stays within the episode', () => {
  fc.assert(
    fc.property(between(0, 1440), between(0, 3000), (positionSec, laterSec) => {
      const later = (paused: boolean) => positionAt({ positionSec, paused, at: 0 }, laterSec * 1000, 1440);
      expect(later(true)).toBe(positionSec);
      expect(later(false)).toBeCloseTo(Math.min(positionSec + laterSec, 1440));
    }),
    SEEDED,
  );
});

test('the measured clock offset is within half of the quickest round trip', () => {
  const trips = fc.array(fc.tuple(fc.nat(3000), fc.nat(3000)), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer(), trips, (offsetMs, legs) => {
      const samples = legs.map(([out, back]) => ({
        sentAt: 0,
        serverTime: out + offsetMs,
        receivedAt: out + back,
      }));
      const quickest = Math.min(...legs.map(([out, back]) => out + back));
      expect(Math.abs(clockOffset(samples) - offsetMs)).toBeLessThanOrEqual(quickest / 2);
    }),
    SEEDED,
  );
});
