import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Label from '@/components/ui/Label';
import { RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import type { TitleStatus, TitleSummary } from '@/types/titles';

const STATUS_NAMES: Record<TitleStatus, string> = {
  upcoming: 'Upcoming',
  airing: 'Airing',
  hiatus: 'On hiatus',
  finished: 'Finished',
};

interface FactsStripProps {
  title: TitleSummary;
}

export default function FactsStrip({ title }: FactsStripProps): ReactNode {
  const palette = usePalette();
  const facts = Object.entries({
    Status: title.status && STATUS_NAMES[title.status],
    Episodes: title.episodeCount,
    Audio: title.hasDub ? 'Sub · Dub' : 'Sub',
  }).filter(([, value]) => value);
  return (
    <View style={[styles.strip, { backgroundColor: palette.surface }]}>
      {facts.map(([name, value]) => (
        <View key={name} accessible style={styles.fact}>
          <Label size="caption" tone="muted" centered>
            {name}
          </Label>
          <Label bold centered>
            {value}
          </Label>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', padding: SPACE.md, borderRadius: RADIUS.card },
  fact: { flexGrow: 1, flexShrink: 1 },
});
