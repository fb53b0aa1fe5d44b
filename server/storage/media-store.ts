import { mkdir, rename, rm, open } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { dirname, join } from 'node:path';
import { LRUCache } from 'lru-cache';
import { DAY_MS, HOUR_MS } from '@/rules/time';
import { isSigned, sign } from '@/server/signatures';
import { API_PREFIX } from '@/types/endpoint';
import { notFound, RefusalError } from '@/types/refusal';

/** Pictures keep one URL for long, so that devices can cache them for offline use. */
export const PICTURE_URL_LIFETIME_MS = 60 * DAY_MS;
const DEFAULT_URL_LIFETIME_MS = 12 * HOUR_MS;
const KEY_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

export const isMediaKey = (key: string): boolean => KEY_PATTERN.test(key);

export interface UrlOptions {
  /** The URL lasts between half of this and all of it. */
  lifetimeMs?: number;
  /** Also opens the other files of the key's folder, so that a playlist can name them relatively. */
  wholeFolder?: boolean;
}

/** Files in the media folder, named by keys such as `covers/<id>.webp`. The database stores keys only. */
export interface MediaStore {
  pathOf(key: string): string;
  /** The file appears whole or not at all. */
  write(key: string, content: Uint8Array | string): Promise<void>;
  /** Removes a file or a folder; a missing one is no error. */
  remove(key: string): Promise<void>;
  urlOf(key: string, options?: UrlOptions): string;
  pictureUrlOf(key: string | null): string | null;
  /** Refuses a forged or lapsed grant, and returns when a good one ends. */
  checkGrant(grant: string, key: string): number;
}

export function createMediaStore(folder: string, secret: string, now: () => number): MediaStore {
  const signedText = (expiresAt: string, scope: string, key: string): string =>
    `${expiresAt}.${scope}.${scope === 'd' ? dirname(key) : key}`;

  const pathOf = (key: string): string => (isMediaKey(key) ? join(folder, key) : notFound('file'));

  /** Rounded, so that everyone gets the same URL for a while and a proxy can cache it. */
  function expiryOf(lifetimeMs: number): number {
    const step = lifetimeMs / 2;
    return Math.round((Math.floor(now() / step) + 2) * step);
  }

  const urlOf: MediaStore['urlOf'] = (key, { lifetimeMs = DEFAULT_URL_LIFETIME_MS, wholeFolder } = {}) => {
    const expiresAt = expiryOf(lifetimeMs).toString(36);
    const scope = wholeFolder ? 'd' : 'f';
    const signature = sign(secret, 'media', signedText(expiresAt, scope, key));
    return `${API_PREFIX}/media/${expiresAt}.${scope}.${signature}/${key}`;
  };

  // A page of covers would otherwise spend most of its time signing the same URLs again.
  const pictureUrls = new LRUCache<string, { url: string; expiresAt: number }>({ max: 10_000 });

  function pictureUrlOf(key: string): string {
    const expiresAt = expiryOf(PICTURE_URL_LIFETIME_MS);
    const known = pictureUrls.get(key);
    if (known?.expiresAt === expiresAt) return known.url;
    const url = urlOf(key, { lifetimeMs: PICTURE_URL_LIFETIME_MS });
    pictureUrls.set(key, { url, expiresAt });
    return url;
  }

  return {
    pathOf,
    urlOf,
    pictureUrlOf: (key) => key && pictureUrlOf(key),
    remove: (key) => rm(pathOf(key), { recursive: true, force: true }),
    async write(key, content) {
      const path = pathOf(key);
      const draft = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      const file = await open(draft, 'w');
      try {
        await file.writeFile(content);
        await file.sync();
        await rename(draft, path);
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      } finally {
        await file.close();
      }
    },
    checkGrant(grant, key) {
      const [expiresAt = '', scope = '', signature = ''] = grant.split('.');
      if (!isSigned(secret, 'media', signedText(expiresAt, scope, key), signature)) {
        throw new RefusalError('forbidden', 'That link is not valid.');
      }
      const endsAt = parseInt(expiresAt, 36);
      if (endsAt <= now()) throw new RefusalError('link_expired', 'That link has expired.');
      return endsAt;
    },
  };
}
