import { TZDate } from '@date-fns/tz';
import type { ScheduleItem } from '@/types/schedule';
import { DAY_MS, HOUR_MS, localDate, shiftDate } from './time';

/** A release that moves later by more than this is delayed; any other move is a correction. */
export const CORRECTION_MS = HOUR_MS;
/** A slot this soon after a known release is that release, a little off its usual time. */
const SAME_BROADCAST_MS = 12 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;
const MAX_REMEMBERED = 30_000;

export interface Span {
  from: number;
  /** Not itself in the span. */
  to: number;
}

export interface Slot {
  airingDay: number;
  airingTime: string;
  timezone: string;
}

export function mondayOf(date: string): string {
  return shiftDate(date, -((new Date(date).getUTCDay() + 6) % 7));
}

export function weekDates(date: string): string[] {
  const monday = mondayOf(date);
  return Array.from({ length: 7 }, (_, index) => shiftDate(monday, index));
}

/** Holds the week of `date` in every zone. `sortIntoDays` then drops what is outside it. */
export function spanAroundWeek(date: string): Span {
  const monday = Date.parse(mondayOf(date));
  return { from: monday - 15 * HOUR_MS, to: monday + WEEK_MS + 13 * HOUR_MS };
}

/** For zone arithmetic, which is slow, and asked the same things by every title or every viewer. */
function remembered<Value>(known: Map<string, Value>, key: string, work: () => Value): Value {
  let value = known.get(key);
  if (value === undefined) {
    if (known.size > MAX_REMEMBERED) known.clear();
    known.set(key, (value = work()));
  }
  return value;
}

const releaseDays = new Map<string, string>();
const slotInstants = new Map<string, number>();

/** Asks which day each instant is on, rather than when a day starts: some days have no midnight. */
export function sortIntoDays<Item extends { airsAt: string }>(
  items: Item[],
  date: string,
  timeZone: string,
): { date: string; items: Item[] }[] {
  const days = new Map(weekDates(date).map((day) => [day, [] as Item[]]));
  for (const item of items) {
    const day = remembered(releaseDays, item.airsAt + timeZone, () =>
      localDate(Date.parse(item.airsAt), timeZone),
    );
    days.get(day)?.push(item);
  }
  return [...days].map(([day, ofDay]) => ({ date: day, items: ofDay }));
}

/** Hours may run past 23, as broadcasters write them. */
export function wallClockToInstant(date: string, time: string, timeZone: string): number {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  const [hours = NaN, minutes = 0, seconds = 0] = time.split(':').map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, seconds, timeZone).getTime();
}

function slotInWeek(slot: Slot, monday: number): number {
  return remembered(slotInstants, `${monday} ${slot.airingDay} ${slot.airingTime} ${slot.timezone}`, () => {
    const date = new Date(monday + (slot.airingDay - 1) * DAY_MS).toISOString().slice(0, 10);
    return wallClockToInstant(date, slot.airingTime, slot.timezone);
  });
}

/** The Monday, at 00:00 UTC, of the first week whose slot is at or after `instant`. */
function firstSlotWeek(slot: Slot, instant: number): number {
  const firstMonday = 4 * DAY_MS;
  let monday = (Math.floor((instant - firstMonday) / WEEK_MS) - 1) * WEEK_MS + firstMonday;
  while (slotInWeek(slot, monday) < instant) monday += WEEK_MS;
  return monday;
}

/** The weekly slot's guesses within a span, after the last known release and up to the finale. */
export function projectSlot(
  slot: Slot,
  span: Span,
  last: { episode: number; airsAt: number } | undefined,
  episodeCount: number | null,
): { airsAt: number; episode: number | null }[] {
  const guesses = [];
  const start = firstSlotWeek(slot, span.from);
  const resumes = last ? firstSlotWeek(slot, last.airsAt + SAME_BROADCAST_MS) : start;
  for (let monday = Math.max(start, resumes); slotInWeek(slot, monday) < span.to; monday += WEEK_MS) {
    const episode = last ? Math.floor(last.episode) + 1 + (monday - resumes) / WEEK_MS : null;
    if (episode !== null && episodeCount && episode > episodeCount) break;
    guesses.push({ airsAt: slotInWeek(slot, monday), episode });
  }
  return guesses;
}

const MAX_SUGGESTIONS = 8;

/** One row for each of a few titles outside the library: premieres first, then what is still to come. */
export function suggestReleases(items: ScheduleItem[], now: number): ScheduleItem[] {
  const appeal = ({ milestone, airsAt }: ScheduleItem): number =>
    (milestone === 'premiere' || milestone === 'season' ? 2 : 0) + (Date.parse(airsAt) > now ? 1 : 0);
  const byTitle = new Map<string, ScheduleItem>();
  const candidates = items.filter(
    ({ libraryStatus, state }) => !libraryStatus && state !== 'delayed' && state !== 'cancelled',
  );
  for (const item of candidates.sort((one, other) => appeal(other) - appeal(one))) {
    if (byTitle.size < MAX_SUGGESTIONS && !byTitle.has(item.titleId)) byTitle.set(item.titleId, item);
  }
  return [...byTitle.values()].sort((one, other) => Date.parse(one.airsAt) - Date.parse(other.airsAt));
}
