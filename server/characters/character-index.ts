import { randomUUID } from 'node:crypto';
import { keptIndex } from '@/server/catalogue/kept-index';
import type { Db } from '@/server/db/schema';
import { readFact, writeFact } from '@/server/db/server-facts';

const FACT = 'characters-revision';

/** Call after, or in the same transaction as, a change to `characters`. */
export function markCharactersChanged(db: Db): Promise<void> {
  return writeFact(db, FACT, randomUUID());
}

export const characterIndex = keptIndex(
  (db) => readFact(db, FACT),
  (db) =>
    db
      .selectFrom('characters')
      .select(['id', 'name', 'altNames'])
      .orderBy((eb) => eb.fn('lower', ['name']))
      .orderBy('externalId')
      .execute(),
);
