import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { bubblesOf, button, chooseFromMenu, PATIENT, write } from '@/tests/support/chat-page';
import { numbered, sayAll, startChat } from '@/tests/support/chats';
import { addEpisode, addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);

async function pressMicrophone(page: Page) {
  await button(page, 'Hold to record a voice note').hover();
  await page.mouse.down();
}

async function record(page: Page) {
  await pressMicrophone(page);
  await page.getByText(/Recording 0:(0[2-9]|[1-5])/).waitFor();
  await page.mouse.up();
}

/** Cuts the page off from the API and the socket, while the app's own files still load. */
async function controlLink(page: Page) {
  let isUp = true;
  const sockets: { close(): Promise<void> }[] = [];
  await page.route('**/api/**', (route) => (isUp ? route.fallback() : route.abort()));
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isUp ? void sockets.push(socket, socket.connectToServer()) : socket.close(),
  );
  return async (up: boolean) => {
    isUp = up;
    if (!up) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}

test('a voice note recorded in one profile plays in the other, which cannot record without the microphone', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const path = `/chat/${chatId}`;
  const [akis, bens] = await Promise.all([
    open({ user: aki, path, permissions: ['microphone'] }),
    open({ user: ben, path, permissions: [] }),
  ]);
  await record(akis);
  await button(bens, /^Play voice note/).waitFor();
  await bens.evaluate(`{
    const play = Audio.prototype.play;
    Audio.prototype.play = function () {
      this.addEventListener('timeupdate', () => (window.playedSec = Math.max(window.playedSec ?? 0, this.currentTime)));
      return play.call(this);
    };
  }`);
  await button(bens, /^Play voice note/).click();
  await expect.poll(() => bens.evaluate('window.playedSec ?? 0'), PATIENT).toBeGreaterThan(0);
  await button(bens, /^Play voice note/).waitFor();

  await pressMicrophone(bens);
  await bens.getByText('Enable microphone in settings').waitFor();
});

test('offline, a chat opens from the device; what is sent survives a reload and arrives once, in order', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await sayAll(ben, chatId, ['Earlier']);
  const page = await open({ user: aki, path: '/api/health', permissions: ['microphone'] });
  const setLink = await controlLink(page);
  await page.goto(`/chat/${chatId}`);
  const kept = (name: string) =>
    page.evaluate((key) => localStorage.getItem(key) ?? '', `account:${aki.id}:${name}`);
  await expect.poll(() => kept('queries'), PATIENT).toContain('Earlier');
  await expect.poll(() => kept(`chat-messages:${chatId}`), PATIENT).toContain('Earlier');

  await setLink(false);
  await page.getByText('You are offline.').last().waitFor();
  await write(page, 'One');
  await record(page);
  await button(page, /^You: Voice note/).waitFor();
  await write(page, 'Two');
  await sayAll(ben, chatId, ['Meanwhile']);

  await page.goto('/chats');
  await button(page, /Earlier$/).click();
  await expect
    .poll(() => bubblesOf(page), PATIENT)
    .toEqual(['Earlier', 'One', expect.stringMatching(/^Voice note/), 'Two']);
  expect(await page.getByText('Waiting to send').count()).toBe(3);

  await setLink(true);
  await expect.poll(() => bubblesOf(page), PATIENT).toEqual(['Earlier', 'Meanwhile', 'One', 'Two']);
  await expect.poll(() => page.getByText('Waiting to send').count(), PATIENT).toBe(0);
  const { items } = await ben.get(`/chats/${chatId}/messages`);
  expect(items.map(({ text, type }: any) => text ?? type)).toEqual([
    'Two',
    'voice',
    'One',
    'Meanwhile',
    'Earlier',
  ]);
});

test('a list of chats that the device kept is refreshed after a reload', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await sayAll(ben, chatId, ['Earlier']);
  const page = await open({ user: aki, path: '/chats' });
  const kept = () => page.evaluate((key) => localStorage.getItem(key) ?? '', `account:${aki.id}:queries`);
  await expect.poll(kept, PATIENT).toContain('Earlier');
  await page.goto('about:blank');
  await sayAll(ben, chatId, ['Meanwhile']);

  await page.goto('/chats');
  await expect.poll(() => button(page, /Meanwhile/).count(), PATIENT).toBe(1);
});

test('an episode is shared from Title Detail, older pages load, and a block closes the chat', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await sayAll(ben, chatId, numbered(45));
  const title = await addTitle(server.db, { name: 'Night Tram' });
  await addEpisode(server.db, title.id);
  const [akis, bens] = await Promise.all([
    open({ user: aki, path: `/title/${title.id}` }),
    open({ user: ben, path: `/chat/${chatId}` }),
  ]);
  await button(akis, 'Share episode 1 to a chat').click();
  await button(akis, ben.username).click();
  await button(bens, 'Night Tram, Episode 1').hover();
  await expect
    .poll(async () => {
      await bens.mouse.wheel(0, -1000);
      return bubblesOf(bens);
    }, PATIENT)
    .toContain('Line 1');

  await akis.goto(`/chat/${chatId}`);
  await chooseFromMenu(akis, 'Block');
  await button(akis, 'Block').click();
  await bens.getByText('This chat is not available').waitFor();
});
