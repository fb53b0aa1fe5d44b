import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import ChatMenu from '@/components/chats/ChatMenu';
import MessageBox from '@/components/chats/MessageBox';
import MessageList from '@/components/chats/MessageList';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import StateMessage from '@/components/ui/StateMessage';
import { useChat } from '@/hooks/use-chats';

export default function ConversationPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChat(id);
  return (
    <Page
      title={query.data?.member.username ?? 'Chat'}
      worksOffline
      actions={query.data && <ChatMenu chat={query.data} />}
    >
      {query.isGone ? (
        <StateMessage
          icon="chat-remove-outline"
          title="This chat is not available"
          action={{ label: 'Open Chats', onPress: () => router.dismissTo('/chats') }}
        />
      ) : (
        <QueryView query={query}>
          {(chat) => (
            <>
              <MessageList chat={chat} />
              <MessageBox chat={chat} />
            </>
          )}
        </QueryView>
      )}
    </Page>
  );
}
