import { perContext, type ServerContext } from '@/server/context';
import { isPostgres } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';

const MAX_GROUP = 200;

interface Waiting {
  userId: string;
  work(trx: Trx): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const queues = perContext(() => ({ waiting: [] as Waiting[], draining: false }));

async function commit({ db }: ServerContext, group: Waiting[]): Promise<void> {
  const results = await db.transaction().execute(async (trx) => {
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
    for (const { work } of group) done.push(await work(trx));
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
 * Runs `work` as the only writer of this viewer's progress and library, and resolves once it is on disk.
 * Calls that arrive together share a transaction, and so one flush. `work` may be rolled back and run again.
 */
export function commitFor<Result>(
  context: ServerContext,
  userId: string,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const queue = queues(context);
  if (!queue.draining) {
    queue.draining = true;
    setImmediate(() => void drain(context));
  }
  return new Promise((resolve, reject) => queue.waiting.push({ userId, work, resolve, reject }));
}
