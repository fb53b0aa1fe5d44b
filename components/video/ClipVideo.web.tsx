import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { absoluteUrl } from '@/store/session-store';
import type { ClipVideoProps } from '@/types/clip-video';

export default function ClipVideo(props: ClipVideoProps): ReactNode {
  const { url, isPlaying, loop, muted, controls } = props;
  const element = useRef<HTMLVideoElement>(null);
  const onBlocked = useEffectEvent(() => props.onBlocked?.());

  useEffect(() => {
    if (!isPlaying) element.current?.pause();
    else element.current?.play().catch((error: Error) => error.name === 'NotAllowedError' && onBlocked());
  }, [url, isPlaying]);

  return (
    <video
      ref={element}
      src={absoluteUrl(url)}
      preload="auto"
      playsInline
      loop={loop}
      muted={muted}
      controls={controls}
      onTimeUpdate={({ currentTarget: { paused, currentTime, duration } }) => {
        if (!paused && duration > 0) props.onProgress?.(Math.min(1, currentTime / duration));
      }}
      onError={() => props.onFailed?.()}
      style={FILL}
    />
  );
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;
