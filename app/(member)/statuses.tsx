import { useState, type ReactNode } from 'react';
import MemberMenu, { type MenuAction } from '@/components/friends/MemberMenu';
import StatusCard from '@/components/statuses/StatusCard';
import StatusComposer from '@/components/statuses/StatusComposer';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import { useUserId } from '@/hooks/use-account';
import { useClearStatus, useStatuses } from '@/hooks/use-statuses';
import type { Status } from '@/types/statuses';

export default function StatusesPage(): ReactNode {
  const userId = useUserId();
  const { statuses, friends } = useStatuses();
  const clear = useClearStatus();
  const [chosen, setChosen] = useState<Status>();
  const deletion: MenuAction = {
    label: 'Delete status',
    icon: 'delete-outline',
    warning: {
      title: 'Delete your status?',
      detail: 'Your friends will no longer see it.',
      confirmLabel: 'Delete',
    },
    onPress: () => clear.mutate(),
  };
  return (
    <Page title="Statuses">
      {/* At the top, where the mini-player cannot cover it while an episode plays. */}
      <StatusComposer />
      <QueryList
        query={{ ...friends, data: statuses }}
        keyExtractor={(status) => status.id}
        renderItem={({ item }) => <StatusCard status={item} onMenu={() => setChosen(item)} />}
        empty={{
          icon: 'message-text-clock-outline',
          title: 'No statuses right now',
          detail: 'Post one above. Your friends see it for 24 hours.',
        }}
      />
      {chosen && (
        <MemberMenu
          member={chosen.author}
          content={{ targetType: 'status', targetId: chosen.id }}
          actions={chosen.author.id === userId ? [deletion] : []}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Page>
  );
}
