import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Button from '@/components/ui/Button';
import { useLocalClock } from '@/hooks/use-local-clock';
import { usePalette } from '@/hooks/use-palette';
import type { StartPickerProps } from '@/types/start-picker';

export default function StartPicker({ value, onChange }: StartPickerProps): ReactNode {
  const { scheme, accentText } = usePalette();
  const clock = useLocalClock();
  const shared = { value: new Date(value), minimumDate: new Date(clock.now) };
  const choose = (_: unknown, start: Date): void => onChange(start.toISOString());

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...shared}
        mode="datetime"
        aria-label="Start time"
        themeVariant={scheme}
        accentColor={accentText}
        onValueChange={choose}
        style={styles.picker}
      />
    );
  }
  // Android has no dialog for both, so the time's follows the date's.
  function askDayThenTime(): void {
    DateTimePickerAndroid.open({
      ...shared,
      mode: 'date',
      onValueChange: (_, day) =>
        DateTimePickerAndroid.open({ value: day, mode: 'time', onValueChange: choose }),
    });
  }
  const shown = clock.dayAndTimeOf(value);
  return (
    <Button
      kind="tonal"
      icon="calendar-clock"
      label={shown}
      spokenLabel={`Start time: ${shown}`}
      onPress={askDayThenTime}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start' },
});
