import type { ServerContext } from '@/server/context';
import { prepareMedia } from '@/server/media/ingest';
import { publishEpisodes } from '@/server/media/publish';
import { addTitle } from './rows';

/** A new title whose episode 1 is this video. */
export async function addCuttableEpisode(context: ServerContext, file: string, titleFields = {}) {
  const title = await addTitle(context.db, titleFields);
  const media = await prepareMedia(context, { file, audio: 'sub', preset: 'veryfast' });
  await publishEpisodes(context, title.id, [{ number: 1, media }]);
  const episode = await context.db
    .selectFrom('episodes')
    .selectAll()
    .where('titleId', '=', title.id)
    .executeTakeFirstOrThrow();
  return { ...episode, title, media };
}
