import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { bytesUsed } from '@/rules/downloads';
import { callApi } from '@/services/api';
import { downloadsApi } from '@/services/downloads-api';
import { downloadsOf } from '@/services/downloads/account-downloads';
import { downloadsState, type DownloadsState } from '@/services/downloads/downloads-state';
import { COVER_NAME } from '@/services/downloads/episode-files';
import type { Download } from '@/types/downloads';
import type { EpisodeSummary } from '@/types/titles';
import { useAccount, useUserId } from './use-account';
import { useLedger } from './use-progress';

export { BACKGROUND_MAY_USE_CELLULAR } from '@/services/device/app-presence';

const FREE_SPACE_STEP_BYTES = 20_000_000;
const FREE_SPACE_EVERY_MS = 5000;
const OPENED_AHEAD = 3;

export function useDownloads<Part>(select: (state: DownloadsState) => Part): Part {
  return useStore(downloadsState, select);
}

export function useWatchedDownloads(downloads: Download[]): Download[] {
  return useStore(
    useLedger().state,
    useShallow(({ rows }) => downloads.filter(({ episode }) => rows[episode.id]?.completed)),
  );
}

/** A browser needs a moment to gather a video's ranges, so those likeliest to be tapped are opened ahead. */
export function useOpenedAhead(downloads: Download[] = []): void {
  const userId = useUserId();
  const ids = useStore(
    useLedger().state,
    useShallow(({ rows }) =>
      downloads
        .filter(({ state, episode }) => state === 'done' && !rows[episode.id]?.completed)
        .filter(({ title }, index, all) => index === all.findIndex((other) => other.title.id === title.id))
        .slice(0, OPENED_AHEAD)
        .map(({ episode }) => episode.id),
    ),
  );
  useEffect(() => {
    // A failure shows when the episode is played.
    for (const id of ids)
      downloadsOf(userId)
        .then(({ files }) => files.videoUri(id))
        .catch(() => undefined);
  }, [userId, ids]);
}

export function useDownloadedCover({ episode, title, hasCover, expiresAt }: Download): string | null {
  const userId = useUserId();
  const { data } = useQuery({
    queryKey: ['downloaded-cover', episode.id, expiresAt],
    queryFn: async () => (await downloadsOf(userId)).files.extraUri(episode.id, COVER_NAME),
    enabled: hasCover,
    networkMode: 'always',
    gcTime: 0,
  });
  return hasCover ? (data ?? null) : title.coverUrl;
}

export function useFreeBytes(): number | undefined {
  const userId = useUserId();
  const step = useDownloads(({ downloads = [] }) => Math.round(bytesUsed(downloads) / FREE_SPACE_STEP_BYTES));
  return useQuery({
    queryKey: ['free-bytes', step],
    queryFn: async () => (await downloadsOf(userId)).files.freeBytes(),
    networkMode: 'always',
    gcTime: 0,
    refetchInterval: FREE_SPACE_EVERY_MS,
    placeholderData: keepPreviousData,
  }).data;
}

/** By episode, in the viewer's audio and download quality. */
export function useDownloadSizes(episodes: EpisodeSummary[]): UseQueryResult<Record<string, number>> {
  const audio = useAccount((account) => account.audio);
  const quality = useDownloads(({ settings }) => settings.quality);
  const ids = episodes.map(({ id }) => id);
  return useQuery({
    queryKey: ['download-sizes', ids, quality, audio],
    queryFn: () => downloadsApi(callApi).estimateSizes(ids, { quality, audio }),
    networkMode: 'always',
  });
}
