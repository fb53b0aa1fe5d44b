import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import ShareEpisodeButton from '@/components/chats/ShareEpisodeButton';
import CastShelf from '@/components/characters/CastShelf';
import EpisodeRow from '@/components/progress/EpisodeRow';
import TitleOverview from '@/components/title-detail/TitleOverview';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import QueryView from '@/components/ui/QueryView';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import { useTitleDetail } from '@/hooks/use-catalogue';

const NO_EPISODES: StateMessageProps = {
  icon: 'television-classic',
  title: 'No episodes here yet',
  detail: 'Add it to your library to hear when one arrives.',
};

export default function TitlePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useTitleDetail(id);
  return (
    <Page
      title={detail.data?.name ?? 'Title'}
      actions={detail.data && <ShareEpisodeButton title={detail.data} />}
    >
      <QueryView query={detail}>
        {(title) => (
          <QueryList
            query={{ ...detail, data: title.episodes }}
            keyExtractor={(episode) => episode.id}
            renderItem={({ item }) => <EpisodeRow title={title} episode={item} />}
            ListHeaderComponent={<TitleOverview title={title} />}
            ListFooterComponent={<CastShelf titleId={title.id} />}
            empty={NO_EPISODES}
          />
        )}
      </QueryView>
    </Page>
  );
}
