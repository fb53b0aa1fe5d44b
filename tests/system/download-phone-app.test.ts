import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { addShow, prepareEpisode, publish } from '@/tests/support/downloads/episodes';
import { loadExpoFileSystem, phone } from '@/tests/support/downloads/native-file-system';
import { memoryStorage } from '@/tests/support/memory-storage';
import { scratchDir } from '@/tests/support/scratch';
import { useServer } from '@/tests/support/server';

// The app's own services, with stand-ins for the system beneath them.
const system = vi.hoisted(() => ({
  appState: 'active',
  cellular: false,
  wakeUps: new Map(),
  storage: undefined,
}));
vi.doMock('expo-file-system', loadExpoFileSystem);
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (name, bytes) => crypto.subtle.digest(name, bytes),
}));
vi.mock('react-native', () => ({
  Platform: phoneOs,
  AppState: {
    get currentState() {
      return system.appState;
    },
    addEventListener: () => ({ remove: () => undefined }),
  },
}));
const phoneOs = vi.hoisted(() => ({ OS: 'ios' }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: (name) => system.storage.getItem(name),
    setItem: (name, value) => system.storage.setItem(name, value),
    removeItem: (name) => system.storage.removeItem(name),
    getAllKeys: () => system.storage.names(''),
  },
}));
vi.mock('@/services/device/secret-storage', () => ({
  readSecret: (name) => system.storage.getItem(name),
  writeSecret: (name, value) => system.storage.setItem(name, value),
}));
vi.mock('@/services/device/network', () => ({
  watchNetwork(listener) {
    queueMicrotask(() => listener({ connected: true, cellular: system.cellular }));
    return () => undefined;
  },
}));
vi.mock('@/services/device/background-check', () => ({
  defineBackgroundCheck: (name, check) => system.wakeUps.set(name, check),
}));
vi.mock('@/services/device/default-server', () => ({ DEFAULT_SERVER_URL: '' }));
vi.mock('@/services/device/notifier', () => ({ notifier: {} }));
vi.mock('@/services/crash-reports', () => ({ reportError: (error) => expect.unreachable(String(error)) }));

const server = useServer();
let media;
beforeAll(async () => void (media = await prepareEpisode(server)));

/** A signed-in phone that was closed on mobile data with episode 1 waiting. `wake` starts it with no screens. */
async function closedPhone(os: string, settings = {}) {
  Object.assign(phone, { platform: (phoneOs.OS = os), documents: scratchDir(), tasksStarted: 0 });
  Object.assign(system, { appState: 'active', cellular: true, storage: memoryStorage() });
  const [user, titleId] = await Promise.all([server.signUp(), addShow(server, [media], 1)]);
  const { episodes, ...title } = await user.get(`/titles/${titleId}`);
  async function start() {
    vi.resetModules();
    await import('@/services/downloads/background-run');
    const app = await import('@/services/downloads/account-downloads');
    onTestFinished(() => app.closeDownloads(user.id));
    return app;
  }
  const first = await start();
  const session = await import('@/services/session');
  await session.chooseServer(server.url);
  await session.storeSignIn({ ...user, user: await user.get('/me') });
  const downloads = await first.downloadsOf(user.id);
  await downloads.engine.add({ title, episode: episodes[0], audio: 'sub', quality: '720' });
  await downloads.changeSettings(settings);
  await first.closeDownloads(user.id);
  async function wake({ cellular = false } = {}) {
    Object.assign(system, { appState: 'background', cellular });
    const app = await start();
    await system.wakeUps.get('downloads')();
    const list = (await app.downloadsOf(user.id)).engine.list();
    await app.closeDownloads(user.id);
    return list.map(({ episode, state, reason }) => `${episode.number} ${reason ?? state}`);
  }
  return { user, titleId, episode: episodes[0], wake };
}

test.each([
  ['android', true, true],
  ['ios', false, true],
  ['ios', true, false],
])(
  'woken on %s with Wi-Fi only %s, a download finishes; by system tasks: %s',
  async (os, wifiOnly, bySystem) => {
    const { wake } = await closedPhone(os, { wifiOnly });
    expect([await wake(), phone.tasksStarted > 0]).toEqual([['1 done'], bySystem]);
  },
);

test('woken on mobile data, it goes on waiting for Wi-Fi', async () => {
  const { wake } = await closedPhone('android');
  expect([await wake({ cellular: true }), phone.tasksStarted]).toEqual([['1 Waiting for Wi-Fi'], 0]);
});

test('woken after a release, "Keep the next episode ready" fetches it, and the episode plays from its file', async () => {
  const { user, titleId, episode, wake } = await closedPhone('android', { keepNextReady: true });
  await wake();
  await user.put(`/progress/${episode.id}`, {
    positionSec: episode.durationSec,
    updatedAt: new Date().toISOString(),
  });
  await publish(server, titleId, media, [2]);
  expect(await wake()).toEqual(['2 done']);
  const { fetchPlayback } = await import('@/services/playback-api');
  const { streams } = await fetchPlayback((await user.get(`/titles/${titleId}`)).episodes[1].id);
  expect(streams[0].url).toMatch(/^file:.*video\.mp4$/);
});
