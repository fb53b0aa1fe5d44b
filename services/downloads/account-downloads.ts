import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@/rules/time';
import { accountStorage } from '@/services/account-storage';
import { callApi } from '@/services/api';
import { connectionState } from '@/services/connection';
import { probeServer } from '@/services/connection-watch';
import { reportError } from '@/services/crash-reports';
import { openEpisodeFiles } from '@/services/device/download-storage';
import { absoluteUrl } from '@/services/session';
import { readStored } from '@/services/stored-json';
import { fixedQualitySchema } from '@/types/common';
import { downloadEndpoint, type Download } from '@/types/downloads';
import { openDownloadEngine, type DownloadEngine } from './engine';
import type { EpisodeFiles } from './episode-files';

const SETTINGS_NAME = 'download-settings';
const settingsSchema = z.object({ quality: fixedQualitySchema, wifiOnly: z.boolean() });
export type DownloadSettings = z.infer<typeof settingsSchema>;
const DEFAULT_SETTINGS: DownloadSettings = { quality: '720', wifiOnly: true };

export interface DownloadsState {
  /** Undefined until the records have been read and checked against the files. */
  downloads?: Download[];
  now: number;
  settings: DownloadSettings;
}
export const downloadsState = createStore<DownloadsState>(() => ({ now: 0, settings: DEFAULT_SETTINGS }));

export interface AccountDownloads {
  engine: DownloadEngine;
  files: EpisodeFiles;
  changeSettings(changes: Partial<DownloadSettings>): Promise<void>;
  close(): Promise<void>;
}

function holdReason(): string | undefined {
  const { isOnline, isCellular } = connectionState.getState();
  if (!isOnline) return 'Waiting for a connection';
  return isCellular && downloadsState.getState().settings.wifiOnly ? 'Waiting for Wi-Fi' : undefined;
}

async function open(userId: string): Promise<AccountDownloads> {
  const storage = accountStorage(userId);
  const files = openEpisodeFiles(userId);
  downloadsState.setState({
    settings: readStored(await storage.getItem(SETTINGS_NAME), settingsSchema) ?? DEFAULT_SETTINGS,
  });
  const publish = (): void => downloadsState.setState({ downloads: engine.list(), now: engine.now() });
  const engine = await openDownloadEngine({
    storage,
    files,
    holdReason,
    onChange: publish,
    deviceNow: () => Date.now(),
    firstBackoffMs: 2000,
    stallMs: 30_000,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    askForOffer: ({ episode, quality, audio }, signal) =>
      // The first request for a file waits while the server makes it.
      callApi(
        downloadEndpoint,
        { params: { id: episode.id }, query: { quality, audio } },
        { signal, timeoutMs: 2 * MINUTE_MS },
      ),
    fetchMedia: (url, init) =>
      fetch(absoluteUrl(url), init).catch((error) => {
        probeServer();
        throw error;
      }),
  });
  function followConnection(lastContactAt: number | null): void {
    if (lastContactAt !== null) engine.checkedIn(lastContactAt);
    engine.saveClock().catch(reportError);
    engine.reconsider();
  }
  const stopFollowing = connectionState.subscribe(({ lastContactAt }, before) =>
    followConnection(lastContactAt === before.lastContactAt ? null : lastContactAt),
  );
  const expiryTimer = setInterval(() => followConnection(null), MINUTE_MS);
  followConnection(connectionState.getState().lastContactAt);
  return {
    engine,
    files,
    async changeSettings(changes) {
      const settings = { ...downloadsState.getState().settings, ...changes };
      downloadsState.setState({ settings });
      engine.reconsider();
      await storage.setItem(SETTINGS_NAME, JSON.stringify(settings));
    },
    async close() {
      stopFollowing();
      clearInterval(expiryTimer);
      await engine.stop();
      downloadsState.setState({ downloads: undefined });
    },
  };
}

const opened = new Map<string, Promise<AccountDownloads>>();
let closing: Promise<void> = Promise.resolve();

export function downloadsOf(userId: string): Promise<AccountDownloads> {
  const downloads = opened.get(userId) ?? closing.then(() => open(userId));
  opened.set(userId, downloads);
  return downloads;
}

/** Stops transfers and keeps the files, as when a sign-in lapses. */
export function closeDownloads(userId: string): Promise<void> {
  const downloads = opened.get(userId);
  opened.delete(userId);
  if (downloads) closing = downloads.then(({ close }) => close()).catch(reportError);
  return closing;
}

export async function eraseDownloads(userId: string): Promise<void> {
  await closeDownloads(userId);
  const files = openEpisodeFiles(userId);
  for (const episodeId of await files.episodeIds()) await files.remove(episodeId);
}
