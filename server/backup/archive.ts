import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, utimes } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Transform } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { extract, pack } from 'tar-stream';
import { isMediaKey } from '@/server/storage/media-store';
import { RefusalError } from '@/types/refusal';

// A backup is a plain tar file: the database, then the media, then a list that `sha256sum -c` reads.
export const DATABASE_ENTRY = 'anime-watching-social.sqlite';
export const MEDIA_ENTRIES = 'media/';
const CHECKSUMS_ENTRY = 'SHA256SUMS';
const BUFFER_BYTES = 1024 * 1024;

export interface ArchivedFile {
  name: string;
  path: string;
}

/** Passes bytes through, and then gives their line of the checksum list. */
function checksumTap(name: string): { tap: Transform; line(): string } {
  const hash = createHash('sha256');
  const tap = new Transform({
    transform: (chunk, _encoding, done) => done(null, (hash.update(chunk), chunk)),
  });
  return { tap, line: () => `${hash.digest('hex')}  ${name}\n` };
}

export async function isArchive(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { buffer } = await file.read(Buffer.alloc(DATABASE_ENTRY.length), 0, DATABASE_ENTRY.length, 0);
    return buffer.toString() === DATABASE_ENTRY;
  } finally {
    await file.close();
  }
}

/** Returns the names that it wrote. A file that a running server has removed meanwhile is left out. */
export async function writeArchive(path: string, files: ArchivedFile[]): Promise<string[]> {
  const archive = pack();
  const written: string[] = [];
  async function fill(): Promise<void> {
    let checksums = '';
    for (const { name, path: source } of files) {
      const file = await open(source).catch((error) =>
        error.code === 'ENOENT' ? undefined : Promise.reject(error),
      );
      if (!file) continue;
      const { size, mtime } = await file.stat();
      const { tap, line } = checksumTap(name);
      const content = file.createReadStream({ highWaterMark: BUFFER_BYTES });
      await pipeline(content, tap, archive.entry({ name, size, mtime, mode: 0o600 }));
      checksums += line();
      written.push(name);
    }
    archive.entry({ name: CHECKSUMS_ENTRY }, checksums);
    archive.finalize();
  }
  await Promise.all([pipeline(archive, createWriteStream(path, { mode: 0o600, flush: true })), fill()]);
  return written;
}

const isExpected = (name: string): boolean =>
  name === DATABASE_ENTRY || (name.startsWith(MEDIA_ENTRIES) && isMediaKey(name));

/** Unpacks into `folder` and returns the names, or refuses an archive that is not exactly as it was written. */
export async function readArchive(path: string, folder: string): Promise<string[]> {
  if (!(await isArchive(path)))
    throw new RefusalError('invalid', `${path} was not made by the backup command.`);
  const damaged = new RefusalError('invalid', `${path} is damaged or cut short. Nothing was changed.`);
  const archive = extract();
  const names: string[] = [];
  let found = '';
  let listed = '';
  async function unpack(): Promise<void> {
    for await (const entry of archive) {
      const { name, type, mtime = new Date() } = entry.header;
      if (name === CHECKSUMS_ENTRY) {
        for await (const chunk of entry) listed += chunk;
        continue;
      }
      if (type !== 'file' || !isExpected(name)) throw damaged;
      const target = join(folder, name);
      const { tap, line } = checksumTap(name);
      await mkdir(dirname(target), { recursive: true });
      await pipeline(entry, tap, createWriteStream(target, { flush: true }));
      await utimes(target, mtime, mtime);
      found += line();
      names.push(name);
    }
  }
  const content = createReadStream(path, { highWaterMark: BUFFER_BYTES });
  await Promise.all([pipeline(content, archive), unpack()]).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? error : damaged;
  });
  if (found !== listed) throw damaged;
  return names;
}
