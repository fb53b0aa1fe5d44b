import { bellAfter } from '@/rules/library';
import { toInstant } from '@/rules/time';
import { TITLE_SUMMARY_COLUMNS, toTitleSummary } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import { toFlag, type Db } from '@/server/db/schema';
import type { LibraryChoice, LibraryEntry } from '@/types/library';
import type { LibraryRow } from './tables';

export type EntryKey = Pick<LibraryRow, 'userId' | 'titleId'>;

export function findEntry(db: Db, key: EntryKey): Promise<LibraryRow | undefined> {
  return db
    .selectFrom('libraryEntries')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
}

/** `updatedAt` is when the title last changed list, so the bell alone leaves it. */
export async function storeEntry(db: Db, key: EntryKey, choice: LibraryChoice, at: number): Promise<void> {
  const current = await findEntry(db, key);
  const fields = {
    status: choice.status,
    notify: toFlag(bellAfter(current && { status: current.status, notify: current.notify === 1 }, choice)),
    updatedAt: current?.status === choice.status ? current.updatedAt : at,
  };
  await db
    .insertInto('libraryEntries')
    .values({ ...key, ...fields })
    .onConflict((conflict) => conflict.columns(['userId', 'titleId']).doUpdateSet(fields))
    .execute();
}

export async function listEntries(
  context: ServerContext,
  userId: string,
  titleId?: string,
): Promise<LibraryEntry[]> {
  let query = context.db
    .selectFrom('libraryEntries as entry')
    .innerJoin('titles', 'titles.id', 'entry.titleId')
    .select(TITLE_SUMMARY_COLUMNS)
    .select(['entry.status as list', 'entry.notify', 'entry.updatedAt'])
    .where('entry.userId', '=', userId)
    .orderBy('entry.updatedAt', 'desc');
  if (titleId) query = query.where('entry.titleId', '=', titleId);
  return (await query.execute()).map((row) => ({
    titleId: row.id,
    status: row.list,
    notify: row.notify === 1,
    updatedAt: toInstant(row.updatedAt),
    title: toTitleSummary(context, row),
  }));
}
