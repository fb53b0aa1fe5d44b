import { LastingFailure, OUT_OF_SPACE } from '@/services/downloads/episode-files';
import type * as Phone from './download-storage';

const VIDEO_PATH = '/video/';

/** Browsers offer Cache Storage only over HTTPS or on localhost. */
export const CAN_STORE_DOWNLOADS: typeof Phone.CAN_STORE_DOWNLOADS = 'caches' in globalThis;

const offsetOf = ({ url }: Request): number => Number(url.split(VIDEO_PATH)[1]);

// A cache per episode and an entry per range: each entry is committed by itself, so it survives a reload.
export const openEpisodeFiles: typeof Phone.openEpisodeFiles = (userId) => {
  const prefix = `download:${userId}:`;
  const objectUrls = new Map<string, Promise<string>>();

  /** Opening a cache that is not there would make it. */
  async function existing(episodeId: string): Promise<Cache | undefined> {
    return (await caches.has(prefix + episodeId)) ? caches.open(prefix + episodeId) : undefined;
  }
  async function read(episodeId: string, path: string): Promise<Blob | undefined> {
    return (await caches.match(path, { cacheName: prefix + episodeId }))?.blob();
  }
  function forgetUri(key: string): void {
    objectUrls.get(key)?.then(URL.revokeObjectURL, () => undefined);
    objectUrls.delete(key);
  }
  async function write(episodeId: string, path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    try {
      await (await caches.open(prefix + episodeId)).put(path, new Response(bytes));
    } catch (error) {
      throw (error as DOMException).name === 'QuotaExceededError' ? new LastingFailure(OUT_OF_SPACE) : error;
    }
  }

  /** Opens two entries, not hundreds: no range is longer than the first, so a longer step is a gap. */
  async function videoBytes(episodeId: string): Promise<number> {
    const sizeAt = async (offset: number): Promise<number> =>
      (await read(episodeId, VIDEO_PATH + offset))?.size ?? 0;
    const keys = (await (await existing(episodeId))?.keys()) ?? [];
    const longest = await sizeAt(0);
    let last = 0;
    for (const offset of keys
      .map(offsetOf)
      .filter(Number.isInteger)
      .sort((a, b) => a - b))
      if (offset - last <= longest) last = offset;
    return last + (await sizeAt(last));
  }
  /** The parts stay on disk: a Blob of Blobs copies nothing. */
  async function video(episodeId: string): Promise<Blob> {
    const cache = await existing(episodeId);
    // Both list the entries in the order of their writing.
    const [keys = [], responses = []] = await Promise.all([cache?.keys(), cache?.matchAll()]);
    const blobs = await Promise.all(responses.map((response) => response.blob()));
    const byOffset = new Map(keys.map((key, index) => [offsetOf(key), blobs[index]]));
    const parts: Blob[] = [];
    for (let offset = 0, part; (part = byOffset.get(offset))?.size; offset += part.size) parts.push(part);
    return new Blob(parts, { type: 'video/mp4' });
  }
  function uriOf(key: string, load: () => Promise<Blob | undefined>): Promise<string> {
    const uri = objectUrls.get(key) ?? load().then((blob) => URL.createObjectURL(blob ?? new Blob()));
    objectUrls.set(key, uri);
    uri.catch(() => objectUrls.delete(key));
    return uri;
  }
  return {
    async episodeIds() {
      const names = CAN_STORE_DOWNLOADS ? await caches.keys() : [];
      return names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
    },
    videoBytes,
    writeVideo(episodeId, offset, bytes) {
      // Without this, the browser may evict the files when the disk runs low.
      if (offset === 0) void navigator.storage.persist();
      forgetUri(episodeId);
      return write(episodeId, VIDEO_PATH + offset, bytes);
    },
    writeExtra(episodeId, name, bytes) {
      // Not revoked, since a picture on the screen may still be loading from it.
      objectUrls.delete(`${episodeId}/${name}`);
      return write(episodeId, `/${name}`, bytes);
    },
    hasExtra: async (episodeId, name) => (await read(episodeId, `/${name}`)) !== undefined,
    videoUri: (episodeId) => uriOf(episodeId, () => video(episodeId)),
    extraUri: (episodeId, name) => uriOf(`${episodeId}/${name}`, () => read(episodeId, `/${name}`)),
    readExtra: async (episodeId, name) => (await read(episodeId, `/${name}`))?.text() ?? '',
    async remove(episodeId) {
      for (const key of objectUrls.keys()) if (key.startsWith(episodeId)) forgetUri(key);
      // A deleted cache keeps its space until nothing refers to it, but a deleted entry frees it at once.
      const cache = await existing(episodeId);
      for (const key of (await cache?.keys()) ?? []) await cache?.delete(key);
      await caches.delete(prefix + episodeId);
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = CAN_STORE_DOWNLOADS ? await navigator.storage.estimate() : {};
      return quota - usage;
    },
  };
};
