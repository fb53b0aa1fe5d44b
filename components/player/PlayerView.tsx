import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PALETTES } from '@/constants/palette';
import { usePauseForCall } from '@/hooks/use-calls';
import { PaletteContext } from '@/hooks/use-palette';
import type { Playback } from '@/hooks/use-playback';
import { useTurnsWithVoice } from '@/hooks/use-turns-with-voice';
import FullOverlay from './FullOverlay';
import MiniStrip from './MiniStrip';
import PlayerFrame from './PlayerFrame';
import VideoSurface from './VideoSurface';

interface PlayerViewProps {
  playback: Playback;
  isMini: boolean;
  /** Beneath the full player's heading. */
  renderStrip?(areControlsShown: boolean): ReactNode;
  /** Above the controls. */
  children?: ReactNode;
}

export default function PlayerView({ playback, isMini, renderStrip, children }: PlayerViewProps): ReactNode {
  usePauseForCall(playback);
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
  useTurnsWithVoice(playback);
  return (
    <PlayerFrame isMini={isMini} picture={picture}>
      {isMini ? (
        <MiniStrip playback={playback} />
      ) : (
        <PaletteContext value={PALETTES.dark}>
          <FullOverlay playback={playback} renderStrip={renderStrip} />
        </PaletteContext>
      )}
      {children}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { opacity: 0 },
});
