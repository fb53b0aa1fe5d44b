import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import ReelDialogs, { type ReelDialog } from '@/components/reels/ReelDialogs';
import ReelView from '@/components/reels/ReelView';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import StateMessage from '@/components/ui/StateMessage';
import { useReel } from '@/hooks/use-reel';

export default function ReelPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReel(id);
  const [dialog, setDialog] = useState<ReelDialog>();
  const toFeed = { label: 'See other reels', onPress: () => router.navigate('/reels') };
  return (
    <Page title="Reel">
      <QueryView query={query}>
        {(reel) =>
          reel ? (
            <ReelView key={id} reel={reel} place="shown" onOpen={setDialog} />
          ) : (
            <StateMessage icon="video-off-outline" title="This reel is no longer available" action={toFeed} />
          )
        }
      </QueryView>
      {dialog && <ReelDialogs dialog={dialog} onClose={() => setDialog(undefined)} />}
    </Page>
  );
}
