import { nameRelease } from '@/rules/release-wording';
import { defineBackgroundCheck } from './device/background-check';
import { deliverPartyInvitations } from './party-invitations';
import { pushGateway } from './push-gateway';
import { redoReminders, wasJustReminded } from './reminders';
import { collectAlerts } from './schedule-api';
import { restoreSession, sessionState } from './session';
import { showEachOnce } from './show-once';

/** Shows the alerts that wait for this device, oldest first. */
export const deliverWaitingAlerts = showEachOnce({
  storageName: 'shown-alerts',
  collect: async (shown) => (await collectAlerts(shown)).reverse(),
  show: async (alert, userId) =>
    pushGateway.deliver({
      id: alert.id,
      title: alert.titleName,
      body: `${nameRelease(alert)} is ready to watch.`,
      page: `/title/${alert.titleId}`,
      silent: await wasJustReminded(userId, alert),
    }),
});

export const startBackgroundAlertChecks = defineBackgroundCheck('episode-alerts', async () => {
  await restoreSession();
  const { account, tokens } = sessionState.getState();
  if (!account || !tokens) return;
  await deliverWaitingAlerts(account.id);
  await redoReminders(account.id);
  await deliverPartyInvitations(account.id);
});
