import { useQueryClient } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { deliverWaitingAlerts, startBackgroundAlertChecks } from '@/services/alert-delivery';
import { isTemporary } from '@/services/api-client';
import { reportError } from '@/services/crash-reports';
import { notifier } from '@/services/device/notifier';
import { pushGateway } from '@/services/push-gateway';
import { redoReminders } from '@/services/reminders';
import { alertArrived } from '@/types/alerts';
import { libraryChanged } from '@/types/library';
import { scheduleChanged } from '@/types/schedule';
import { showNotice } from './notices';
import { refreshQueries } from './query-cache';
import { useAccount, useUserId } from './use-account';
import { ALERTS_KEY, useNotificationPermission } from './use-alerts';
import { useLibraryQueue } from './use-library';
import { SCHEDULE_KEY } from './use-schedule';
import { useOnConnect, useServerEvent } from './use-server-event';

/** With no vendor there is no address to push to: the sign-in identifies the device. */
const LOCAL_TOKEN = 'local';

const openPage = (page: string): void => router.push(page as Href);

/** The next connection tries again, so a network failure is not worth a report. */
function reportLasting(error: unknown): void {
  if (!isTemporary(error)) reportError(error);
}

/** Keeps this device's alerts, reminders and open schedules current while an account is signed in. */
export function useAlertDelivery(): void {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const alertsAreOn = useAccount((account) => account.episodeAlerts);
  const audio = useAccount((account) => account.audio);
  const { permission } = useNotificationPermission();

  const collect = useCallback(() => void deliverWaitingAlerts(userId).catch(reportLasting), [userId]);
  const replan = useCallback(() => void redoReminders(userId).catch(reportLasting), [userId]);
  function refreshSchedule(): void {
    refreshQueries(queryClient, SCHEDULE_KEY);
    replan();
  }

  useOnConnect(() => {
    pushGateway.register(LOCAL_TOKEN).then(collect, reportLasting);
    replan();
  });
  useServerEvent(alertArrived, () => {
    refreshQueries(queryClient, ALERTS_KEY);
    collect();
  });
  useServerEvent(scheduleChanged, refreshSchedule);
  useServerEvent(libraryChanged, refreshSchedule);
  useEffect(() => replan(), [replan, alertsAreOn, audio, permission]);
  const libraryQueue = useLibraryQueue();
  useEffect(() => libraryQueue.state.subscribe(replan), [libraryQueue, replan]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && collect());
    return () => subscription.remove();
  }, [collect]);
  useEffect(() => {
    startBackgroundAlertChecks().catch(reportError);
    return notifier.onTap(openPage);
  }, []);
  // Without leave to notify, an open app still says so itself.
  useEffect(() => {
    if (permission === 'granted') return;
    return pushGateway.onReceive(({ title, body, page }) =>
      showNotice(`${title}: ${body}`, page ? { label: 'Open', onPress: () => openPage(page) } : undefined),
    );
  }, [permission]);
}
