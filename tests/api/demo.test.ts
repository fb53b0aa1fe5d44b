import { readdirSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { DAY_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { addDemo } from '@/server/demo/add-demo';
import { addDemoOnce } from '@/server/demo/add-demo-once';
import { prepareMedia } from '@/server/media/ingest';
import { addTitle } from '../support/rows';
import { useServer } from '../support/server';
import { makeClip, tracksAt } from '../support/video';

// A short clip takes the place of the 24-minute video, which tests/system/demo.test.ts makes for real.
vi.mock('@/server/demo/demo-video', async (original) => ({
  ...(await original<object>()),
  async prepareDemoVideo(context: ServerContext) {
    const file = await makeClip(2);
    return prepareMedia(context, { file, dubFile: file, audio: 'sub' });
  },
}));

const server = useServer({ DEMO: '1' });
const titles = () => server.db.selectFrom('titles').selectAll().orderBy('externalId').execute();
const episodes = () =>
  server.db.selectFrom('episodes').selectAll().orderBy('titleId').orderBy('number').execute();
const filesIn = (key: string): string[] => readdirSync(server.context.media.pathOf(key));

it('offers airing and finished titles, dubbed and not, that search finds', async () => {
  const all = await titles();
  expect(all.filter((title) => title.externalId < 0 && title.coverKey)).toHaveLength(24);
  expect(new Set(all.map((title) => `${title.status} ${title.hasDub}`)).size).toBe(4);
  const { items } = await (await server.signUp()).get('/titles?q=slice');
  expect(items[0].genres).toContain('Slice of Life');
});

it('dates the episodes of an airing title weekly, up to the past week', async () => {
  const all = await episodes();
  for (const title of (await titles()).filter(({ status }) => status === 'airing')) {
    const [before, latest] = all.filter(({ titleId }) => titleId === title.id).slice(-2);
    expect(latest.releasedAt - before.releasedAt).toBe(7 * DAY_MS);
    expect(latest.releasedAt).toBeLessThan(Date.now());
    expect(latest.releasedAt).toBeGreaterThan(Date.now() - 8 * DAY_MS);
  }
});

it('has news, characters and trailers, each once however often it is added', async () => {
  await addDemo(server.context);
  const user = await server.signUp();
  const [title] = (await user.get('/titles?externalId=-1')).items;
  const [latest] = (await user.get('/news')).items;
  expect((await user.get(`/news/${latest.id}`)).titles).toEqual([title]);
  expect((await user.get(`/titles/${title.id}/characters`)).items).toHaveLength(3);
  const { trailerUrl } = await user.get(`/titles/${title.id}`);
  expect(await tracksAt(server.url + trailerUrl)).toMatchObject([
    { codec_name: 'h264', duration: '8.000000' },
  ]);
  expect(['news', 'portraits', 'trailers'].map((folder) => filesIn(folder).length)).toEqual([5, 33, 3]);
});

it('changes nothing when repeated, and finishes what an interrupted start left', async () => {
  const before = [await titles(), await episodes()];
  await addDemo(server.context);
  expect([await titles(), await episodes()]).toEqual(before);
  expect(filesIn('episodes')).toHaveLength(1);

  await server.db.deleteFrom('episodeMedia').where('number', '=', 12).execute();
  await server.db.deleteFrom('episodes').where('number', '=', 12).execute();
  await addDemo(server.context);
  expect(await episodes()).toHaveLength(before[1].length);
});

it('goes for good with one command, which leaves other titles alone', async () => {
  const kept = await addTitle(server.db);
  const user = await server.signUp();
  const [watched] = await episodes();
  await user.put(`/progress/${watched.id}`, { positionSec: 1, updatedAt: new Date().toISOString() });

  expect(await server.admin('remove-demo')).toMatchObject({
    exitCode: 0,
    stdout: 'Removed 24 demo titles.\n',
  });
  await addDemoOnce(server.context);
  expect(await titles()).toEqual([kept]);
  expect([...filesIn('episodes'), ...filesIn('covers')]).toEqual([]);
  expect(['news', 'portraits', 'trailers'].flatMap(filesIn)).toEqual([]);
  for (const path of ['/news', '/characters']) expect((await user.get(path)).items).toEqual([]);
  await expect.poll(async () => (await user.get('/titles?q=slice')).items).toEqual([]);
  expect((await server.admin('remove-demo')).exitCode).toBe(0);
});
