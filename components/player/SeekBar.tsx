import Slider from '@react-native-community/slider';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import type { SeekBarProps } from '@/types/seek-bar';

export default function SeekBar({
  positionSec,
  durationSec,
  spokenValue,
  disabled,
  onScrub,
  onSeek,
}: SeekBarProps): ReactNode {
  const palette = usePalette();
  const isHeld = useRef(false);
  return (
    <Slider
      aria-label="Position"
      aria-valuetext={spokenValue}
      disabled={disabled}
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
      }}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_SIZE },
});
