import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, toPage } from '@/server/db/paging';
import { removeFilesAfterCommit } from '@/server/storage/remove-files';
import type { Paged } from '@/types/common';
import type { OwnReel, ReelState } from '@/types/reels';
import { selectReelSources, toClipCard } from './clip-cards';
import { filesOf } from './reel-files';

const PAGE_SIZE = 30;

export async function listOwnReels(
  context: ServerContext,
  authorId: string,
  cursor: string | undefined,
): Promise<Paged<OwnReel>> {
  const query = selectReelSources(context.db)
    .select(['reels.state', 'reels.createdAt'])
    .where('reels.authorId', '=', authorId)
    .where(pastCursor(cursor, ['reels.createdAt', 'reels.id']))
    .orderBy('reels.createdAt', 'desc')
    .orderBy('reels.id', 'desc')
    .limit(PAGE_SIZE + 1);
  return toPage(await query.execute(), PAGE_SIZE, byTime, (row) => ({
    ...row,
    posterUrl: row.state === 'live' ? toClipCard(context, row).posterUrl : null,
  }));
}

/** Deletes one of a member's reels, or all of them, with their files. Returns the states that they were in. */
export function deleteOwnReels(
  context: ServerContext,
  which: { authorId: string; id?: string },
): Promise<ReelState[]> {
  return context.db.transaction().execute(async (trx) => {
    const deleted = await trx
      .deleteFrom('reels')
      .where((eb) => eb.and(which))
      .returning(['id', 'episodeId', 'state'])
      .execute();
    const folders = deleted.map((reel) => filesOf(reel).folder);
    await removeFilesAfterCommit(context, trx, folders);
    return deleted.map(({ state }) => state);
  });
}
