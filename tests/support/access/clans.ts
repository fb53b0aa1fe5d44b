import { formWith } from '../avatars';
import { only, SIGNED_IN, signedIn, THE_PAIR } from './case';
import type { AccessCases, Deliveries, Input, Role } from './case';
import { addMember, type Scene } from './scene';

/** A block hides two members from each other, and takes neither out of the clan. */
const MEMBERS: Role[] = ['owner', 'friend', 'blocked', 'blocker'];

/** The owner's clan, in which the friend is a plain member and the owner has posted the secret. */
async function clan({ owner, friend, secret }: Scene) {
  const { id } = await owner.post('/clans', { name: `Clan ${friend.username}`, type: 'open' });
  await friend.put(`/clans/${id}/membership`);
  const post = await owner.post(`/clans/${id}/posts`, { text: secret });
  return { params: { id, postId: post.id }, ownerSees: `/clans/${id}/posts` };
}

async function withThirdMember(scene: Scene) {
  const [{ params }, third] = await Promise.all([clan(scene), addMember(scene.server)]);
  await third.put(`/clans/${params.id}/membership`);
  return { params: { id: params.id, userId: third.id }, ownerSees: `/clans/${params.id}/members` };
}

async function withExpelled(scene: Scene): Promise<Input> {
  const { params } = await withThirdMember(scene);
  await scene.owner.delete(`/clans/${params.id}/members/${params.userId}`);
  return { params, trace: params.userId, ownerSees: `/clans/${params.id}/removed` };
}

async function named(scene: Scene): Promise<Input> {
  const { params } = await clan(scene);
  return { params, query: { q: scene.friend.username }, trace: params.id, ownerSees: `/clans/${params.id}` };
}

const counted = async (scene: Scene): Promise<Input> => ({ ...(await named(scene)), query: {} });

export const clanCases: AccessCases = {
  'GET /clans': { given: named, statuses: signedIn(), shownTo: SIGNED_IN },
  'GET /clans/:id': { given: named, statuses: signedIn(), shownTo: SIGNED_IN },
  'GET /me/clans': { given: named, statuses: signedIn(), shownTo: MEMBERS },
  'POST /clans': {
    given: ({ episode }) => ({
      body: { name: 'Night Owls', type: 'series', titleId: episode.titleId },
      ownerSees: '/me/clans',
    }),
    statuses: signedIn(),
    changedBy: ['owner'],
  },
  'PUT /clans/:id/membership': { given: counted, statuses: signedIn(204), changedBy: ['stranger', 'staff'] },
  'DELETE /clans/:id/membership': { given: counted, statuses: signedIn(204), changedBy: MEMBERS },
  'GET /clans/:id/members': {
    given: async (scene) => ({ ...(await clan(scene)), trace: scene.owner.id }),
    statuses: only(MEMBERS, 200, 403),
    shownTo: THE_PAIR,
  },
  'PATCH /clans/:id/members/:userId': {
    given: async (scene) => ({ ...(await withThirdMember(scene)), body: { role: 'moderator' } }),
    statuses: only(['owner'], 204, 403),
    changedBy: ['owner'],
  },
  'DELETE /clans/:id/members/:userId': {
    given: withThirdMember,
    statuses: only(['owner'], 204, 403),
    changedBy: ['owner'],
  },
  'GET /clans/:id/removed': { given: withExpelled, statuses: only(['owner'], 200, 403), shownTo: ['owner'] },
  'DELETE /clans/:id/removed/:userId': {
    given: withExpelled,
    statuses: only(['owner'], 204, 403),
    changedBy: ['owner'],
  },
  'GET /clans/:id/posts': { given: clan, statuses: only(MEMBERS, 200, 403), shownTo: THE_PAIR },
  'POST /clans/:id/posts': {
    given: async (scene) => ({ ...(await clan(scene)), body: { text: 'Hello' } }),
    statuses: only(MEMBERS, 200, 403),
    changedBy: THE_PAIR,
  },
  'POST /clans/:id/picture-posts': {
    given: async (scene) => ({ ...(await clan(scene)), body: formWith(scene.picture) }),
    statuses: only(MEMBERS, 200, 403),
    changedBy: THE_PAIR,
  },
  'DELETE /clans/:id/posts/:postId': {
    given: clan,
    statuses: only(['owner'], 204, 403),
    changedBy: ['owner'],
  },
  'clan:watch': {
    given: async (scene) => ({ body: { clanId: (await clan(scene)).params.id } }),
    statuses: only(MEMBERS, 200, 403),
  },
};

export const clanDeliveries: Deliveries = {
  // It names the clan and no more, so members hear it across a block.
  'clan:changed': {
    async given(scene) {
      const { id } = (await clan(scene)).params;
      await scene.emit(scene.caller, 'clan:watch', { clanId: id });
      return { cause: () => scene.owner.post(`/clans/${id}/posts`, { text: 'Hello' }), trace: id };
    },
    heardBy: MEMBERS,
  },
};
