import type { ReactNode } from 'react';
import MenuRow from '@/components/ui/MenuRow';
import QueryList from '@/components/ui/QueryList';
import { useTitleDetail } from '@/hooks/use-catalogue';
import { toEpisodeCard } from '@/rules/episode-cards';
import { formatPosition } from '@/rules/time';
import type { EpisodeCard, TitleSummary } from '@/types/titles';

interface EpisodeChoicesProps {
  title: TitleSummary;
  onPick(card: EpisodeCard): void;
}

export default function EpisodeChoices({ title, onPick }: EpisodeChoicesProps): ReactNode {
  const { data, error, isPaused, refetch } = useTitleDetail(title.id);
  return (
    <QueryList
      query={{ data: data?.episodes, error, isPaused, refetch }}
      empty={{ icon: 'television-off', title: 'No episodes yet', detail: 'Choose another title.' }}
      keyExtractor={(episode) => episode.id}
      renderItem={({ item }) => (
        <MenuRow
          icon="play-circle-outline"
          title={`Episode ${item.number}`}
          detail={[item.name, formatPosition(item.durationSec)].filter(Boolean).join(' · ')}
          onPress={() => onPick(toEpisodeCard(title, item))}
        />
      )}
    />
  );
}
