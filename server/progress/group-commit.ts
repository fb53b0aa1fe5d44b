import { perContext, type ServerContext } from '@/server/context';
import { isPostgres } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';

const MAX_GROUP = 200;

/** Does the same work for several callers at once, and answers each in the same order. */
export type Step<Input, Result> = (context: ServerContext, trx: Trx, inputs: Input[]) => Promise<Result[]>;

interface Waiting {
  userId: string;
  step: Step<never, unknown>;
  input: unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const queues = perContext(() => ({ waiting: [] as Waiting[], draining: false }));

async function commit(context: ServerContext, group: Waiting[]): Promise<void> {
  const results = await context.db.transaction().execute(async (trx) => {
    if (isPostgres(trx)) {
      // Other servers may hold the same viewers; taking the locks in one order avoids deadlock.
      const userIds = [...new Set(group.map(({ userId }) => userId))];
      await trx
        .selectFrom('users')
        .select('id')
        .where('id', 'in', userIds)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    }
    const done: unknown[] = [];
    // Neighbours with the same step run together, which keeps the order of arrival.
    while (done.length < group.length) {
      const { step } = group[done.length]!;
      const inputs: unknown[] = [];
      for (let at = done.length; group[at]?.step === step; at++) inputs.push(group[at]!.input);
      done.push(...(await step(context, trx, inputs as never[])));
    }
    return done;
  });
  group.forEach(({ resolve }, index) => resolve(results[index]));
}

async function drain(context: ServerContext): Promise<void> {
  const queue = queues(context);
  while (queue.waiting.length > 0) {
    const group = queue.waiting.splice(0, MAX_GROUP);
    try {
      await commit(context, group);
    } catch (error) {
      // One failing write must not take its neighbours with it.
      if (group.length === 1) group[0]?.reject(error);
      else for (const alone of group) await commit(context, [alone]).catch(alone.reject);
    }
  }
  queue.draining = false;
}

/**
 * Runs `step` as the only writer of this viewer's progress and library, and resolves once it is on disk.
 * Calls that arrive together share a transaction, and so one flush. A step may be rolled back and run again.
 */
export function commitStep<Input, Result>(
  context: ServerContext,
  userId: string,
  step: Step<Input, Result>,
  input: Input,
): Promise<Result> {
  const queue = queues(context);
  if (!queue.draining) {
    queue.draining = true;
    setImmediate(() => void drain(context));
  }
  return new Promise((resolve, reject) => queue.waiting.push({ userId, step, input, resolve, reject }));
}

/** `commitStep`, for work that is not shared. */
export function commitFor<Result>(
  context: ServerContext,
  userId: string,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  return commitStep(context, userId, async (_context, trx) => [await work(trx)], undefined);
}
