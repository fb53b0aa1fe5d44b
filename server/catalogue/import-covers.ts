import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { relative, resolve, sep } from 'node:path';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import { MAX_PICTURE_BYTES } from '@/server/storage/pictures';
import { RefusalError } from '@/types/refusal';
import { saveCover } from './covers';
import type { TitleRecord } from './title-records';

export interface CoverOptions {
  /** The import's folder, which cover files must be in or below. */
  folder: string;
  fetchImages?: boolean;
  onProgress?(message: string): void;
}
export interface CoverOutcome {
  linksNotFetched: number;
  failedLinks: string[];
}

const FETCH_TIMEOUT_MS = 20_000;
const AT_ONCE = 4;
const PROGRESS_EVERY = 100;
const isLink = (source: string): boolean => /^https?:\/\//i.test(source);

async function readCapped(stream: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const parts: Uint8Array[] = [];
  let bytes = 0;
  for await (const part of stream) {
    bytes += part.length;
    if (bytes > MAX_PICTURE_BYTES) throw new Error(`It is over ${MAX_PICTURE_BYTES / 2 ** 20} MB.`);
    parts.push(part);
  }
  return Buffer.concat(parts);
}

async function readLink(url: string): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  if (response.ok && response.body) return readCapped(response.body as unknown as AsyncIterable<Uint8Array>);
  await response.body?.cancel();
  throw new Error(`Its server answered ${response.status}.`);
}

function readBeside(folder: string, name: string): Promise<Buffer> {
  const path = resolve(folder, name.replaceAll('\\', '/'));
  if (relative(folder, path).split(sep)[0] === '..')
    throw new Error('Put it in or below the import’s folder.');
  return readCapped(createReadStream(path));
}

/**
 * Stores each new cover and sets it on its record. A bad file refuses the import, since the operator
 * can mend it; a dead link is only reported, and is tried again next time.
 */
export async function attachCovers(
  context: ServerContext,
  titles: TitleRecord[],
  { folder, fetchImages, onProgress }: CoverOptions,
): Promise<CoverOutcome> {
  const outcome: CoverOutcome = { linksNotFetched: 0, failedLinks: [] };
  const wanted = titles.filter((title) => title.coverUrl !== undefined);
  if (wanted.length === 0) return outcome;
  const rows = await context.db.selectFrom('titles').select(['externalId', 'coverSource']).execute();
  const sources = new Map(rows.map((row) => [row.externalId, row.coverSource]));

  async function attach(title: TitleRecord, name: string): Promise<void> {
    const file = isLink(name) ? undefined : await readBeside(folder, name);
    const coverSource = file ? createHash('sha256').update(file).digest('hex') : name;
    if (sources.get(title.externalId) === coverSource) return;
    if (!file && !fetchImages) return void outcome.linksNotFetched++;
    title.cover = { coverSource, coverKey: await saveCover(context, file ?? (await readLink(name))) };
  }

  let done = 0;
  for (const chunk of inChunks(wanted, AT_ONCE)) {
    const badFiles: string[] = [];
    await Promise.all(
      chunk.map(async (title) => {
        const { coverUrl, source } = title;
        if (!coverUrl) return void (title.cover = { coverKey: null, coverSource: null });
        await attach(title, coverUrl).catch((error: Error) => {
          const problem = `${source.place}: coverUrl "${coverUrl}": ${error.message}`;
          (isLink(coverUrl) ? outcome.failedLinks : badFiles).push(problem);
        });
      }),
    );
    if (badFiles.length > 0)
      throw new RefusalError('invalid', `Nothing was imported.\n${badFiles.join('\n')}`);
    done += chunk.length;
    if (fetchImages && done % PROGRESS_EVERY === 0) onProgress?.(`Covers: ${done} of ${wanted.length}`);
  }
  return outcome;
}
