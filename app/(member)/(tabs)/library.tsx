import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function LibraryTab(): ReactNode {
  return (
    <Page title="Library" place="tab">
      {null}
    </Page>
  );
}
