import { perContext, type ServerContext } from '@/server/context';
import { precompiled } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';
import type { Place } from '@/server/progress/places';
import type { Progress } from '@/types/progress';
import { readChoiceStamps } from './changes';
import { findEntry, storeEntry, type EntryKey } from './entries';

// Asked on every tick of a first episode.
const entryQuery = perContext(({ db }) =>
  precompiled(
    db
      .selectFrom('libraryEntries')
      .select(['status', 'updatedAt'])
      .where('userId', '=', '')
      .where('titleId', '=', ''),
  ),
);

/** Playback that arrives late does not bring back a title that the viewer has removed since. */
async function wasRemovedAfter(trx: Trx, key: EntryKey, stamp: number): Promise<boolean> {
  return (await readChoiceStamps(trx, key)).listChosenAt > stamp;
}

/** Playing an episode 1 that is not completed moves its title to Watching. Says whether it moved. */
export async function moveOnStart(
  context: ServerContext,
  trx: Trx,
  before: Place,
  stamp: number,
): Promise<boolean> {
  if (before.episodeNumber !== 1 || before.progress.completed) return false;
  // A repeat of an earlier write is no new start.
  if (before.playedAt !== null && stamp <= before.playedAt) return false;
  const key = { userId: before.userId, titleId: before.progress.titleId };
  const [entry] = await entryQuery(context)(trx, key.userId, key.titleId);
  if (entry?.status === 'watching') return false;
  // A late write leaves a newer move alone, except that a title once begun is no longer only planned.
  const beginsPlanned = entry?.status === 'planned' && before.playedAt === null;
  if (entry && entry.updatedAt > stamp && !beginsPlanned) return false;
  if (!entry && (await wasRemovedAfter(trx, key, stamp))) return false;
  await storeEntry(trx, key, { status: 'watching' }, stamp);
  return true;
}

/** Completing the last released episode of a finished title moves it to Completed. Says whether it moved. */
export async function moveOnCompletion(trx: Trx, before: Place, after: Progress): Promise<boolean> {
  if (!after.completed || after.completedAt === null || after.completedAt === before.progress.completedAt)
    return false;
  const key = { userId: before.userId, titleId: after.titleId };
  const title = await trx
    .selectFrom('titles')
    .select((eb) => [
      'status',
      eb
        .selectFrom('episodes')
        .select((inner) => inner.fn.max('number').as('number'))
        .where('titleId', '=', key.titleId)
        .as('lastNumber'),
    ])
    .where('id', '=', key.titleId)
    .executeTakeFirst();
  if (title?.lastNumber !== before.episodeNumber) return false;
  if (title.status !== 'finished') {
    await trx
      .insertInto('caughtUpTitles')
      .values(key)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return false;
  }
  const stamp = Date.parse(after.completedAt);
  const entry = await findEntry(trx, key);
  if (entry?.status === 'completed' || (entry && before.progress.completed && entry.updatedAt > stamp))
    return false;
  if (!entry && (await wasRemovedAfter(trx, key, stamp))) return false;
  await storeEntry(trx, key, { status: 'completed' }, stamp);
  return true;
}
