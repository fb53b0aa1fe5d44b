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
    summary: 'Take the alerts that this device has not been given yet',
    response: listOf(alertSchema),
  }),
};

export const alertArrived = serverEvent('alert:new', alertSchema);
