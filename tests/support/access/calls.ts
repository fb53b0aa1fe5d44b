import {
  only,
  signedIn,
  THE_PAIR,
  type AccessCase,
  type AccessCases,
  type Deliveries,
  type Delivery,
} from './case';
import type { Scene } from './scene';

const candidate = { candidate: 'candidate:1 1 udp 1 127.0.0.1 9 typ host', sdpMid: '0', sdpMLineIndex: 0 };
const media = { isMuted: true, isCameraOn: false };

/** The owner rings the friend, with the secret as the description. */
async function ringing({ owner, friend, secret, emit }: Scene): Promise<string> {
  return (await emit(owner, 'call:offer', { calleeId: friend.id, kind: 'voice', sdp: secret })).callId;
}

async function talking(scene: Scene): Promise<string> {
  const callId = await ringing(scene);
  await scene.emit(scene.friend, 'call:answer', { callId, sdp: 'answer' });
  return callId;
}

function inCall(fields: object): AccessCase {
  return {
    given: async (scene) => ({ body: { callId: await talking(scene), ...fields } }),
    statuses: only(THE_PAIR),
  };
}

export const callCases: AccessCases = {
  'GET /calls/ice-servers': { statuses: signedIn() },
  'call:offer': {
    given: ({ other }) => ({ body: { calleeId: other.id, kind: 'video', sdp: 'offer' } }),
    statuses: only(THE_PAIR, 200, 403),
  },
  'call:ringing': {
    given: (scene) => ringing(scene).then(() => ({ body: {} })),
    statuses: signedIn(),
    shownTo: ['friend'],
  },
  'call:answer': {
    given: async (scene) => ({ body: { callId: await ringing(scene), sdp: 'answer' } }),
    statuses: only(['friend']),
    shownTo: ['friend'],
  },
  'call:rejoin': { ...inCall({}), shownTo: ['friend'] },
  'call:ice': inCall({ candidate }),
  'call:media': inCall({ media }),
  'call:end': inCall({}),
};

/** The caller has tried to get into the call, and then the owner sends this event. */
function fromOwner(name: string, fields: object, heardBy: Delivery['heardBy']): Delivery {
  return {
    async given(scene) {
      const callId = await talking(scene);
      await scene.emit(scene.caller, 'call:rejoin', { callId });
      return { cause: () => scene.emit(scene.owner, name, { callId, ...fields }), trace: callId };
    },
    heardBy,
  };
}

export const callDeliveries: Deliveries = {
  'call:offer': {
    given: async (scene) => ({ cause: () => ringing(scene), trace: scene.secret }),
    heardBy: ['friend'],
  },
  // Here the friend rings, so that the owner's answer is what is at stake.
  'call:answer': {
    async given({ owner, friend, secret, emit }) {
      const { callId } = await emit(friend, 'call:offer', {
        calleeId: owner.id,
        kind: 'voice',
        sdp: 'offer',
      });
      return { cause: () => emit(owner, 'call:answer', { callId, sdp: secret }), trace: secret };
    },
    heardBy: ['friend'],
  },
  'call:ice': fromOwner('call:ice', { candidate }, ['friend']),
  'call:media': fromOwner('call:media', { media }, ['friend']),
  'call:end': fromOwner('call:end', {}, THE_PAIR),
};
