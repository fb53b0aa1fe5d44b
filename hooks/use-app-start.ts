import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { connectionState } from '@/services/connection';
import { watchConnection } from '@/services/connection-watch';
import { reportError, startCrashReports } from '@/services/crash-reports';
import { turnForPages } from '@/services/device/full-screen';
import { keepAppForOffline } from '@/services/device/offline-shell';
import { restoreSession } from '@/services/session';
import { useSession } from '@/store/session-store';
import { FONT_FILES } from './font-files';

void SplashScreen.preventAutoHideAsync();
startCrashReports();
keepAppForOffline();
restoreSession().catch(reportError);

onlineManager.setEventListener((setOnline) => {
  setOnline(connectionState.getState().isOnline);
  return connectionState.subscribe(({ isOnline }) => setOnline(isOnline));
});
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

/** True once the fonts and the stored sign-in are read; the splash stays until then. */
export function useAppStart(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isRestored = useSession((session) => session.isRestored);
  // The system font will do if ours cannot load.
  const isReady = isRestored && (hasFonts || fontError !== null);
  useEffect(watchConnection, []);
  // The orientation in app.json reaches only iOS.
  useEffect(turnForPages, []);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
  return isReady;
}
