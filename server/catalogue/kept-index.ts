import { hash } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { perContext, type ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';
import { NameIndex } from './name-index';
import { SearchIndex, type Listing } from './search-index';

const ROWS_AT_ONCE = 200;

/** `altNames` and `genres` are JSON text, as stored. */
export interface IndexedRow {
  id: string;
  name: string;
  altNames: string;
  genres?: string;
}

interface Build {
  names: NameIndex;
  listings: Map<string, Listing & { digest: string }>;
  index: SearchIndex;
}

/** Indexes only the rows that the last build lacks, unless most of what that one holds is out of date. */
async function build(rows: IndexedRow[], last: Build | undefined): Promise<Build> {
  const reused = last && last.names.size <= 2 * rows.length ? last : undefined;
  const names = reused?.names ?? new NameIndex();
  const listings: Build['listings'] = new Map();
  // Many titles have the same genres, and share one list of them.
  const genreLists = new Map<string, string[]>();
  for (const chunk of inChunks(rows, ROWS_AT_ONCE)) {
    for (const { id, name, altNames, genres: genresText = '[]' } of chunk) {
      const digest = hash('sha1', genresText + altNames + name, 'base64');
      let listing = reused?.listings.get(id);
      if (listing?.digest !== digest) {
        if (!genreLists.has(genresText)) genreLists.set(genresText, JSON.parse(genresText));
        const genres = genreLists.get(genresText)!;
        listing = { id, digest, genres, slot: names.add({ name, altNames: JSON.parse(altNames), genres }) };
      }
      listings.set(listing.id, listing);
    }
    await yieldToRequests();
  }
  return { names, listings, index: new SearchIndex(names, [...listings.values()]) };
}

/** An index that each server keeps, and brings up to date once any process has changed the revision. */
export function keptIndex(
  readRevision: (db: Db) => Promise<string | undefined>,
  loadRows: (db: Db, lastOrder: readonly string[]) => Promise<IndexedRow[]>,
): (context: ServerContext) => Promise<SearchIndex> {
  const latest = perContext((): { revision?: string; build?: Promise<Build> } => ({}));
  async function buildAfter(db: Db, previous: Promise<Build> | undefined): Promise<Build> {
    const last = await previous?.catch(() => undefined);
    return build(await loadRows(db, last?.index.allIds() ?? []), last);
  }
  return async (context) => {
    const revision = await readRevision(context.db);
    const cached = latest(context);
    if (!cached.build || cached.revision !== revision) {
      cached.revision = revision;
      cached.build = buildAfter(context.db, cached.build).catch((error) => {
        cached.build = undefined;
        throw error;
      });
    }
    return (await cached.build).index;
  };
}
