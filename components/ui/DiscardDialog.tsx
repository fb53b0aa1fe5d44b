import type { ReactNode } from 'react';
import ConfirmDialog from './ConfirmDialog';

interface DiscardDialogProps {
  /** Completes "Discard this …?" */
  what: string;
  onDiscard(): void;
  onKeep(): void;
}

export default function DiscardDialog({ what, onDiscard, onKeep }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      destructive
      title={`Discard this ${what}?`}
      detail="What you entered will be lost."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
