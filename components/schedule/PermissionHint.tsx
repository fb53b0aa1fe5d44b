import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useNotificationPermission } from '@/hooks/use-alerts';

export default function PermissionHint(): ReactNode {
  const { permission, ask } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <View style={styles.hint}>
      <Icon name="bell-alert" tone="muted" />
      <Label size="caption" tone="muted" style={styles.text}>
        {isDenied
          ? 'Notifications are off. Enable them in settings to hear from these bells.'
          : 'Allow notifications to hear when an episode is out.'}
      </Label>
      {!isDenied && <Button kind="plain" label="Allow" onPress={ask} />}
      {isDenied && Platform.OS !== 'web' && (
        <Button kind="plain" label="Settings" onPress={() => void Linking.openSettings()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: GUTTER,
    marginVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
