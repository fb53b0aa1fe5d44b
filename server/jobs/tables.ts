import { defaulting, primary, required } from '@/server/db/columns';
import type { Db } from '@/server/db/schema';

export interface JobRow {
  id: string;
  kind: string;
  payload: string;
  /** When it is next due. Taking a job moves this to the end of the lease. */
  runAt: number;
  leaseId: string | null;
  attempts: number;
}

declare module '@/server/db/schema' {
  interface Tables {
    jobs: JobRow;
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('runAt', 'bigint', required)
    .addColumn('leaseId', 'text')
    .addColumn('attempts', 'integer', defaulting(0))
    .execute();
  await db.schema.createIndex('jobsByRunAt').on('jobs').column('runAt').execute();
}
