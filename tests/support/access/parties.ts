import { toInstant } from '@/rules/time';
import { only, signedIn, THE_PAIR } from './case';
import type { AccessCase, AccessCases, Deliveries, Delivery, Input, Role } from './case';
import type { Scene } from './scene';

const planFor = ({ episode }: Scene, guestId: string) => ({
  guestId,
  episodeId: episode.id,
  startsAt: toInstant(Date.now()),
});

/** The owner hosts the friend, from now. */
async function party(scene: Scene) {
  const id: string = (await scene.owner.post('/parties', planFor(scene, scene.friend.id))).id;
  return { params: { id }, trace: id, ownerSees: `/parties/${id}` };
}

const comment = (text: string) => ({ clientId: 'first', text });

/** A block has cancelled the party, so those two are told that it is over. */
function inParty(fields: object, more: Partial<Record<Role, number>> = {}): AccessCase {
  return {
    given: async (scene): Promise<Input> => ({
      body: { partyId: (await party(scene)).params.id, ...fields },
    }),
    statuses: { ...only(THE_PAIR), blocked: 409, blocker: 409, ...more },
  };
}
const hostsAlone = inParty({ positionSec: 3 }, { friend: 403 });

export const partyCases: AccessCases = {
  'POST /parties': {
    given: (scene) => ({ body: planFor(scene, scene.other.id), ownerSees: '/parties' }),
    statuses: only(THE_PAIR, 200, 403),
    changedBy: THE_PAIR,
  },
  'GET /parties': {
    // On the past shelf, which is where a block would otherwise put it.
    async given(scene) {
      const { trace } = await party(scene);
      await scene.owner.post(`/parties/${trace}/cancel`);
      return { query: { shelf: 'past' }, trace };
    },
    statuses: signedIn(),
    shownTo: THE_PAIR,
  },
  'GET /parties/:id': { given: party, statuses: only(THE_PAIR), shownTo: THE_PAIR },
  'POST /parties/:id/cancel': {
    given: party,
    statuses: only(THE_PAIR),
    shownTo: THE_PAIR,
    changedBy: THE_PAIR,
  },
  'POST /parties/invitations/collect': { given: party, statuses: signedIn(), shownTo: ['friend'] },
  'GET /parties/:id/comments': {
    async given(scene) {
      const { params } = await party(scene);
      await scene.emit(scene.owner, 'party:comment', { partyId: params.id, ...comment(scene.secret) });
      return { params };
    },
    statuses: only([...THE_PAIR, 'blocked', 'blocker']),
    shownTo: THE_PAIR,
  },
  'party:join': inParty({}),
  'party:beat': inParty({}),
  'party:leave': inParty({}, { blocked: 200, blocker: 200 }),
  'party:comment': inParty(comment('Hello')),
  'party:play': hostsAlone,
  'party:pause': hostsAlone,
  'party:seek': hostsAlone,
  'party:position': hostsAlone,
};

/** The caller has tried to join, and then the host sends this event. */
function fromHost(name: string, fields: object, heardBy: Role[]): Delivery {
  return {
    async given(scene) {
      const partyId = (await party(scene)).params.id;
      await scene.emit(scene.caller, 'party:join', { partyId });
      return { cause: () => scene.emit(scene.owner, name, { partyId, ...fields }), trace: partyId };
    },
    heardBy,
  };
}

export const partyDeliveries: Deliveries = {
  'party:play': fromHost('party:play', { positionSec: 3 }, ['friend']),
  'party:pause': fromHost('party:pause', { positionSec: 3 }, ['friend']),
  'party:seek': fromHost('party:seek', { positionSec: 3 }, ['friend']),
  'party:position': fromHost('party:position', { positionSec: 3 }, ['friend']),
  'party:comment': fromHost('party:comment', comment('Hello'), THE_PAIR),
  'party:presence': fromHost('party:join', {}, THE_PAIR),
  'party:changed': {
    given: async (scene) => ({
      cause: () => scene.owner.call('POST', '/parties', planFor(scene, scene.friend.id)),
      trace: 'partyId',
    }),
    heardBy: THE_PAIR,
  },
};
