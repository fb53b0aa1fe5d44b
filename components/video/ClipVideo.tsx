import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '@/store/session-store';
import type { ClipVideoProps } from '@/types/clip-video';

export default function ClipVideo(props: ClipVideoProps): ReactNode {
  const { url, isPlaying, loop = false, muted = false, controls = false } = props;
  const player = useVideoPlayer({ uri: absoluteUrl(url) }, (created) => {
    created.timeUpdateEventInterval = 0.25;
  });
  const onTime = useEffectEvent((seconds: number) => {
    if (player.playing && player.duration > 0) props.onProgress?.(Math.min(1, seconds / player.duration));
  });
  const onFailed = useEffectEvent(() => props.onFailed?.());

  useEffect(() => {
    const listeners = [
      player.addListener('timeUpdate', ({ currentTime }) => onTime(currentTime)),
      player.addListener('statusChange', ({ status }) => status === 'error' && onFailed()),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [player]);

  useEffect(() => {
    player.loop = loop;
    player.muted = muted;
  }, [player, loop, muted]);

  useEffect(() => (isPlaying ? player.play() : player.pause()), [player, isPlaying]);

  return (
    <VideoView
      player={player}
      nativeControls={controls}
      contentFit="contain"
      // Android's default surface lags behind a scrolling list.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
