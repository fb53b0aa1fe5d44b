import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { placeAfter, withWaitingChanges } from '@/rules/library';
import { accountWrites } from '@/services/account-writes';
import { fetchLibrary } from '@/services/library-api';
import type { LibraryQueue } from '@/services/library-queue';
import type { LibraryChange, LibraryEntry, LibraryStatus } from '@/types/library';
import type { TitleSummary } from '@/types/titles';
import { showError } from './notices';
import { KEPT_ON_DEVICE } from './query-cache';
import { useUserId } from './use-account';

export const LIBRARY_KEY = ['library'];
const libraryQuery = { queryKey: LIBRARY_KEY, queryFn: fetchLibrary, ...KEPT_ON_DEVICE };

export function useLibraryQueue(): LibraryQueue {
  const userId = useUserId();
  return useMemo(() => accountWrites(userId).library, [userId]);
}

export function useLibrary(): UseQueryResult<LibraryEntry[]> {
  const waiting = useStore(useLibraryQueue().state, (state) => state.waiting);
  const select = useCallback((entries: LibraryEntry[]) => withWaitingChanges(entries, waiting), [waiting]);
  return useQuery({ ...libraryQuery, select });
}

/** Takes the server's answer to each queued change into the kept library. */
export function useLibraryAnswers(): void {
  const queue = useLibraryQueue();
  const queryClient = useQueryClient();
  useEffect(() => {
    function merged(titleId: string, entry: LibraryEntry | null): void {
      const wasReading = queryClient.isFetching({ queryKey: LIBRARY_KEY }) > 0;
      // A read under way may predate the change.
      void queryClient.cancelQueries({ queryKey: LIBRARY_KEY });
      queryClient.setQueryData<LibraryEntry[]>(LIBRARY_KEY, (entries) =>
        entries
          ?.filter((other) => other.titleId !== titleId)
          .concat(entry ?? [])
          .sort((one, other) => Date.parse(other.updatedAt) - Date.parse(one.updatedAt)),
      );
      if (wasReading) void queryClient.invalidateQueries({ queryKey: LIBRARY_KEY });
    }
    return queue.follow({ merged, refused: showError });
  }, [queue, queryClient]);
}

export interface LibraryPlace {
  /** Null for a title that is not in the library; undefined until that is known. */
  status: LibraryStatus | null | undefined;
  /** Undefined until it is known. */
  notify: boolean | undefined;
  move(status: LibraryStatus | null): void;
  change(change: Omit<LibraryChange, 'updatedAt'>): void;
}

/** With `title`, one that is added shows in Library before the server has heard of it. */
export function useLibraryPlace(titleId: string, title?: TitleSummary): LibraryPlace {
  const queue = useLibraryQueue();
  const { data: saved } = useQuery({
    ...libraryQuery,
    // Every poster asks, and they mount as a list scrolls.
    refetchOnMount: false,
    select: (entries) => entries.find((entry) => entry.titleId === titleId) ?? null,
  });
  const waiting = useStore(
    queue.state,
    useShallow((state) => state.waiting.filter((change) => change.titleId === titleId)),
  );
  const place = placeAfter(saved ?? undefined, waiting);
  const isKnown = saved !== undefined || place !== undefined;
  const change: LibraryPlace['change'] = (choice) =>
    void queue.add({ ...choice, titleId, title }, saved ?? undefined);
  return {
    status: isKnown ? (place?.status ?? null) : undefined,
    notify: isKnown ? (place?.notify ?? false) : undefined,
    move: (status) => change({ status }),
    change,
  };
}
