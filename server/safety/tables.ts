import { belongsTo, pointsAt, primary, required } from '@/server/db/columns';
import type { Db } from '@/server/db/schema';
import type { ReportOutcome, ReportReason, ReportTarget, Verdict } from '@/types/reports';

export interface ReportRow extends ReportTarget, ReportOutcome {
  /** A report stays in the queue when its reporter leaves. */
  reporterId: string | null;
  authorId: string;
  reason: ReportReason;
  note: string | null;
  snapshotText: string | null;
  snapshotKey: string | null;
  action: Verdict['action'] | null;
  reviewerId: string | null;
  createdAt: number;
  resolvedAt: number | null;
}

declare module '@/server/db/schema' {
  interface Tables {
    reports: ReportRow;
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', primary)
    .addColumn('reporterId', 'text', pointsAt('users'))
    .addColumn('authorId', 'text', belongsTo('users'))
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text')
    .addColumn('snapshotText', 'text')
    .addColumn('snapshotKey', 'text')
    .addColumn('state', 'text', required)
    .addColumn('action', 'text')
    .addColumn('reviewerId', 'text', pointsAt('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('resolvedAt', 'bigint')
    .execute();
  const indexes = {
    reportsByState: ['state', 'createdAt', 'id'],
    reportsByTarget: ['targetId', 'state'],
    reportsByAuthor: ['authorId'],
    reportsByReporter: ['reporterId'],
    reportsByReviewer: ['reviewerId'],
  };
  for (const [name, columns] of Object.entries(indexes))
    await db.schema.createIndex(name).on('reports').columns(columns).execute();

  await db.schema.alterTable('users').addColumn('suspendedAt', 'bigint').execute();
  await db.schema.alterTable('users').addColumn('suspendedFor', 'text').execute();
  await db.schema.createIndex('usersBySuspension').on('users').columns(['suspendedAt', 'id']).execute();
}
