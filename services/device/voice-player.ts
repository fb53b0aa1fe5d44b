import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategory,
  IOSCategoryMode,
  State,
} from 'react-native-track-player';
import type { VoicePlayer, VoiceStatus } from './voice-player-contract';

const STATES: Partial<Record<State, VoiceStatus['state']>> = {
  [State.Playing]: 'playing',
  [State.Paused]: 'paused',
  [State.Ended]: 'ended',
  [State.Error]: 'failed',
};

let report: ((status: VoiceStatus) => void) | undefined;
let setUp: Promise<void> | undefined;

/** Android sets the player up only in the foreground, so this waits for the first tap. */
async function setUpPlayer(): Promise<void> {
  await TrackPlayer.setupPlayer({
    iosCategory: IOSCategory.Playback,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
    androidAudioContentType: AndroidAudioContentType.Speech,
    autoHandleInterruptions: true,
  }).catch((error: { code?: string }) => {
    // The native player outlives a reload of the JavaScript.
    if (error.code !== 'player_already_initialized') throw error;
  });
  await TrackPlayer.updateOptions({
    capabilities: [Capability.Play, Capability.Pause],
    progressUpdateEventInterval: 0.5,
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification },
  });
  TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => report?.({ state: STATES[state] }));
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) =>
    report?.({ positionSec: position }),
  );
}

async function answerRemoteButtons(): Promise<void> {
  TrackPlayer.addEventListener(Event.RemotePlay, () => void TrackPlayer.play());
  TrackPlayer.addEventListener(Event.RemotePause, () => void TrackPlayer.pause());
}

export const voicePlayer: VoicePlayer = {
  registerService: () => TrackPlayer.registerPlaybackService(() => answerRemoteButtons),
  async play({ url, title }, onStatus) {
    await (setUp ??= setUpPlayer().catch((error: unknown) => {
      setUp = undefined;
      throw error;
    }));
    await TrackPlayer.load({ url, title });
    report = onStatus;
    await TrackPlayer.play();
  },
  pause: () => TrackPlayer.pause(),
  resume: () => TrackPlayer.play(),
  async stop() {
    if (!report) return;
    report = undefined;
    // An empty queue gives up the audio session and removes the notification.
    await TrackPlayer.reset();
  },
};
