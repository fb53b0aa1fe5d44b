import { episodeEndpoints, type EpisodePlayback } from '@/types/episodes';
import { callApi } from './api';
import { connectionState } from './connection';
import { isLocal, localPlayback, localSubtitles } from './downloads/local-playback';
import { absoluteUrl } from './session';

/** A download starts without the server's answer if that takes longer than this. */
const WAIT_BESIDE_DOWNLOAD_MS = 300;

/**
 * A downloaded episode plays from its file; the server, if in reach, adds the other audio and what is next.
 * `playing` is the last answer in this sitting. Its source is kept, so that neither a download that
 * finishes nor one that expires interrupts the episode.
 */
export async function fetchPlayback(id: string, playing?: EpisodePlayback): Promise<EpisodePlayback> {
  const ask = (timeoutMs?: number): Promise<EpisodePlayback> =>
    callApi(episodeEndpoints.playback, { params: { id } }, { timeoutMs });
  if (playing && !isLocal(playing))
    return ask().catch(async (error) => (await localPlayback(id)) ?? Promise.reject(error));
  const local = await localPlayback(id, { evenIfExpired: playing !== undefined });
  if (!local) return ask();
  const remote =
    connectionState.getState().isOnline && (await ask(WAIT_BESIDE_DOWNLOAD_MS).catch(() => undefined));
  if (!remote) return local;
  const otherAudio = remote.streams.filter(({ audio }) => audio !== local.streams[0]?.audio);
  return { ...remote, streams: [...local.streams, ...otherAudio], subtitleTracks: local.subtitleTracks };
}

export async function fetchSubtitleFile(url: string): Promise<string> {
  const downloaded = await localSubtitles(url);
  if (downloaded !== undefined) return downloaded;
  const response = await fetch(absoluteUrl(url));
  if (!response.ok) throw new Error(`The subtitle file answered ${response.status}.`);
  return response.text();
}
