import { expect, test } from 'vitest';
import { numbered, say, sayAll, startChat } from '@/tests/support/chats';
import type { TestUser } from '@/tests/support/client';
import { addBareUsers } from '@/tests/support/members';
import { addReelRows } from '@/tests/support/reels';
import { addEpisode, addTitle, befriend } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const PATIENT = { timeout: 15_000 };

const textsOf = async (user: TestUser, chatId: string) =>
  (await user.get(`/chats/${chatId}/messages`)).items.map((message: any) => message.text);
const unreadOf = async (user: TestUser) => (await user.get('/chats')).items[0].unread;

test('two friends have one chat, whoever opens it, and strangers have none', async () => {
  const [aki, ben, cho] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  await befriend(server.db, aki, ben);
  const [one, other] = await Promise.all([
    aki.post('/chats', { userId: ben.id }),
    ben.post('/chats', { userId: aki.id }),
  ]);
  expect(one.id).toBe(other.id);
  for (const userId of [aki.id, cho.id])
    expect((await cho.call('POST', '/chats', { userId })).status).toBe(403);
  expect((await cho.call('GET', `/chats/${one.id}/messages`)).status).toBe(404);
  expect((await cho.call('POST', `/chats/${one.id}/clear`)).status).toBe(404);
  expect(await sayAll(cho, one.id, ['Hello'])).toMatchObject([{ ok: false, code: 'not_found' }]);
});

test('a message reaches both users once, however often it is retried', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const [first, second, bens] = await Promise.all([aki.connect(), aki.connect(), ben.connect()]);
  const tries = await Promise.all(
    [first, second, first].map((socket) => say(socket, chatId, 'Hi', { clientId: 'a' })),
  );
  expect(tries).toMatchObject(Array(3).fill({ ok: true, id: tries[0].id }));
  await say(bens, chatId, 'Hello', { clientId: 'a' });
  const hi = { channelId: chatId, senderId: aki.id, type: 'text', text: 'Hi', state: 'live' };
  await expect
    .poll(() => bens.received('message:new'), PATIENT)
    .toMatchObject([{ ...hi, notify: true, senderName: aki.username }, { text: 'Hello' }]);
  await expect
    .poll(() => second.received('message:new'), PATIENT)
    .toMatchObject([{ ...hi, notify: false }, { text: 'Hello' }]);
  expect(await textsOf(ben, chatId)).toEqual(['Hello', 'Hi']);
  expect(await unreadOf(ben)).toBe(1);
});

test('history pages from the newest, with no gaps when both write at once', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await Promise.all([sayAll(aki, chatId, numbered(25)), sayAll(ben, chatId, numbered(25))]);
  const first = await ben.get(`/chats/${chatId}/messages`);
  const second = await ben.get(`/chats/${chatId}/messages?cursor=${first.nextCursor}`);
  const all = [...first.items, ...second.items].reverse();
  expect(second.nextCursor).toBeUndefined();
  expect(all.map(({ seq }) => seq)).toEqual(numbered(50).map((_, index) => index + 1));
  expect(all.filter(({ senderId }) => senderId === aki.id).map(({ text }) => text)).toEqual(numbered(25));
  expect((await ben.call('GET', `/chats/${chatId}/messages?cursor=x`)).status).toBe(400);
});

test('the list pages by latest activity', async () => {
  const aki = await server.signUp();
  const chatIds: string[] = [];
  for (const { id } of await addBareUsers(server.db, 32, 'pal')) {
    await befriend(server.db, aki, { id });
    chatIds.push((await aki.post('/chats', { userId: id })).id);
  }
  await sayAll(aki, chatIds[0]!, ['Back again']);
  const first = await aki.get('/chats');
  const second = await aki.get(`/chats?cursor=${first.nextCursor}`);
  expect(first.items[0]).toMatchObject({ id: chatIds[0], lastMessage: { text: 'Back again' } });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(chatIds.sort());
});

test('empty, over-long and mistyped messages are refused clearly', async () => {
  const { aki, chatId } = await startChat(server);
  expect(await sayAll(aki, chatId, [' ', 'x'.repeat(2001), 'a\0b'])).toMatchObject([
    { ok: false, message: 'Write a message.' },
    { ok: false, message: 'Use at most 2000 characters.' },
    { ok: false, code: 'invalid' },
  ]);
  expect(await say(await aki.connect(), chatId, 'Hi', { type: 'voice' })).toMatchObject({
    ok: false,
    code: 'invalid',
  });
  expect(await textsOf(aki, chatId)).toEqual([]);
});

