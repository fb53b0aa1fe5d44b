import { expect, test } from 'vitest';
import { createPositionReports } from '@/services/position-reports';

function watching(isGlimpse: boolean) {
  const saved: number[] = [];
  const reports = createPositionReports({ moved: (sec) => saved.push(sec), flush() {} }, isGlimpse);
  function play(fromSec: number, toSec: number): void {
    for (let sec = fromSec; sec <= toSec; sec += 0.25) reports.played(sec);
  }
  return { saved, reports, play };
}

test('an ordinary viewing saves each second, and a jump at once', () => {
  const { saved, reports, play } = watching(false);
  play(600, 602);
  reports.jumped(900);
  expect(saved).toEqual([601, 602, 900]);
});

test('a glimpse saves nothing until 30 s have played, and then saves as usual', () => {
  const { saved, reports, play } = watching(true);
  play(600, 629.75);
  reports.settle();
  expect(saved).toEqual([]);
  play(630, 632);
  reports.jumped(900);
  expect(saved).toEqual([630, 631, 632, 900]);
});

test('skipping, reloading elsewhere and standing still do not count towards the 30 s', () => {
  const { saved, reports, play } = watching(true);
  play(600, 610);
  reports.jumped(1400);
  play(1400, 1410);
  for (let tick = 0; tick < 200; tick++) reports.played(1410);
  play(1430, 1439);
  reports.settle();
  expect(saved).toEqual([]);
  play(100, 101);
  expect(saved).toEqual([101]);
});
