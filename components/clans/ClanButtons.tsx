import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import ConfirmDialog from '@/components/ui/ConfirmDialog';
import IconButton from '@/components/ui/IconButton';
import { useClanChange } from '@/hooks/use-clans';
import type { Clan } from '@/types/clans';

function costOfLeaving({ role, memberCount }: Clan): string {
  if (memberCount === 1) return 'You are its last member, so the clan and its posts will be deleted.';
  if (role === 'owner') return 'The clan will pass to its longest-serving moderator, or else member.';
  return 'Your posts stay, and you can join again.';
}

interface ClanButtonsProps {
  clan: Clan;
}

/** The header buttons of a clan that the viewer is in. */
export default function ClanButtons({ clan }: ClanButtonsProps): ReactNode {
  const change = useClanChange(clan.id);
  const [isLeaving, setIsLeaving] = useState(false);
  const stay = (): void => setIsLeaving(false);
  return (
    <>
      <IconButton
        icon="account-multiple-outline"
        label="Members"
        onPress={() => router.push({ pathname: '/clan/members', params: { id: clan.id } })}
      />
      <IconButton icon="logout" label="Leave clan" onPress={() => setIsLeaving(true)} />
      {isLeaving && (
        <ConfirmDialog
          destructive
          title={`Leave ${clan.name}?`}
          detail={costOfLeaving(clan)}
          confirmLabel="Leave"
          busy={change.isPending}
          onConfirm={() =>
            void change.mutateAsync({ action: 'leave' }).then(() => router.dismissTo('/clans'), stay)
          }
          onCancel={stay}
        />
      )}
    </>
  );
}
