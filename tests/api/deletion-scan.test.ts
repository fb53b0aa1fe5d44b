import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { foreignKeysOf } from '@/server/db/erase-rows';
import { addCuttableEpisode } from '@/tests/support/cuttable-episode';
import { ACTIVITIES } from '@/tests/support/full-life';
import { useServer } from '@/tests/support/server';
import { makeClip } from '@/tests/support/video';

const server = useServer();

async function tablesHolding(traces: string[]): Promise<string[]> {
  const holding = [];
  for (const { name } of await server.db.introspection.getTables()) {
    const content = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(server.db)).rows);
    if (traces.some((trace) => content.includes(trace))) holding.push(name);
  }
  return holding;
}

async function entriesIn(folder: string): Promise<{ name: string; isFile: boolean }[]> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.map((entry) => ({
    name: relative(folder, join(entry.parentPath, entry.name)),
    isFile: entry.isFile(),
  }));
}

test('after deletion, no table, media file or database file holds anything of the user', async () => {
  // The magic link would be printed.
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const { DATA_DIR, MEDIA_DIR } = server.context.config;
  const episode = await addCuttableEpisode(server.context, await makeClip());
  const catalogueFiles = (await entriesIn(MEDIA_DIR)).map(({ name }) => name);
  const [user, friend] = [await server.signUpStaff(), await server.signUp()];
  const words = 'my own unmistakable words';
  for (const activity of ACTIVITIES) await activity({ server, user, friend, episode, words });
  await server.worker.settle();

  const keys = await foreignKeysOf(server.db);
  const referencing = new Set(keys.filter(({ parent }) => parent === 'users').map(({ table }) => table));
  const filled = await tablesHolding([user.id]);
  expect([...referencing]).toContain('progress');
  expect(
    [...referencing].filter((table) => !filled.includes(table)),
    'Add an activity that fills these to tests/support/full-life.ts',
  ).toEqual([]);

  const sessions = await server.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', user.id)
    .execute();
  const [friendsReel] = (await friend.get('/me/reels')).items;
  const personal = [user.email, user.username, words];
  await user.delete('/me');
  await expect.poll(() => tablesHolding([user.id, ...personal, ...sessions.map(({ id }) => id)])).toEqual([]);
  await expect
    .poll(async () =>
      (await entriesIn(MEDIA_DIR))
        .filter(({ name, isFile }) => (isFile ? !catalogueFiles.includes(name) : name.includes(user.id)))
        .filter(({ name }) => !name.includes(friendsReel.id)),
    )
    .toEqual([]);
  // SQLite's own files, free pages and log included.
  for (const name of (await readdir(DATA_DIR)).filter((one) => /^app\.sqlite(-wal)?$/.test(one))) {
    const bytes = await readFile(join(DATA_DIR, name));
    expect(
      personal.filter((trace) => bytes.includes(trace)),
      name,
    ).toEqual([]);
  }

  expect((await friend.get('/news')).items).toHaveLength(1);
  const kept = await friend.get(`/reels/${friendsReel.id}`);
  expect(kept).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect((await fetch(server.url + kept.videoUrl)).status).toBe(200);
  expect((await friend.get('/me/clans')).items).toContainEqual(
    expect.objectContaining({ name: 'Handed on', ownerId: friend.id, memberCount: 1 }),
  );
});
