import type { IceServer } from '@/types/calls';

export type Facing = 'user' | 'environment';

export interface Capture {
  track: MediaStreamTrack;
  /** Gives the device back to the system. */
  release(): void;
}

/** What react-native-webrtc and the browser's WebRTC both offer. */
export interface CallDevices {
  createConnection(iceServers: IceServer[]): RTCPeerConnection;
  /** Both ask for permission, and give undefined when it is denied. */
  openMicrophone(): Promise<Capture | undefined>;
  openCamera(facing: Facing): Promise<Capture | undefined>;
  /** Both return the way to stop. */
  playVoice(track: MediaStreamTrack): () => void;
  ring(): () => void;
  /** A browser offers no such choice. */
  chooseOutput?(output: 'earpiece' | 'speaker'): void;
  /** Keeps a phone's screen on until the returned function is called. */
  keepAwake?(): () => void;
}
