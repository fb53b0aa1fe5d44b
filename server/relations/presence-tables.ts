import { belongsTo, primary, required } from '@/server/db/columns';
import { bytewise, isPostgres } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';

declare module '@/server/db/schema' {
  interface Tables {
    /** The server processes that hold sockets. One that stops renewing `seenAt` is taken for dead. */
    socketServers: { id: string; seenAt: number };
    /** The user has at least one socket on that server. */
    presences: { userId: string; serverId: string };
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('socketServers')
    .addColumn('id', 'text', primary)
    .addColumn('seenAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('presences')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('serverId', 'text', belongsTo('socketServers'))
    .addPrimaryKeyConstraint('onePresencePerServer', ['userId', 'serverId'])
    .execute();
  await db.schema.createIndex('presencesByServer').on('presences').column('serverId').execute();

  // What the lists of requests, blocks and search results are paged by.
  for (const [own, other] of [
    ['userA', 'userB'],
    ['userB', 'userA'],
  ] as const) {
    await db.schema
      .createIndex(`${own}Requests`)
      .on('friendships')
      .columns([own, 'state', 'createdAt', other])
      .execute();
    await db.schema
      .createIndex(`${own}SentRequests`)
      .on('friendships')
      .columns([own, 'state', 'requestedBy', 'createdAt', other])
      .execute();
  }
  await db.schema
    .createIndex('blocksByTime')
    .on('blocks')
    .columns(['blockerId', 'createdAt', 'blockedId'])
    .execute();
  if (isPostgres(db)) {
    await db.schema
      .createIndex('usersByNameBytes')
      .on('users')
      .expression(bytewise(db, 'usernameKey'))
      .execute();
  }
}
