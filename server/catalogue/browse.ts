import { searchKey } from '@/rules/search-text';
import type { ServerContext } from '@/server/context';
import { pageOfIds } from '@/server/db/paging';
import type { Db } from '@/server/db/schema';
import type { catalogueEndpoints, TitleDetail } from '@/types/catalogue';
import type { Paged } from '@/types/common';
import type { ParsedInput } from '@/types/endpoint';
import { notFound } from '@/types/refusal';
import type { TitleSummary } from '@/types/titles';
import { toEpisodeSummary } from '@/server/media/episode-summaries';
import { currentIndex } from './current-index';
import { loadTitleSummaries, toTitleSummary } from './title-summaries';

type TitleQuery = ParsedInput<typeof catalogueEndpoints.list>['query'];

export const TITLES_PER_PAGE = 50;
/** Offered while the catalogue has fewer of its own, so that onboarding can always be finished. */
const COMMON_GENRES = [
  'Action',
  'Adventure',
  'Comedy',
  'Drama',
  'Fantasy',
  'Romance',
  'Sci-Fi',
  'Slice of Life',
];

async function playableFirst(db: Db, ids: readonly string[]): Promise<string[]> {
  const rows = await db.selectFrom('episodes').select('titleId').distinct().execute();
  const playable = new Set(rows.map((row) => row.titleId));
  const first: string[] = [];
  const rest: string[] = [];
  for (const id of ids) (playable.has(id) ? first : rest).push(id);
  return first.concat(rest);
}

async function matchingIds(
  context: ServerContext,
  { q, genre, externalId }: TitleQuery,
): Promise<readonly string[]> {
  const { db } = context;
  const index = await currentIndex(context);
  const text = q?.trim();
  let ids = text ? index.search(text) : index.allIds();
  if (genre) {
    const inGenre = index.idsInGenre(genre);
    ids = ids.filter((id) => inGenre.has(id));
  }
  if (externalId === undefined) return text ? ids : playableFirst(db, ids);
  const title = await db
    .selectFrom('titles')
    .select('id')
    .where('externalId', '=', externalId)
    .executeTakeFirst();
  return title && ids.includes(title.id) ? [title.id] : [];
}

export async function pageOfTitles(
  context: ServerContext,
  ids: readonly string[],
  cursor: string | undefined,
): Promise<Paged<TitleSummary>> {
  const { items, nextCursor } = pageOfIds(ids, TITLES_PER_PAGE, cursor);
  const summaries = await loadTitleSummaries(context, items);
  return { items: items.flatMap((id) => summaries.get(id) ?? []), nextCursor };
}

export async function listTitles(context: ServerContext, query: TitleQuery): Promise<Paged<TitleSummary>> {
  return pageOfTitles(context, await matchingIds(context, query), query.cursor);
}

export async function listGenres(context: ServerContext): Promise<string[]> {
  const own = (await currentIndex(context)).genres();
  const offered = own.length < COMMON_GENRES.length ? [...COMMON_GENRES, ...own] : own;
  const distinct = new Map(offered.map((genre) => [searchKey(genre), genre]));
  return [...distinct.values()].sort((a, b) => a.localeCompare(b, 'en'));
}

export async function loadTitleDetail(context: ServerContext, id: string): Promise<TitleDetail> {
  const { db } = context;
  const row =
    (await db.selectFrom('titles').selectAll().where('id', '=', id).executeTakeFirst()) ?? notFound('title');
  const episodes = await db
    .selectFrom('episodes')
    .selectAll()
    .where('titleId', '=', id)
    .orderBy('number')
    .execute();
  return {
    ...toTitleSummary(context, row),
    altNames: JSON.parse(row.altNames),
    synopsis: row.synopsis,
    trailerUrl: row.trailerKey ? context.media.urlOf(row.trailerKey) : row.trailerUrl,
    episodes: episodes.map(toEpisodeSummary),
  };
}
