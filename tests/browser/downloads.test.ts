import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { addPlayableTitle } from '@/tests/support/playable-title';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);
const videoTime = (page) => page.evaluate(() => document.querySelector('video')?.currentTime ?? 0);

const SOURCES = '-f lavfi -i testsrc=s=320x180:r=1:d=400 -f lavfi -i sine=d=400:r=8000';
const SUBTITLES = '1\n00:00:00,000 --> 00:06:00,000\nA line on the plane\n';

test('check 4: a download plays after an offline reload, keeps its place, and hands it on', async () => {
  const [title, user] = await Promise.all([addPlayableTitle(server, SOURCES, SUBTITLES), server.signUp()]);
  const { id: episodeId } = (await user.get(`/titles/${title.id}`)).episodes[0];
  await user.put(`/progress/${episodeId}`, { positionSec: 100, updatedAt: new Date().toISOString() });
  const page = await open({ user, path: `/title/${title.id}`, serviceWorkers: 'allow' });
  await page.getByRole('button', { name: 'Download episode 1' }).click();
  await page.getByRole('button', { name: 'Downloaded: episode 1' }).click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  async function reloadAndPlay() {
    await page.goto('/downloads');
    await page.getByText('You are offline.').last().waitFor();
    await page.getByRole('button', { name: /^Night Flight, episode 1/ }).click();
    await page.getByText('A line on the plane').waitFor();
    await expect.poll(() => videoTime(page)).toBeGreaterThan(0);
    return videoTime(page);
  }
  expect(await reloadAndPlay()).toBeGreaterThanOrEqual(100);
  await expect.poll(() => videoTime(page)).toBeGreaterThan(106);
  expect(await reloadAndPlay()).toBeGreaterThanOrEqual(104);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await user.get(`/progress/${episodeId}`)).positionSec)
    .toBeGreaterThanOrEqual(104);
});
