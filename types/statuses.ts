import { z } from 'zod';
import { memberSchema } from './accounts';
import { idSchema, instantSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket-event';
import { episodeCardSchema } from './titles';

export const MAX_STATUS_LENGTH = 140;

export const statusSchema = z.object({
  id: idSchema,
  author: memberSchema,
  text: z.string(),
  episode: episodeCardSchema.nullable(),
  /** Only its author still sees a removed status, with nothing in it. */
  state: z.enum(['live', 'removed']),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Status = z.infer<typeof statusSchema>;

const statusDraftSchema = z
  .object({ text: textSchema(MAX_STATUS_LENGTH).default(''), episodeId: idSchema.nullish() })
  .refine(({ text, episodeId }) => text !== '' || Boolean(episodeId), {
    path: ['text'],
    error: 'Write something first.',
  });
export type StatusDraft = z.infer<typeof statusDraftSchema>;

/** `userId`, who is the receiver or a friend, posted or deleted a status. */
export const statusChanged = serverEvent('status:changed', z.object({ userId: idSchema }));

export const statusEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/statuses',
    summary: 'Friends’ current statuses, newest first',
    query: pageQuery,
    response: listOf(statusSchema),
  }),
  own: endpoint({
    method: 'GET',
    path: '/me/status',
    summary: 'The caller’s current status',
    response: z.object({ status: statusSchema.nullable() }),
  }),
  post: endpoint({
    method: 'POST',
    path: '/statuses',
    summary: 'Post a status for 24 hours, in place of the last one',
    rate: 'post',
    body: statusDraftSchema,
    response: statusSchema,
  }),
  clear: endpoint({
    method: 'DELETE',
    path: '/me/status',
    summary: 'Delete the caller’s status',
    rate: 'post',
  }),
};
