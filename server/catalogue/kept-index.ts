import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { perContext, type ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';
import { SearchIndex } from './search-index';

/** `altNames` and `genres` are JSON text, as stored. */
export interface IndexedRow {
  id: string;
  name: string;
  altNames: string;
  genres?: string;
}

async function buildIndex(rows: IndexedRow[]): Promise<SearchIndex> {
  const index = new SearchIndex();
  for (const chunk of inChunks(rows)) {
    for (const { id, name, altNames, genres = '[]' } of chunk)
      index.add({ id, name, altNames: JSON.parse(altNames), genres: JSON.parse(genres) });
    await yieldToRequests();
  }
  return index;
}

/** An index that each server keeps, and builds again once any process has changed the revision. */
export function keptIndex(
  readRevision: (db: Db) => Promise<string | undefined>,
  loadRows: (db: Db) => Promise<IndexedRow[]>,
): (context: ServerContext) => Promise<SearchIndex> {
  const latest = perContext((): { revision?: string; index?: Promise<SearchIndex> } => ({}));
  return async (context) => {
    const revision = await readRevision(context.db);
    const cached = latest(context);
    if (!cached.index || cached.revision !== revision) {
      cached.revision = revision;
      cached.index = loadRows(context.db)
        .then(buildIndex)
        .catch((error) => {
          cached.index = undefined;
          throw error;
        });
    }
    return cached.index;
  };
}
