import { expect, it } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { addCuttableEpisode } from '@/tests/support/cuttable-episode';
import { button, field } from '@/tests/support/entry';
import { clipsOn, reelOn, startReel } from '@/tests/support/reel-screen';
import { postReel, wholeFeed } from '@/tests/support/reels';
import { befriend } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';
import { makeClip } from '@/tests/support/video';

const server = useServer();
const open = useBrowser(server);

it("acceptance check 7: a blocked user's reel is not in the blocker's feed, and they cannot message the blocker", async () => {
  const episode = await addCuttableEpisode(server.context, await makeClip(8), { name: 'Night Flight' });
  const [a, b, c] = [await server.signUp(), await server.signUp(), await server.signUp()];
  await befriend(server.db, a, b);
  const chat = await b.post('/chats', { userId: a.id });
  const byStranger = await postReel(c, episode, { caption: 'From a stranger' });
  await postReel(b, episode, { caption: 'Before the block' });
  const [pageA, pageB] = [
    await open({ user: a, path: '/reels' }),
    await open({ user: b, path: `/chat/${chat.id}` }),
  ];
  await field(pageB, 'Message').fill('Hello');
  await button(pageB, 'Send').click();
  const textsInChat = async () =>
    (await server.db.selectFrom('messages').select('text').execute()).map(({ text }) => text);
  await expect.poll(textsInChat).toEqual(['Hello']);

  await reelOn(pageA, 'Before the block').getByRole('button', { name: 'Reel options' }).click();
  await button(pageA, `Block ${b.username}`).click();
  await button(pageA, 'Block').click();
  await expect.poll(() => reelOn(pageA, 'Before the block').count()).toBe(0);
  await expect.poll(async () => (await clipsOn(pageA)).playing).toEqual([byStranger.id]);

  await pageB.getByText('This chat is not available').waitFor();
  expect(await field(pageB, 'Message').count()).toBe(0);
  const socket = await b.connect();
  const message = { channelId: chat.id, clientId: crypto.randomUUID(), type: 'text', text: 'Still there?' };
  expect(await socket.emitWithAck('message:send', message)).toMatchObject({ ok: false });
  socket.close();
  expect(await textsInChat()).toEqual(['Hello']);

  await pageB.goto('/reels');
  await startReel(pageB, 'Night Flight');
  await field(pageB, 'Caption').fill('After the block');
  await button(pageB, 'Post reel').click();
  await pageB.getByRole('button', { name: /^After the block.*Live$/ }).waitFor();
  expect(await wholeFeed(c)).toHaveLength(3);

  await pageA.reload();
  await reelOn(pageA, 'From a stranger').waitFor();
  expect(await pageA.getByRole('group', { name: /^Reel from/ }).count()).toBe(1);
  expect(await wholeFeed(a)).toEqual([byStranger.id]);
});
