import { getCalendars } from 'expo-localization';
import { timeZoneSchema } from '@/types/common';

const usableNames = new Map<string, string>();

/** Asked afresh each time, since the device may have travelled. */
export function deviceTimeZone(): string {
  const name = getCalendars()[0]?.timeZone ?? 'UTC';
  // Hermes on iOS refuses some names that the system gives, such as Asia/Kolkata, but has one for its own zone.
  const usable =
    usableNames.get(name) ??
    timeZoneSchema.safeParse(name).data ??
    new Intl.DateTimeFormat().resolvedOptions().timeZone;
  usableNames.set(name, usable);
  return usable;
}
