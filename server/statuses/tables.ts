import { belongsTo, pointsAt, primary, required } from '@/server/db/columns';
import type { Db } from '@/server/db/schema';

export interface StatusRow {
  /** New with each post, so that a report of the last status cannot remove this one. */
  id: string;
  userId: string;
  episodeId: string | null;
  text: string;
  state: 'live' | 'removed';
  createdAt: number;
  expiresAt: number;
}

declare module '@/server/db/schema' {
  interface Tables {
    statuses: StatusRow;
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('statuses')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('episodeId', 'text', pointsAt('episodes'))
    .addColumn('text', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addUniqueConstraint('oneStatusPerUser', ['userId'])
    .execute();
  await db.schema.createIndex('statusesByExpiry').on('statuses').column('expiresAt').execute();
  await db.schema.createIndex('statusesByEpisode').on('statuses').column('episodeId').execute();
}
