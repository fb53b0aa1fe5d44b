import { expect } from 'vitest';
import { announcePresence, onlineAmong } from '@/server/relations/presence';
import { signedIn, THE_PAIR, type AccessCases, type Deliveries, type Input } from './case';
import { addMember, type Scene } from './scene';

const atOther = ({ other }: Scene): Input => ({ params: { userId: other.id }, ownerSees: '/friends' });

async function postStatus({ owner, secret }: Scene): Promise<Input> {
  await owner.post('/statuses', { text: secret });
  return { ownerSees: '/me/status' };
}

async function blockSomeone({ server, owner }: Scene): Promise<Input> {
  const { id } = await addMember(server);
  await owner.put(`/blocks/${id}`);
  return { params: { userId: id }, trace: id, ownerSees: '/blocks' };
}

async function comeOnline({ server, owner, socketOf }: Scene): Promise<void> {
  await socketOf(owner);
  await expect.poll(async () => (await onlineAmong(server.context, [owner.id])).size).toBe(1);
}

export const friendCases: AccessCases = {
  'GET /users': {
    given: ({ owner }) => ({ query: { q: owner.username }, trace: owner.id }),
    statuses: signedIn(),
    shownTo: ['stranger', 'friend', 'staff'],
  },
  'GET /friends': { given: ({ owner }) => ({ trace: owner.id }), statuses: signedIn(), shownTo: ['friend'] },
  'GET /friends/requests': {
    async given({ server, owner }) {
      const asker = await addMember(server);
      await asker.post(`/friends/${owner.id}`);
      return { trace: asker.id };
    },
    statuses: signedIn(),
    shownTo: ['owner'],
  },
  'GET /friends/online': {
    given: (scene) => comeOnline(scene).then(() => ({ trace: scene.owner.id })),
    statuses: signedIn(),
    shownTo: ['friend'],
  },
  'POST /friends/:userId': {
    given: (scene) => ({ ...atOther(scene), ownerSees: '/friends/requests' }),
    statuses: { ...signedIn(), blocked: 404, blocker: 404 },
    changedBy: ['stranger', 'staff'],
  },
  'DELETE /friends/:userId': { given: atOther, statuses: signedIn(204), changedBy: THE_PAIR },
  'GET /blocks': { given: blockSomeone, statuses: signedIn(), shownTo: ['owner'] },
  'PUT /blocks/:userId': { given: atOther, statuses: signedIn(204), changedBy: THE_PAIR },
  'DELETE /blocks/:userId': {
    // The blocked aim at the owner, to show that they cannot lift the owner's block.
    given: async (scene) =>
      scene.caller === scene.friend ? { ...atOther(scene), ownerSees: '/blocks' } : blockSomeone(scene),
    statuses: signedIn(204),
    changedBy: ['owner'],
  },
  'GET /statuses': { given: postStatus, statuses: signedIn(), shownTo: ['friend'] },
  'GET /me/status': { given: postStatus, statuses: signedIn(), shownTo: ['owner'] },
  'POST /statuses': {
    given: async (scene) => ({ ...(await postStatus(scene)), body: { text: 'Another' } }),
    statuses: signedIn(),
    changedBy: ['owner'],
  },
  'DELETE /me/status': { given: postStatus, statuses: signedIn(204), changedBy: ['owner'] },
};

export const friendDeliveries: Deliveries = {
  'relation:changed': {
    async given({ server, owner }) {
      const { id } = await addMember(server);
      return { cause: () => owner.post(`/friends/${id}`), trace: 'userId' };
    },
    heardBy: ['owner'],
  },
  'presence:changed': {
    given: async (scene) => ({
      cause: () => comeOnline(scene).then(() => announcePresence(scene.server.context, [scene.owner.id])),
      trace: scene.owner.id,
    }),
    heardBy: ['friend'],
  },
  'status:changed': {
    given: async (scene) => ({ cause: () => postStatus(scene), trace: scene.owner.id }),
    heardBy: THE_PAIR,
  },
};
