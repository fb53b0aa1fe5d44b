import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import LinkArrival from '@/components/account/LinkArrival';
import AccountScope from '@/components/root/AccountScope';
import Page from '@/components/ui/Page';

export default function MagicPage(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return (
    <AccountScope>
      <Page title="Magic link" layout="form" worksOffline>
        <LinkArrival token={token} />
      </Page>
    </AccountScope>
  );
}
