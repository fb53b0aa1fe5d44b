import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ScheduleItem, ScheduleWeek } from '@/types/schedule';

export type WeekLine = ScheduleItem | { heading: string; date: string; isEmpty: boolean };

/** The week from this date to Sunday, each day under its heading. Later days with nothing on are left out. */
export function linesFrom(date: string, { days }: ScheduleWeek, today: string): WeekLine[] {
  if (days.every((day) => day.items.length === 0)) return [];
  return days
    .filter((day) => day.date === date || (day.date > date && day.items.length > 0))
    .flatMap((day) => [
      {
        heading: day.date === today ? 'Today' : format(parseISO(day.date), 'EEEE d MMMM'),
        date: day.date,
        isEmpty: day.items.length === 0,
      },
      ...day.items,
    ]);
}
