import type { z } from 'zod';
import { RefusalError } from '@/types/refusal';
import { isAnilistMedia } from './anilist';
import { columnKey } from './cells';
import type { SourceRecord } from './read-records';

type Values = SourceRecord['values'];
const MAX_PROBLEMS_SHOWN = 20;

function describe(issue: z.core.$ZodIssue, cells: Values): string {
  const column = String(issue.path[0] ?? 'the row');
  const value = cells[column];
  if (issue.path.length === 0) return issue.message;
  if (value === undefined || value === null) return `${column} is missing.`;
  return `${column} ${JSON.stringify(value).slice(0, 80)}: ${issue.message}`;
}

/**
 * Checks all records against `schema`, whose keys are the columns, and refuses with every bad row
 * named. Blank cells are left out, so that they keep what is stored.
 */
export function parseRecords<Schema extends z.ZodObject>(
  records: SourceRecord[],
  schema: Schema,
  convert: (values: Values) => Values = (values) => values,
): z.output<Schema>[] {
  const columns = new Map(Object.keys(schema.shape).map((name) => [columnKey(name), name]));
  const problems: string[] = [];
  const rows = records.flatMap(({ place, values }) => {
    const cells: Values = {};
    for (const [name, raw] of Object.entries(convert(values))) {
      const column = columns.get(columnKey(name));
      const value = typeof raw === 'string' ? raw.trim() : raw;
      if (column && value !== '' && value !== undefined) cells[column] = value;
    }
    const parsed = schema.safeParse(cells);
    if (parsed.success) return [parsed.data];
    problems.push(`${place}: ${parsed.error.issues.map((issue) => describe(issue, cells)).join(' ')}`);
    return [];
  });
  if (problems.length === 0) return rows;
  const hidden = problems.splice(MAX_PROBLEMS_SHOWN).length;
  if (hidden > 0) problems.push(`…and ${hidden} more.`);
  throw new RefusalError('invalid', `Nothing was imported.\n${problems.join('\n')}`);
}

/** Named in a summary, because a misspelt column would otherwise be lost without a word. */
export function unknownColumns(records: SourceRecord[], columns: string[]): string[] {
  const names = new Set(records.flatMap(({ values }) => (isAnilistMedia(values) ? [] : Object.keys(values))));
  return [...names].filter((name) => !columns.map(columnKey).includes(columnKey(name)));
}
