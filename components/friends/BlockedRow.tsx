import type { ReactNode } from 'react';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import MenuRow from '@/components/ui/MenuRow';
import { useRelationChange } from '@/hooks/use-friends';
import type { Member } from '@/types/accounts';

interface BlockedRowProps {
  member: Member;
}

export default function BlockedRow({ member }: BlockedRowProps): ReactNode {
  const { mutate, isPending } = useRelationChange(member.id);
  return (
    <MenuRow
      leading={<Avatar member={member} />}
      title={member.username}
      trailing={
        <Button
          kind="raised"
          label="Unblock"
          spokenLabel={`Unblock ${member.username}`}
          disabled={isPending}
          onPress={() => mutate('unblock')}
        />
      }
    />
  );
}
