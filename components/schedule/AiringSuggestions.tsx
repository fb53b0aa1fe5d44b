import type { ReactNode } from 'react';
import SectionHeading from '@/components/ui/SectionHeading';
import type { LocalClock } from '@/hooks/use-local-clock';
import { useWeek } from '@/hooks/use-schedule';
import { suggestReleases } from '@/rules/schedule';
import type { Audio } from '@/types/common';
import { keyOf } from './release-status';
import ReleaseRow from './ReleaseRow';

interface AiringSuggestionsProps {
  date: string;
  audio: Audio | undefined;
  clock: LocalClock;
}

/** For a week with nothing from the viewer's library. */
export default function AiringSuggestions({ date, audio, clock }: AiringSuggestionsProps): ReactNode {
  const week = useWeek(date, { timezone: clock.timeZone, scope: 'all', audio }).data;
  const items = suggestReleases(week?.days.flatMap((day) => day.items) ?? [], clock.now);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title="Airing this week" />
      {items.map((item) => (
        <ReleaseRow key={keyOf(item)} item={item} clock={clock} showsDay />
      ))}
    </>
  );
}
