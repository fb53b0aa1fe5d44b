import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { FONTS } from '@/constants/typography';
import { connectionState } from '@/services/connection';
import { watchConnection } from '@/services/connection-watch';
import { reportError, startCrashReports } from '@/services/crash-reports';
import { turnForPages } from '@/services/device/full-screen';
import { keepAppForOffline } from '@/services/device/offline-shell';
import { restoreSession } from '@/services/session';
import { useSession } from '@/store/session-store';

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
  const [hasFonts, fontError] = useFonts({
    [FONTS.regular]: Roboto_400Regular,
    [FONTS.bold]: Roboto_700Bold,
    ...MaterialCommunityIcons.font,
  });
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
