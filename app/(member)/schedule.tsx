import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AiringSuggestions from '@/components/schedule/AiringSuggestions';
import CalendarButton from '@/components/schedule/CalendarButton';
import { isEditable, openReleaseEditor } from '@/components/schedule/open-release-editor';
import PermissionHint from '@/components/schedule/PermissionHint';
import { keyOf } from '@/components/schedule/release-status';
import ReleaseRow from '@/components/schedule/ReleaseRow';
import WeekPicker from '@/components/schedule/WeekPicker';
import { linesFrom, type WeekLine } from '@/components/schedule/week-lines';
import Chip from '@/components/ui/Chip';
import Label from '@/components/ui/Label';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import SectionHeading from '@/components/ui/SectionHeading';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useAccount } from '@/hooks/use-account';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useWeek } from '@/hooks/use-schedule';
import type { Audio } from '@/types/common';

export default function SchedulePage(): ReactNode {
  const clock = useLocalClock();
  const isStaff = useAccount((account) => account.role === 'staff');
  const prefersSub = useAccount((account) => account.audio === 'sub');
  // Until another day is picked, the page follows today across midnight.
  const [picked, setPicked] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const [audio, setAudio] = useState<Audio | undefined>(prefersSub ? 'sub' : undefined);
  const date = picked ?? clock.today;
  const week = useWeek(date, { timezone: clock.timeZone, scope: showsAll ? 'all' : 'library', audio });
  const isEmptyWeek = week.data?.days.every((day) => day.items.length === 0);
  const emptyWeekAdvice = showsAll ? 'Try another week.' : 'Ring the bell of an airing title to follow it.';

  function renderLine(line: WeekLine): ReactNode {
    if ('heading' in line) {
      return (
        <>
          <SectionHeading title={line.heading} />
          {line.isEmpty && (
            <Label tone="muted" style={styles.quietDay}>
              Nothing on this day. Days with a dot have releases.
            </Label>
          )}
        </>
      );
    }
    const onEdit = isStaff && isEditable(line) ? () => openReleaseEditor(line) : undefined;
    return <ReleaseRow item={line} clock={clock} onEdit={onEdit} />;
  }

  return (
    <Page title="Schedule" actions={<CalendarButton />}>
      <View style={styles.controls}>
        <WeekPicker
          date={date}
          today={clock.today}
          week={week.data}
          onChange={(day) => setPicked(day === clock.today ? undefined : day)}
        />
        <View style={styles.filters}>
          <Chip label="All airing" checked={showsAll} onPress={() => setShowsAll(!showsAll)} />
          <Chip
            label="Sub"
            checked={audio !== 'dub'}
            onPress={() => setAudio(audio === 'dub' ? undefined : 'dub')}
          />
          <Chip
            label="Dub"
            checked={audio !== 'sub'}
            onPress={() => setAudio(audio === 'sub' ? undefined : 'sub')}
          />
        </View>
      </View>
      <QueryList
        // Keyed, so that a picked day starts at the top.
        key={date}
        query={{ ...week, data: week.data && linesFrom(date, week.data, clock.today) }}
        extraData={clock}
        keyExtractor={(line) => ('heading' in line ? line.date : keyOf(line))}
        getItemType={(line) => ('heading' in line ? 'day' : 'release')}
        ListHeaderComponent={PermissionHint}
        ListFooterComponent={
          isEmptyWeek && !showsAll ? <AiringSuggestions date={date} audio={audio} clock={clock} /> : null
        }
        renderItem={({ item }) => <>{renderLine(item)}</>}
        empty={{
          icon: 'calendar-blank-outline',
          title: 'Nothing this week',
          detail: emptyWeekAdvice,
          action: showsAll ? undefined : { label: 'See what is airing', onPress: () => setShowsAll(true) },
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.md, paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
  quietDay: { marginHorizontal: GUTTER, marginBottom: SPACE.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
