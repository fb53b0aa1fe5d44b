import type { ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import { useReelDeletion } from '@/hooks/use-reel';

interface DeleteReelDialogProps {
  reelId: string;
  onClose(): void;
}

export default function DeleteReelDialog({ reelId, onClose }: DeleteReelDialogProps): ReactNode {
  const { remove, isPending } = useReelDeletion(reelId);
  return (
    <ConfirmDialog
      destructive
      title="Delete this reel?"
      detail="Its likes and comments go with it."
      confirmLabel="Delete"
      busy={isPending}
      onConfirm={() => void remove().then(onClose, onClose)}
      onCancel={onClose}
    />
  );
}
