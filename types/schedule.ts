import { z } from 'zod';
import { audioSchema, idParams, idSchema, instantSchema, listOf, textSchema, timeZoneSchema } from './common';
import { endpoint } from './endpoint';
import { libraryStatusSchema } from './library';
import { serverEvent } from './socket-event';

export const releaseStateSchema = z.enum([
  'expected',
  'scheduled',
  'delayed',
  'cancelled',
  'aired',
  'released',
]);
export type ReleaseState = z.infer<typeof releaseStateSchema>;

export const episodeNumberSchema = z
  .number('Use a number such as 7 or 12.5, with no thousands separator.')
  .min(0)
  .max(100_000);
export const releaseNoteSchema = textSchema(300);

/** Episodes of one title that share an instant, an audio and a state. */
export const scheduleItemSchema = z.object({
  titleId: idSchema,
  titleName: z.string(),
  coverUrl: z.string().nullable(),
  /** Empty where a weekly slot has nothing to count from. */
  episodes: z.array(z.number()),
  audio: audioSchema,
  airsAt: instantSchema,
  state: releaseStateSchema,
  /** Where a delayed release went; null for a break with no new date. */
  movedTo: instantSchema.nullable(),
  note: z.string().nullable(),
  milestone: z.enum(['premiere', 'finale', 'season']).nullable(),
  /** Once they can be played: the first of the episodes that the viewer has not completed, or else the first. */
  episodeId: idSchema.nullable(),
  libraryStatus: libraryStatusSchema.nullable(),
  notify: z.boolean(),
  /** Playable episodes that the viewer has not completed. */
  behind: z.int(),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

export const scheduleWeekSchema = z.object({
  days: z.array(z.object({ date: z.string(), items: z.array(scheduleItemSchema) })),
});
export type ScheduleWeek = z.infer<typeof scheduleWeekSchema>;

export const weekQuery = z.object({
  week: z.iso
    .date('Use a date such as 2027-01-08.')
    .refine((date) => date >= '1970' && date < '2200', 'Use a year from 1970 to 2199.')
    .optional(),
  timezone: timeZoneSchema.optional(),
  scope: z.enum(['library', 'all']).default('library'),
  audio: audioSchema.optional(),
});
export type WeekQuery = z.input<typeof weekQuery>;

export const releaseEditSchema = z.object({
  episode: episodeNumberSchema,
  audio: audioSchema.default('sub'),
  airsAt: instantSchema.optional(),
  /** `postponed` is a break with no new date. */
  standing: z.enum(['on', 'postponed', 'cancelled']).default('on'),
  note: releaseNoteSchema.nullable().optional(),
});
export type ReleaseEdit = z.input<typeof releaseEditSchema>;

export const scheduleEndpoints = {
  week: endpoint({
    method: 'GET',
    path: '/schedule',
    summary: 'The releases of one week, Monday first',
    query: weekQuery,
    response: scheduleWeekSchema,
  }),
  upcoming: endpoint({
    method: 'GET',
    path: '/schedule/upcoming',
    summary: 'The soonest releases of one title, or those that the viewer wants reminders for',
    query: z.object({ titleId: idSchema.optional() }),
    response: listOf(scheduleItemSchema),
  }),
  editRelease: endpoint({
    method: 'PUT',
    path: '/staff/titles/:id/releases',
    access: 'staff',
    summary: 'Add, move, postpone or cancel a release',
    params: idParams,
    body: releaseEditSchema,
  }),
  calendarLink: endpoint({
    method: 'POST',
    path: '/schedule/calendar',
    summary: "The viewer's private calendar address, made on first asking",
    response: z.object({ path: z.string() }),
  }),
  revokeCalendar: endpoint({
    method: 'DELETE',
    path: '/schedule/calendar',
    summary: 'Make the calendar address stop working',
  }),
  calendar: endpoint({
    method: 'GET',
    path: '/calendars/:token/releases.ics',
    access: 'public',
    rate: 'general',
    summary: 'A schedule as an iCalendar subscription',
    params: z.object({ token: z.string().regex(/^[\w-]{1,64}$/) }),
  }),
};

export const scheduleChanged = serverEvent('schedule:changed', z.object({}));
