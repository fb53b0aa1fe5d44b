import { router } from 'expo-router';
import type { ReactNode } from 'react';
import PermissionHint from '@/components/schedule/PermissionHint';
import IconButton from '@/components/ui/IconButton';
import ImageRow from '@/components/ui/ImageRow';
import Page from '@/components/ui/Page';
import QueryList from '@/components/ui/QueryList';
import { useAlerts, useTestAlert } from '@/hooks/use-alerts';
import { useLocalClock } from '@/hooks/use-local-clock';
import { nameRelease } from '@/rules/release-wording';

export default function AlertsPage(): ReactNode {
  const alerts = useAlerts();
  const clock = useLocalClock();
  const sendTest = useTestAlert();
  return (
    <Page
      title="Alerts"
      actions={<IconButton icon="bell-ring-outline" label="Send a test alert" onPress={sendTest} />}
    >
      <QueryList
        query={alerts}
        pairsUp
        keyExtractor={(alert) => alert.id}
        ListHeaderComponent={PermissionHint}
        renderItem={({ item }) => (
          <ImageRow
            imageUrl={item.coverUrl}
            title={item.titleName}
            detail={`${nameRelease(item)} · ${clock.dayAndTimeOf(item.createdAt)}`}
            onPress={() => router.push(`/title/${item.titleId}`)}
          />
        )}
        empty={{
          icon: 'bell-outline',
          title: 'No alerts yet',
          detail: 'New episodes of titles with the bell on are listed here.',
          action: { label: 'Open the schedule', onPress: () => router.push('/schedule') },
        }}
      />
    </Page>
  );
}
