import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';
import { fakeTray } from '@/tests/support/tray';
import { makeVideo } from '@/tests/support/video';

const server = useServer();
const open = useBrowser(server);

test('acceptance check 6: a new episode of a library title raises a push that opens Title Detail', async () => {
  const video = await makeVideo('episode.mp4', '-f lavfi -i testsrc=s=160x90:r=1:d=4 -f lavfi -i sine=d=4');
  const title = await addTitle(server.db, { name: 'Paper Lanterns' });
  const user = await server.signUp();
  await user.put(`/library/${title.id}`, { status: 'watching', notify: true });
  const page = await open({ user });
  const tray = await fakeTray(page, 'granted');
  await page.goto('/alerts');
  await page.getByText('No alerts yet').waitFor();
  await expect.poll(() => server.db.selectFrom('pushTokens').selectAll().execute()).toHaveLength(1);

  const added = await server.admin('add-episode', video, '--title', `${title.externalId}`, '--number', '1');
  expect(added.exitCode, added.stderr).toBe(0);
  await expect.poll(tray.bodies).toEqual(['Ep 1 · Sub is ready to watch.']);
  await page.getByRole('button', { name: /Paper Lanterns, Ep 1/ }).waitFor();
  await tray.tapFirst();
  await page.waitForURL(`**/title/${title.id}`);
  await page.getByRole('button', { name: 'Play E1' }).waitFor();

  await page.goto('/schedule');
  await page.getByRole('button', { name: 'Download episode 1' }).click();
  await page.getByRole('button', { name: 'Downloaded: episode 1' }).waitFor();
  await page.getByRole('button', { name: 'Play Paper Lanterns' }).click();
  await page.locator('video').waitFor();
});
