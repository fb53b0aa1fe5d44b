import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether this page is the one on top, in an app that is in the foreground. */
export function useIsInFront(): boolean {
  const isAppInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppInFront;
}
