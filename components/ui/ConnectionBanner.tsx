import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { useConnection } from '@/store/connection-store';
import Icon from './Icon';
import Label from './Label';

export default function ConnectionBanner(): ReactNode {
  const palette = usePalette();
  const isOnline = useConnection((connection) => connection.isOnline);
  const isSlow = useConnection((connection) => connection.slowReads > 0);
  if (isOnline && !isSlow) return null;
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: palette.raised }]}>
      <Icon name={isOnline ? 'timer-sand' : 'wifi-off'} size={16} />
      <Label size="caption" bold style={styles.text}>
        {isOnline ? 'The server is slow. Showing saved data.' : 'You are offline.'}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
  },
  text: { flexShrink: 1 },
});
