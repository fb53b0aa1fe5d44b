import { useMutation, useQuery } from '@tanstack/react-query';
import { notifier } from '@/services/device/notifier';
import type { NotificationPermission } from '@/services/device/notifier-contract';
import { pushGateway } from '@/services/push-gateway';
import { fetchAlerts } from '@/services/schedule-api';
import type { EpisodeAlert } from '@/types/alerts';
import { showError } from './notices';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export const ALERTS_KEY = ['alerts'];

export function useAlerts(): PagedQuery<EpisodeAlert> {
  return usePagedQuery(ALERTS_KEY, fetchAlerts);
}

/** Read again whenever the app comes back, since it is changed in the system's settings. */
const permissionQuery = {
  queryKey: ['notification-permission'],
  queryFn: () => notifier.permission(),
  networkMode: 'always',
  staleTime: 0,
} as const;

export function useNotificationPermission(): { permission: NotificationPermission | undefined; ask(): void } {
  const { data, refetch } = useQuery(permissionQuery);
  return { permission: data, ask: () => void notifier.askPermission().then(() => refetch(), showError) };
}

export function useTestAlert(): () => void {
  const { refetch } = useQuery(permissionQuery);
  const { mutate } = useMutation({
    async mutationFn() {
      if ((await notifier.permission()) === 'undetermined') await notifier.askPermission();
      await refetch();
      await pushGateway.sendTest();
    },
  });
  return () => mutate();
}
