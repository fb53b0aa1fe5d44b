import type { Paged } from '@/types/common';
import { progressEndpoints } from '@/types/progress';
import type { Progress, ProgressWrite, Viewing, WatchedMark } from '@/types/progress';
import { callApi } from './api';
import { ownSocketId } from './realtime';

export function fetchProgress(episodeId: string): Promise<Progress> {
  return callApi(progressEndpoints.get, { params: { episodeId } });
}

export function saveProgress(episodeId: string, body: ProgressWrite): Promise<Progress> {
  const query = { socketId: ownSocketId() };
  return callApi(progressEndpoints.put, { params: { episodeId }, query, body }, { keepalive: true });
}

export async function saveMark(episodeId: string, body: WatchedMark): Promise<Progress[]> {
  return (await callApi(progressEndpoints.mark, { params: { episodeId }, body })).items;
}

export async function fetchTitleProgress(id: string): Promise<Progress[]> {
  return (await callApi(progressEndpoints.ofTitle, { params: { id } })).items;
}

export async function fetchContinueWatching(): Promise<Viewing[]> {
  return (await callApi(progressEndpoints.continueWatching, {})).items;
}

export function dismissTitle(titleId: string): Promise<void> {
  return callApi(progressEndpoints.dismiss, { params: { titleId }, body: {} });
}

export function fetchViewings(cursor: string | undefined, signal: AbortSignal): Promise<Paged<Viewing>> {
  return callApi(progressEndpoints.history, { query: { cursor } }, { signal });
}
