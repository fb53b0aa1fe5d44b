import { toInstant } from '@/rules/time';
import { loadTitleSummaries } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/db/schema';
import { toEpisodeSummary } from '@/server/media/episode-summaries';
import { titleProgressChanged, type Viewing } from '@/types/progress';
import { notFound } from '@/types/refusal';

const SHELF_SIZE = 30;
/** Titles looked into at a time. Most viewers fill the shelf from the first lot. */
const FIRST_LOT = 60;
const LATER_LOT = 500;

/** The titles under way and not dismissed since, last watched first. */
async function recentTitleIds(db: Db, userId: string): Promise<string[]> {
  const latest = db
    .selectFrom('progress')
    .select((eb) => ['titleId', eb.fn.max('activeAt').as('activeAt')])
    .where('userId', '=', userId)
    .groupBy('titleId');
  const rows = await db
    .selectFrom(latest.as('latest'))
    .leftJoin('dismissedTitles as dismissed', (join) =>
      join.onRef('dismissed.titleId', '=', 'latest.titleId').on('dismissed.userId', '=', userId),
    )
    .select('latest.titleId')
    .where((eb) => eb('latest.activeAt', '>', eb.fn.coalesce('dismissed.dismissedAt', eb.lit(0))))
    .orderBy('latest.activeAt', 'desc')
    .execute();
  return rows.map(({ titleId }) => titleId);
}

/** For each title, the episode last played, or the one after it if that was played to its end. */
const episodesToPlay = (db: Db, userId: string, titleIds: string[]) =>
  db
    .selectFrom('titles')
    .innerJoin('progress as last', (join) =>
      join.on('last.userId', '=', userId).on('last.episodeId', '=', (eb) =>
        eb
          .selectFrom('progress as played')
          .innerJoin('episodes as seen', 'seen.id', 'played.episodeId')
          .select('played.episodeId')
          .where('played.userId', '=', userId)
          .whereRef('played.titleId', '=', 'titles.id')
          .orderBy('played.activeAt', 'desc')
          // Episodes marked together share a stamp.
          .orderBy('seen.number', 'desc')
          .limit(1),
      ),
    )
    .innerJoin('episodes as lastEpisode', 'lastEpisode.id', 'last.episodeId')
    .innerJoin('episodes', (join) =>
      join.on('episodes.id', '=', (eb) =>
        eb
          .case()
          .when('last.atEnd', '=', 0)
          .then(eb.ref('last.episodeId'))
          .else(
            eb
              .selectFrom('episodes as next')
              .select('next.id')
              .whereRef('next.titleId', '=', 'titles.id')
              .whereRef('next.number', '>', 'lastEpisode.number')
              .orderBy('next.number')
              .limit(1),
          )
          .end(),
      ),
    )
    .leftJoin('progress as saved', (join) =>
      join.onRef('saved.episodeId', '=', 'episodes.id').on('saved.userId', '=', userId),
    )
    .selectAll('episodes')
    .select(['last.activeAt', 'saved.positionSec', 'saved.atEnd', 'saved.completed'])
    .where('titles.id', 'in', titleIds)
    .orderBy('last.activeAt', 'desc')
    .orderBy('titles.id')
    .execute();

export async function listContinueWatching(context: ServerContext, userId: string): Promise<Viewing[]> {
  const waiting = await recentTitleIds(context.db, userId);
  const found: Awaited<ReturnType<typeof episodesToPlay>> = [];
  for (let lot = FIRST_LOT; waiting.length > 0 && found.length < SHELF_SIZE; lot = LATER_LOT) {
    found.push(...(await episodesToPlay(context.db, userId, waiting.splice(0, lot))));
  }
  const rows = found.slice(0, SHELF_SIZE);
  const titles = await loadTitleSummaries(
    context,
    rows.map(({ titleId }) => titleId),
  );
  return rows.flatMap((row) => {
    const title = titles.get(row.titleId);
    if (!title) return [];
    return {
      title,
      episode: toEpisodeSummary(row),
      positionSec: row.atEnd === 0 ? Math.min(row.positionSec ?? 0, row.durationSec) : 0,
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
  if (!(await db.selectFrom('titles').select('id').where('id', '=', titleId).executeTakeFirst()))
    notFound('title');
  await db
    .insertInto('dismissedTitles')
    .values({ userId, titleId, dismissedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'titleId'])
        .doUpdateSet({ dismissedAt })
        .where('dismissedTitles.dismissedAt', '<', dismissedAt),
    )
    .execute();
  realtime.toUsers(userId, titleProgressChanged, { titleId });
}
