import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import Label from './Label';

interface CountBadgeProps {
  count: number;
}

export default function CountBadge({ count }: CountBadgeProps): ReactNode {
  const palette = usePalette();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: palette.filled }]}>
      <Label size="caption" bold centered tone="onFilled">
        {count > 99 ? '99+' : count}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 20 },
});
