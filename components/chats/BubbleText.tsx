import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';

interface BubbleTextProps {
  text: string;
  /** Who said it, for a screen reader. */
  speaker: string;
  tone: Tone;
  onPress?(): void;
  onLongPress?(): void;
}

export default function BubbleText({
  text,
  speaker,
  tone,
  onPress,
  onLongPress,
}: BubbleTextProps): ReactNode {
  return (
    <Touchable label={`${speaker}: ${text}`} onPress={onPress} onLongPress={onLongPress} style={styles.text}>
      <Label size="control" tone={tone}>
        {text}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
