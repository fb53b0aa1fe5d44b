import { z } from 'zod';
import { idParams, listOf, pageQuery, textSchema, timeZoneSchema } from './common';
import { endpoint } from './endpoint';
import { episodeSummarySchema, titleStatusSchema, titleSummarySchema } from './titles';

export const MAX_SEARCH_LENGTH = 200;
export const externalIdSchema = z.int32('Use a whole number, up to 2147483647.');

export const titleDetailSchema = titleSummarySchema.extend({
  altNames: z.array(z.string()),
  synopsis: z.string(),
  /** Our own MP4, or a link to another site: see `isOwnTrailer`. */
  trailerUrl: z.string().nullable(),
  episodes: z.array(episodeSummarySchema),
});
export type TitleDetail = z.infer<typeof titleDetailSchema>;

/** An imported link must name its site, and our media URLs never do. */
export function isOwnTrailer(url: string): boolean {
  return url.startsWith('/');
}

/** What an import or a staff edit may set. A field left out keeps its value, and null clears it. */
export const titleFieldsSchema = z
  .object({
    name: textSchema(500).min(1, 'Give a name.'),
    altNames: z.array(textSchema(500).min(1)).max(200).nullable(),
    synopsis: textSchema(20_000).nullable(),
    genres: z.array(textSchema(60).min(1)).max(50).nullable(),
    status: z.enum(titleStatusSchema.options, 'Use upcoming, airing, hiatus or finished.').nullable(),
    episodeCount: z.int('Use a whole number.').min(0).max(100_000).nullable(),
    hasDub: z.boolean('Use true or false.').nullable(),
    trailerUrl: textSchema(2000)
      .pipe(z.url({ protocol: /^https?$/, error: 'Use a link that starts with http or https.' }))
      .nullable(),
    airingDay: z.int('Use a weekday’s name, or 1 (Monday) to 7.').min(1).max(7).nullable(),
    airingTime: z
      .string('Use a time from 00:00 to 29:59.')
      .regex(/^[0-2]\d:[0-5]\d$/, 'Use a time from 00:00 to 29:59.')
      .nullable(),
    timezone: timeZoneSchema.nullable(),
  })
  .partial();
export type TitleFields = z.infer<typeof titleFieldsSchema>;

export const catalogueEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/titles',
    summary: 'Search the catalogue, or browse it with playable titles first',
    query: pageQuery.extend({
      q: z.string().max(MAX_SEARCH_LENGTH, `Use at most ${MAX_SEARCH_LENGTH} characters.`).optional(),
      genre: z.string().max(60).optional(),
      externalId: z
        .preprocess((text) => (text === '' ? undefined : Number(text)), externalIdSchema.optional())
        .optional(),
    }),
    response: listOf(titleSummarySchema),
  }),
  genres: endpoint({
    method: 'GET',
    path: '/genres',
    summary: 'The genres to choose from',
    response: listOf(z.string()),
  }),
  detail: endpoint({
    method: 'GET',
    path: '/titles/:id',
    summary: 'A title with its released episodes',
    params: idParams,
    response: titleDetailSchema,
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/staff/titles/:id',
    summary: 'Change a title; later imports leave these fields alone',
    access: 'staff',
    params: idParams,
    body: titleFieldsSchema,
    response: titleDetailSchema,
  }),
  uploadCover: endpoint({
    method: 'PUT',
    path: '/staff/titles/:id/cover',
    summary: 'Replace a cover with the one file of a multipart form',
    access: 'staff',
    rate: 'upload',
    params: idParams,
    response: titleDetailSchema,
  }),
};
