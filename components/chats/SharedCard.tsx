import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ImageRow from '@/components/ui/ImageRow';
import { formatPosition } from '@/rules/time';
import { openPlayer } from '@/store/player-store';
import type { Message } from '@/types/chats';

interface SharedCardProps {
  message: Pick<Message, 'episode' | 'clip'>;
  onLongPress?(): void;
}

/** An episode card resumes its episode; a clip card opens the episode at the clip. */
export default function SharedCard({ message: { episode, clip }, onLongPress }: SharedCardProps): ReactNode {
  if (clip) {
    const place = `Clip · Episode ${clip.episodeNumber} at ${formatPosition(clip.startSec)}`;
    return (
      <ImageRow
        onLongPress={onLongPress}
        style={styles.card}
        imageUrl={clip.posterUrl}
        title={clip.titleName}
        detail={clip.caption ? `${place}\n${clip.caption}` : place}
        onPress={() => openPlayer(clip.episodeId, { startSec: clip.startSec, isGlimpse: true })}
      />
    );
  }
  return (
    episode && (
      <ImageRow
        onLongPress={onLongPress}
        style={styles.card}
        imageUrl={episode.coverUrl}
        title={episode.titleName}
        detail={`Episode ${episode.number}`}
        onPress={() => openPlayer(episode.episodeId)}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: { width: 290, maxWidth: '100%', marginHorizontal: 0, marginBottom: 0 },
});
