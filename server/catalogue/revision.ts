import { randomUUID } from 'node:crypto';
import type { Db } from '@/server/db/schema';
import { readFact, writeFact } from '@/server/db/server-facts';

const FACT = 'catalogue-revision';

/** Call after, or in the same transaction as, a change to `titles`: every server then indexes it again. */
export function markCatalogueChanged(db: Db): Promise<void> {
  return writeFact(db, FACT, randomUUID());
}

export async function readCatalogueRevision(db: Db): Promise<string> {
  return (await readFact(db, FACT)) ?? '';
}
