import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ClanList from '@/components/clans/ClanList';
import IconButton from '@/components/ui/IconButton';
import Page from '@/components/ui/Page';
import SearchField from '@/components/ui/SearchField';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useClanSearch, useJoinedClans } from '@/hooks/use-clans';
import { useSettledValue } from '@/hooks/use-settled-value';

const SEGMENTS = [
  { value: 'joined', label: 'Your clans' },
  { value: 'discover', label: 'Discover' },
] as const;
const CREATE = { label: 'Create a clan', onPress: () => router.push('/clan/new') };

export default function ClansPage(): ReactNode {
  const [segment, setSegment] = useState<'joined' | 'discover'>('joined');
  const [text, setText] = useState('');
  const joined = useJoinedClans();
  const found = useClanSearch(useSettledValue(text));
  const discover = { label: 'Discover clans', onPress: () => setSegment('discover') };
  return (
    <Page title="Clans" actions={<IconButton icon="plus" label="New clan" onPress={CREATE.onPress} />}>
      <SegmentedControl
        label="List"
        segments={SEGMENTS}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      {segment === 'joined' ? (
        <ClanList
          clans={joined}
          empty={{
            icon: 'account-group-outline',
            title: 'You are in no clans',
            detail: 'Find fans of a series, a genre or any theme.',
            action: discover,
          }}
        />
      ) : (
        <>
          <SearchField label="Search clans" value={text} onChangeText={setText} />
          <ClanList
            clans={found}
            empty={{
              icon: 'magnify',
              title: 'No clans found',
              detail: 'Try other words, or start your own.',
              action: CREATE,
            }}
          />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: SPACE.md },
});
