import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { addShow, LINES, prepareEpisode } from '@/tests/support/downloads/episodes';
import { button, download, goOffline, play, pressControl, videoOf } from '@/tests/support/downloads/pages';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);
const ROW = /^Night Flight, episode 1/;

test('acceptance check 4: a download plays offline and keeps its place, which a second device then gets', async () => {
  const titleId = await addShow(server, [await prepareEpisode(server, { seconds: 900 })], 1);
  const user = await server.signUp();
  const progressPath = `/progress/${(await user.get(`/titles/${titleId}`)).episodes[0].id}`;
  await user.put(progressPath, { positionSec: 760, updatedAt: new Date().toISOString() });
  const page = await open({ user, path: `/title/${titleId}`, serviceWorkers: 'allow' });
  await download(page, 1);
  await button(page, 'Downloaded: episode 1').click();
  await button(page, /^Night Flight, episode 1, .*12:40 of 15:00/).waitFor();
  await goOffline(page);

  // A cold start, long after the token has expired.
  server.advanceClock(86_400_000);
  await page.goto('/');
  await page.getByText('You are offline.').first().waitFor();
  await button(page, 'Open Downloads').click();
  expect(await play(page, ROW)).toBeCloseTo(760, 0);
  await page.getByText(LINES.en).waitFor();
  await pressControl(page, 'Forward 10 seconds');
  await pressControl(page, 'Pause');
  await expect.poll(async () => (await videoOf(page)).sec).toBeGreaterThanOrEqual(770);
  const stoppedSec = (await videoOf(page)).sec;
  await pressControl(page, 'Close player');
  await button(page, /^Night Flight, episode 1, .*1(2:5\d|3:\d\d) of 15:00/).waitFor();

  await page.reload();
  expect(Math.abs((await play(page, ROW)) - stoppedSec)).toBeLessThan(2);
  await pressControl(page, 'Pause');
  const leftSec = (await videoOf(page)).sec;
  await pressControl(page, 'Close player');
  expect((await user.get(progressPath)).positionSec).toBe(760);

  await page.context().setOffline(false);
  await expect
    .poll(async () => Math.abs((await user.get(progressPath)).positionSec - leftSec))
    .toBeLessThan(2);
  const second = await open({ user, path: `/title/${titleId}` });
  await button(second, 'Download episode 1').waitFor();
  expect(Math.abs((await play(second, /^Resume/)) - leftSec)).toBeLessThan(2.5);
});
