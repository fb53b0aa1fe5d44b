import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Page } from 'playwright-core';

export const SAMPLES_FOLDER = 'tests/samples';
export const SAMPLE_SUBTITLE = 'A line on the plane';

/** What one release stored: a server's data as a backup, and a browser that was left offline. */
export const SAMPLES = readdirSync(SAMPLES_FOLDER).map((name) => {
  const read = (file: string) => gunzipSync(readFileSync(join(SAMPLES_FOLDER, name, file)));
  return {
    name,
    backup: () => read('server.tar.gz'),
    device: () => JSON.parse(read('device.json.gz').toString()),
  };
});

/** Everything that the app keeps in a browser, but for its own code. */
export function readDevice(page: Page) {
  return page.evaluate(async () => {
    const files = [];
    for (const cache of (await caches.keys()).filter((name) => !name.startsWith('workbox'))) {
      for (const { url } of await (await caches.open(cache)).keys()) {
        const bytes = new Uint8Array(await (await caches.match(url, { cacheName: cache })).arrayBuffer());
        files.push({
          cache,
          path: new URL(url).pathname,
          base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
        });
      }
    }
    return { items: { ...localStorage }, files };
  });
}

export function writeDevice(page: Page, device) {
  return page.evaluate(async ({ items, files }) => {
    Object.assign(localStorage, items);
    for (const { cache, path, base64 } of files) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      await (await caches.open(cache)).put(path, new Response(bytes));
    }
  }, device);
}
