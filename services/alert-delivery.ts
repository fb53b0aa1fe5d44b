import { nameRelease } from '@/rules/release-wording';
import { defineBackgroundCheck } from './device/background-check';
import { deliverPartyInvitations } from './party-invitations';
import { pushGateway } from './push-gateway';
import { redoReminders, wasJustReminded } from './reminders';
import { collectAlerts } from './schedule-api';
import { restoreSession, sessionState } from './session';

/** Shows the alerts that the server has not yet given to this device, oldest first. */
export async function deliverWaitingAlerts(userId: string): Promise<void> {
  for (const alert of (await collectAlerts()).reverse()) {
    await pushGateway.deliver({
      id: alert.id,
      title: alert.titleName,
      body: `${nameRelease(alert)} is ready to watch.`,
      page: `/title/${alert.titleId}`,
      silent: await wasJustReminded(userId, alert),
    });
  }
}

export const startBackgroundAlertChecks = defineBackgroundCheck('episode-alerts', async () => {
  await restoreSession();
  const { account, tokens } = sessionState.getState();
  if (!account || !tokens) return;
  await deliverWaitingAlerts(account.id);
  await redoReminders(account.id);
  await deliverPartyInvitations();
});
