import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export default function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.raised }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, overflow: 'hidden' },
  bar: { height: '100%' },
});
