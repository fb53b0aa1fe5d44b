import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { relative, resolve, sep } from 'node:path';
import { inChunks } from '@/server/db/portable';
import { MAX_PICTURE_BYTES } from '@/server/storage/pictures';
import { RefusalError } from '@/types/refusal';

export interface PictureOptions {
  /** The import's folder, which picture files must be in or below. */
  folder: string;
  fetchImages?: boolean;
  onProgress?(message: string): void;
}
export interface WantedPicture {
  /** Such as "Row 12: coverUrl", for messages. */
  place: string;
  /** A link, or a file beside the import. */
  name: string;
  /** The link or the file's hash that the stored picture came from, so that it is copied once. */
  storedSource: string | null | undefined;
  save(content: Buffer, source: string): Promise<void>;
}
export interface PictureOutcome {
  linksNotFetched: number;
  failedLinks: string[];
  /** Copying stops at the first few of these. */
  badFiles: string[];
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

export async function copyPictures(
  noun: string,
  pictures: WantedPicture[],
  { folder, fetchImages, onProgress }: PictureOptions,
): Promise<PictureOutcome> {
  const outcome: PictureOutcome = { linksNotFetched: 0, failedLinks: [], badFiles: [] };

  async function copy({ name, storedSource, save }: WantedPicture): Promise<void> {
    const file = isLink(name) ? undefined : await readBeside(folder, name);
    const source = file ? createHash('sha256').update(file).digest('hex') : name;
    if (storedSource === source) return;
    if (!file && !fetchImages) return void outcome.linksNotFetched++;
    await save(file ?? (await readLink(name)), source);
  }

  let done = 0;
  for (const chunk of inChunks(pictures, AT_ONCE)) {
    await Promise.all(
      chunk.map((picture) =>
        copy(picture).catch((error: Error) => {
          const problems = isLink(picture.name) ? outcome.failedLinks : outcome.badFiles;
          problems.push(`${picture.place} "${picture.name}": ${error.message}`);
        }),
      ),
    );
    if (outcome.badFiles.length > 0) break;
    done += chunk.length;
    if (fetchImages && done % PROGRESS_EVERY === 0) onProgress?.(`${noun}s: ${done} of ${pictures.length}`);
  }
  return outcome;
}

/** The operator can mend a bad file. A dead link is only reported, and is tried again next time. */
export function refuseBadFiles({ badFiles }: PictureOutcome): void {
  if (badFiles.length > 0) throw new RefusalError('invalid', `Nothing was imported.\n${badFiles.join('\n')}`);
}

/** For a command's summary. */
export function pictureLines(noun: string, saved: number, outcome: PictureOutcome): string[] {
  const { linksNotFetched, failedLinks, badFiles } = outcome;
  return [
    saved > 0 && `${noun}s saved: ${saved}.`,
    linksNotFetched > 0 && `${noun} links not copied: ${linksNotFetched}. Add --fetch-images to copy them.`,
    ...[...failedLinks, ...badFiles].map((failure) => `${noun} not copied. ${failure}`),
    badFiles.length > 0 && `Copying stopped there. Mend the file and import again.`,
  ].filter((line) => line !== false);
}
