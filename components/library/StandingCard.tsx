import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import ProgressBar from '@/components/ui/ProgressBar';
import { RADIUS, SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { useStanding } from '@/hooks/use-standing';

export default function StandingCard(): ReactNode {
  const { streakDays, xp, level, xpToNextLevel, levelFraction } = useStanding();
  const backgroundColor = usePalette().surface;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.line}>
        <Label size="shelf">{`Level ${level}`}</Label>
        <View style={styles.streak}>
          <Icon name="fire" tone={streakDays > 0 ? 'accentText' : 'muted'} />
          <Label bold>{`${streakDays}-day streak`}</Label>
        </View>
      </View>
      <ProgressBar fraction={levelFraction} label={`Progress to level ${level + 1}`} />
      <View style={styles.line}>
        <Label size="caption" bold>{`${xp} XP`}</Label>
        <Label size="caption" tone="muted">{`${xpToNextLevel} more to level ${level + 1}`}</Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.sm, borderRadius: RADIUS.card },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  streak: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
