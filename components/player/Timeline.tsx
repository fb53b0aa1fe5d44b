import Slider from '@react-native-community/slider';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '@/components/ui/Label';
import { GUTTER, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { formatPosition } from '@/rules/time';

interface TimelineProps {
  positionSec: number;
  durationSec: number;
  /** Where the thumb is held, or nothing once it is let go. */
  onScrub(positionSec: number | undefined): void;
  onSeek(positionSec: number): void;
}

export default function Timeline({ positionSec, durationSec, onScrub, onSeek }: TimelineProps): ReactNode {
  const palette = usePalette();
  const isHeld = useRef(false);
  return (
    <View style={styles.row}>
      <Label style={styles.time}>{formatPosition(positionSec)}</Label>
      <Slider
        aria-label="Position"
        aria-valuetext={`${formatPosition(positionSec)} of ${formatPosition(durationSec)}`}
        value={Math.floor(positionSec)}
        maximumValue={durationSec}
        step={1}
        tapToSeek
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.muted}
        thumbTintColor={palette.accent}
        onSlidingStart={() => (isHeld.current = true)}
        onValueChange={(value) => isHeld.current && onScrub(value)}
        onSlidingComplete={(value) => {
          isHeld.current = false;
          onSeek(value);
          onScrub(undefined);
        }}
        style={styles.slider}
      />
      <Label style={styles.time}>{formatPosition(durationSec)}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: GUTTER },
  time: { minWidth: 40, fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: TOUCH_SIZE },
});
