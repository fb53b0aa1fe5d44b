import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { follow, publishBare } from '@/tests/support/releases';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);
const PATIENT = { timeout: 20_000 };

/** Headless Chromium has no notification tray to look in or click. */
async function fakeTray(page: Page, permission: string) {
  await page.addInitScript(`
    window.tray = [];
    window.Notification = class {
      static permission = '${permission}';
      constructor(title, options) { window.tray.push(Object.assign(this, { title }, options)); }
      close() {}
    };`);
}

test('a new episode of a library title raises a notification that opens Title Detail', async () => {
  const title = await addTitle(server.db, { name: 'Paper Lanterns' });
  const user = await server.signUp();
  await follow(server.context, user, title);
  const page = await open({ user });
  await fakeTray(page, 'granted');
  await page.goto('/alerts');
  await page.getByText('No alerts yet').waitFor();
  await expect.poll(() => server.db.selectFrom('pushTokens').selectAll().execute(), PATIENT).toHaveLength(1);
  await publishBare(server.context, title.id, [1, 2]);
  await expect
    .poll(() => page.evaluate('tray.map((one) => one.body)'), PATIENT)
    .toEqual(['Ep 1–2 · Sub is ready to watch.']);
  await page.getByRole('button', { name: /Paper Lanterns, Ep 1–2/ }).waitFor();
  await page.evaluate('tray[0].onclick()');
  await page.waitForURL(`**/title/${title.id}`);
});

test('the schedule shows local time, follows a delay and a release live, and hints at denied notifications', async () => {
  server.setClock('2027-01-08T12:00Z');
  const title = await addTitle(server.db, { name: 'Night Tram' });
  const user = await server.signUpStaff();
  await follow(server.context, user, title);
  await user.put(`/staff/titles/${title.id}/releases`, { episode: 7, airsAt: '2027-01-08T15:30:00Z' });
  const page = await open({ user, timezoneId: 'America/Argentina/Buenos_Aires' });
  await fakeTray(page, 'denied');
  await page.clock.install({ time: server.context.now() });
  await page.goto('/schedule');
  await page.getByRole('button', { name: /Night Tram, 12:30 · Ep 7 · Sub, In 3 h/ }).waitFor();
  await page.getByText('Notifications are off.').waitFor();

  await page.getByRole('button', { name: 'Edit release of Night Tram' }).click();
  await page.getByLabel('Date (YYYY-MM-DD)').fill('2027-01-15');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Delayed to Fri 15 Jan, 12:30').last().waitFor();

  await publishBare(server.context, title.id, [6]);
  await page.getByRole('button', { name: 'Play Night Tram' }).waitFor();
  await page.getByRole('switch', { name: 'Alerts for Night Tram' }).first().click();
  await expect
    .poll(async () => (await user.get('/library')).items, PATIENT)
    .toMatchObject([{ notify: false }]);
});

test('left open past midnight, Today moves', async () => {
  server.setClock('2027-01-10T23:50Z');
  const page = await open({ user: await server.signUp() });
  await page.clock.install({ time: server.context.now() });
  await page.goto('/schedule');
  await page.getByRole('radio', { name: /Today, Sunday 10 January/ }).waitFor();
  await page.getByText('Nothing this week').waitFor();
  server.advanceClock(660_000);
  await page.clock.fastForward(660_000);
  await page.getByRole('radio', { name: /Today, Monday 11 January/, checked: true }).waitFor();
});
