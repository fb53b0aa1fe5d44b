import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '@/constants/metrics';
import type { Tone } from '@/constants/palette';
import CountBadge from './CountBadge';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  size?: number;
  count?: number;
  /** Given, the button is a switch. */
  checked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function IconButton({
  icon,
  label,
  onPress,
  tone,
  size = 24,
  count = 0,
  checked,
  disabled,
  style,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={count > 0 ? `${label}, ${count}` : label}
      role={checked === undefined ? 'button' : 'switch'}
      aria-checked={checked}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, style]}
    >
      <Icon name={icon} tone={tone} size={size} />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 0, right: 0 },
});
