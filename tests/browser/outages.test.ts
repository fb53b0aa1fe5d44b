import { setTimeout as pause } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { useBrowser } from '../support/browser';
import { bubblesOf, write } from '../support/chat-page';
import { clientFor, signUp } from '../support/client';
import { useCluster } from '../support/cluster';
import { addEpisode, addTitle, befriend } from '../support/rows';

const cluster = useCluster();
const open = useBrowser(cluster);
const RECOVERY = { timeout: 90_000 };
const PAIRS = 4;

async function twoFriends() {
  const [one, other] = await Promise.all([signUp(cluster.url), signUp(cluster.url)]);
  await befriend(cluster.db, one, other);
  return { one, other, chatId: (await one.post('/chats', { userId: other.id })).id };
}

/** Saves positions and sends messages without a break, repeating whatever was not acknowledged. */
function keepWriting(user, channelId, episodeIds) {
  const socket = io(cluster.url, {
    auth: { token: user.accessToken },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 200,
    reconnectionDelayMax: 1000,
  });
  const writer = { user, channelId, texts: [], positions: new Map(), statuses: new Set(), stopped: false };
  async function writeOnce(count) {
    const text = `${user.username} ${count}`;
    const episodeId = episodeIds[count % episodeIds.length];
    const saved = await user.call('PUT', `/progress/${episodeId}`, {
      positionSec: 1 + (count % 1000),
      updatedAt: new Date().toISOString(),
    });
    writer.statuses.add(saved.status);
    if (saved.status === 200) writer.positions.set(episodeId, saved.body.updatedAt);
    const sent = await socket
      .timeout(2000)
      .emitWithAck('message:send', { channelId, clientId: text, type: 'text', text });
    if (sent.ok) writer.texts.push(text);
  }
  const done = (async () => {
    while (!writer.stopped)
      await Promise.all([writeOnce(writer.texts.length).catch(() => undefined), pause(100)]);
  })();
  const stop = async () => ((writer.stopped = true), await done, socket.close());
  onTestFinished(stop);
  return Object.assign(writer, { stop });
}

test('under load, a killed server, Redis and PostgreSQL lose no acknowledged write, and clients recover', async () => {
  const title = await addTitle(cluster.db);
  const episodes = await Promise.all(
    Array.from({ length: 50 }, (_, number) => addEpisode(cluster.db, title.id, { number })),
  );
  const [watched, ...pairs] = await Promise.all(Array.from({ length: PAIRS + 1 }, twoFriends));
  const path = `/chat/${watched.chatId}`;
  const [sender, reader] = await Promise.all(
    [watched.one, watched.other].map((user) => open({ user, path })),
  );
  const writers = pairs.flatMap(({ one, other, chatId }) =>
    [one, other].map((user) =>
      keepWriting(
        user,
        chatId,
        episodes.map(({ id }) => id),
      ),
    ),
  );

  const typed: string[] = [];
  async function type(text: string) {
    typed.push(text);
    await write(sender, text);
  }
  async function everyoneCarriesOn() {
    const before = writers.map(({ texts }) => texts.length);
    await expect
      .poll(() => writers.every(({ texts }, index) => texts.length > before[index] + 2), RECOVERY)
      .toBe(true);
    await expect.poll(() => bubblesOf(reader), RECOVERY).toEqual(typed);
  }

  await type('All is well');
  await everyoneCarriesOn();

  await cluster.redis.halt();
  await type('Two servers, no Redis');
  await cluster.redis.start();
  await everyoneCarriesOn();

  await cluster.servers[0].stop('SIGKILL');
  await type('One server down');
  await everyoneCarriesOn();

  await cluster.redis.halt();
  await type('Redis down');
  await everyoneCarriesOn();
  await cluster.redis.start();

  await cluster.postgres.halt();
  await type('PostgreSQL down');
  await expect.poll(() => writers.every(({ statuses }) => statuses.has(503)), RECOVERY).toBe(true);
  await cluster.postgres.start();
  await everyoneCarriesOn();

  await Promise.all(writers.map(({ stop }) => stop()));
  for (const { user, channelId, texts, positions, statuses } of writers) {
    expect([...statuses].sort()).toEqual([200, 503]);
    const stored = await cluster.db
      .selectFrom('messages')
      .select('text')
      .where('chatId', '=', channelId)
      .where('senderId', '=', user.id)
      .orderBy('seq')
      .execute();
    // The last one may have been stored with its answer still on the way.
    expect(stored.slice(0, texts.length).map(({ text }) => text)).toEqual(texts);
    expect(stored.length - texts.length).toBeLessThanOrEqual(1);
    const direct = clientFor(cluster.servers[1].url, user.accessToken);
    for (const [episodeId, updatedAt] of positions) {
      expect(Date.parse((await direct.get(`/progress/${episodeId}`)).updatedAt)).toBeGreaterThanOrEqual(
        Date.parse(updatedAt),
      );
    }
  }
}, 400_000);
