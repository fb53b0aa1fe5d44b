import { z } from 'zod';
import { idParams, idSchema, instantSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { titleSummarySchema } from './titles';

export const MAX_LINKED_TITLES = 20;

export const articleSummarySchema = z.object({
  id: idSchema,
  headline: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: instantSchema,
});
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

export const articleSchema = articleSummarySchema.extend({
  body: z.string(),
  /** Null once the author's account is gone. */
  authorId: idSchema.nullable(),
  titles: z.array(titleSummarySchema),
});
export type Article = z.infer<typeof articleSchema>;

export const articleFieldsSchema = z.object({
  headline: textSchema(200).min(1, 'Write a headline.'),
  body: textSchema(20_000).min(1, 'Write the article.'),
  titleIds: z.array(idSchema).max(MAX_LINKED_TITLES, `Link at most ${MAX_LINKED_TITLES} titles.`),
});
export type ArticleFields = z.infer<typeof articleFieldsSchema>;

export const newsEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/news',
    summary: 'Articles, newest first',
    query: pageQuery,
    response: listOf(articleSummarySchema),
  }),
  detail: endpoint({
    method: 'GET',
    path: '/news/:id',
    summary: 'An article with the titles that it links to',
    params: idParams,
    response: articleSchema,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/staff/news',
    summary: 'Publish an article',
    access: 'staff',
    rate: 'post',
    body: articleFieldsSchema.partial({ titleIds: true }),
    response: articleSchema,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/staff/news/:id',
    summary: 'Change an article; its date stays',
    access: 'staff',
    params: idParams,
    body: articleFieldsSchema.partial(),
    response: articleSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/staff/news/:id',
    summary: 'Remove an article and its image',
    access: 'staff',
    params: idParams,
  }),
  uploadImage: endpoint({
    method: 'PUT',
    path: '/staff/news/:id/image',
    summary: 'Set an article’s image to the one file of a multipart form',
    access: 'staff',
    rate: 'upload',
    params: idParams,
    response: articleSchema,
  }),
  removeImage: endpoint({
    method: 'DELETE',
    path: '/staff/news/:id/image',
    summary: 'Remove an article’s image',
    access: 'staff',
    params: idParams,
    response: articleSchema,
  }),
};
