import { cp } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { filesOf } from '@/server/reels/reel-files';
import { useBrowser } from '@/tests/support/browser';
import { addCuttableEpisode } from '@/tests/support/cuttable-episode';
import { button, field } from '@/tests/support/entry';
import { clipsOn, startReel } from '@/tests/support/reel-screen';
import { addReelRows, postReel, wholeFeed } from '@/tests/support/reels';
import { befriend } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';
import { makeClip } from '@/tests/support/video';

const server = useServer();
const open = useBrowser(server);
let episode: Awaited<ReturnType<typeof addCuttableEpisode>>;
beforeAll(async () => {
  episode = await addCuttableEpisode(server.context, await makeClip(70), { name: 'Night Flight' });
});
beforeEach(async () => void (await server.db.deleteFrom('reels').execute()));

const playingOn = async (page: Page): Promise<string[]> => (await clipsOn(page)).playing;
const episodeTimeOn = (page: Page): Promise<number> =>
  page.locator('video:not([src*="/reels/"])').evaluate((video: HTMLVideoElement) => video.currentTime);

it('creates a reel, sees it go live, plays, likes, comments on and shares it', async () => {
  const [author, friend] = [await server.signUp(), await server.signUp()];
  await befriend(server.db, author, friend);
  const page = await open({ user: author, path: '/reels', colorScheme: 'light' });
  await page.getByText('No reels yet').waitFor();
  await startReel(page, 'Night Flight');

  await field(page, 'Start').fill('0:20');
  await field(page, 'End').fill('0:22');
  await field(page, 'Caption').fill('x'.repeat(151));
  await button(page, 'Post reel').click();
  await page.getByText('Use at most 150 characters.').waitFor();
  await page.getByText('End 5 to 60 seconds after the start.').waitFor();
  await field(page, 'Caption').fill('The best bit');
  await field(page, 'End').fill('1:15');
  await page.getByText('The episode ends at 1:10.').waitFor();
  await field(page, 'End').fill('0:25');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Play preview').click();
  await expect.poll(() => episodeTimeOn(page)).toBeGreaterThan(20.2);
  await button(page, 'Post reel').click();
  await page.getByRole('button', { name: /^The best bit.*0:20–0:25, Live$/ }).waitFor();

  await button(page, 'Back').click();
  const [id] = await wholeFeed(author);
  await expect.poll(() => playingOn(page)).toEqual([id]);
  await page.getByRole('switch', { name: 'Like, 0' }).click();
  await page.getByRole('switch', { name: 'Like, 1', checked: true }).waitFor();

  await button(page, 'Comments, 0').click();
  for (const text of ['Oops', 'What a scene']) {
    await field(page, 'Add a comment').fill(text);
    await button(page, 'Send').click();
    await expect.poll(() => field(page, 'Add a comment').inputValue()).toBe('');
  }
  const commentOptions = page.getByRole('button', { name: /^Options for/ });
  await expect.poll(() => commentOptions.count()).toBe(2);
  await commentOptions.first().click();
  await button(page, 'Delete comment').click();
  await button(page, 'Delete').click();
  await expect.poll(() => commentOptions.count()).toBe(1);
  await button(page, 'Close').click();
  await button(page, 'Comments, 1').waitFor();

  await button(page, 'Share to chat').click();
  await button(page, friend.username).click();
  const chat = await friend.post('/chats', { userId: author.id });
  const friendPage = await open({ user: friend, path: `/chat/${chat.id}` });
  await friendPage.getByText('The best bit').waitFor();
  expect(await friend.get(`/reels/${id}`)).toMatchObject({ likeCount: 1, commentCount: 1 });

  await button(page, 'Reel options').click();
  await button(page, 'Delete reel').click();
  await button(page, 'Delete').click();
  await page.getByText('No reels yet').waitFor();
  await expect.poll(() => friendPage.getByText('The best bit').count()).toBe(0);
});

