import { randomBytes } from 'node:crypto';
import ical, { ICalEventStatus } from 'ical-generator';
import { nameRelease } from '@/rules/release-wording';
import { DAY_MS, MINUTE_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/db/schema';
import { API_PREFIX } from '@/types/endpoint';
import { notFound } from '@/types/refusal';
import { scheduleEndpoints } from '@/types/schedule';
import { knownReleases } from './occurrences';
import { concerns, readViewer } from './viewer-schedule';

const EVENT_MS = 25 * MINUTE_MS;

export async function calendarPathOf(db: Db, userId: string): Promise<string> {
  const { token } = await db
    .insertInto('calendarLinks')
    .values({ userId, token: randomBytes(24).toString('base64url') })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return API_PREFIX + scheduleEndpoints.calendar.path.replace(':token', token);
}

export async function revokeCalendar(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('calendarLinks').where('userId', '=', userId).execute();
}

export async function renderCalendar(context: ServerContext, token: string): Promise<string> {
  const { db, now } = context;
  const { userId } =
    (await db
      .selectFrom('calendarLinks')
      .innerJoin('users', 'users.id', 'calendarLinks.userId')
      .select('userId')
      .where('token', '=', token)
      .where('users.state', '=', 'active')
      .executeTakeFirst()) ?? notFound('calendar');
  const viewer = await readViewer(db, userId);
  const span = { from: now() - 30 * DAY_MS, to: now() + 365 * DAY_MS };
  const releases = await knownReleases(context, { followerId: userId }, span);
  const calendar = ical({ name: 'Anime releases', ttl: 3600 });
  for (const release of releases.filter((one) => concerns(viewer, one))) {
    const { titleId, titleName, episode, audio, airsAt, state } = release;
    const isOff = state === 'cancelled' || state === 'delayed';
    calendar.createEvent({
      // The time is no part of the UID, so a delay moves the event.
      id: `${titleId}-${episode}-${audio}`,
      sequence: release.revision,
      start: new Date(airsAt),
      end: new Date(airsAt + EVENT_MS),
      summary: `${titleName}: ${nameRelease({ episodes: episode === null ? [] : [episode], audio })}`,
      description: release.note,
      status: isOff ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
  }
  return calendar.toString();
}
