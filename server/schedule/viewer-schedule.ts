import { sortIntoDays, spanAroundWeek } from '@/rules/schedule';
import { DAY_MS, localDate } from '@/rules/time';
import type { UserRow } from '@/server/accounts/tables';
import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/db/schema';
import type { Audio } from '@/types/common';
import type { ScheduleItem, ScheduleWeek, WeekQuery } from '@/types/schedule';
import { readOccurrences } from './occurrences';
import { toScheduleItems } from './schedule-items';

/** iOS keeps 64 pending notifications an app. */
const MAX_UPCOMING = 60;
const LOOK_AHEAD_MS = 120 * DAY_MS;

export function readViewer(
  db: Db,
  userId: string,
): Promise<Pick<UserRow, 'timezone' | 'audio' | 'episodeAlerts'>> {
  return db
    .selectFrom('users')
    .select(['timezone', 'audio', 'episodeAlerts'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** A dub viewer hears of both, since the sub usually comes weeks earlier. */
export function concerns(viewer: { audio: Audio }, release: { audio: Audio }): boolean {
  return release.audio === 'sub' || viewer.audio === 'dub';
}

export async function readWeek(
  context: ServerContext,
  userId: string,
  query: WeekQuery,
): Promise<ScheduleWeek> {
  const timeZone = query.timezone ?? (await readViewer(context.db, userId)).timezone;
  const date = query.week ?? localDate(context.now(), timeZone);
  const selection = query.scope === 'all' ? {} : { followerId: userId };
  const occurrences = await readOccurrences(context, selection, spanAroundWeek(date));
  const wanted = occurrences.filter((one) => !query.audio || one.audio === query.audio);
  return { days: sortIntoDays(await toScheduleItems(context, userId, wanted), date, timeZone) };
}

/** For one title, guesses count. Without one these are reminders: known times, with the bell on. */
export async function readUpcoming(
  context: ServerContext,
  userId: string,
  titleId: string | undefined,
): Promise<ScheduleItem[]> {
  const viewer = await readViewer(context.db, userId);
  if (!titleId && !viewer.episodeAlerts) return [];
  const span = { from: context.now(), to: context.now() + LOOK_AHEAD_MS };
  const occurrences = await readOccurrences(context, { titleId, followerId: userId }, span);
  const coming = occurrences.filter(
    (one) => concerns(viewer, one) && (one.state === 'scheduled' || (titleId && one.state === 'expected')),
  );
  const items = await toScheduleItems(context, userId, coming);
  return items.filter((item) => titleId || item.notify).slice(0, MAX_UPCOMING);
}
