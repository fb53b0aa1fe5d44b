import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';
import { savePicture, type PictureShape } from '@/server/storage/pictures';
import { removeFilesAfterCommit } from '@/server/storage/remove-files';
import type { ArticleFields } from '@/types/news';
import { notFound, RefusalError } from '@/types/refusal';
import type { ArticleRow } from './tables';

const IMAGE_SHAPE: PictureShape = { width: 1280, height: 1280, fit: 'inside' };

async function lockArticle(trx: Trx, id: string): Promise<ArticleRow> {
  const query = trx.selectFrom('newsArticles').selectAll().where('id', '=', id);
  return (await locked(trx, query).executeTakeFirst()) ?? notFound('article');
}

async function linkTitles(trx: Trx, articleId: string, titleIds: string[]): Promise<void> {
  await trx.deleteFrom('newsLinks').where('articleId', '=', articleId).execute();
  const links = [...new Set(titleIds)].map((titleId, position) => ({ articleId, titleId, position }));
  if (links.length === 0) return;
  const known = await trx.selectFrom('titles').select('id').where('id', 'in', titleIds).execute();
  if (known.length < links.length)
    throw new RefusalError('invalid', 'A linked title is not in the catalogue. Unlink it.', 'titleIds');
  await trx.insertInto('newsLinks').values(links).execute();
}

export function publishArticle(
  context: ServerContext,
  article: Omit<ArticleRow, 'imageKey'>,
  titleIds: string[],
): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    await trx.insertInto('newsArticles').values(article).execute();
    await linkTitles(trx, article.id, titleIds);
  });
}

export function editArticle(context: ServerContext, id: string, edit: Partial<ArticleFields>): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const stored = await lockArticle(trx, id);
    const { headline = stored.headline, body = stored.body, titleIds } = edit;
    await trx.updateTable('newsArticles').set({ headline, body }).where('id', '=', id).execute();
    if (titleIds) await linkTitles(trx, id, titleIds);
  });
}

/** Null takes the image away. */
export async function setArticleImage(
  context: ServerContext,
  id: string,
  content: Uint8Array | null,
): Promise<void> {
  const imageKey = content && (await savePicture(context, 'news', content, IMAGE_SHAPE));
  try {
    await context.db.transaction().execute(async (trx) => {
      await removeFilesAfterCommit(context, trx, [(await lockArticle(trx, id)).imageKey]);
      await trx.updateTable('newsArticles').set({ imageKey }).where('id', '=', id).execute();
    });
  } catch (error) {
    if (imageKey) await context.media.remove(imageKey);
    throw error;
  }
}

export function removeArticle(context: ServerContext, id: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    await removeFilesAfterCommit(context, trx, [(await lockArticle(trx, id)).imageKey]);
    await trx.deleteFrom('newsArticles').where('id', '=', id).execute();
  });
}
