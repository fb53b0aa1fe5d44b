import type { LocalClock } from '@/hooks/use-local-clock';
import { localDate } from '@/rules/time';

export function sentAt(clock: LocalClock, instant: string): string {
  const isToday = localDate(Date.parse(instant), clock.timeZone) === clock.today;
  return isToday ? clock.timeOf(instant) : clock.dayAndTimeOf(instant);
}
