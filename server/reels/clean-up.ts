import { readdir } from 'node:fs/promises';
import { HOUR_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Job } from '@/server/jobs/job';
import { idSchema } from '@/types/common';
import { changeCount } from './live-reels';
import { deleteOwnReels } from './own-reels';
import { episodeReelsKey, REELS_FOLDER } from './reel-files';

export async function removeReelFiles({ media }: ServerContext, episodeIds: string[]): Promise<void> {
  for (const episodeId of episodeIds) await media.remove(episodeReelsKey(episodeId));
}

/** Clears what a removal left on disk if it was killed after its commit. */
export const sweepReelFiles: Job<null> = {
  kind: 'sweep-reel-files',
  everyMs: 6 * HOUR_MS,
  async run(context) {
    const names = await readdir(context.media.pathOf(REELS_FOLDER)).catch(() => []);
    for (const ids of inChunks(names.filter((name) => idSchema.safeParse(name).success))) {
      const kept = await context.db.selectFrom('episodes').select('id').where('id', 'in', ids).execute();
      const gone = ids.filter((id) => !kept.some((episode) => episode.id === id));
      await removeReelFiles(context, gone);
    }
  },
};

/** Deleting the member's row would take the likes and comments, but leave them counted. */
export async function eraseReelsOf(context: ServerContext, userId: string): Promise<void> {
  await deleteOwnReels(context, { authorId: userId });
  await context.db.transaction().execute(async (trx) => {
    const likes = await trx
      .deleteFrom('reelInteractions')
      .where('userId', '=', userId)
      .where('liked', '=', 1)
      .returning('reelId')
      .execute();
    const comments = await trx
      .deleteFrom('reelComments')
      .where('authorId', '=', userId)
      .where('state', '=', 'live')
      .returning('reelId')
      .execute();
    for (const { reelId } of likes) await changeCount(trx, reelId, 'likeCount', -1);
    for (const { reelId } of comments) await changeCount(trx, reelId, 'commentCount', -1);
  });
}
