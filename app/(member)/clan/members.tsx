import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ClanMemberList from '@/components/clans/ClanMemberList';
import ExpelledList from '@/components/clans/ExpelledList';
import JoinClan from '@/components/clans/JoinClan';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useClan } from '@/hooks/use-clans';
import { moderates } from '@/rules/clans';

const SEGMENTS = [
  { value: 'members', label: 'Members' },
  { value: 'removed', label: 'Removed' },
] as const;

export default function ClanMembersPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClan(id);
  const [segment, setSegment] = useState<'members' | 'removed'>('members');
  const isModerator = moderates(query.data?.role);
  return (
    <Page title="Members">
      {isModerator && (
        <SegmentedControl
          label="List"
          segments={SEGMENTS}
          value={segment}
          onChange={setSegment}
          style={styles.segments}
        />
      )}
      <QueryView query={query}>
        {(clan) => {
          if (!clan.role) return <JoinClan clan={clan} />;
          return isModerator && segment === 'removed' ? (
            <ExpelledList clanId={id} />
          ) : (
            <ClanMemberList clan={clan} />
          );
        }}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: SPACE.md },
});
