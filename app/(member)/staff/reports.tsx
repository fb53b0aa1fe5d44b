import type { ReactNode } from 'react';
import StaffOnly from '@/components/account/StaffOnly';
import ReportQueue from '@/components/safety/ReportQueue';
import Page from '@/components/ui/Page';

export default function ReportQueuePage(): ReactNode {
  return (
    <Page title="Report queue">
      <StaffOnly>
        <ReportQueue />
      </StaffOnly>
    </Page>
  );
}
