import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/db/schema';
import type { Reportable } from '@/server/safety/reportable';
import { presentTo } from './deliver';
import type { MessageRow } from './tables';

const liveMessage = (db: Db, id: string) =>
  db
    .selectFrom('messages')
    .innerJoin('chats', 'chats.id', 'messages.chatId')
    .selectAll('messages')
    .select(['chats.userA', 'chats.userB'])
    .where('messages.id', '=', id)
    .where('messages.state', '=', 'live')
    .executeTakeFirst();

async function wordsOf(context: ServerContext, reporterId: string, row: MessageRow): Promise<string | null> {
  const { text, episode, clip } = await presentTo(context, reporterId, row);
  if (episode) return `Shared ${episode.titleName}, episode ${episode.number}`;
  return clip ? `Shared a clip: ${clip.caption}` : text;
}

export const reportableMessage: Reportable = {
  // A block does not stand in the way: people often block first and report next.
  async read(context, reporterId, id) {
    const row = await liveMessage(context.db, id);
    if (!row || ![row.userA, row.userB].includes(reporterId)) return undefined;
    return { authorId: row.senderId, text: await wordsOf(context, reporterId, row), mediaKey: row.voiceKey };
  },
  async remove(_context, trx, id) {
    const row = await liveMessage(trx, id);
    if (!row) return undefined;
    await trx
      .updateTable('messages')
      .set({ state: 'removed', text: null, voiceKey: null, durationSec: null, refId: null })
      .where('id', '=', id)
      .execute();
    return { mediaKeys: row.voiceKey ? [row.voiceKey] : [], audience: [row.userA, row.userB] };
  },
};
