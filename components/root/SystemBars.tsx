import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

export default function SystemBars(): ReactNode {
  const { page, scheme } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  const contrasting = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contrasting} />
      {/* Unless something says "not hidden", the bar that the player hid stays hidden. */}
      {Platform.OS === 'android' && <NavigationBar style={contrasting} hidden={false} />}
    </>
  );
}
