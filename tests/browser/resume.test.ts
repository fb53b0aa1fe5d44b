import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { untilConnected } from '@/tests/support/chat-page';
import { button } from '@/tests/support/entry';
import { addEpisode, addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';
import { PATIENT, pauseAfter, useViewers, videoTime } from '@/tests/support/watching';

const server = useServer();
const open = useBrowser(server);
const newViewer = useViewers(server);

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
  await button(page, /E3 · 12:40 of/).waitFor();
  await page.goto('/');
  await button(page, `Dismiss ${title.name}`).click();
  await expect.poll(() => page.getByText('Continue Watching').count(), PATIENT).toBe(0);
});

test('Home follows saves without fetching its list for each, and brings a dismissed title back', async () => {
  const { user, title, save } = await newViewer();
  const page = await open({ user });
  const showsSave = async (seconds: number) => {
    await save(60 + seconds);
    await button(page, new RegExp(`E3 · 1:${seconds} of`)).waitFor();
  };
  await showsSave(10);
  await showsSave(11);
  await page.waitForLoadState('networkidle');
  const fetched: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/continue-watching') && fetched.push(request.url()),
  );
  for (let seconds = 12; seconds < 22; seconds++) await showsSave(seconds);
  // The socket's first connection may still refresh everything once.
  expect(fetched.length).toBeLessThan(3);

  await button(page, `Dismiss ${title.name}`).click();
  await page.getByText('Continue Watching').waitFor({ state: 'detached' });
  await showsSave(30);
});

test("a device's own playback changes Home's list, though the server sends it no event", async () => {
  const { user, title, episode, save } = await newViewer();
  await save(807);
  const page = await open({ user });
  await untilConnected(server, user);
  const saving = page.waitForRequest((request) => request.url().includes(`${episode.id}?socketId=`));
  await button(page, `Play ${title.name}, episode 3`).click();
  await saving;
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
