import { DeviceEventEmitter } from 'react-native';

// A stand-in for react-native-webrtc's native module, written from its Java and Objective-C sources.
// The library's own JavaScript runs above it. It holds one connection, and carries no media.

export const rtc = {
  /** The tracks that hold a device, each with `microphone` or its camera's facing. */
  captures: new Map<string, string>(),
  disabledIds: new Set<string>(),
  streams: new Map<string, string[]>(),
  connection: undefined as
    | undefined
    | {
        pcId: number;
        iceServers: unknown;
        isDescribed: boolean;
        candidates: string[];
        videoTrackId?: string | null;
        videoDirection?: string;
      },
};

export function emitFromConnection(name: string, fields: object) {
  DeviceEventEmitter.emit(name, { pcId: rtc.connection!.pcId, ...fields });
}

const rtpParameters = { codecs: [], encodings: [], headerExtensions: [], rtcp: {} };
let tracksMade = 0;

function transceiverOf(kind: string) {
  const peerConnectionId = rtc.connection!.pcId;
  const track = {
    id: `their-${kind}`,
    kind,
    remote: true,
    enabled: true,
    readyState: 'live',
    peerConnectionId,
  };
  const sender = { id: `${kind}-sender`, peerConnectionId, rtpParameters };
  const receiver = { id: `${kind}-receiver`, peerConnectionId, rtpParameters, track };
  const transceiver = { peerConnectionId, direction: 'recvonly', sender, receiver };
  return { transceiverOrder: kind === 'audio' ? 0 : 1, transceiver, sender, receiver };
}

const described = (sdpInfo: object, newTransceivers: object[] = []) => ({
  sdpInfo,
  newTransceivers,
  transceiversInfo: [],
});

export const webRtcModule = {
  addListener() {},
  removeListeners() {},
  requestPermission: async () => true,
  getUserMedia({ audio, video }: any, succeed: (streamId: string, tracks: object[]) => void) {
    const id = `own-${++tracksMade}`;
    rtc.captures.set(id, audio ? 'microphone' : video.facingMode);
    succeed(`stream-${id}`, [{ id, kind: audio ? 'audio' : 'video', enabled: true, readyState: 'live' }]);
  },
  mediaStreamTrackSetEnabled: (_pcId: number, id: string, isEnabled: boolean) =>
    void rtc.disabledIds[isEnabled ? 'delete' : 'add'](id),
  mediaStreamTrackRelease: (id: string) => void rtc.captures.delete(id),
  mediaStreamCreate: (id: string) => void rtc.streams.set(id, []),
  mediaStreamAddTrack: (id: string, _pcId: number, trackId: string) =>
    void rtc.streams.get(id)?.push(trackId),
  mediaStreamRemoveTrack() {},
  mediaStreamRelease: (id: string) => void rtc.streams.delete(id),
  peerConnectionInit: ({ iceServers }: any, pcId: number) =>
    Boolean((rtc.connection = { pcId, iceServers, isDescribed: false, candidates: [] })),
  peerConnectionAddTrack: () => transceiverOf('audio'),
  peerConnectionAddTransceiver: (_pcId: number, { type }: any) => transceiverOf(type),
  transceiverSetDirection: async (_pcId: number, _id: string, direction: string) =>
    void (rtc.connection!.videoDirection = direction),
  senderReplaceTrack: async (_pcId: number, _id: string, trackId: string | null) =>
    void (rtc.connection!.videoTrackId = trackId),
  peerConnectionCreateOffer: async () => described({ type: 'offer', sdp: 'own offer' }),
  peerConnectionCreateAnswer: async () => described({ type: 'answer', sdp: 'own answer' }),
  async peerConnectionSetLocalDescription(_pcId: number, description: object) {
    const candidate = { candidate: 'own route', sdpMid: '0', sdpMLineIndex: 0 };
    emitFromConnection('peerConnectionGotICECandidate', { candidate, sdp: description });
    return described(description);
  },
  async peerConnectionSetRemoteDescription(_pcId: number, description: { type: string }) {
    const both = ['audio', 'video'].map(transceiverOf);
    for (const each of both) emitFromConnection('peerConnectionOnTrack', { ...each, streams: [] });
    rtc.connection!.isDescribed = true;
    return described(description, description.type === 'offer' ? both : []);
  },
  async peerConnectionAddICECandidate(_pcId: number, { candidate }: { candidate: string }) {
    if (!rtc.connection!.isDescribed) throw new Error('The remote description was null');
    rtc.connection!.candidates.push(candidate);
    return { type: 'offer', sdp: 'theirs' };
  },
  peerConnectionClose: () =>
    emitFromConnection('peerConnectionSignalingStateChanged', { signalingState: 'closed' }),
  peerConnectionDispose: () => void (rtc.connection = undefined),
};
