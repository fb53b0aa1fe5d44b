import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { beforeAll, expect, it, vi } from 'vitest';
import { cuesAt, parseCues } from '@/rules/cues';
import { readConfig } from '@/server/config';
import { openContext } from '@/server/context';
import { isDemoSettled } from '@/server/demo/add-demo-once';
import { spawnServer } from '../support/program';
import { scratchDir } from '../support/scratch';
import { useServer } from '../support/server';
import { tracksAt } from '../support/video';

const settings = { DATA_DIR: scratchDir(), DATABASE_URL: '', PORT: '0', DEMO: '1' };

// The built program makes the demo, in a second process, after a first start that is killed.
beforeAll(async () => {
  const killed = spawn(process.execPath, ['dist/server/main.mjs'], { env: { ...process.env, ...settings } });
  const hasCover = () => readdirSync(settings.DATA_DIR, { recursive: true }).join().includes('.webp');
  await vi.waitUntil(hasCover, { timeout: 60_000 }).finally(() => killed.kill('SIGKILL'));
  // Its output closes only once the second process, which shares it, has ended too.
  await once(killed, 'close');
  const context = await openContext(readConfig(settings), []);
  expect(await isDemoSettled(context)).toBe(false);
  await context.close();
  await (await spawnServer(settings)).stop();
});
const server = useServer({ ...settings, DEMO: '0' });

it('starts with a few reels of its own in the feed', async () => {
  const { items } = await (await server.signUp()).get('/reels');
  expect(items.map((reel: any) => reel.authorId)).toEqual([null, null, null, null]);
  const [picture] = await tracksAt(server.url + items[0].videoUrl);
  expect(picture).toMatchObject({ height: 720, duration: '12.000000' });
});

it('plays a 24-minute demo episode in every quality and both languages, with subtitles', async () => {
  const user = await server.signUp();
  const [title] = (await user.get('/titles?externalId=-1')).items;
  const [episode] = (await user.get(`/titles/${title.id}`)).episodes;
  expect(episode.durationSec).toBe(1440);

  const { streams, subtitleTracks } = await user.get(`/episodes/${episode.id}`);
  expect(streams).toHaveLength(10);
  const dub = streams.find((stream: any) => stream.audio === 'dub' && stream.quality === '1080');
  expect(await tracksAt(new URL(dub.url, server.url).href)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ height: 1080 }),
      expect.objectContaining({ codec_name: 'aac' }),
    ]),
  );

  expect(subtitleTracks.map((track: any) => track.lang)).toEqual(['en', 'es']);
  const cues = parseCues(await (await fetch(new URL(subtitleTracks[0].url, server.url))).text());
  expect(cuesAt(cues, 1382).map((cue) => cue.top)).toEqual([true, false]);
});

it('leaves no reel and no reel file after remove-demo', async () => {
  expect((await server.admin('remove-demo')).exitCode).toBe(0);
  expect((await (await server.signUp()).get('/reels')).items).toEqual([]);
  expect(readdirSync(server.context.media.pathOf('reels'))).toEqual([]);
});
