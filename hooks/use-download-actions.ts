import { router } from 'expo-router';
import { CAN_STORE_DOWNLOADS } from '@/services/device/download-storage';
import { downloadsOf, type AccountDownloads } from '@/services/downloads/account-downloads';
import { requestFor, type DownloadSettings } from '@/services/downloads/downloads-state';
import { TooManyDownloadsError } from '@/services/downloads/engine';
import type { EpisodeSummary, TitleSummary } from '@/types/titles';
import { showError, showNotice } from './notices';
import { useAccount, useUserId } from './use-account';

export interface DownloadActions {
  /** `sizes`, by episode, are shown until each file has been offered. */
  add(title: TitleSummary, episodes: EpisodeSummary[], sizes?: Record<string, number>): void;
  pause(episodeId: string): void;
  resume(episodeId: string): void;
  remove(episodeId: string): void;
  changeSettings(changes: Partial<DownloadSettings>): void;
  reopen(): void;
}

function showFailure(error: unknown): void {
  if (error instanceof TooManyDownloadsError)
    showNotice(error.message, { label: 'Open Downloads', onPress: () => router.navigate('/downloads') });
  else showError(error);
}

export function useDownloadActions(): DownloadActions {
  const userId = useUserId();
  const audio = useAccount((account) => account.audio);
  const act = (work: (downloads: AccountDownloads) => Promise<unknown>): void =>
    void downloadsOf(userId).then(work).catch(showFailure);
  return {
    add(title, episodes, sizes) {
      if (!CAN_STORE_DOWNLOADS)
        return showNotice('A browser can keep downloads only over HTTPS or on localhost.');
      const requests = episodes.map((episode) => ({
        ...requestFor(title, episode, audio),
        bytes: sizes?.[episode.id] ?? 0,
      }));
      act(({ engine }) => Promise.all(requests.map(engine.add)));
    },
    pause: (episodeId) => act(({ engine }) => engine.pause(episodeId)),
    resume: (episodeId) => act(({ engine }) => engine.resume(episodeId)),
    remove: (episodeId) => act(({ engine }) => engine.remove(episodeId)),
    changeSettings: (changes) => act((downloads) => downloads.changeSettings(changes)),
    reopen: () => void downloadsOf(userId).catch(showError),
  };
}
