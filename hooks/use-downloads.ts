import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { reportError } from '@/services/crash-reports';
import { CAN_STORE_DOWNLOADS } from '@/services/device/download-storage';
import { closeDownloads, downloadsOf, downloadsState } from '@/services/downloads/account-downloads';
import type {
  AccountDownloads,
  DownloadSettings,
  DownloadsState,
} from '@/services/downloads/account-downloads';
import { COVER_NAME } from '@/services/downloads/episode-files';
import type { Download } from '@/types/downloads';
import { RefusalError } from '@/types/refusal';
import { titleSummarySchema, type EpisodeSummary, type TitleSummary } from '@/types/titles';
import { showError, showNotice } from './notices';
import { useAccount, useUserId } from './use-account';
import { useLedger } from './use-progress';
import { useOnConnect } from './use-server-event';

export function useDownloads<Part>(select: (state: DownloadsState) => Part): Part {
  return useStore(downloadsState, select);
}

/** Runs the account's downloads for as long as it is signed in. */
export function useDownloadRunner(): void {
  const userId = useUserId();
  useEffect(() => {
    downloadsOf(userId).catch(reportError);
    return () => void closeDownloads(userId);
  }, [userId]);

  // A download's position must be on the device before the network goes, wherever it was watched.
  const ledger = useLedger();
  const count = useDownloads(({ downloads }) => downloads?.length);
  const keepPositions = useCallback(() => {
    for (const { episode } of downloadsState.getState().downloads ?? [])
      ledger.open(episode).catch(reportError);
  }, [ledger]);
  useEffect(keepPositions, [keepPositions, count]);
  useOnConnect(keepPositions);
}

export interface DownloadActions {
  add(title: TitleSummary, episode: EpisodeSummary): void;
  pause(episodeId: string): void;
  resume(episodeId: string): void;
  remove(episodeId: string): void;
  changeSettings(changes: Partial<DownloadSettings>): void;
}

function showFailure(error: unknown): void {
  const isOverLimit = error instanceof RefusalError && error.code === 'conflict';
  if (isOverLimit)
    showNotice(error.message, { label: 'Downloads', onPress: () => router.navigate('/downloads') });
  else showError(error);
}

export function useDownloadActions(): DownloadActions {
  const userId = useUserId();
  const audio = useAccount((account) => account.audio);
  const act = (work: (downloads: AccountDownloads) => Promise<void>): void =>
    void downloadsOf(userId).then(work).catch(showFailure);
  return {
    add(title, episode) {
      if (!CAN_STORE_DOWNLOADS)
        return showNotice('A browser can keep downloads only over HTTPS or on localhost.');
      // Parsing drops the rest of a title's details, such as its list of episodes.
      const request = {
        title: titleSummarySchema.parse(title),
        episode,
        audio,
        quality: downloadsState.getState().settings.quality,
      };
      act(({ engine }) => engine.add(request));
    },
    pause: (episodeId) => act(({ engine }) => engine.pause(episodeId)),
    resume: (episodeId) => act(({ engine }) => engine.resume(episodeId)),
    remove: (episodeId) => act(({ engine }) => engine.remove(episodeId)),
    changeSettings: (changes) => act((downloads) => downloads.changeSettings(changes)),
  };
}

export function useDownloadedCover({ episode, title, hasCover }: Download): string | null {
  const userId = useUserId();
  const { data } = useQuery({
    queryKey: ['downloaded-cover', episode.id],
    queryFn: async () => (await downloadsOf(userId)).files.extraUri(episode.id, COVER_NAME),
    enabled: hasCover,
    networkMode: 'always',
    gcTime: 0,
  });
  return data ?? title.coverUrl;
}

export function useFreeBytes(): number | undefined {
  const userId = useUserId();
  const count = useDownloads(({ downloads }) => downloads?.filter(({ state }) => state === 'done').length);
  const queryFn = async (): Promise<number> => (await downloadsOf(userId)).files.freeBytes();
  return useQuery({ queryKey: ['free-bytes', count], queryFn, networkMode: 'always', staleTime: 0 }).data;
}
