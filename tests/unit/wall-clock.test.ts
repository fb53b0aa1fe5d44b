import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { wallClock } from '@/rules/time';

const PATTERN = 'EEE yyyy-MM-dd HH:mm';
const ZONES = [
  'UTC',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

afterEach(() => void vi.unstubAllEnvs());

test("a zone's wall clock reads as date-fns reads it", () => {
  vi.stubEnv('TZ', 'UTC');
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (instant, zone) => {
      expect(format(wallClock(instant, zone), PATTERN)).toBe(format(new TZDate(instant, zone), PATTERN));
    }),
    { seed: 8, numRuns: 500 },
  );
});
