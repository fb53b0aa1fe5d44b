import { CORRECTION_MS } from '@/rules/schedule';
import type { ServerContext } from '@/server/context';
import { toFlag, type Db, type Trx } from '@/server/db/schema';
import { enqueue, type Job } from '@/server/jobs/job';
import { holdUntil, type MediaSlot } from '@/server/media/publish';
import { RefusalError } from '@/types/refusal';
import { scheduleChanged } from '@/types/schedule';
import { RELEASE_KEY, type ReleaseKey, type ReleaseRow } from './tables';

export type ReleaseChange = ReleaseKey & Partial<Pick<ReleaseRow, 'airsAt' | 'standing' | 'note'>>;
export type ReleaseOutcome = 'added' | 'moved' | 'delayed' | 'unchanged' | 'keptForStaff';

/** Media of a cancelled or postponed release waits for staff to give it a date again. */
const UNTIL_FURTHER_NOTICE = Date.UTC(9999, 0);

function dueAt({ standing, airsAt }: Pick<ReleaseRow, 'standing' | 'airsAt'>): number {
  return standing === 'on' ? airsAt : UNTIL_FURTHER_NOTICE;
}

export const broadcastScheduleChange: Job<null> = {
  kind: 'broadcast-schedule-change',
  run: async ({ realtime }) => realtime.toEveryone(scheduleChanged, {}),
};

/** Open schedules refresh after the commit, also when an admin command made the change. */
export function markScheduleChanged(context: ServerContext, db: Db): Promise<void> {
  return enqueue(context, db, broadcastScheduleChange, null, { key: 'all' });
}

export async function saveRelease(
  context: ServerContext,
  trx: Trx,
  change: ReleaseChange,
  source: 'staff' | 'import',
): Promise<ReleaseOutcome> {
  const key = { titleId: change.titleId, episode: change.episode, audio: change.audio };
  const stored = await trx
    .selectFrom('releases')
    .selectAll()
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  const airsAt = change.airsAt ?? stored?.airsAt;
  if (airsAt === undefined) throw new RefusalError('invalid', 'A new release needs its time.', 'airsAt');
  if (stored?.staffEdited && source === 'import') return 'keptForStaff';

  const note = change.note === undefined ? (stored?.note ?? null) : change.note;
  if (source === 'import' && stored?.airsAt === airsAt && stored.note === note) return 'unchanged';
  const values = {
    airsAt,
    note,
    standing: change.standing ?? 'on',
    staffEdited: toFlag(source === 'staff'),
    revision: stored ? stored.revision + 1 : 0,
  };
  await trx
    .insertInto('releases')
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(RELEASE_KEY).doUpdateSet(values))
    .execute();
  if (!stored || dueAt(stored) !== dueAt(values)) {
    await holdUntil(
      context,
      trx,
      { titleId: key.titleId, number: key.episode, audio: key.audio },
      dueAt(values),
    );
  }
  if (!stored) return 'added';
  if (stored.airsAt === airsAt) return 'unchanged';

  // A release that comes back to an old date is no longer delayed from it.
  await trx
    .deleteFrom('releaseDelays')
    .where((eb) => eb.and(key))
    .where('wasAt', '>=', airsAt - CORRECTION_MS)
    .execute();
  if (airsAt - stored.airsAt <= CORRECTION_MS) return 'moved';
  await trx
    .insertInto('releaseDelays')
    .values({ ...key, wasAt: stored.airsAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return 'delayed';
}

/** Gives episodes that nobody scheduled a place on the schedule, at the time they came out. */
export async function recordUnscheduled(trx: Trx, key: ReleaseKey, airsAt: number): Promise<void> {
  await trx
    .insertInto('releases')
    .values({ ...key, airsAt, standing: 'on', note: null, staffEdited: 0, revision: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function releaseTimeOf(
  trx: Trx,
  { titleId, number, audio }: MediaSlot,
): Promise<number | undefined> {
  const release = await trx
    .selectFrom('releases')
    .select(['standing', 'airsAt'])
    .where((eb) => eb.and({ titleId, episode: number, audio }))
    .executeTakeFirst();
  return release && dueAt(release);
}
