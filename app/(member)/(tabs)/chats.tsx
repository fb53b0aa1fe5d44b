import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';
import StateMessage from '@/components/ui/StateMessage';

export default function ChatsTab(): ReactNode {
  const action = { label: 'Browse shows', onPress: () => router.navigate('/browse') };
  return (
    <Page title="Chats" place="tab">
      <StateMessage icon="chat" title="Chats are not in this version" action={action} />
    </Page>
  );
}
