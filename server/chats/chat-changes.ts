import { randomUUID } from 'node:crypto';
import { sql, type UpdateObject } from 'kysely';
import type { ServerContext } from '@/server/context';
import { toFlag, type Tables } from '@/server/db/schema';
import { orderedPair, requireFriends } from '@/server/relations/reach';
import { chatChanged, type Chat } from '@/types/chats';
import { loadChat } from './chat-list';
import { lockChat, requireMembership } from './membership';

export async function openChat(context: ServerContext, userId: string, otherId: string): Promise<Chat> {
  const pair = orderedPair(userId, otherId);
  const { id } = await context.db.transaction().execute(async (trx) => {
    await requireFriends(trx, userId, otherId);
    const created = await trx
      .insertInto('chats')
      .values({ id: randomUUID(), ...pair })
      .onConflict((conflict) => conflict.columns(['userA', 'userB']).doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) {
      return trx
        .selectFrom('chats')
        .select('id')
        .where((eb) => eb.and(pair))
        .executeTakeFirstOrThrow();
    }
    const side = { chatId: created.id, activeAt: context.now() };
    await trx
      .insertInto('chatMembers')
      .values([
        { ...side, userId, otherId },
        { ...side, userId: otherId, otherId: userId },
      ])
      .execute();
    return created;
  });
  return loadChat(context, userId, id);
}

/** Changes the user's own side of a chat, and tells their devices. */
async function changeSide(
  context: ServerContext,
  userId: string,
  chatId: string,
  changesAt: (lastSeq: number) => UpdateObject<Tables, 'chatMembers'>,
): Promise<Chat> {
  await context.db.transaction().execute(async (trx) => {
    await requireMembership(trx, userId, chatId);
    await trx
      .updateTable('chatMembers')
      .set(changesAt(await lockChat(trx, chatId)))
      .where('chatId', '=', chatId)
      .where('userId', '=', userId)
      .execute();
  });
  const chat = await loadChat(context, userId, chatId);
  context.realtime.toUsers(userId, chatChanged, chat);
  return chat;
}

export function setMuted(
  context: ServerContext,
  userId: string,
  chatId: string,
  muted: boolean,
): Promise<Chat> {
  return changeSide(context, userId, chatId, () => ({ muted: toFlag(muted) }));
}

export function clearChat(context: ServerContext, userId: string, chatId: string): Promise<Chat> {
  return changeSide(context, userId, chatId, (lastSeq) => ({
    clearedSeq: lastSeq,
    clearedAt: context.now(),
    unread: 0,
  }));
}

/** A message that arrived after `seq` stays unread. */
export function markRead(
  context: ServerContext,
  userId: string,
  chatId: string,
  seq?: number,
): Promise<Chat> {
  return changeSide(context, userId, chatId, (lastSeq) => {
    const later = Math.max(0, lastSeq - (seq ?? lastSeq));
    return { unread: sql`case when "unread" < ${later} then "unread" else ${later} end` };
  });
}
