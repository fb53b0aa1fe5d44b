import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { turnForPages, turnForVideo } from '@/services/device/full-screen';
import { shrinkPlayer } from '@/store/player-store';

export { toggleFullScreen } from '@/services/device/full-screen';

/** While the player covers the app, the screen is in landscape, and Back or a new page shrinks it. */
export function useFullPlayer(isFull: boolean): void {
  useEffect(() => {
    if (!isFull) return;
    Keyboard.dismiss();
    turnForVideo();
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => {
            shrinkPlayer();
            return true;
          })
        : undefined;
    return () => {
      back?.remove();
      turnForPages();
    };
  }, [isFull]);

  const path = usePathname();
  const lastPath = useRef(path);
  useEffect(() => {
    const isWatchLink = [path, lastPath.current].some((each) => each.startsWith('/watch/'));
    if (path !== lastPath.current && !isWatchLink) shrinkPlayer();
    lastPath.current = path;
  }, [path]);
}
