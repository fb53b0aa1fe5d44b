import { randomUUID } from 'node:crypto';
import { episodeCardsOf } from '@/server/catalogue/episode-cards';
import type { ServerContext } from '@/server/context';
import type { Db, Trx } from '@/server/db/schema';
import { clipCardsOf } from '@/server/reels/clip-cards';
import { requireFriends } from '@/server/relations/reach';
import { messageArrived, type Message } from '@/types/chats';
import { notFound } from '@/types/refusal';
import { messagePresenter } from './history';
import { lockChat, requireMembership } from './membership';
import type { MessageRow } from './tables';

export type Envelope = Pick<MessageRow, 'chatId' | 'senderId' | 'clientId'>;
export type Content = Pick<MessageRow, 'type'> &
  Partial<Pick<MessageRow, 'text' | 'refId' | 'voiceKey' | 'durationSec'>>;

/** Returns the message if an earlier try stored it, and otherwise refuses unless it may be sent now. */
export async function admitMessage(db: Db, envelope: Envelope): Promise<MessageRow | undefined> {
  const { otherId } = await requireMembership(db, envelope.senderId, envelope.chatId);
  const earlier = await db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and(envelope))
    .executeTakeFirst();
  if (!earlier) await requireFriends(db, envelope.senderId, otherId);
  return earlier;
}

async function requireShareable(context: ServerContext, senderId: string, { type, refId }: Content) {
  if (!refId) return;
  const cards = await (type === 'clip'
    ? clipCardsOf(context, senderId, [refId])
    : episodeCardsOf(context, [refId]));
  if (!cards.has(refId)) notFound(type);
}

async function append(trx: Trx, message: Envelope & Content & { seq: number; createdAt: number }) {
  const { chatId, senderId, seq, createdAt } = message;
  await trx.updateTable('chats').set({ lastSeq: seq }).where('id', '=', chatId).execute();
  await trx
    .updateTable('chatMembers')
    .set((eb) => ({
      activeAt: createdAt,
      unread: eb
        .case()
        .when(eb.or([eb('userId', '=', senderId), eb('muted', '=', 1)]))
        .then(eb.ref('unread'))
        .else(eb('unread', '+', 1))
        .end(),
    }))
    .where('chatId', '=', chatId)
    .execute();
  return trx
    .insertInto('messages')
    .values({ id: randomUUID(), ...message })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function presentTo(context: ServerContext, viewerId: string, row: MessageRow): Promise<Message> {
  return (await messagePresenter(context, viewerId, [row]))(row);
}

async function announce(context: ServerContext, row: MessageRow): Promise<void> {
  const sides = await context.db
    .selectFrom('chatMembers')
    .innerJoin('users', 'users.id', 'chatMembers.userId')
    .select(['userId', 'muted', 'username', 'chatAlerts'])
    .where('chatId', '=', row.chatId)
    .execute();
  const senderName = sides.find(({ userId }) => userId === row.senderId)?.username ?? '';
  for (const { userId, muted, chatAlerts } of sides) {
    const notify = userId !== row.senderId && muted === 0 && chatAlerts === 1;
    const message = await presentTo(context, userId, row);
    context.realtime.toUsers(userId, messageArrived, { ...message, senderName, notify });
  }
}

/** Stores a message once, however often it is sent, and gives it to both users' devices. */
export async function deliverMessage(
  context: ServerContext,
  envelope: Envelope,
  content: Content,
): Promise<MessageRow> {
  // A retry succeeds even if what it shared has gone since the first try.
  if (content.refId && !(await admitMessage(context.db, envelope))) {
    await requireShareable(context, envelope.senderId, content);
  }
  const { row, isNew } = await context.db.transaction().execute(async (trx) => {
    const seq = (await lockChat(trx, envelope.chatId)) + 1;
    const earlier = await admitMessage(trx, envelope);
    if (earlier) return { row: earlier, isNew: false };
    return {
      row: await append(trx, { ...content, ...envelope, seq, createdAt: context.now() }),
      isNew: true,
    };
  });
  if (isNew) await announce(context, row);
  return row;
}
