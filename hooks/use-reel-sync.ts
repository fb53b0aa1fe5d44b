import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { fetchReel } from '@/services/reels-api';
import { reelChanged, type Reel } from '@/types/reels';
import { relationChanged } from '@/types/relations';
import { contentRemoved } from '@/types/reports';
import { showNotice } from './notices';
import { refreshQueries } from './query-cache';
import { dropFromFeed, findInFeed, outdateFeed, OWN_REELS_KEY, reelKey, REELS_KEY } from './reel-cache';
import { useServerEvent } from './use-server-event';

/** Keeps reels on screen in step with cuts, removals and blocks. */
export function useReelSync(): void {
  const queryClient = useQueryClient();
  const refresh = (queryKey: string[]): void => refreshQueries(queryClient, queryKey);
  const outdate = (): void => outdateFeed(queryClient);

  useServerEvent(reelChanged, ({ id, state }) => {
    refresh(OWN_REELS_KEY);
    if (state === 'live') outdate();
    // My reels shows the change itself, where a notice would cover it.
    if (queryClient.getQueryCache().find({ queryKey: OWN_REELS_KEY })?.isActive()) return;
    if (state === 'failed')
      showNotice('Your reel could not be cut.', {
        label: 'Open',
        onPress: () => router.navigate('/reel/mine'),
      });
    if (state === 'live')
      showNotice('Your reel is live.', { label: 'Watch', onPress: () => router.push(`/reel/${id}`) });
  });

  useServerEvent(contentRemoved, ({ targetType, targetId }) => {
    if (targetType === 'comment' || targetType === 'user') refresh(REELS_KEY);
    if (targetType !== 'reel') return;
    dropFromFeed(queryClient, ({ id }) => id === targetId);
    refresh(reelKey(targetId));
    refresh(OWN_REELS_KEY);
  });

  useServerEvent(relationChanged, ({ userId }) => {
    refresh(REELS_KEY);
    const isTheirs = (reel: Reel): boolean => reel.authorId === userId;
    const sample = findInFeed(queryClient, isTheirs);
    // The event does not say whether it was a block, but one of their reels does.
    if (!sample) return outdate();
    fetchReel(sample.id).then((reel) => reel ?? dropFromFeed(queryClient, isTheirs), outdate);
  });
}
