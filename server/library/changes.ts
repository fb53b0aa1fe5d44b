import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import { commitFor } from '@/server/progress/group-commit';
import { libraryChanged, type LibraryChange, type LibraryEntry } from '@/types/library';
import { notFound } from '@/types/refusal';
import { findEntry, listEntries, storeEntry, type EntryKey } from './entries';
import { settleFinishedTitles } from './finished-titles';

export async function readChoiceStamps(
  trx: Trx,
  key: EntryKey,
): Promise<{ listChosenAt: number; bellChosenAt: number }> {
  const stamps = await trx
    .selectFrom('libraryChoiceStamps')
    .select(['listChosenAt', 'bellChosenAt'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return stamps ?? { listChosenAt: 0, bellChosenAt: 0 };
}

async function removeEntry(trx: Trx, key: EntryKey): Promise<void> {
  for (const table of ['libraryEntries', 'caughtUpTitles'] as const) {
    await trx
      .deleteFrom(table)
      .where((eb) => eb.and(key))
      .execute();
  }
}

/** The list and the bell are judged apart, so that muting on one device never undoes a move on another. */
async function merge(trx: Trx, key: EntryKey, change: Partial<LibraryChange>, at: number): Promise<void> {
  const entry = await findEntry(trx, key);
  const stamps = await readChoiceStamps(trx, key);
  const beats = (stamp: number): boolean => change.updatedAt === undefined || at >= stamp;
  const status = beats(Math.max(stamps.listChosenAt, entry?.updatedAt ?? 0)) ? change.status : undefined;
  const notify = beats(stamps.bellChosenAt) ? change.notify : undefined;
  if (status === undefined && notify === undefined) return;

  const list = status === undefined ? entry?.status : status;
  if (list) await storeEntry(trx, key, { status: list, notify }, at);
  else if (status === null) await removeEntry(trx, key);
  if (status !== undefined) stamps.listChosenAt = at;
  if (notify !== undefined || status === null) stamps.bellChosenAt = Math.max(stamps.bellChosenAt, at);
  await trx
    .insertInto('libraryChoiceStamps')
    .values({ ...key, ...stamps })
    .onConflict((conflict) => conflict.columns(['userId', 'titleId']).doUpdateSet(stamps))
    .execute();
}

/** The newest choice wins. One without a stamp was made just now. */
export async function changeEntry(
  context: ServerContext,
  key: EntryKey,
  change: Partial<LibraryChange>,
): Promise<LibraryEntry | null> {
  const { userId, titleId } = key;
  const title = context.db.selectFrom('titles').select('id').where('id', '=', titleId);
  if (!(await title.executeTakeFirst())) return change.status === null ? null : notFound('title');
  // First, so that a move which was still pending cannot undo this choice afterwards. It is dated
  // no later than the choice, which would otherwise lose to it.
  const chosenAt = Math.min(change.updatedAt ? Date.parse(change.updatedAt) : Infinity, context.now());
  await settleFinishedTitles(context, userId, chosenAt);
  await commitFor(context, userId, (trx) => merge(trx, key, change, chosenAt));
  context.realtime.toUsers(userId, libraryChanged, { titleId });
  return (await listEntries(context, userId, titleId))[0] ?? null;
}
