import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { openPlayer } from '@/store/player-store';

/** A link to an episode. The player lives above the pages, so this page opens it and steps aside. */
export default function WatchLink(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  useFocusEffect(
    useCallback(() => {
      openPlayer(id);
      if (router.canGoBack()) router.back();
      else router.replace('/');
    }, [id]),
  );
  return null;
}
