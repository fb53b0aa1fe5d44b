import type { ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import { showNotice } from '@/hooks/notices';
import { useRelationChange } from '@/hooks/use-friends';
import type { Member } from '@/types/accounts';

interface BlockDialogProps {
  member: Pick<Member, 'id' | 'username'>;
  onClose(): void;
  /** Called even if the block has meanwhile taken the dialog's row off the screen. */
  onBlocked?(): void;
}

export default function BlockDialog({ member, onClose, onBlocked }: BlockDialogProps): ReactNode {
  const change = useRelationChange(member.id);
  function finish(): void {
    onClose();
    showNotice(`${member.username} is blocked.`);
    onBlocked?.();
  }
  return (
    <ConfirmDialog
      destructive
      title={`Block ${member.username}?`}
      detail="You will no longer see each other or be friends. You can unblock them in Settings."
      confirmLabel="Block"
      busy={change.isPending}
      // Closed on failure too, or the dialog would cover the error.
      onConfirm={() => void change.mutateAsync('block').then(finish, onClose)}
      onCancel={onClose}
    />
  );
}
