import { HOUR_MS, toInstant } from '@/rules/time';
import { loadTitleSummaries } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import type { Quality } from '@/types/common';
import type { EpisodePlayback, Stream } from '@/types/episodes';
import { notFound } from '@/types/refusal';
import { toEpisodeSummary } from './episode-summaries';
import { masterName } from './prepared-media';
import { loadReleasedMedia, subtitleFilesOf } from './released-media';

const URL_LIFETIME_MS = 12 * HOUR_MS;

export async function loadPlayback(context: ServerContext, episodeId: string): Promise<EpisodePlayback> {
  const { db, media } = context;
  const episode =
    (await db.selectFrom('episodes').selectAll().where('id', '=', episodeId).executeTakeFirst()) ??
    notFound('episode');
  const { titleId, number } = episode;
  const [titles, next, released] = await Promise.all([
    loadTitleSummaries(context, [titleId]),
    db
      .selectFrom('episodes')
      .selectAll()
      .where('titleId', '=', titleId)
      .where('number', '>', number)
      .orderBy('number')
      .limit(1)
      .executeTakeFirst(),
    loadReleasedMedia(db, episodeId),
  ]);

  const urlOf = (key: string): string => media.urlOf(key, { wholeFolder: true, lifetimeMs: URL_LIFETIME_MS });
  const streams: Stream[] = [];
  for (const { audio, folderKey, rungs, audios } of released) {
    const qualities: Quality[] = ['auto', ...rungs.map((rung) => rung.quality)];
    for (const sound of audios.filter((one) => one.audio === audio)) {
      for (const quality of qualities)
        streams.push({ audio, quality, url: urlOf(`${folderKey}/${masterName(sound, quality)}`) });
    }
  }
  return {
    ...toEpisodeSummary(episode),
    title: titles.get(titleId) ?? notFound('title'),
    next: next ? toEpisodeSummary(next) : null,
    streams,
    subtitleTracks: subtitleFilesOf(released).map(({ key, ...track }) => ({ ...track, url: urlOf(key) })),
    urlsExpireAt: toInstant(context.now() + URL_LIFETIME_MS / 2),
  };
}
