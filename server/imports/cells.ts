// Each reader turns a cell's usual spellings into its value, and hands anything else on for zod to refuse.

const BOOLEANS = new Map([
  ...['true', 'yes', 'y', '1', '1.0'].map((word) => [word, true] as const),
  ...['false', 'no', 'n', '0', '0.0'].map((word) => [word, false] as const),
]);
const WEEKDAYS = ['mondays', 'tuesdays', 'wednesdays', 'thursdays', 'fridays', 'saturdays', 'sundays'];

/** Column names ignore case, spaces, hyphens and underscores. */
export function columnKey(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

/** "1.000" is left alone: it is one in some countries and a thousand in others. */
export function toNumber(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = value.normalize('NFKC');
  return /^[+-]?\d+([.,]\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : value;
}

export function toBoolean(value: unknown): unknown {
  return BOOLEANS.get(String(value).toLowerCase()) ?? value;
}

export function toList(value: unknown): unknown {
  const items: unknown = typeof value === 'string' ? value.split('|') : value;
  return Array.isArray(items) ? items.filter((item) => item !== null && String(item).trim() !== '') : value;
}

/** 1 is Monday. */
export function toWeekday(value: unknown): unknown {
  const name = String(value).toLowerCase().replace(/\.$/, '');
  return (name.length >= 3 && WEEKDAYS.findIndex((day) => day.startsWith(name)) + 1) || toNumber(value);
}

/** HH:MM, also from the "1:30", "01:30:00" and "1:30 AM" that spreadsheets write. */
export function toClockTime(value: unknown): unknown {
  const [, hour, minute, half] = /^(\d{1,2}):(\d\d)(?::00)?\s*(?:([ap])\.?m\.?)?$/i.exec(String(value)) ?? [];
  if (!hour || (half && Number(hour) > 12)) return value;
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute}`;
}
