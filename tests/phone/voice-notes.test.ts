import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { useVoiceRecorder } from '@/hooks/use-voice-recorder';
import { voicePlayer } from '@/services/device/voice-player';
import { toggleVoiceNote, useVoiceState } from '@/store/voice-store';
import { microphone, setPlayerState, speaker } from './support/native-audio';

jest.mock('@/services/crash-reports', () => ({ reportError: jest.fn() }));
afterEach(() => void jest.useRealTimers());

function renderRecorder() {
  jest.useFakeTimers();
  const onRecorded = jest.fn(async () => undefined);
  const { result } = renderHook(() => useVoiceRecorder(onRecorded));
  async function holdFor(ms: number, outcome?: 'send' | 'cancel') {
    await act(async () => result.current.hold());
    await act(() => jest.advanceTimersByTimeAsync(ms));
    if (outcome) await act(async () => result.current.release(outcome));
  }
  return { result, onRecorded, holdFor };
}

test('holding records and letting go sends; a tap or a slide sends nothing', async () => {
  const { onRecorded, holdFor } = renderRecorder();
  await holdFor(100, 'send');
  await holdFor(3000, 'cancel');
  await holdFor(4000, 'send');
  expect(onRecorded.mock.calls).toEqual([[{ uri: 'file:///cache/recording-3.m4a', durationSec: 4 }]]);
  expect(microphone).toMatchObject({ isRecording: false, allowsRecording: false });
});

test('a recording ends by itself at 120 s, and is sent once', async () => {
  const { result, onRecorded, holdFor } = renderRecorder();
  await holdFor(119_000);
  expect(microphone.isRecording).toBe(true);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(microphone.isRecording).toBe(false);
  await act(async () => result.current.release('send'));
  expect(onRecorded.mock.calls).toEqual([[expect.objectContaining({ durationSec: 120 })]]);
});

test('a denied microphone records nothing and asks for the prompt', async () => {
  microphone.isGranted = false;
  const { result, onRecorded, holdFor } = renderRecorder();
  await holdFor(2000, 'send');
  expect(result.current.isDenied).toBe(true);
  expect(onRecorded).not.toHaveBeenCalled();
});

test('a note plays in a background session, obeys the lock screen, and gives the session up at its end', async () => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  voicePlayer.registerService();
  // Android runs the service as a headless task, and iOS on the next tick.
  if (Platform.OS === 'android') await registerTask.mock.calls[0]![1]()({});
  else await new Promise(setImmediate);

  const onError = jest.fn();
  const note = (name: string) => ({
    messageId: name,
    title: name,
    fetchUrl: async () => `/${name}.m4a`,
    onError,
  });
  const playback = () => useVoiceState.getState().playback;
  toggleVoiceNote(note('first'));
  await waitFor(() => expect(playback()?.state).toBe('playing'));
  expect(speaker).toMatchObject({ url: '/first.m4a', options: { iosCategory: 'playback' } });
  DeviceEventEmitter.emit('playback-progress-updated', { position: 2 });
  DeviceEventEmitter.emit('remote-pause');
  await waitFor(() => expect(playback()).toEqual({ messageId: 'first', state: 'paused', positionSec: 2 }));

  toggleVoiceNote(note('second'));
  await waitFor(() => expect(speaker).toMatchObject({ url: '/second.m4a', state: 'playing' }));
  setPlayerState('ended');
  await waitFor(() => expect(speaker.url).toBeUndefined());
  expect(playback()).toBeUndefined();
  expect(onError).not.toHaveBeenCalled();
});
