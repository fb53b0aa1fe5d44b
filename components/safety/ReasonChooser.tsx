import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { REASON_NAMES } from '@/rules/report-wording';
import { reportReasonSchema, type Complaint } from '@/types/reports';

interface ReasonChooserProps {
  control: Control<Complaint, unknown, Complaint>;
}

export default function ReasonChooser({ control }: ReasonChooserProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <View>
      <View role="radiogroup" aria-label="Reason">
        {reportReasonSchema.options.map((reason) => {
          const isChosen = reason === field.value;
          return (
            <Touchable
              key={reason}
              role="radio"
              label={REASON_NAMES[reason]}
              aria-checked={isChosen}
              onPress={() => field.onChange(reason)}
              style={styles.reason}
            >
              <Icon
                name={isChosen ? 'radiobox-marked' : 'checkbox-blank-circle-outline'}
                tone={isChosen ? 'accent' : 'muted'}
              />
              <Label size="control" style={styles.name}>
                {REASON_NAMES[reason]}
              </Label>
            </Touchable>
          );
        })}
      </View>
      {fieldState.error && (
        <Label tone="danger" role="alert">
          Choose a reason.
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  name: { flex: 1 },
});
