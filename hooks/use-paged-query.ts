import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type StaleTime,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Paged } from '@/types/common';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function allItems<Item>(data: InfiniteData<Paged<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Follows a list's `nextCursor`; `data` is every item fetched so far. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Paged<Item>>,
  options?: {
    enabled?: boolean;
    staleTime?: number | (() => StaleTime);
    gcTime?: number;
    meta?: Record<string, unknown>;
  },
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    // Null, which is how the first page's cursor comes back from the stored cache.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<Item>,
  });
}
