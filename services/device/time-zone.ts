import { getCalendars } from 'expo-localization';

/** Asked afresh each time, since the device may have travelled. */
export function deviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}
