import { toInstant } from '@/rules/time';
import type { EpisodeSummary } from '@/types/titles';
import type { EpisodeRow } from './tables';

export function toEpisodeSummary(row: Pick<EpisodeRow, keyof EpisodeSummary>): EpisodeSummary {
  const { id, titleId, number, name, durationSec } = row;
  return {
    id,
    titleId,
    number,
    name,
    durationSec,
    releasedAt: toInstant(row.releasedAt),
    hasDub: row.hasDub === 1,
  };
}
