import { router } from 'expo-router';
import type { ReactNode } from 'react';
import ChatRow from '@/components/chats/ChatRow';
import StatusStrip from '@/components/statuses/StatusStrip';
import IconButton from '@/components/ui/IconButton';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import { useChats } from '@/hooks/use-chats';
import { useFriendRequests } from '@/hooks/use-friends';
import { useLocalClock } from '@/hooks/use-local-clock';

const openFriends = (): void => router.push('/friends');

const NO_CHATS: StateMessageProps = {
  icon: 'chat-outline',
  title: 'No chats yet',
  detail: 'Choose a friend to start one.',
  action: { label: 'Open Friends', onPress: openFriends },
};

export default function ChatsTab(): ReactNode {
  const chats = useChats();
  const requests = useFriendRequests('received').data?.length;
  const clock = useLocalClock();
  const links = (
    <>
      <IconButton icon="account-multiple-outline" label="Friends" count={requests} onPress={openFriends} />
      <IconButton icon="shield-account-outline" label="Clans" onPress={() => router.push('/clans')} />
      <IconButton icon="popcorn" label="Watch parties" onPress={() => router.push('/parties')} />
    </>
  );
  return (
    <Page title="Chats" place="tab" worksOffline actions={links}>
      <QueryList
        query={chats}
        keyExtractor={(chat) => chat.id}
        ListHeaderComponent={StatusStrip}
        renderItem={({ item }) => <ChatRow chat={item} clock={clock} />}
        empty={NO_CHATS}
      />
    </Page>
  );
}
