import { belongsTo, primary, required } from '@/server/db/columns';
import type { Db } from '@/server/db/schema';
import type { CallKind } from '@/types/calls';

/** A call that is ringing or under way. The row goes when it ends, so no history is kept. */
export interface CallRow {
  id: string;
  callerId: string;
  calleeId: string;
  kind: CallKind;
  callerSessionId: string;
  /** The sign-in that answered; null while it rings. */
  calleeSessionId: string | null;
  /** Each a `CallSide`. */
  callerSide: string;
  calleeSide: string;
  ringsUntil: number;
  /** When a check first found one of the two without a socket. */
  absentSince: number | null;
}

declare module '@/server/db/schema' {
  interface Tables {
    calls: CallRow;
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('calls')
    .addColumn('id', 'text', primary)
    .addColumn('callerId', 'text', belongsTo('users'))
    .addColumn('calleeId', 'text', belongsTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('callerSessionId', 'text', required)
    .addColumn('calleeSessionId', 'text')
    .addColumn('callerSide', 'text', required)
    .addColumn('calleeSide', 'text', required)
    .addColumn('ringsUntil', 'bigint', required)
    .addColumn('absentSince', 'bigint')
    .execute();
  await db.schema.createIndex('callsByCaller').on('calls').column('callerId').execute();
  await db.schema.createIndex('callsByCallee').on('calls').column('calleeId').execute();
}
