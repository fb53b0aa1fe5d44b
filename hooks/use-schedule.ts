import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { mondayOf } from '@/rules/schedule';
import { fetchCalendarUrl, fetchUpcoming, fetchWeek, revokeCalendarUrl } from '@/services/schedule-api';
import type { ScheduleItem, ScheduleWeek, WeekQuery } from '@/types/schedule';
import { showNotice } from './notices';
import { useNotificationPermission } from './use-alerts';
import { useLibraryPlace } from './use-library';

export const SCHEDULE_KEY = ['schedule'];
/** A week's rows also say how far the viewer has got. */
export const WEEKS_KEY = [...SCHEDULE_KEY, 'week'];

export function useWeek(date: string, options: Omit<WeekQuery, 'week'>): UseQueryResult<ScheduleWeek> {
  const query = { ...options, week: mondayOf(date) };
  return useQuery({ queryKey: [...WEEKS_KEY, query], queryFn: () => fetchWeek(query) });
}

export function useUpcoming(titleId: string): UseQueryResult<ScheduleItem[]> {
  return useQuery({
    queryKey: [...SCHEDULE_KEY, 'upcoming', titleId],
    queryFn: () => fetchUpcoming(titleId),
  });
}

export function useBell(item: ScheduleItem): { isOn: boolean; isBlocked: boolean; toggle(): void } {
  const { permission, ask } = useNotificationPermission();
  const { status = item.libraryStatus, notify = item.notify, change } = useLibraryPlace(item.titleId);
  return {
    isOn: notify,
    isBlocked: permission === 'denied',
    toggle() {
      if (!notify && permission !== 'granted') ask();
      // Ringing the bell of a title outside the library adds it to Plan to watch.
      change({ status: status ? undefined : 'planned', notify: !notify });
    },
  };
}

export function useCalendarLink(): { copy(): void; revoke(): void } {
  const copy = useMutation({
    mutationFn: async () => setStringAsync(await fetchCalendarUrl()),
    onSuccess: (wasCopied) =>
      showNotice(
        wasCopied ? 'Copied. Add it to your calendar as a subscription.' : 'The link could not be copied.',
      ),
  });
  const revoke = useMutation({
    mutationFn: revokeCalendarUrl,
    onSuccess: () => showNotice('The old calendar link no longer works.'),
  });
  return { copy: () => copy.mutate(), revoke: () => revoke.mutate() };
}
