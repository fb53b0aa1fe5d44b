import type { ReactNode } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import FormField from '@/components/ui/FormField';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { MINIMUM_AGE, type Newcomer } from '@/types/accounts';

const AGE_STATEMENT = `I am ${MINIMUM_AGE} or over`;

interface NewcomerFieldsProps<Input extends Newcomer, Output> {
  control: Control<Input, unknown, Output>;
}

/** What every new account gives, whether it starts from a password or from a link. */
export default function NewcomerFields<Input extends Newcomer, Output>({
  control,
}: NewcomerFieldsProps<Input, Output>): ReactNode {
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name: 'ageConfirmed' as Path<Input> });
  const isConfirmed = field.value === true;
  return (
    <>
      <FormField
        control={control}
        name={'username' as Path<Input>}
        label="Username"
        hint="3 to 20 letters, digits or underscores."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name={'birthYear' as Path<Input>}
        label="Year of birth"
        numeric
        maxLength={4}
      />
      <View style={[styles.notice, { backgroundColor: palette.surface }]}>
        <Label tone="muted">
          Content is meant for older teens and adults and includes violence, suggestive content and strong
          language.
        </Label>
        <Touchable
          role="checkbox"
          label={AGE_STATEMENT}
          aria-checked={isConfirmed}
          onPress={() => field.onChange(!isConfirmed)}
          style={styles.check}
        >
          <Icon name={isConfirmed ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} tone="accent" />
          <Label size="control" bold style={styles.statement}>
            {AGE_STATEMENT}
          </Label>
        </Touchable>
        {fieldState.error && (
          <Label tone="danger" role="alert">
            {fieldState.error.message}
          </Label>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.card },
  check: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  statement: { flex: 1 },
});
