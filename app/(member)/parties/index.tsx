import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PartyRow from '@/components/parties/PartyRow';
import IconButton from '@/components/ui/IconButton';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useParties } from '@/hooks/use-parties';
import type { PartyShelf } from '@/types/parties';

const SHELVES = [
  { value: 'open', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;
const NEW_PARTY = { label: 'Schedule a party', onPress: () => router.push('/parties/new') };

export default function PartiesPage(): ReactNode {
  const [shelf, setShelf] = useState<PartyShelf>('open');
  const parties = useParties(shelf);
  const clock = useLocalClock();
  return (
    <Page
      title="Watch parties"
      actions={<IconButton icon="plus" label="New party" onPress={NEW_PARTY.onPress} />}
    >
      <SegmentedControl
        label="Parties"
        segments={SHELVES}
        value={shelf}
        onChange={setShelf}
        style={styles.shelves}
      />
      <QueryList
        query={parties}
        extraData={clock}
        keyExtractor={(party) => party.id}
        renderItem={({ item }) => <PartyRow party={item} clock={clock} />}
        empty={{
          icon: 'popcorn',
          title: shelf === 'open' ? 'No parties planned' : 'No past parties',
          detail: 'Watch an episode in step with a friend, and comment as it plays.',
          action: NEW_PARTY,
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  shelves: { marginHorizontal: GUTTER, marginBottom: SPACE.md },
});
