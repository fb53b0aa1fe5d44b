import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/constants/metrics';
import Icon, { type IconName } from './Icon';
import Label from './Label';
import Sheet from './Sheet';
import Touchable from './Touchable';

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
        <Touchable
          key={index}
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
          {icon && <Icon name={icon} tone={destructive ? 'danger' : 'accent'} />}
          <View style={styles.text}>
            <Label size="control" bold={checked} tone={destructive ? 'danger' : 'text'}>
              {label}
            </Label>
            {detail !== undefined && (
              <Label size="caption" tone="muted">
                {detail}
              </Label>
            )}
          </View>
          {checked && <Icon name="check" tone="accent" />}
        </Touchable>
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
  text: { flex: 1 },
});
