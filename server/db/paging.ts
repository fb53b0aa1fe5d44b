import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Paged } from '@/types/common';
import { RefusalError } from '@/types/refusal';

/** Where a page ended: its last row's sort value, then its id to break ties. */
export type Cursor = [sortValue: number, id: string];

export function byTime({ createdAt, id }: { createdAt: number; id: string }): Cursor {
  return [createdAt, id];
}

const cursorSchema = z.tuple([z.coerce.number().int(), z.string().regex(/^[\w-]*$/)]);

export function readCursor(cursor: string | undefined): Cursor | undefined {
  if (cursor === undefined) return undefined;
  const parsed = cursorSchema.safeParse(cursor.split('~'));
  if (!parsed.success) throw new RefusalError('invalid', 'That cursor is not one of ours.', 'cursor');
  return parsed.data;
}

/** A condition for the rows that follow the cursor, in a list ordered by these two columns. */
export function pastCursor(
  cursor: string | undefined,
  [sortColumn, idColumn]: [string, string],
  order: 'asc' | 'desc' = 'desc',
): Expression<SqlBool> {
  const end = readCursor(cursor);
  if (!end) return sql`1 = 1`;
  const beyond = sql.raw(order === 'desc' ? '<' : '>');
  return sql`(${sql.ref(sortColumn)}, ${sql.ref(idColumn)}) ${beyond} (cast(${end[0]} as bigint), ${end[1]})`;
}

/** `rows` come from a query limited to `size + 1`; the extra row shows that there is more. */
export function toPage<Row, Item>(
  rows: Row[],
  size: number,
  cursorOf: (row: Row) => Cursor,
  toItem: (row: Row) => Item,
): Paged<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size).map(toItem), nextCursor: last && cursorOf(last).join('~') };
}

/** One page of a list that was ranked in memory. */
export function pageOfIds(ids: readonly string[], size: number, cursor: string | undefined): Paged<string> {
  const [offset = 0, lastId = ''] = readCursor(cursor) ?? [];
  // Follows the last id shown, which may have moved if the list changed between pages.
  const start = (lastId && ids.indexOf(lastId) + 1) || Math.max(offset, 0);
  const end = start + size;
  const items = ids.slice(start, end);
  return { items, nextCursor: end < ids.length ? `${end}~${items.at(-1)}` : undefined };
}
