import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isWatchedToVeryEnd, nextToDownload, stillToDownload } from '@/rules/download-picks';
import { describeDownload, formatBytes } from '@/rules/download-text';
import { missingRuns } from '@/rules/downloads';
import { applyWrite, blankProgress } from '@/rules/progress';
import { toInstant } from '@/rules/time';
import { inPiecesOf } from '@/services/downloads/media-requests';
import { createSpeedMeter } from '@/services/downloads/speed-meter';

const SEEDED = { seed: 4, numRuns: 300 };
const episodes = [0, 1, 2, 2.5, 3, 4, 5, 6].map((number) => ({
  id: `e${number}`,
  titleId: 't',
  number,
  durationSec: 1440,
}));
const episode = (number: number) => episodes.find((one) => one.number === number);
const at = (number: number, positionSec: number, stamp = 1000) =>
  applyWrite(blankProgress(episode(number)), { positionSec, updatedAt: toInstant(stamp) });
const held = (number: number, state = 'done') => ({ episode: episode(number), state, queuedAt: 500 });
const numbers = (picked) => picked.map(({ number }) => number);

test('missing runs cover exactly what is wanted and not present, once, in bounded runs', () => {
  const run = fc.record({ offset: fc.nat(60), bytes: fc.nat(30) });
  const positions = ({ offset, bytes }) => Array.from({ length: bytes }, (_, index) => offset + index);
  const property = fc.property(
    run,
    fc.array(run),
    fc.integer({ min: 1, max: 9 }),
    (wanted, present, longest) => {
      const runs = missingRuns(wanted, present, longest);
      const have = new Set(present.flatMap(positions));
      expect(runs.flatMap(positions)).toEqual(positions(wanted).filter((position) => !have.has(position)));
      expect(runs.filter(({ bytes }) => bytes < 1 || bytes > longest)).toEqual([]);
    },
  );
  fc.assert(property, SEEDED);
});

test('bytes regroup into the same ranges however the network splits them', () => {
  const property = fc.asyncProperty(
    fc.array(fc.uint8Array()),
    fc.integer({ min: 1, max: 9 }),
    async (arrivals, size) => {
      const pieces = [];
      for await (const piece of inPiecesOf(size, arrivals)) pieces.push([...piece]);
      expect(pieces.flat()).toEqual(arrivals.flatMap((bytes) => [...bytes]));
      expect(pieces.slice(0, -1).filter(({ length }) => length !== size)).toEqual([]);
    },
  );
  return fc.assert(property, SEEDED);
});

test('"next 3" starts where the viewer is; "all unwatched" also takes what they skipped', () => {
  const saved = [at(1, 1440), at(2, 760, 2000)];
  const downloads = [held(2.5), held(3, 'failed')];
  expect(numbers(nextToDownload(episodes, saved, downloads))).toEqual([2, 3, 4]);
  expect(numbers(stillToDownload(episodes, saved, downloads))).toEqual([0, 2, 3, 4, 5, 6]);
  expect(numbers(nextToDownload(episodes, [], []))).toEqual([0, 1, 2]);
  expect(nextToDownload(episodes, [at(6, 1440)], [])).toEqual([]);
});

test('the very end is not the credits, nor a viewing from before the download', () => {
  const verdicts = [at(1, 1439), at(1, 1400), at(1, 1440, 100), undefined].map((saved) =>
    isWatchedToVeryEnd(held(1), saved),
  );
  expect(verdicts).toEqual([true, false, false, false]);
});

test('a running download shows its speed and time left, and a stall shows neither', () => {
  let now = 0;
  const meter = createSpeedMeter(() => now);
  const download = { state: 'downloading', sha256: 'ab', bytes: 300e6, bytesDone: 60e6 };
  const shown = () => describeDownload({ ...download, bytesPerSec: meter.bytesPerSec() }, 0, 0);
  for (let second = 0; second <= 30; second++) {
    now = second * 1000;
    meter.reached(second * 2e6);
  }
  expect(shown()).toBe('20% · 2.0 MB/s · 2 min left');
  now += 11_000;
  expect(shown()).toBe('Downloading · 20%');
});

test('sizes read as people write them', () => {
  expect([0, 48_200, 999_900, 312e6, 999.9e6].map(formatBytes)).toEqual([
    '0 kB',
    '48 kB',
    '1.0 MB',
    '312 MB',
    '1.0 GB',
  ]);
});
