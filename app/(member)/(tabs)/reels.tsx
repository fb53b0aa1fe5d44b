import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function ReelsTab(): ReactNode {
  return (
    <Page title="Reels" place="tab">
      {null}
    </Page>
  );
}
