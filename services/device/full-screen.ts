import { lockAsync, OrientationLock } from 'expo-screen-orientation';

// A tablet in split view refuses the lock, and then plays as it is held.
const lock = (orientation: OrientationLock): void => void lockAsync(orientation).catch(() => undefined);

export const turnForVideo = (): void => lock(OrientationLock.LANDSCAPE);
export const turnForPages = (): void => lock(OrientationLock.PORTRAIT_UP);

/** Only a browser has a window to grow out of. */
export const toggleFullScreen: (() => void) | undefined = undefined;
