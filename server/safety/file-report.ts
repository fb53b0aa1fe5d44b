import { randomUUID } from 'node:crypto';
import { TARGET_NAMES } from '@/rules/report-wording';
import { lockUser } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { notFound, RefusalError } from '@/types/refusal';
import type { Complaint, ReportOutcome, ReportTarget } from '@/types/reports';
import { tellStaff } from './queue';
import { keepSnapshot } from './snapshots';
import { readTarget } from './targets';

export async function fileReport(
  context: ServerContext,
  reporterId: string,
  { reason, note, ...target }: ReportTarget & Complaint,
): Promise<ReportOutcome> {
  if (target.targetId === reporterId) throw new RefusalError('invalid', 'You cannot report yourself.');
  const content = await readTarget(context, reporterId, target);
  const snapshotKey = await keepSnapshot(context, content);
  const outcome = { id: randomUUID(), state: 'open' as const };
  try {
    await context.db.transaction().execute(async (trx) => {
      // No new copy may be made of what a deleted account said.
      if (!(await lockUser(trx, content.authorId))) notFound(TARGET_NAMES[target.targetType]);
      await trx
        .insertInto('reports')
        .values({
          ...outcome,
          ...target,
          reporterId,
          authorId: content.authorId,
          reason,
          note: note || null,
          snapshotText: content.text,
          snapshotKey,
          createdAt: context.now(),
        })
        .execute();
    });
  } catch (error) {
    if (snapshotKey !== null) await context.media.remove(snapshotKey);
    throw error;
  }
  tellStaff(context);
  return outcome;
}
