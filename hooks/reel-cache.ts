import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Paged } from '@/types/common';
import type { Reel } from '@/types/reels';

/** Apart from the rest, because fetching it again ranks it again, which must not happen mid-scroll. */
export const REEL_FEED_KEY = ['reel-feed'];
/** Everything else about reels, which may be fetched again at any time. */
export const REELS_KEY = ['reels'];
export const OWN_REELS_KEY = [...REELS_KEY, 'own'];
export const reelKey = (id: string): string[] => [...REELS_KEY, 'one', id];
export const reelCommentsKey = (id: string): string[] => [...reelKey(id), 'comments'];

type CachedFeed = InfiniteData<Paged<Reel>>;

export function findInFeed(queryClient: QueryClient, matches: (reel: Reel) => boolean): Reel | undefined {
  return queryClient
    .getQueryData<CachedFeed>(REEL_FEED_KEY)
    ?.pages.flatMap((page) => page.items)
    .find(matches);
}

export function dropFromFeed(queryClient: QueryClient, matches: (reel: Reel) => boolean): void {
  if (!findInFeed(queryClient, matches)) return;
  queryClient.setQueryData<CachedFeed>(
    REEL_FEED_KEY,
    (feed) =>
      feed && {
        ...feed,
        pages: feed.pages.map((page) => ({ ...page, items: page.items.filter((reel) => !matches(reel)) })),
      },
  );
}

/** An empty feed is fetched again at once; one with reels in it, when the viewer next comes to it. */
export function outdateFeed(queryClient: QueryClient): void {
  queryClient.setQueryData<CachedFeed>(REEL_FEED_KEY, (feed) => feed, { updatedAt: 0 });
  void queryClient.invalidateQueries({ queryKey: REEL_FEED_KEY });
}