it('plays only the reel on screen, loads the next, and stops for another tab or the episode', async () => {
  const [author, viewer, staff] = [await server.signUp(), await server.signUp(), await server.signUpStaff()];
  const cut = await postReel(author, episode, { startSec: 30, endSec: 40, caption: 'The real one' });
  const { media } = server.context;
  for (const id of await addReelRows(server.db, episode, author.id, 24))
    await cp(media.pathOf(filesOf(cut).folder), media.pathOf(filesOf({ ...cut, id }).folder), {
      recursive: true,
    });
  await server.db
    .updateTable('reels')
    .set({ startSec: 30, endSec: 40, liveAt: Date.now() - 1000 })
    .execute();
  const order = await wholeFeed(viewer);
  const page = await open({ user: viewer, path: '/reels' });
  const showing = (index: number) => ({
    playing: [order[index]],
    loaded: order.slice(index, index + 2).sort(),
  });
  await expect.poll(() => clipsOn(page)).toEqual(showing(0));

  // Most of a page is enough: the list settles on the next reel.
  const { height } = (await page
    .getByRole('group', { name: /^Reel from/ })
    .first()
    .boundingBox())!;
  const shownReel = (index: number) =>
    page.getByRole('group').filter({ has: page.locator(`video[src*="${order[index]}"]`) });
  const topOf = async (index: number) => (await shownReel(index).boundingBox())!.y;
  const top = await topOf(0);
  await expect
    .poll(() =>
      shownReel(0)
        .locator('video')
        .evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(1.5);
  await page.mouse.move(150, 200);
  for (let index = 1; index <= 21; index += 1) {
    await page.mouse.wheel(0, height * 0.7);
    await expect.poll(() => clipsOn(page)).toEqual(showing(index));
    await expect.poll(() => topOf(index)).toBeCloseTo(top, 0);
  }
  const firstWatch = server.db
    .selectFrom('reelInteractions')
    .select('watchedPct')
    .where('reelId', '=', order[0]);
  await expect.poll(async () => (await firstWatch.executeTakeFirst())?.watchedPct ?? 0).toBeGreaterThan(0);

  await page.getByRole('tab', { name: 'Library' }).click();
  await expect.poll(() => playingOn(page)).toEqual([]);
  await page.getByRole('tab', { name: 'Reels' }).click();
  await expect.poll(() => playingOn(page)).toEqual([order[21]]);

  await shownReel(21).getByRole('button', { name: 'Watch episode' }).click();
  await expect.poll(() => episodeTimeOn(page)).toBeGreaterThanOrEqual(30);
  expect(await playingOn(page)).toEqual([]);
  await page.setViewportSize({ width: 844, height: 390 });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.keyboard.press('Escape');
  await page.getByRole('dialog', { name: 'Mini-player' }).waitFor();
  await shownReel(21).getByRole('button', { name: 'Play reel' }).click();
  await expect.poll(() => playingOn(page)).toEqual([order[21]]);

  await shownReel(21).getByRole('button', { name: 'Reel options' }).click();
  await button(page, 'Report reel').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  await expect.poll(async () => (await staff.get('/staff/reports')).items).toHaveLength(1);
  const [report] = (await staff.get('/staff/reports')).items;
  await staff.post(`/staff/reports/${report.id}`, { action: 'remove' });
  await expect.poll(() => clipsOn(page)).toEqual(showing(22));

  // Removing a reel that was already passed leaves the viewer on the same one.
  const pageOf22 = await shownReel(22).elementHandle();
  const earlier = await viewer.post('/reports', { targetType: 'reel', targetId: order[3], reason: 'spam' });
  await staff.post(`/staff/reports/${earlier.id}`, { action: 'remove' });
  await pageOf22!.waitForElementState('hidden');
  await expect.poll(() => clipsOn(page)).toEqual(showing(22));
  await expect.poll(() => topOf(22)).toBeCloseTo(top, 0);
});
