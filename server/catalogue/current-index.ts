import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Db } from '@/server/db/schema';
import { keptIndex } from './kept-index';
import { readCatalogueRevision } from './revision';
import type { TitleRow } from './tables';

const READ_SIZE = 2000;
const COLUMNS = ['id', 'externalId', 'name', 'altNames', 'genres', 'status'] as const;

type Row = Pick<TitleRow, (typeof COLUMNS)[number]>;

const byName = new Intl.Collator('en', { numeric: true, ignorePunctuation: true }).compare;

const airingFirst = (a: Row, b: Row): number =>
  Number(b.status === 'airing') - Number(a.status === 'airing') ||
  byName(a.name, b.name) ||
  a.externalId - b.externalId;

async function readTitles(db: Db): Promise<Map<string, Row>> {
  const titles = new Map<string, Row>();
  const first = db.selectFrom('titles').select(COLUMNS).orderBy('externalId').limit(READ_SIZE);
  for (let query = first; ; await yieldToRequests()) {
    const rows = await query.execute();
    for (const row of rows) titles.set(row.id, row);
    const last = rows[READ_SIZE - 1];
    if (!last) return titles;
    query = first.where('externalId', '>', last.externalId);
  }
}

/** The index of the catalogue as it is now, whichever process last changed it. Airing titles come first. */
export const currentIndex = keptIndex(readCatalogueRevision, async (db, lastOrder) => {
  const titles = await readTitles(db);
  // Comparing names is slow, and a list that is nearly in order needs few comparisons.
  const known = lastOrder.map((id) => titles.get(id)).filter((row) => row !== undefined);
  return [...new Set([...known, ...titles.values()])].sort(airingFirst);
});
