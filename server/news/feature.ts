import { randomUUID } from 'node:crypto';
import type { Feature } from '@/server/feature';
import { MAX_PICTURE_BYTES, readUpload } from '@/server/storage/pictures';
import { newsEndpoints } from '@/types/news';
import { listArticles, loadArticle } from './read-articles';
import { editArticle, publishArticle, removeArticle, setArticleImage } from './write-articles';

export const newsFeature: Feature = {
  routes(router, context) {
    router.handle(newsEndpoints.list, ({ query }) => listArticles(context, query.cursor));
    router.handle(newsEndpoints.detail, ({ params }) => loadArticle(context, params.id));
    router.handle(newsEndpoints.publish, async ({ caller, body: { titleIds = [], ...text } }) => {
      const article = { ...text, id: randomUUID(), publishedAt: context.now(), authorId: caller.id };
      await publishArticle(context, article, titleIds);
      return loadArticle(context, article.id);
    });
    router.handle(newsEndpoints.edit, async ({ params, body }) => {
      await editArticle(context, params.id, body);
      return loadArticle(context, params.id);
    });
    router.handle(newsEndpoints.remove, ({ params }) => removeArticle(context, params.id));
    router.handle(newsEndpoints.uploadImage, async ({ params, request }) => {
      await setArticleImage(context, params.id, await readUpload(request, MAX_PICTURE_BYTES));
      return loadArticle(context, params.id);
    });
    router.handle(newsEndpoints.removeImage, async ({ params }) => {
      await setArticleImage(context, params.id, null);
      return loadArticle(context, params.id);
    });
  },
};
