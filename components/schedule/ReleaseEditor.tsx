import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import DiscardGuard from '@/components/ui/DiscardGuard';
import FormField from '@/components/ui/FormField';
import Label from '@/components/ui/Label';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { SPACE } from '@/constants/metrics';
import { useReleaseForm, type EditedRelease } from '@/hooks/use-release-form';

const STANDINGS = [
  { value: 'on', label: 'Goes ahead' },
  { value: 'postponed', label: 'On a break' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

interface ReleaseEditorProps {
  release: EditedRelease;
  onSaved(): void;
}

export default function ReleaseEditor({ release, onSaved }: ReleaseEditorProps): ReactNode {
  const { control, submit, isSubmitting, hasChanges } = useReleaseForm(release, onSaved);
  return (
    <View style={styles.form}>
      <Controller
        control={control}
        name="standing"
        render={({ field }) => (
          <SegmentedControl
            label="State"
            segments={STANDINGS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField control={control} name="date" label="Date (YYYY-MM-DD)" />
      <FormField control={control} name="time" label="Your local time (HH:MM)" />
      <FormField control={control} name="note" label="Note for viewers" />
      <Label tone="muted">
        More than an hour later shows as a delay on the old date. Imports keep your edit.
      </Label>
      <Button label="Save" busy={isSubmitting} onPress={submit} />
      <DiscardGuard what="edit" hasChanges={hasChanges} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.lg },
});
