import { vi } from 'vitest';
import { toInstant } from '@/rules/time';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { saveCharacters } from '@/server/characters/save-characters';
import { encodeTrailer, trailerSourceArgs } from '@/server/trailers/trailers';
import { sayAll } from './chats';
import { addCuttableEpisode } from './cuttable-episode';
import { stateOf } from './reels';
import { publishBare } from './releases';
import { addTitle, befriend } from './rows';
import type { TestServer } from './server';
import { makeClip } from './video';

export const SHOW = 'The Lighthouse Keeper Who Was Reborn as the Last Ferry Captain';
export const FRIEND = 'WWMaximilian_Wolfram';
export const WORDS = 'That ending hit hard https://example.com/a/long/link/with/nowhere/to/break/the/line';

/** An install with something to show on every screen of one staff account. Names and texts are long. */
export async function liveIn(server: TestServer) {
  const { context, db } = server;
  const [user, friend, blocked, suspended] = await Promise.all([
    server.signUpStaff({ timezone: 'UTC' }),
    server.signUp({ username: FRIEND }),
    server.signUp({ username: 'blocked_member' }),
    server.signUp({ username: 'suspended_member' }),
  ]);
  const clip = await makeClip(20);
  const episode = await addCuttableEpisode(context, clip, { name: SHOW, synopsis: WORDS });
  const { title } = episode;
  await encodeTrailer(context, title.id, await trailerSourceArgs(clip));
  await addTitle(db, { name: 'Iron Comet' });
  await markCatalogueChanged(db);
  const cast = [
    { externalId: 1, name: 'Rin O’Hara', description: WORDS, positions: new Map([[title.externalId, 0]]) },
  ];
  await db.transaction().execute((trx) => saveCharacters(trx, cast, 'replace'));

  const now = toInstant(context.now());
  await user.put(`/progress/${episode.id}`, { positionSec: 2, updatedAt: now });
  await user.put(`/library/${title.id}`, { status: 'watching', notify: true });
  await publishBare(context, title.id, [2]);
  await server.worker.settle();

  await befriend(db, user, friend);
  await user.put(`/blocks/${blocked.id}`);
  const chat = await user.post('/chats', { userId: friend.id });
  await sayAll(friend, chat.id, [WORDS]);
  await sayAll(user, chat.id, ['It did']);
  await friend.post('/statuses', { text: WORDS, episodeId: episode.id });
  const clan = await user.post('/clans', { name: 'The Wednesday Night Rewatch Society', type: 'open' });
  await friend.put(`/clans/${clan.id}/membership`);
  await friend.post(`/clans/${clan.id}/posts`, { text: WORDS });
  await user.post('/parties', { guestId: friend.id, episodeId: episode.id, startsAt: now });
  const reel = await user.post('/reels', { episodeId: episode.id, startSec: 1, endSec: 6, caption: WORDS });
  await vi.waitUntil(async () => (await stateOf(user, reel.id)) === 'live', { timeout: 60_000 });

  const report = await friend.post('/reports', {
    targetType: 'user',
    targetId: suspended.id,
    reason: 'spam',
  });
  await user.post(`/staff/reports/${report.id}`, { action: 'suspend' });
  await friend.post('/reports', { targetType: 'reel', targetId: reel.id, reason: 'violence' });
  const article = await user.post('/staff/news', {
    headline: 'A second season',
    body: WORDS,
    titleIds: [title.id],
  });
  const [character] = (await user.get('/characters')).items;
  return { user, friend, suspended, title, episode, chat, clan, reel, article, character, now };
}

export type LivedIn = Awaited<ReturnType<typeof liveIn>>;
