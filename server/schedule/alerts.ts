import { toInstant } from '@/rules/time';
import type { Caller } from '@/server/accounts/authenticate';
import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, toPage } from '@/server/db/paging';
import type { Db } from '@/server/db/schema';
import { MAX_COLLECTED, type EpisodeAlert } from '@/types/alerts';
import type { Paged } from '@/types/common';
import type { AnnouncementRow } from './tables';

type TitledAnnouncement = AnnouncementRow & { titleName: string; coverKey: string | null };

const PAGE_SIZE = 50;

function selectAnnouncements(db: Db) {
  return db
    .selectFrom('announcements')
    .innerJoin('titles', 'titles.id', 'announcements.titleId')
    .selectAll('announcements')
    .select(['titles.name as titleName', 'titles.coverKey']);
}

export function findAnnouncement(db: Db, id: string): Promise<TitledAnnouncement | undefined> {
  return selectAnnouncements(db).where('announcements.id', '=', id).executeTakeFirst();
}

function selectAlerts(db: Db, userId: string) {
  return selectAnnouncements(db)
    .innerJoin('alerts', 'alerts.announcementId', 'announcements.id')
    .where('alerts.userId', '=', userId)
    .orderBy('announcements.createdAt', 'desc')
    .orderBy('announcements.id', 'desc');
}

export function toAlert(context: ServerContext, row: TitledAnnouncement): EpisodeAlert {
  const { id, titleId, titleName, audio } = row;
  return {
    id,
    titleId,
    titleName,
    audio,
    coverUrl: context.media.pictureUrlOf(row.coverKey),
    episodes: JSON.parse(row.episodes),
    createdAt: toInstant(row.createdAt),
  };
}

export async function listAlerts(
  context: ServerContext,
  userId: string,
  cursor: string | undefined,
): Promise<Paged<EpisodeAlert>> {
  const rows = await selectAlerts(context.db, userId)
    .where(pastCursor(cursor, ['announcements.createdAt', 'announcements.id']))
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, byTime, (row) => toAlert(context, row));
}

export async function registerDevice(
  { db, now }: ServerContext,
  sessionId: string,
  device: { token: string; platform: string },
): Promise<void> {
  await db
    .insertInto('pushTokens')
    .values({ sessionId, ...device, registeredAt: now() })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(device))
    .execute();
}

/**
 * Delivery is kept for each sign-in, so an open browser tab does not swallow the phone's alert.
 * An alert waits until it is named in `shown`; for a caller that sends none, being given counts as shown.
 */
export async function collectAlerts(
  context: ServerContext,
  { id, sessionId }: Caller,
  shown: string[] | undefined,
): Promise<EpisodeAlert[]> {
  const { db } = context;
  const registeredAt = db.selectFrom('pushTokens').select('registeredAt').where('sessionId', '=', sessionId);
  const recent = await selectAlerts(db, id)
    .leftJoin('alertDeliveries as delivery', (join) =>
      join.onRef('delivery.announcementId', '=', 'announcements.id').on('delivery.sessionId', '=', sessionId),
    )
    .select('delivery.sessionId as deliveredTo')
    .where('announcements.createdAt', '>=', registeredAt)
    .limit(MAX_COLLECTED)
    .execute();
  const waiting = recent.filter((row) => row.deliveredTo === null);
  const delivered = waiting.filter((row) => shown?.includes(row.id) ?? true);
  if (delivered.length > 0)
    await db
      .insertInto('alertDeliveries')
      .values(delivered.map((row) => ({ sessionId, announcementId: row.id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  return waiting.filter((row) => !shown?.includes(row.id)).map((row) => toAlert(context, row));
}
