import { useEffect, useRef, type ReactNode } from 'react';
import type { CallVideoProps } from '@/types/call-video';

export default function CallVideo({ track, isInset, isMirrored }: CallVideoProps): ReactNode {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (element.current) element.current.srcObject = new MediaStream([track]);
  }, [track]);
  return (
    <video
      ref={element}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: isInset ? 'cover' : 'contain',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
