import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/metrics';
import { TYPE_SCALE } from '@/constants/typography';
import { usePalette } from '@/hooks/use-palette';
import Label from './Label';

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export default function Field({ label, hint, error, style, ...input }: FieldProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <Label bold aria-hidden>
        {label}
      </Label>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.scheme}
        style={[
          styles.input,
          input.multiline && styles.tall,
          { backgroundColor: palette.surface, color: palette.text },
          style,
        ]}
      />
      {error ? (
        <Label tone="danger" role="alert">
          {error}
        </Label>
      ) : (
        hint && (
          <Label size="caption" tone="muted">
            {hint}
          </Label>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: {
    ...TYPE_SCALE.control,
    minHeight: CONTROL_HEIGHT,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  tall: { minHeight: 112, textAlignVertical: 'top' },
});
