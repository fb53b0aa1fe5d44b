import type { Page } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import type { TestUser } from '@/tests/support/client';
import { makeFriends, newParty } from '@/tests/support/parties';
import { addPlayableTitle } from '@/tests/support/playable-title';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);
const SOURCES = '-f lavfi -i testsrc=s=160x90:r=1:d=480 -f lavfi -i sine=d=480:r=8000';
const SUBTITLES = '1\n00:00:00,000 --> 00:08:00,000\nA line for two\n';

let titleId: string;
let episodeId: string;
beforeAll(async () => {
  titleId = (await addPlayableTitle(server, SOURCES, SUBTITLES)).id;
  episodeId = (await server.db.selectFrom('episodes').select('id').executeTakeFirstOrThrow()).id;
});

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const video = (page: Page) =>
  page.locator('video').evaluate(({ currentTime, paused }: HTMLVideoElement) => ({ currentTime, paused }));
const playsPast = (page: Page, sec: number) =>
  expect.poll(async () => (await video(page)).currentTime).toBeGreaterThan(sec);

async function join(page: Page): Promise<void> {
  await button(page, 'Join Night Flight E1').click();
  await button(page, 'Play').waitFor();
}

async function bothJoin({ host, guest }: { host: TestUser; guest: TestUser }) {
  const pages = await Promise.all([
    open({ user: host, path: '/parties' }),
    open({ user: guest, path: '/parties' }),
  ]);
  await Promise.all(pages.map(join));
  await pages[0].getByText(`Watching with ${guest.username}`).waitFor();
  return pages;
}

test('acceptance check 11: the host pauses at 05:00, and the guest pauses within 2 s of it', async () => {
  const party = await newParty(server, { episodeId });
  const [hosting, visiting] = await bothJoin(party);
  await visiting.getByText(`${party.host.username} controls play, pause and seek`).waitFor();
  for (const control of [button(visiting, 'Play'), visiting.getByRole('slider')])
    expect(await control.isDisabled()).toBe(true);

  await hosting.getByRole('slider').fill('296');
  await button(hosting, 'Play').click();
  await hosting.evaluate(`new Promise((resolve) => {
    const timer = setInterval(() => {
      if (document.querySelector('video').currentTime < 300) return;
      clearInterval(timer);
      resolve(window.dispatchEvent(new KeyboardEvent('keydown', { key: 'k' })));
    }, 10);
  })`);
  await expect.poll(() => video(hosting)).toMatchObject({ paused: true });
  await expect
    .poll(async () => {
      const { paused, currentTime } = await video(visiting);
      return paused && Math.abs(currentTime - 300) <= 2;
    })
    .toBe(true);
  await expect
    .poll(async () => (await party.guest.get(`/progress/${episodeId}`)).positionSec)
    .toBeGreaterThan(297);

  // A guest who comes back is put where the party is, and one who is moved away is brought back.
  await button(visiting, 'Close player').click();
  await hosting.getByRole('slider').fill('100');
  await button(hosting, 'Play').click();
  await button(visiting, 'Join Night Flight E1').click();
  await playsPast(visiting, 101);
  await visiting.locator('video').evaluate((element: HTMLVideoElement) => (element.currentTime = 20));
  await playsPast(visiting, 101);
  expect(await video(hosting)).toMatchObject({ paused: false });

  await hosting.keyboard.press('k');
  await hosting.getByRole('slider').fill('440');
  await expect
    .poll(async () => [(await party.host.get('/me')).xp, (await party.guest.get('/me')).xp])
    .toEqual([15, 15]);
  await button(hosting, 'Play').click();
  await playsPast(visiting, 441);
  await hosting.close();
  await visiting.getByText(`Waiting for ${party.host.username}`).waitFor();
  await expect.poll(() => video(visiting)).toMatchObject({ paused: true });
});

test('live comments show over the video, are kept for a rejoin, and can be reported and removed', async () => {
  const party = await newParty(server, { episodeId });
  const [hosting, visiting] = await bothJoin(party);
  await hosting.getByRole('slider').fill('75');
  await playsPast(visiting, 74);
  await button(hosting, 'Comments').click();
  const box = hosting.getByRole('textbox', { name: 'Comment' });
  await box.fill('x'.repeat(201));
  await hosting.getByText('Use at most 200 characters').waitFor();
  await box.clear();
  // Space, K and L are also the player's keys.
  await box.pressSequentially('look up');
  await button(hosting, 'Send').click();
  const comment = visiting.getByText(`${party.host.username} 1:15 look up`).filter({ visible: true });
  await comment.waitFor();

  await visiting.reload();
  await join(visiting);
  await comment.waitFor();
  await button(visiting, 'Comments').click();
  await button(visiting, 'Report comment: look up').click();
  await visiting.getByRole('radio', { name: 'Spam' }).click();
  await button(visiting, 'Send report').click();
  const staff = await server.signUpStaff();
  await expect.poll(async () => (await staff.get('/staff/reports')).items).toHaveLength(1);
  await staff.post(`/staff/reports/${(await staff.get('/staff/reports')).items[0].id}`, { action: 'remove' });
  for (const page of [hosting, visiting]) await expect.poll(() => page.getByText('look up').count()).toBe(0);
  await button(visiting, `Report ${party.host.username}`).click();
  await visiting.getByText('Report this').waitFor();

  await party.guest.put(`/blocks/${party.host.id}`);
  await hosting.locator('video').waitFor({ state: 'detached' });
  await hosting.getByText('No parties planned').waitFor();
});

test('a party is scheduled from an episode, announced to a friend who was away, and cancelled by them', async () => {
  const [host, guest] = await Promise.all([server.signUp(), server.signUp()]);
  await makeFriends(host, guest);
  const hosting = await open({ user: host, path: `/title/${titleId}` });
  await button(hosting, 'Options for episode 1').click();
  await button(hosting, 'Watch with a friend').click();
  await button(hosting, 'Invite').click();
  await hosting.getByRole('alert').getByText('Choose a friend.').waitFor();
  await button(hosting, 'Choose a friend').click();
  await button(hosting, guest.username).click();
  const day = new Date(server.context.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  await hosting.getByLabel('Start time').fill(`${day}T20:30`);
  await button(hosting, 'Invite').click();
  await hosting.getByText('Join from 20:20').waitFor();

  const visiting = await open({ user: guest });
  await visiting.getByText(`Watch party with ${host.username}: Night Flight E1`).waitFor();
  await visiting.goto('/parties');
  await button(visiting, 'Cancel Night Flight E1').click();
  await button(visiting, 'Cancel party').click();
  await hosting.getByText('No parties planned').waitFor();
});
