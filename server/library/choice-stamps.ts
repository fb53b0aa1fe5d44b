import { belongsTo, required } from '@/server/db/columns';
import type { Db } from '@/server/db/schema';

declare module '@/server/db/schema' {
  interface Tables {
    /** When a viewer last chose a title's list and its bell. It outlives the entry, so a removal has a time too. */
    libraryChoiceStamps: { userId: string; titleId: string; listChosenAt: number; bellChosenAt: number };
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('libraryChoiceStamps')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('listChosenAt', 'bigint', required)
    .addColumn('bellChosenAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneStampPerTitle', ['userId', 'titleId'])
    .execute();
}
