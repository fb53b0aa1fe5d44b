import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';

export default function MagicPage(): ReactNode {
  return (
    <Page title="Magic" place="first">
      {null}
    </Page>
  );
}
