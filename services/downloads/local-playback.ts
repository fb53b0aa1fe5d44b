import { toInstant } from '@/rules/time';
import { sessionState } from '@/services/session';
import type { EpisodePlayback } from '@/types/episodes';
import { downloadsOf } from './account-downloads';
import { COVER_NAME, trackName } from './episode-files';

const TRACK_SCHEME = 'download:';

function currentDownloads(): ReturnType<typeof downloadsOf> | undefined {
  const userId = sessionState.getState().account?.id;
  return userId ? downloadsOf(userId) : undefined;
}

/** The episode as its download plays it, if that is done and has not expired. */
export async function localPlayback(episodeId: string): Promise<EpisodePlayback | undefined> {
  const downloads = await currentDownloads();
  const playable = downloads?.engine.list().filter(({ state }) => state === 'done') ?? [];
  const download = playable.find(({ episode }) => episode.id === episodeId);
  if (!downloads || !download) return undefined;
  const { episode, title, audio, quality, tracks, hasCover, expiresAt = 0 } = download;
  const later = playable
    .map((other) => other.episode)
    .filter((other) => other.titleId === title.id && other.number > episode.number);
  return {
    ...episode,
    title: hasCover ? { ...title, coverUrl: await downloads.files.extraUri(episodeId, COVER_NAME) } : title,
    next: later.sort((a, b) => a.number - b.number)[0] ?? null,
    streams: [{ audio, quality, url: await downloads.files.videoUri(episodeId) }],
    subtitleTracks: tracks.map((track, index) => ({ ...track, url: `${TRACK_SCHEME}${episodeId}/${index}` })),
    urlsExpireAt: toInstant(expiresAt),
  };
}

/** The text behind a subtitle URL that `localPlayback` gave; undefined for any other. */
export async function localSubtitles(url: string): Promise<string | undefined> {
  if (!url.startsWith(TRACK_SCHEME)) return undefined;
  const [episodeId = '', index] = url.slice(TRACK_SCHEME.length).split('/');
  return (await currentDownloads())?.files.readExtra(episodeId, trackName(Number(index)));
}
