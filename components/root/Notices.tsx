import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, FORM_MAX_WIDTH, RADIUS, SPACE } from '@/constants/metrics';
import type { NoticeAction } from '@/hooks/notices';
import { usePalette } from '@/hooks/use-palette';

export default function Notices(): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  function draw({
    type,
    text1,
    props,
    isVisible,
    hide,
  }: ToastConfigParams<{ action?: NoticeAction }>): ReactNode {
    if (!isVisible) return null;
    const { action } = props;
    return (
      <View
        role="alert"
        style={[
          styles.notice,
          { backgroundColor: type === 'failure' ? palette.dangerFilled : palette.filled },
        ]}
      >
        <Label tone="onFilled" style={styles.text}>
          {text1}
        </Label>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
            style={styles.action}
          >
            <Label bold tone="onFilled">
              {action.label}
            </Label>
          </Touchable>
        )}
      </View>
    );
  }
  // Until the first notice, the library draws its own unseen `success`, which is wider than a small phone.
  return <Toast config={{ success: draw, notice: draw, failure: draw }} topOffset={top + 60} />;
}

const styles = StyleSheet.create({
  notice: {
    width: '92%',
    maxWidth: FORM_MAX_WIDTH,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, minWidth: 0, padding: SPACE.md },
  action: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACE.lg },
});
