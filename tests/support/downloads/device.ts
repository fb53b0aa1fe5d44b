import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { reasonToWait } from '@/rules/downloads';
import { createApiClient } from '@/services/api-client';
import { downloadsApi } from '@/services/downloads-api';
import { openDownloadEngine, type DownloadEngine } from '@/services/downloads/engine';
import { memoryStorage } from '@/tests/support/memory-storage';
import { scratchDir } from '@/tests/support/scratch';
import type { TestServer } from '@/tests/support/server';
import { titleSummarySchema } from '@/types/titles';
import { phone } from './native-file-system';
import { openEpisodeFiles } from './phone-files';
import { startProxy } from './proxy';

export const sha256 = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest('hex');

/** The real engine, API client and phone adapter, which reach the real server through a proxy. One at a time. */
export async function downloadDevice(server: TestServer, { platform = 'ios', stallMs = 30_000 } = {}) {
  Object.assign(phone, { platform, documents: scratchDir(), capacityBytes: Infinity, tasksStarted: 0 });
  const [user, proxy] = await Promise.all([server.signUp(), startProxy(server.url)]);
  const presenceListeners = new Set<() => void>();
  let tokens = { userId: user.id, accessToken: user.accessToken, refreshToken: user.refreshToken };
  let life = { isOver: false };

  const { call } = createApiClient({
    serverUrl: () => proxy.url,
    tokens: {
      current: () => tokens,
      reload: async () => tokens,
      renewed: async ({ accessToken, refreshToken }) =>
        void (tokens = { ...tokens, accessToken, refreshToken }),
      lapsed: async () => expect.unreachable('The device was signed out.'),
    },
    onAnswer: () => device.link.isOnline || device.changeLink({ isOnline: true }),
    onUnreachable: () => device.changeLink({ isOnline: false }),
  });

  /** After a kill, nothing that the old engine asks of the disk happens or answers. */
  function mortal<Part extends object>(part: Part, own = life): Part {
    const guarded = Object.entries(part).map(([name, work]) => [
      name,
      (...args) => {
        if (!own.isOver && --device.stepsToLive === 0) {
          if (name === 'writeVideo') work(args[0], args[1], args[2].subarray(0, args[2].length >> 1));
          device.kill();
        }
        if (!own.isOver) return work(...args);
        if (work.constructor.name === 'AsyncFunction') return new Promise(() => undefined);
        throw new Error('Killed');
      },
    ]);
    return Object.fromEntries(guarded);
  }

  const device = {
    user,
    proxy,
    storage: memoryStorage(),
    files: openEpisodeFiles(user.id),
    api: downloadsApi(call),
    engine: undefined as DownloadEngine,
    link: { isOnline: true, isCellular: false },
    isAway: false,
    now: Date.now(),
    /** The app is killed at this many more calls on the disk, and a write of video is then torn. */
    stepsToLive: Infinity,
    isKilled: () => life.isOver,
    kill() {
      life.isOver = true;
      void device.engine?.stop();
    },
    async launch() {
      device.kill();
      device.stepsToLive = Infinity;
      life = { isOver: false };
      const { parcels, ...files } = openEpisodeFiles(user.id);
      device.engine = await openDownloadEngine({
        ...device.api,
        storage: mortal(device.storage),
        files: { ...mortal(files), parcels: mortal(parcels) },
        locate: (url) => proxy.url + url,
        // A phone's fetch gives a plain stream, which cannot read into the caller's buffer.
        async fetchMedia(url, init) {
          const response = await fetch(url, init);
          return new Response(response.body.pipeThrough(new TransformStream()), response);
        },
        sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
        holdReason: () => reasonToWait(device.link, true),
        handOver: {
          isDue: () => device.isAway,
          subscribe: (listener) => (
            presenceListeners.add(listener),
            () => presenceListeners.delete(listener)
          ),
        },
        deviceNow: () => device.now,
        onChange: () => undefined,
        firstBackoffMs: 1,
        stallMs,
      });
      device.engine.reconsider();
    },
    changeLink(changes: object) {
      Object.assign(device.link, changes);
      device.engine.reconsider();
    },
    setAway(isAway: boolean) {
      device.isAway = isAway;
      presenceListeners.forEach((listener) => listener());
    },
    /** What the app would ask the engine for, for each episode of a title. */
    async requestsFor(titleId: string, audio = 'sub') {
      const title = await user.get(`/titles/${titleId}`);
      return title.episodes.map((episode) => ({
        title: titleSummarySchema.parse(title),
        episode,
        audio,
        quality: '720',
      }));
    },
    offerFor: ({ episode, audio }) => user.get(`/episodes/${episode.id}/download?audio=${audio}`),
    row: ({ episode }) => device.engine.list().find((download) => download.episode.id === episode.id),
    reaches: (request, fields: object) =>
      expect.poll(() => device.row(request), { interval: 5 }).toMatchObject(fields),
    /** Read from the disk, not through the adapter. */
    hashOf: ({ episode }, name = 'video.mp4') =>
      sha256(readFileSync(join(phone.documents, 'downloads', user.id, episode.id, name))),
    videoRequests: () => proxy.passages.filter(({ isVideo }) => isVideo).map(({ from }) => from),
  };
  onTestFinished(() => {
    device.kill();
    proxy.close();
  });
  await device.launch();
  return device;
}
