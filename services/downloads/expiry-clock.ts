import { z } from 'zod';
import type { KeyValueStorage } from '@/services/account-storage';
import { readStored } from '@/services/stored-json';

const STORED_NAME = 'download-clock';
const momentSchema = z.object({ now: z.number(), deviceAt: z.number() });
const readingSchema = momentSchema.extend({
  lastCheckAt: z.number(),
  /** The last reading before the device's clock went back, until it is past that again. */
  setBackFrom: momentSchema.optional(),
});
type Reading = z.infer<typeof readingSchema>;

function advance({ lastCheckAt, setBackFrom, ...last }: Reading, deviceAt: number): Reading {
  const latest = setBackFrom ?? last;
  if (deviceAt < latest.deviceAt) {
    const now = last.now + Math.max(0, deviceAt - last.deviceAt);
    return { now, deviceAt, lastCheckAt, setBackFrom: latest };
  }
  // Counted from before any setback: a clock put right after a flat battery has not seen years go by.
  return { now: Math.max(last.now, latest.now + deviceAt - latest.deviceAt), deviceAt, lastCheckAt };
}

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
  const fresh = (now: number): Reading => ({ now, deviceAt: deviceNow(), lastCheckAt: now });
  let reading = readStored(await storage.getItem(STORED_NAME), readingSchema) ?? fresh(deviceNow());
  const read = (): Reading => (reading = advance(reading, deviceNow()));
  return {
    read,
    checkedIn: (serverTime) => void (reading = fresh(serverTime)),
    save: () => storage.setItem(STORED_NAME, JSON.stringify(read())),
  };
}
