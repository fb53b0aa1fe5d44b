import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { ServerContext } from '@/server/context';
import { videoStem } from '@/server/media/prepared-media';
import { loadReleasedMedia, subtitleFilesOf, type ReleasedMedia } from '@/server/media/released-media';
import type { DownloadChoice, DownloadOffer, HashedFile } from '@/types/downloads';
import { notFound } from '@/types/refusal';
import { packageOf } from './packages';

const QUALITY_FOR_AUTO = 720;

type Renditions = Pick<DownloadOffer, 'quality' | 'audio' | 'bytes'> & { keys: string[] };

/** The picture of the nearest quality, and the wanted sound or else the one that there is. */
function chooseRenditions(
  { media }: ServerContext,
  released: ReleasedMedia[],
  wanted: DownloadChoice,
): Renditions | undefined {
  const chosen = released.find(({ audio }) => audio === wanted.audio) ?? released[0];
  if (!chosen) return undefined;
  const { audio, folderKey, rungs, audios } = chosen;
  const distance = (quality: string): number =>
    Math.abs(Number(quality) - (Number(wanted.quality) || QUALITY_FOR_AUTO));
  const rung = rungs.reduce((best, other) =>
    distance(other.quality) < distance(best.quality) ? other : best,
  );
  const sizeOf = (key: string): number => statSync(media.pathOf(key), { throwIfNoEntry: false })?.size ?? 0;
  const picture = `${folderKey}/${videoStem(rung)}.mp4`;
  if (sizeOf(picture) === 0) return undefined;
  const sounds = audios
    .filter((sound) => sound.audio === audio)
    .map(({ stem }) => `${folderKey}/${stem}.mp4`);
  // A silent source has no sound file.
  const keys = [picture, ...sounds.filter(sizeOf)];
  return { keys, audio, quality: rung.quality, bytes: keys.reduce((sum, key) => sum + sizeOf(key), 0) };
}

async function hashedFile({ media }: ServerContext, key: string): Promise<HashedFile> {
  const content = await readFile(media.pathOf(key));
  return { url: media.urlOf(key), sha256: createHash('sha256').update(content).digest('hex') };
}

export async function offerDownload(
  context: ServerContext,
  episodeId: string,
  wanted: DownloadChoice,
): Promise<DownloadOffer> {
  const { coverKey } =
    (await context.db
      .selectFrom('episodes')
      .innerJoin('titles', 'titles.id', 'episodes.titleId')
      .select('titles.coverKey')
      .where('episodes.id', '=', episodeId)
      .executeTakeFirst()) ?? notFound('episode');
  const released = await loadReleasedMedia(context.db, episodeId);
  const { keys, quality, audio } = chooseRenditions(context, released, wanted) ?? notFound('video');
  const { key, ...manifest } = await packageOf(context, keys);
  const subtitleTracks = await Promise.all(
    subtitleFilesOf(released).map(async (track) => ({ ...track, ...(await hashedFile(context, track.key)) })),
  );
  // A cover that has gone from the disk must not cost the episode.
  const cover = coverKey ? await hashedFile(context, coverKey).catch(() => null) : null;
  return { ...manifest, url: context.media.urlOf(key), quality, audio, subtitleTracks, cover };
}

/** Nothing is remuxed: a download is its renditions, less a little of their framing. Unknown ids are left out. */
export async function estimateSizes(
  context: ServerContext,
  episodeIds: string[],
  wanted: DownloadChoice,
): Promise<{ episodeId: string; bytes: number }[]> {
  const sizes = [];
  for (const episodeId of episodeIds) {
    const renditions = chooseRenditions(context, await loadReleasedMedia(context.db, episodeId), wanted);
    if (renditions) sizes.push({ episodeId, bytes: renditions.bytes });
  }
  return sizes;
}
