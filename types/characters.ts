import { z } from 'zod';
import { catalogueEndpoints } from './catalogue';
import { idParams, idSchema, listOf, pageQuery } from './common';
import { endpoint } from './endpoint';
import { titleSummarySchema } from './titles';

export const characterSummarySchema = z.object({
  id: idSchema,
  externalId: z.int(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  /** One title that they appear in, which tells namesakes apart. */
  titleName: z.string().nullable(),
});
export type CharacterSummary = z.infer<typeof characterSummarySchema>;

export const characterSchema = characterSummarySchema.extend({
  altNames: z.array(z.string()),
  description: z.string(),
  /** "Appears in". */
  titles: z.array(titleSummarySchema),
});
export type Character = z.infer<typeof characterSchema>;

export const characterEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/characters',
    summary: 'Search characters by name, or list them all',
    query: catalogueEndpoints.list.query.pick({ q: true, cursor: true }),
    response: listOf(characterSummarySchema),
  }),
  detail: endpoint({
    method: 'GET',
    path: '/characters/:id',
    summary: 'A character with the titles that they appear in',
    params: idParams,
    response: characterSchema,
  }),
  ofTitle: endpoint({
    method: 'GET',
    path: '/titles/:id/characters',
    summary: 'A title’s characters, in the order that they were imported',
    params: idParams,
    query: pageQuery,
    response: listOf(characterSummarySchema),
  }),
};
