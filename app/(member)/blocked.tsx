import type { ReactNode } from 'react';
import BlockedRow from '@/components/friends/BlockedRow';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import { useBlockedUsers } from '@/hooks/use-friends';

export default function BlockedPage(): ReactNode {
  return (
    <Page title="Blocked users">
      <QueryList
        query={useBlockedUsers()}
        keyExtractor={(member) => member.id}
        renderItem={({ item }) => <BlockedRow key={item.id} member={item} />}
        empty={{
          icon: 'cancel',
          title: 'Nobody is blocked',
          detail: 'To block someone, open the menu beside their name, chat or post.',
        }}
      />
    </Page>
  );
}
