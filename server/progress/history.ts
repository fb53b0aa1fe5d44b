import { toInstant } from '@/rules/time';
import { loadTitleSummaries } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import { pastCursor, toPage } from '@/server/db/paging';
import { toEpisodeSummary } from '@/server/media/episode-summaries';
import type { Paged } from '@/types/common';
import type { Viewing } from '@/types/progress';
import { notFound } from '@/types/refusal';

const PAGE_SIZE = 50;

export async function listHistory(
  context: ServerContext,
  userId: string,
  cursor?: string,
): Promise<Paged<Viewing>> {
  const played = context.db
    .selectFrom('progress')
    .select(['episodeId', 'positionSec', 'completed', 'playedAt'])
    .where('userId', '=', userId)
    .where('playedAt', 'is not', null)
    .$narrowType<{ playedAt: number }>()
    .where(pastCursor(cursor, ['playedAt', 'episodeId']))
    .orderBy('playedAt', 'desc')
    .orderBy('episodeId', 'desc')
    .limit(PAGE_SIZE + 1);
  const rows = await context.db
    .selectFrom(played.as('played'))
    .innerJoin('episodes', 'episodes.id', 'played.episodeId')
    .selectAll()
    .orderBy('playedAt', 'desc')
    .orderBy('episodeId', 'desc')
    .execute();
  const titles = await loadTitleSummaries(
    context,
    rows.map(({ titleId }) => titleId),
  );
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => [row.playedAt, row.episodeId],
    (row) => ({
      title: titles.get(row.titleId) ?? notFound('title'),
      episode: toEpisodeSummary(row),
      positionSec: Math.min(row.positionSec, row.durationSec),
      completed: row.completed === 1,
      updatedAt: toInstant(row.playedAt),
    }),
  );
}
