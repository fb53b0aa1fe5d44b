import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PostCard from '@/components/friends/PostCard';
import ImageRow from '@/components/ui/ImageRow';
import { usePalette } from '@/hooks/use-palette';
import type { Status } from '@/types/statuses';

interface StatusCardProps {
  status: Status;
  onMenu(): void;
}

export default function StatusCard({ status, onMenu }: StatusCardProps): ReactNode {
  const palette = usePalette();
  const { episode } = status;
  return (
    <PostCard post={status} kind="status" onMenu={onMenu}>
      {episode && (
        <ImageRow
          imageUrl={episode.coverUrl}
          title={episode.titleName}
          detail={`Watching episode ${episode.number}`}
          onPress={() => router.push(`/title/${episode.titleId}`)}
          style={[styles.episode, { backgroundColor: palette.page }]}
        />
      )}
    </PostCard>
  );
}

const styles = StyleSheet.create({
  episode: { marginHorizontal: 0, marginBottom: 0 },
});
