import { z } from 'zod';
import { audioSchema, idParams, idSchema, instantSchema, qualitySchema } from './common';
import { endpoint } from './endpoint';
import { episodeSummarySchema, titleSummarySchema } from './titles';

const NUMBER_ADVICE = 'Use an episode number from 0 to 99999, such as 3 or 12.5.';
/** An episode number as typed in a command or a query. */
export const episodeNumberText = z
  .string(NUMBER_ADVICE)
  .regex(/^\d{1,5}(\.\d{1,2})?$/, NUMBER_ADVICE)
  .transform(Number);

const streamSchema = z.object({ audio: audioSchema, quality: qualitySchema, url: z.string() });
export type Stream = z.infer<typeof streamSchema>;

/** Several tracks may share a `lang`; a `label` is unique within its episode. */
export const subtitleTrackSchema = z.object({ lang: z.string(), label: z.string(), url: z.string() });
export type SubtitleTrack = z.infer<typeof subtitleTrackSchema>;

export const episodePlaybackSchema = episodeSummarySchema.extend({
  title: titleSummarySchema,
  next: episodeSummarySchema.nullable(),
  streams: z.array(streamSchema),
  subtitleTracks: z.array(subtitleTrackSchema),
  /** The URLs work at least until then; ask again for new ones. */
  urlsExpireAt: instantSchema,
});
export type EpisodePlayback = z.infer<typeof episodePlaybackSchema>;

const uploadSchema = z.object({
  id: idSchema,
  state: z.enum(['processing', 'done', 'failed']),
  /** Why it failed. */
  message: z.string().nullable(),
});
export type EpisodeUpload = z.infer<typeof uploadSchema>;

export const episodeEndpoints = {
  playback: endpoint({
    method: 'GET',
    path: '/episodes/:id',
    summary: 'An episode with its HLS streams and WebVTT subtitles',
    params: idParams,
    response: episodePlaybackSchema,
  }),
  upload: endpoint({
    method: 'POST',
    path: '/staff/titles/:id/episodes',
    summary: 'Upload an episode: multipart, with the video as `file` and subtitles as `subtitle.LANG`',
    access: 'staff',
    params: idParams,
    query: z.object({
      number: episodeNumberText,
      audio: audioSchema.default('sub'),
      releaseAt: instantSchema.optional(),
      encoding: z.string().max(40).optional(),
    }),
    response: uploadSchema,
  }),
  uploadState: endpoint({
    method: 'GET',
    path: '/staff/episode-uploads/:id',
    summary: 'How far an uploaded episode has come',
    access: 'staff',
    params: idParams,
    response: uploadSchema,
  }),
};
