import { expect, test } from 'vitest';
import { DAY_MS } from '@/rules/time';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { useBrowser } from '@/tests/support/browser';
import { PASSWORD } from '@/tests/support/client';
import { button, field, finishOnboarding, poster, signUpOnScreen } from '@/tests/support/entry';
import { addEpisode, addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';
import { LENGTH_SEC, PATIENT, pauseAfter, useViewers } from '@/tests/support/watching';

const server = useServer();
const open = useBrowser(server);
const newViewer = useViewers(server);

test('acceptance check 1: a title added to Plan to watch is in that segment, offline too', async () => {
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

test('acceptance check 2: episode 3 stopped at 12:40 on one device starts at 12:40 on another', async () => {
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

test('acceptance check 3: a title with no dub has the dub option disabled, and the preference stays', async () => {
  const { user, title, episode } = await newViewer();
  expect(title.hasDub).toBe(false);
  await user.patch('/me', { audio: 'dub' });
  const page = await open({ user, path: `/watch/${episode.id}` });
  await pauseAfter(page, 0.5);
  await page.getByText('Playing subbed').waitFor();
  await button(page, 'Audio: Sub').click();
  expect(await page.getByRole('radio', { name: 'Dub' }).isDisabled()).toBe(true);
  expect(await page.getByRole('radio', { name: 'Sub' }).isChecked()).toBe(true);
  expect((await user.get('/me')).audio).toBe('dub');
});

test('acceptance check 5: completing an episode takes a streak of 4 to 5, and adds 10 XP', async () => {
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

test('acceptance check 12: a newcomer signs up, picks genres and a theme, and "slice" finds matching titles', async () => {
  const { id } = await addTitle(server.db, {
    name: 'Quiet Harbour',
    genres: ['Slice of Life', 'Comedy'],
    synopsis: 'Two sisters reopen a ferry.',
  });
  await addEpisode(server.db, id, { name: 'First Crossing' });
  await addTitle(server.db, { name: 'Iron Comet', genres: ['Action', 'Drama'] });
  await markCatalogueChanged(server.db);
  const page = await open();
  await signUpOnScreen(page, 'mika');
  await finishOnboarding(page, 'Light');
  const { user } = await server.anonymous.post('/auth/login', {
    email: 'mika@example.com',
    password: PASSWORD,
  });
  expect(user).toMatchObject({ theme: 'light', genres: ['Action', 'Comedy', 'Drama'] });

  await page.getByRole('tab', { name: 'Browse' }).click();
  await poster(page, 'Iron Comet').waitFor();
  await field(page, 'Search titles').fill('slice');
  await poster(page, 'Iron Comet').waitFor({ state: 'hidden' });
  await poster(page, 'Quiet Harbour').click();
  await page.getByText('Two sisters reopen a ferry.').waitFor();
  await page.getByText('First Crossing').waitFor();
});
