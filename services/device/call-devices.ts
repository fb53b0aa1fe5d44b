import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';
import { mediaDevices, RTCPeerConnection as NativeConnection } from 'react-native-webrtc';
import { reportError } from '@/services/crash-reports';
import type { CallDevices, Capture } from './call-devices-contract';

const AWAKE_TAG = 'call';
const RING_PATTERN_MS = [0, 800, 1200];

async function capture(constraints: Parameters<typeof mediaDevices.getUserMedia>[0]): Promise<Capture> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  return {
    track: track as unknown as MediaStreamTrack,
    release() {
      // Stopping only disables a native track; releasing frees its device.
      track?.stop();
      stream.release();
    },
  };
}

// The library's classes follow the browser's in all that a call uses, but have types of their own.
export const callDevices: CallDevices = {
  createConnection: (iceServers) => new NativeConnection({ iceServers }) as unknown as RTCPeerConnection,
  async openMicrophone() {
    const { granted } = await requestRecordingPermissionsAsync();
    return granted ? capture({ audio: true }) : undefined;
  },
  async openCamera(facingMode) {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? capture({ video: { facingMode } }) : undefined;
  },
  // The library plays a received track by itself. Left in recording mode, iOS plays everything quietly.
  playVoice: () => () =>
    void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }).catch(reportError),
  chooseOutput(output) {
    setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      shouldRouteThroughEarpiece: output === 'earpiece',
    }).catch(reportError);
  },
  // Android silences the microphone of an app whose screen has gone dark.
  keepAwake() {
    activateKeepAwakeAsync(AWAKE_TAG).catch(reportError);
    return () => void deactivateKeepAwake(AWAKE_TAG).catch(reportError);
  },
  ring() {
    Vibration.vibrate(RING_PATTERN_MS, true);
    return () => Vibration.cancel();
  },
};
