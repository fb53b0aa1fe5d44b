import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useIsInCall } from '@/store/call-store';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether this page is the one on top, with no call over it, in an app that is in the foreground. */
export function useIsInFront(): boolean {
  const isAppInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const isInCall = useIsInCall();
  return useIsFocused() && isAppInFront && !isInCall;
}
