import { randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import type { ServerContext } from '@/server/context';
import { inputArgs, runTool } from '@/server/media/ffmpeg';
import { MAX_KBPS } from '@/server/media/ladder';
import { videoStem, type PreparedMedia, type Rung } from '@/server/media/prepared-media';
import { probe, ratioOf, tracksOf } from '@/server/media/probe';
import { RefusalError } from '@/types/refusal';
import { filesOf } from './reel-files';
import type { ReelRow } from './tables';

/** An episode's length is rounded, so its picture may end this long before a reel does. */
const PADDED_SEC = 1;
const MAX_FPS = 30;
const POSTER_WIDTH = 480;

export type Cut = Pick<ReelRow, 'id' | 'episodeId' | 'startSec' | 'endSec'>;

interface Renditions {
  rung: Rung;
  video: string;
  /** Missing for a silent episode. */
  sound?: string;
}

const words = (text: string): string[] => text.split(' ');

/** The best released picture up to 720p, with the original sound, or else the dub's. */
async function renditionsOf({ db, media }: ServerContext, episodeId: string): Promise<Renditions> {
  const row = await db
    .selectFrom('episodes')
    .innerJoin('episodeMedia as stored', (join) =>
      join.onRef('stored.titleId', '=', 'episodes.titleId').onRef('stored.number', '=', 'episodes.number'),
    )
    .select(['stored.audio', 'stored.prepared'])
    .where('episodes.id', '=', episodeId)
    .where('stored.heldUntil', 'is', null)
    .orderBy('stored.audio', 'desc')
    .executeTakeFirst();
  const prepared: PreparedMedia | undefined = row && JSON.parse(row.prepared);
  const rung = prepared?.rungs.find(({ quality }) => quality !== '1080');
  if (!prepared || !rung) throw new RefusalError('not_found', 'The episode has no video.');
  const pathOf = (stem: string): string => media.pathOf(`${prepared.folderKey}/${stem}.mp4`);
  const sound = prepared.audios
    .filter(({ audio }) => audio === row?.audio)
    .map(({ stem }) => pathOf(stem))
    .find((path) => existsSync(path));
  return { rung, video: pathOf(videoStem(rung)), sound };
}

async function clipArgs({ rung, video, sound }: Renditions, { startSec, endSec }: Cut): Promise<string[]> {
  const [picture] = tracksOf(await probe(video), 'video');
  const fps = Math.min(MAX_FPS, Math.max(1, ratioOf(picture?.avg_frame_rate) ?? MAX_FPS));
  const kbps = MAX_KBPS[rung.quality];
  return [
    // Decoding starts at the key frame before, and `fps` keeps the frame that is on screen at the start.
    ...words(`-noaccurate_seek -ss ${startSec}`),
    ...inputArgs(video),
    ...(sound ? ['-ss', String(startSec), ...inputArgs(sound)] : []),
    ...words(`-map 0:v -vf fps=${fps}:start_time=0,tpad=stop_mode=clone:stop_duration=${PADDED_SEC}`),
    ...words(`-c:v libx264 -preset superfast -crf 23 -maxrate ${kbps}k -bufsize ${kbps * 2}k`),
    ...(sound ? words('-map 1:a -af apad -c:a aac -b:a 128k') : []),
    ...words(`-t ${endSec - startSec} -map_metadata -1 -movflags +faststart`),
  ];
}

/** ffmpeg can end well and still leave a short file. */
async function checkClip(path: string, lengthSec: number): Promise<void> {
  const [picture] = tracksOf(await probe(path), 'video');
  if (Math.abs(Number(picture?.duration) - lengthSec) <= 0.5) return;
  throw new RefusalError('unsupported_media', 'The clip did not come out at its full length.');
}

/** Writes the reel's video and poster, each whole or not at all. */
export async function cutClip(context: ServerContext, cut: Cut, signal?: AbortSignal): Promise<void> {
  const { media } = context;
  const args = await clipArgs(await renditionsOf(context, cut.episodeId), cut);
  const files = filesOf(cut);
  const draftKey = `${files.folder}/${randomUUID()}`;
  const cwd = media.pathOf(draftKey);
  await mkdir(cwd, { recursive: true });
  try {
    const [clip, poster] = [`${cwd}/clip.mp4`, `${cwd}/poster.jpg`];
    await runTool('ffmpeg', [...args, clip], { signal });
    await checkClip(clip, cut.endSec - cut.startSec);
    const still = words(`-frames:v 1 -vf scale=${POSTER_WIDTH}:-2 -q:v 4 -update 1`);
    await runTool('ffmpeg', [...inputArgs(clip), ...still, poster], { signal });
    await media.write(files.video, await readFile(clip));
    await media.write(files.poster, await readFile(poster));
  } finally {
    await media.remove(draftKey);
  }
}
