import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { MINUTE_MS } from '@/rules/time';
import { startChat, uploadVoice } from '@/tests/support/chats';
import { useServer } from '@/tests/support/server';
import { makeVideo, tracksAt } from '@/tests/support/video';

const server = useServer();
const PATIENT = { timeout: 20_000 };

let recordingPath: string;
let recording: Buffer;
beforeAll(async () => {
  // Like a browser's, a live WebM does not state its length.
  recordingPath = await makeVideo('note.webm', '-f lavfi -i sine=d=3 -c:a libopus -live 1');
  recording = readFileSync(recordingPath);
});

const statusOf = async (url: string) => (await fetch(server.url + url)).status;

test('a recording becomes AAC of a measured length, once, behind a short-lived URL that only the chat gives', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const other = await startChat(server);
  const [first, retry] = await Promise.all([1, 2].map(() => uploadVoice(aki, chatId, recording, 'note')));
  expect(first!.body).toMatchObject({ type: 'voice', durationSec: 3, id: retry!.body.id });
  const { id } = first!.body;

  const { url } = await ben.get(`/chats/${chatId}/voice/${id}`);
  expect(await tracksAt(server.url + url)).toMatchObject([{ codec_name: 'aac' }]);
  for (const through of [chatId, other.chatId]) {
    expect((await other.aki.call('GET', `/chats/${through}/voice/${id}`)).status).toBe(404);
  }
  expect((await uploadVoice(other.aki, chatId, recording)).status).toBe(404);
  await ben.post(`/chats/${chatId}/clear`);
  expect((await ben.call('GET', `/chats/${chatId}/voice/${id}`)).status).toBe(404);
  server.advanceClock(10 * MINUTE_MS);
  expect(await statusOf(url)).toBe(403);
});

test('two minutes are accepted, and more is refused', async () => {
  const { aki, chatId } = await startChat(server);
  const silence = async (seconds: number) =>
    readFileSync(await makeVideo('long.flac', `-f lavfi -i anullsrc=r=8000:cl=mono -t ${seconds}`));
  expect((await uploadVoice(aki, chatId, await silence(120.5))).body).toMatchObject({ durationSec: 120 });
  expect((await uploadVoice(aki, chatId, await silence(130))).body.message).toBe(
    'A voice note may be at most 120 seconds long.',
  );
});

test('anything but a recording is refused, a playlist that names a real recording too', async () => {
  const { aki, chatId } = await startChat(server);
  const silentVideo = readFileSync(await makeVideo('silent.mp4', '-f lavfi -i color=s=16x16:d=1'));
  const playlists = [
    `#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXT-X-MEDIA-SEQUENCE:0\n#EXTINF:3,\n${recordingPath}\n#EXT-X-ENDLIST\n`,
    `ffconcat version 1.0\nfile '${recordingPath}'\n`,
  ];
  for (const content of ['', 'Just words', silentVideo, ...playlists]) {
    expect((await uploadVoice(aki, chatId, content)).body).toMatchObject({ code: 'unsupported_media' });
  }
  expect((await uploadVoice(aki, chatId, new Uint8Array(9 * 1024 * 1024))).status).toBe(413);
  expect((await aki.get(`/chats/${chatId}/messages`)).items).toEqual([]);
});

test('a removed voice note stops being served', async () => {
  const { aki, ben, chatId } = await startChat(server);
  const { id } = (await uploadVoice(aki, chatId, recording)).body;
  const { url } = await ben.get(`/chats/${chatId}/voice/${id}`);
  const report = await ben.post('/reports', { targetType: 'message', targetId: id, reason: 'other' });
  await (await server.signUpStaff()).post(`/staff/reports/${report.id}`, { action: 'remove' });
  await expect.poll(() => statusOf(url), PATIENT).toBe(404);
  expect((await aki.call('GET', `/chats/${chatId}/voice/${id}`)).status).toBe(404);
});

test('deleting an account erases its chats and their files', async () => {
  const { aki, ben, chatId } = await startChat(server);
  await uploadVoice(ben, chatId, recording);
  const folder = server.context.media.pathOf(`voice/${chatId}`);
  expect(existsSync(folder)).toBe(true);
  await aki.delete('/me');
  expect((await ben.get('/chats')).items).toEqual([]);
  const messages = server.db.selectFrom('messages').select('id').where('chatId', '=', chatId);
  await expect.poll(() => messages.execute(), PATIENT).toEqual([]);
  expect(existsSync(folder)).toBe(false);
});
