import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/metrics';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Sheet from './Sheet';
import Touchable from './Touchable';

const ICON_SIZE = 22;

export interface SheetOption {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Given, the option is one of a set to choose from. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface OptionSheetProps {
  title: string;
  options: SheetOption[];
  /** Also called before an option's own `onPress`. */
  onClose(): void;
}

export default function OptionSheet({ title, options, onClose }: OptionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ label, detail, icon, checked, destructive, disabled, onPress }, index) => (
        <View key={index}>
          <Touchable
            label={label}
            role={checked === undefined ? 'button' : 'radio'}
            aria-checked={checked}
            disabled={disabled}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={styles.option}
          >
            {icon && <Icon name={icon} size={ICON_SIZE} tone={destructive ? 'danger' : 'accent'} />}
            <Label style={styles.text} size="control" bold={checked} tone={destructive ? 'danger' : 'text'}>
              {label}
            </Label>

            {checked && <Icon name="check" tone="accent" />}
          </Touchable>
          {detail !== undefined && (
            <Label size="caption" tone="muted" style={[styles.detail, icon && styles.besideIcon]}>
              {detail}
            </Label>
          )}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.xs,
  },
  text: { flex: 1, minWidth: 0 },
  detail: { marginTop: -SPACE.md, marginBottom: SPACE.sm, marginHorizontal: GUTTER, pointerEvents: 'none' },
  besideIcon: { marginLeft: GUTTER + ICON_SIZE + SPACE.lg },
});
