import { z } from 'zod';
import { idSchema, instantSchema, listOf } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket-event';
import { titleSummarySchema } from './titles';

export const libraryStatusSchema = z.enum(['watching', 'completed', 'planned']);
export type LibraryStatus = z.infer<typeof libraryStatusSchema>;

export const libraryEntrySchema = z.object({
  titleId: idSchema,
  status: libraryStatusSchema,
  notify: z.boolean(),
  updatedAt: instantSchema,
  title: titleSummarySchema,
});
export type LibraryEntry = z.infer<typeof libraryEntrySchema>;

export const libraryChoiceSchema = z.object({ status: libraryStatusSchema, notify: z.boolean().optional() });
export type LibraryChoice = z.infer<typeof libraryChoiceSchema>;

/** A choice with the time that it was made. A null status removes the title; what is left out stays. */
export const libraryChangeSchema = z.object({
  status: libraryStatusSchema.nullable().optional(),
  notify: z.boolean().optional(),
  updatedAt: instantSchema,
});
export type LibraryChange = z.infer<typeof libraryChangeSchema>;

/** A change as the outbox keeps it, with what Library needs to show a title that is new to it. */
export const waitingChangeSchema = libraryChangeSchema.extend({
  titleId: idSchema,
  title: titleSummarySchema.optional(),
});
export type WaitingChange = z.infer<typeof waitingChangeSchema>;

const titleParams = z.object({ titleId: idSchema });

export const libraryEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/library',
    summary: 'The whole library, last moved first',
    response: listOf(libraryEntrySchema),
  }),
  put: endpoint({
    method: 'PUT',
    path: '/library/:titleId',
    summary: "Add or move a title, or set its bell; left out, `notify` keeps the viewer's choice",
    params: titleParams,
    body: libraryChoiceSchema,
    response: libraryEntrySchema,
  }),
  merge: endpoint({
    method: 'PATCH',
    path: '/library/:titleId',
    summary: 'Merge a change that may have been made offline; the newest choice wins',
    params: titleParams,
    body: libraryChangeSchema,
    response: z.object({ entry: libraryEntrySchema.nullable() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/library/:titleId',
    summary: 'Take a title out of the library; its progress stays',
    params: titleParams,
  }),
};

export const libraryChanged = serverEvent('library:changed', z.object({ titleId: idSchema }));
