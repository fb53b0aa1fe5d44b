import { z } from 'zod';
import { audioSchema, fixedQualitySchema, idParams, qualitySchema } from './common';
import { endpoint } from './endpoint';
import { episodeSummarySchema, titleSummarySchema } from './titles';

const trackSchema = z.object({ lang: z.string(), label: z.string() });

export const downloadOfferSchema = z.object({
  url: z.string(),
  bytes: z.int(),
  sha256: z.string(),
  /** The SHA-256 of each run of `rangeBytes`, so that a device verifies the file as it arrives. */
  rangeBytes: z.int(),
  rangeHashes: z.array(z.string()),
  quality: fixedQualitySchema,
  audio: audioSchema,
  subtitleTracks: z.array(trackSchema.extend({ url: z.string() })),
});
export type DownloadOffer = z.infer<typeof downloadOfferSchema>;

export const downloadEndpoint = endpoint({
  method: 'GET',
  path: '/episodes/:id/download',
  summary: 'One MP4 of the nearest quality, with its hashes and subtitles',
  params: idParams,
  query: z.object({ quality: qualitySchema.default('720'), audio: audioSchema.default('sub') }),
  response: downloadOfferSchema,
});

/** What a device stores about one download. It holds no path: files are found by the episode's id. */
export const downloadSchema = z.object({
  episode: episodeSummarySchema,
  title: titleSummarySchema,
  quality: fixedQualitySchema,
  audio: audioSchema,
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed', 'expired']),
  reason: z.string().optional(),
  bytes: z.int(),
  /** Verified and written, from the start of the file. */
  bytesDone: z.int(),
  sha256: z.string().optional(),
  tracks: z.array(trackSchema),
  hasCover: z.boolean(),
  queuedAt: z.number(),
  expiresAt: z.number().optional(),
});
export type Download = z.infer<typeof downloadSchema>;
export type DownloadRequest = Pick<Download, 'episode' | 'title' | 'quality' | 'audio'>;
