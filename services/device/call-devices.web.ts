import { RefusalError } from '@/types/refusal';
import type { CallDevices, Capture } from './call-devices-contract';

const RING = { hertz: 440, volume: 0.1, forSec: 0.8, everyMs: 2500 };

async function capture(constraints: MediaStreamConstraints): Promise<Capture | undefined> {
  if (!window.isSecureContext)
    throw new RefusalError('unavailable', 'A browser allows calls only on an https address.');
  try {
    const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
    return track && { track, release: () => track.stop() };
  } catch (error) {
    if (['NotFoundError', 'NotReadableError'].includes((error as Error).name))
      throw new RefusalError(
        'unavailable',
        `No ${constraints.audio ? 'microphone' : 'camera'} could be started.`,
      );
    return undefined;
  }
}

export const callDevices: CallDevices = {
  createConnection: (iceServers) => new RTCPeerConnection({ iceServers }),
  openMicrophone: () => capture({ audio: true }),
  openCamera: (facingMode) => capture({ video: { facingMode } }),
  playVoice(track) {
    const speaker = new Audio();
    speaker.autoplay = true;
    speaker.srcObject = new MediaStream([track]);
    return () => void (speaker.srcObject = null);
  },
  ring() {
    const context = new AudioContext();
    const volume = new GainNode(context, { gain: RING.volume });
    volume.connect(context.destination);
    function sound(): void {
      const tone = new OscillatorNode(context, { frequency: RING.hertz });
      tone.connect(volume);
      tone.start();
      tone.stop(context.currentTime + RING.forSec);
    }
    sound();
    const timer = setInterval(sound, RING.everyMs);
    return () => {
      clearInterval(timer);
      void context.close();
    };
  },
};
