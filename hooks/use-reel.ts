import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { deleteReel, fetchOwnReels, fetchReel, saveReelLike, saveWatchedPct } from '@/services/reels-api';
import type { OwnReel, Reel } from '@/types/reels';
import { dropFromFeed, OWN_REELS_KEY, reelKey, REELS_KEY } from './reel-cache';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

/** The clock is read a few times a second, so a reel that has come this far has been watched through. */
const WHOLE_FROM = 0.9;

/** Null once the reel is gone, which also takes it out of the feed. */
export function useReel(id: string, enabled = true): UseQueryResult<Reel | null> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: reelKey(id),
    enabled,
    async queryFn() {
      const reel = await fetchReel(id);
      if (!reel) dropFromFeed(queryClient, (other) => other.id === id);
      return reel;
    },
  });
}

export function useOwnReels(): PagedQuery<OwnReel> {
  return usePagedQuery(OWN_REELS_KEY, fetchOwnReels);
}

/** Shows the like at once, and takes it back if the server refuses. */
export function useReelLike(reel: Reel): Pick<Reel, 'liked' | 'likeCount'> & { toggle(): void } {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `reel-like:${reel.id}` },
    async mutationFn(liked: boolean) {
      const saved = await saveReelLike(reel.id, liked);
      await queryClient.cancelQueries({ queryKey: reelKey(reel.id), exact: true });
      queryClient.setQueryData(reelKey(reel.id), saved);
    },
  });
  const liked = isPending ? variables : reel.liked;
  return {
    liked,
    likeCount: reel.likeCount + Number(liked) - Number(reel.liked),
    toggle: () => mutate(!liked),
  };
}

export function useReelDeletion(id: string): { remove(): Promise<void>; isPending: boolean } {
  const queryClient = useQueryClient();
  const { mutateAsync, isPending } = useMutation({
    async mutationFn() {
      await deleteReel(id);
      dropFromFeed(queryClient, (reel) => reel.id === id);
      void queryClient.invalidateQueries({ queryKey: REELS_KEY });
    },
  });
  return { remove: mutateAsync, isPending };
}

/** Returns what to call as the reel plays. The furthest point is sent at the end, and whenever it stops. */
export function useWatchReport(id: string, isPlaying: boolean): (fraction: number) => void {
  const watched = useRef<Watched>({ sentPct: -1, furthestPct: -1 });
  useEffect(() => {
    const { current } = watched;
    return isPlaying ? () => sendFurthest(id, current) : undefined;
  }, [id, isPlaying]);
  return (fraction) => {
    const percent = fraction >= WHOLE_FROM ? 100 : Math.round(fraction * 100);
    watched.current.furthestPct = Math.max(watched.current.furthestPct, percent);
    if (percent === 100) sendFurthest(id, watched.current);
  };
}

interface Watched {
  sentPct: number;
  furthestPct: number;
}

function sendFurthest(id: string, watched: Watched): void {
  if (watched.furthestPct <= watched.sentPct) return;
  watched.sentPct = watched.furthestPct;
  // It only tunes the feed, so a failure is not worth the viewer's attention.
  saveWatchedPct(id, watched.furthestPct).catch(() => undefined);
}
