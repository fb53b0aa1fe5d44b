import { z } from 'zod';
import type { KeyValueStorage } from '@/services/account-storage';
import { readStored } from '@/services/stored-json';

const STORED_NAME = 'download-clock';
const readingSchema = z.object({ now: z.number(), deviceAt: z.number(), lastCheckAt: z.number() });

/** The server's time at the last check plus the time since. It never runs back with the device's clock. */
export interface ExpiryClock {
  read(): { now: number; lastCheckAt: number };
  checkedIn(serverTime: number): void;
  save(): Promise<void>;
}

export async function openExpiryClock(
  storage: KeyValueStorage,
  deviceNow: () => number,
): Promise<ExpiryClock> {
  const fresh = (now: number): z.infer<typeof readingSchema> => ({
    now,
    deviceAt: deviceNow(),
    lastCheckAt: now,
  });
  let reading = readStored(await storage.getItem(STORED_NAME), readingSchema) ?? fresh(deviceNow());
  function read(): typeof reading {
    const deviceAt = deviceNow();
    return (reading = { ...reading, deviceAt, now: reading.now + Math.max(0, deviceAt - reading.deviceAt) });
  }
  return {
    read,
    checkedIn: (serverTime) => void (reading = fresh(serverTime)),
    save: () => storage.setItem(STORED_NAME, JSON.stringify(read())),
  };
}
