import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test, vi } from 'vitest';
import { clientFor, PASSWORD, type TestUser } from '@/tests/support/client';
import { scratchDir } from '@/tests/support/scratch';
import { useServer } from '@/tests/support/server';
import { makeClip, tracksAt } from '@/tests/support/video';

// What operators' scripts rely on, driven only through commands, HTTP and sockets. The tests run in order.
const server = useServer();
const [TEXT, NUMBER] = [expect.any(String), expect.any(Number)];
const TOKEN_PAIR = { accessToken: TEXT, refreshToken: TEXT };
const TITLE = { id: TEXT, externalId: 101, name: 'Night Flight', genres: ['Slice of Life'], hasDub: false };
let aki: TestUser, ben: TestUser, staff: TestUser;
let titleId: string, episodeId: string, clip: string;

const fetchMedia = (url: string, headers = {}) => fetch(new URL(url, server.url), { headers });

function fileWith(name: string, content: string): string {
  const path = join(scratchDir(), name);
  writeFileSync(path, content);
  return path;
}

async function admin(...args: string[]): Promise<void> {
  const { exitCode, stderr } = await server.admin(...args);
  expect(exitCode, stderr).toBe(0);
}

beforeAll(async () => {
  [aki, ben, staff, clip] = await Promise.all([
    server.signUp(),
    server.signUp(),
    server.signUp(),
    makeClip(),
  ]);
  const titles =
    'externalId,name,genres,status\n101,Night Flight,Slice of Life,airing\n102,Day Trip,Slice of Life,airing';
  await Promise.all([
    admin('import-titles', fileWith('titles.csv', titles)),
    admin('grant-staff', staff.email),
  ]);
  titleId = (await aki.get('/titles?externalId=101')).items[0].id;
});

test('health, signing up and in, and /me', async () => {
  const { anonymous } = server;
  expect((await anonymous.call('GET', '/health')).status).toBe(200);
  expect(await anonymous.call('GET', '/me')).toMatchObject({
    status: 401,
    body: { code: TEXT, message: TEXT },
  });
  const login = { email: ' cho@example.com ', password: PASSWORD };
  const newcomer = { username: 'cho_3', birthYear: 2001, ageConfirmed: true, timezone: 'Asia/Tokyo' };
  const standing = { role: 'user', xp: 0, level: 0, streakDays: 0 };
  const user = { id: TEXT, username: 'cho_3', ...standing, timezone: 'Asia/Tokyo', audio: 'sub' };
  expect(await anonymous.post('/auth/signup', { ...login, ...newcomer })).toMatchObject({
    ...TOKEN_PAIR,
    user,
  });
  const signedIn = await anonymous.post('/auth/login', login);
  const refreshed = await anonymous.post('/auth/refresh', { refreshToken: signedIn.refreshToken });
  for (const answer of [signedIn, refreshed]) expect(answer).toMatchObject({ ...TOKEN_PAIR, user });

  const cho = clientFor(server.url, refreshed.accessToken);
  expect(await cho.get('/me')).toMatchObject(user);
  expect(await cho.patch('/me', { timezone: 'UTC', audio: 'dub' })).toMatchObject({
    timezone: 'UTC',
    audio: 'dub',
  });
  await cho.delete('/me');
  expect((await cho.call('GET', '/me')).status).toBe(401);
});

test('magic links', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const ask = (email: string) => server.anonymous.post('/auth/magic', { email });
  expect(await ask(aki.email)).toEqual(await ask('new@example.com'));
  const token = /token=([\w-]+)/.exec(String(printed.mock.lastCall))?.[1];
  printed.mockRestore();
  const newcomer = { token, username: 'newcomer', birthYear: 2001, ageConfirmed: true };
  expect(await server.anonymous.post('/auth/magic/redeem', newcomer)).toMatchObject(TOKEN_PAIR);
});

