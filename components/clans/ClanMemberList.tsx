import { useState, type ReactNode } from 'react';
import MemberMenu, { type MenuAction } from '@/components/friends/MemberMenu';
import Avatar from '@/components/ui/Avatar';
import IconButton from '@/components/ui/IconButton';
import MenuRow from '@/components/ui/MenuRow';
import QueryList from '@/components/ui/QueryList';
import { useUserId } from '@/hooks/use-account';
import { useClanChange, useClanMembers } from '@/hooks/use-clans';
import { outranks } from '@/rules/clans';
import type { Clan, ClanMember, ClanRole } from '@/types/clans';

const ROLE_NAMES: Record<ClanRole, string> = { owner: 'Owner', moderator: 'Moderator', member: 'Member' };

interface ClanMemberListProps {
  clan: Clan;
}

export default function ClanMemberList({ clan }: ClanMemberListProps): ReactNode {
  const ownId = useUserId();
  const members = useClanMembers(clan.id);
  const { mutate } = useClanChange(clan.id);
  const [chosen, setChosen] = useState<ClanMember>();

  function actionsFor({ id: userId, username, role }: ClanMember): MenuAction[] {
    if (!outranks(clan.role, role)) return [];
    const otherRole = role === 'member' ? 'moderator' : 'member';
    return [
      {
        label: `Make ${otherRole}`,
        icon: 'shield-account-outline',
        onPress: () => mutate({ action: 'setRole', userId, role: otherRole }),
      },
      {
        label: 'Remove from clan',
        icon: 'account-minus-outline',
        warning: {
          title: `Remove ${username}?`,
          detail: 'They cannot rejoin until a moderator lets them back.',
          confirmLabel: 'Remove',
        },
        onPress: () => mutate({ action: 'expel', userId }),
      },
    ];
  }
  return (
    <>
      <QueryList
        query={members}
        keyExtractor={(member) => member.id}
        empty={{ icon: 'account-multiple-outline', title: 'No members to show' }}
        renderItem={({ item }) => (
          <MenuRow
            leading={<Avatar member={item} />}
            title={item.username}
            detail={ROLE_NAMES[item.role]}
            trailing={
              item.id !== ownId && (
                <IconButton
                  icon="dots-vertical"
                  label={`Options for ${item.username}`}
                  tone="muted"
                  onPress={() => setChosen(item)}
                />
              )
            }
          />
        )}
      />
      {chosen && (
        <MemberMenu member={chosen} actions={actionsFor(chosen)} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
