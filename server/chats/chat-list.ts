import { sql } from 'kysely';
import { toInstant } from '@/rules/time';
import { toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { pastCursor, toPage } from '@/server/db/paging';
import type { Db } from '@/server/db/schema';
import { friendOf, visibleTo } from '@/server/relations/reach';
import type { Chat } from '@/types/chats';
import type { Paged } from '@/types/common';
import { notFound } from '@/types/refusal';

const PAGE_SIZE = 30;

const sidesOf = (db: Db, userId: string) =>
  db
    .selectFrom('chatMembers as side')
    .where('side.userId', '=', userId)
    .where(visibleTo(userId, 'side.otherId'));

const chatsOf = (db: Db, userId: string) =>
  sidesOf(db, userId)
    .innerJoin('chats', 'chats.id', 'side.chatId')
    .innerJoin('users', 'users.id', 'side.otherId')
    .leftJoin('messages as last', (join) =>
      join
        .onRef('last.chatId', '=', 'chats.id')
        .onRef('last.seq', '=', 'chats.lastSeq')
        .onRef('chats.lastSeq', '>', 'side.clearedSeq'),
    )
    .selectAll('side')
    .select(['users.username', 'users.avatarKey'])
    .select(['last.senderId', 'last.type', 'last.state', 'last.text', 'last.createdAt'])
    .select(friendOf(userId, 'side.otherId').as('isFriend'));
type ChatRow = Awaited<ReturnType<ReturnType<typeof chatsOf>['executeTakeFirstOrThrow']>>;

function toChat(context: ServerContext, row: ChatRow): Chat {
  const { senderId, type, state, text, createdAt, clearedAt } = row;
  return {
    id: row.chatId,
    member: toMember(context, { ...row, id: row.otherId }),
    muted: row.muted === 1,
    unread: row.unread,
    canSend: Boolean(row.isFriend),
    clearedAt: clearedAt === null ? null : toInstant(clearedAt),
    clearedSeq: row.clearedSeq,
    lastMessage:
      senderId && type && state && createdAt !== null
        ? { senderId, type, state, text, createdAt: toInstant(createdAt) }
        : null,
  };
}

export async function loadChat(context: ServerContext, userId: string, chatId: string): Promise<Chat> {
  const row = await chatsOf(context.db, userId).where('side.chatId', '=', chatId).executeTakeFirst();
  return toChat(context, row ?? notFound('chat'));
}

export async function listChats(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Paged<Chat>> {
  const rows = await chatsOf(context.db, userId)
    .where(pastCursor(cursor, ['side.activeAt', 'side.chatId']))
    .orderBy('side.activeAt', 'desc')
    .orderBy('side.chatId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => [row.activeAt, row.chatId],
    (row) => toChat(context, row),
  );
}

export async function totalUnread(db: Db, userId: string): Promise<number> {
  const { total } = await sidesOf(db, userId)
    // A literal, so that the partial index applies.
    .where('side.unread', '>', sql.lit(0))
    .select((eb) => eb.fn.sum<number | null>('side.unread').as('total'))
    .executeTakeFirstOrThrow();
  return total ?? 0;
}
