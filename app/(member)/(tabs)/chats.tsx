import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function ChatsTab(): ReactNode {
  return (
    <Page title="Chats" place="tab">
      {null}
    </Page>
  );
}
