import { existsSync } from 'node:fs';
import type { ServerContext } from '@/server/context';
import type { Feature } from '@/server/feature';
import { loadPlayback } from '@/server/media/playback';
import { videoStem, type PreparedMedia } from '@/server/media/prepared-media';
import type { Audio, Quality } from '@/types/common';
import { downloadEndpoint, type DownloadOffer } from '@/types/downloads';
import { notFound } from '@/types/refusal';
import { packageOf } from './packages';

async function offerDownload(
  context: ServerContext,
  episodeId: string,
  wanted: { quality: Quality; audio: Audio },
): Promise<DownloadOffer> {
  const { titleId, number, subtitleTracks } = await loadPlayback(context, episodeId);
  const released = await context.db
    .selectFrom('episodeMedia')
    .select(['audio', 'prepared'])
    .where((eb) => eb.and({ titleId, number }))
    .where('heldUntil', 'is', null)
    .execute();
  const { audio, prepared } =
    released.find((row) => row.audio === wanted.audio) ?? released[0] ?? notFound('video');
  const { folderKey, rungs, audios }: PreparedMedia = JSON.parse(prepared);
  const distance = (quality: string): number => Math.abs(Number(quality) - (Number(wanted.quality) || 720));
  const rung = rungs.reduce((best, other) =>
    distance(other.quality) < distance(best.quality) ? other : best,
  );
  const stems = [videoStem(rung), ...audios.filter((sound) => sound.audio === audio).map(({ stem }) => stem)];
  // A silent source has no sound file.
  const renditions = stems
    .map((stem) => `${folderKey}/${stem}.mp4`)
    .filter((key) => existsSync(context.media.pathOf(key)));
  const { key, ...manifest } = await packageOf(context, renditions);
  return { ...manifest, url: context.media.urlOf(key), quality: rung.quality, audio, subtitleTracks };
}

export const downloadsFeature: Feature = {
  routes(router, context) {
    router.handle(downloadEndpoint, ({ params, query }) => offerDownload(context, params.id, query));
  },
};
