import { DeviceEventEmitter } from 'react-native';

// Stand-ins for the native halves of expo-audio and react-native-track-player, written from their Swift and
// Kotlin sources. Each refuses what either platform refuses.

export const microphone = { isGranted: true, allowsRecording: false, isRecording: false, filesMade: 0 };

class Recorder {
  uri: string | null = null;
  private isPrepared = false;

  async prepareToRecordAsync() {
    if (this.isPrepared) throw new Error('AudioRecorder has already been prepared.');
    this.isPrepared = true;
    this.uri = `file:///cache/recording-${++microphone.filesMade}.m4a`;
  }

  record() {
    if (!microphone.allowsRecording) throw new Error('Recording not allowed on iOS.');
    microphone.isRecording = this.isPrepared;
  }

  async stop() {
    this.isPrepared = microphone.isRecording = false;
  }
}

export const expoAudio = {
  RecordingPresets: jest.requireActual('expo-audio/src/RecordingConstants').RecordingPresets,
  requestRecordingPermissionsAsync: async () => ({ granted: microphone.isGranted }),
  useAudioRecorder: () => require('react').useState(() => new Recorder())[0],
  async setAudioModeAsync({ allowsRecording = false, playsInSilentMode = false }) {
    if (allowsRecording && !playsInSilentMode) throw new Error('Impossible audio mode.');
    microphone.allowsRecording = allowsRecording;
  },
};

export const speaker: { options?: object; url?: string; state: string } = { state: 'none' };

export function setPlayerState(state: string) {
  speaker.state = state;
  DeviceEventEmitter.emit('playback-state', { state });
}

const onceSetUp = (action: (argument: any) => void) => async (argument?: unknown) => {
  if (!speaker.options) throw new Error('The player is not initialized. Call setupPlayer first.');
  action(argument);
};

/** The TrackPlayer TurboModule; the library's own JavaScript runs above it. */
export const nativeTrackPlayer = {
  addListener() {},
  removeListeners() {},
  async setupPlayer(options: object) {
    if (speaker.options)
      throw Object.assign(new Error('Set up twice.'), { code: 'player_already_initialized' });
    speaker.options = options;
  },
  updateOptions: onceSetUp(() => undefined),
  load: onceSetUp(({ url }) => (speaker.url = url)),
  play: onceSetUp(() => speaker.url && setPlayerState('playing')),
  pause: onceSetUp(() => setPlayerState('paused')),
  reset: onceSetUp(() => {
    speaker.url = undefined;
    setPlayerState('none');
  }),
};
