import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import ContinueWatching from '@/components/home/ContinueWatching';
import GenrePicks from '@/components/home/GenrePicks';
import HeaderLinks from '@/components/home/HeaderLinks';
import RecommendedShelf from '@/components/home/RecommendedShelf';
import LatestNews from '@/components/news/LatestNews';
import TodayShelf from '@/components/schedule/TodayShelf';
import IconButton from '@/components/ui/IconButton';
import Page from '@/components/ui/Page';
import { useLibrary } from '@/hooks/use-library';

export default function HomeTab(): ReactNode {
  const isLibraryEmpty = useLibrary().data?.length === 0;
  // Continue Watching is drawn first, and the shelves below it straight after.
  const showsShelves = useDeferredValue(true, false);
  const actions = (
    <>
      <IconButton icon="bell-outline" label="Alerts" onPress={() => router.push('/alerts')} />
      <HeaderLinks />
    </>
  );
  return (
    <Page title="Home" place="tab" layout="scroll" actions={actions}>
      <ContinueWatching />
      {showsShelves && (
        <>
          <RecommendedShelf />
          {isLibraryEmpty ? <GenrePicks /> : <TodayShelf />}
          <LatestNews />
        </>
      )}
    </Page>
  );
}
