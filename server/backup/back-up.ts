import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { sql } from 'kysely';
import type { ServerContext } from '@/server/context';
import { withSqliteFile } from '@/server/db/connect';
import { migrate } from '@/server/db/migrate';
import { isPostgres } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';
import { isMediaKey } from '@/server/storage/media-store';
import { RefusalError } from '@/types/refusal';
import { DATABASE_ENTRY, isArchive, MEDIA_ENTRIES, writeArchive, type ArchivedFile } from './archive';
import { copyTables, tablesInOrder } from './copy-tables';

/** Download packages are made again on demand, and a `.part` file is not finished. */
const LEFT_OUT = /^downloads\/|\.part$/;

/** One instant of the database as a SQLite file, without holding up a running server's writes. */
async function snapshot(db: Db, file: string): Promise<void> {
  if (!isPostgres(db)) return void (await sql`vacuum into ${file}`.execute(db));
  await withSqliteFile(file, async (copy) => {
    // Keys arrive in no order, so each row touches another page of every index.
    await sql`pragma cache_size = -256000`.execute(copy);
    await migrate(copy);
    const tables = await tablesInOrder(copy);
    const oneInstant = db.transaction().setIsolationLevel('repeatable read');
    await oneInstant.execute((trx) => copyTables(trx, copy, tables));
  });
}

async function mediaFilesIn(folder: string): Promise<ArchivedFile[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => {
    const path = join(entry.parentPath, entry.name);
    const key = relative(folder, path).replaceAll(sep, '/');
    return entry.isFile() && isMediaKey(key) && !LEFT_OUT.test(key)
      ? { name: MEDIA_ENTRIES + key, path }
      : [];
  });
}

/** Returns a line for the operator. The file appears whole or not at all. */
export async function backUp({ db, config }: ServerContext, file: string): Promise<string> {
  const target = resolve(file);
  if (!existsSync(dirname(target)))
    throw new RefusalError('not_found', `There is no folder ${dirname(target)}.`);
  if (existsSync(target) && !((await stat(target)).isFile() && (await isArchive(target)))) {
    throw new RefusalError('conflict', `${file} exists and is not a backup. Choose another name.`);
  }
  const workFolder = await mkdtemp(join(dirname(target), '.backup-'));
  try {
    const database = { name: DATABASE_ENTRY, path: join(workFolder, DATABASE_ENTRY) };
    // Files are written before the rows that name them, so a list made afterwards misses none.
    await snapshot(db, database.path);
    const media = (await mediaFilesIn(config.MEDIA_DIR)).filter(({ path }) => path !== target);
    const draft = join(workFolder, 'backup.tar');
    const written = await writeArchive(draft, [database, ...media]);
    await rename(draft, target);
    const megabytes = ((await stat(target)).size / 1e6).toFixed(1);
    return `Saved the database and ${written.length - 1} media files to ${file} (${megabytes} MB). It holds this server's secrets: keep it private.`;
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
}
