import { beforeAll, expect, test, vi } from 'vitest';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { useBrowser } from '@/tests/support/browser';
import { PASSWORD } from '@/tests/support/client';
import { button, field, finishOnboarding, poster } from '@/tests/support/entry';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);

beforeAll(async () => {
  await addTitle(server.db, { name: 'Quiet Harbour', genres: ['Slice of Life', 'Comedy'] });
  await addTitle(server.db, { name: 'Iron Comet', genres: ['Action', 'Drama'] });
  await markCatalogueChanged(server.db);
});

test('a genre narrows Browse, and an empty result offers the way out', async () => {
  const page = await open({ user: await server.signUp(), path: '/browse' });
  await poster(page, 'Quiet Harbour').waitFor();
  await page.getByRole('checkbox', { name: 'Action' }).click();
  await poster(page, 'Quiet Harbour').waitFor({ state: 'hidden' });
  await field(page, 'Search titles').fill('harbour');
  await button(page, 'Search all genres').click();
  await poster(page, 'Quiet Harbour').waitFor();
  expect(await poster(page, 'Iron Comet').count()).toBe(0);
});

test('sign-up shows the content notice, needs the age confirmed, and keeps what was typed', async () => {
  const taken = await server.signUp();
  const page = await open({ path: '/sign-up' });
  await page.getByText('includes violence, suggestive content and strong language').waitFor();
  await field(page, 'Email').fill('second@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Username').fill(taken.username);
  await field(page, 'Year of birth').fill('2001');
  await button(page, 'Sign up').click();
  await page.getByText('Confirm that you are 13 or over.').waitFor();
  await page.getByRole('checkbox', { name: 'I am 13 or over' }).click();
  await button(page, 'Sign up').click();
  await page
    .getByRole('alert')
    .filter({ hasText: /username/i })
    .waitFor();
  expect(await field(page, 'Email').inputValue()).toBe('second@example.com');
});

test('a magic link signs a new address up, and works only once', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const page = await open();
  await page.getByRole('radio', { name: 'Use a magic link' }).click();
  await field(page, 'Email').fill('linked@example.com');
  await button(page, 'Send me a link').click();
  await page.getByText('printed on its console').waitFor();
  const path = /\/magic\?token=\S+/.exec(printed.mock.calls.join('\n'))![0];
  printed.mockRestore();

  await page.goto(path);
  await field(page, 'Username').fill('linked');
  await field(page, 'Year of birth').fill('1999');
  await page.getByRole('checkbox', { name: 'I am 13 or over' }).click();
  await button(page, 'Sign up').click();
  await finishOnboarding(page);

  const second = await open({ path });
  await button(second, 'Back to Sign in').click();
  await expect.poll(() => new URL(second.url()).pathname).toBe('/sign-in');
});

test('a member signs in, changes settings, and signs out leaving nothing on the device', async () => {
  const user = await server.signUp();
  await user.patch('/me', { genres: ['Action', 'Comedy', 'Drama'] });
  const page = await open();
  await field(page, 'Email').fill(user.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await page
    .getByRole('alert')
    .filter({ hasText: /password/i })
    .waitFor();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await page.getByRole('tab', { name: 'Browse' }).waitFor();

  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('switch', { name: 'New-episode alerts' }).click();
  await expect.poll(() => user.get('/me')).toMatchObject({ theme: 'light', episodeAlerts: false });

  await button(page, 'Sign out').click();
  await page.getByText('offline copies of your library').waitFor();
  await button(page, 'Sign out').last().click();
  await button(page, 'Create an account').waitFor();
  const storedNames = () => page.evaluate(() => Object.keys(localStorage));
  await expect
    .poll(async () => (await storedNames()).filter((name) => /^account:|tokens/.test(name)))
    .toEqual([]);
});
