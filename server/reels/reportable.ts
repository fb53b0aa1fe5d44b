import { visibleTo } from '@/server/relations/reach';
import type { Reportable } from '@/server/safety/reportable';
import { removeComment } from './comments';
import { selectLiveReel } from './live-reels';
import { filesOf } from './reel-files';

export const reportableReel: Reportable = {
  async read({ db }, reporterId, id) {
    const reel = await selectLiveReel(db, reporterId, id).executeTakeFirst();
    if (!reel?.authorId) return undefined;
    return { authorId: reel.authorId, text: reel.caption || null, mediaKey: filesOf(reel).video };
  },
  async remove(_context, trx, id) {
    const reel = await trx
      .updateTable('reels')
      .set({ state: 'removed', caption: '' })
      .where('id', '=', id)
      .where('state', '=', 'live')
      .returning(['id', 'episodeId'])
      .executeTakeFirst();
    return reel && { mediaKeys: [filesOf(reel).folder], audience: 'everyone' };
  },
};

export const reportableComment: Reportable = {
  async read({ db }, reporterId, id) {
    const comment = await db
      .selectFrom('reelComments')
      .select(['reelId', 'authorId', 'text'])
      .where('id', '=', id)
      .where('state', '=', 'live')
      .where(visibleTo(reporterId, 'reelComments.authorId'))
      .executeTakeFirst();
    const reel = comment && (await selectLiveReel(db, reporterId, comment.reelId).executeTakeFirst());
    return reel && { authorId: comment.authorId, text: comment.text, mediaKey: null };
  },
  async remove(_context, trx, id) {
    return (await removeComment(trx, { id })) ? { mediaKeys: [], audience: 'everyone' } : undefined;
  },
};