test('the badge grows only while unmuted, and reading leaves later messages unread', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const device = await ben.connect();
  await sayAll(aki, chatId, numbered(3));
  await ben.post(`/chats/${chatId}/read`, { seq: 2 });
  await ben.put(`/chats/${chatId}/mute`);
  await sayAll(aki, chatId, ['While muted']);
  expect((await ben.get('/chats')).items).toMatchObject([{ id: chatId, muted: true, unread: 1 }]);
  expect((await aki.get('/chats')).items).toMatchObject([{ muted: false, unread: 0 }]);
  await ben.delete(`/chats/${chatId}/mute`);
  await ben.patch('/me', { chatAlerts: false });
  await sayAll(aki, chatId, ['With alerts off']);
  expect(await ben.get('/chats/unread')).toEqual({ unread: 2 });
  await expect
    .poll(() => device.received('message:new').map(({ notify }) => notify), PATIENT)
    .toEqual([true, true, true, false, false]);
  expect(device.received('chat:changed').map(({ muted }) => muted)).toEqual([false, true, false]);
  await ben.post(`/chats/${chatId}/read`);
  expect(await ben.get('/chats/unread')).toEqual({ unread: 0 });
});

test('clearing hides earlier messages from that user alone', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await sayAll(ben, chatId, numbered(20));
  expect(await aki.post(`/chats/${chatId}/clear`)).toMatchObject({ unread: 0, lastMessage: null });
  await sayAll(ben, chatId, ['After']);
  expect(await textsOf(aki, chatId)).toEqual(['After']);
  expect(await textsOf(ben, chatId)).toHaveLength(21);
});

test('a shared episode or clip carries its card, and an unknown one is refused', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const title = await addTitle(server.db, { name: 'Night Tram' });
  const episode = await addEpisode(server.db, title.id, { number: 3 });
  const [reelId = ''] = await addReelRows(server.db, episode, aki.id);
  const socket = await aki.connect();
  await say(socket, chatId, '', { type: 'episode', refId: episode.id });
  await say(socket, chatId, '', { type: 'clip', refId: reelId });
  expect((await ben.get(`/chats/${chatId}/messages`)).items).toMatchObject([
    { type: 'clip', clip: { episodeId: episode.id, startSec: 0 } },
    { type: 'episode', episode: { titleName: 'Night Tram', number: 3 } },
  ]);
  expect(await say(socket, chatId, '', { type: 'clip', refId: episode.id })).toMatchObject({
    code: 'not_found',
  });
  await server.db.updateTable('reels').set({ state: 'removed' }).where('id', '=', reelId).execute();
  expect((await ben.get(`/chats/${chatId}/messages`)).items[0]).toMatchObject({ type: 'clip', clip: null });
});

test('acceptance check 7: B, blocked by A, cannot message A, and their chat is hidden from both', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await sayAll(ben, chatId, ['Before']);
  await aki.put(`/blocks/${ben.id}`);
  for (const [user, other] of [
    [ben, aki],
    [aki, ben],
  ] as const) {
    expect(await sayAll(user, chatId, ['After'])).toMatchObject([{ ok: false }]);
    expect((await user.call('POST', '/chats', { userId: other.id })).status).toBe(403);
    expect((await user.call('GET', `/chats/${chatId}/messages`)).status).toBe(404);
    expect((await user.get('/chats')).items).toEqual([]);
    expect(await user.get('/chats/unread')).toEqual({ unread: 0 });
  }
  await aki.delete(`/blocks/${ben.id}`);
  expect(await textsOf(aki, chatId)).toEqual(['Before']);
});

test('an ended friendship stops sending, and keeps the history', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await sayAll(ben, chatId, ['Before']);
  expect(await ben.get(`/chats/${chatId}`)).toMatchObject({ canSend: true });
  await aki.delete(`/friends/${ben.id}`);
  expect(await sayAll(ben, chatId, ['After'])).toMatchObject([{ ok: false, code: 'forbidden' }]);
  expect(await ben.get(`/chats/${chatId}`)).toMatchObject({ canSend: false });
  expect(await textsOf(ben, chatId)).toEqual(['Before']);
});

test('only its two users can report a message, and once removed it has no text for either', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const staff = await server.signUpStaff();
  const [{ id }] = await sayAll(ben, chatId, ['Rude words']);
  const report = { targetType: 'message', targetId: id, reason: 'harassment' };
  expect((await staff.call('POST', '/reports', report)).status).toBe(404);
  await staff.post(`/staff/reports/${(await aki.post('/reports', report)).id}`, { action: 'remove' });
  for (const user of [aki, ben]) {
    expect((await user.get(`/chats/${chatId}/messages`)).items).toMatchObject([
      { id, state: 'removed', text: null },
    ]);
    expect(JSON.stringify(await user.get('/chats'))).not.toContain('Rude');
  }
});
