import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PersonMenu from '@/components/friends/PersonMenu';
import PersonRow from '@/components/friends/PersonRow';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import SearchField from '@/components/ui/SearchField';
import SegmentedControl from '@/components/ui/SegmentedControl';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import { GUTTER, SPACE } from '@/constants/metrics';
import { useFriendRequests, useFriends, usePeopleSearch } from '@/hooks/use-friends';
import { useSettledValue } from '@/hooks/use-settled-value';
import type { Direction, Person } from '@/types/relations';

type Segment = 'friends' | Direction;

const EMPTY: Record<Segment | 'search', StateMessageProps> = {
  friends: {
    icon: 'account-multiple-outline',
    title: 'No friends yet',
    detail: 'Search for a username above.',
  },
  received: {
    icon: 'inbox-outline',
    title: 'No requests',
    detail: 'Requests that people send you wait here.',
  },
  sent: {
    icon: 'send-outline',
    title: 'No sent requests',
    detail: 'Search for a username above to send one.',
  },
  search: { icon: 'magnify', title: 'Nobody found', detail: 'Type the start of their username.' },
};

export default function FriendsPage(): ReactNode {
  const [text, setText] = useState('');
  const [segment, setSegment] = useState<Segment>('friends');
  const [chosen, setChosen] = useState<Person>();
  const sought = useSettledValue(text.trim());
  const lists = {
    friends: useFriends(),
    received: useFriendRequests('received'),
    sent: useFriendRequests('sent'),
    search: usePeopleSearch(sought),
  };
  const shown = sought !== '' && text !== '' ? 'search' : segment;
  const waiting = lists.received.data?.length;
  const segments = [
    { value: 'friends', label: 'Friends' },
    {
      value: 'received',
      label: waiting ? `Requests (${waiting}${lists.received.hasNextPage ? '+' : ''})` : 'Requests',
    },
    { value: 'sent', label: 'Sent' },
  ] as const;
  return (
    <Page title="Friends">
      <SearchField label="Search by username" value={text} onChangeText={setText} />
      {shown !== 'search' && (
        <SegmentedControl
          label="List"
          segments={segments}
          value={segment}
          onChange={setSegment}
          style={styles.segments}
        />
      )}
      <QueryList
        key={shown}
        query={lists[shown]}
        empty={EMPTY[shown]}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => <PersonRow key={item.id} person={item} onMenu={() => setChosen(item)} />}
      />
      {chosen && <PersonMenu person={chosen} onClose={() => setChosen(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: SPACE.md },
});
