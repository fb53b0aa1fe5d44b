import { useState, type ReactNode } from 'react';
import Avatar from '@/components/ui/Avatar';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import IconButton from '@/components/ui/IconButton';
import MenuRow from '@/components/ui/MenuRow';
import { useAccount } from '@/hooks/use-account';
import { useChooseAvatar, useRemoveAvatar } from '@/hooks/use-avatar';

export default function AvatarRow(): ReactNode {
  const account = useAccount((current) => current);
  const choose = useChooseAvatar();
  const remove = useRemoveAvatar();
  const [isAsking, setAsking] = useState(false);
  const hasPicture = account.avatarUrl !== null;
  return (
    <>
      <MenuRow leading={<Avatar member={account} />} title={account.username} detail={account.email} />
      <MenuRow
        icon="camera-outline"
        title={hasPicture ? 'Change picture' : 'Add a picture'}
        detail={choose.isPending ? 'Saving…' : 'Other members see it'}
        onPress={() => choose.mutate()}
        trailing={
          hasPicture && (
            <IconButton icon="delete-outline" label="Remove picture" onPress={() => setAsking(true)} />
          )
        }
      />
      {isAsking && (
        <ConfirmDialog
          title="Remove your picture?"
          detail="Your initials are shown in its place."
          confirmLabel="Remove"
          destructive
          busy={remove.isPending}
          onConfirm={() => remove.mutate(undefined, { onSettled: () => setAsking(false) })}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
