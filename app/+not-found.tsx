import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';
import { goToFirstPage } from '@/components/ui/PageHeader';
import StateMessage from '@/components/ui/StateMessage';

export default function MissingPage(): ReactNode {
  return (
    <Page title="Not found" worksOffline>
      <StateMessage
        icon="map-marker-question"
        title="There is no such page"
        action={{ label: 'Go to Home', onPress: goToFirstPage }}
      />
    </Page>
  );
}
