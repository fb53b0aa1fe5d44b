import { execFileSync } from 'node:child_process';
import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '@/server/config';
import { openContext } from '@/server/context';
import { FEATURES } from '@/server/features';
import { runAdmin } from '../support/program';
import { scratchDir } from '../support/scratch';
import { freshSettings } from '../support/server';
import { SAMPLES } from '../support/stored-samples';

test.for(SAMPLES)('every row that $name stored is still there after the upgrade', async ({ backup }) => {
  const file = join(scratchDir(), 'server.tar');
  writeFileSync(file, backup());
  const unpacked = scratchDir();
  execFileSync('tar', ['-xf', file, '-C', unpacked]);
  renameSync(join(unpacked, 'anime-watching-social.sqlite'), join(unpacked, 'app.sqlite'));
  const old = new Database(join(unpacked, 'app.sqlite'));
  const tables = old
    .prepare("select name from sqlite_master where type = 'table' and name not like 'kysely%'")
    .pluck()
    .all();
  const stored = tables.map(
    (table) => [table, old.prepare(`select * from "${table}"`).all()] as [any, object[]],
  );
  old.close();
  expect(stored.filter(([, rows]) => rows.length > 0).length).toBeGreaterThan(6);

  // SQLite opens the data folder as it was left; PostgreSQL gets it through a restore.
  const settings = await freshSettings();
  if (settings.DATABASE_URL)
    expect(await runAdmin(settings, ['restore', file])).toMatchObject({ exitCode: 0 });
  else settings.DATA_DIR = unpacked;
  const context = await openContext(readConfig(settings), FEATURES);
  onTestFinished(() => context.close());
  for (const [table, rows] of stored) {
    const now = await context.db.selectFrom(table).selectAll().execute();
    expect(now, table).toEqual(expect.arrayContaining(rows.map((row) => expect.objectContaining(row))));
  }
});
