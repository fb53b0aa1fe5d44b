import { sql } from 'kysely';
import { isPastThreshold, isUnderWay } from '@/rules/progress';
import { toInstant } from '@/rules/time';
import { loadTitleSummaries } from '@/server/catalogue/title-summaries';
import { perContext, type ServerContext } from '@/server/context';
import { precompiledForRows } from '@/server/db/portable';
import { toFlag, type Db } from '@/server/db/schema';
import { toEpisodeSummary } from '@/server/media/episode-summaries';
import { titleProgressChanged, type Viewing } from '@/types/progress';
import { notFound } from '@/types/refusal';
import { loadTitlePlaces, type Place } from './places';

const SHELF_SIZE = 30;

const advanceQuery = perContext(({ db }) =>
  precompiledForRows((count) =>
    db
      .insertInto('titleBookmarks')
      .values(Array(count).fill({ userId: '', titleId: '', episodeNumber: 0, atEnd: 0, activeAt: 0 }))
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

/** Puts each title's bookmark in its place that was played last, unless it is in one that was played later. */
export async function advanceBookmarks(context: ServerContext, db: Db, places: Place[]): Promise<void> {
  const inOrder = places
    .filter(({ progress }) => isUnderWay(progress))
    .map((place) => ({ place, activeAt: Date.parse(place.progress.updatedAt) }))
    .sort((a, b) => a.activeAt - b.activeAt || a.place.episodeNumber - b.place.episodeNumber);
  // PostgreSQL lets one statement change a row only once.
  const latest = new Map<string, unknown[]>();
  for (const { place, activeAt } of inOrder) {
    const { titleId, positionSec, durationSec } = place.progress;
    const atEnd = toFlag(isPastThreshold(positionSec, durationSec));
    latest.set(place.userId + titleId, [place.userId, titleId, place.episodeNumber, atEnd, activeAt]);
  }
  await advanceQuery(context)(db, [...latest.values()]);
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
  await advanceBookmarks(context, db, await loadTitlePlaces(db, userId, titleId));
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
