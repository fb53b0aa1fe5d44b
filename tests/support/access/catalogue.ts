import { randomUUID } from 'node:crypto';
import { formWith } from '../avatars';
import { addTitle } from '../rows';
import { SIGNED_IN, signedIn, staffOnly } from './case';
import type { AccessCase, AccessCases, Deliveries, Input } from './case';
import type { Scene } from './scene';

const ofTitle = ({ episode }: Scene): Input => ({ params: { id: episode.titleId } });
const ofEpisode = ({ episode }: Scene): Input => ({ params: { id: episode.id } });
const forMembers = (given?: AccessCase['given']): AccessCase => ({ given, statuses: signedIn() });

async function newTitle({ server }: Scene): Promise<Input> {
  const { id } = await addTitle(server.db);
  return { params: { id }, ownerSees: `/titles/${id}` };
}

async function newArticle({ moderator }: Scene): Promise<Input> {
  const { id } = await moderator.post('/staff/news', { headline: 'Season two', body: 'It is coming.' });
  return { params: { id }, ownerSees: `/news/${id}` };
}

async function newCharacter({ server: { db } }: Scene): Promise<Input> {
  const [id, { externalId }] = [randomUUID(), await addTitle(db)];
  await db
    .insertInto('characters')
    .values({ id, externalId, name: 'Aki', altNames: '[]', description: '' })
    .execute();
  return { params: { id } };
}

export const catalogueCases: AccessCases = {
  'GET /titles': forMembers(),
  'GET /genres': forMembers(),
  'GET /titles/:id': forMembers(ofTitle),
  'GET /episodes/:id': forMembers(ofEpisode),
  'GET /episodes/:id/download': forMembers(ofEpisode),
  'GET /download-sizes': forMembers(({ episode }) => ({ query: { episodeIds: episode.id } })),
  'GET /characters': forMembers(),
  'GET /characters/:id': forMembers(newCharacter),
  'GET /titles/:id/characters': forMembers(ofTitle),
  'GET /news': forMembers(),
  'GET /news/:id': forMembers(newArticle),
  'PATCH /staff/titles/:id': {
    given: async (scene) => ({ ...(await newTitle(scene)), body: { name: 'Renamed' } }),
    statuses: staffOnly(),
    changedBy: ['staff'],
  },
  'PUT /staff/titles/:id/cover': {
    given: async (scene) => ({ ...(await newTitle(scene)), body: formWith(scene.picture) }),
    statuses: staffOnly(),
    changedBy: ['staff'],
  },
  'PUT /staff/titles/:id/releases': {
    given: async (scene) => ({
      params: (await newTitle(scene)).params,
      body: { episode: 1, airsAt: '2030-01-01T00:00:00Z' },
    }),
    statuses: staffOnly(204),
  },
  'POST /staff/titles/:id/episodes': {
    given: async (scene) => ({
      ...(await newTitle(scene)),
      query: { number: 1 },
      body: formWith('No video'),
    }),
    statuses: staffOnly(),
  },
  'GET /staff/episode-uploads/:id': {
    async given({ server, secret }) {
      const upload = { id: randomUUID(), state: 'failed', message: secret, createdAt: Date.now() } as const;
      await server.db.insertInto('episodeUploads').values(upload).execute();
      return { params: { id: upload.id } };
    },
    statuses: staffOnly(),
    shownTo: ['staff'],
  },
  'POST /staff/news': {
    given: () => ({ body: { headline: 'News', body: 'Words.' } }),
    statuses: staffOnly(),
  },
  'PATCH /staff/news/:id': {
    given: async (scene) => ({ ...(await newArticle(scene)), body: { headline: 'Season three' } }),
    statuses: staffOnly(),
    changedBy: ['staff'],
  },
  'DELETE /staff/news/:id': { given: newArticle, statuses: staffOnly(204), changedBy: ['staff'] },
  'PUT /staff/news/:id/image': {
    given: async (scene) => ({ ...(await newArticle(scene)), body: formWith(scene.picture) }),
    statuses: staffOnly(),
    changedBy: ['staff'],
  },
  'DELETE /staff/news/:id/image': { given: newArticle, statuses: staffOnly() },
};

export const catalogueDeliveries: Deliveries = {
  'schedule:changed': {
    async given({ server, moderator }) {
      const { id } = await addTitle(server.db);
      return { cause: () => moderator.patch(`/staff/titles/${id}`, { status: 'hiatus' }), trace: '{}' };
    },
    heardBy: SIGNED_IN,
  },
};
