import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import mark from '@/assets/images/mark.png';
import Label from '@/components/ui/Label';
import { SPACE } from '@/constants/metrics';

export default function Wordmark(): ReactNode {
  return (
    <View style={styles.wordmark}>
      <Image source={mark} accessibilityLabel="" style={styles.mark} />
      <Label size="section" centered>
        Anime Watching Social
      </Label>
      <Label tone="muted" centered>
        Pick up where you stopped, on any device.
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.sm },
  mark: { width: 88, height: 88 },
});
