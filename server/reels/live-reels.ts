import type { SelectQueryBuilder } from 'kysely';
import { toInstant } from '@/rules/time';
import { toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import type { Db, Tables } from '@/server/db/schema';
import { blockedEitherWay, visibleTo } from '@/server/relations/reach';
import type { Reel } from '@/types/reels';
import { notFound } from '@/types/refusal';
import { selectReelSources, toClipCard } from './clip-cards';
import type { ReelRow } from './tables';

/** The reel, if it is live and its author is not hidden from the viewer. */
export function selectLiveReel(
  db: Db,
  viewerId: string,
  id: string,
): SelectQueryBuilder<Tables, 'reels', ReelRow> {
  return db
    .selectFrom('reels')
    .selectAll()
    .where('id', '=', id)
    .where('state', '=', 'live')
    .where(visibleTo(viewerId, 'reels.authorId'));
}

/** Holds the reel until commit, so that its counts change one at a time. */
export async function lockLiveReel(trx: Db, viewerId: string, id: string): Promise<ReelRow> {
  return (await locked(trx, selectLiveReel(trx, viewerId, id)).executeTakeFirst()) ?? notFound('reel');
}

/** How many of each reel's likes and comments are by members whom a block hides from the viewer. */
async function hiddenCounts(
  db: Db,
  viewerId: string,
  ids: string[],
): Promise<Record<'likes' | 'comments', Map<string, number>>> {
  const count = db.fn.countAll<number>().as('count');
  const [likes, comments] = await Promise.all([
    db
      .selectFrom('reelInteractions')
      .select(['reelId', count])
      .where('userId', 'in', blockedEitherWay(db, viewerId))
      .where('reelId', 'in', ids)
      .where('liked', '=', 1)
      .groupBy('reelId')
      .execute(),
    db
      .selectFrom('reelComments')
      .select(['reelId', count])
      .where('authorId', 'in', blockedEitherWay(db, viewerId))
      .where('reelId', 'in', ids)
      .where('state', '=', 'live')
      .groupBy('reelId')
      .execute(),
  ]);
  const byReel = (rows: typeof likes) => new Map(rows.map((row) => [row.reelId, row.count]));
  return { likes: byReel(likes), comments: byReel(comments) };
}

/** Those of the reels that the viewer may watch, as that viewer sees them. */
export async function loadReels(
  context: ServerContext,
  viewerId: string,
  ids: string[],
): Promise<Map<string, Reel>> {
  if (ids.length === 0) return new Map();
  const [rows, hidden] = await Promise.all([
    selectReelSources(context.db)
      .leftJoin('users', 'users.id', 'reels.authorId')
      .leftJoin('reelInteractions as met', (join) =>
        join.onRef('met.reelId', '=', 'reels.id').on('met.userId', '=', viewerId),
      )
      .select(['reels.authorId', 'reels.likeCount', 'reels.commentCount', 'reels.createdAt'])
      .select(['users.username', 'users.avatarKey', 'met.liked'])
      .where('reels.id', 'in', ids)
      .where('reels.state', '=', 'live')
      .where(visibleTo(viewerId, 'reels.authorId'))
      .execute(),
    hiddenCounts(context.db, viewerId, ids),
  ]);
  const reels = rows.map(({ authorId, username, avatarKey, ...row }): Reel => ({
    ...toClipCard(context, row),
    state: 'live',
    authorId,
    author: authorId && username ? toMember(context, { id: authorId, username, avatarKey }) : null,
    likeCount: row.likeCount - (hidden.likes.get(row.id) ?? 0),
    commentCount: row.commentCount - (hidden.comments.get(row.id) ?? 0),
    liked: row.liked === 1,
    createdAt: toInstant(row.createdAt),
  }));
  return new Map(reels.map((reel) => [reel.id, reel]));
}

export async function loadReel(context: ServerContext, viewerId: string, id: string): Promise<Reel> {
  return (await loadReels(context, viewerId, [id])).get(id) ?? notFound('reel');
}

export async function changeCount(
  trx: Db,
  reelId: string,
  column: 'likeCount' | 'commentCount',
  by: number,
): Promise<void> {
  await trx
    .updateTable('reels')
    .set(column, (eb) => eb(column, '+', by))
    .where('id', '=', reelId)
    .execute();
}
