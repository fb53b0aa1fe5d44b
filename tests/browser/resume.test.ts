import type { Page } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { DAY_MS, toInstant } from '@/rules/time';
import { prepareMedia } from '@/server/media/ingest';
import { publishEpisodes } from '@/server/media/publish';
import { useBrowser } from '@/tests/support/browser';
import { addEpisode, addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';
import { makeVideo } from '@/tests/support/video';

const server = useServer();
const open = useBrowser(server);
const PATIENT = { timeout: 30_000 };

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const videoTime = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

/** Complete from 810 s. */
const LENGTH_SEC = 900;
let titleId: string;

beforeAll(async () => {
  const file = await makeVideo(
    'episode.mkv',
    `-f lavfi -i color=s=160x90:r=1 -f lavfi -i anullsrc=r=8000:cl=mono -t ${LENGTH_SEC} -preset ultrafast -c:v libx264 -c:a flac`,
  );
  const media = await prepareMedia(server.context, { file, audio: 'sub', preset: 'ultrafast' });
  titleId = (await addTitle(server.db)).id;
  await publishEpisodes(
    server.context,
    titleId,
    [1, 2, 3].map((number) => ({ number, media })),
  );
}, 180_000);

async function newViewer() {
  const user = await server.signUp({ timezone: 'UTC' });
  const title = await user.get(`/titles/${titleId}`);
  const episode = title.episodes[2];
  const save = (positionSec: number, at = server.context.now(), episodeId = episode.id) =>
    user.put(`/progress/${episodeId}`, { positionSec, updatedAt: toInstant(at) });
  const saved = async () => (await user.get(`/progress/${episode.id}`)).positionSec;
  return { user, title, episode, save, saved };
}

async function pauseAfter(page: Page, sec: number): Promise<void> {
  await expect.poll(() => videoTime(page), PATIENT).toBeGreaterThan(sec);
  await page.keyboard.press('k');
  await button(page, 'Play').waitFor();
}

test('acceptance 1: a title added to Plan to watch is in that segment, offline too', async () => {
  const { user, title } = await newViewer();
  const page = await open({ user, path: `/title/${title.id}` });
  await button(page, 'Add to library').click();
  await page.getByRole('radio', { name: 'Plan to watch' }).click();
  await button(page, 'Library status: Plan to watch').waitFor();
  await page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('planned'),
    `account:${user.id}:queries`,
  );

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/library');
  await page.getByText('Nothing on the go').waitFor();
  await page.getByLabel('Plan to watch', { exact: true }).click();
  expect(await page.getByRole('link', { name: title.name }).innerText()).toContain(title.name);
});

test('acceptance 2: episode 3 stopped at 12:40 on one device starts at 12:40 on another', async () => {
  const { user, title, episode, saved } = await newViewer();
  const second = await open({ user });
  const first = await open({ user, path: `/watch/${episode.id}` });
  await pauseAfter(first, 0.5);
  await first.locator('video').evaluate((video: HTMLVideoElement) => void (video.currentTime = 760));
  await expect.poll(saved, PATIENT).toBe(760);
  await first.close();

  await second.getByText('E3 · 12:40').waitFor();
  await second.evaluate(
    `document.addEventListener('playing', (event) => (window.startedAt ??= event.target.currentTime), true)`,
  );
  await button(second, `Play ${title.name}, episode 3`).click();
  await second.waitForFunction('window.startedAt !== undefined');
  const startedAt = await second.evaluate<number>('window.startedAt');
  expect(startedAt).toBeGreaterThanOrEqual(760);
  expect(startedAt).toBeLessThan(763);
});

test('acceptance 5: completing an episode takes a streak of 4 to 5, and adds 10 XP', async () => {
  const { user, title, episode, save } = await newViewer();
  for (const daysAgo of [4, 3, 2, 1])
    await save(LENGTH_SEC, Date.now() - daysAgo * DAY_MS, title.episodes[0].id);
  await save(807);
  const page = await open({ user, path: '/library' });
  await page.getByText('4-day streak').waitFor();
  await page.getByText('10 XP', { exact: true }).waitFor();
  await open({ user, path: `/watch/${episode.id}` });
  await page.getByText('5-day streak').waitFor();
  expect(await page.getByText('20 XP', { exact: true }).count()).toBe(1);
});

