import type { EpisodeCard, EpisodeSummary, TitleSummary } from '@/types/titles';

export function toEpisodeCard(title: TitleSummary, episode: EpisodeSummary): EpisodeCard {
  const { id: episodeId, number, name, durationSec } = episode;
  return {
    episodeId,
    number,
    name,
    durationSec,
    titleId: title.id,
    titleName: title.name,
    coverUrl: title.coverUrl,
  };
}

/** "Night Tram · Ep 7" */
export function describeEpisode({ titleName, number }: Pick<EpisodeCard, 'titleName' | 'number'>): string {
  return `${titleName} · Ep ${number}`;
}
