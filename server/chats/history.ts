import { toInstant } from '@/rules/time';
import { episodeCardsOf } from '@/server/catalogue/episode-cards';
import type { ServerContext } from '@/server/context';
import { readCursor, toPage } from '@/server/db/paging';
import { clipCardsOf } from '@/server/reels/clip-cards';
import type { Message } from '@/types/chats';
import type { Paged } from '@/types/common';
import { requireMembership } from './membership';
import type { MessageRow } from './tables';

const PAGE_SIZE = 40;

/** Loads the cards that `rows` share, as the viewer may see them, and returns what presents each row. */
export async function messagePresenter(
  context: ServerContext,
  viewerId: string,
  rows: MessageRow[],
): Promise<(row: MessageRow) => Message> {
  const sharedIds = (type: Message['type']): string[] =>
    rows.flatMap((row) => (row.type === type && row.refId ? row.refId : []));
  const [episodeIds, reelIds] = [sharedIds('episode'), sharedIds('clip')];
  const episodes = episodeIds.length > 0 ? await episodeCardsOf(context, episodeIds) : undefined;
  const clips = reelIds.length > 0 ? await clipCardsOf(context, viewerId, reelIds) : undefined;
  return ({ id, chatId, seq, senderId, clientId, type, state, text, durationSec, refId, createdAt }) => ({
    ...{ id, channelId: chatId, seq, senderId, clientId, type, state, text, durationSec, refId },
    episode: episodes?.get(refId ?? '') ?? null,
    clip: clips?.get(refId ?? '') ?? null,
    createdAt: toInstant(createdAt),
  });
}

export async function listMessages(
  context: ServerContext,
  userId: string,
  chatId: string,
  cursor: string | undefined,
): Promise<Paged<Message>> {
  const { clearedSeq } = await requireMembership(context.db, userId, chatId);
  const [beforeSeq] = readCursor(cursor) ?? [];
  let query = context.db
    .selectFrom('messages')
    .selectAll()
    .where('chatId', '=', chatId)
    .where('seq', '>', clearedSeq);
  if (beforeSeq !== undefined) query = query.where('seq', '<', beforeSeq);
  const rows = await query
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, (row) => [row.seq, row.id], await messagePresenter(context, userId, rows));
}
