import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Page from '@/components/ui/Page';
import StateMessage from '@/components/ui/StateMessage';

export default function ReelsTab(): ReactNode {
  const action = { label: 'Browse shows', onPress: () => router.navigate('/browse') };
  return (
    <Page title="Reels" place="tab">
      <StateMessage icon="play-box-multiple" title="Reels are not in this version" action={action} />
    </Page>
  );
}
