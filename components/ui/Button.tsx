import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Touchable from './Touchable';

const KINDS = {
  filled: { fill: 'filled', tone: 'onFilled' },
  danger: { fill: 'dangerFilled', tone: 'onFilled' },
  tonal: { fill: 'surface', tone: 'text' },
  /** For use on a surface. */
  raised: { fill: 'raised', tone: 'text' },
  plain: { fill: undefined, tone: 'accentText' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a screen reader, where the visible label needs its surroundings. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  spokenLabel,
  busy,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, tone } = KINDS[kind];
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, fill && { backgroundColor: palette[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Label size="control" bold centered tone={tone} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
