import { SECOND_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Job } from '@/server/jobs/job';
import { presenceChanged } from '@/types/relations';
import { friendIdsOf, friendPairsOf } from './reach';

export const HEARTBEAT_MS = 10 * SECOND_MS;
export const SERVER_DEAD_AFTER_MS = 3 * HEARTBEAT_MS;

/** Those of the users who have a socket on any living server. */
export async function onlineAmong(context: ServerContext, userIds: string[]): Promise<Set<string>> {
  const online = new Set<string>();
  for (const chunk of inChunks(userIds)) {
    const rows = await context.db
      .selectFrom('presences')
      .select('userId')
      .where('userId', 'in', chunk)
      .where((eb) =>
        eb(
          eb.selectFrom('socketServers').select('seenAt').whereRef('id', '=', 'serverId'),
          '>',
          context.now() - SERVER_DEAD_AFTER_MS,
        ),
      )
      .execute();
    for (const { userId } of rows) online.add(userId);
  }
  return online;
}

export async function onlineFriendsOf(context: ServerContext, userId: string): Promise<string[]> {
  return [...(await onlineAmong(context, await friendIdsOf(context.db, userId)))];
}

async function audiencesOf({ db }: ServerContext, userIds: string[]): Promise<Map<string, string[]>> {
  const audiences = new Map<string, string[]>();
  for (const { userId, friendId } of await friendPairsOf(db, userIds).execute()) {
    const audience = audiences.get(userId);
    if (audience) audience.push(friendId);
    else audiences.set(userId, [friendId]);
  }
  return audiences;
}

/** Tells the friends of each user whether that user is online now. */
export async function announcePresence(context: ServerContext, userIds: string[]): Promise<void> {
  for (const chunk of inChunks(userIds, 200)) {
    const audiences = await audiencesOf(context, chunk);
    const told = new Map<string, boolean>();
    // Read again after telling: another server may have sent newer news that ours has just overtaken.
    for (let unsure = [...audiences.keys()]; unsure.length > 0;) {
      const online = await onlineAmong(context, unsure);
      unsure = unsure.filter((userId) => told.get(userId) !== online.has(userId));
      for (const userId of unsure) {
        const isOnline = online.has(userId);
        told.set(userId, isOnline);
        context.realtime.toUsers(audiences.get(userId) ?? [], presenceChanged, { userId, isOnline });
      }
    }
    // SQLite answers without yielding, so a long batch would keep every other call waiting.
    await new Promise(setImmediate);
  }
}

/** A server that was killed or stopped said no goodbyes for its users, so a living one does. */
export const forgetDeadServers: Job<null> = {
  kind: 'forget-dead-servers',
  everyMs: HEARTBEAT_MS,
  async run(context) {
    const { db } = context;
    const cutOff = context.now() - SERVER_DEAD_AFTER_MS;
    for (const { id } of await db
      .selectFrom('socketServers')
      .select('id')
      .where('seenAt', '<=', cutOff)
      .execute()) {
      const stranded = await db.selectFrom('presences').select('userId').where('serverId', '=', id).execute();
      await announcePresence(
        context,
        stranded.map(({ userId }) => userId),
      );
      await db.deleteFrom('socketServers').where('id', '=', id).where('seenAt', '<=', cutOff).execute();
    }
  },
};
