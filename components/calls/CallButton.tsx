import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';

const SIZE = 60;

interface CallButtonProps {
  icon: IconName;
  label: string;
  fill?: 'raised' | 'filled' | 'dangerFilled';
  disabled?: boolean;
  onPress(): void;
}

export default function CallButton({
  icon,
  label,
  fill = 'raised',
  disabled,
  onPress,
}: CallButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <View style={[styles.disc, { backgroundColor: palette[fill] }]}>
        <Icon name={icon} size={28} tone="onFilled" />
      </View>
      <Label size="caption" centered>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  disc: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' },
});
