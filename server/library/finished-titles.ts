import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import { commitFor } from '@/server/progress/group-commit';
import { libraryChanged } from '@/types/library';
import { storeEntry, type EntryKey } from './entries';

async function settle(trx: Trx, key: EntryKey, now: number): Promise<boolean> {
  const taken = await trx
    .deleteFrom('caughtUpTitles')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  // More episodes may have come out since the viewer caught up.
  const last = await trx
    .selectFrom('episodes')
    .leftJoin('progress', (join) =>
      join.onRef('progress.episodeId', '=', 'episodes.id').on('progress.userId', '=', key.userId),
    )
    .select('progress.completed')
    .where('episodes.titleId', '=', key.titleId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!taken.numDeletedRows || last?.completed !== 1) return false;
  await storeEntry(trx, key, { status: 'completed' }, now);
  return true;
}

/**
 * Moves titles that have become finished to Completed, for those who had completed the last episode.
 * It looks at the data, not at events, because any process may change a title's status.
 */
export async function settleFinishedTitles(
  context: ServerContext,
  userId?: string,
  at = context.now(),
): Promise<void> {
  let due = context.db
    .selectFrom('caughtUpTitles')
    .innerJoin('titles', 'titles.id', 'caughtUpTitles.titleId')
    .select(['userId', 'titleId'])
    .where('titles.status', '=', 'finished');
  if (userId) due = due.where('userId', '=', userId);
  for (const key of await due.execute()) {
    if (await commitFor(context, key.userId, (trx) => settle(trx, key, at))) {
      context.realtime.toUsers(key.userId, libraryChanged, { titleId: key.titleId });
    }
  }
}
