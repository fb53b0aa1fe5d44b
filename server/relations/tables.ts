import { sql } from 'kysely';
import { belongsTo, required } from '@/server/db/columns';
import type { Db } from '@/server/db/schema';

declare module '@/server/db/schema' {
  interface Tables {
    /** One row a pair, with the ids in the order that `orderedPair` gives. */
    friendships: {
      userA: string;
      userB: string;
      state: 'pending' | 'accepted';
      requestedBy: string;
      createdAt: number;
    };
    blocks: { blockerId: string; blockedId: string; createdAt: number };
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('friendships')
    .addColumn('userA', 'text', belongsTo('users'))
    .addColumn('userB', 'text', belongsTo('users'))
    .addColumn('state', 'text', required)
    .addColumn('requestedBy', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneFriendshipPerPair', ['userA', 'userB'])
    .addCheckConstraint('friendsAreTwoPeople', sql`"userA" <> "userB"`)
    .execute();
  await db.schema.createIndex('friendshipsByUserB').on('friendships').column('userB').execute();
  await db.schema
    .createTable('blocks')
    .addColumn('blockerId', 'text', belongsTo('users'))
    .addColumn('blockedId', 'text', belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneBlockPerPair', ['blockerId', 'blockedId'])
    .execute();
  await db.schema.createIndex('blocksByBlocked').on('blocks').column('blockedId').execute();
}
