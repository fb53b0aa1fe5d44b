import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Db } from '@/server/db/schema';
import type { TestUser } from './client';
import { addEpisode, addTitle } from './rows';

type Episode = { id: string; titleId: string };

export async function addEpisodeOfGenres(db: Db, ...genres: string[]): Promise<Episode> {
  return addEpisode(db, (await addTitle(db, { genres })).id);
}

/** Live reels with no files behind them. Returns their ids. */
export async function addReelRows(db: Db, episode: Episode, authorId: string | null, count = 1) {
  const now = Date.now();
  const shared = { authorId, episodeId: episode.id, titleId: episode.titleId, startSec: 0, endSec: 10 };
  const rows = Array.from({ length: count }, (_, index) => ({
    ...shared,
    id: randomUUID(),
    caption: `Reel ${index}`,
    state: 'live' as const,
    createdAt: now,
    liveAt: now - (index % 7),
  }));
  await db.insertInto('reels').values(rows).execute();
  return rows.map(({ id }) => id as string);
}

export async function stateOf(author: TestUser, id: string): Promise<string | undefined> {
  return (await author.get('/me/reels')).items.find((reel: any) => reel.id === id)?.state;
}

/** Posts a reel, and waits until it is live. */
export async function postReel(author: TestUser, episode: { id: string }, fields = {}) {
  const { id } = await author.post('/reels', { episodeId: episode.id, startSec: 1, endSec: 6, ...fields });
  await expect.poll(() => stateOf(author, id), { timeout: 60_000 }).toBe('live');
  return author.get(`/reels/${id}`);
}

/** The ids of every page. `betweenPages` is given each page's. */
export async function wholeFeed(viewer: TestUser, betweenPages?: (ids: string[]) => Promise<unknown>) {
  const ids: string[] = [];
  for (let query: string | undefined = ''; query !== undefined;) {
    const page = await viewer.get(`/reels${query}`);
    const pageIds = page.items.map((reel: any) => reel.id);
    ids.push(...pageIds);
    await betweenPages?.(pageIds);
    query = page.nextCursor && `?cursor=${page.nextCursor}`;
  }
  return ids;
}
