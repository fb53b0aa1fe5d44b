import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/metrics';
import { TYPE_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import type { StartPickerProps } from '@/types/start-picker';

export default function StartPicker({ value, onChange }: StartPickerProps): ReactNode {
  const { surface, text, scheme } = usePalette();
  // The input keeps its own text, so that a half-typed date is not overwritten.
  const [firstValue] = useState(() => format(value, "yyyy-MM-dd'T'HH:mm"));
  return (
    <input
      type="datetime-local"
      aria-label="Start time"
      defaultValue={firstValue}
      onChange={({ target }) => onChange(new Date(target.value).toJSON() ?? '')}
      style={{ ...INPUT, backgroundColor: surface, color: text, colorScheme: scheme }}
    />
  );
}

const INPUT = {
  fontFamily: TYPE_SCALE.control.fontFamily,
  fontSize: TYPE_SCALE.control.fontSize,
  minHeight: CONTROL_HEIGHT,
  paddingInline: SPACE.md,
  border: 0,
  borderRadius: RADIUS.control,
};
