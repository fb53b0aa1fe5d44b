import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function HomeTab(): ReactNode {
  return (
    <Page title="Home" place="tab">
      {null}
    </Page>
  );
}
