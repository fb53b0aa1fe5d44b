import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import AccountScope from '@/components/root/AccountScope';
import SignedInLayer from '@/components/root/SignedInLayer';
import { usePalette } from '@/hooks/use-palette';
import { useSession } from '@/store/session-store';

// A page opened from a link or a notification still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberPages(): ReactNode {
  const palette = usePalette();
  const userId = useSession((session) => session.account?.id);
  if (!userId) return null;
  return (
    <AccountScope key={userId}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'slide_from_right',
          contentStyle: { backgroundColor: palette.page },
        }}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
      <SignedInLayer />
    </AccountScope>
  );
}
