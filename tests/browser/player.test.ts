import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { DAY_MS } from '@/rules/time';
import { useBrowser } from '@/tests/support/browser';
import { useServer } from '@/tests/support/server';

const server = useServer({ DEMO: '1' });
const open = useBrowser(server);
const PATIENT = { timeout: 30_000 };
const DUBBED = -1;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const clock = (page: Page) => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
const playsPast = (page: Page, sec: number) => expect.poll(() => clock(page), PATIENT).toBeGreaterThan(sec);

async function watch(externalId: number, savedSec?: number) {
  const user = await server.signUp();
  const [title] = (await user.get(`/titles?externalId=${externalId}`)).items;
  const [episode] = (await user.get(`/titles/${title.id}`)).episodes;
  const save = (positionSec: number) =>
    user.put(`/progress/${episode.id}`, {
      positionSec,
      updatedAt: new Date(server.context.now()).toISOString(),
    });
  if (savedSec !== undefined) await save(savedSec);
  const page = await open({ user, path: `/watch/${episode.id}` });
  const saved = async () => (await user.get(`/progress/${episode.id}`)).positionSec;
  return { user, page, save, saved };
}

/** Paused, the controls stay on screen. */
async function pause(page: Page): Promise<void> {
  await page.keyboard.press('k');
  await button(page, 'Play').waitFor();
}

async function choose(page: Page, menu: string, option: string): Promise<void> {
  await button(page, new RegExp(`^${menu}: `)).click();
  await page.getByRole('radio', { name: option }).click();
  await button(page, new RegExp(`^${menu}: ${option}`)).waitFor();
  await page
    .getByRole('dialog', { name: 'Player', exact: true })
    .getByLabel('Loading')
    .waitFor({ state: 'hidden' });
}

test('changing quality, audio and subtitles keeps the position and is remembered', async () => {
  const { page, user } = await watch(DUBBED, 760);
  await playsPast(page, 760.5);
  await pause(page);
  const pausedAt = await clock(page);
  expect(pausedAt).toBeLessThan(790);
  const cues = page.getByTestId('cues-bottom');
  await expect.poll(() => cues.innerText(), PATIENT).not.toBe('');
  const inEnglish = await cues.innerText();

  await choose(page, 'Quality', '360p');
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.videoHeight), PATIENT)
    .toBe(360);
  await choose(page, 'Audio', 'Dub');
  await choose(page, 'Subtitles', 'Spanish');
  await expect.poll(async () => ['', inEnglish].includes(await cues.innerText()), PATIENT).toBe(false);
  expect(Math.abs((await clock(page)) - pausedAt)).toBeLessThan(1);
  await expect
    .poll(() => user.get('/me'), PATIENT)
    .toMatchObject({ audio: 'dub', quality: '360', subtitleLang: 'es' });
  await button(page, 'Play').click();
  await playsPast(page, pausedAt + 1);
});

test('the timeline seeks, and another device’s position is offered but never forced', async () => {
  const { page, save, saved } = await watch(DUBBED);
  await playsPast(page, 0.5);
  await pause(page);
  await page.getByRole('slider').click();
  await expect.poll(saved, PATIENT).toBeGreaterThan(650);
  await save(1000);
  await button(page, 'Jump to 16:40').waitFor();
  expect(await clock(page)).toBeLessThan(800);
  await button(page, 'Jump to 16:40').click();
  await expect.poll(() => clock(page), PATIENT).toBeCloseTo(1000, 0);
});

test('a finished episode offers Next, Resume and Start over', async () => {
  const { page } = await watch(DUBBED, 1380);
  await button(page, 'Start over').waitFor();
  await button(page, 'Resume 23:00').click();
  await playsPast(page, 1380.5);
  await button(page, 'Next: E2').click();
  await pause(page);
  await page.getByText('Episode 2').waitFor();
});

test('the mini-player keeps the same stream across tabs, and swiping it away saves', async () => {
  const { page, saved } = await watch(DUBBED, 300);
  await playsPast(page, 300.5);
  const source = await page.locator('video').getAttribute('src');
  await page.keyboard.press('i');
  await page.getByRole('tab', { name: 'Library' }).click();
  await playsPast(page, (await clock(page)) + 1);
  expect(await page.locator('video').getAttribute('src')).toBe(source);

  const leftAt = await clock(page);
  await button(page, /^Expand player/).hover();
  const strip = (await button(page, /^Expand player/).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(385, strip.y + 40, { steps: 10 });
  await page.mouse.up();
  await page.locator('video').waitFor({ state: 'detached' });
  await expect.poll(saved, PATIENT).toBeGreaterThanOrEqual(Math.floor(leftAt));
});

test('a URL that lapses mid-episode is renewed, and playback carries on', async () => {
  const { page } = await watch(DUBBED, 60);
  await playsPast(page, 60.5);
  await pause(page);
  server.advanceClock(DAY_MS);
  // Paused and buffered, only a far seek asks for more of the stream.
  await page.getByRole('slider').fill('1200');
  await page.keyboard.press('k');
  await playsPast(page, 1201);
});
