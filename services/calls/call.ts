import { SECOND_MS } from '@/rules/time';
import type { CallDevices } from '@/services/device/call-devices-contract';
import type { RealtimeLink } from '@/services/realtime-link';
import type { Member } from '@/types/accounts';
import {
  offerCall,
  VOICE_ONLY,
  type CallKind,
  type CallSide,
  type IceServer,
  type Ring,
} from '@/types/calls';
import type { CallEnding, CallPhase, CallView } from './call-view';
import { createOwnMedia, NO_OWN_MEDIA, type OwnMedia } from './own-media';
import { createPeer, type Peer } from './peer';
import { openSignals } from './signals';

/** The server ends an unanswered call sooner; the first two are for a device that cannot hear it. */
const GIVE_UP: Partial<Record<CallPhase, [afterSec: number, CallEnding]>> = {
  incoming: [60, { reason: 'unanswered' }],
  ringing: [60, { reason: 'unanswered' }],
  connecting: [60, { reason: 'noRoute' }],
};

export interface CallSetting {
  link: RealtimeLink;
  devices: CallDevices;
  fetchIceServers(): Promise<IceServer[]>;
  onView(view: CallView): void;
  onEnded(ending: CallEnding, last: CallView): void;
}

export interface Call extends Pick<OwnMedia, 'toggleMuted' | 'toggleCamera' | 'flipCamera'> {
  accept(): void;
  /** Cancels, declines or hangs up. */
  leave(): void;
}

/** One call on this device, placed or, given a `ring`, received. */
export function startCall(setting: CallSetting, friend: Member, kind: CallKind, ring?: Ring): Call {
  let view: CallView = { friend, kind, phase: 'dialling', own: NO_OWN_MEDIA, theirs: VOICE_ONLY };
  let peer: Peer | undefined;
  let isOver = false;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  const signals = openSignals(setting.link, { onHeard: hear, onEnded: finish });
  const media = createOwnMedia(setting.devices, (own) => {
    if (isOver) return;
    show({ own });
    shareOwnMedia();
  });
  const fail = (error: unknown): void => finish({ reason: 'error', error });

  function show(changes: Partial<CallView>): void {
    if (isOver) return;
    if (changes.phase) {
      clearTimeout(deadline);
      const limit = GIVE_UP[changes.phase];
      if (limit) deadline = setTimeout(() => finish(limit[1]), limit[0] * SECOND_MS);
    }
    setting.onView((view = { ...view, ...changes }));
  }

  function finish(ending: CallEnding): void {
    if (isOver) return;
    isOver = true;
    clearTimeout(deadline);
    signals.close(ending);
    peer?.close();
    media.release();
    setting.onEnded(ending, view);
  }

  function shareOwnMedia(): void {
    const { isMuted, camera } = view.own;
    // A camera that was released meanwhile is refused, and its successor follows.
    peer?.sendVideo(camera).catch(() => undefined);
    signals.sendMedia({ isMuted, isCameraOn: camera !== undefined });
  }

  function hear({ sdp, candidates = [], media: theirs }: Partial<CallSide>): void {
    if (sdp && view.phase === 'ringing') {
      show({ phase: 'connecting' });
      peer?.takeAnswer(sdp).catch(fail);
    }
    for (const candidate of candidates) peer?.takeCandidate(candidate);
    if (theirs) show({ theirs });
  }

  function follow(state: RTCPeerConnectionState): void {
    if (state === 'connected') show({ phase: 'connected', connectedAt: view.connectedAt ?? Date.now() });
    if (state === 'disconnected' && view.connectedAt) show({ phase: 'reconnecting' });
    if (state === 'failed') finish({ reason: view.connectedAt ? 'dropped' : 'noRoute' });
  }

  function replacePeer(iceServers: IceServer[]): Peer {
    peer?.close();
    signals.forgetCandidates();
    return (peer = createPeer(setting.devices.createConnection(iceServers), {
      onCandidate: signals.sendCandidate,
      onTrack: (track) => show(track.kind === 'audio' ? { theirVoice: track } : { theirVideo: track }),
      onState: follow,
    }));
  }

  /** Returns the friend's own call if the two called each other at once. */
  async function offer(offering: Peer, microphone: MediaStreamTrack): Promise<Ring | undefined> {
    const sdp = await offering.makeOffer(microphone);
    if (isOver) return undefined;
    const { callId, crossing } = await setting.link.send(offerCall, { calleeId: friend.id, kind, sdp });
    signals.belongTo(callId);
    if (crossing) return crossing;
    show({ phase: 'ringing' });
    signals.join();
    return undefined;
  }

  async function connect(): Promise<void> {
    const microphone = await media.open(kind === 'video');
    if (!microphone) return finish({ reason: 'microphoneDenied' });
    const iceServers = await setting.fetchIceServers();
    if (isOver) return;
    const toAnswer = ring ?? (await offer(replacePeer(iceServers), microphone));
    if (toAnswer && !isOver) {
      show({ phase: 'connecting' });
      await signals.answer(await replacePeer(iceServers).makeAnswer(toAnswer.sdp, microphone));
    }
    if (!isOver) shareOwnMedia();
  }

  show({ phase: ring ? 'incoming' : 'dialling' });
  if (ring) signals.belongTo(ring.callId);
  else connect().catch(fail);

  return {
    toggleMuted: media.toggleMuted,
    toggleCamera: media.toggleCamera,
    flipCamera: media.flipCamera,
    leave: () => finish({ reason: 'left' }),
    accept() {
      if (view.phase !== 'incoming') return;
      show({ phase: 'connecting' });
      connect().catch(fail);
    },
  };
}
