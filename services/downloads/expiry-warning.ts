import { describeExpiring } from '@/rules/download-text';
import { DAY_MS } from '@/rules/time';
import type { KeyValueStorage } from '@/services/account-storage';
import type { DeviceNotification } from '@/services/device/notifier-contract';
import type { DownloadEngine } from './engine';

const WARNED_AT_NAME = 'download-warned-at';

/** Notifies of downloads in their last 48 hours, at most once a day. */
export async function warnOfExpiry(
  engine: DownloadEngine,
  storage: KeyValueStorage,
  notify: (notification: DeviceNotification) => Promise<void>,
): Promise<void> {
  const { now, lastCheckAt } = engine.clock.read();
  const body = describeExpiring(engine.list(), now, lastCheckAt);
  if (!body || now - Number(await storage.getItem(WARNED_AT_NAME)) < DAY_MS) return;
  await storage.setItem(WARNED_AT_NAME, String(now));
  await notify({ id: 'downloads-expiring', title: 'Downloads', body, page: '/downloads' });
}
