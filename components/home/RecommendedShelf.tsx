import { router } from 'expo-router';
import type { ReactNode } from 'react';
import PosterCard from '@/components/titles/PosterCard';
import QueryShelf from '@/components/ui/QueryShelf';
import { useRecommendedShelf } from '@/hooks/use-recommendations';

export default function RecommendedShelf(): ReactNode {
  return (
    <QueryShelf
      title="Recommended"
      query={useRecommendedShelf()}
      emptyText="Watch a show or like a reel, and similar titles appear here."
      onSeeAll={() => router.push('/recommended')}
      renderCard={(title) => <PosterCard key={title.id} title={title} />}
    />
  );
}
