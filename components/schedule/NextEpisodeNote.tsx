import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import { SPACE } from '@/constants/metrics';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useUpcoming } from '@/hooks/use-schedule';
import { formatWait, nameRelease } from '@/rules/release-wording';

interface NextEpisodeNoteProps {
  titleId: string;
}

export default function NextEpisodeNote({ titleId }: NextEpisodeNoteProps): ReactNode {
  const clock = useLocalClock();
  const next = useUpcoming(titleId).data?.find((item) => Date.parse(item.airsAt) > clock.now);
  if (!next) return null;
  const wait = formatWait(Date.parse(next.airsAt) - clock.now);
  return (
    <View style={styles.note}>
      <Icon name="clock-outline" tone="accent" />
      <View style={styles.text}>
        <Label bold>
          {next.state === 'expected' ? `Next episode expected in ${wait}` : `Next episode in ${wait}`}
        </Label>
        <Label size="caption" tone="muted">
          {nameRelease(next)} · {clock.dayAndTimeOf(next.airsAt)}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
