import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchGenres, fetchTitle, fetchTitles } from '@/services/catalogue-api';
import { MAX_SEARCH_LENGTH, type TitleDetail } from '@/types/catalogue';
import type { TitleSummary } from '@/types/titles';
import { KEPT_ON_DEVICE } from './query-cache';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

/** Each search has its own key, so a slow answer never replaces a newer one. */
export function useTitleSearch(text: string, genre: string | undefined): PagedQuery<TitleSummary> {
  const q = text.trim().slice(0, MAX_SEARCH_LENGTH) || undefined;
  return usePagedQuery(['titles', { q, genre }], (cursor, signal) =>
    fetchTitles({ q, genre, cursor }, signal),
  );
}

export function useGenres(): UseQueryResult<string[]> {
  return useQuery({ queryKey: ['genres'], queryFn: fetchGenres, ...KEPT_ON_DEVICE });
}

/** Asked afresh on each opening: an alert may have led here, to an episode released seconds ago. */
export function useTitleDetail(id: string): UseQueryResult<TitleDetail> {
  return useQuery({ queryKey: ['title', id], queryFn: () => fetchTitle(id), staleTime: 0 });
}
