import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { usePlayerState } from '@/store/player-store';

let chatOnScreen: string | undefined;

export const isChatOnScreen = (chatId: string): boolean => chatOnScreen === chatId;

function followAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True while the user can see this chat: its page is on top, the app is in front and no episode covers it. */
export function useChatOnScreen(chatId: string): boolean {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(followAppState, () => AppState.currentState !== 'background');
  const isCovered = usePlayerState(({ request, isMini }) => request !== undefined && !isMini);
  const isOnScreen = isFocused && isInFront && !isCovered;
  useEffect(() => {
    if (!isOnScreen) return;
    chatOnScreen = chatId;
    return () => {
      if (chatOnScreen === chatId) chatOnScreen = undefined;
    };
  }, [chatId, isOnScreen]);
  return isOnScreen;
}
