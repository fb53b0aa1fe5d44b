import { create } from 'zustand';
import { reportError } from '@/services/crash-reports';
import { voicePlayer } from '@/services/device/voice-player';
import type { VoiceStatus } from '@/services/device/voice-player-contract';
import { RefusalError } from '@/types/refusal';

export interface VoicePlayback {
  messageId: string;
  state: 'loading' | 'playing' | 'paused';
  positionSec: number;
}

/** The one voice note that is open. It outlives its screen, and the app going to the background. */
export const useVoiceState = create<{ playback?: VoicePlayback; isMicrophoneHeld?: boolean }>(() => ({}));

export interface VoiceNote {
  messageId: string;
  title: string;
  fetchUrl(): Promise<string>;
  onError(error: unknown): void;
}

let lastSerial = 0;

export function stopVoiceNote(): Promise<void> {
  lastSerial++;
  useVoiceState.setState({ playback: undefined });
  return voicePlayer.stop().catch(reportError);
}

export function pauseVoiceNote(): void {
  if (useVoiceState.getState().playback?.state === 'playing') voicePlayer.pause().catch(reportError);
}

async function start({ messageId, title, fetchUrl, onError }: VoiceNote): Promise<void> {
  const stopped = stopVoiceNote();
  const serial = lastSerial;
  useVoiceState.setState({ playback: { messageId, state: 'loading', positionSec: 0 } });
  function fail(error: unknown): void {
    if (serial !== lastSerial) return;
    void stopVoiceNote();
    onError(error);
  }
  function follow({ state, positionSec }: VoiceStatus): void {
    const { playback } = useVoiceState.getState();
    if (serial !== lastSerial || !playback) return;
    if (state === 'ended') return void stopVoiceNote();
    if (state === 'failed')
      return fail(new RefusalError('unavailable', 'That voice note did not play. Try again.'));
    useVoiceState.setState({
      playback: {
        messageId,
        state: state ?? playback.state,
        positionSec: positionSec ?? playback.positionSec,
      },
    });
  }
  try {
    const [url] = await Promise.all([fetchUrl(), stopped]);
    if (serial === lastSerial) await voicePlayer.play({ url, title }, follow);
  } catch (error) {
    fail(error);
  }
}

export function toggleVoiceNote(note: VoiceNote): void {
  const { playback } = useVoiceState.getState();
  if (playback?.messageId !== note.messageId) void start(note);
  else if (playback.state === 'loading') void stopVoiceNote();
  else (playback.state === 'playing' ? voicePlayer.pause() : voicePlayer.resume()).catch(note.onError);
}
