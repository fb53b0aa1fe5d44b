import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { CONTROL_HEIGHT, GUTTER, TOUCH_SIZE } from '@/constants/metrics';
import { mondayOf, weekDates } from '@/rules/schedule';
import { shiftDate } from '@/rules/time';
import type { ScheduleWeek } from '@/types/schedule';

interface WeekPickerProps {
  date: string;
  today: string;
  week: ScheduleWeek | undefined;
  onChange(date: string): void;
}

const write = (date: string, pattern: string): string => format(parseISO(date), pattern);

export default function WeekPicker({ date, today, week, onChange }: WeekPickerProps): ReactNode {
  const monday = mondayOf(date);
  const sunday = shiftDate(monday, 6);
  const isThisYear = write(sunday, 'yyyy') === write(today, 'yyyy');
  const dates = weekDates(date);
  // On a narrow phone the days reach into the gutters, so that each stays wide enough for a thumb.
  const marginHorizontal = Math.min(0, (useWindowDimensions().width - 7 * TOUCH_SIZE) / 2 - GUTTER);
  const segments = dates.map((day, index) => {
    const count = week?.days[index]?.items.length ?? 0;
    return {
      value: day,
      label: day === today ? 'Today' : write(day, 'EEE'),
      caption: `${write(day, 'd')}${count > 0 ? ' •' : ''}`,
      spokenLabel: `${day === today ? 'Today, ' : ''}${write(day, 'EEEE d MMMM')}, ${count} listed`,
    };
  });
  return (
    <View>
      <View style={styles.weeks}>
        <Label size="control" bold maxFontSizeMultiplier={1.2} style={styles.range}>
          {write(monday, 'd MMM')} – {write(sunday, isThisYear ? 'd MMM' : 'd MMM yyyy')}
        </Label>
        {!dates.includes(today) && <Button kind="plain" label="Today" onPress={() => onChange(today)} />}
        <IconButton icon="chevron-left" label="Previous week" onPress={() => onChange(shiftDate(date, -7))} />
        <IconButton icon="chevron-right" label="Next week" onPress={() => onChange(shiftDate(date, 7))} />
      </View>
      <SegmentedControl
        label="Day"
        segments={segments}
        value={date}
        onChange={onChange}
        style={{ marginHorizontal }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', alignItems: 'center', minHeight: CONTROL_HEIGHT },
  range: { flex: 1 },
});
