import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { DATABASE_ENTRY } from '@/server/backup/archive';
import { copyPages } from '@/server/backup/copy-pages';
import { sqliteFileOf } from '@/server/db/connect';
import { clientFor, signUp } from '../support/client';
import { addPlayableTitle } from '../support/playable-title';
import { runAdmin, spawnServer } from '../support/program';
import { scratchDir } from '../support/scratch';
import { freshSettings, startTestServer, useServer } from '../support/server';
import { tracksAt } from '../support/video';

const SOURCES = '-f lavfi -i testsrc=s=160x90:r=2:d=60 -f lavfi -i sine=d=60';

async function rowsOf(db) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    if (['jobs', 'serverFacts', 'progress'].includes(name)) continue;
    const all = await db.selectFrom(name).selectAll().execute();
    rows[name] = all.map((row) => JSON.stringify(Object.entries(row).sort())).sort();
  }
  return rows;
}

describe('backup and restore', () => {
  const source = useServer();
  let file, viewer, episode, rowsAtBackup, acknowledgedBefore;

  beforeAll(async () => {
    file = join(scratchDir(), 'nightly.tar');
    viewer = await source.signUp();
    const title = await addPlayableTitle(source, SOURCES, '1\n00:00:01,000 --> 00:00:02,000\nこんにちは\n');
    [episode] = (await viewer.get(`/titles/${title.id}`)).episodes;
    const save = (positionSec) =>
      viewer.put(`/progress/${episode.id}`, { positionSec, updatedAt: new Date().toISOString() });
    acknowledgedBefore = (await save(12)).positionSec;
    await source.worker.settle();
    rowsAtBackup = await rowsOf(source.db);

    let backup;
    void source.admin('backup', file).then((result) => (backup = result));
    while (!backup) await save(12);
    expect(backup.stdout, backup.stderr).toMatch(/Saved the database and [1-9]\d* media files/);
  });

  async function expectWholeIn(settings, backupFile = file) {
    const restored = await runAdmin(settings, ['restore', backupFile]);
    expect(restored.exitCode, restored.stderr).toBe(0);
    const server = await startTestServer(settings);
    onTestFinished(() => server.close());
    const rows = await rowsOf(server.db);
    for (const table of ['users', 'sessions', 'titles', 'episodes', 'episodeMedia', 'libraryEntries'])
      expect(rows[table], table).toEqual(rowsAtBackup[table]);
    expect(Object.values(rows).map((all: any) => all.length)).toEqual(
      Object.keys(rows).map((table) => rowsAtBackup[table].length),
    );
    // The old token works only if the secret came along.
    const again = clientFor(server.url, viewer.accessToken);
    expect((await again.get(`/progress/${episode.id}`)).positionSec).toBe(acknowledgedBefore);
    const { streams, subtitleTracks } = await again.get(`/episodes/${episode.id}`);
    expect(await tracksAt(server.url + streams[0].url)).not.toEqual([]);
    expect(await (await fetch(server.url + subtitleTracks[0].url)).text()).toContain('こんにちは');
    return server;
  }

  it('takes a backup while serving, which restores into SQLite, and from there into this database', async () => {
    const onSqlite = await expectWholeIn({ ...(await freshSettings()), DATABASE_URL: '' });
    const grown = join(scratchDir(), 'grown.tar');
    expect((await onSqlite.admin('backup', grown)).exitCode).toBe(0);
    const server = await expectWholeIn(await freshSettings(), grown);
    expect((await server.signUp()).id).toBeTruthy();
  });

  it('writes a tar file that the usual tools read and check', () => {
    const folder = scratchDir();
    execFileSync('tar', ['-xf', file, '-C', folder]);
    expect(execFileSync('sha256sum', ['-c', 'SHA256SUMS'], { cwd: folder }).toString()).toContain(
      '.sqlite: OK',
    );
  });

  it('overwrites data only when told to, and a running server then follows by itself', async () => {
    const settings = await freshSettings();
    const running = await spawnServer(settings);
    onTestFinished(() => running.stop());
    const local = await signUp(running.url);

    const refused = await runAdmin(settings, ['restore', file]);
    expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--force') });
    expect((await local.get('/me')).id).toBe(local.id);

    expect((await runAdmin(settings, ['restore', file, '--force'])).exitCode).toBe(0);
    await expect
      .poll(() => clientFor(running.url, viewer.accessToken).get('/me'))
      .toMatchObject({ id: viewer.id });
    expect((await local.call('GET', '/me')).status).toBe(401);
  });

  it('waits for a write that holds the SQLite database, and then restores', async () => {
    const settings = { ...(await freshSettings()), DATABASE_URL: '' };
    const target = await startTestServer(settings);
    onTestFinished(() => target.close());
    const saved = scratchDir();
    execFileSync('tar', ['-xf', file, '-C', saved]);
    let copying;
    await target.db.transaction().execute(async () => {
      copying = copyPages(join(saved, DATABASE_ENTRY), sqliteFileOf(target.context.config));
      expect(await Promise.race([copying, pause(200, 'waiting')])).toBe('waiting');
    });
    await copying;
    expect((await rowsOf(target.db))['users']).toEqual(rowsAtBackup.users);
  });

  it('refuses a cut, altered or foreign file and changes nothing', async () => {
    const bytes = readFileSync(file);
    const altered = Buffer.from(bytes);
    altered[2000] ^= 1;
    const settings = await freshSettings();
    for (const [content, cause] of [
      [bytes.subarray(0, bytes.length >> 1), 'damaged'],
      [altered, 'damaged'],
      ['not a backup', 'was not made by the backup command'],
    ]) {
      const bad = join(scratchDir(), 'bad.tar');
      writeFileSync(bad, content);
      expect(await runAdmin(settings, ['restore', bad])).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining(cause as string),
      });
    }
    expect(readdirSync(join(settings.DATA_DIR, 'media'))).toEqual([]);
  });

  it('replaces an earlier backup, and no other file', async () => {
    const notes = join(scratchDir(), 'notes.txt');
    writeFileSync(notes, 'mine');
    expect((await source.admin('backup', notes)).stderr).toContain('is not a backup');
    expect(readFileSync(notes, 'utf8')).toBe('mine');
    expect((await source.admin('backup', file)).exitCode).toBe(0);
  });
});

it('refuses a database from a newer version, and leaves it as it is', async () => {
  const newer = await startTestServer();
  onTestFinished(() => newer.close());
  await newer.signUp();
  await newer.worker.stop();
  await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(newer.db);
  const before = await rowsOf(newer.db);
  for (const command of [[], ['remove-demo']]) {
    expect(await runAdmin(newer.settings, command)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('written by a newer version'),
    });
  }
  expect(await rowsOf(newer.db)).toEqual(before);
});
