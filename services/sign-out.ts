import { accountEndpoints } from '@/types/accounts';
import { clearAccountStorage } from './account-storage';
import { callApi } from './api';
import { reportError } from './crash-reports';
import { eraseDownloads } from './downloads/account-downloads';
import { clearNotifications } from './reminders';
import { dropTokens, sessionState } from './session';

const TELL_SERVER_WITHIN_MS = 3000;

/** What an account leaves on the device outside its storage, such as files and reminders. */
// prettier-ignore
const DEVICE_CLEAN_UPS: ((userId: string) => Promise<void>)[] = [
  eraseDownloads,
  clearNotifications,
];

/** Ends the sign-in and removes everything of the account from this device. Works offline too. */
export async function signOut(): Promise<void> {
  const userId = sessionState.getState().account?.id;
  if (!userId) return;
  await callApi(accountEndpoints.signOut, {}, { timeoutMs: TELL_SERVER_WITHIN_MS }).catch(() => undefined);
  await dropTokens();
  for (const cleanUp of DEVICE_CLEAN_UPS) await cleanUp(userId).catch(reportError);
  await clearAccountStorage(userId);
}
