import { useQuery, useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fetchRecommendations } from '@/services/recommendations-api';
import { libraryChanged } from '@/types/library';
import type { TitleSummary } from '@/types/titles';
import { KEPT_ON_DEVICE, refreshQueries } from './query-cache';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useRefreshOnReturn } from './use-refresh-on-return';
import { useServerEvent } from './use-server-event';

const CARDS_ON_SHELF = 12;
const SHELF_KEY = ['recommendations', 'shelf'];
const ALL_KEY = ['recommendations', 'all'];

function useFollowLibrary(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useServerEvent(libraryChanged, () => refreshQueries(queryClient, queryKey));
}

export function useRecommendedShelf(): UseQueryResult<TitleSummary[]> {
  const query = useQuery({
    ...KEPT_ON_DEVICE,
    queryKey: SHELF_KEY,
    queryFn: async ({ signal }) =>
      (await fetchRecommendations(undefined, signal)).items.slice(0, CARDS_ON_SHELF),
  });
  useFollowLibrary(SHELF_KEY);
  // A reel may have been liked in another tab.
  useRefreshOnReturn(query.refetch);
  return query;
}

export function useRecommendations(): PagedQuery<TitleSummary> {
  useFollowLibrary(ALL_KEY);
  return usePagedQuery(ALL_KEY, fetchRecommendations, { staleTime: 0 });
}
