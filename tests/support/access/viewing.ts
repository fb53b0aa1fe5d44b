import { HOUR_MS, toInstant } from '@/rules/time';
import { follow, publishBare } from '../releases';
import { addEpisode, addTitle } from '../rows';
import { ROLES, signedIn, type AccessCase, type AccessCases, type Deliveries, type Input } from './case';
import type { Scene } from './scene';

const stamp = (): string => toInstant(Date.now());
const ownersAlone = (given: AccessCase['given']): AccessCase => ({
  given,
  statuses: signedIn(),
  shownTo: ['owner'],
});
const ownersChange = (status: number, given: AccessCase['given']): AccessCase => ({
  given,
  statuses: signedIn(status),
  changedBy: ['owner'],
});

/** The owner is part-way through a title that the secret names. */
async function watching({ server, owner, secret }: Scene) {
  const { id: titleId } = await addTitle(server.db, { name: secret });
  const { id: episodeId } = await addEpisode(server.db, titleId);
  const updatedAt = toInstant(Date.now() - HOUR_MS);
  await owner.put(`/progress/${episodeId}`, { positionSec: 760, updatedAt, deviceId: secret });
  return { params: { id: titleId, titleId, episodeId } };
}

const watchingWith = (more: () => Input) => async (scene: Scene) => ({
  ...(await watching(scene)),
  ...more(),
});

/** The owner follows a title that the secret names, and `release` brings out its first episode. */
async function following({ server, owner, secret }: Scene) {
  const title = await addTitle(server.db, { name: secret });
  await follow(server.context, owner, title);
  await owner.put('/alerts/device', { token: 'phone', platform: 'ios' });
  const release = () => publishBare(server.context, title.id, [1]).then(server.worker.settle);
  return { titleId: title.id, release };
}

const alerted = async (scene: Scene): Promise<Input> => (await following(scene)).release().then(() => ({}));

async function awaiting(scene: Scene): Promise<Input> {
  const { titleId } = await following(scene);
  const airsAt = toInstant(Date.now() + HOUR_MS);
  await scene.moderator.put(`/staff/titles/${titleId}/releases`, { episode: 1, airsAt });
  return { query: { week: airsAt.slice(0, 10) } };
}

async function calendarOf({ owner }: Scene): Promise<{ token: string; ownerSees: string }> {
  const ownerSees = (await owner.post('/schedule/calendar')).path.replace('/api', '');
  return { token: ownerSees.split('/')[2], ownerSees };
}

export const viewingCases: AccessCases = {
  'GET /progress/:episodeId': ownersAlone(watching),
  'GET /titles/:id/progress': ownersAlone(watching),
  'GET /continue-watching': ownersAlone(watching),
  'GET /history': ownersAlone(watching),
  'GET /library': ownersAlone(watching),
  'PUT /progress/:episodeId': ownersChange(
    200,
    watchingWith(() => ({ body: { positionSec: 900, updatedAt: stamp() }, ownerSees: '/history' })),
  ),
  'PUT /progress/:episodeId/watched': ownersChange(
    200,
    watchingWith(() => ({
      body: { watched: true, updatedAt: stamp() },
      ownerSees: '/continue-watching',
    })),
  ),
  'PUT /continue-watching/:titleId/dismissed': ownersChange(
    204,
    watchingWith(() => ({ ownerSees: '/continue-watching' })),
  ),
  'PUT /library/:titleId': ownersChange(
    200,
    watchingWith(() => ({ body: { status: 'planned' }, ownerSees: '/library', trace: '"watching"' })),
  ),
  'PATCH /library/:titleId': ownersChange(
    200,
    watchingWith(() => ({ body: { status: null, updatedAt: stamp() }, ownerSees: '/library' })),
  ),
  'DELETE /library/:titleId': ownersChange(
    204,
    watchingWith(() => ({ ownerSees: '/library' })),
  ),
  'GET /recommendations': ownersAlone(async ({ server, owner, moderator, secret }) => {
    await moderator.patch(`/staff/titles/${(await addTitle(server.db)).id}`, { genres: [secret] });
    await owner.patch('/me', { genres: [secret, 'Mecha', 'Music'] });
    return {};
  }),
  'GET /schedule': ownersAlone(awaiting),
  'GET /schedule/upcoming': ownersAlone(awaiting),
  'GET /alerts': ownersAlone(alerted),
  'POST /alerts/collect': ownersAlone(alerted),
  'PUT /alerts/device': {
    given: () => ({ body: { token: 'phone', platform: 'ios' } }),
    statuses: signedIn(204),
  },
  'POST /schedule/calendar': ownersAlone(async (scene) => ({ trace: (await calendarOf(scene)).token })),
  'DELETE /schedule/calendar': ownersChange(204, calendarOf),
  // The address is the key, since a calendar program cannot sign in.
  'GET /calendars/:token/releases.ics': {
    given: (scene) => awaiting(scene).then(async () => ({ params: await calendarOf(scene) })),
    statuses: { others: 200 },
    shownTo: ROLES,
  },
};

/** Only the owner's devices hear of what `act` does to the title that they are watching. */
function ofOwnTitle(act: (scene: Scene, ids: { titleId: string; episodeId: string }) => Promise<unknown>) {
  return {
    async given(scene: Scene) {
      const { params } = await watching(scene);
      return { cause: () => act(scene, params), trace: params.titleId };
    },
    heardBy: ['owner'] as const,
  };
}

export const viewingDeliveries: Deliveries = {
  'progress:changed': ofOwnTitle(({ owner }, { episodeId }) =>
    owner.put(`/progress/${episodeId}`, { positionSec: 900, updatedAt: stamp() }),
  ),
  'progress:title-changed': ofOwnTitle(({ owner }, { titleId }) =>
    owner.put(`/continue-watching/${titleId}/dismissed`),
  ),
  'library:changed': ofOwnTitle(({ owner }, { titleId }) => owner.delete(`/library/${titleId}`)),
  'alert:new': {
    given: async (scene) => ({ cause: (await following(scene)).release, trace: scene.secret }),
    heardBy: ['owner'],
  },
};
