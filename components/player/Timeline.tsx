import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '@/components/ui/Label';
import { GUTTER, SPACE } from '@/constants/metrics';
import { formatPosition } from '@/rules/time';
import SeekBar from './SeekBar';

interface TimelineProps {
  positionSec: number;
  durationSec: number;
  disabled: boolean;
  /** Where the thumb is held, or nothing once it is let go. */
  onScrub(positionSec: number | undefined): void;
  onSeek(positionSec: number): void;
}

export default function Timeline({
  positionSec,
  durationSec,
  disabled,
  onScrub,
  onSeek,
}: TimelineProps): ReactNode {
  return (
    <View style={styles.row}>
      <Label style={styles.time}>{formatPosition(positionSec)}</Label>
      <SeekBar
        positionSec={positionSec}
        durationSec={durationSec}
        spokenValue={`${formatPosition(positionSec)} of ${formatPosition(durationSec)}`}
        disabled={disabled}
        onScrub={onScrub}
        onSeek={(toSec) => {
          onSeek(toSec);
          onScrub(undefined);
        }}
      />
      <Label style={styles.time}>{formatPosition(durationSec)}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: GUTTER },
  time: { minWidth: 40, fontVariant: ['tabular-nums'] },
});
