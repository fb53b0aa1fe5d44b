import { expect, test } from 'vitest';
import { enqueue } from '@/server/jobs/job';
import { startTestServer } from '@/tests/support/server';

test('a job outlives a restart, is retried after a failure, and goes with a rolled-back cause', async () => {
  const runs: string[] = [];
  const job = {
    kind: 'fails-once',
    async run(_context, payload) {
      if (runs.push(payload) === 1) throw new Error('The first try fails.');
    },
  };
  const first = await startTestServer({ LOG_LEVEL: 'silent' }, []);
  await enqueue(first.context, first.db, job, 'kept');
  const rolledBack = first.db.transaction().execute(async (trx) => {
    await enqueue(first.context, trx, job, 'dropped');
    throw new Error('Rolled back');
  });
  await expect(rolledBack).rejects.toThrow('Rolled back');
  await first.close();

  const second = await startTestServer(first.settings, [{ jobs: [job] }]);
  await expect.poll(() => second.db.selectFrom('jobs').selectAll().execute()).toEqual([]);
  await second.close();
  expect(runs).toEqual(['kept', 'kept']);
});
