import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import type { VoicePlayer } from './voice-player-contract';

let player: AudioPlayer | undefined;

// react-native-track-player throws on import in a browser.
export const voicePlayer: VoicePlayer = {
  // The browser's own media keys already reach the audio element.
  registerService: () => undefined,
  async play({ url }, onStatus) {
    // expo-audio leaves the rejection of an interrupted or failed `play()` unhandled, so it waits for the load.
    const loading = (player = createAudioPlayer(url, { updateInterval: 250 }));
    let hasStarted = false;
    loading.addListener('playbackStatusUpdate', ({ error, didJustFinish, currentTime }) => {
      if (error || didJustFinish) return onStatus({ state: error ? 'failed' : 'ended' });
      if (!hasStarted) loading.play();
      hasStarted = true;
      onStatus({ state: loading.paused ? 'paused' : 'playing', positionSec: currentTime });
    });
  },
  pause: async () => player?.pause(),
  resume: async () => player?.play(),
  async stop() {
    player?.remove();
    player = undefined;
  },
};
