import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { reasonToWait } from '@/rules/downloads';
import { MINUTE_MS } from '@/rules/time';
import { accountStorage } from '@/services/account-storage';
import { accountWrites } from '@/services/account-writes';
import { callApi } from '@/services/api';
import { fetchTitle } from '@/services/catalogue-api';
import { connectionState } from '@/services/connection';
import { reportError } from '@/services/crash-reports';
import { BACKGROUND_MAY_USE_CELLULAR, isAppAway, watchAppPresence } from '@/services/device/app-presence';
import { openEpisodeFiles } from '@/services/device/download-storage';
import { watchNetwork } from '@/services/device/network';
import { downloadsApi } from '@/services/downloads-api';
import { fetchTitleProgress } from '@/services/progress-api';
import { pushGateway } from '@/services/push-gateway';
import { absoluteUrl, sessionState } from '@/services/session';
import { readStored } from '@/services/stored-json';
import {
  DEFAULT_SETTINGS,
  downloadsState,
  requestFor,
  settingsSchema,
  type DownloadSettings,
} from './downloads-state';
import { openDownloadEngine, type DownloadEngine } from './engine';
import type { EpisodeFiles } from './episode-files';
import { warnOfExpiry } from './expiry-warning';
import { createNextKeeper, type NextKeeper } from './next-keeper';

const SETTINGS_NAME = 'download-settings';

export interface AccountDownloads {
  engine: DownloadEngine;
  files: EpisodeFiles;
  /** Does nothing while "Keep the next episode ready" is off. */
  keepNextReady(): Promise<void>;
  changeSettings(changes: Partial<DownloadSettings>): Promise<void>;
  close(): Promise<void>;
}

const settingsNow = (): DownloadSettings => downloadsState.getState().settings;

function nextKeeperOf(userId: string, engine: DownloadEngine): NextKeeper {
  const { ledger } = accountWrites(userId);
  return createNextKeeper({
    engine,
    storage: accountStorage(userId),
    playingId: () => downloadsState.getState().playingId,
    requestFor: (title, episode) =>
      requestFor(title, episode, sessionState.getState().account?.audio ?? 'sub'),
    progressOf: (episodeId) => ledger.state.getState().rows[episodeId],
    async loadTitle(titleId) {
      const [title, saved] = await Promise.all([fetchTitle(titleId), fetchTitleProgress(titleId)]);
      ledger.accept(saved);
      return title;
    },
  });
}

async function open(userId: string): Promise<AccountDownloads> {
  const storage = accountStorage(userId);
  const files = openEpisodeFiles(userId);
  const settings = readStored(await storage.getItem(SETTINGS_NAME), settingsSchema) ?? DEFAULT_SETTINGS;
  downloadsState.setState({ settings });
  // Watched here, since the system may wake the app without its screens. Unknown counts as mobile data.
  let isCellular = true;
  const engine = await openDownloadEngine({
    ...downloadsApi(callApi),
    storage,
    files,
    holdReason: () => reasonToWait({ ...connectionState.getState(), isCellular }, settingsNow().wifiOnly),
    handOver: {
      isDue: () => isAppAway() && !(BACKGROUND_MAY_USE_CELLULAR && settingsNow().wifiOnly),
      subscribe: watchAppPresence,
    },
    onChange() {
      const { now, lastCheckAt } = engine.clock.read();
      downloadsState.setState({ downloads: engine.list(), now, lastCheckAt });
    },
    deviceNow: () => Date.now(),
    firstBackoffMs: 1000,
    stallMs: 30_000,
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    fetchMedia: (url, init) => fetch(url, init),
    locate: absoluteUrl,
  });
  const nextKeeper = nextKeeperOf(userId, engine);

  function refresh(contactAt: number | null): void {
    if (contactAt !== null) engine.clock.checkedIn(contactAt);
    engine.clock.save().catch(reportError);
    engine.reconsider();
  }
  const warn = (): void => void warnOfExpiry(engine, storage, pushGateway.deliver).catch(reportError);
  const ticking = setInterval(() => {
    refresh(null);
    warn();
  }, MINUTE_MS);
  const stops = [
    () => clearInterval(ticking),
    connectionState.subscribe(({ lastContactAt }, before) =>
      refresh(lastContactAt === before.lastContactAt ? null : lastContactAt),
    ),
    watchNetwork(({ cellular }) => {
      isCellular = cellular;
      engine.reconsider();
    }),
    watchAppPresence(() => refresh(null)),
  ];
  refresh(connectionState.getState().lastContactAt);
  return {
    engine,
    files,
    keepNextReady: async () => (settingsNow().keepNextReady ? nextKeeper.catchUp() : undefined),
    async changeSettings(changes) {
      downloadsState.setState({ settings: { ...settingsNow(), ...changes } });
      engine.reconsider();
      await storage.setItem(SETTINGS_NAME, JSON.stringify(settingsNow()));
      if (changes.keepNextReady === false) await nextKeeper.forgetTitles();
    },
    async close() {
      for (const stop of stops) stop();
      nextKeeper.stop();
      await engine.stop();
      downloadsState.setState({ downloads: undefined });
    },
  };
}

const opened = new Map<string, Promise<AccountDownloads>>();
let closing: Promise<void> = Promise.resolve();

export function downloadsOf(userId: string): Promise<AccountDownloads> {
  const known = opened.get(userId);
  if (known) return known;
  downloadsState.setState({ cannotOpen: false });
  const downloads = closing.then(() => open(userId));
  opened.set(userId, downloads);
  // The next call tries again.
  downloads.catch(() => {
    if (opened.get(userId) === downloads) opened.delete(userId);
    downloadsState.setState({ cannotOpen: true });
  });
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
