import type { SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Db, Tables } from '@/server/db/schema';
import { visibleTo } from '@/server/relations/reach';
import type { ClipCard, ReelSource } from '@/types/reels';
import { filesOf } from './reel-files';

/** Reels in any state, each with the episode and title that it was cut from. */
export function selectReelSources(
  db: Db,
): SelectQueryBuilder<Tables, 'reels' | 'episodes' | 'titles', ReelSource> {
  return db
    .selectFrom('reels')
    .innerJoin('episodes', 'episodes.id', 'reels.episodeId')
    .innerJoin('titles', 'titles.id', 'reels.titleId')
    .select(['reels.id', 'reels.caption', 'reels.startSec', 'reels.endSec', 'reels.episodeId'])
    .select(['reels.titleId', 'episodes.number as episodeNumber', 'titles.name as titleName']);
}

export function toClipCard({ media }: ServerContext, source: ReelSource): ClipCard {
  const { video, poster } = filesOf(source);
  return { ...source, videoUrl: media.urlOf(video), posterUrl: media.urlOf(poster) };
}

/** A reel that is not live, or whose author is hidden from the viewer, has no card. */
export async function clipCardsOf(
  context: ServerContext,
  viewerId: string,
  reelIds: string[],
): Promise<Map<string, ClipCard>> {
  const cards = new Map<string, ClipCard>();
  for (const ids of inChunks([...new Set(reelIds)])) {
    const sources = await selectReelSources(context.db)
      .where('reels.id', 'in', ids)
      .where('reels.state', '=', 'live')
      .where(visibleTo(viewerId, 'reels.authorId'))
      .execute();
    for (const source of sources) cards.set(source.id, toClipCard(context, source));
  }
  return cards;
}
