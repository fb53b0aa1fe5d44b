import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** The app is in the background for a moment while picture-in-picture opens or closes. */
const OUT_OF_SIGHT_AFTER_MS = 2000;

/**
 * Android lets a video that may float play on unseen, behind a locked screen or once its window is swiped
 * away, and the viewer's place would run on with it. Timers stop there, so the video's own clock is the tick.
 */
export function usePauseOutOfSight(player: VideoPlayer, isFloating: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || isFloating) return;
    let hiddenAt: number | undefined;
    const ticks = player.addListener('timeUpdate', () => {
      hiddenAt = AppState.currentState === 'background' ? (hiddenAt ?? Date.now()) : undefined;
      if (player.playing && hiddenAt !== undefined && Date.now() - hiddenAt >= OUT_OF_SIGHT_AFTER_MS)
        player.pause();
    });
    const presence = AppState.addEventListener('change', () => (hiddenAt = undefined));
    return () => {
      ticks.remove();
      presence.remove();
    };
  }, [player, isFloating]);
}
