import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { perContext, type ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';
import { readCatalogueRevision } from './revision';
import { SearchIndex } from './search-index';

const byName = new Intl.Collator('en', { numeric: true, ignorePunctuation: true }).compare;
const latest = perContext((): { revision?: string; index?: Promise<SearchIndex> } => ({}));

async function buildIndex(db: Db): Promise<SearchIndex> {
  const rows = await db
    .selectFrom('titles')
    .select(['id', 'name', 'altNames', 'genres', 'status'])
    .orderBy('externalId')
    .execute();
  rows.sort(
    (a, b) => Number(b.status === 'airing') - Number(a.status === 'airing') || byName(a.name, b.name),
  );
  const index = new SearchIndex();
  for (const chunk of inChunks(rows)) {
    for (const row of chunk) {
      index.add({ ...row, altNames: JSON.parse(row.altNames), genres: JSON.parse(row.genres) });
    }
    await yieldToRequests();
  }
  return index;
}

/** The index of the catalogue as it is now, whichever process last changed it. Airing titles come first. */
export async function currentIndex(context: ServerContext): Promise<SearchIndex> {
  const revision = await readCatalogueRevision(context.db);
  const cached = latest(context);
  if (!cached.index || cached.revision !== revision) {
    cached.revision = revision;
    cached.index = buildIndex(context.db).catch((error) => {
      cached.index = undefined;
      throw error;
    });
  }
  return cached.index;
}
