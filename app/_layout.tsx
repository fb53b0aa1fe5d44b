import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import GestureRoot from '@/components/root/GestureRoot';
import Notices from '@/components/root/Notices';
import SystemBars from '@/components/root/SystemBars';
import { useAppStart } from '@/hooks/use-app-start';
import { PaletteContext, useChosenPalette } from '@/hooks/use-palette';
import { stageOf, useSession } from '@/store/session-store';

export { default as ErrorBoundary } from '@/components/root/CrashPage';

export default function AppRoot(): ReactNode {
  const isReady = useAppStart();
  const palette = useChosenPalette();
  const stage = useSession(stageOf);
  if (!isReady) return null;
  return (
    <PaletteContext value={palette}>
      <GestureRoot style={styles.root}>
        <SystemBars />
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}>
          <Stack.Protected guard={stage === 'member'}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'new'}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={stage === 'signedOut'}>
            <Stack.Screen name="sign-in" />
            <Stack.Screen name="sign-up" />
            <Stack.Screen name="magic" />
          </Stack.Protected>
        </Stack>
        <Notices />
      </GestureRoot>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
