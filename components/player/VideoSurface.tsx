import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePauseOutOfSight } from '@/hooks/use-pause-out-of-sight';
import type { VideoSurfaceProps } from '@/types/video-surface';

const ARRIVED_WITHIN_SEC = 1.5;
/** The player's events about our own play and pause arrive within this time. */
const OBEYS_WITHIN_MS = 500;

export default function VideoSurface(props: VideoSurfaceProps): ReactNode {
  const { load, seek, isPaused, isMuted, subtitleLang, rate = 1 } = props;
  const player = useVideoPlayer(null, (created) => {
    created.timeUpdateEventInterval = 0.25;
    created.preservesPitch = true;
  });
  const [isFloating, setFloating] = useState(false);
  usePauseOutOfSight(player, isFloating);
  // Until the player gets to where it was sent, its clock shows the old position or zero.
  const trip = useRef<{ toSec: number; stage: 'replacing' | 'landing' | 'seeking' }>(undefined);
  const order = useRef({ isPaused, at: 0 });

  const readClock = useEffectEvent(() => {
    const pending = trip.current;
    if (!load || player.status !== 'readyToPlay' || pending?.stage === 'replacing') return;
    if (pending && Math.abs(player.currentTime - pending.toSec) > ARRIVED_WITHIN_SEC) return;
    trip.current = undefined;
    if (pending?.stage === 'landing') props.onLanded();
    else props.onTime(player.currentTime);
  });
  const onStatus = useEffectEvent(() => {
    if (player.status === 'error') return props.onFailed();
    props.onBuffering(player.status === 'loading');
    const pending = trip.current;
    // iOS drops a seek that is made before the item is ready.
    if (player.status === 'readyToPlay' && pending?.stage === 'landing') {
      if (Math.abs(player.currentTime - pending.toSec) > ARRIVED_WITHIN_SEC)
        player.currentTime = pending.toSec;
    }
    readClock();
  });
  const onPlaying = useEffectEvent((isPlaying: boolean) => {
    if (isPlaying !== order.current.isPaused || Date.now() - order.current.at < OBEYS_WITHIN_MS) return;
    // Waiting for data also counts as not playing, but is no pause.
    if (!trip.current && player.status === 'readyToPlay') props.onPausedChange(!isPlaying);
  });
  const onEnd = useEffectEvent(() => {
    if (load && (trip.current?.stage ?? 'seeking') === 'seeking') props.onEnded();
  });
  const onRefused = useEffectEvent(() => props.onFailed());

  useEffect(() => {
    const listeners = [
      player.addListener('timeUpdate', () => readClock()),
      player.addListener('statusChange', () => onStatus()),
      player.addListener('playingChange', ({ isPlaying }) => onPlaying(isPlaying)),
      player.addListener('playToEnd', () => onEnd()),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [player]);

  useEffect(() => {
    if (!load) return;
    let isCurrent = true;
    trip.current = { toSec: load.startSec, stage: 'replacing' };
    player.replaceAsync({ uri: load.url }).then(
      () => {
        if (!isCurrent) return;
        trip.current = { toSec: load.startSec, stage: 'landing' };
        player.currentTime = load.startSec;
        readClock();
      },
      () => isCurrent && onRefused(),
    );
    return () => {
      isCurrent = false;
    };
  }, [player, load]);

  useEffect(() => {
    if (!seek) return;
    trip.current = { toSec: seek.toSec, stage: 'seeking' };
    player.currentTime = seek.toSec;
    // Picture-in-picture's button may have started a video that its party keeps paused.
    if (order.current.isPaused) player.pause();
  }, [player, seek]);

  useEffect(() => {
    order.current = { isPaused, at: Date.now() };
    if (isPaused) player.pause();
    else player.play();
  }, [player, isPaused]);

  useEffect(() => {
    // On iOS, setting a speed also starts the video.
    if (!isPaused && player.playbackRate !== rate) player.playbackRate = rate;
  }, [player, rate, isPaused]);

  useEffect(() => {
    player.muted = isMuted;
  }, [player, isMuted]);

  // The stream's own subtitles show only in picture-in-picture; elsewhere the app draws the cues.
  useEffect(() => {
    const wanted = player.availableSubtitleTracks.find((track) => track.language === subtitleLang);
    player.subtitleTrack = (isFloating && wanted) || null;
  }, [player, isFloating, subtitleLang, isPaused]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      // Android's default surface ignores the mini-player's clipping and fading.
      surfaceType="textureView"
      allowsPictureInPicture
      startsPictureInPictureAutomatically={!isPaused}
      onPictureInPictureStart={() => setFloating(true)}
      onPictureInPictureStop={() => setFloating(false)}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
