import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { isPastThreshold, isSameViewing } from '@/rules/progress';
import { progressChanged, type Progress, type Viewing } from '@/types/progress';
import { refreshQueries } from './query-cache';
import { CONTINUE_KEY, useLedger, VIEWINGS_KEY } from './use-progress';
import { WEEKS_KEY } from './use-schedule';
import { useServerEvent } from './use-server-event';

/**
 * Fetches lists again after a save, on this device or another, that may have changed their rows.
 * A row reads its position from the ledger, so most saves change none.
 */
export function useListsFollowingSaves(): void {
  const ledger = useLedger();
  const queryClient = useQueryClient();
  const followed = useRef<Progress>(undefined);

  function follow(row: Progress): void {
    const isNew = !followed.current || !isSameViewing(followed.current, row);
    followed.current = row;
    // Playing on brings a dismissed title back.
    const isMissing =
      !isPastThreshold(row.positionSec, row.durationSec) &&
      queryClient.getQueryData<Viewing[]>(CONTINUE_KEY)?.[0]?.title.id !== row.titleId;
    if (isNew || isMissing) refreshQueries(queryClient, VIEWINGS_KEY);
    if (isNew && row.completedAt) refreshQueries(queryClient, WEEKS_KEY);
  }

  useServerEvent(progressChanged, (row) => {
    ledger.accept([row]);
    follow(row);
  });
  const followOwn = useEffectEvent(follow);
  useEffect(
    () =>
      ledger.state.subscribe(({ lastSaved }, before) => {
        if (lastSaved && lastSaved !== before.lastSaved) followOwn(lastSaved);
      }),
    [ledger],
  );
}
