import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import type { ServerContext } from '@/server/context';
import { sqliteFileOf, withSqliteFile } from '@/server/db/connect';
import { migrate } from '@/server/db/migrate';
import type { Db } from '@/server/db/schema';
import { writeFact } from '@/server/db/server-facts';
import { RefusalError } from '@/types/refusal';
import { DATABASE_ENTRY, MEDIA_ENTRIES, readArchive } from './archive';
import { copyPages } from './copy-pages';
import { copyTables, tablesInOrder } from './copy-tables';
import { RESTORE_FACT } from './watch-restores';

async function holdsData(db: Db): Promise<boolean> {
  const anyRowOf = (table: 'users' | 'titles'): Promise<unknown> =>
    db.selectFrom(table).select('id').limit(1).executeTakeFirst();
  return Boolean((await anyRowOf('users')) ?? (await anyRowOf('titles')));
}

/** Returns a line for the operator. Nothing changes until the whole backup has been checked. */
export async function restore(
  { db, config, media }: ServerContext,
  file: string,
  { force = false }: { force?: boolean },
): Promise<string> {
  if (!force && (await holdsData(db))) {
    throw new RefusalError(
      'conflict',
      'This database already holds accounts or titles. Add --force to replace them.',
    );
  }
  // On the media folder's disk, so that files are moved into place and not copied twice.
  const workFolder = await mkdtemp(join(config.MEDIA_DIR, '.restore-'));
  try {
    const mediaNames = (await readArchive(file, workFolder)).filter((name) => name !== DATABASE_ENTRY);
    const savedFile = join(workFolder, DATABASE_ENTRY);
    await withSqliteFile(savedFile, async (saved) => {
      await migrate(saved);
      await writeFact(saved, RESTORE_FACT, randomUUID());
      for (const name of mediaNames) {
        const path = media.pathOf(name.slice(MEDIA_ENTRIES.length));
        await mkdir(dirname(path), { recursive: true });
        await rename(join(workFolder, name), path);
      }
      if (!config.DATABASE_URL) return copyPages(savedFile, sqliteFileOf(config));
      await copyTables(saved, db, await tablesInOrder(saved));
      await sql`analyze`.execute(db);
    });
    return `Restored the database and ${mediaNames.length} media files from ${file}.`;
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
}
