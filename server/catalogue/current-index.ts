import { keptIndex } from './kept-index';
import { readCatalogueRevision } from './revision';

const byName = new Intl.Collator('en', { numeric: true, ignorePunctuation: true }).compare;

/** The index of the catalogue as it is now, whichever process last changed it. Airing titles come first. */
export const currentIndex = keptIndex(readCatalogueRevision, async (db) => {
  const rows = await db
    .selectFrom('titles')
    .select(['id', 'name', 'altNames', 'genres', 'status'])
    .orderBy('externalId')
    .execute();
  return rows.sort(
    (a, b) => Number(b.status === 'airing') - Number(a.status === 'airing') || byName(a.name, b.name),
  );
});
