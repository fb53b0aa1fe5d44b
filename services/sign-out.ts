import { accountEndpoints } from '@/types/accounts';
import { clearAccountStorage } from './account-storage';
import { callApi } from './api';
import { eraseRecordings } from './chats/account-messages';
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
  eraseRecordings,
];

/** Safe to repeat: a device that deletes its account hears of it by the answer and by the socket. */
export async function clearDevice(userId: string): Promise<void> {
  await dropTokens();
  for (const cleanUp of DEVICE_CLEAN_UPS) await cleanUp(userId).catch(reportError);
  await clearAccountStorage(userId);
}

/** Ends the sign-in and removes everything of the account from this device. Works offline too. */
export async function signOut(): Promise<void> {
  const userId = sessionState.getState().account?.id;
  if (!userId) return;
  await callApi(accountEndpoints.signOut, {}, { timeoutMs: TELL_SERVER_WITHIN_MS }).catch(() => undefined);
  await clearDevice(userId);
}

/** Unlike signing out, this needs the server's answer: nothing is cleared unless the account is gone. */
export async function deleteAccount(): Promise<void> {
  const userId = sessionState.getState().account?.id;
  if (!userId) return;
  await callApi(accountEndpoints.deleteMe, {});
  await clearDevice(userId);
}
