import { randomBytes } from 'node:crypto';
import { primary, required } from './columns';
import type { Db } from './schema';

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('serverFacts')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();
  // Kept in the database, so that every server on it agrees and a backup carries it.
  await writeFact(db, 'secret', randomBytes(32).toString('base64url'));
}

export async function readFact(db: Db, name: string): Promise<string | undefined> {
  const row = await db.selectFrom('serverFacts').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value;
}

export async function writeFact(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('serverFacts')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export async function loadSecret(db: Db): Promise<string> {
  const secret = await readFact(db, 'secret');
  if (!secret) throw new Error('The database has lost its signing secret.');
  return secret;
}
