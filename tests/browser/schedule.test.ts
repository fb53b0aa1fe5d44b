import { expect, test } from 'vitest';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { useBrowser } from '@/tests/support/browser';
import { follow, publishBare } from '@/tests/support/releases';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';
import { fakeTray } from '@/tests/support/tray';

const server = useServer();
const open = useBrowser(server);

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
  await expect.poll(async () => (await user.get('/library')).items).toMatchObject([{ notify: false }]);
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

test('carried to another zone, Today and the times move, in the device’s 12-hour style', async () => {
  server.setClock('2027-03-13T20:00Z');
  const title = await addTitle(server.db, { name: 'Harbour Lights' });
  const user = await server.signUpStaff();
  await follow(server.context, user, title);
  await user.put(`/staff/titles/${title.id}/releases`, { episode: 1, airsAt: '2027-03-14T01:00:00Z' });
  // Playwright's own zone cannot be changed once it is set.
  const page = await open({ user, timezoneId: undefined, locale: 'en-US' });
  const device = await page.context().newCDPSession(page);
  await device.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
  await page.clock.install({ time: server.context.now() });
  await page.goto('/schedule');
  await page.getByRole('radio', { name: /Today, Saturday 13 March/, checked: true }).waitFor();
  await page.getByRole('button', { name: /Harbour Lights, 8:00 PM · Ep 1 · Sub · Premiere/ }).waitFor();

  await device.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await page.clock.fastForward(15_000);
  await page.getByRole('radio', { name: /Today, Sunday 14 March/, checked: true }).waitFor();
  await page.getByRole('button', { name: /Harbour Lights, 10:00 AM/ }).waitFor();
});

test('staff set a slot from Settings, and an empty week suggests the title until its bell is rung', async () => {
  server.setClock('2027-06-07T12:00Z');
  const title = await addTitle(server.db, { name: 'Salt Road', status: 'hiatus' });
  await markCatalogueChanged(server.db);
  const [staff, user] = [await server.signUpStaff(), await server.signUp()];
  const viewer = await open({ user, path: '/schedule' });
  await viewer.getByText('Nothing this week').waitFor();

  const page = await open({ user: staff, path: '/settings' });
  await page.getByRole('button', { name: 'Slots and releases' }).click();
  await page.getByRole('button', { name: 'Choose a title' }).click();
  await page.getByRole('button', { name: /^Salt Road/ }).click();
  for (const name of ['Airing', 'Sat']) await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByLabel('Broadcast time').fill('30:00');
  await page.getByRole('button', { name: 'Save slot' }).click();
  await page.getByText('Use a time from 00:00 to 29:59.').waitFor();
  await page.getByLabel('Broadcast time').fill('25:30');
  await page.getByRole('button', { name: 'Save slot' }).click();
  await page.getByText(/Sat 12 Jun, 16:30 · Expected/).waitFor();

  await viewer.getByRole('heading', { name: 'Airing this week' }).waitFor();
  await viewer.getByRole('switch', { name: 'Alerts for Salt Road' }).click();
  await viewer.getByRole('radio', { name: 'Saturday 12 June, 1 listed' }).waitFor();
  expect((await user.get('/library')).items).toMatchObject([
    { titleId: title.id, status: 'planned', notify: true },
  ]);
});

test('the calendar link is copied and revoked, and Settings sends a test alert', async () => {
  server.setClock(Date.now());
  const page = await open({
    user: await server.signUp(),
    path: '/schedule',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  async function choose(option: string, notice: string) {
    await page.getByRole('button', { name: 'Add to your calendar' }).click();
    await page.getByRole('button', { name: option }).click();
    await page.getByText(notice).waitFor();
  }
  await choose('Copy subscription link', 'Copied.');
  const link = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect(link.origin).toBe(server.url);
  expect(await (await fetch(link)).text()).toContain('BEGIN:VCALENDAR');
  await choose('Revoke the link', 'no longer works');
  expect((await fetch(link)).status).toBe(404);

  const tray = await fakeTray(page, 'default');
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Send a test alert/ }).click();
  await expect.poll(tray.bodies).toEqual(['New episodes will be announced like this.']);
});
