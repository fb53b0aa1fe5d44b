import type { ServerContext } from '@/server/context';
import { toFlag } from '@/server/db/schema';
import { changeCount, lockLiveReel } from './live-reels';

/** Keeps the furthest point watched, and counts a like once however often it is sent. */
export function recordInteraction(
  { db, now }: ServerContext,
  key: { userId: string; reelId: string },
  change: { watchedPct?: number; liked?: boolean },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockLiveReel(trx, key.userId, key.reelId);
    const before = await trx
      .selectFrom('reelInteractions')
      .select(['watchedPct', 'liked'])
      .where((eb) => eb.and(key))
      .executeTakeFirst();
    const wasLiked = before?.liked ?? 0;
    const after = {
      watchedPct: Math.max(before?.watchedPct ?? 0, change.watchedPct ?? 0),
      liked: change.liked === undefined ? wasLiked : toFlag(change.liked),
    };
    await trx
      .insertInto('reelInteractions')
      .values({ ...key, ...after, seenAt: now() })
      .onConflict((conflict) => conflict.columns(['userId', 'reelId']).doUpdateSet(after))
      .execute();
    if (after.liked !== wasLiked) await changeCount(trx, key.reelId, 'likeCount', after.liked - wasLiked);
  });
}
