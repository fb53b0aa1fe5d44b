import { AppState, Platform } from 'react-native';

/**
 * iOS goes on fetching for a suspended app, and expo-file-system cannot keep that off mobile data.
 * On Android the app runs for as long as its transfers do, and stops them itself.
 */
export const BACKGROUND_MAY_USE_CELLULAR: boolean = Platform.OS === 'ios';

/** True already while the app is leaving: iOS delays transfers that begin after it has left. */
export const isAppAway = (): boolean => ['inactive', 'background'].includes(AppState.currentState);

export function watchAppPresence(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
