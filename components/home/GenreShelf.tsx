import type { ReactNode } from 'react';
import PosterCard from '@/components/titles/PosterCard';
import QueryView from '@/components/ui/QueryView';
import Shelf from '@/components/ui/Shelf';
import { useTitleSearch } from '@/hooks/use-catalogue';

const CARDS_ON_SHELF = 10;

interface GenreShelfProps {
  genre: string;
}

export default function GenreShelf({ genre }: GenreShelfProps): ReactNode {
  const query = useTitleSearch('', genre);
  if (query.data?.length === 0) return null;
  return (
    <QueryView query={query}>
      {(titles) => (
        <Shelf title={`${genre} picks`}>
          {titles.slice(0, CARDS_ON_SHELF).map((title) => (
            <PosterCard key={title.id} title={title} />
          ))}
        </Shelf>
      )}
    </QueryView>
  );
}
