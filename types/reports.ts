import { z } from 'zod';
import { memberSchema } from './accounts';
import { idParams, idSchema, instantSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket-event';

export const MAX_REPORT_NOTE_LENGTH = 1000;

export const contentTypeSchema = z.enum(['message', 'reel', 'clanPost', 'comment', 'status']);
export type ContentType = z.infer<typeof contentTypeSchema>;

export const reportTargetSchema = z.object({
  targetType: z.enum(['user', ...contentTypeSchema.options]),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportReasonSchema = z.enum(
  ['spam', 'harassment', 'sexual', 'violence', 'other'],
  'Choose a reason: spam, harassment, sexual, violence or other.',
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const complaintSchema = z.object({
  reason: reportReasonSchema,
  note: textSchema(MAX_REPORT_NOTE_LENGTH).nullish(),
});
export type Complaint = z.infer<typeof complaintSchema>;

const reportStateSchema = z.enum(['open', 'actioned', 'dismissed']);
const reportOutcomeSchema = z.object({ id: idSchema, state: reportStateSchema });
export type ReportOutcome = z.infer<typeof reportOutcomeSchema>;

export const verdictSchema = z.object({
  action: z.enum(['remove', 'suspend', 'dismiss']),
  /** With `suspend`, removes the content too. */
  alsoRemove: z.boolean().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const reportSchema = z.object({
  ...reportOutcomeSchema.shape,
  ...reportTargetSchema.shape,
  reason: reportReasonSchema,
  note: z.string().nullable(),
  /** Null once the reporter has deleted their account. */
  reporter: memberSchema.nullable(),
  author: memberSchema,
  /** The content as it stood when it was reported. Empty once the report is resolved. */
  preview: z.object({
    text: z.string().nullable(),
    media: z.object({ kind: z.enum(['picture', 'voice', 'clip']), url: z.string() }).nullable(),
  }),
  createdAt: instantSchema,
  reviewerId: idSchema.nullable(),
  resolvedAt: instantSchema.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const suspensionSchema = memberSchema.extend({
  reason: reportReasonSchema,
  suspendedAt: instantSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const reportEndpoints = {
  file: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a user or their content to staff',
    rate: 'post',
    body: reportTargetSchema.extend(complaintSchema.shape),
    response: reportOutcomeSchema,
  }),
  queue: endpoint({
    method: 'GET',
    path: '/staff/reports',
    summary: 'Reports, newest first; the open ones unless `state` says otherwise',
    access: 'staff',
    query: pageQuery.extend({ state: reportStateSchema.default('open') }),
    response: listOf(reportSchema),
  }),
  resolve: endpoint({
    method: 'POST',
    path: '/staff/reports/:id',
    summary: 'Remove the content, suspend its author or dismiss the report',
    access: 'staff',
    params: idParams,
    body: verdictSchema,
    response: reportOutcomeSchema,
  }),
  suspensions: endpoint({
    method: 'GET',
    path: '/staff/suspensions',
    summary: 'Suspended users, newest first',
    access: 'staff',
    query: pageQuery,
    response: listOf(suspensionSchema),
  }),
  liftSuspension: endpoint({
    method: 'DELETE',
    path: '/staff/suspensions/:id',
    summary: 'Let a suspended user sign in again',
    access: 'staff',
    params: idParams,
  }),
};

export const contentRemoved = serverEvent('content:removed', reportTargetSchema);
/** Tells staff to read the queue and the suspensions again. */
export const reportsChanged = serverEvent('reports:changed', z.object({}));
