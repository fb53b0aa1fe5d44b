import { readFile } from 'node:fs/promises';
import { onTestFinished } from 'vitest';
import { toInstant } from '@/rules/time';
import { formWith, photoBy, setAvatar } from './avatars';
import { sayAll, uploadVoice } from './chats';
import type { TestUser } from './client';
import { seat } from './parties';
import { postReel } from './reels';
import { publishBare } from './releases';
import { report } from './reportable-posts';
import type { TestServer } from './server';
import { makeVideo } from './video';

export interface Life {
  server: TestServer;
  /** A member of staff, so that they can also fill what only staff can. */
  user: TestUser;
  friend: TestUser;
  /** Episode 1 of an airing title, with media. */
  episode: { id: string; titleId: string; durationSec: number };
  /** Goes into everything that the user writes. */
  words: string;
}

async function keepAccount({ server, user, friend }: Life): Promise<void> {
  await setAvatar(user);
  await server.anonymous.post('/auth/magic', { email: user.email });
  await user.post(`/friends/${friend.id}`);
  await friend.post(`/friends/${user.id}`);
  const [asked, blocked, blocker] = [await server.signUp(), await server.signUp(), await server.signUp()];
  await user.post(`/friends/${asked.id}`);
  await user.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${user.id}`);
  const socket = await user.connect();
  onTestFinished(() => void socket.close());
}

async function watch({ server, user, episode, words }: Life): Promise<void> {
  const updatedAt = toInstant(server.context.now());
  await user.put(`/progress/${episode.id}`, { positionSec: episode.durationSec, updatedAt });
  await user.put(`/library/${episode.titleId}`, { status: 'watching', notify: true });
  await user.put('/alerts/device', { token: words, platform: 'web' });
  await user.post('/schedule/calendar');
  await publishBare(server.context, episode.titleId, [2]);
  await server.worker.settle();
  await user.post('/alerts/collect');
}

async function chat({ user, friend, words }: Life): Promise<void> {
  const { id } = await user.post('/chats', { userId: friend.id });
  await sayAll(user, id, [words]);
  await sayAll(friend, id, ['Hello']);
  await uploadVoice(user, id, await readFile(await makeVideo('note.m4a', '-f lavfi -i sine=d=2')));
  await user.put(`/chats/${id}/mute`);
  for (const message of (await friend.get(`/chats/${id}/messages`)).items)
    if (message.senderId === user.id) await report(friend, { targetType: 'message', targetId: message.id });
}

async function postReels({ user, friend, episode, words }: Life): Promise<void> {
  const [own, theirs] = await Promise.all([
    postReel(user, episode, { caption: words }),
    postReel(friend, episode),
  ]);
  for (const [viewer, reel, text] of [
    [user, theirs, words],
    [friend, own, 'Nice'],
  ] as const) {
    await viewer.put(`/reels/${reel.id}/like`);
    await viewer.put(`/reels/${reel.id}/watched`, { watchedPct: 80 });
    const comment = await viewer.post(`/reels/${reel.id}/comments`, { text });
    if (viewer === user) await report(friend, { targetType: 'comment', targetId: comment.id });
  }
  await report(friend, { targetType: 'reel', targetId: own.id });
}

async function joinClans({ user, friend, episode, words }: Life): Promise<void> {
  const status = await user.post('/statuses', { text: words, episodeId: episode.id });
  await report(friend, { targetType: 'status', targetId: status.id });
  await user.post('/clans', { name: `Only ${words}`, type: 'open' });
  const shared = await user.post('/clans', { name: 'Handed on', type: 'open' });
  await friend.put(`/clans/${shared.id}/membership`);
  await user.post(`/clans/${shared.id}/posts`, { text: words });
  const post = await user.post(`/clans/${shared.id}/picture-posts`, formWith(await photoBy(words)));
  await report(friend, { targetType: 'clanPost', targetId: post.id });
  const strict = await friend.post('/clans', { name: 'Shown the door', type: 'open' });
  await user.put(`/clans/${strict.id}/membership`);
  await user.post(`/clans/${strict.id}/picture-posts`, formWith(await photoBy(words)));
  await friend.delete(`/clans/${strict.id}/members/${user.id}`);
}

async function holdParties({ server, user, friend, episode, words }: Life): Promise<void> {
  const plan = { episodeId: episode.id, startsAt: toInstant(server.context.now()) };
  await user.post('/parties', { ...plan, guestId: friend.id });
  const { id } = await friend.post('/parties', { ...plan, guestId: user.id });
  await user.post('/parties/invitations/collect', { shown: [id] });
  const socket = await seat(user, id);
  const comment = await socket.tell('comment', { clientId: '1', text: words });
  await report(friend, { targetType: 'comment', targetId: comment.id });
}

async function call({ user, friend, words }: Life): Promise<void> {
  const [calling, answering] = await Promise.all([user.connect(), friend.connect()]);
  onTestFinished(() => [calling, answering].forEach((socket) => socket.close()));
  const { callId } = await calling.emitWithAck('call:offer', {
    calleeId: friend.id,
    kind: 'video',
    sdp: words,
  });
  await answering.emitWithAck('call:answer', { callId, sdp: 'answer' });
}

/** An article is the service's own and stays, so it holds none of the user's words. */
async function publishNews({ user }: Life): Promise<void> {
  await user.post('/staff/news', { headline: 'Season two', body: 'It is coming.' });
}

async function moderate({ user, friend, words }: Life): Promise<void> {
  await report(friend, { targetType: 'user', targetId: user.id });
  const target = { targetType: 'user', targetId: friend.id };
  await report(user, target, { note: words });
  await user.post(`/staff/reports/${(await report(user, target, { note: words })).id}`, {
    action: 'dismiss',
  });
}

/** Everything that the app lets a user do, in order. A new feature adds its own. */
// prettier-ignore
export const ACTIVITIES: ((life: Life) => Promise<void>)[] = [
  keepAccount,
  watch,
  chat,
  postReels,
  joinClans,
  holdParties,
  publishNews,
  moderate,
  call,
];
