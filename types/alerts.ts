import { z } from 'zod';
import { audioSchema, idSchema, instantSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket-event';

export const alertSchema = z.object({
  id: idSchema,
  titleId: idSchema,
  titleName: z.string(),
  coverUrl: z.string().nullable(),
  episodes: z.array(z.number()),
  audio: audioSchema,
  createdAt: instantSchema,
});
export type EpisodeAlert = z.infer<typeof alertSchema>;

/** A device that was away for long is given a few at a time; the lists have the rest. */
export const MAX_COLLECTED = 20;
export const shownIdsSchema = z.array(idSchema).max(MAX_COLLECTED);

export const alertEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/alerts',
    summary: 'New-episode alerts, newest first',
    query: pageQuery,
    response: listOf(alertSchema),
  }),
  registerDevice: endpoint({
    method: 'PUT',
    path: '/alerts/device',
    summary: 'Have alerts from now on kept for this sign-in',
    body: z.object({ token: textSchema(400).min(1), platform: textSchema(20).min(1) }),
  }),
  collect: endpoint({
    method: 'POST',
    path: '/alerts/collect',
    summary: 'The alerts that this device has yet to show. Without `shown`, each is returned only once',
    body: z.object({ shown: shownIdsSchema.optional() }),
    response: listOf(alertSchema),
  }),
};

export const alertArrived = serverEvent('alert:new', alertSchema);
