import type { ReactNode } from 'react';
import ViewingRow from '@/components/progress/ViewingRow';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import { usePastViewings } from '@/hooks/use-progress';

const dayOf = (instant: string): string =>
  new Date(instant).toLocaleDateString(undefined, { dateStyle: 'medium' });

export default function HistoryPage(): ReactNode {
  return (
    <Page title="History">
      <QueryList
        query={usePastViewings()}
        pairsUp
        keyExtractor={(viewing) => viewing.episode.id}
        renderItem={({ item }) => <ViewingRow viewing={item} note={dayOf(item.updatedAt)} />}
        empty={{
          icon: 'history',
          title: 'Nothing watched yet',
          detail: 'Episodes that you play are listed here.',
        }}
      />
    </Page>
  );
}
