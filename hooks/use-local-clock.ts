import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localDate, SECOND_MS, wallClock } from '@/rules/time';
import { deviceTimeZone } from '@/services/device/time-zone';
import { serverClock } from '@/services/session';

const TICK_MS = 15 * SECOND_MS;

export interface LocalClock {
  now: number;
  timeZone: string;
  today: string;
  timeOf(instant: string): string;
  dayAndTimeOf(instant: string): string;
}

/** Browsers do not say, so there the locale decides. */
function uses24Hours(): boolean {
  const byLocale = (): boolean =>
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
  return getCalendars()[0]?.uses24hourClock ?? byLocale();
}

function readClock(): LocalClock {
  const now = serverClock.now();
  const timeZone = deviceTimeZone();
  const time = uses24Hours() ? 'HH:mm' : 'h:mm a';
  const writer = (pattern: string) => (instant: string) =>
    format(wallClock(Date.parse(instant), timeZone), pattern);
  return {
    now,
    timeZone,
    today: localDate(now, timeZone),
    timeOf: writer(time),
    dayAndTimeOf: writer(`EEE d MMM, ${time}`),
  };
}

/** The viewer's time, zone and 12- or 24-hour style, following midnight and travel. */
export function useLocalClock(): LocalClock {
  const [clock, setClock] = useState(readClock);
  useEffect(() => {
    const tick = (): void => setClock(readClock());
    const timer = setInterval(tick, TICK_MS);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return clock;
}
