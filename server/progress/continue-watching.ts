import { sql } from 'kysely';
import { isPastThreshold, isUnderWay } from '@/rules/progress';
import { toInstant } from '@/rules/time';
import { loadTitleSummaries } from '@/server/catalogue/title-summaries';
import { perContext, type ServerContext } from '@/server/context';
import { precompiled } from '@/server/db/portable';
import { toFlag, type Db } from '@/server/db/schema';
import { toEpisodeSummary } from '@/server/media/episode-summaries';
import { titleProgressChanged, type Viewing } from '@/types/progress';
import { notFound } from '@/types/refusal';
import { loadTitlePlaces, type Place } from './places';

const SHELF_SIZE = 30;

const advanceQuery = perContext(({ db }) =>
  precompiled(
    db
      .insertInto('titleBookmarks')
      .values({ userId: '', titleId: '', episodeNumber: 0, atEnd: 0, activeAt: 0 })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'titleId'])
          .doUpdateSet(({ ref }) => ({
            episodeNumber: ref('excluded.episodeNumber'),
            atEnd: ref('excluded.atEnd'),
            activeAt: ref('excluded.activeAt'),
          }))
          // Episodes marked together share a stamp, and the last of them counts.
          .where(
            sql<boolean>`(excluded."activeAt", excluded."episodeNumber")
              >= ("titleBookmarks"."activeAt", "titleBookmarks"."episodeNumber")`,
          ),
      ),
  ),
);

/** Puts the title's bookmark in this episode, unless it is in one that was played later. */
export async function advanceBookmark(
  context: ServerContext,
  db: Db,
  { userId, episodeNumber, progress }: Place,
): Promise<void> {
  if (!isUnderWay(progress)) return;
  const atEnd = toFlag(isPastThreshold(progress.positionSec, progress.durationSec));
  await advanceQuery(context)(
    db,
    userId,
    progress.titleId,
    episodeNumber,
    atEnd,
    Date.parse(progress.updatedAt),
  );
}

/** For after marking, which can send the bookmark back to an episode that was played earlier. */
export async function rebuildBookmark(
  context: ServerContext,
  db: Db,
  userId: string,
  titleId: string,
): Promise<void> {
  await db
    .updateTable('titleBookmarks')
    .set({ activeAt: 0 })
    .where((eb) => eb.and({ userId, titleId }))
    .execute();
  const latest = (await loadTitlePlaces(db, userId, titleId))
    .filter(({ progress }) => isUnderWay(progress))
    .sort((a, b) => Date.parse(a.progress.updatedAt) - Date.parse(b.progress.updatedAt))
    .at(-1);
  if (latest) await advanceBookmark(context, db, latest);
}

/** For each title, the episode last played, or the one after it if that was played to its end. */
export async function listContinueWatching(context: ServerContext, userId: string): Promise<Viewing[]> {
  const rows = await context.db
    .selectFrom('titleBookmarks as bookmark')
    .innerJoin('episodes', (join) =>
      join.on('episodes.id', '=', (eb) =>
        eb
          .selectFrom('episodes as next')
          .select('next.id')
          .whereRef('next.titleId', '=', 'bookmark.titleId')
          .whereRef('next.number', '>=', 'bookmark.episodeNumber')
          .where(({ or, eb: compare, ref }) =>
            or([
              compare('bookmark.atEnd', '=', 0),
              compare('next.number', '>', ref('bookmark.episodeNumber')),
            ]),
          )
          .orderBy('next.number')
          .limit(1),
      ),
    )
    .leftJoin('progress', (join) =>
      join.onRef('progress.episodeId', '=', 'episodes.id').on('progress.userId', '=', userId),
    )
    .selectAll('episodes')
    .select(['bookmark.activeAt', 'progress.positionSec', 'progress.completed'])
    .where('bookmark.userId', '=', userId)
    .whereRef('bookmark.activeAt', '>', 'bookmark.dismissedAt')
    .orderBy('bookmark.activeAt', 'desc')
    .orderBy('bookmark.titleId')
    .limit(SHELF_SIZE)
    .execute();
  const titles = await loadTitleSummaries(
    context,
    rows.map(({ titleId }) => titleId),
  );
  return rows.flatMap((row) => {
    const title = titles.get(row.titleId);
    const positionSec = row.positionSec ?? 0;
    if (!title) return [];
    return {
      title,
      episode: toEpisodeSummary(row),
      positionSec: isPastThreshold(positionSec, row.durationSec) ? 0 : positionSec,
      completed: row.completed === 1,
      updatedAt: toInstant(row.activeAt),
    };
  });
}

export async function dismissTitle(
  { db, realtime }: ServerContext,
  userId: string,
  titleId: string,
  dismissedAt: number,
): Promise<void> {
  const title = await db.selectFrom('titles').select('id').where('id', '=', titleId).executeTakeFirst();
  if (!title) notFound('title');
  // The row is made if need be, because a dismissal can arrive before the playback that it follows.
  await db
    .insertInto('titleBookmarks')
    .values({ userId, titleId, episodeNumber: 0, atEnd: 0, activeAt: 0, dismissedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'titleId'])
        .doUpdateSet({ dismissedAt })
        .where('titleBookmarks.dismissedAt', '<', dismissedAt),
    )
    .execute();
  realtime.toUsers(userId, titleProgressChanged, { titleId });
}
