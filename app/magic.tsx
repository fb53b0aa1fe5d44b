import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import LinkArrival from '@/components/account/LinkArrival';
import ServerForm from '@/components/account/ServerForm';
import AccountScope from '@/components/root/AccountScope';
import Page from '@/components/ui/Page';
import { useSession } from '@/store/session-store';

export default function MagicPage(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // A link may be the first thing that a phone app ever opens, and it does not name its server.
  const hasServer = useSession((session) => session.serverUrl !== '');
  return (
    <AccountScope>
      <Page title="Magic link" layout="form" worksOffline>
        {hasServer ? <LinkArrival token={token} /> : <ServerForm onSaved={() => undefined} />}
      </Page>
    </AccountScope>
  );
}