test('the library, alerts and the schedule', async () => {
  await aki.put(`/library/${titleId}`, { status: 'watching' });
  expect((await aki.get('/library')).items).toMatchObject([{ titleId, status: 'watching', notify: true }]);
  const socket = await aki.connect();
  const subtitles = fileWith('en.srt', '1\n00:00:01,000 --> 00:00:02,000\nHello\n');
  const releases = 'externalId,episode,audio,airsAt,note\n101,2,,2100-01-08T23:30:00+09:00,';
  await admin('add-episode', clip, '--title', '101', '--number', '1', '--subtitle', `en=${subtitles}`);
  await admin('import-schedule', fileWith('schedule.csv', releases));
  const alerts = [{ titleId, episodes: [1], audio: 'sub' }];
  await expect.poll(() => socket.received('alert:new')).toMatchObject(alerts);
  expect((await aki.get('/alerts')).items).toMatchObject(alerts);
  socket.close();

  const { days } = await aki.get('/schedule?week=2100-01-08&timezone=Asia/Tokyo');
  expect(days.map(({ date }: { date: string }) => date.slice(8))).toEqual([
    '04',
    '05',
    '06',
    '07',
    '08',
    '09',
    '10',
  ]);
  expect(days[4].items).toMatchObject([
    { titleId, episodes: [2], audio: 'sub', airsAt: '2100-01-08T14:30:00.000Z', state: 'scheduled' },
  ]);
});

test('titles, streams and downloads', async () => {
  expect((await aki.get('/titles?q=night&genre=&externalId=')).items).toMatchObject([TITLE]);
  expect((await aki.get('/titles?q=&genre=Slice of Life&externalId=')).items).toHaveLength(2);
  expect((await aki.get('/recommendations')).items).toMatchObject([
    { ...TITLE, externalId: 102, name: 'Day Trip' },
  ]);
  const detail = await aki.get(`/titles/${titleId}`);
  expect(detail).toMatchObject({
    ...TITLE,
    synopsis: TEXT,
    episodes: [{ id: TEXT, number: 1, durationSec: 8 }],
  });
  episodeId = detail.episodes[0].id;

  const { streams, subtitleTracks } = await aki.get(`/episodes/${episodeId}`);
  const url = expect.stringMatching(/\.m3u8$/);
  expect(streams).toMatchObject(['auto', '360'].map((quality) => ({ audio: 'sub', quality, url })));
  expect(await tracksAt(new URL(streams[0].url, server.url).href)).toContainEqual(
    expect.objectContaining({ height: 180 }),
  );
  expect(subtitleTracks).toMatchObject([{ lang: 'en', url: expect.stringMatching(/\.vtt$/) }]);
  expect(await (await fetchMedia(subtitleTracks[0].url)).text()).toMatch(/^WEBVTT.*Hello/s);

  const offer = await aki.get(`/episodes/${episodeId}/download?quality=1080&audio=sub`);
  const file = Buffer.from(await (await fetchMedia(offer.url)).arrayBuffer());
  const sha256 = createHash('sha256').update(file).digest('hex');
  expect(offer).toMatchObject({
    url: expect.stringMatching(/\.mp4$/),
    bytes: file.length,
    sha256,
    subtitleTracks: [{ lang: 'en' }],
  });
  const part = await fetchMedia(offer.url, { range: 'bytes=0-9' });
  expect([part.status, part.headers.get('etag'), (await part.arrayBuffer()).byteLength]).toEqual([
    206,
    TEXT,
    10,
  ]);
});

test('progress', async () => {
  const socket = await aki.connect();
  const write = { positionSec: 2, updatedAt: new Date(Date.now() - 60_000).toISOString() };
  const saved = { ...write, completed: false };
  expect(await aki.put(`/progress/${episodeId}`, write)).toMatchObject(saved);
  expect(await aki.get(`/progress/${episodeId}`)).toMatchObject(saved);
  await expect.poll(() => socket.received('progress:changed')).toMatchObject([{ episodeId, ...saved }]);
  socket.close();
});

test('reels and blocks', async () => {
  const reel = await ben.post('/reels', { episodeId, startSec: 1, endSec: 6, caption: 'Look' });
  expect(reel).toMatchObject({ id: TEXT, state: 'processing' });
  const feed = async () => (await aki.get('/reels')).items;
  await expect
    .poll(feed, { timeout: 60_000 })
    .toMatchObject([{ id: reel.id, authorId: ben.id, videoUrl: expect.stringMatching(/\.mp4$/) }]);
  await aki.put(`/blocks/${ben.id}`);
  expect(await feed()).toEqual([]);
  await aki.delete(`/blocks/${ben.id}`);
  expect((await fetchMedia((await feed())[0].videoUrl, { range: 'bytes=0-0' })).status).toBe(206);
});

