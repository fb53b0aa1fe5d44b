import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Chip from '@/components/ui/Chip';
import DiscardGuard from '@/components/ui/DiscardGuard';
import FormField from '@/components/ui/FormField';
import Label from '@/components/ui/Label';
import { SPACE } from '@/constants/metrics';
import { WEEKDAYS } from '@/constants/weekdays';
import { NO_SLOT, useSlotForm } from '@/hooks/use-slot-form';
import type { TitleDetail } from '@/types/catalogue';

const STATUSES = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'airing', label: 'Airing' },
  { value: 'hiatus', label: 'On hiatus' },
  { value: 'finished', label: 'Finished' },
] as const;
const DAYS = [
  ...WEEKDAYS.map((label, index) => ({ value: index + 1, label })),
  { value: NO_SLOT, label: 'No slot' },
];

interface SlotEditorProps {
  title: TitleDetail;
}

export default function SlotEditor({ title }: SlotEditorProps): ReactNode {
  const { control, submit, isSubmitting, hasChanges } = useSlotForm(title);
  const status = useController({ control, name: 'status' }).field;
  const day = useController({ control, name: 'airingDay' }).field;
  const chips = (
    heading: string,
    choices: typeof STATUSES | typeof DAYS,
    field: typeof status | typeof day,
  ): ReactNode => (
    <View role="group" aria-label={heading} style={styles.chips}>
      <Label bold style={styles.heading}>
        {heading}
      </Label>
      {choices.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          checked={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </View>
  );
  return (
    <View style={styles.form}>
      {chips('Status', STATUSES, status)}
      {chips('Broadcast day', DAYS, day)}
      {day.value !== NO_SLOT && (
        <>
          <FormField control={control} name="airingTime" label="Broadcast time (00:00 to 29:59)" />
          <FormField
            control={control}
            name="timezone"
            label="Time zone"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      <Label tone="muted">
        Saturday 25:30 is 01:30 on Sunday. Only an airing title’s slot makes expected rows. Imports keep what
        you change here.
      </Label>
      <Button label="Save slot" busy={isSubmitting} onPress={submit} />
      <DiscardGuard what="edit" hasChanges={hasChanges} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  heading: { width: '100%' },
});
