import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import type { Job } from '@/server/jobs/job';
import { EPISODES_FOLDER } from './prepared-media';

export const UPLOADS_FOLDER = 'episode-uploads';
/** Longer than any encode, since add-folder publishes a title only when all of it is ready. */
const ABANDONED_AFTER_MS = 7 * DAY_MS;

export async function removeIfUnused(context: ServerContext, folderKey: string): Promise<void> {
  const user = await context.db
    .selectFrom('episodeMedia')
    .select('titleId')
    .where('folderKey', '=', folderKey)
    .limit(1)
    .executeTakeFirst();
  if (!user) await context.media.remove(folderKey);
}

export const removeReplacedMedia: Job<string> = { kind: 'remove-replaced-media', run: removeIfUnused };

/** Clears what a killed ingest or upload left on disk. */
export const sweepAbandonedMedia: Job<null> = {
  kind: 'sweep-abandoned-media',
  everyMs: 6 * HOUR_MS,
  async run(context) {
    const cutOff = context.now() - ABANDONED_AFTER_MS;
    for (const parent of [EPISODES_FOLDER, UPLOADS_FOLDER]) {
      const path = context.media.pathOf(parent);
      const names = await readdir(path).catch(() => []);
      for (const name of names.filter((one) => /^[\da-f-]{36}$/.test(one))) {
        const found = await stat(join(path, name)).catch(() => undefined);
        if (found && found.mtimeMs < cutOff) await removeIfUnused(context, `${parent}/${name}`);
      }
    }
    await context.db.deleteFrom('episodeUploads').where('createdAt', '<', cutOff).execute();
  },
};
