import type * as Phone from './recordings';

const objectUrls = new Map<string, string>();

// Cache Storage needs HTTPS or localhost, as the microphone does.
export const openRecordings: typeof Phone.openRecordings = (userId) => {
  const cacheName = `voice-notes:${userId}`;
  return {
    async keep(name, uri) {
      const recording = await (await fetch(uri)).blob();
      await (await caches.open(cacheName)).put(`/${name}`, new Response(recording));
      objectUrls.set(name, uri);
    },
    async uriOf(name) {
      const kept = objectUrls.has(name) ? undefined : await caches.match(`/${name}`, { cacheName });
      if (kept) objectUrls.set(name, URL.createObjectURL(await kept.blob()));
      return objectUrls.get(name);
    },
    async remove(name) {
      URL.revokeObjectURL(objectUrls.get(name) ?? '');
      objectUrls.delete(name);
      await (await caches.open(cacheName)).delete(`/${name}`);
    },
    async removeAll() {
      if ('caches' in globalThis) await caches.delete(cacheName);
    },
  };
};
