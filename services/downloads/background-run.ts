import { MINUTE_MS } from '@/rules/time';
import { callApi } from '@/services/api';
import { defineBackgroundCheck } from '@/services/device/background-check';
import { downloadsApi } from '@/services/downloads-api';
import { restoreSession, sessionState } from '@/services/session';
import { downloadsOf } from './account-downloads';
import { downloadsState } from './downloads-state';

/** Android allows a woken app ten minutes, which the alert check shares. */
const STAY_AWAKE_MS = 8 * MINUTE_MS;

function untilTransfersEnd(): Promise<void> {
  const giveUpAt = Date.now() + STAY_AWAKE_MS;
  return new Promise((resolve) => {
    function look(): void {
      const isBusy = downloadsState
        .getState()
        .downloads?.some(({ state, reason }) => state === 'downloading' || (state === 'queued' && !reason));
      if (isBusy && Date.now() < giveUpAt) return;
      stopLooking();
      resolve();
    }
    const stopLooking = downloadsState.subscribe(look);
    look();
  });
}

/** When the system wakes the app, unfinished downloads carry on and new releases are fetched. */
export const startBackgroundDownloads = defineBackgroundCheck('downloads', async () => {
  await restoreSession();
  const userId = sessionState.getState().account?.id;
  if (!userId) return;
  const downloads = await downloadsOf(userId);
  await downloadsApi(callApi).checkConnection();
  await downloads.keepNextReady().finally(untilTransfersEnd);
});
