import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import { toFlag, type Db, type Trx } from '@/server/db/schema';
import type { Publication } from '@/server/feature';
import { enqueue, type Job } from '@/server/jobs/job';
import { alertArrived } from '@/types/alerts';
import { findAnnouncement, toAlert } from './alerts';
import type { AnnouncementRow } from './tables';

/** Small enough that other requests barely wait behind one batch on SQLite. */
const BATCH = 1000;

/** Stores the alert for the next batch of followers after `afterUserId`. Safe to repeat. */
async function storeBatch(db: Db, announcement: AnnouncementRow, afterUserId: string): Promise<void> {
  const followers = db
    .selectFrom('libraryEntries')
    .innerJoin('users', 'users.id', 'libraryEntries.userId')
    .select((eb) => [eb.cast(eb.val(announcement.id), 'text').as('announcementId'), 'libraryEntries.userId'])
    .where('titleId', '=', announcement.titleId)
    .where('libraryEntries.userId', '>', afterUserId)
    .where('notify', '=', 1)
    .where('episodeAlerts', '=', 1)
    .where('users.state', '=', 'active')
    .$if(announcement.dubViewersOnly === 1, (query) => query.where('users.audio', '=', 'dub'))
    .orderBy('libraryEntries.userId')
    .limit(BATCH);
  await db
    .insertInto('alerts')
    .columns(['announcementId', 'userId'])
    .expression(followers)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Sends each stored batch over the sockets, then stores the next. After a crash it goes on where it was. */
export const tellFollowers: Job<string> = {
  kind: 'tell-followers',
  async run(context, id, signal) {
    const { db, realtime } = context;
    const announcement = await findAnnouncement(db, id);
    if (!announcement) return;
    const alert = toAlert(context, announcement);
    let { toldUpTo } = announcement;
    for (;;) {
      signal.throwIfAborted();
      const batch = await db
        .selectFrom('alerts')
        .select('userId')
        .where('announcementId', '=', id)
        .where('userId', '>', toldUpTo)
        .orderBy('userId')
        .execute();
      const last = batch.at(-1);
      if (!last) return;
      const userIds = batch.map((row) => row.userId);
      realtime.toUsers(userIds, alertArrived, alert);
      toldUpTo = last.userId;
      await db.transaction().execute(async (trx) => {
        await trx.updateTable('announcements').set({ toldUpTo }).where('id', '=', id).execute();
        if (batch.length >= BATCH) await storeBatch(trx, announcement, toldUpTo);
      });
      await yieldToRequests();
    }
  },
};

async function claimUnannounced(trx: Trx, { titleId, audio, episodes }: Publication): Promise<number[]> {
  const fresh: number[] = [];
  for (const chunk of inChunks(episodes)) {
    const rows = await trx
      .insertInto('announcedEpisodes')
      .values(chunk.map(({ number }) => ({ titleId, audio, episode: number })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('episode')
      .execute();
    fresh.push(...rows.map((row) => row.episode));
  }
  return fresh.sort((a, b) => a - b);
}

/** Runs in the publishing transaction, so the alert exists exactly when the episodes do. */
export async function announce(context: ServerContext, trx: Trx, publication: Publication): Promise<void> {
  const { titleId, audio } = publication;
  const numbers = await claimUnannounced(trx, publication);
  if (numbers.length === 0) return;
  const subbed = await trx
    .selectFrom('announcedEpisodes')
    .select('episode')
    .where((eb) => eb.and({ titleId, audio: 'sub' }))
    .execute();
  const known = new Set(subbed.map((row) => row.episode));
  const announcement: AnnouncementRow = {
    id: randomUUID(),
    titleId,
    audio,
    episodes: JSON.stringify(numbers),
    // An episode that first appears dubbed is news to everyone.
    dubViewersOnly: toFlag(audio === 'dub' && numbers.every((number) => known.has(number))),
    createdAt: context.now(),
    toldUpTo: '',
  };
  await trx.insertInto('announcements').values(announcement).execute();
  await storeBatch(trx, announcement, '');
  await enqueue(context, trx, tellFollowers, announcement.id);
}
