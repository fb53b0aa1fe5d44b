import type { ReactNode } from 'react';
import StaffOnly from '@/components/account/StaffOnly';
import SuspensionList from '@/components/safety/SuspensionList';
import Page from '@/components/ui/Page';

export default function SuspensionListPage(): ReactNode {
  return (
    <Page title="Suspended users">
      <StaffOnly>
        <SuspensionList />
      </StaffOnly>
    </Page>
  );
}
