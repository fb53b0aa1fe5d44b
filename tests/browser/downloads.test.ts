import { execFile } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { DAY_MS } from '@/rules/time';
import { useBrowser } from '@/tests/support/browser';
import { addShow, LINES, prepareEpisode, publish } from '@/tests/support/downloads/episodes';
import { button, download, goOffline, play, pressControl, videoOf } from '@/tests/support/downloads/pages';
import { scratchDir } from '@/tests/support/scratch';
import { useServer } from '@/tests/support/server';

// A copy of the web build, which the last test updates.
const site = scratchDir();
const webDir = join(site, 'dist/web');
cpSync('dist/web', webDir, { recursive: true });
const server = useServer({ WEB_DIR: webDir });
const open = useBrowser(server);
let media;
beforeAll(async () => void (media = await prepareEpisode(server, { seconds: 300 })));

async function begin(episodeCount: number, preferences = {}) {
  const [titleId, user] = await Promise.all([addShow(server, [media], episodeCount), server.signUp()]);
  await user.patch('/me', { genres: ['Action', 'Comedy', 'Drama'], ...preferences });
  const { episodes } = await user.get(`/titles/${titleId}`);
  const page = await open({ user, path: `/title/${titleId}`, serviceWorkers: 'allow' });
  const saveAt = (number: number, positionSec: number) =>
    user.put(`/progress/${episodes[number - 1].id}`, { positionSec, updatedAt: new Date().toISOString() });
  return { titleId, user, episodes, page, saveAt };
}
const row = (number: number, rest = '') => new RegExp(`^Night Flight, episode ${number}, .*${rest}`);
const storedEpisodes = (page) =>
  page.evaluate(async () => (await caches.keys()).filter((name) => name.startsWith('download:')).length);
const seekToEnd = (page) => page.evaluate(() => void (document.querySelector('video').currentTime = 299));

test('offline, a dub plays with its cover, both subtitles, the next download and the mini-player', async () => {
  const { page, user, episodes } = await begin(3, { audio: 'dub', subtitleLang: 'en' });
  await download(page, 1);
  await download(page, 3);
  await goOffline(page);
  await page.goto('/downloads');
  await page
    .getByText(/^Dub · /)
    .first()
    .waitFor();
  await page.waitForFunction(() => document.querySelector('img[src^="blob:"]')?.naturalWidth === 60);

  await play(page, row(1));
  const played = await page.evaluate(async () => {
    const content = await (await fetch(document.querySelector('video').src)).arrayBuffer();
    return [...new Uint8Array(await crypto.subtle.digest('SHA-256', content))];
  });
  expect(Buffer.from(played).toString('hex')).toBe(
    (await user.get(`/episodes/${episodes[0].id}/download?audio=dub`)).sha256,
  );
  await page.getByText(LINES.en).waitFor();
  await pressControl(page, /^Subtitles/);
  await page.getByRole('radio', { name: /Spanish|Español/ }).click();
  await page.getByText(LINES.es).waitFor();

  await pressControl(page, 'Floating window');
  await page.getByLabel('Mini-player').waitFor();
  const { sec } = await videoOf(page);
  await expect.poll(async () => (await videoOf(page)).sec).toBeGreaterThan(sec);
  await seekToEnd(page);
  await play(page, /^Next episode$/);
  await expect.poll(() => page.getByLabel('Mini-player').innerText()).toMatch(/(Episode |E)3/);
  await button(page, row(1, '.*Watched')).waitFor();

  await page.context().setOffline(false);
  await expect.poll(async () => (await user.get(`/progress/${episodes[0].id}`)).completed).toBe(true);
  expect((await user.get('/me')).xp).toBe(10);
});

test('online, a download plays from its file; offline, only the allowed screens open', async () => {
  const { page, titleId } = await begin(1);
  await download(page, 1);
  const fetched = [];
  page
    .context()
    .on(
      'request',
      (request) => /media\/.*\.(m3u8|mp4|vtt)/.test(request.url()) && fetched.push(request.url()),
    );
  await play(page, /^Episode 1/);
  await page.getByText(LINES.en).waitFor();
  expect(fetched).toEqual([]);

  await goOffline(page);
  const closed = page.getByText('This needs a connection').filter({ visible: true });
  for (const path of ['/', '/browse', '/schedule', `/title/${titleId}`, '/settings']) {
    await page.goto(path);
    await closed.waitFor();
  }
  await button(page, 'Sign out').waitFor();
  for (const path of ['/library', '/downloads']) {
    await page.goto(path);
    await page.getByText('You are offline.').filter({ visible: true }).waitFor();
    expect(await closed.count()).toBe(0);
  }
});

