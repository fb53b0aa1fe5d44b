import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import Button from './Button';
import Label from './Label';
import Overlay from './Overlay';

interface ConfirmDialogProps {
  title: string;
  detail?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export default function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const {
    title,
    detail,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive,
    busy,
    onConfirm,
    onCancel,
    children,
  } = props;
  const palette = usePalette();
  return (
    <Overlay label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <View style={[styles.dialog, { backgroundColor: palette.page }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Label role="heading" size="shelf" centered>
              {title}
            </Label>
            {detail !== undefined && (
              <Label tone="muted" centered>
                {detail}
              </Label>
            )}
            {children}
            <View style={styles.buttons}>
              <Button kind="raised" label={cancelLabel} onPress={onCancel} style={styles.button} />
              <Button
                kind={destructive ? 'danger' : 'filled'}
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '80%', minWidth: 288, maxWidth: 420, maxHeight: '90%', borderRadius: RADIUS.dialog },
  content: { padding: SPACE.lg, paddingTop: SPACE.xl, gap: SPACE.md },
  // Side by side and equal, until a label needs more than half the width.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.sm, marginTop: SPACE.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACE.sm },
});
