import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/metrics';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import Label from './Label';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  detail?: string;
  action?: { label: string; onPress(): void };
}

export default function StateMessage({ icon, title, detail, action }: StateMessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={48} tone="muted" />
      <Label size="shelf" centered>
        {title}
      </Label>
      {detail !== undefined && (
        <Label tone="muted" centered>
          {detail}
        </Label>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xl },
  action: { marginTop: SPACE.sm },
});
