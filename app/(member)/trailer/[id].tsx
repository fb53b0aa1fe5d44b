import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import TrailerPlayer from '@/components/title-detail/TrailerPlayer';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import { useTitleDetail } from '@/hooks/use-catalogue';
import { isOwnTrailer } from '@/types/catalogue';

export default function TrailerPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detail = useTitleDetail(id);
  return (
    <Page title={detail.data ? `Trailer: ${detail.data.name}` : 'Trailer'}>
      <QueryView query={detail}>
        {({ trailerUrl }) =>
          trailerUrl && isOwnTrailer(trailerUrl) ? (
            <TrailerPlayer key={trailerUrl} url={trailerUrl} onRetry={() => void detail.refetch()} />
          ) : (
            <Redirect href={`/title/${id}`} />
          )
        }
      </QueryView>
    </Page>
  );
}
