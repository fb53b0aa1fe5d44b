import type { ServerContext } from '@/server/context';
import type { Db } from '@/server/db/schema';
import { enqueue, type Job } from '@/server/jobs/job';

export const removeFilesJob: Job<string[]> = {
  kind: 'remove-files',
  async run({ media }, keys) {
    for (const key of keys) await media.remove(key);
  },
};

/** Pass the transaction that forgets the files, so that they go exactly when it commits. */
export async function removeFilesAfterCommit(
  context: ServerContext,
  db: Db,
  keys: (string | null | undefined)[],
): Promise<void> {
  const present = keys.filter((key) => typeof key === 'string');
  if (present.length > 0) await enqueue(context, db, removeFilesJob, present);
}

/** For after that commit, where the files must be gone before the answer. The job covers a crash or a failure. */
export async function removeFilesNow({ media, log }: ServerContext, keys: (string | null)[]): Promise<void> {
  for (const key of keys.filter((one) => one !== null))
    await media.remove(key).catch((err) => log.warn({ err }, 'A file could not be removed'));
}
