import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function BrowseTab(): ReactNode {
  return (
    <Page title="Browse" place="tab">
      {null}
    </Page>
  );
}
