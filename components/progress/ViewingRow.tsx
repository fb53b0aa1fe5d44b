import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import ImageRow from '@/components/ui/ImageRow';
import ProgressBar from '@/components/ui/ProgressBar';
import Touchable from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/use-palette';
import { useViewingPosition } from '@/hooks/use-progress';
import { formatPosition } from '@/rules/time';
import { openPlayer } from '@/store/player-store';
import type { Viewing } from '@/types/progress';

interface ViewingRowProps {
  viewing: Viewing;
  /** Follows the position, such as the day it was watched. */
  note?: string;
  onDismiss?(): void;
}

export default function ViewingRow({ viewing, note, onDismiss }: ViewingRowProps): ReactNode {
  const { title, episode } = viewing;
  const palette = usePalette();
  const positionSec = useViewingPosition(viewing);
  const midway = `${formatPosition(positionSec)} of ${formatPosition(episode.durationSec)}`;
  const place = positionSec === 0 ? 'Up next' : positionSec < episode.durationSec ? midway : 'Watched';
  return (
    <ImageRow
      imageUrl={title.coverUrl}
      title={title.name}
      detail={[`E${episode.number}`, place, note].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/title/${title.id}`)}
      trailing={
        <View style={styles.trailing}>
          {onDismiss && (
            <IconButton
              icon="close"
              size={18}
              tone="muted"
              label={`Dismiss ${title.name}`}
              onPress={onDismiss}
            />
          )}
          <Touchable
            label={`Play ${title.name}, episode ${episode.number}`}
            onPress={() => openPlayer(episode.id)}
            style={[styles.play, { backgroundColor: palette.filled }]}
          >
            <Icon name="play" size={28} tone="onFilled" />
          </Touchable>
        </View>
      }
    >
      <ProgressBar fraction={positionSec / episode.durationSec} label={`${title.name} progress`} />
    </ImageRow>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  play: { width: 50, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
