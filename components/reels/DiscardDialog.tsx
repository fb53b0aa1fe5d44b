import type { ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';

interface DiscardDialogProps {
  what: 'reel' | 'comment';
  onDiscard(): void;
  onKeep(): void;
}

export default function DiscardDialog({ what, onDiscard, onKeep }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      destructive
      title={`Discard this ${what}?`}
      detail="What you typed has not been posted."
      cancelLabel="Keep"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
