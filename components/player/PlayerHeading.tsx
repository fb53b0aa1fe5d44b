import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import { SPACE } from '@/constants/metrics';
import { toggleFullScreen } from '@/hooks/use-full-player';
import { closePlayer, shrinkPlayer } from '@/store/player-store';
import type { EpisodePlayback } from '@/types/episodes';

interface PlayerHeadingProps {
  episode?: EpisodePlayback;
}

export default function PlayerHeading({ episode }: PlayerHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <IconButton icon="close" label="Close player" onPress={closePlayer} />
      <View style={styles.names}>
        {episode && (
          <>
            <Label role="heading" size="control" bold numberOfLines={1}>
              {episode.title.name}
            </Label>
            <Label size="caption" numberOfLines={1}>
              Episode {episode.number}
              {episode.name ? ` · ${episode.name}` : ''}
            </Label>
          </>
        )}
      </View>
      <IconButton icon="picture-in-picture-bottom-right" label="Floating window" onPress={shrinkPlayer} />
      {toggleFullScreen && <IconButton icon="fullscreen" label="Full screen" onPress={toggleFullScreen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.sm },
  names: { flex: 1 },
});
