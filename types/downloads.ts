import { z } from 'zod';
import { audioSchema, fixedQualitySchema, idParams, idSchema, listOf, qualitySchema } from './common';
import { endpoint } from './endpoint';
import { episodeSummarySchema, titleSummarySchema } from './titles';

export const MAX_DOWNLOADS = 25;

const trackSchema = z.object({ lang: z.string(), label: z.string() });
const hashedFileSchema = z.object({ url: z.string(), sha256: z.string() });
export type HashedFile = z.infer<typeof hashedFileSchema>;

const choiceSchema = z.object({ quality: qualitySchema.default('720'), audio: audioSchema.default('sub') });
export type DownloadChoice = z.infer<typeof choiceSchema>;

export const downloadOfferSchema = z.object({
  url: z.string(),
  bytes: z.int(),
  sha256: z.string(),
  /** The SHA-256 of each run of `rangeBytes`, so that a device verifies the file as it arrives. */
  rangeBytes: z.int(),
  rangeHashes: z.array(z.string()),
  quality: fixedQualitySchema,
  audio: audioSchema,
  subtitleTracks: z.array(trackSchema.extend(hashedFileSchema.shape)),
  cover: hashedFileSchema.nullable(),
});
export type DownloadOffer = z.infer<typeof downloadOfferSchema>;

export const downloadEndpoint = endpoint({
  method: 'GET',
  path: '/episodes/:id/download',
  summary: 'One MP4 of the nearest quality, with its hashes and subtitles',
  params: idParams,
  query: choiceSchema,
  response: downloadOfferSchema,
});

export const downloadSizesEndpoint = endpoint({
  method: 'GET',
  path: '/download-sizes',
  summary: 'About how large the downloads of some episodes would be; `episodeIds` is separated by commas',
  query: choiceSchema.extend({
    episodeIds: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(idSchema).max(MAX_DOWNLOADS, `Ask about at most ${MAX_DOWNLOADS} episodes.`))
      .optional(),
  }),
  response: listOf(z.object({ episodeId: idSchema, bytes: z.int() })),
});

/** What a device stores about one download. It holds no path: files are found by the episode's id. */
export const downloadSchema = z.object({
  episode: episodeSummarySchema,
  title: titleSummarySchema,
  quality: fixedQualitySchema,
  audio: audioSchema,
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed', 'expired']),
  reason: z.string().optional(),
  /** An estimate, or 0, until the server has offered the file. */
  bytes: z.int(),
  /** Verified and written, from the start of the file. */
  bytesDone: z.int(),
  /** What the subtitles and the cover take. */
  extraBytes: z.int().default(0),
  sha256: z.string().optional(),
  tracks: z.array(trackSchema),
  hasCover: z.boolean(),
  queuedAt: z.number(),
  expiresAt: z.number().optional(),
});
/** The speed is known only while it downloads, and is never stored. */
export type Download = z.infer<typeof downloadSchema> & { bytesPerSec?: number };
export type DownloadRequest = Pick<Download, 'episode' | 'title' | 'quality' | 'audio'> & { bytes?: number };
