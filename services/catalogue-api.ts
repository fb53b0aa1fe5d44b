import { catalogueEndpoints, type TitleDetail } from '@/types/catalogue';
import type { Paged } from '@/types/common';
import type { TitleSummary } from '@/types/titles';
import { callApi } from './api';

export function fetchTitles(
  query: { q?: string; genre?: string; cursor?: string },
  signal: AbortSignal,
): Promise<Paged<TitleSummary>> {
  return callApi(catalogueEndpoints.list, { query }, { signal });
}

export async function fetchGenres(): Promise<string[]> {
  return (await callApi(catalogueEndpoints.genres, {})).items;
}

export function fetchTitle(id: string): Promise<TitleDetail> {
  return callApi(catalogueEndpoints.detail, { params: { id } });
}
