import { useFocusEffect, useSegments } from 'expo-router';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { TAB_BAR_HEIGHT } from '@/constants/metrics';
import { usePlayerState } from '@/store/player-store';

/** The height of the bar that the mini-player rests on: the tabs, the page's own, or none. */
export function useMiniPlayerFloor(): number {
  const pageBarHeight = usePlayerState((player) => player.pageBarHeight);
  const segments: string[] = useSegments();
  return segments.includes('(tabs)') ? TAB_BAR_HEIGHT : pageBarHeight;
}

/** Returns `onLayout` for a bar at the foot of a page, which the mini-player then stays above. */
export function useClearOfMiniPlayer(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      usePlayerState.setState({ pageBarHeight: height });
      return () => usePlayerState.setState({ pageBarHeight: 0 });
    }, [height]),
  );
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
