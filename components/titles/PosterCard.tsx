import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import PlanToggle from '@/components/library/PlanToggle';
import Label from '@/components/ui/Label';
import Picture from '@/components/ui/Picture';
import Touchable from '@/components/ui/Touchable';
import { POSTER_WIDTH, RADIUS, SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { WEEKDAYS } from '@/constants/weekdays';
import { usePalette } from '@/hooks/use-palette';
import type { TitleSummary } from '@/types/titles';

const COVER_HEIGHT = 200;

interface PosterCardProps {
  title: TitleSummary;
  /** The pill's two ends, in place of the audio and the airing day. */
  pill?: [string, string];
  /** In place of the Plan to watch toggle. */
  corner?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function pillOf({ hasDub, status, airingDay, episodeCount }: TitleSummary): [string, string] {
  const audio = hasDub ? 'Sub · Dub' : 'Sub';
  if (status === 'airing') return [audio, WEEKDAYS[(airingDay ?? 0) - 1] ?? 'Airing'];
  if (status === 'upcoming') return [audio, 'Soon'];
  return [audio, episodeCount ? `${episodeCount} ep` : ''];
}

export default function PosterCard({
  title,
  pill = pillOf(title),
  corner,
  style,
}: PosterCardProps): ReactNode {
  const backgroundColor = usePalette().surface;
  return (
    <View style={[styles.card, { backgroundColor }, style]}>
      <Touchable role="link" label={title.name} onPress={() => router.push(`/title/${title.id}`)}>
        <Picture url={title.coverUrl} name={title.name} initialsSize={48} style={styles.cover} />
        <View style={styles.name}>
          <Label bold centered numberOfLines={2}>
            {title.name}
          </Label>
        </View>
      </Touchable>
      <View style={[styles.pill, { backgroundColor }]}>
        <Label size="caption" bold tone="accentText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {pill[0]}
        </Label>
        <Label size="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {pill[1]}
        </Label>
      </View>
      <View style={styles.toggle}>{corner ?? <PlanToggle title={title} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: POSTER_WIDTH, borderRadius: RADIUS.card, overflow: 'hidden' },
  cover: { height: COVER_HEIGHT },
  pill: {
    position: 'absolute',
    pointerEvents: 'none',
    top: SPACE.sm,
    left: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  toggle: { position: 'absolute', top: COVER_HEIGHT - TOUCH_SIZE - SPACE.sm, right: SPACE.sm },
  name: { minHeight: 60, justifyContent: 'center', padding: SPACE.sm },
});
