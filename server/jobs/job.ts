import { randomUUID } from 'node:crypto';
import { perContext, type ServerContext } from '@/server/context';
import type { Db } from '@/server/db/schema';

/** Work that survives a crash. It runs at least once, so `run` must be safe to repeat. */
export interface Job<Payload> {
  kind: string;
  /** Heavy jobs (ffmpeg) have their own few slots, so that they never hold up an alert. */
  heavy?: boolean;
  /** Runs at start-up and then at this interval, on one server at a time. */
  everyMs?: number;
  /** Left out, the job is retried until it works. */
  maxAttempts?: number;
  /** `signal` aborts at shutdown; the job is then run again later. */
  run(context: ServerContext, payload: Payload, signal: AbortSignal): Promise<void>;
  /** Called when `maxAttempts` are spent. */
  giveUp?(context: ServerContext, payload: Payload, error: unknown): Promise<void>;
}

export type AnyJob = Job<unknown>;

/** Lets this process's worker start on a new job without waiting for its next look at the table. */
export const jobBell = perContext((): { ring?: () => void } => ({}));

/**
 * Pass the caller's transaction as `db`, so that the job exists exactly when its cause does.
 * A job with the same kind and `key` is replaced; if that one is running, it runs again.
 */
export async function enqueue<Payload>(
  context: ServerContext,
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  { runAt = context.now(), key = randomUUID() }: { runAt?: number; key?: string } = {},
): Promise<void> {
  const pending = { payload: JSON.stringify(payload ?? null), runAt, leaseId: null, attempts: 0 };
  await db
    .insertInto('jobs')
    .values({ id: `${job.kind}:${key}`, kind: job.kind, ...pending })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(pending))
    .execute();
  jobBell(context).ring?.();
}
