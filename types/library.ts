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
  remove: endpoint({
    method: 'DELETE',
    path: '/library/:titleId',
    summary: 'Take a title out of the library; its progress stays',
    params: titleParams,
  }),
};

export const libraryChanged = serverEvent('library:changed', z.object({ titleId: idSchema }));
