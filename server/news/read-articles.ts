import { toInstant } from '@/rules/time';
import { TITLE_SUMMARY_COLUMNS, toTitleSummary } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import { pastCursor, toPage } from '@/server/db/paging';
import type { Paged } from '@/types/common';
import type { Article, ArticleSummary } from '@/types/news';
import { notFound } from '@/types/refusal';
import type { ArticleRow } from './tables';

const PAGE_SIZE = 20;

function toSummary(context: ServerContext, row: Omit<ArticleRow, 'body' | 'authorId'>): ArticleSummary {
  return {
    id: row.id,
    headline: row.headline,
    imageUrl: context.media.pictureUrlOf(row.imageKey),
    publishedAt: toInstant(row.publishedAt),
  };
}

export async function listArticles(context: ServerContext, cursor?: string): Promise<Paged<ArticleSummary>> {
  const query = context.db
    .selectFrom('newsArticles')
    .select(['id', 'headline', 'imageKey', 'publishedAt'])
    .where(pastCursor(cursor, ['publishedAt', 'id']))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  return toPage(
    await query.execute(),
    PAGE_SIZE,
    (row) => [row.publishedAt, row.id],
    (row) => toSummary(context, row),
  );
}

export async function loadArticle(context: ServerContext, id: string): Promise<Article> {
  const { db } = context;
  const row = await db.selectFrom('newsArticles').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) notFound('article');
  const titles = await db
    .selectFrom('newsLinks')
    .innerJoin('titles', 'titles.id', 'newsLinks.titleId')
    .select(TITLE_SUMMARY_COLUMNS)
    .where('articleId', '=', id)
    .orderBy('position')
    .execute();
  return {
    ...toSummary(context, row),
    body: row.body,
    authorId: row.authorId,
    titles: titles.map((title) => toTitleSummary(context, title)),
  };
}
