import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PALETTES } from '@/constants/palette';
import { PaletteContext } from '@/hooks/use-palette';
import { usePlayback } from '@/hooks/use-playback';
import type { PlayRequest } from '@/store/player-store';
import FullOverlay from './FullOverlay';
import MiniStrip from './MiniStrip';
import PlayerFrame from './PlayerFrame';
import VideoSurface from './VideoSurface';

interface EpisodePlayerProps {
  request: PlayRequest;
  isMini: boolean;
}

export default function EpisodePlayer({ request, isMini }: EpisodePlayerProps): ReactNode {
  const playback = usePlayback(request);
  const picture = (
    <>
      <View style={[styles.fill, !playback.hasPicture && styles.unseen]}>
        <VideoSurface {...playback.surface} />
      </View>
      {playback.isBusy && isMini && (
        <ActivityIndicator color={PALETTES.dark.text} aria-label="Loading" style={StyleSheet.absoluteFill} />
      )}
    </>
  );
  return (
    <PlayerFrame isMini={isMini} picture={picture}>
      {isMini ? (
        <MiniStrip playback={playback} />
      ) : (
        <PaletteContext value={PALETTES.dark}>
          <FullOverlay playback={playback} />
        </PaletteContext>
      )}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { opacity: 0 },
});
