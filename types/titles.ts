import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const titleStatusSchema = z.enum(['upcoming', 'airing', 'hiatus', 'finished']);
export type TitleStatus = z.infer<typeof titleStatusSchema>;

/** A title as lists and cards show it. */
export const titleSummarySchema = z.object({
  id: idSchema,
  externalId: z.int(),
  name: z.string(),
  genres: z.array(z.string()),
  hasDub: z.boolean(),
  coverUrl: z.string().nullable(),
  status: titleStatusSchema.nullable(),
  episodeCount: z.int().nullable(),
  airingDay: z.int().nullable(),
  airingTime: z.string().nullable(),
  timezone: z.string().nullable(),
});
export type TitleSummary = z.infer<typeof titleSummarySchema>;

export const episodeSummarySchema = z.object({
  id: idSchema,
  titleId: idSchema,
  number: z.number(),
  name: z.string().nullable(),
  durationSec: z.int(),
  releasedAt: instantSchema,
  hasDub: z.boolean(),
});
export type EpisodeSummary = z.infer<typeof episodeSummarySchema>;

/** An episode as a status, a chat card, a reel or a party names it. */
export const episodeCardSchema = z.object({
  episodeId: idSchema,
  number: z.number(),
  name: z.string().nullable(),
  durationSec: z.int(),
  titleId: idSchema,
  titleName: z.string(),
  coverUrl: z.string().nullable(),
});
export type EpisodeCard = z.infer<typeof episodeCardSchema>;
