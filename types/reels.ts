import { z } from 'zod';
import { memberSchema } from './accounts';
import { idParams, idSchema, instantSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket-event';

export const MIN_REEL_SEC = 5;
export const MAX_REEL_SEC = 60;
export const MAX_CAPTION_LENGTH = 150;
export const MAX_REEL_COMMENT_LENGTH = 500;

export const reelStateSchema = z.enum(['processing', 'live', 'failed', 'removed']);
export type ReelState = z.infer<typeof reelStateSchema>;

/** What a reel is a clip of. */
const reelSourceSchema = z.object({
  id: idSchema,
  caption: z.string(),
  startSec: z.int(),
  endSec: z.int(),
  episodeId: idSchema,
  episodeNumber: z.number(),
  titleId: idSchema,
  titleName: z.string(),
});
export type ReelSource = z.infer<typeof reelSourceSchema>;

/** A live reel as a chat shows it. */
export const clipCardSchema = reelSourceSchema.extend({ videoUrl: z.string(), posterUrl: z.string() });
export type ClipCard = z.infer<typeof clipCardSchema>;

export const reelSchema = clipCardSchema.extend({
  state: z.literal('live'),
  /** Null, like `author`, for the demo's own reels. */
  authorId: idSchema.nullable(),
  author: memberSchema.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  createdAt: instantSchema,
});
export type Reel = z.infer<typeof reelSchema>;

export const ownReelSchema = reelSourceSchema.extend({
  state: reelStateSchema,
  posterUrl: z.string().nullable(),
});
export type OwnReel = z.infer<typeof ownReelSchema>;

const secondSchema = z.int('Use whole seconds.').min(0, 'Use a time from 0:00 on.');

export const newReelSchema = z
  .object({
    episodeId: idSchema,
    startSec: secondSchema,
    endSec: secondSchema,
    caption: textSchema(MAX_CAPTION_LENGTH).default(''),
  })
  .refine(({ startSec, endSec }) => endSec - startSec >= MIN_REEL_SEC && endSec - startSec <= MAX_REEL_SEC, {
    path: ['endSec'],
    error: `End ${MIN_REEL_SEC} to ${MAX_REEL_SEC} seconds after the start.`,
  });
export type NewReel = z.infer<typeof newReelSchema>;

export const reelCommentSchema = z.object({
  id: idSchema,
  author: memberSchema,
  text: z.string(),
  createdAt: instantSchema,
});
export type ReelComment = z.infer<typeof reelCommentSchema>;

const reelStatusSchema = z.object({ id: idSchema, state: reelStateSchema });
export type ReelStatus = z.infer<typeof reelStatusSchema>;

/** To the author's devices. */
export const reelChanged = serverEvent('reel:changed', reelStatusSchema);

export const reelEndpoints = {
  feed: endpoint({
    method: 'GET',
    path: '/reels',
    summary: "The viewer's feed, best match first",
    // Longer than other cursors, since it carries the taste that the first page was ranked by.
    query: z.object({ cursor: z.string().max(8000).optional() }),
    response: listOf(reelSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/reels',
    summary: 'Cut a reel from an episode',
    rate: 'upload',
    body: newReelSchema,
    response: reelStatusSchema,
  }),
  own: endpoint({
    method: 'GET',
    path: '/me/reels',
    summary: "The caller's reels in every state, newest first",
    query: pageQuery,
    response: listOf(ownReelSchema),
  }),
  one: endpoint({
    method: 'GET',
    path: '/reels/:id',
    summary: 'One live reel',
    params: idParams,
    response: reelSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/reels/:id',
    summary: "Delete one of the caller's reels",
    rate: 'post',
    params: idParams,
  }),
  watched: endpoint({
    method: 'PUT',
    path: '/reels/:id/watched',
    summary: 'Record how much of a reel was watched; the furthest is kept',
    params: idParams,
    body: z.object({ watchedPct: z.int().min(0).max(100) }),
  }),
  like: endpoint({
    method: 'PUT',
    path: '/reels/:id/like',
    summary: 'Like a reel',
    rate: 'post',
    params: idParams,
    response: reelSchema,
  }),
  unlike: endpoint({
    method: 'DELETE',
    path: '/reels/:id/like',
    summary: 'Take a like back',
    rate: 'post',
    params: idParams,
    response: reelSchema,
  }),
  comments: endpoint({
    method: 'GET',
    path: '/reels/:id/comments',
    summary: "A reel's comments, newest first",
    params: idParams,
    query: pageQuery,
    response: listOf(reelCommentSchema),
  }),
  comment: endpoint({
    method: 'POST',
    path: '/reels/:id/comments',
    summary: 'Comment on a reel',
    rate: 'post',
    params: idParams,
    body: z.object({ text: textSchema(MAX_REEL_COMMENT_LENGTH).min(1, 'Write a comment.') }),
    response: reelCommentSchema,
  }),
  removeComment: endpoint({
    method: 'DELETE',
    path: '/reel-comments/:id',
    summary: "Delete one of the caller's comments",
    rate: 'post',
    params: idParams,
  }),
};
