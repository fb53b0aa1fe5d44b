import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import type { Publication } from '@/server/feature';
import { addFolder } from '@/server/folder-import/add-folder';
import { addTitle } from '../support/rows';
import { scratchDir } from '../support/scratch';
import { useServer } from '../support/server';
import { makeClip } from '../support/video';

const server = useServer();
let clip: string;
beforeAll(async () => void (clip = await makeClip(2)));

function folderOf(...videos: string[]): string {
  const folder = scratchDir();
  for (const name of videos) copyFileSync(clip, join(folder, name));
  return folder;
}
const episodesOf = (title: { id: string }) =>
  server.db.selectFrom('episodes').selectAll().where('titleId', '=', title.id).orderBy('number').execute();

it('adds matched videos with their subtitles, reports the rest, and adds nothing twice', async () => {
  const title = await addTitle(server.db, { name: 'Paper Moon' });
  const folder = folderOf(
    'Paper Moon - 01.mkv',
    'Paper Moon S01E02.mkv',
    'Paper Mood - 03.mkv',
    '._Paper Moon - 01.mkv',
  );
  writeFileSync(join(folder, 'Paper Moon - 01.en.srt'), '1\n00:00:00,000 --> 00:00:01,000\nHello\n');

  expect((await server.admin('add-folder', folder, '--dry-run')).stdout).toContain('Would add 2');
  expect(await episodesOf(title)).toEqual([]);

  const { exitCode, stdout } = await server.admin('add-folder', folder);
  expect(exitCode).toBe(0);
  expect(stdout).toContain('Not matched: Paper Mood - 03.mkv');
  const episodes = await episodesOf(title);
  expect(episodes.map(({ number }) => number)).toEqual([1, 2]);
  const playback = await (await server.signUp()).get(`/episodes/${episodes[0].id}`);
  expect(playback.subtitleTracks).toMatchObject([{ lang: 'en' }]);

  expect((await server.admin('add-folder', folder)).stdout).toContain(
    'Added 0; already there: 2; not matched: 1.',
  );
});

it("publishes a title's good episodes in one step, and fails naming a broken one", async () => {
  await addTitle(server.db, { name: 'Tin Star' });
  const folder = folderOf('Tin Star - 01.mkv', 'Tin Star - 03.mkv');
  writeFileSync(join(folder, 'Tin Star - 02.mkv'), 'not a video');
  const publications: Publication[] = [];
  const lines: string[] = [];
  const listener = {
    onPublished: async (_: unknown, __: unknown, one: Publication) => void publications.push(one),
  };

  const adding = addFolder({ ...server.context, features: [listener] }, folder, {
    print: (line) => lines.push(line),
  });
  await expect(adding).rejects.toThrow('1 of the videos failed');
  expect(lines.join('\n')).toContain('Failed: Tin Star - 02.mkv');
  expect(publications).toMatchObject([{ episodes: [{ number: 1 }, { number: 3 }] }]);
});

it('fails with a cause when the folder is missing or nothing matches', async () => {
  const missing = await server.admin('add-folder', join(scratchDir(), 'gone'));
  expect(missing).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no folder') });
  const unknown = await server.admin('add-folder', folderOf('Unheard Of - 01.mkv'));
  expect(unknown).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('matches a title') });
});
