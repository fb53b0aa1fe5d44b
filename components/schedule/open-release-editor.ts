import { router } from 'expo-router';
import type { ScheduleItem } from '@/types/schedule';

/** A slot with nothing to count from has no episode to edit, and what is out cannot be moved. */
export function isEditable({ episodes, state }: ScheduleItem): boolean {
  return episodes.length > 0 && state !== 'released';
}

export function openReleaseEditor(item: ScheduleItem): void {
  const { titleId, titleName, episodes, audio, airsAt, movedTo, state, note } = item;
  const whileListed = state === 'delayed' && !movedTo ? 'postponed' : 'on';
  router.push({
    pathname: '/staff/release',
    params: {
      titleId,
      titleName,
      episodes: episodes.join(),
      audio,
      airsAt: movedTo ?? airsAt,
      standing: state === 'cancelled' ? state : whileListed,
      note: note ?? '',
    },
  });
}
