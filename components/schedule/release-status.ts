import type { Tone } from '@/constants/palette';
import type { LocalClock } from '@/hooks/use-local-clock';
import { formatWait } from '@/rules/release-wording';
import type { ScheduleItem } from '@/types/schedule';

/** A release's state in words. It turns from a countdown to "Aired" without asking the server. */
export function statusOf(item: ScheduleItem, clock: LocalClock): { text: string; tone: Tone } {
  const waitMs = Date.parse(item.airsAt) - clock.now;
  switch (item.state) {
    case 'released':
      return { text: 'Out now', tone: 'accentText' };
    case 'cancelled':
      return { text: 'Cancelled', tone: 'danger' };
    case 'delayed':
      return {
        text: item.movedTo ? `Delayed to ${clock.dayAndTimeOf(item.movedTo)}` : 'Delayed, no new date yet',
        tone: 'danger',
      };
    case 'expected':
      return { text: waitMs > 0 ? `Expected in ${formatWait(waitMs)}` : 'Expected', tone: 'muted' };
    default:
      return waitMs > 0
        ? { text: `In ${formatWait(waitMs)}`, tone: 'text' }
        : { text: 'Aired, not here yet', tone: 'muted' };
  }
}

export function keyOf({ titleId, audio, airsAt, state, episodes }: ScheduleItem): string {
  return [titleId, audio, airsAt, state, episodes[0]].join(' ');
}
