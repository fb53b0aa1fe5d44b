import type { CallDevices, Capture, Facing } from '@/services/device/call-devices-contract';
import { takeTurns } from '@/services/turns';

export interface OwnMediaView {
  isMuted: boolean;
  camera?: MediaStreamTrack;
  facing: Facing;
  /** The camera was wanted, but is denied or cannot start. */
  lacksCamera: boolean;
}
export const NO_OWN_MEDIA: OwnMediaView = { isMuted: false, facing: 'user', lacksCamera: false };

export interface OwnMedia {
  /** Undefined when the microphone is denied, or the call ended while it was being asked for. */
  open(withCamera: boolean): Promise<MediaStreamTrack | undefined>;
  toggleMuted(): void;
  toggleCamera(): void;
  flipCamera(): void;
  release(): void;
}

/** This device's microphone and camera, for one call. */
export function createOwnMedia(devices: CallDevices, onChange: (view: OwnMediaView) => void): OwnMedia {
  let view = NO_OWN_MEDIA;
  let microphone: Capture | undefined;
  let camera: Capture | undefined;
  let isReleased = false;

  const show = (changes: Partial<OwnMediaView>): void => onChange((view = { ...view, ...changes }));
  /** Opening a camera takes a moment, in which it may be tapped again. */
  const inTurn = takeTurns();

  function keepUnlessReleased(capture: Capture | undefined): Capture | undefined {
    if (!isReleased) return capture;
    capture?.release();
    return undefined;
  }

  async function changeCamera(facing: Facing | undefined): Promise<void> {
    // Most phones cannot run both cameras at once.
    camera?.release();
    camera = undefined;
    if (facing && !isReleased)
      camera = keepUnlessReleased(await devices.openCamera(facing).catch(() => undefined));
    show({
      camera: camera?.track,
      facing: (camera && facing) ?? 'user',
      lacksCamera: Boolean(facing && !camera),
    });
  }

  return {
    async open(withCamera) {
      microphone = keepUnlessReleased(await devices.openMicrophone());
      if (!microphone) return undefined;
      microphone.track.enabled = !view.isMuted;
      if (withCamera) await inTurn(() => changeCamera(view.facing));
      return microphone?.track;
    },
    toggleMuted() {
      show({ isMuted: !view.isMuted });
      if (microphone) microphone.track.enabled = !view.isMuted;
    },
    toggleCamera: () => void inTurn(() => changeCamera(camera ? undefined : view.facing)),
    flipCamera: () =>
      void inTurn(() => changeCamera(camera && (view.facing === 'user' ? 'environment' : 'user'))),
    release() {
      isReleased = true;
      microphone?.release();
      camera?.release();
      microphone = camera = undefined;
    },
  };
}
