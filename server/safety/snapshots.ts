import { randomUUID } from 'node:crypto';
import { readFile, link, mkdir } from 'node:fs/promises';
import { extname } from 'node:path';
import { HOUR_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import type { Report } from '@/types/reports';
import type { ReportedContent } from './reportable';

const PREVIEW_URL_LIFETIME_MS = 2 * HOUR_MS;

/** One folder for each author, so that deleting their account finds every copy. */
export const snapshotFolderOf = (authorId: string): string => `reports/${authorId}`;

/** Keeps the reported file under a key that only staff are given. Null when there is no file. */
export async function keepSnapshot(
  { media }: ServerContext,
  { authorId, mediaKey }: ReportedContent,
): Promise<string | null> {
  if (mediaKey === null) return null;
  const folder = snapshotFolderOf(authorId);
  const key = `${folder}/${randomUUID()}${extname(mediaKey)}`;
  const original = media.pathOf(mediaKey);
  await mkdir(media.pathOf(folder), { recursive: true });
  try {
    // A hard link takes no room however often a clip is reported; not every file system has them.
    await link(original, media.pathOf(key)).catch(async () => media.write(key, await readFile(original)));
    return key;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function previewOfSnapshot({ media }: ServerContext, key: string | null): Report['preview']['media'] {
  if (key === null) return null;
  const kind = key.endsWith('.mp4') ? 'clip' : key.endsWith('.m4a') ? 'voice' : 'picture';
  return { kind, url: media.urlOf(key, { lifetimeMs: PREVIEW_URL_LIFETIME_MS }) };
}
