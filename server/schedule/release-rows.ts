import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { wallClockToInstant } from '@/rules/schedule';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/rules/time';
import { toNumber } from '@/server/imports/cells';
import { parseRecords } from '@/server/imports/parse-records';
import type { SourceRecord } from '@/server/imports/read-records';
import { audioSchema, timeZoneSchema } from '@/types/common';
import { episodeNumberSchema, releaseNoteSchema } from '@/types/schedule';
import { externalIdSchema, type ReleaseRecord } from './release-records';
import { possibleDays } from './written-date';

const DATE_TIME =
  /^(.{6,24}?)(?:T|\s)([0-2]?\d):([0-5]\d)(?::([0-5]\d)(\.\d+)?)? ?([AP]M)? ?(Z|UTC|[+-][01]\d(?::?[0-5]\d)?)?$/i;

function offsetMs(offset: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(offset) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);
}

function hourOfDay(hours: number, halfOfDay: string | undefined): number {
  return halfOfDay ? (hours % 12) + (/^p/i.test(halfOfDay) ? 12 : 0) : hours;
}

/** The instant, or what is wrong with the text. */
function readInstant(text: string, timeZone: string | null | undefined): number | string {
  const [, written = '', hours, minutes, seconds = '00', fraction = '0', halfOfDay, offset] =
    DATE_TIME.exec(text.normalize('NFKC').replace(/\s+/g, ' ')) ?? [];
  const [date, otherDate] = possibleDays(written);
  if (!date || (halfOfDay && Number(hours) > 12))
    return 'Write a real date and time, such as 2027-01-08T15:30+09:00.';
  if (otherDate) return `That could be ${date} or ${otherDate}. Write the year first.`;
  if (!offset && !timeZone) return 'Add an offset such as +09:00, or a timezone column.';
  const time = `${hourOfDay(Number(hours), halfOfDay)}:${minutes}:${seconds}`;
  const wallClock = wallClockToInstant(date, time, 'UTC') + Math.round(Number(fraction) * SECOND_MS);
  if (offset || !timeZone) return wallClock - offsetMs(offset ?? 'Z');

  const zoneOffsetAt = (instant: number): number =>
    -new TZDate(instant, timeZone).getTimezoneOffset() * MINUTE_MS;
  const offsets = new Set([-24, 24].map((shift) => zoneOffsetAt(wallClock + shift * HOUR_MS)));
  const [only, ...others] = [...offsets].filter((one) => zoneOffsetAt(wallClock - one) === one);
  if (only === undefined || others.length > 0)
    return 'The clocks change then, so add an offset such as -05:00.';
  return wallClock - only;
}

const rowSchema = z
  .object({
    externalId: externalIdSchema,
    episode: z.preprocess(toNumber, episodeNumberSchema),
    audio: z
      .preprocess(
        (value) =>
          String(value ?? 'sub')
            .normalize('NFKC')
            .toLowerCase(),
        z.enum(audioSchema.options, 'Use sub or dub.'),
      )
      .default('sub'),
    airsAt: z.string('Write a date and time, such as 2027-01-08T15:30+09:00.'),
    timezone: timeZoneSchema.nullish(),
    note: releaseNoteSchema.nullish(),
  })
  .superRefine(({ airsAt, timezone }, context) => {
    if (timezone && context.issues.length > 0) return;
    const message = readInstant(airsAt, timezone);
    if (typeof message === 'string') context.addIssue({ code: 'custom', path: ['airsAt'], message });
  });

/** The releases of a schedule file's rows. */
export function toReleaseRecords(records: SourceRecord[]): ReleaseRecord[] {
  return parseRecords(records, rowSchema).map(({ airsAt, timezone, ...row }) => ({
    ...row,
    airsAt: Number(readInstant(airsAt, timezone)),
  }));
}
