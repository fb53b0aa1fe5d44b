import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '@/components/ui/Label';
import { SPACE } from '@/constants/metrics';

interface FormPartProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A label and an error around an input that is chosen rather than typed. */
export default function FormPart({ label, error, children }: FormPartProps): ReactNode {
  return (
    <View style={styles.part}>
      <Label bold>{label}</Label>
      {children}
      {error !== undefined && (
        <Label tone="danger" role="alert">
          {error}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACE.xs },
});
