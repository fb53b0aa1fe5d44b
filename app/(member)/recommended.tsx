import { router } from 'expo-router';
import type { ReactNode } from 'react';
import PosterGrid from '@/components/titles/PosterGrid';
import Page from '@/components/ui/Page';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import { useRecommendations } from '@/hooks/use-recommendations';

const NOTHING_YET: StateMessageProps = {
  icon: 'compass-outline',
  title: 'Nothing to recommend yet',
  detail: 'Watch a show or like a reel, and similar titles appear here.',
  action: { label: 'Browse all titles', onPress: () => router.navigate('/browse') },
};

export default function RecommendedPage(): ReactNode {
  return (
    <Page title="Recommended">
      <PosterGrid query={useRecommendations()} empty={NOTHING_YET} />
    </Page>
  );
}
