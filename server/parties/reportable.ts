import type { Db } from '@/server/db/schema';
import type { Reportable } from '@/server/safety/reportable';

const liveComment = (db: Db, id: string) =>
  db
    .selectFrom('partyComments as note')
    .innerJoin('parties', 'parties.id', 'note.partyId')
    .select(['note.userId', 'note.text', 'parties.hostId', 'parties.guestId'])
    .where('note.id', '=', id)
    .where('note.state', '=', 'live')
    .executeTakeFirst();

export const reportablePartyComment: Reportable = {
  // As with a message, a block does not stand in the way.
  async read({ db }, reporterId, id) {
    const comment = await liveComment(db, id);
    if (!comment || ![comment.hostId, comment.guestId].includes(reporterId)) return undefined;
    return { authorId: comment.userId, text: comment.text, mediaKey: null };
  },
  async remove(_context, trx, id) {
    const comment = await liveComment(trx, id);
    if (!comment) return undefined;
    await trx.updateTable('partyComments').set({ state: 'removed', text: '' }).where('id', '=', id).execute();
    return { mediaKeys: [], audience: [comment.hostId, comment.guestId] };
  },
};
