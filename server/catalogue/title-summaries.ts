import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { TitleSummary } from '@/types/titles';
import type { TitleRow } from './tables';

export const TITLE_SUMMARY_COLUMNS = [
  'titles.id',
  'titles.externalId',
  'titles.name',
  'titles.genres',
  'titles.hasDub',
  'titles.coverKey',
  'titles.status',
  'titles.episodeCount',
  'titles.airingDay',
  'titles.airingTime',
  'titles.timezone',
] as const;

type SummaryRow = Pick<TitleRow, Exclude<keyof TitleSummary, 'coverUrl'> | 'coverKey'>;

export function toTitleSummary(context: ServerContext, row: SummaryRow): TitleSummary {
  const { id, externalId, name, status, episodeCount, airingDay, airingTime, timezone } = row;
  return {
    id,
    externalId,
    name,
    status,
    episodeCount,
    airingDay,
    airingTime,
    timezone,
    genres: JSON.parse(row.genres),
    hasDub: row.hasDub === 1,
    coverUrl: context.media.pictureUrlOf(row.coverKey),
  };
}

export async function loadTitleSummaries(
  context: ServerContext,
  ids: string[],
): Promise<Map<string, TitleSummary>> {
  const summaries = new Map<string, TitleSummary>();
  for (const chunk of inChunks([...new Set(ids)])) {
    const rows = await context.db
      .selectFrom('titles')
      .select(TITLE_SUMMARY_COLUMNS)
      .where('id', 'in', chunk)
      .execute();
    for (const row of rows) summaries.set(row.id, toTitleSummary(context, row));
  }
  return summaries;
}
