import type { Candidate } from '@/types/calls';

export interface PeerListeners {
  onCandidate(candidate: Candidate): void;
  onTrack(track: MediaStreamTrack): void;
  onState(state: RTCPeerConnectionState): void;
}

export interface Peer {
  makeOffer(microphone: MediaStreamTrack): Promise<string>;
  makeAnswer(offer: string, microphone: MediaStreamTrack): Promise<string>;
  /** These two may be given the same thing twice, and in either order. */
  takeAnswer(answer: string): Promise<void>;
  takeCandidate(candidate: Candidate): void;
  sendVideo(camera: MediaStreamTrack | undefined): Promise<void>;
  close(): void;
}

/** Every call negotiates video both ways, so a camera comes and goes without another offer. */
export function createPeer(connection: RTCPeerConnection, listeners: PeerListeners): Peer {
  const known = new Map<string, Candidate>();
  let isDescribed = false;
  let isAnswered = false;
  let video: RTCRtpTransceiver | undefined;

  connection.onicecandidate = ({ candidate: found }) => {
    if (!found?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    listeners.onCandidate({ candidate, sdpMid, sdpMLineIndex });
  };
  connection.ontrack = ({ track }) => listeners.onTrack(track);
  connection.onconnectionstatechange = () => listeners.onState(connection.connectionState);

  // A route that this device cannot use leaves the others to try.
  const add = (candidate: Candidate): void =>
    void connection.addIceCandidate(candidate).catch(() => undefined);

  async function describeOther(type: 'offer' | 'answer', sdp: string): Promise<void> {
    await connection.setRemoteDescription({ type, sdp });
    isDescribed = true;
    known.forEach(add);
  }

  async function describeSelf(description: RTCSessionDescriptionInit): Promise<string> {
    await connection.setLocalDescription(description);
    return description.sdp ?? '';
  }

  return {
    async makeOffer(microphone) {
      connection.addTrack(microphone);
      video = connection.addTransceiver('video', { direction: 'sendrecv' });
      return describeSelf(await connection.createOffer());
    },
    async makeAnswer(offer, microphone) {
      await describeOther('offer', offer);
      connection.addTrack(microphone);
      video = connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === 'video');
      if (video) video.direction = 'sendrecv';
      return describeSelf(await connection.createAnswer());
    },
    async takeAnswer(answer) {
      if (isAnswered) return;
      isAnswered = true;
      await describeOther('answer', answer);
    },
    takeCandidate(candidate) {
      const key = `${candidate.sdpMid} ${candidate.candidate}`;
      if (known.has(key)) return;
      known.set(key, candidate);
      if (isDescribed) add(candidate);
    },
    sendVideo: async (camera) => video?.sender.replaceTrack(camera ?? null),
    close() {
      connection.onicecandidate = connection.ontrack = connection.onconnectionstatechange = null;
      video = undefined;
      connection.close();
    },
  };
}
