import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Label from '@/components/ui/Label';
import Touchable from '@/components/ui/Touchable';
import ClipVideo from '@/components/video/ClipVideo';
import { RADIUS, SPACE } from '@/constants/metrics';
import { VIDEO_SHADE } from '@/constants/player';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useWatchReport } from '@/hooks/use-reel';
import { useConnection } from '@/store/connection-store';
import { closePlayer, usePlayerState } from '@/store/player-store';
import { absoluteUrl } from '@/store/session-store';
import type { Reel } from '@/types/reels';

/** The reel that is `shown` plays, the `next` loads, and those `away` are only a poster. */
export type ReelPlace = 'shown' | 'next' | 'away';

const HALTS = {
  paused: { icon: 'play', label: 'Play reel', note: undefined },
  episode: { icon: 'play', label: 'Play reel', note: 'Tap to close the episode and play this reel' },
  failed: { icon: 'reload', label: 'Try again', note: 'This reel did not load. Tap to try again.' },
} as const;

interface ReelPictureProps {
  reel: Reel;
  place: ReelPlace;
  onRetry(): void;
}

export default function ReelPicture({ reel, place, onRetry }: ReelPictureProps): ReactNode {
  const [ownHalt, setOwnHalt] = useState<'paused' | 'failed'>();
  if (place === 'away' && ownHalt) setOwnHalt(undefined);
  const isEpisodeOpen = usePlayerState(({ request }) => request !== undefined);
  const isOnline = useConnection((connection) => connection.isOnline);
  const isInFront = useIsInFront();
  const reason = isEpisodeOpen ? 'episode' : ownHalt;
  const halt = reason && HALTS[reason];
  const isPlaying = place === 'shown' && isInFront && isOnline && !halt;
  const onProgress = useWatchReport(reel.id, isPlaying);

  function press(): void {
    if (isEpisodeOpen) closePlayer();
    if (ownHalt === 'failed') onRetry();
    setOwnHalt(halt ? undefined : 'paused');
  }

  const poster = { uri: absoluteUrl(reel.posterUrl) };
  return (
    <View style={StyleSheet.absoluteFill}>
      <Image
        source={poster}
        accessibilityLabel=""
        blurRadius={40}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Image source={poster} accessibilityLabel="" contentFit="contain" style={StyleSheet.absoluteFill} />
      {place !== 'away' && ownHalt !== 'failed' && (
        <ClipVideo
          loop
          url={reel.videoUrl}
          isPlaying={isPlaying}
          onProgress={onProgress}
          onBlocked={() => setOwnHalt('paused')}
          onFailed={() => setOwnHalt('failed')}
        />
      )}
      <Touchable
        label={halt?.label ?? 'Pause reel'}
        onPress={press}
        style={[StyleSheet.absoluteFill, styles.centre]}
      >
        {halt && !halt.note && (
          <View style={styles.halt}>
            <Icon name={halt.icon} size={40} />
          </View>
        )}
      </Touchable>
      {/* At the top, where a long caption cannot reach it. */}
      {halt?.note && (
        <View style={[styles.halt, styles.note]}>
          <Icon name={halt.icon} size={28} />
          <Label style={styles.words}>{halt.note}</Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.35 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  note: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: SPACE.sm,
    maxWidth: '90%',
    marginTop: SPACE.lg,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1 },
  halt: {
    alignItems: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.dialog,
    backgroundColor: VIDEO_SHADE,
  },
});
