import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import { HOUR_MS } from '@/rules/time';
import { perContext, type ServerContext } from '@/server/context';
import { runTool } from '@/server/media/ffmpeg';
import type { DownloadOffer } from '@/types/downloads';
import { withFileLock } from './file-lock';

const FOLDER = 'downloads';
const SMALLEST_RANGE_BYTES = 16 * 1024;
const LARGEST_RANGE_BYTES = 1024 * 1024;
const FEWEST_RANGES = 16;
const COPY_STREAMS = '-c copy -fflags +bitexact -movflags +faststart -f mp4'.split(' ');

type Manifest = Pick<DownloadOffer, 'bytes' | 'sha256' | 'rangeBytes' | 'rangeHashes'>;
export type Package = Manifest & { key: string };

const underWay = perContext(() => new Map<string, Promise<Package>>());

/** A short file gets smaller ranges, so that it too shows progress and continues from the middle. */
function rangeBytesFor(bytes: number): number {
  const fitting = 2 ** Math.floor(Math.log2(bytes / FEWEST_RANGES));
  return Math.min(Math.max(fitting, SMALLEST_RANGE_BYTES), LARGEST_RANGE_BYTES);
}

async function describe(path: string): Promise<Manifest> {
  const { size: bytes } = await stat(path);
  const rangeBytes = rangeBytesFor(bytes);
  const whole = createHash('sha256');
  const rangeHashes: string[] = [];
  // A file stream gives pieces of its buffer's size, all but the last.
  for await (const range of createReadStream(path, { highWaterMark: rangeBytes })) {
    whole.update(range);
    rangeHashes.push(createHash('sha256').update(range).digest('hex'));
  }
  return { bytes, sha256: whole.digest('hex'), rangeBytes, rangeHashes };
}

/** Removes the least recently offered files until the rest fit the budget. The newest always stays. */
async function trimCache({ media, config }: ServerContext): Promise<void> {
  const entries = [];
  for (const name of await readdir(media.pathOf(FOLDER))) {
    const key = `${FOLDER}/${name}`;
    const file = await stat(media.pathOf(key)).catch(() => undefined);
    if (!file) continue;
    // What a killed server left half made.
    if (name.endsWith('.part') && Date.now() - file.ctimeMs > HOUR_MS) await media.remove(key);
    if (!name.endsWith('.mp4')) continue;
    const offered = await stat(media.pathOf(`${key}.json`)).catch(() => undefined);
    entries.push({ key, size: file.size, usedAt: offered?.mtimeMs ?? file.ctimeMs });
  }
  let total = 0;
  for (const [index, { key, size }] of entries.sort((a, b) => b.usedAt - a.usedAt).entries()) {
    total += size;
    if (index === 0 || total <= config.DOWNLOAD_CACHE_GB * 1e9) continue;
    await media.remove(`${key}.json`);
    await media.remove(key);
  }
}

async function findCached({ media }: ServerContext, key: string): Promise<Package | undefined> {
  const manifestPath = media.pathOf(`${key}.json`);
  try {
    await utimes(manifestPath, new Date(), new Date());
    const manifest: Manifest = JSON.parse(await readFile(manifestPath, 'utf8'));
    return existsSync(media.pathOf(key)) ? { key, ...manifest } : undefined;
  } catch {
    return undefined;
  }
}

async function remux(context: ServerContext, key: string, renditionKeys: string[]): Promise<Package> {
  const { media } = context;
  const draft = media.pathOf(`${key}.${randomUUID()}.part`);
  try {
    const inputs = renditionKeys.flatMap((rendition) => ['-i', media.pathOf(rendition)]);
    const maps = renditionKeys.flatMap((_, index) => ['-map', String(index)]);
    await runTool('ffmpeg', [...inputs, ...maps, ...COPY_STREAMS, draft]);
    const manifest = await describe(draft);
    // The same sources give the same bytes; a fixed time gives them the same ETag too.
    await utimes(draft, 1, (await stat(media.pathOf(renditionKeys[0] ?? ''))).mtime);
    await rename(draft, media.pathOf(key));
    await media.write(`${key}.json`, JSON.stringify(manifest));
    await trimCache(context);
    return { key, ...manifest };
  } finally {
    await rm(draft, { force: true });
  }
}

async function findOrMake(context: ServerContext, key: string, renditionKeys: string[]): Promise<Package> {
  const cached = await findCached(context, key);
  if (cached) return cached;
  await mkdir(context.media.pathOf(FOLDER), { recursive: true });
  return withFileLock(
    context.media.pathOf(`${key}.lock`),
    async () => (await findCached(context, key)) ?? remux(context, key, renditionKeys),
  );
}

/** One MP4 of the renditions, remuxed once however many ask, on however many servers, at the same time. */
export function packageOf(context: ServerContext, renditionKeys: string[]): Promise<Package> {
  const key = `${FOLDER}/${createHash('sha256').update(renditionKeys.join('\n')).digest('hex').slice(0, 32)}.mp4`;
  const pending = underWay(context);
  const result =
    pending.get(key) ?? findOrMake(context, key, renditionKeys).finally(() => pending.delete(key));
  pending.set(key, result);
  return result;
}
