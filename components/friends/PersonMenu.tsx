import type { ReactNode } from 'react';
import { useRelationChange } from '@/hooks/use-friends';
import type { Person } from '@/types/relations';
import MemberMenu, { type MenuAction } from './MemberMenu';

interface PersonMenuProps {
  person: Person;
  onClose(): void;
}

export default function PersonMenu({ person, onClose }: PersonMenuProps): ReactNode {
  const { mutate } = useRelationChange(person.id);
  const unfriend: MenuAction = {
    label: 'Remove friend',
    icon: 'account-minus-outline',
    warning: {
      title: `Remove ${person.username}?`,
      detail: 'You will no longer be able to chat, call or watch together.',
      confirmLabel: 'Remove',
    },
    onPress: () => mutate('remove'),
  };
  return (
    <MemberMenu member={person} actions={person.relation === 'friend' ? [unfriend] : []} onClose={onClose} />
  );
}
