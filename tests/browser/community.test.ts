import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { useBrowser } from '@/tests/support/browser';
import { photoWithMetadata } from '@/tests/support/clans';
import { addEpisode, addTitle, befriend } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });
async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

test('a friend request arrives live; friends see each other online, chat, block and unblock', async () => {
  const [ann, ben] = await Promise.all([
    server.signUp({ username: 'Ann_asks_with_a_long' }),
    server.signUp({ username: 'BenAnswers' }),
  ]);
  const [asker, answerer] = await Promise.all([
    open({ user: ann, path: '/friends' }),
    open({ user: ben, path: '/friends', colorScheme: 'light' }),
  ]);
  await answerer.getByText('No friends yet').waitFor();
  await asker.getByLabel('Search by username').fill('bena');
  await press(asker, 'Add BenAnswers');
  await asker.getByText('Request sent').waitFor();
  await answerer.getByRole('radio', { name: 'Requests (1)' }).click();
  await press(answerer, `Accept ${ann.username}`);
  await button(asker, 'BenAnswers, Online').waitFor();
  await answerer.goto('about:blank');
  await press(asker, 'BenAnswers, Offline');
  await asker.waitForURL('**/chat/*');

  await press(asker, 'Back', 'Options for BenAnswers');
  await press(asker, 'Block');
  await asker.getByText('Block BenAnswers?').waitFor();
  await press(asker, 'Block');
  await asker.getByText('Nobody found').waitFor();
  await asker.goto('/blocked');
  await press(asker, 'Unblock BenAnswers');
  await asker.getByText('Nobody is blocked').waitFor();
});

test('a status carries the current episode to a friend’s strip, and goes when it is removed', async () => {
  const [ann, ben, staff] = await Promise.all([
    server.signUp({ username: 'Poster' }),
    server.signUp(),
    server.signUpStaff(),
  ]);
  await befriend(server.db, ann, ben);
  const episode = await addEpisode(server.db, (await addTitle(server.db, { name: 'Night Tram' })).id, {
    number: 7,
  });
  await ann.put(`/progress/${episode.id}`, { positionSec: 300, updatedAt: new Date().toISOString() });
  const [poster, reader] = await Promise.all([
    open({ user: ann, path: '/statuses' }),
    open({ user: ben, path: '/chats', colorScheme: 'light' }),
  ]);
  await poster.getByText('Posts with Night Tram · Ep 7').waitFor();
  const field = poster.getByLabel('Your status');
  await field.fill('x'.repeat(141));
  await press(poster, 'Post status');
  await poster.getByText('Use at most 140 characters').waitFor();
  expect(await field.inputValue()).toHaveLength(141);
  await field.fill('That ending!');
  await press(poster, 'Post status');
  await poster.getByText('Watching episode 7').waitFor();

  await press(
    reader,
    'Status: Poster, That ending!, Night Tram · Ep 7',
    'Options for Poster’s status',
    'Report',
  );
  await reader.getByRole('radio', { name: 'Spam' }).click();
  await press(reader, 'Send report');
  const queue = async () => (await staff.get('/staff/reports')).items;
  await expect.poll(queue).toHaveLength(1);
  await staff.post(`/staff/reports/${(await queue())[0].id}`, { action: 'remove' });
  await reader.getByText('No statuses right now').waitFor();
  await poster.getByText('This status was removed.').waitFor();
});

test('a clan is created, found and joined; a picture post arrives live; the owner manages it and passes it on', async () => {
  const [ann, ben] = await Promise.all([
    server.signUp({ username: 'Founder' }),
    server.signUp({ username: 'Joiner' }),
  ]);
  await addTitle(server.db, { name: 'Paper Lanterns' });
  await markCatalogueChanged(server.db);
  const [owner, joiner] = await Promise.all([
    open({ user: ann, path: '/clans' }),
    open({ user: ben, path: '/clans', colorScheme: 'light' }),
  ]);
  await press(owner, 'New clan');
  await owner.getByLabel('Name', { exact: true }).fill('Lamp Lighters');
  await press(owner, 'Create clan');
  await owner.getByRole('alert').getByText('Choose a title.').waitFor();
  await press(owner, 'Choose a title');
  await owner.getByRole('button', { name: /^Paper Lanterns/ }).click();
  await press(owner, 'Create clan');
  await owner.getByText('No posts yet').waitFor();

  await press(joiner, 'Discover clans');
  await joiner.getByLabel('Search clans').fill('lantern');
  await press(joiner, /^Lamp Lighters/);
  await press(joiner, 'Join clan');
  const [chooser] = await Promise.all([joiner.waitForEvent('filechooser'), press(joiner, 'Add a picture')]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await photoWithMetadata() });
  await button(joiner, 'Remove the picture').waitFor();
  await joiner.getByLabel('Write a post').fill('My lantern');
  await press(joiner, 'Post');
  await owner.getByText('My lantern').waitFor();
  const picture = owner.getByAltText('Picture from Joiner');
  await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(640);

  await press(owner, 'Options for Joiner’s post', 'Remove post', 'Remove');
  await joiner.getByText('This post was removed.').waitFor();
  await press(owner, 'Members', 'Options for Joiner', 'Remove from clan', 'Remove');
  await press(joiner, 'Join clan');
  await joiner.getByText('You were removed from this clan.').waitFor();
  await owner.getByRole('radio', { name: 'Removed' }).click();
  await press(owner, 'Let back Joiner');
  await owner.getByText('Nobody is kept out').waitFor();
  await press(joiner, 'Join clan', 'Members');
  await owner.getByRole('radio', { name: 'Members' }).click();
  await press(owner, 'Options for Joiner', 'Make moderator');
  await joiner.getByText('Moderator', { exact: true }).waitFor();
  await press(owner, 'Back', 'Leave clan', 'Leave');
  await shown(owner, 'You are in no clans').waitFor();
  await joiner.getByText('Founder').waitFor({ state: 'hidden' });
  await joiner.getByText('Owner', { exact: true }).waitFor();
});