test('a position that could not be sent outlives the tab, and leaves at the next launch', async () => {
  const { user, episode, save, saved } = await newViewer();
  await save(300);
  const page = await open({ user });
  await page
    .context()
    .route('**/api/progress/*', (route) =>
      route.request().method() === 'PUT' ? route.abort() : route.continue(),
    );
  await page.goto(`/watch/${episode.id}`);
  await pauseAfter(page, 304);
  const leftAt = await videoTime(page);
  await page.goto('about:blank');
  await page.context().unroute('**/api/progress/*');
  await page.goto('/');
  await expect.poll(saved, PATIENT).toBeGreaterThanOrEqual(Math.floor(leftAt) - 2);
});

test('Title Detail follows another device, marks episodes, and Home dismisses a row', async () => {
  const { user, title, save } = await newViewer();
  const page = await open({ user, path: `/title/${title.id}` });
  await button(page, 'Play E1').waitFor();
  await save(760);
  await button(page, 'Resume E3 · 12:40').waitFor();
  await button(page, 'Options for episode 1').click();
  await button(page, 'Mark watched').click();
  await button(page, 'Play E2').waitFor();

  await page.goto('/history');
  await page.getByText('E3 · 12:40').waitFor();
  await page.goto('/');
  await button(page, `Dismiss ${title.name}`).click();
  await expect.poll(() => page.getByText('Continue Watching').count(), PATIENT).toBe(0);
});

test("a server that does not answer leaves the device's own position to start from", async () => {
  const { user, episode, save } = await newViewer();
  await save(300);
  const page = await open({ user, path: `/watch/${episode.id}` });
  await pauseAfter(page, 300.5);
  await page.route(`**/api/progress/${episode.id}`, () => undefined);
  await page.goto(`/watch/${episode.id}`);
  await expect.poll(() => videoTime(page), PATIENT).toBeGreaterThan(0);
  expect(await videoTime(page)).toBeGreaterThanOrEqual(300);
});

test('a device that was disconnected catches up on what it missed', async () => {
  const { user, title, save } = await newViewer();
  await save(100);
  const page = await open({ user, path: `/title/${title.id}` });
  await page.getByText('Resume E3 · 1:40').waitFor();
  await page.context().setOffline(true);
  server.context.realtime.io.sockets.sockets.forEach((socket) => socket.conn.close());
  await save(760);
  await page.context().setOffline(false);
  await expect.poll(() => page.getByText('Resume E3 · 12:40').isVisible(), PATIENT).toBe(true);
});

test('a title of 1,200 episodes draws only the rows in view', async () => {
  const title = await addTitle(server.db);
  await server.db.transaction().execute(async (trx) => {
    for (let number = 1; number <= 1200; number++) await addEpisode(trx, title.id, { number });
  });
  const page = await open({ user: await server.signUp(), path: `/title/${title.id}` });
  await button(page, 'Options for episode 1').waitFor();
  expect(await button(page, /^Options for episode/).count()).toBeLessThan(40);
});

test('leaving before the resume seek has landed writes nothing', async () => {
  const { user, title, episode, save } = await newViewer();
  const before = await save(760);
  const page = await open({ user, path: `/title/${title.id}` });
  await page.route('**/api/media/**/*.mp4', () => undefined);
  const stalled = page.waitForRequest('**/api/media/**/*.mp4');
  await button(page, /^Resume/).click();
  await stalled;
  await button(page, /^Close/).click();
  await page.locator('video').waitFor({ state: 'detached' });
  await page.reload({ waitUntil: 'networkidle' });
  await page.getByText('Resume E3 · 12:40').waitFor();
  expect(await user.get(`/progress/${episode.id}`)).toEqual(before);
});
