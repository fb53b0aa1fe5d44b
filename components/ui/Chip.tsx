import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import Label from './Label';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given, the chip is a checkbox. */
  checked?: boolean;
}

export default function Chip({ label, onPress, checked }: ChipProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: checked ? palette.filled : palette.surface }]}
    >
      <Label bold tone={checked ? 'onFilled' : 'text'}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    justifyContent: 'center',
  },
});
