import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView, type MediaStreamTrack } from 'react-native-webrtc';
import type { CallVideoProps } from '@/types/call-video';

export default function CallVideo({ track, isInset, isMirrored }: CallVideoProps): ReactNode {
  const [streamUrl, setStreamUrl] = useState<string>();
  useEffect(() => {
    // The native view finds its track through a stream. The track itself is the call's to release.
    const stream = new MediaStream([track as unknown as MediaStreamTrack]);
    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);
  return (
    <RTCView
      streamURL={streamUrl}
      mirror={isMirrored}
      objectFit={isInset ? 'cover' : 'contain'}
      zOrder={isInset ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
