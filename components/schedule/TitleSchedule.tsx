import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '@/components/ui/Label';
import MenuRow from '@/components/ui/MenuRow';
import QueryView from '@/components/ui/QueryView';
import SectionHeading from '@/components/ui/SectionHeading';
import { GUTTER } from '@/constants/metrics';
import { useTitleDetail } from '@/hooks/use-catalogue';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useUpcoming } from '@/hooks/use-schedule';
import { nameRelease } from '@/rules/release-wording';
import { isEditable, openReleaseEditor } from './open-release-editor';
import { keyOf, statusOf } from './release-status';
import SlotEditor from './SlotEditor';

interface TitleScheduleProps {
  titleId: string;
}

/** For staff: a title's weekly slot, and the coming releases to move, delay or cancel. */
export default function TitleSchedule({ titleId }: TitleScheduleProps): ReactNode {
  const title = useTitleDetail(titleId);
  const upcoming = useUpcoming(titleId);
  const clock = useLocalClock();
  return (
    <>
      <SectionHeading title="Weekly slot" />
      <View style={styles.inset}>
        {/* The form takes its values once, so it waits for a fresh answer. */}
        <QueryView query={{ ...title, data: title.isFetchedAfterMount ? title.data : undefined }}>
          {(fresh) => <SlotEditor title={fresh} />}
        </QueryView>
      </View>
      <SectionHeading title="Coming releases" />
      <QueryView query={upcoming}>
        {(items) =>
          items.length === 0 ? (
            <Label tone="muted" style={styles.inset}>
              Nothing is coming. Set a slot, or import a schedule.
            </Label>
          ) : (
            items.map((item) => (
              <MenuRow
                key={keyOf(item)}
                icon="calendar-clock"
                title={nameRelease(item)}
                detail={`${clock.dayAndTimeOf(item.airsAt)} · ${statusOf(item, clock).text}`}
                onPress={isEditable(item) ? () => openReleaseEditor(item) : undefined}
              />
            ))
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: GUTTER },
});
