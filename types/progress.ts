import { z } from 'zod';
import { idParams, idSchema, instantSchema, listOf, pageQuery } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket-event';
import { episodeSummarySchema, titleSummarySchema } from './titles';

export const MAX_CARRIED_COMPLETIONS = 64;

/** A viewer's place in one episode. */
export const progressSchema = z.object({
  episodeId: idSchema,
  titleId: idSchema,
  positionSec: z.int(),
  durationSec: z.int(),
  completed: z.boolean(),
  updatedAt: instantSchema,
  /** The newest completion and the newest "Mark unwatched"; the later one decides `completed`. */
  completedAt: instantSchema.nullable(),
  resetAt: instantSchema.nullable(),
  /** The device whose position this is. */
  deviceId: z.string().nullable(),
  /** Another device's position, overwritten by one that had not seen it. Offered as "Jump to". */
  displacedSec: z.int().nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const progressWriteSchema = z.object({
  positionSec: z.number().min(0, 'A position cannot be negative.'),
  /** When playback moved, on the server's clock. */
  updatedAt: instantSchema,
  /** Stamps of completing writes that were folded into this one while it waited to be sent. */
  completions: z.array(instantSchema).max(MAX_CARRIED_COMPLETIONS).optional(),
  deviceId: z
    .string()
    .regex(/^[\w-]{1,64}$/, 'Use up to 64 letters, digits, hyphens or underscores.')
    .optional(),
  /** `updatedAt` of the position that this playback started from or jumped to, if there was one. */
  basedOn: instantSchema.optional(),
});
export type ProgressWrite = z.infer<typeof progressWriteSchema>;

export const watchedMarkSchema = z.object({
  watched: z.boolean(),
  /** Also marks every earlier episode of the title. */
  andEarlier: z.boolean().optional(),
  updatedAt: instantSchema,
});
export type WatchedMark = z.infer<typeof watchedMarkSchema>;

/** A row of Continue Watching or of the history. */
export const viewingSchema = z.object({
  title: titleSummarySchema,
  episode: episodeSummarySchema,
  positionSec: z.int(),
  completed: z.boolean(),
  updatedAt: instantSchema,
});
export type Viewing = z.infer<typeof viewingSchema>;

const episodeParams = z.object({ episodeId: idSchema });
const saverQuery = z.object({
  socketId: z
    .string()
    .regex(/^[\w-]{20}$/, 'Use the id of a Socket.IO socket.')
    .optional()
    .describe("The caller's own socket, which then is not sent `progress:changed`"),
});

export const progressEndpoints = {
  put: endpoint({
    method: 'PUT',
    path: '/progress/:episodeId',
    summary: 'Save a position, and get back the one that won',
    params: episodeParams,
    query: saverQuery,
    body: progressWriteSchema,
    response: progressSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/progress/:episodeId',
    summary: 'The saved position; 0, stamped 1970, for an episode that was never played',
    params: episodeParams,
    response: progressSchema,
  }),
  mark: endpoint({
    method: 'PUT',
    path: '/progress/:episodeId/watched',
    summary: 'Mark an episode, or all up to it, watched or unwatched; earns no XP',
    params: episodeParams,
    body: watchedMarkSchema,
    response: listOf(progressSchema),
  }),
  ofTitle: endpoint({
    method: 'GET',
    path: '/titles/:id/progress',
    summary: "Every saved position in a title's episodes",
    params: idParams,
    response: listOf(progressSchema),
  }),
  continueWatching: endpoint({
    method: 'GET',
    path: '/continue-watching',
    summary: 'What to play next in each of the 30 titles watched last',
    response: listOf(viewingSchema),
  }),
  dismiss: endpoint({
    method: 'PUT',
    path: '/continue-watching/:titleId/dismissed',
    summary: 'Hide a title from Continue Watching until it is played again',
    params: z.object({ titleId: idSchema }),
    body: z.object({ updatedAt: instantSchema.optional() }),
  }),
  history: endpoint({
    method: 'GET',
    path: '/history',
    summary: 'Episodes played, newest first',
    query: pageQuery,
    response: listOf(viewingSchema),
  }),
};

export const progressChanged = serverEvent('progress:changed', progressSchema);
/** Sent when a title's row is dismissed or several of its episodes are marked: ask again. */
export const titleProgressChanged = serverEvent('progress:title-changed', z.object({ titleId: idSchema }));
