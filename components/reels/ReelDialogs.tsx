import type { ReactNode } from 'react';
import ShareSheet from '@/components/chats/ShareSheet';
import type { Reel } from '@/types/reels';
import CommentsSheet from './CommentsSheet';
import DeleteReelDialog from './DeleteReelDialog';
import PostOptions from './PostOptions';

export interface ReelDialog {
  kind: 'comments' | 'share' | 'options';
  reel: Reel;
}

interface ReelDialogsProps {
  dialog: ReelDialog;
  onClose(): void;
}

/** Kept outside the feed's list, which recycles its pages. */
export default function ReelDialogs({ dialog: { kind, reel }, onClose }: ReelDialogsProps): ReactNode {
  if (kind === 'comments') return <CommentsSheet reelId={reel.id} onClose={onClose} />;
  if (kind === 'share') return <ShareSheet share={{ type: 'clip', refId: reel.id }} onClose={onClose} />;
  return (
    reel.author && (
      <PostOptions
        target={{ targetType: 'reel', targetId: reel.id }}
        author={reel.author}
        deletion={<DeleteReelDialog reelId={reel.id} onClose={onClose} />}
        onClose={onClose}
      />
    )
  );
}