test('friends, chats and reports', async () => {
  await aki.post(`/friends/${ben.id}`);
  await ben.post(`/friends/${aki.id}`);
  const { id } = await aki.post('/chats', { userId: ben.id });
  const [akis, bens] = await Promise.all([aki.connect(), ben.connect()]);
  const say = (text: string) =>
    bens.emitWithAck('message:send', { channelId: id, clientId: text, type: 'text', text });
  const messagesOf = async (user: TestUser) => (await user.get(`/chats/${id}/messages`)).items;
  expect(await say('')).toMatchObject({ ok: false, code: TEXT, message: TEXT });
  expect(await say('One')).toMatchObject({ ok: true });
  const first = { id: TEXT, senderId: ben.id, type: 'text', text: 'One', state: 'live' };
  await expect
    .poll(() => akis.received('message:new'))
    .toMatchObject([{ ...first, channelId: id, clientId: 'One' }]);
  expect(await messagesOf(aki)).toMatchObject([first]);

  await aki.put(`/chats/${id}/mute`);
  for (let count = 2; count <= 20; count += 1) await say(`Line ${count}`);
  expect((await aki.get('/chats')).items).toMatchObject([{ id, muted: true, unread: 1 }]);
  await aki.delete(`/chats/${id}/mute`);
  expect((await aki.get('/chats')).items).toMatchObject([{ id, muted: false }]);

  const [{ id: targetId }] = await messagesOf(aki);
  const report = await aki.post('/reports', { targetType: 'message', targetId, reason: 'spam' });
  expect(report).toEqual({ id: TEXT, state: 'open' });
  expect((await staff.get('/staff/reports')).items).toMatchObject([report]);
  expect(await staff.post(`/staff/reports/${report.id}`, { action: 'remove' })).toEqual({
    ...report,
    state: 'actioned',
  });
  expect((await messagesOf(ben))[0]).toMatchObject({ id: targetId, state: 'removed', text: null });
  await aki.post(`/chats/${id}/clear`);
  expect([(await messagesOf(aki)).length, (await messagesOf(ben)).length]).toEqual([0, 20]);
  for (const socket of [akis, bens]) socket.close();
});

test('parties and calls', async () => {
  const party = await aki.post('/parties', {
    guestId: ben.id,
    episodeId,
    startsAt: new Date().toISOString(),
  });
  expect(party).toMatchObject({ id: TEXT, state: 'scheduled' });
  const partyId = party.id;
  const [host, guest] = await Promise.all([aki.connect(), ben.connect()]);
  for (const socket of [host, guest])
    expect(await socket.emitWithAck('party:join', { partyId })).toMatchObject({
      ok: true,
      positionSec: 0,
      paused: true,
    });
  for (const [name, positionSec, paused] of [
    ['party:play', 1, false],
    ['party:seek', 3, false],
    ['party:pause', 5, true],
  ] as const) {
    expect(await host.emitWithAck(name, { partyId, positionSec })).toMatchObject({ ok: true });
    await expect.poll(() => guest.received(name)).toMatchObject([{ partyId, positionSec }]);
    expect(await guest.emitWithAck('party:join', { partyId })).toMatchObject({
      positionSec: paused ? positionSec : NUMBER,
      paused,
    });
  }
  await guest.emitWithAck('party:comment', { partyId, clientId: '1', text: 'Wow' });
  await expect.poll(() => host.received('party:comment')).toMatchObject([{ text: 'Wow', atSec: 5 }]);

  const { callId } = await host.emitWithAck('call:offer', { calleeId: ben.id, kind: 'voice', sdp: 'offer' });
  await expect.poll(() => guest.received('call:offer')).toMatchObject([{ callId, sdp: 'offer' }]);
  await guest.emitWithAck('call:answer', { callId, sdp: 'answer' });
  await guest.emitWithAck('call:ice', { callId, candidate: { candidate: '' } });
  await expect
    .poll(() => ['call:answer', 'call:ice'].flatMap(host.received))
    .toMatchObject([{ sdp: 'answer' }, { callId }]);
  for (const socket of [host, guest]) socket.close();
});
