import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { inChunks } from '@/server/db/portable';
import type { TestUser } from '../support/client';
import { addEpisode, addTitle } from '../support/rows';
import { useServer } from '../support/server';

const server = useServer();
const CATALOGUE = {
  Brawl: ['Action'],
  Siege: ['Action', 'Mecha'],
  Letters: ['Romance'],
  Duet: ['Romance', 'Music'],
  Cellar: ['Horror'],
  Attic: ['Horror'],
  Everything: ['Action', 'Mecha', 'Romance', 'Music', 'Horror', 'Drama', 'Comedy', 'Sports'],
};
const ids: Record<string, string> = {};
let reelId: string;
let episodeId: string;

beforeAll(async () => {
  for (const [name, genres] of Object.entries(CATALOGUE))
    ids[name] = (await addTitle(server.db, { name, genres })).id;
  await markCatalogueChanged(server.db);
  episodeId = (await addEpisode(server.db, ids.Cellar)).id;
  reelId = randomUUID();
  const clip = { episodeId, titleId: ids.Cellar, startSec: 0, endSec: 5, caption: '' };
  await server.db
    .insertInto('reels')
    .values({ ...clip, id: reelId, state: 'live', createdAt: 1, liveAt: 1 })
    .execute();
});

async function viewer(...genres: string[]): Promise<TestUser> {
  const user = await server.signUp();
  await user.patch('/me', { genres });
  return user;
}
const namesFor = async (user: TestUser): Promise<string[]> =>
  (await user.get('/recommendations')).items.map((title: any) => title.name);

it('gives opposite tastes different titles, which a thousand other viewers do not move', async () => {
  const pair = [await viewer('Action', 'mecha', 'Sci-Fi'), await viewer('Romance', 'Music', 'Slice of Life')];
  const expected = [
    ['Siege', 'Brawl', 'Everything'],
    ['Duet', 'Letters', 'Everything'],
  ];
  expect(await Promise.all(pair.map(namesFor))).toEqual(expected);

  const model = await server.db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
  for (const crowd of inChunks(
    Array.from({ length: 1000 }, () => randomUUID()),
    250,
  )) {
    const users = crowd.map((id) => ({
      ...model,
      id,
      email: `${id}@example.com`,
      username: id,
      usernameKey: id,
    }));
    await server.db.insertInto('users').values(users).execute();
    const entries = crowd.flatMap((userId) =>
      [ids.Everything, ids.Cellar].map((titleId) => ({
        userId,
        titleId,
        status: 'completed' as const,
        notify: 0 as const,
        updatedAt: 1,
      })),
    );
    await server.db.insertInto('libraryEntries').values(entries).execute();
    const likes = crowd.map((userId) => ({ userId, reelId, liked: 1 as const, watchedPct: 100, seenAt: 1 }));
    await server.db.insertInto('reelInteractions').values(likes).execute();
  }
  await markCatalogueChanged(server.db);
  expect(await Promise.all(pair.map(namesFor))).toEqual(expected);
});

it('leaves out the library, and learns from watching and completed titles but not planned ones', async () => {
  const user = await server.signUp();
  await user.put(`/library/${ids.Cellar}`, { status: 'planned' });
  expect(await namesFor(user)).toEqual([]);
  await user.put(`/library/${ids.Cellar}`, { status: 'watching' });
  expect(await namesFor(user)).toEqual(['Attic', 'Everything']);
  await user.put(`/library/${ids.Letters}`, { status: 'completed' });
  await user.put(`/library/${ids.Everything}`, { status: 'planned' });
  expect(await namesFor(user)).toEqual(['Attic', 'Duet']);
});

it('learns from a liked reel, and not from one that was only seen', async () => {
  const user = await server.signUp();
  await server.db.insertInto('reelInteractions').values({ userId: user.id, reelId, seenAt: 1 }).execute();
  expect(await namesFor(user)).toEqual([]);
  await server.db.updateTable('reelInteractions').set({ liked: 1 }).where('userId', '=', user.id).execute();
  expect(await namesFor(user)).toEqual(['Attic', 'Cellar', 'Everything']);
});

it('pages with no repeats', async () => {
  await server.db.transaction().execute(async (trx) => {
    for (let count = 0; count < 60; count++) await addTitle(trx, { genres: ['Cooking'] });
    await markCatalogueChanged(trx);
  });
  const user = await viewer('Cooking', 'Baking', 'Brewing');
  const first = await user.get('/recommendations');
  const second = await user.get(`/recommendations?cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...second.items].map((title) => title.id)).size).toBe(60);
  expect([second.items.length, second.nextCursor]).toEqual([10, undefined]);
});
