import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';

export default function Spinner(): ReactNode {
  return (
    <ActivityIndicator size="large" color={usePalette().accent} aria-label="Loading" style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xl },
});
