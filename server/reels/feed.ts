import { leaningsOf, rankReels, type Candidate, type FeedPlace } from '@/rules/reel-feed';
import type { ServerContext } from '@/server/context';
import { tasteOf } from '@/server/recommendations/taste';
import { blockedEitherWay } from '@/server/relations/reach';
import type { Paged } from '@/types/common';
import type { Reel } from '@/types/reels';
import { candidatePool } from './candidates';
import { readFeedCursor, writeFeedCursor, type FeedCursor } from './feed-cursor';
import { recentWatches, seenBefore } from './history';
import { loadReels } from './live-reels';

const PAGE_SIZE = 20;
/** How many to try at a time once some have turned out to be gone. */
const RETRY_SIZE = 200;

async function startFeed(context: ServerContext, viewerId: string): Promise<FeedCursor> {
  const [taste, history] = await Promise.all([
    tasteOf(context, viewerId),
    recentWatches(context.db, viewerId),
  ]);
  return { asOf: context.now(), leanings: leaningsOf(taste, history) };
}

export async function loadFeed(
  context: ServerContext,
  viewerId: string,
  cursor: string | undefined,
): Promise<Paged<Reel>> {
  const start = cursor === undefined ? await startFeed(context, viewerId) : readFeedCursor(cursor);
  const pool = candidatePool(context);
  const [groups, seenIds, blocked] = await Promise.all([
    pool.current(),
    seenBefore(context.db, viewerId, start.asOf),
    blockedEitherWay(context.db, viewerId).execute(),
  ]);
  const blockedIds = new Set<string | null>(blocked.map(({ id }) => id));
  const admits = ({ authorId }: Candidate): boolean => !blockedIds.has(authorId);

  const found: { place: FeedPlace; reel: Reel }[] = [];
  let { after } = start;
  for (let count = PAGE_SIZE + 1; found.length <= PAGE_SIZE; count = RETRY_SIZE) {
    const places = rankReels(groups, { ...start, seenIds }, { count, after, admits });
    const ids = places.map(({ id }) => id);
    const reels = await loadReels(context, viewerId, ids);
    for (const place of places) {
      const reel = reels.get(place.id);
      if (reel) found.push({ place, reel });
    }
    if (reels.size < ids.length) await pool.prune(ids.filter((id) => !reels.has(id)));
    if (places.length < count) break;
    after = places.at(-1);
  }
  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
  return {
    items: found.slice(0, PAGE_SIZE).map(({ reel }) => reel),
    nextCursor: last && writeFeedCursor({ ...start, after: last.place }),
  };
}
