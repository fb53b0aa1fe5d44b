import { z } from 'zod';
import { idSchema } from './common';
import { serverEvent } from './socket-event';

export const contentTypeSchema = z.enum(['message', 'reel', 'clanPost', 'comment', 'status']);
export type ContentType = z.infer<typeof contentTypeSchema>;

export const reportTargetSchema = z.object({
  targetType: z.enum(['user', ...contentTypeSchema.options]),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const contentRemoved = serverEvent('content:removed', reportTargetSchema);
