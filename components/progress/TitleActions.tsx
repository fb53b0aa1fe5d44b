import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LibrarySheet from '@/components/library/LibrarySheet';
import Button from '@/components/ui/Button';
import { LIBRARY_LISTS } from '@/constants/library';
import { SPACE } from '@/constants/metrics';
import { useLibraryPlace } from '@/hooks/use-library';
import { useTitleProgress } from '@/hooks/use-progress';
import { upNext } from '@/rules/progress';
import { formatPosition } from '@/rules/time';
import { openPlayer } from '@/store/player-store';
import type { EpisodeSummary, TitleSummary } from '@/types/titles';

interface TitleActionsProps {
  title: TitleSummary & { episodes: EpisodeSummary[] };
}

function playLabel(next: { episode: EpisodeSummary; positionSec: number } | undefined): string {
  if (!next) return 'No episodes yet';
  const { episode, positionSec } = next;
  return positionSec > 0
    ? `Resume E${episode.number} · ${formatPosition(positionSec)}`
    : `Play E${episode.number}`;
}

export default function TitleActions({ title }: TitleActionsProps): ReactNode {
  const { status } = useLibraryPlace(title.id);
  const { saved, isLoading } = useTitleProgress(title.id);
  const [isChoosing, setChoosing] = useState(false);
  const next = upNext(title.episodes, saved);
  const listName = LIBRARY_LISTS.find(({ value }) => value === status)?.label;
  return (
    <View style={styles.row}>
      <Button
        kind="tonal"
        icon={status ? 'bookmark' : 'bookmark-outline'}
        label={listName ?? 'Add to library'}
        spokenLabel={listName && `Library status: ${listName}`}
        onPress={() => setChoosing(true)}
        style={styles.button}
      />
      <Button
        icon="play"
        label={playLabel(next)}
        busy={isLoading}
        disabled={!next}
        onPress={() => next && openPlayer(next.episode.id)}
        style={styles.button}
      />
      {isChoosing && (
        <LibrarySheet heading="Library status" title={title} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Where the two do not fit side by side, Play goes on top.
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
