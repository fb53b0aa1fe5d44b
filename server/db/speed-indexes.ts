import type { Db } from './schema';

const INDEXES: [name: string, table: string, ...columns: string[]][] = [
  // Without these, removing a title reads every row of the table.
  ['bookmarksByTitle', 'titleBookmarks', 'titleId'],
  ['caughtUpByTitle', 'caughtUpTitles', 'titleId'],
  ['choiceStampsByTitle', 'libraryChoiceStamps', 'titleId'],
  ['announcementsByTitle', 'announcements', 'titleId'],
  ['deliveriesByAnnouncement', 'alertDeliveries', 'announcementId'],
  // Read by every schedule, by the erasing of an account and by the sweep of sessions.
  ['mediaByHeldUntil', 'episodeMedia', 'heldUntil'],
  ['announcementsByLastTold', 'announcements', 'toldUpTo'],
  ['sessionsByExpiry', 'sessions', 'expiresAt'],
];

export async function up(db: Db): Promise<void> {
  for (const [name, table, ...columns] of INDEXES)
    await db.schema.createIndex(name).on(table).columns(columns).execute();
}
