import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { fetchReel } from '@/services/reels-api';
import { reelChanged, type Reel } from '@/types/reels';
import { relationChanged } from '@/types/relations';
import { contentRemoved } from '@/types/reports';
import { showNotice } from './notices';
import { dropFromFeed, findInFeed, OWN_REELS_KEY, REEL_FEED_KEY, reelKey, REELS_KEY } from './reel-cache';
import { useServerEvent } from './use-server-event';

/** Keeps reels on screen in step with cuts, removals and blocks. */
export function useReelSync(): void {
  const queryClient = useQueryClient();
  const refresh = (queryKey: string[]): void => void queryClient.invalidateQueries({ queryKey });

  /** A feed with reels in it is left alone until the viewer next comes to it. */
  const outdateFeed = (): void => refresh(REEL_FEED_KEY);

  useServerEvent(reelChanged, ({ id, state }) => {
    refresh(OWN_REELS_KEY);
    if (state === 'live') outdateFeed();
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
    if (!sample) return outdateFeed();
    fetchReel(sample.id).then((reel) => reel ?? dropFromFeed(queryClient, isTheirs), outdateFeed);
  });
}
