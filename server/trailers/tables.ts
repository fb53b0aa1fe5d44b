import type { Db } from '@/server/db/schema';

export async function up(db: Db): Promise<void> {
  await db.schema.alterTable('titles').addColumn('trailerKey', 'text').execute();
}
