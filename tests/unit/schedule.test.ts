import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatWait, nameEpisodes } from '@/rules/release-wording';
import { projectSlot, sortIntoDays, spanAroundWeek } from '@/rules/schedule';
import { DAY_MS, shiftDate, toInstant } from '@/rules/time';

// Weeks in which clocks change in the Americas, Europe, Australia, New Zealand, Chile, Egypt and Morocco.
const MONDAYS = ['02-01', '03-08', '03-22', '03-29', '04-26', '08-30', '09-20', '09-27', '10-25', '11-01'];

test('in every zone, a release is in exactly one week and on the day that Intl gives', () => {
  let seed = 0;
  for (const timeZone of Intl.supportedValuesOf('timeZone')) {
    const intl = new Intl.DateTimeFormat('sv-SE', { timeZone });
    const aroundWeekend = fc.integer({ min: 4 * DAY_MS, max: 8 * DAY_MS });
    const property = fc.property(fc.constantFrom(...MONDAYS), aroundWeekend, (day, offset) => {
      const instant = Date.parse(`2027-${day}`) + offset;
      const listedOn = [-7, 0, 7].flatMap((shift) => {
        const week = shiftDate(`2027-${day}`, shift);
        const { from, to } = spanAroundWeek(week);
        const read = instant >= from && instant < to ? [{ airsAt: toInstant(instant) }] : [];
        return sortIntoDays(read, week, timeZone).flatMap(({ date, items }) => items.map(() => date));
      });
      return listedOn.join() === intl.format(instant);
    });
    fc.assert(property, { seed: seed++, numRuns: 40 });
  }
}, 60_000);

test('a slot follows its own zone’s daylight saving', () => {
  const span = { from: Date.parse('2027-03-06'), to: Date.parse('2027-03-16') };
  const slot = { airingDay: 7, airingTime: '10:00', timezone: 'America/New_York' };
  expect(projectSlot(slot, span, { episode: 12.5, airsAt: Date.parse('2027-02-28T15:00Z') }, null)).toEqual([
    { episode: 13, airsAt: Date.parse('2027-03-07T15:00Z') },
    { episode: 14, airsAt: Date.parse('2027-03-14T14:00Z') },
  ]);
});

test('episodes and waits are worded briefly', () => {
  expect([[1, 2], [0], [11, 12, 12.5], []].map(nameEpisodes)).toEqual([
    'Ep 1–2',
    'Ep 0',
    'Ep 11–12, 12.5',
    'New episode',
  ]);
  expect([1, 3_900_000, 2.5 * DAY_MS].map(formatWait)).toEqual(['1 min', '1 h 5 min', '2 d 12 h']);
});
