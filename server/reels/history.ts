import { sql } from 'kysely';
import type { WatchedReel } from '@/rules/reel-feed';
import { DAY_MS } from '@/rules/time';
import type { Db } from '@/server/db/schema';

const TELLING_REELS = 200;
const SEEN_FOR_MS = 90 * DAY_MS;

/** The reels that the viewer met last, and how much of each was watched. */
export async function recentWatches(db: Db, userId: string): Promise<WatchedReel[]> {
  const rows = await db
    .selectFrom('reelInteractions as met')
    .innerJoin('reels', 'reels.id', 'met.reelId')
    .innerJoin('titles', 'titles.id', 'reels.titleId')
    .select(['titles.genres', 'met.watchedPct', 'met.liked'])
    .where('met.userId', '=', userId)
    .orderBy('met.seenAt', 'desc')
    .limit(TELLING_REELS)
    .execute();
  // A reel that was liked early on was not skipped.
  return rows.map((row) => ({
    genres: JSON.parse(row.genres),
    watchedPct: row.liked ? 100 : row.watchedPct,
  }));
}

/** What the viewer meets from `asOf` on is left out, so that paging never moves a reel. */
export async function seenBefore(db: Db, userId: string, asOf: number): Promise<Set<string>> {
  // One text is several times quicker to fetch than thousands of rows.
  const { ids } = await db
    .selectFrom('reelInteractions')
    .select(sql<string | null>`string_agg("reelId", ',')`.as('ids'))
    .where('userId', '=', userId)
    .where('seenAt', '>=', asOf - SEEN_FOR_MS)
    .where('seenAt', '<', asOf)
    .executeTakeFirstOrThrow();
  return new Set(ids?.split(','));
}
