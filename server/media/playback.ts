import { HOUR_MS, toInstant } from '@/rules/time';
import { loadTitleSummaries } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import type { Quality } from '@/types/common';
import type { EpisodePlayback, Stream, SubtitleTrack } from '@/types/episodes';
import { notFound } from '@/types/refusal';
import { toEpisodeSummary } from './episode-summaries';
import { masterName, type PreparedMedia } from './prepared-media';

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
    db
      .selectFrom('episodeMedia')
      .select(['audio', 'prepared'])
      .where((eb) => eb.and({ titleId, number }))
      .where('heldUntil', 'is', null)
      .orderBy('audio', 'desc')
      .execute(),
  ]);

  const streams: Stream[] = [];
  const tracksByLabel = new Map<string, SubtitleTrack>();
  for (const { audio, prepared } of released) {
    const { folderKey, rungs, audios, subtitles } = JSON.parse(prepared) as PreparedMedia;
    const urlOf = (name: string): string =>
      media.urlOf(`${folderKey}/${name}`, { wholeFolder: true, lifetimeMs: URL_LIFETIME_MS });
    const qualities: Quality[] = ['auto', ...rungs.map((rung) => rung.quality)];
    for (const sound of audios.filter((one) => one.audio === audio)) {
      streams.push(
        ...qualities.map((quality) => ({ audio, quality, url: urlOf(masterName(sound, quality)) })),
      );
    }
    // The sub comes first, so its track wins where both files carry the same one.
    for (const { lang, label, stem } of subtitles) {
      if (!tracksByLabel.has(label)) tracksByLabel.set(label, { lang, label, url: urlOf(`${stem}.vtt`) });
    }
  }
  return {
    ...toEpisodeSummary(episode),
    title: titles.get(titleId) ?? notFound('title'),
    next: next ? toEpisodeSummary(next) : null,
    streams,
    subtitleTracks: [...tracksByLabel.values()],
    urlsExpireAt: toInstant(context.now() + URL_LIFETIME_MS / 2),
  };
}
