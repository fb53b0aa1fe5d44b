import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { accountWrites } from '@/services/account-writes';
import * as api from '@/services/progress-api';
import type { ProgressLedger } from '@/services/progress-ledger';
import type { Progress, Viewing, WatchedMark } from '@/types/progress';
import { KEPT_ON_DEVICE } from './query-cache';
import { useUserId } from './use-account';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export const VIEWINGS_KEY = ['viewings'];
export const CONTINUE_KEY = [...VIEWINGS_KEY, 'continue'];
export const titleProgressKey = (titleId: string): string[] => ['title-progress', titleId];

export function useLedger(): ProgressLedger {
  const userId = useUserId();
  return useMemo(() => accountWrites(userId).ledger, [userId]);
}

export function useEpisodeProgress(episodeId: string): Progress | undefined {
  return useStore(useLedger().state, ({ rows }) => rows[episodeId]);
}

/** Also fills in the rows that `useEpisodeProgress` reads. */
export function useTitleProgress(titleId: string): { saved: Progress[]; isLoading: boolean } {
  const ledger = useLedger();
  const { isLoading } = useQuery({
    queryKey: titleProgressKey(titleId),
    async queryFn() {
      const rows = await api.fetchTitleProgress(titleId);
      ledger.accept(rows);
      return rows.length;
    },
  });
  const saved = useStore(
    ledger.state,
    useShallow(({ rows }) => Object.values(rows).filter((row): row is Progress => row?.titleId === titleId)),
  );
  return { saved, isLoading };
}

export function useMarkEpisode(episodeId: string): (mark: Omit<WatchedMark, 'updatedAt'>) => void {
  const ledger = useLedger();
  return useMutation({
    mutationFn: (mark: Omit<WatchedMark, 'updatedAt'>) =>
      api.saveMark(episodeId, { ...mark, updatedAt: ledger.stamp(episodeId) }),
    onSuccess: (rows) => ledger.accept(rows),
  }).mutate;
}

export function useContinueWatching(): UseQueryResult<Viewing[]> {
  return useQuery({
    ...KEPT_ON_DEVICE,
    queryKey: CONTINUE_KEY,
    queryFn: api.fetchContinueWatching,
  });
}

export function useDismissTitle(): (titleId: string) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.dismissTitle,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: VIEWINGS_KEY }),
  }).mutate;
}

export function usePastViewings(): PagedQuery<Viewing> {
  return usePagedQuery([...VIEWINGS_KEY, 'past'], api.fetchViewings);
}

/** A listed position, or the device's own where that is newer. */
export function useViewingPosition({ episode, positionSec, updatedAt }: Viewing): number {
  const known = useEpisodeProgress(episode.id);
  return known && Date.parse(known.updatedAt) > Date.parse(updatedAt) ? known.positionSec : positionSec;
}
