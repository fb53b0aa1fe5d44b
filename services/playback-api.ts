import { episodeEndpoints, type EpisodePlayback } from '@/types/episodes';
import { callApi } from './api';
import { absoluteUrl } from './session';

export function fetchPlayback(id: string): Promise<EpisodePlayback> {
  return callApi(episodeEndpoints.playback, { params: { id } });
}

export async function fetchSubtitleFile(url: string): Promise<string> {
  const response = await fetch(absoluteUrl(url));
  if (!response.ok) throw new Error(`The subtitle file answered ${response.status}.`);
  return response.text();
}
