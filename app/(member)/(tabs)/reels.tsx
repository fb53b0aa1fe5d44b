import { router } from 'expo-router';
import type { ReactNode } from 'react';
import ReelFeed from '@/components/reels/ReelFeed';
import IconButton from '@/components/ui/IconButton';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import StateMessage from '@/components/ui/StateMessage';
import { useReelFeed } from '@/hooks/use-reel-feed';

const create = { label: 'Create reel', onPress: () => router.push('/reel/new') };

export default function ReelsTab(): ReactNode {
  const { feed, restart } = useReelFeed();
  const actions = (
    <>
      <IconButton icon="refresh" label="Refresh reels" onPress={restart} />
      <IconButton
        icon="account-box-multiple-outline"
        label="My reels"
        onPress={() => router.push('/reel/mine')}
      />
      <IconButton icon="plus" {...create} />
    </>
  );
  const more = { label: 'Show more', onPress: () => void feed.fetchNextPage() };
  return (
    <Page title="Reels" place="tab" actions={actions}>
      <QueryView query={feed}>
        {(reels) =>
          reels.length > 0 ? (
            <ReelFeed reels={reels} feed={feed} />
          ) : feed.hasNextPage ? (
            <StateMessage icon="play-box-multiple" title="Those reels are gone" action={more} />
          ) : (
            <StateMessage
              icon="play-box-multiple"
              title="No reels yet"
              detail="Cut a favourite moment from any episode."
              action={{ ...create, label: 'Make the first' }}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
