import { belongsTo, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';

export interface LibraryRow {
  userId: string;
  titleId: string;
  status: 'watching' | 'completed' | 'planned';
  notify: Flag;
  updatedAt: number;
}

declare module '@/server/db/schema' {
  interface Tables {
    libraryEntries: LibraryRow;
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('libraryEntries')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('status', 'text', required)
    .addColumn('notify', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneEntryPerTitle', ['userId', 'titleId'])
    .execute();
  await db.schema.createIndex('libraryByTitle').on('libraryEntries').columns(['titleId', 'userId']).execute();
}
