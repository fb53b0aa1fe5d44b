import { belongsTo, pointsAt, primary, required } from '@/server/db/columns';
import type { Db } from '@/server/db/schema';

export interface ArticleRow {
  id: string;
  headline: string;
  body: string;
  imageKey: string | null;
  publishedAt: number;
  /** An article is the service's own, so it outlives its author's account. */
  authorId: string | null;
}

declare module '@/server/db/schema' {
  interface Tables {
    newsArticles: ArticleRow;
    newsLinks: { articleId: string; titleId: string; position: number };
  }
}

export async function up({ schema }: Db): Promise<void> {
  await schema
    .createTable('newsArticles')
    .addColumn('id', 'text', primary)
    .addColumn('headline', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('imageKey', 'text')
    .addColumn('publishedAt', 'bigint', required)
    .addColumn('authorId', 'text', pointsAt('users'))
    .execute();
  await schema.createIndex('newsByDate').on('newsArticles').columns(['publishedAt', 'id']).execute();
  await schema.createIndex('newsByAuthor').on('newsArticles').column('authorId').execute();
  await schema
    .createTable('newsLinks')
    .addColumn('articleId', 'text', belongsTo('newsArticles'))
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('oneLinkPerTitle', ['articleId', 'titleId'])
    .execute();
  await schema.createIndex('newsLinksByTitle').on('newsLinks').column('titleId').execute();
}
