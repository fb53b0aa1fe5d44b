import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import DeleteReelDialog from '@/components/reels/DeleteReelDialog';
import OwnReelRow from '@/components/reels/OwnReelRow';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import { useOwnReels } from '@/hooks/use-reel';

export default function OwnReelsPage(): ReactNode {
  const reels = useOwnReels();
  const [deletingId, setDeletingId] = useState<string>();
  return (
    <Page title="My reels">
      <QueryList
        query={reels}
        pairsUp
        keyExtractor={(reel) => reel.id}
        renderItem={({ item }) => <OwnReelRow reel={item} onDelete={() => setDeletingId(item.id)} />}
        empty={{
          icon: 'movie-open-plus-outline',
          title: 'You have made no reels',
          detail: 'Cut a favourite moment from any episode.',
          action: { label: 'Create reel', onPress: () => router.replace('/reel/new') },
        }}
      />
      {deletingId && <DeleteReelDialog reelId={deletingId} onClose={() => setDeletingId(undefined)} />}
    </Page>
  );
}
