import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Spinner from '@/components/ui/Spinner';
import { VIDEO_SHADE } from '@/constants/player';
import { useFadingControls } from '@/hooks/use-fading-controls';
import type { Playback } from '@/hooks/use-playback';
import { usePlayerKeys } from '@/hooks/use-player-keys';
import { useSubtitleCues } from '@/hooks/use-subtitle-cues';
import ChoiceButtons from './ChoiceButtons';
import ChoiceSheet, { type ChoiceMenu } from './ChoiceSheet';
import CueOverlay from './CueOverlay';
import PlaybackNotes from './PlaybackNotes';
import PlaybackPrompt from './PlaybackPrompt';
import PlayerHeading from './PlayerHeading';
import Timeline from './Timeline';
import Transport from './Transport';

interface FullOverlayProps {
  playback: Playback;
  renderStrip?(areControlsShown: boolean): ReactNode;
}

export default function FullOverlay({ playback, renderStrip }: FullOverlayProps): ReactNode {
  const { episode, phase, positionSec, choices } = playback;
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [menu, setMenu] = useState<ChoiceMenu>();
  const [scrubSec, setScrubSec] = useState<number>();
  const { areShown, wake, hide } = useFadingControls(
    playback.surface.isPaused || menu !== undefined || scrubSec !== undefined,
  );
  const subtitles = useSubtitleCues(choices.track?.url);
  usePlayerKeys(playback, menu === undefined, wake);
  const isAsking = phase === 'choosing' || phase === 'ended' || phase === 'failed';

  return (
    <View
      style={[styles.fill, areShown && styles.shade]}
      onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && wake()}
    >
      <Pressable
        role="button"
        aria-label={areShown ? 'Hide controls' : 'Show controls'}
        onPress={areShown ? hide : wake}
        style={StyleSheet.absoluteFill}
      />
      {playback.hasPicture && !isAsking && (
        <CueOverlay cues={subtitles.cues} positionSec={positionSec} avoidsControls={areShown} />
      )}
      <View style={[styles.layer, { top, right, bottom, left }]} onTouchStart={wake}>
        {areShown && <PlayerHeading episode={episode} />}
        {renderStrip?.(areShown)}
        <PlaybackNotes
          playback={playback}
          areControlsShown={areShown}
          retrySubtitles={subtitles.hasFailed ? subtitles.retry : undefined}
        />
        <View style={[styles.fill, styles.gap]}>{isAsking && <PlaybackPrompt playback={playback} />}</View>
        {areShown && episode && !isAsking && (
          <>
            <Timeline
              positionSec={scrubSec ?? positionSec}
              durationSec={episode.durationSec}
              disabled={!playback.canSeek}
              onScrub={setScrubSec}
              onSeek={playback.seekTo}
            />
            <ChoiceButtons playback={playback} onOpen={setMenu} />
          </>
        )}
      </View>
      {!isAsking && (
        <View style={styles.centre} onTouchStart={wake}>
          {areShown && playback.hasPicture ? (
            <Transport playback={playback} />
          ) : (
            playback.isBusy && (
              <View>
                <Spinner />
              </View>
            )
          )}
        </View>
      )}
      {menu && episode && (
        <ChoiceSheet menu={menu} episode={episode} choices={choices} onClose={() => setMenu(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shade: { backgroundColor: VIDEO_SHADE },
  layer: { position: 'absolute', pointerEvents: 'box-none' },
  gap: { justifyContent: 'center', pointerEvents: 'box-none' },
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
