import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import { inputArgs, runTool } from '@/server/media/ffmpeg';
import { ladderFor, MAX_KBPS } from '@/server/media/ladder';
import { probe, shownSize, statedDuration, tracksOf } from '@/server/media/probe';
import { notFound, RefusalError } from '@/types/refusal';

const FOLDER = 'trailers';
const MAX_MINUTES = 10;
const MP4_FOR_EVERY_PLAYER =
  '-c:v libx264 -preset veryfast -pix_fmt yuv420p -c:a aac -b:a 128k -ac 2 -map_metadata -1 -map_chapters -1 -movflags +faststart';

/** Returns whether the title had a trailer of ours, whose file is removed. */
export async function setTrailerKey(
  context: ServerContext,
  titleId: string,
  trailerKey: string | null,
): Promise<boolean> {
  const earlierKey = await context.db.transaction().execute(async (trx) => {
    const query = trx.selectFrom('titles').select('trailerKey').where('id', '=', titleId);
    const title = (await locked(trx, query).executeTakeFirst()) ?? notFound('title');
    await trx.updateTable('titles').set({ trailerKey }).where('id', '=', titleId).execute();
    return title.trailerKey;
  });
  if (earlierKey) await context.media.remove(earlierKey);
  return earlierKey !== null;
}

/** `sourceArgs` give ffmpeg its inputs and filters. A failure leaves the earlier trailer as it was. */
export async function encodeTrailer(
  context: ServerContext,
  titleId: string,
  sourceArgs: string[],
  signal?: AbortSignal,
): Promise<void> {
  const key = `${FOLDER}/${randomUUID()}.mp4`;
  await mkdir(context.media.pathOf(FOLDER), { recursive: true });
  try {
    const output = `file:${context.media.pathOf(key)}`;
    await runTool('ffmpeg', [...sourceArgs, ...MP4_FOR_EVERY_PLAYER.split(' '), output], { signal });
  } catch (error) {
    await context.media.remove(key);
    throw error;
  }
  await setTrailerKey(context, titleId, key);
}

/** Checks an operator's video, and returns the arguments that bring it within 720p. */
export async function trailerSourceArgs(file: string): Promise<string[]> {
  const source = await probe(file);
  const [video] = tracksOf(source, 'video');
  if (!video) throw new RefusalError('unsupported_media', 'The file has no video.');
  if ((statedDuration(source, video) ?? 0) > MAX_MINUTES * 60)
    throw new RefusalError('too_large', `A trailer may last up to ${MAX_MINUTES} minutes.`);
  const { quality, width, height } = ladderFor(shownSize(video)).find((rung) => rung.quality !== '1080')!;
  return [
    ...inputArgs(file),
    ...`-map 0:${video.index} -map 0:a:0? -vf scale=${width}:${height},setsar=1 -vsync vfr -crf 22`.split(
      ' ',
    ),
    ...`-maxrate ${MAX_KBPS[quality]}k -bufsize ${MAX_KBPS[quality] * 2}k`.split(' '),
  ];
}
