import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

const TABLET_FROM_DP = 600;

// A tablet in split view refuses the lock, and then plays as it is held.
const lock = (orientation: OrientationLock): void => void lockAsync(orientation).catch(() => undefined);

export const turnForVideo = (): void => lock(OrientationLock.LANDSCAPE);

/** Upright on a phone, and as it is held on a tablet. */
export function turnForPages(): void {
  const { width, height } = Dimensions.get('screen');
  lock(Math.min(width, height) < TABLET_FROM_DP ? OrientationLock.PORTRAIT_UP : OrientationLock.DEFAULT);
}

/** Only a browser has a window to grow out of. */
export const toggleFullScreen: (() => void) | undefined = undefined;
