import { locked } from '@/server/db/portable';
import type { Db, Trx } from '@/server/db/schema';
import { visibleTo } from '@/server/relations/reach';
import { notFound } from '@/types/refusal';

/** A chat that is someone else's, or hidden by a block, is refused like one that does not exist. */
export async function requireMembership(
  db: Db,
  userId: string,
  chatId: string,
): Promise<{ otherId: string; clearedSeq: number }> {
  const membership = await db
    .selectFrom('chatMembers')
    .select(['otherId', 'clearedSeq'])
    .where('chatId', '=', chatId)
    .where('userId', '=', userId)
    .where(visibleTo(userId, 'chatMembers.otherId'))
    .executeTakeFirst();
  return membership ?? notFound('chat');
}

/** Holds the chat until commit, so that its messages, badges and clearing agree. Returns its last place. */
export async function lockChat(trx: Trx, chatId: string): Promise<number> {
  const chat = trx.selectFrom('chats').select('lastSeq').where('id', '=', chatId);
  return ((await locked(trx, chat).executeTakeFirst()) ?? notFound('chat')).lastSeq;
}
