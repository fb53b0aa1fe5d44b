import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ImageRow from '@/components/ui/ImageRow';
import Label from '@/components/ui/Label';
import { GUTTER, SPACE } from '@/constants/metrics';
import { describeClan } from '@/rules/clans';
import type { Clan } from '@/types/clans';

interface ClanSummaryProps {
  clan: Clan;
}

export default function ClanSummary({ clan }: ClanSummaryProps): ReactNode {
  if (clan.titleId === null) {
    return (
      <Label tone="muted" style={styles.plain}>
        {describeClan(clan)}
      </Label>
    );
  }
  return (
    <ImageRow
      imageUrl={clan.coverUrl}
      title={clan.name}
      detail={describeClan(clan)}
      onPress={() => router.push(`/title/${clan.titleId}`)}
    />
  );
}

const styles = StyleSheet.create({
  plain: { marginHorizontal: GUTTER, marginBottom: SPACE.md },
});
