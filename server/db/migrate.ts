import { Migrator } from 'kysely';
import { RefusalError } from '@/types/refusal';
import { MIGRATIONS } from './migrations';
import type { Db } from './schema';

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new RefusalError('conflict', 'This database was written by a newer version. Upgrade to open it.');
  }
  if (error) throw error;
}
