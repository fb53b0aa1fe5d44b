import { useEffect, useEffectEvent } from 'react';
import { pauseVoiceNote, useVoiceState } from '@/store/voice-store';
import type { Playback } from './use-playback';

/**
 * An episode and a voice note never sound together: the later one pauses the other. iOS has one audio
 * session for both, and there a playing video would end a recording, and a finished note stop the video.
 */
export function useTurnsWithVoice({ surface }: Playback): void {
  const isVoiceOn = useVoiceState(
    ({ playback, isMicrophoneHeld }) =>
      isMicrophoneHeld || (playback !== undefined && playback.state !== 'paused'),
  );
  const pause = useEffectEvent(() => surface.isPaused || surface.onPausedChange(true));
  useEffect(() => void (isVoiceOn && pause()), [isVoiceOn]);
  useEffect(() => void (surface.isPaused || pauseVoiceNote()), [surface.isPaused]);
}
