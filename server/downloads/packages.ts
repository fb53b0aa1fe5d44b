import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import { perContext, type ServerContext } from '@/server/context';
import { runTool } from '@/server/media/ffmpeg';
import type { DownloadOffer } from '@/types/downloads';

const FOLDER = 'downloads';
const RANGE_BYTES = 1024 * 1024;

type Manifest = Pick<DownloadOffer, 'bytes' | 'sha256' | 'rangeBytes' | 'rangeHashes'>;
export type Package = Manifest & { key: string };

const underWay = perContext(() => new Map<string, Promise<Package>>());

async function describe(path: string): Promise<Manifest> {
  const whole = createHash('sha256');
  const rangeHashes: string[] = [];
  let bytes = 0;
  // A file stream gives pieces of its buffer's size, all but the last.
  for await (const range of createReadStream(path, { highWaterMark: RANGE_BYTES })) {
    whole.update(range);
    rangeHashes.push(createHash('sha256').update(range).digest('hex'));
    bytes += range.length;
  }
  return { bytes, sha256: whole.digest('hex'), rangeBytes: RANGE_BYTES, rangeHashes };
}

/** Removes the least recently offered files until the rest fit the budget. The newest always stays. */
async function trimCache({ media, config }: ServerContext): Promise<void> {
  const entries = [];
  for (const name of await readdir(media.pathOf(FOLDER))) {
    const key = `${FOLDER}/${name}`;
    const file = await stat(media.pathOf(key)).catch(() => undefined);
    if (!file || !name.includes('.mp4')) continue;
    const offered = await stat(media.pathOf(`${key}.json`)).catch(() => file);
    if (!name.endsWith('.json')) entries.push({ key, size: file.size, usedAt: offered.mtimeMs });
  }
  let total = 0;
  for (const [index, { key, size }] of entries.sort((a, b) => b.usedAt - a.usedAt).entries()) {
    total += size;
    if (index === 0 || total <= config.DOWNLOAD_CACHE_GB * 1e9) continue;
    await media.remove(`${key}.json`);
    await media.remove(key);
  }
}

async function findOrMake(context: ServerContext, key: string, renditionKeys: string[]): Promise<Package> {
  const { media } = context;
  const manifestPath = media.pathOf(`${key}.json`);
  const known = await readFile(manifestPath, 'utf8').catch(() => undefined);
  if (known) {
    await utimes(manifestPath, new Date(), new Date());
    return { key, ...JSON.parse(known) };
  }
  await mkdir(media.pathOf(FOLDER), { recursive: true });
  const draft = media.pathOf(`${key}.${randomUUID()}.part`);
  try {
    const inputs = renditionKeys.flatMap((rendition) => ['-i', media.pathOf(rendition)]);
    const maps = renditionKeys.flatMap((_, index) => ['-map', String(index)]);
    await runTool('ffmpeg', [
      ...inputs,
      ...maps,
      '-c',
      'copy',
      '-fflags',
      '+bitexact',
      '-movflags',
      '+faststart',
      '-f',
      'mp4',
      draft,
    ]);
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

/** One MP4 of the renditions, remuxed once however many ask at the same time. */
export function packageOf(context: ServerContext, renditionKeys: string[]): Promise<Package> {
  const key = `${FOLDER}/${createHash('sha256').update(renditionKeys.join('\n')).digest('hex').slice(0, 32)}.mp4`;
  const pending = underWay(context);
  const result =
    pending.get(key) ?? findOrMake(context, key, renditionKeys).finally(() => pending.delete(key));
  pending.set(key, result);
  return result;
}
