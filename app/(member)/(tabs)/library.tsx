import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import HeaderLinks from '@/components/home/HeaderLinks';
import EntryButton from '@/components/library/EntryButton';
import StandingCard from '@/components/library/StandingCard';
import PosterGrid from '@/components/titles/PosterGrid';
import IconButton from '@/components/ui/IconButton';
import Page from '@/components/ui/Page';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { LIBRARY_LISTS } from '@/constants/library';
import { SPACE } from '@/constants/metrics';
import { useLibrary } from '@/hooks/use-library';
import type { LibraryStatus } from '@/types/library';

const WHEN_EMPTY: Record<LibraryStatus, { title: string; detail: string }> = {
  watching: { title: 'Nothing on the go', detail: 'Start episode 1 of a title and it appears here.' },
  completed: {
    title: 'Nothing finished yet',
    detail: 'A title moves here when you finish its last episode.',
  },
  planned: { title: 'Nothing planned', detail: 'Tap the bookmark on a poster to save it for later.' },
};

export default function LibraryTab(): ReactNode {
  const [status, setStatus] = useState<LibraryStatus>('watching');
  const { data, error, isPaused, refetch } = useLibrary();
  const titles = data?.filter((entry) => entry.status === status).map((entry) => entry.title);
  const actions = (
    <>
      <IconButton icon="history" label="History" onPress={() => router.push('/history')} />
      <HeaderLinks />
    </>
  );
  return (
    <Page title="Library" place="tab" actions={actions} worksOffline>
      <PosterGrid
        query={{ data: titles, error, isPaused, refetch }}
        renderCorner={(title) => <EntryButton title={title} />}
        empty={{
          icon: 'bookmark-outline',
          ...WHEN_EMPTY[status],
          action: { label: 'Browse titles', onPress: () => router.navigate('/browse') },
        }}
        ListHeaderComponent={
          <View style={styles.header}>
            <StandingCard />
            <SegmentedControl label="List" segments={LIBRARY_LISTS} value={status} onChange={setStatus} />
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.lg },
});
