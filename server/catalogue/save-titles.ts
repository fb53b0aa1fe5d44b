import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@/server/context';
import { inChunks, locked } from '@/server/db/portable';
import { toFlag, type Trx } from '@/server/db/schema';
import type { TitleFields } from '@/types/catalogue';
import { notFound } from '@/types/refusal';
import { markCatalogueChanged } from './revision';
import type { TitleRow } from './tables';

export type Cover = Pick<TitleRow, 'coverKey' | 'coverSource'>;
export interface IncomingTitle {
  externalId: number;
  fields: TitleFields & { name: string };
  cover?: Cover;
}
export interface SavedTitles {
  added: number;
  updated: number;
  unchanged: number;
  /** Files to remove once the transaction has committed. */
  unusedCoverKeys: string[];
}

export function withStaffEdits(staffEdited: string, columns: string[]): string {
  return JSON.stringify([...new Set([...JSON.parse(staffEdited), ...columns])]);
}

function toColumns({ altNames, genres, synopsis, hasDub, ...plain }: TitleFields): Partial<TitleRow> {
  const asList = (list: string[] | null): string => JSON.stringify([...new Set(list)]);
  return {
    ...Object.fromEntries(Object.entries(plain).filter(([, value]) => value !== undefined)),
    ...(altNames !== undefined && { altNames: asList(altNames) }),
    ...(genres !== undefined && { genres: asList(genres) }),
    ...(synopsis !== undefined && { synopsis: synopsis ?? '' }),
    ...(hasDub !== undefined && { hasDub: toFlag(hasDub ?? false) }),
  };
}

function changesTo(row: TitleRow, columns: Partial<TitleRow>): Partial<TitleRow> {
  const kept: string[] = JSON.parse(row.staffEdited);
  return Object.fromEntries(
    Object.entries(columns).filter(
      ([name, value]) => !kept.includes(name) && row[name as keyof TitleRow] !== value,
    ),
  );
}

/** Adds or updates titles, whose external ids must be distinct. What staff have edited stays. */
export async function saveTitles(
  context: ServerContext,
  trx: Trx,
  titles: IncomingTitle[],
): Promise<SavedTitles> {
  // First, because its row lock makes two imports take turns.
  await markCatalogueChanged(trx);
  const dubbed = await trx
    .selectFrom('episodes')
    .select('titleId')
    .distinct()
    .where('hasDub', '=', 1)
    .execute();
  const dubbedIds = new Set(dubbed.map((episode) => episode.titleId));
  const saved: SavedTitles = { added: 0, updated: 0, unchanged: 0, unusedCoverKeys: [] };

  for (const chunk of inChunks(titles)) {
    const query = trx
      .selectFrom('titles')
      .selectAll()
      .where(
        'externalId',
        'in',
        chunk.map((title) => title.externalId),
      );
    const stored = new Map((await locked(trx, query).execute()).map((row) => [row.externalId, row]));
    const newRows = [];
    for (const { externalId, fields, cover } of chunk) {
      const columns = { ...toColumns(fields), ...cover };
      const row = stored.get(externalId);
      if (!row) {
        // Spelled out, because SQLite applies no defaults to the gaps in a many-row insert.
        const empty = toColumns({ altNames: null, genres: null, synopsis: null, hasDub: null });
        newRows.push({ ...empty, ...columns, id: randomUUID(), externalId, name: fields.name });
        continue;
      }
      // A feed that lags must not switch off a dub that we hold.
      if (dubbedIds.has(row.id)) delete columns.hasDub;
      const changes = changesTo(row, columns);
      const unusedKey = 'coverKey' in changes ? row.coverKey : cover?.coverKey;
      if (unusedKey) saved.unusedCoverKeys.push(unusedKey);
      if (Object.keys(changes).length === 0) {
        saved.unchanged++;
        continue;
      }
      await trx.updateTable('titles').set(changes).where('id', '=', row.id).execute();
      saved.updated++;
    }
    if (newRows.length > 0) await trx.insertInto('titles').values(newRows).execute();
    saved.added += newRows.length;
  }
  return saved;
}

export function editTitle(context: ServerContext, id: string, fields: TitleFields): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    await markCatalogueChanged(trx);
    const query = trx.selectFrom('titles').select('staffEdited').where('id', '=', id);
    const row = (await locked(trx, query).executeTakeFirst()) ?? notFound('title');
    const columns = toColumns(fields);
    const staffEdited = withStaffEdits(row.staffEdited, Object.keys(columns));
    await trx
      .updateTable('titles')
      .set({ ...columns, staffEdited })
      .where('id', '=', id)
      .execute();
  });
}
