import { DAY_MS, toInstant } from '@/rules/time';
import { serverClock, sessionState } from '@/services/session';
import type { EpisodePlayback } from '@/types/episodes';
import { downloadsOf } from './account-downloads';
import { COVER_NAME, trackName } from './episode-files';

const TRACK_SCHEME = 'download:';

function currentDownloads(): ReturnType<typeof downloadsOf> | undefined {
  const userId = sessionState.getState().account?.id;
  return userId ? downloadsOf(userId) : undefined;
}

export const isLocal = ({ streams }: EpisodePlayback): boolean => /^(file|blob):/.test(streams[0]?.url ?? '');

/** The episode as its download plays it, if that is done and its files are there. */
export async function localPlayback(
  episodeId: string,
  { evenIfExpired = false } = {},
): Promise<EpisodePlayback | undefined> {
  // Storage that cannot be opened must not stop streaming.
  const downloads = await currentDownloads()?.catch(() => undefined);
  await downloads?.engine.checkFiles(episodeId);
  const all = downloads?.engine.list() ?? [];
  const download = all.find(({ episode }) => episode.id === episodeId);
  const isPlayable = download?.state === 'done' || (download?.state === 'expired' && evenIfExpired);
  if (!downloads || !download || !isPlayable) return undefined;
  const { episode, title, audio, quality, tracks, hasCover } = download;
  const later = all
    .filter(({ state }) => state === 'done')
    .map((other) => other.episode)
    .filter((other) => other.titleId === title.id && other.number > episode.number);
  return {
    ...episode,
    title: hasCover ? { ...title, coverUrl: await downloads.files.extraUri(episodeId, COVER_NAME) } : title,
    next: later.sort((a, b) => a.number - b.number)[0] ?? null,
    streams: [{ audio, quality, url: await downloads.files.videoUri(episodeId) }],
    subtitleTracks: tracks.map((track, index) => ({ ...track, url: `${TRACK_SCHEME}${episodeId}/${index}` })),
    urlsExpireAt: toInstant(serverClock.now() + DAY_MS),
  };
}

/** The text behind a subtitle URL that `localPlayback` gave; undefined for any other. */
export async function localSubtitles(url: string): Promise<string | undefined> {
  if (!url.startsWith(TRACK_SCHEME)) return undefined;
  const [episodeId = '', index] = url.slice(TRACK_SCHEME.length).split('/');
  return (await currentDownloads())?.files.readExtra(episodeId, trackName(Number(index)));
}
