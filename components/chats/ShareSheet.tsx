import type { ReactNode } from 'react';
import FriendPicker from '@/components/friends/FriendPicker';
import { useShareToChat } from '@/hooks/use-send-message';
import type { Share } from '@/types/chats';

interface ShareSheetProps {
  share: Share;
  onClose(): void;
}

export default function ShareSheet({ share, onClose }: ShareSheetProps): ReactNode {
  const shareWith = useShareToChat(share);
  return (
    <FriendPicker
      title={`Share this ${share.type} with`}
      onPick={(friend) => {
        shareWith(friend);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
