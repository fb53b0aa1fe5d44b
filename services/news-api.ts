import type { Paged } from '@/types/common';
import { newsEndpoints, type Article, type ArticleFields, type ArticleSummary } from '@/types/news';
import { callApi } from './api';
import { uploadFormOf } from './device/upload-form';

export function fetchNews(cursor: string | undefined, signal: AbortSignal): Promise<Paged<ArticleSummary>> {
  return callApi(newsEndpoints.list, { query: { cursor } }, { signal });
}

export function fetchArticle(id: string): Promise<Article> {
  return callApi(newsEndpoints.detail, { params: { id } });
}

/** Publishes a new article when there is no `id`. */
export function saveArticle(id: string | undefined, body: ArticleFields): Promise<Article> {
  return id
    ? callApi(newsEndpoints.edit, { params: { id }, body })
    : callApi(newsEndpoints.publish, { body });
}

/** `uri` is a picture on the device; null takes the image away. */
export async function saveArticleImage(id: string, uri: string | null): Promise<Article> {
  if (uri === null) return callApi(newsEndpoints.removeImage, { params: { id } });
  return callApi(newsEndpoints.uploadImage, { params: { id } }, { form: await uploadFormOf(uri) });
}

export function deleteArticle(id: string): Promise<void> {
  return callApi(newsEndpoints.remove, { params: { id } });
}