test('batches show their size first and stop at 25; one, all watched or a title can be deleted', async () => {
  const { page, saveAt } = await begin(28);
  await saveAt(1, 300);
  await button(page, /^Episode 1, Watched/).waitFor();
  await button(page, 'Download next 3').click();
  await page.getByText(/^About \d.* [kM]B .* is free\.$/).waitFor();
  expect(await storedEpisodes(page)).toBe(0);
  await button(page, 'Download').click();
  await button(page, 'Downloaded: episode 4').waitFor({ state: 'attached' });

  await button(page, 'Download all unwatched').click();
  await page.getByText('Download 22 episodes?').waitFor();
  await page.getByText('so 2 will be left out').waitFor();
  await page.getByText(/^About /).waitFor();
  await button(page, 'Download').click();
  await button(page, 'Download episode 1').click();
  await button(page, 'Open Downloads').click();
  await page.getByText('25 of 25 downloads').waitFor();
  await expect.poll(() => page.getByText('Valid for 30 days').count(), { timeout: 60_000 }).toBe(25);

  await Promise.all([saveAt(2, 300), saveAt(3, 290), saveAt(4, 100)]);
  for (const [name, left] of [
    ['Delete all watched (2)', 23],
    ['Delete episode 5', 22],
    ['Delete all of Night Flight', 0],
  ]) {
    await button(page, name).click();
    await button(page, 'Delete').click();
    await expect.poll(() => storedEpisodes(page)).toBe(left);
  }
  await page.getByText('No downloads yet').waitFor();
});

test('"Keep the next episode ready" swaps a finished download, and fetches a new release', async () => {
  const { page, titleId, saveAt } = await begin(2);
  await download(page, 1);
  await page.goto('/settings');
  const setting = page.getByRole('switch', { name: 'Keep the next episode ready' });
  expect(await setting.isChecked()).toBe(false);
  await setting.click();
  await expect.poll(() => setting.isChecked()).toBe(true);
  await page.goto('/downloads');
  await play(page, row(1));
  await seekToEnd(page);
  await button(page, 'Start over').waitFor();
  await pressControl(page, 'Close player');
  await button(page, row(2, 'Valid')).waitFor();
  expect(await button(page, row(1)).count()).toBe(0);

  await saveAt(2, 300);
  await publish(server, titleId, media, [3]);
  await button(page, row(3, 'Valid')).waitFor();
  await expect.poll(() => storedEpisodes(page)).toBe(1);
});

test('a week offline warns, then expires without stopping the episode, and going online lifts it', async () => {
  const { page } = await begin(1);
  await download(page, 1);
  await goOffline(page);
  await page.goto('/downloads');
  await button(page, row(1, 'Valid for 30 days')).waitFor();
  await page.clock.install({ time: Date.now() + 6 * DAY_MS });
  await page.reload();
  await expect
    .poll(() => page.locator('#root').innerText())
    .toContain('1 download will expire within 48 hours');
  await play(page, row(1, 'Go online within 2[45] h'));
  await pressControl(page, 'Floating window');
  await page.clock.fastForward(2 * DAY_MS);
  await button(page, row(1, 'Go online once')).waitFor();
  const before = await videoOf(page);
  await expect.poll(async () => (await videoOf(page)).sec).toBeGreaterThan(before.sec + 1);
  expect((await videoOf(page)).src).toBe(before.src);
  await page.context().setOffline(false);
  await button(page, row(1, 'Valid for 30 days')).waitFor();
});

test('the service worker takes an update, which then opens offline with the downloads intact', async () => {
  const { page } = await begin(1);
  await download(page, 1);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const index = join(webDir, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('</head>', '<meta name="second-build"></head>'));
  await promisify(execFile)(process.execPath, [resolve('scripts/finish-web.mjs')], { cwd: site });

  const isUpdated = async () => (await page.locator('meta[name="second-build"]').count()) > 0;
  await page.reload();
  // The load that finds an update still shows the old build, and the next shows the new.
  const isInstalled = () =>
    page.evaluate(async () => (await (await fetch('/index.html')).text()).includes('second-build'));
  await expect.poll(isInstalled, { timeout: 60_000, interval: 250 }).toBe(true);
  await page.context().setOffline(true);
  await page.goto('/downloads');
  expect(await isUpdated()).toBe(true);
  await play(page, row(1));
});
