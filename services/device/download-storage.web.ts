import { OutOfSpaceError } from '@/services/downloads/episode-files';
import type * as Phone from './download-storage';

/** Browsers offer Cache Storage only over HTTPS or on localhost. */
export const CAN_STORE_DOWNLOADS: typeof Phone.CAN_STORE_DOWNLOADS = 'caches' in globalThis;

// A cache per episode and an entry per range: each entry is committed by itself, so it survives a reload.
export const openEpisodeFiles: typeof Phone.openEpisodeFiles = (userId) => {
  const prefix = `download:${userId}:`;
  const objectUrls = new Map<string, string>();

  async function read(episodeId: string, name: string): Promise<Blob | undefined> {
    return (await caches.match(`/${name}`, { cacheName: prefix + episodeId }))?.blob();
  }
  async function write(episodeId: string, name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    const cache = await caches.open(prefix + episodeId);
    await cache.put(`/${name}`, new Response(bytes)).catch((error: DOMException) => {
      throw error.name === 'QuotaExceededError' ? new OutOfSpaceError() : error;
    });
  }
  /** The parts stay on disk: a Blob of Blobs copies nothing. */
  async function video(episodeId: string): Promise<Blob> {
    const parts: Blob[] = [];
    let offset = 0;
    for (let part; (part = await read(episodeId, `video/${offset}`))?.size; offset += part.size)
      parts.push(part);
    return new Blob(parts, { type: 'video/mp4' });
  }
  async function uriOf(key: string, load: () => Promise<Blob | undefined>): Promise<string> {
    const uri = objectUrls.get(key) ?? URL.createObjectURL((await load()) ?? new Blob());
    objectUrls.set(key, uri);
    return uri;
  }
  return {
    async episodeIds() {
      const names = CAN_STORE_DOWNLOADS ? await caches.keys() : [];
      return names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
    },
    videoBytes: async (episodeId) => (await video(episodeId)).size,
    writeVideo(episodeId, offset, bytes) {
      // Without this, the browser may evict the files when the disk runs low.
      if (offset === 0) void navigator.storage.persist();
      return write(episodeId, `video/${offset}`, bytes);
    },
    writeExtra: write,
    videoUri: (episodeId) => uriOf(episodeId, () => video(episodeId)),
    extraUri: (episodeId, name) => uriOf(`${episodeId}/${name}`, () => read(episodeId, name)),
    readExtra: async (episodeId, name) => (await read(episodeId, name))?.text() ?? '',
    async remove(episodeId) {
      for (const [key, uri] of objectUrls)
        if (key.startsWith(episodeId) && objectUrls.delete(key)) URL.revokeObjectURL(uri);
      await caches.delete(prefix + episodeId);
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = CAN_STORE_DOWNLOADS ? await navigator.storage.estimate() : {};
      return quota - usage;
    },
  };
};
