import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { bubblesOf, button, chooseFromMenu, PATIENT, untilConnected, write } from '@/tests/support/chat-page';
import { numbered, sayAll, startChat } from '@/tests/support/chats';
import { useServer } from '@/tests/support/server';
import { fakeTray } from '@/tests/support/tray';

const server = useServer();
const open = useBrowser(server);

test('acceptance check 8: when A clears a chat of 20 messages, A sees none and B still sees all 20', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await sayAll(ben, chatId, numbered(20));
  const path = `/chat/${chatId}`;
  const [akis, akisOther, bens] = await Promise.all([
    open({ user: aki, path }),
    open({ user: aki, path }),
    open({ user: ben, path }),
  ]);
  await expect.poll(() => bubblesOf(akisOther), PATIENT).toEqual(numbered(20));
  await chooseFromMenu(akis, 'Clear chat');
  await button(akis, 'Clear').click();
  for (const page of [akis, akisOther]) await page.getByText('No messages', { exact: true }).last().waitFor();
  expect(await bubblesOf(akisOther)).toEqual([]);

  await write(akis, 'After');
  await expect.poll(() => bubblesOf(bens), PATIENT).toEqual([...numbered(20), 'After']);
  await expect.poll(() => bubblesOf(akis), PATIENT).toEqual(['After']);
});

test('acceptance check 9: a message in a muted chat shows no push and leaves the badge unchanged', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const [akis, bens] = await Promise.all([
    open({ user: aki, path: '/api/health' }),
    open({ user: ben, path: `/chat/${chatId}` }),
  ]);
  const tray = await fakeTray(akis, 'granted');
  await akis.goto('/chats');
  await untilConnected(server, aki);

  await write(bens, 'Heard');
  await button(akis, /Heard, 1 unread/).waitFor();
  await aki.put(`/chats/${chatId}/mute`);
  await button(akis, /Heard, 1 unread, muted/).waitFor();
  await write(bens, 'Muted');
  await button(akis, /Muted, 1 unread, muted/).waitFor();
  await akis.getByLabel('Chats, 1 unread').waitFor();
  expect(await tray.bodies()).toEqual(['Heard']);

  // A tap on the push opens the chat. On screen it is read, and raises no push even when unmuted.
  await tray.tapFirst();
  await chooseFromMenu(akis, 'Unmute');
  await expect.poll(() => aki.get(`/chats/${chatId}`), PATIENT).toMatchObject({ muted: false, unread: 0 });
  await write(bens, 'Seen');
  await expect.poll(() => bubblesOf(akis), PATIENT).toEqual(['Heard', 'Muted', 'Seen']);
  await expect.poll(() => aki.get('/chats/unread'), PATIENT).toEqual({ unread: 0 });
  expect(await tray.bodies()).toEqual(['Heard']);
});

test('acceptance check 10: a reported message that staff remove shows as removed for both users', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await sayAll(ben, chatId, ['Rude words']);
  const path = `/chat/${chatId}`;
  const [akis, bens] = await Promise.all([open({ user: aki, path }), open({ user: ben, path })]);
  await button(akis, /: Rude words$/).hover();
  await akis.mouse.down();
  await akis.getByText('Report this message').waitFor();
  await akis.mouse.up();
  await akis.getByRole('radio', { name: 'Harassment' }).click();
  await button(akis, 'Send report').click();
  const reports = server.db.selectFrom('reports').select('state');
  await expect.poll(() => reports.execute(), PATIENT).toEqual([{ state: 'open' }]);

  const staffs = await open({ user: await server.signUpStaff(), path: '/staff/reports' });
  await staffs.getByText('Rude words').waitFor();
  await button(staffs, 'Remove').click();
  await staffs.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  for (const page of [akis, bens])
    await expect.poll(() => bubblesOf(page), PATIENT).toEqual(['Message removed']);
  expect(await reports.execute()).toEqual([{ state: 'actioned' }]);
});
