import { closeSocketsOf } from '@/server/accounts/sessions';
import { announceAccount, lockUser } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import type { Db, Trx } from '@/server/db/schema';
import { removeFilesAfterCommit, removeFilesNow } from '@/server/storage/remove-files';
import { notFound, RefusalError } from '@/types/refusal';
import { contentRemoved, type ReportOutcome, type Verdict } from '@/types/reports';
import { tellStaff } from './queue';
import type { Removal } from './reportable';
import { suspend } from './suspensions';
import type { ReportRow } from './tables';
import { removeTarget } from './targets';

interface Effects {
  removal?: Removal;
  fileKeys: (string | null)[];
}

async function loadReport(db: Db, id: string): Promise<ReportRow> {
  const report = await db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
  return report ?? notFound('report');
}

async function applyVerdict(
  context: ServerContext,
  trx: Trx,
  report: ReportRow,
  { action, alsoRemove }: Verdict,
  resolution: Pick<ReportRow, 'state' | 'reviewerId'>,
): Promise<Effects> {
  const removes = action === 'remove' || (action === 'suspend' && alsoRemove === true);
  if (action === 'suspend') await suspend(context, trx, report.authorId, report.reason);
  const removal = removes ? await removeTarget(context, trx, report) : undefined;

  // A removal answers every report of that content. Reports of a user may be about different things.
  const settled =
    removes && report.targetType !== 'user'
      ? { targetId: report.targetId, targetType: report.targetType, state: report.state }
      : { id: report.id };
  const snapshots = await trx
    .updateTable('reports')
    .set({ ...resolution, action, resolvedAt: context.now(), snapshotText: null })
    .where((eb) => eb.and(settled))
    .returning(['id', 'snapshotKey'])
    .execute();
  for (const { id } of snapshots.filter(({ snapshotKey }) => snapshotKey !== null))
    await trx.updateTable('reports').set({ snapshotKey: null }).where('id', '=', id).execute();

  const fileKeys = [...(removal?.mediaKeys ?? []), ...snapshots.map(({ snapshotKey }) => snapshotKey)];
  await removeFilesAfterCommit(context, trx, fileKeys);
  return { removal, fileKeys };
}

async function announceRemoval(context: ServerContext, report: ReportRow, removal: Removal): Promise<void> {
  const target = { targetType: report.targetType, targetId: report.targetId };
  if (removal.audience === 'everyone') context.realtime.toEveryone(contentRemoved, target);
  else context.realtime.toUsers(removal.audience, contentRemoved, target);
  if (report.targetType === 'user') await announceAccount(context, report.authorId);
}

/** Repeating a verdict changes nothing; a different one on a resolved report is refused. */
export async function resolveReport(
  context: ServerContext,
  reviewerId: string,
  id: string,
  verdict: Verdict,
): Promise<ReportOutcome> {
  const { action } = verdict;
  const report = await loadReport(context.db, id);
  if (action === 'suspend' && report.authorId === reviewerId)
    throw new RefusalError('forbidden', 'You cannot suspend yourself.');
  const state = action === 'dismiss' ? 'dismissed' : 'actioned';

  const effects = await context.db.transaction().execute(async (trx) => {
    // Verdicts on one author take turns, so two reports of the same content cannot deadlock.
    if (!(await lockUser(trx, report.authorId))) notFound('report');
    const current = await loadReport(trx, id);
    if (current.action === action) return undefined;
    if (current.state !== 'open')
      throw new RefusalError('conflict', `That report was already ${current.state}.`);
    if (action === 'remove' && current.targetType === 'user' && current.snapshotKey === null)
      throw new RefusalError(
        'invalid',
        'This user has no picture to remove. Suspend them, or dismiss the report.',
      );
    return applyVerdict(context, trx, current, verdict, { state, reviewerId });
  });
  if (effects) {
    if (action === 'suspend') {
      for (const feature of context.features) await feature.onSuspended?.(context, report.authorId);
      closeSocketsOf(context, report.authorId);
    }
    await removeFilesNow(context, effects.fileKeys);
    if (effects.removal) await announceRemoval(context, report, effects.removal);
    tellStaff(context);
  }
  return { id, state };
}
