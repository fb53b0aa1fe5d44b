import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import SeekBar from '@/components/player/SeekBar';
import VideoSurface from '@/components/player/VideoSurface';
import IconButton from '@/components/ui/IconButton';
import Label from '@/components/ui/Label';
import Spinner from '@/components/ui/Spinner';
import { RADIUS, SPACE } from '@/constants/metrics';
import { VIDEO_GROUND } from '@/constants/player';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { formatPosition } from '@/rules/time';
import { usePlayerState } from '@/store/player-store';
import { absoluteUrl } from '@/store/session-store';

interface ReelPreviewProps {
  streamUrl: string;
  durationSec: number;
  startSec: number;
  endSec: number;
  onMove(startSec: number): void;
}

/** Plays the chosen stretch of the episode, over and over. The bar moves the stretch. */
export default function ReelPreview(props: ReelPreviewProps): ReactNode {
  const { streamUrl, durationSec, startSec, endSec, onMove } = props;
  const [load, setLoad] = useState({ url: absoluteUrl(streamUrl), startSec });
  const [stage, setStage] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [wantsPlay, setWantsPlay] = useState(false);
  const [lap, setLap] = useState(0);
  const [heldSec, setHeldSec] = useState<number>();
  const isPlayerFull = usePlayerState(({ request, isMini }) => request !== undefined && !isMini);
  const isPlaying = useIsInFront() && wantsPlay && !isPlayerFull;
  // Each new object is a command: when the stream is ready, when the start moves, and for every lap.
  const seek = useMemo(
    () => (stage === 'ready' ? { toSec: startSec, lap } : undefined),
    [stage, startSec, lap],
  );
  const startAgain = (): void => setLap(lap + 1);
  const shownSec = heldSec ?? startSec;

  function press(): void {
    if (stage !== 'failed') return setWantsPlay(!wantsPlay);
    setStage('loading');
    setLoad({ url: absoluteUrl(streamUrl), startSec });
  }

  return (
    <View>
      <View style={styles.picture}>
        <VideoSurface
          load={load}
          seek={seek}
          isPaused={!isPlaying}
          isMuted={false}
          onLanded={() => setStage('ready')}
          onTime={(positionSec) => positionSec >= endSec && startAgain()}
          onEnded={() => {
            setWantsPlay(false);
            startAgain();
          }}
          onPausedChange={(isPaused) => setWantsPlay(!isPaused)}
          onBuffering={() => undefined}
          onFailed={() => setStage('failed')}
        />
        {stage === 'loading' && (
          <View style={StyleSheet.absoluteFill}>
            <Spinner />
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={stage === 'failed' ? 'reload' : isPlaying ? 'pause' : 'play'}
          label={stage === 'failed' ? 'Reload preview' : isPlaying ? 'Pause preview' : 'Play preview'}
          onPress={press}
        />
        <SeekBar
          positionSec={shownSec}
          durationSec={durationSec}
          spokenValue={`Starts at ${formatPosition(shownSec)}`}
          onScrub={setHeldSec}
          onSeek={(toSec) => {
            setHeldSec(undefined);
            onMove(toSec);
          }}
        />
        <Label size="caption" tone="muted">
          {formatPosition(shownSec)} / {formatPosition(durationSec)}
        </Label>
      </View>
      {stage === 'failed' && (
        <Label tone="danger" role="alert">
          The preview did not load. Reload it, or post without it.
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: VIDEO_GROUND,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
