import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { EpisodeCard } from '@/types/titles';

/** Cards by episode id. An episode that is not released, or was removed, has none. Call it outside a transaction. */
export async function episodeCardsOf(
  context: ServerContext,
  episodeIds: readonly (string | null | undefined)[],
): Promise<Map<string, EpisodeCard>> {
  const cards = new Map<string, EpisodeCard>();
  for (const chunk of inChunks([...new Set(episodeIds)].filter((id) => typeof id === 'string'))) {
    const rows = await context.db
      .selectFrom('episodes')
      .innerJoin('titles', 'titles.id', 'episodes.titleId')
      .select(['episodes.id as episodeId', 'episodes.number', 'episodes.name', 'episodes.durationSec'])
      .select(['episodes.titleId', 'titles.name as titleName', 'titles.coverKey'])
      .where('episodes.id', 'in', chunk)
      .execute();
    for (const { coverKey, ...card } of rows) {
      cards.set(card.episodeId, { ...card, coverUrl: context.media.pictureUrlOf(coverKey) });
    }
  }
  return cards;
}
