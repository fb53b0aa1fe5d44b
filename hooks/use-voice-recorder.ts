import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '@/rules/time';
import { takeTurns } from '@/services/turns';
import { usePlayerState } from '@/store/player-store';
import { stopVoiceNote, useVoiceState } from '@/store/voice-store';
import { MAX_VOICE_SEC } from '@/types/chats';
import { showError, showNotice } from './notices';

const SPEECH: RecordingOptions = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const SHORTEST_MS = 600;
const TICK_MS = 200;
/** On iOS a video that pauses resets the audio session a moment later, which would end a recording. */
const VIDEO_SETTLES_MS = 300;

const isHeld = (): boolean => useVoiceState.getState().isMicrophoneHeld === true;
const setHeld = (isMicrophoneHeld: boolean): void => useVoiceState.setState({ isMicrophoneHeld });

export interface Recording {
  uri: string;
  durationSec: number;
}

export interface VoiceRecorder {
  /** Undefined while nothing is being recorded. */
  elapsedSec: number | undefined;
  isDenied: boolean;
  dismissDenial(): void;
  hold(): void;
  release(outcome: 'send' | 'cancel'): void;
}

/** Records from `hold` until `release`, the time limit, or the app leaving the screen. */
export function useVoiceRecorder(onRecorded: (recording: Recording) => Promise<void>): VoiceRecorder {
  const recorder = useAudioRecorder(SPEECH);
  const [elapsedSec, setElapsedSec] = useState<number>();
  const [isDenied, setDenied] = useState(false);
  const startedAt = useRef<number>(undefined);
  // Starting takes a moment, and the finger may lift meanwhile: each step waits for the one before.
  const [enqueue] = useState(takeTurns);
  const inTurn = (step: () => Promise<void>): void => void enqueue(step).catch(showError);

  async function begin(): Promise<void> {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) return setDenied(true);
    if (!isHeld()) return showNotice('Hold the microphone to record.');
    await stopVoiceNote();
    if (usePlayerState.getState().request)
      await new Promise((resolve) => setTimeout(resolve, VIDEO_SETTLES_MS));
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    // Given options again, iOS starts a new file.
    await recorder.prepareToRecordAsync(SPEECH);
    recorder.record();
    startedAt.current = Date.now();
    setElapsedSec(0);
  }

  async function finish(outcome: 'send' | 'cancel'): Promise<void> {
    if (startedAt.current === undefined) return;
    const heldMs = Date.now() - startedAt.current;
    startedAt.current = undefined;
    setElapsedSec(undefined);
    try {
      await recorder.stop();
    } finally {
      // Left in recording mode, iOS plays everything quietly.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    }
    if (outcome === 'cancel') return;
    if (heldMs < SHORTEST_MS || !recorder.uri) return showNotice('Hold the microphone to record.');
    await onRecorded({
      uri: recorder.uri,
      durationSec: Math.min(Math.round(heldMs / SECOND_MS), MAX_VOICE_SEC),
    });
  }

  function release(outcome: 'send' | 'cancel'): void {
    setHeld(false);
    inTurn(() => finish(outcome));
  }

  const isRecording = elapsedSec !== undefined;
  const sendNow = useEffectEvent(() => release('send'));
  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(() => {
      if (startedAt.current === undefined) return;
      const seconds = Math.floor((Date.now() - startedAt.current) / SECOND_MS);
      if (seconds >= MAX_VOICE_SEC) sendNow();
      else setElapsedSec(seconds);
    }, TICK_MS);
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && sendNow());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isRecording]);

  // On a phone the recorder is released with the screen, and stopping it then throws.
  const abandon = useEffectEvent(() => {
    setHeld(false);
    inTurn(() => finish('cancel').catch(() => undefined));
  });
  useEffect(() => () => abandon(), []);

  return {
    elapsedSec,
    isDenied,
    dismissDenial: () => setDenied(false),
    hold() {
      if (isHeld()) return;
      setHeld(true);
      inTurn(begin);
    },
    release,
  };
}
