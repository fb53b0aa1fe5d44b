export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

// Building a formatter costs far more than using one.
const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar day, as YYYY-MM-DD, that an instant falls on in a zone. */
export function localDate(epochMs: number, timeZone: string): string {
  const zoneKey = timeZone.toLowerCase();
  let format = dayFormats.get(zoneKey);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dayFormats.set(zoneKey, format);
  }
  const [month, day, year] = format.format(epochMs).split('/');
  return `${year}-${month}-${day}`;
}

const clockFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * A date whose own fields read as a zone's clock does, to the minute, for date-fns to format.
 * TZDate needs Intl's `longOffset`, which Hermes gets wrong; a plain Date there keeps the zone it started in.
 */
export function wallClock(epochMs: number, timeZone: string): Date {
  let format = clockFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', minute: '2-digit', hour12: true });
    clockFormats.set(timeZone, format);
  }
  const time = format.format(epochMs);
  const [hours = NaN, minutes = NaN] = time.match(/\d+/g)?.map(Number) ?? [];
  // An iPhone that is set to 24 hours may answer so, whatever was asked.
  const hoursOfDay = /[AP]M/i.test(time) ? (hours % 12) + (/PM/i.test(time) ? 12 : 0) : hours % 24;
  return dateAt(localDate(epochMs, timeZone), hoursOfDay, minutes);
}

/** A YYYY-MM-DD day and a time, in the engine's own zone. Hours may run past 23. */
export function dateAt(date: string, hours: number, minutes: number): Date {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

export function shiftDate(date: string, days: number): string {
  return toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

/** 760 is "12:40"; 3725 is "1:02:05". */
export function formatPosition(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  const minutes = Math.floor(whole / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(whole % 60)}`;
}
