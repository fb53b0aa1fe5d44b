import { addEpisodeOfGenres, addReelRows } from '../reels';
import { only, signedIn, UNBLOCKED, type AccessCase, type AccessCases, type Deliveries } from './case';
import type { Scene } from './scene';

async function ownersReel({ server, owner, episode }: Scene) {
  const [id] = await addReelRows(server.db, episode, owner.id);
  return { params: { id }, trace: id, ownerSees: `/reels/${id}` };
}

/** The owner's comment under a reel that everyone may see. */
async function ownersComment({ server, owner, episode, secret }: Scene) {
  const [reelId] = await addReelRows(server.db, episode, null);
  const path = `/reels/${reelId}/comments`;
  return { reelId, id: (await owner.post(path, { text: secret })).id, ownerSees: path };
}

/** The episode has no video, so no time goes on cutting it. */
async function draft({ server }: Scene) {
  const { id } = await addEpisodeOfGenres(server.db, 'Drama');
  return { episodeId: id, startSec: 1, endSec: 6, caption: 'Look' };
}

const watching: AccessCase = { given: ownersReel, statuses: only(UNBLOCKED), shownTo: UNBLOCKED };

export const reelCases: AccessCases = {
  'GET /reels': { ...watching, statuses: signedIn() },
  'GET /reels/:id': watching,
  'GET /me/reels': { given: ownersReel, statuses: signedIn(), shownTo: ['owner'] },
  'POST /reels': {
    given: async (scene) => ({
      body: { ...(await draft(scene)), authorId: scene.owner.id },
      ownerSees: '/me/reels',
    }),
    statuses: signedIn(),
    changedBy: ['owner'],
  },
  'DELETE /reels/:id': { given: ownersReel, statuses: only(['owner'], 204), changedBy: ['owner'] },
  'PUT /reels/:id/watched': {
    given: async (scene) => ({ ...(await ownersReel(scene)), body: { watchedPct: 80 } }),
    statuses: only(UNBLOCKED, 204),
  },
  'PUT /reels/:id/like': { ...watching, changedBy: UNBLOCKED },
  'DELETE /reels/:id/like': {
    ...watching,
    async given(scene) {
      const reel = await ownersReel(scene);
      await scene.owner.put(`/reels/${reel.params.id}/like`);
      return reel;
    },
    changedBy: ['owner'],
  },
  'GET /reels/:id/comments': {
    given: async (scene) => ({ params: { id: (await ownersComment(scene)).reelId } }),
    statuses: signedIn(),
    shownTo: UNBLOCKED,
  },
  'POST /reels/:id/comments': {
    given: async (scene) => ({ ...(await ownersReel(scene)), body: { text: 'Nice' } }),
    statuses: only(UNBLOCKED),
    changedBy: UNBLOCKED,
  },
  'DELETE /reel-comments/:id': {
    given: (scene) => ownersComment(scene).then(({ id, ownerSees }) => ({ params: { id }, ownerSees })),
    statuses: only(['owner'], 204),
    changedBy: ['owner'],
  },
};

export const reelDeliveries: Deliveries = {
  'reel:changed': {
    given: async (scene) => ({
      cause: async () => scene.owner.post('/reels', await draft(scene)),
      trace: 'state',
    }),
    heardBy: ['owner'],
  },
};
