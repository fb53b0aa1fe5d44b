import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ImageRow from '@/components/ui/ImageRow';
import Label from '@/components/ui/Label';
import SectionHeading from '@/components/ui/SectionHeading';
import Shelf from '@/components/ui/Shelf';
import { GUTTER } from '@/constants/metrics';
import { useAccount } from '@/hooks/use-account';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useWeek } from '@/hooks/use-schedule';
import { nameRelease } from '@/rules/release-wording';
import { keyOf, statusOf } from './release-status';

/** A shelf draws every card at once. Schedule lists the whole day. */
const MAX_CARDS = 20;

const openSchedule = (): void => router.push('/schedule');

export default function TodayShelf(): ReactNode {
  const clock = useLocalClock();
  const audio = useAccount((account) => (account.audio === 'sub' ? 'sub' : undefined));
  const { data } = useWeek(clock.today, { timezone: clock.timeZone, scope: 'library', audio });
  const items = data?.days.find((day) => day.date === clock.today)?.items;
  if (!items) return null;
  if (items.length === 0) {
    return (
      <View>
        <SectionHeading title="Today" onSeeAll={openSchedule} />
        <Label tone="muted" style={styles.empty}>
          Nothing from your library airs today.
        </Label>
      </View>
    );
  }
  return (
    <Shelf title="Today" onSeeAll={openSchedule}>
      {items.slice(0, MAX_CARDS).map((item) => {
        const { text, tone } = statusOf(item, clock);
        const detail = `${clock.timeOf(item.airsAt)} · ${nameRelease(item)}`;
        return (
          <ImageRow
            key={keyOf(item)}
            imageUrl={item.coverUrl}
            title={item.titleName}
            detail={detail}
            spokenLabel={`${item.titleName}, ${detail}, ${text}`}
            onPress={() => router.push(`/title/${item.titleId}`)}
            style={styles.card}
          >
            <Label size="caption" bold tone={tone}>
              {text}
            </Label>
          </ImageRow>
        );
      })}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  empty: { marginHorizontal: GUTTER },
  card: { width: 280, marginHorizontal: 0, marginBottom: 0, alignItems: 'stretch' },
});
