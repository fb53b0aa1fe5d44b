import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { MINUTE_MS } from '@/rules/time';
import { fetchReelFeed } from '@/services/reels-api';
import type { Reel } from '@/types/reels';
import { findInFeed, REEL_FEED_KEY } from './reel-cache';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

/** Coming back sooner than this, the viewer carries on from the same reel. */
const PLACE_KEPT_MS = 5 * MINUTE_MS;

export function useReelFeed(): { feed: PagedQuery<Reel>; restart(): void } {
  const queryClient = useQueryClient();
  const feed = usePagedQuery(REEL_FEED_KEY, fetchReelFeed, {
    // Nothing but a restart fetches a feed that has reels in it again, not even a reconnection.
    staleTime: () => (findInFeed(queryClient, () => true) ? 'static' : 0),
  });
  const restart = useCallback(
    () => void queryClient.resetQueries({ queryKey: REEL_FEED_KEY }),
    [queryClient],
  );

  useFocusEffect(
    useCallback(() => {
      const state = queryClient.getQueryState(REEL_FEED_KEY);
      if (!state?.data) return;
      const isOld = Date.now() - state.dataUpdatedAt > PLACE_KEPT_MS;
      if (isOld || !findInFeed(queryClient, () => true)) restart();
    }, [queryClient, restart]),
  );
  return { feed, restart };
}
