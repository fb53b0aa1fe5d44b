import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { photoBy } from '@/tests/support/avatars';
import { useBrowser } from '@/tests/support/browser';
import { startChat } from '@/tests/support/chats';
import { PASSWORD } from '@/tests/support/client';
import { button, field } from '@/tests/support/entry';
import { report, useServerWithPosts } from '@/tests/support/reportable-posts';
import { addTitle } from '@/tests/support/rows';
import { makeVideo } from '@/tests/support/video';

const { server, addPost } = useServerWithPosts();
const open = useBrowser(server);

test('staff hear a reported voice note, suspend its author, and lift the suspension', async () => {
  const [staff, author] = [await server.signUpStaff(), await server.signUp()];
  const theirs = await open({ user: author, path: '/staff/reports' });
  await theirs.getByText('Only staff can open this page').waitFor();
  const page = await open({ user: staff, path: '/settings' });
  await button(page, 'Report queue').click();
  await page.getByText('No open reports').waitFor();

  const voice = await readFile(await makeVideo('voice.m4a', '-f lavfi -i sine=d=2'));
  await report(staff, (await addPost(author, null, ['m4a', voice])).target);
  await button(page, 'Play the voice note').click();
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await button(page, 'Suspend').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await page.getByText('No open reports').waitFor();

  await button(theirs, 'Create an account').waitFor();
  await field(theirs, 'Email').fill(author.email);
  await field(theirs, 'Password').fill(PASSWORD);
  await button(theirs, 'Sign in').click();
  await theirs.getByText('This account is suspended for harassment.').waitFor();

  await button(page, 'Back').click();
  await button(page, 'Suspended users').click();
  await button(page, `Lift the suspension of ${author.username}`).click();
  await page.getByText('Nobody is suspended').waitFor();
  await button(theirs, 'Sign in').click();
  await theirs.getByRole('tab', { name: 'Browse' }).waitFor();
});

test('Settings saves a picture and chat alerts, and deleting the account clears every open device', async () => {
  const user = await server.signUp();
  const [page, other] = [await open({ user, path: '/settings' }), await open({ user })];
  const saved = () => user.get('/me');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Add a picture' }).click(),
  ]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await photoBy('Ansel') });
  await button(page, 'Remove picture').click();
  expect((await saved()).avatarUrl).not.toBeNull();
  await button(page, 'Remove').click();
  await page.getByRole('switch', { name: 'Chat alerts' }).click();
  await expect.poll(saved).toMatchObject({ avatarUrl: null, chatAlerts: false });

  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await page.getByText(`Type ${user.username} exactly.`).waitFor();
  await expect
    .poll(() => server.context.realtime.io.sockets.adapter.rooms.get(`user:${user.id}`)?.size)
    .toBe(2);
  await field(page, 'Your username').fill(user.username);
  await button(page, 'Delete').click();
  for (const device of [page, other]) {
    await button(device, 'Create an account').waitFor();
    await expect.poll(() => device.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  }
  expect((await user.call('GET', '/me')).status).toBe(401);
});

test('a slow server shows the saved library under a banner, which goes when it answers', async () => {
  const user = await server.signUp();
  const title = await addTitle(server.db, { name: 'Patient Garden' });
  await user.put(`/library/${title.id}`, { status: 'watching' });
  const page = await open({ user, path: '/library' });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(title.name);

  let answer = (): void => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/api/library*', (route) => held.then(() => route.continue()));
  await page.reload();
  const banner = page.getByText('The server is slow. Showing saved data.');
  await banner.waitFor();
  await page.getByText(title.name).first().waitFor();
  answer();
  await banner.waitFor({ state: 'hidden' });
});

test('a report needs a reason, and its note is never lost without a question', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const page = await open({ user: aki, path: `/chat/${chatId}` });
  await button(page, 'Chat options').click();
  await button(page, 'Report').click();
  const note = field(page, 'Note (optional)');
  await note.fill('x'.repeat(1001));
  await button(page, 'Send report').click();
  await page.getByText('Choose a reason.').waitFor();
  await page.getByText('Use at most 1000 characters.').waitFor();
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  expect(await note.inputValue()).toHaveLength(1001);

  await note.fill('Sells things');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await button(page, 'Send report').click();
  const filed = server.db.selectFrom('reports').select(['reason', 'note']).where('targetId', '=', ben.id);
  await expect.poll(() => filed.execute()).toEqual([{ reason: 'spam', note: 'Sells things' }]);
  await note.waitFor({ state: 'hidden' });
});
