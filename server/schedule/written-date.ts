import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

const YEAR_FIRST = ['yyyy M d', 'yyyy MMMM d'];
const YEAR_LAST = ['d M yyyy', 'M d yyyy', 'd MMMM yyyy', 'MMMM d yyyy'];

/** Every day, as YYYY-MM-DD, that a date with a four-digit year can mean: 03/04/2027 has two. */
export function possibleDays(written: string): string[] {
  const words = written.replace(/[-/.,\s]+/g, ' ').trim();
  const patterns = /^\d{4} /.test(words) ? YEAR_FIRST : / \d{4}$/.test(words) ? YEAR_LAST : [];
  const days = patterns
    .map((pattern) => parse(words, pattern, 0))
    .filter((day) => !Number.isNaN(day.getTime()));
  return [...new Set(days.map((day) => lightFormat(day, 'yyyy-MM-dd')))];
}
