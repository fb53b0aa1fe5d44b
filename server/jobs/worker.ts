import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { HOUR_MS, SECOND_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { enqueue, jobBell, type AnyJob } from './job';
import type { JobRow } from './tables';

const POLL_MS = 200;
const LEASE_MS = 15 * SECOND_MS;
const LANES = [
  { heavy: false, slots: 8 },
  { heavy: true, slots: 2 },
];

export interface Worker {
  /** Resolves when no job is due or running here. */
  settle(): Promise<void>;
  stop(): Promise<void>;
}

async function runLeased(
  context: ServerContext,
  job: AnyJob,
  row: JobRow,
  signal: AbortSignal,
): Promise<void> {
  const { db, log, now } = context;
  const update = (values: Partial<JobRow>): Promise<unknown> =>
    db.updateTable('jobs').set(values).where('id', '=', row.id).where('leaseId', '=', row.leaseId).execute();
  const finish = (): Promise<unknown> =>
    job.everyMs
      ? update({ runAt: now() + job.everyMs, leaseId: null, attempts: 0 })
      : db.deleteFrom('jobs').where('id', '=', row.id).where('leaseId', '=', row.leaseId).execute();
  const heartbeat = setInterval(
    () => void update({ runAt: now() + LEASE_MS }).catch(() => undefined),
    LEASE_MS / 3,
  );
  const payload: unknown = JSON.parse(row.payload);
  try {
    await job.run(context, payload, signal);
    await finish();
  } catch (error) {
    if (signal.aborted)
      return void (await update({ runAt: now(), leaseId: null, attempts: row.attempts - 1 }));
    log.warn({ err: error, kind: job.kind, attempts: row.attempts }, 'A job failed');
    if (row.attempts < (job.maxAttempts ?? Infinity)) {
      await update({ runAt: now() + Math.min(HOUR_MS, SECOND_MS * 2 ** (row.attempts - 1)), leaseId: null });
    } else {
      await job.giveUp?.(context, payload, error);
      await finish();
    }
  } finally {
    clearInterval(heartbeat);
  }
}

export async function startWorker(context: ServerContext): Promise<Worker> {
  const { db, log, now } = context;
  const jobs = context.features.flatMap((feature) => feature.jobs ?? []);
  const lanes = LANES.map(({ heavy, slots }) => ({
    slots,
    jobs: new Map(jobs.filter((job) => Boolean(job.heavy) === heavy).map((job) => [job.kind, job])),
    running: new Map<string, Promise<void>>(),
  })).filter((lane) => lane.jobs.size > 0);
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const report = (err: unknown): void => log.warn({ err }, 'The job table could not be reached');
  const allRunning = (): Promise<void>[] => lanes.flatMap((lane) => [...lane.running.values()]);

  async function fill(lane: (typeof lanes)[number]): Promise<void> {
    const due = await db
      .selectFrom('jobs')
      .select(['id', 'runAt'])
      .where('runAt', '<=', now())
      .where('kind', 'in', [...lane.jobs.keys()])
      .orderBy('runAt')
      .limit(lane.slots)
      .execute();
    for (const { id, runAt } of due) {
      if (shutdown.signal.aborted || lane.running.size >= lane.slots) return;
      if (lane.running.has(id)) continue;
      // Matching on runAt lets exactly one server win the job.
      const row = await db
        .updateTable('jobs')
        .set((eb) => ({ runAt: now() + LEASE_MS, leaseId: randomUUID(), attempts: eb('attempts', '+', 1) }))
        .where('id', '=', id)
        .where('runAt', '=', runAt)
        .returningAll()
        .executeTakeFirst();
      const job = row && lane.jobs.get(row.kind);
      if (!row || !job) continue;
      const run = runLeased(context, job, row, shutdown.signal).catch(report);
      lane.running.set(
        id,
        run.finally(() => lane.running.delete(id) && ring()),
      );
    }
  }

  let looking = Promise.resolve();
  let nextLook: Promise<void> | undefined;
  /** At most one look runs and one waits, however often the bell rings. */
  function look(): Promise<void> {
    nextLook ??= looking = looking.then(async () => {
      nextLook = undefined;
      for (const lane of lanes) if (!shutdown.signal.aborted) await fill(lane).catch(report);
    });
    return nextLook;
  }
  const ring = (): unknown => setImmediate(look);

  for (const job of jobs) if (job.everyMs) await enqueue(context, db, job, null, { key: 'recurring' });
  jobBell(context).ring = ring;
  const poll = setInterval(look, POLL_MS);

  return {
    async settle() {
      for (await look(); allRunning().length > 0; await look()) await Promise.all(allRunning());
    },
    async stop() {
      clearInterval(poll);
      shutdown.abort();
      await looking;
      await Promise.all(allRunning());
    },
  };
}
