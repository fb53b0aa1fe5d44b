import { expect, test } from 'vitest';
import { HOUR_MS } from '@/rules/time';
import { addEpisode, addTitle, befriend } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();

async function circle() {
  const [author, friend, stranger] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  await befriend(server.db, author, friend);
  await stranger.post(`/friends/${author.id}`);
  return { author, friend, stranger };
}

test('a status with its episode reaches friends only, live, and replaces the last one', async () => {
  const { author, friend, stranger } = await circle();
  const episode = await addEpisode(server.db, (await addTitle(server.db, { name: 'Night Tram' })).id, {
    number: 7,
  });
  const socket = await friend.connect();
  await author.post('/statuses', { text: 'First' });
  const status = await author.post('/statuses', { text: 'That ending!', episodeId: episode.id });
  expect(status).toMatchObject({
    author: { id: author.id },
    episode: { titleName: 'Night Tram', number: 7 },
  });
  expect((await friend.get('/statuses')).items).toEqual([status]);
  expect((await stranger.get('/statuses')).items).toEqual([]);
  await expect.poll(() => socket.received('status:changed')).toHaveLength(2);

  await server.db.deleteFrom('episodes').where('id', '=', episode.id).execute();
  expect((await author.get('/me/status')).status).toMatchObject({ text: 'That ending!', episode: null });
  await author.delete('/me/status');
  expect((await friend.get('/statuses')).items).toEqual([]);
  await author.post('/statuses', { text: 'Again' });
  await author.put(`/blocks/${friend.id}`);
  expect((await friend.get('/statuses')).items).toEqual([]);
  socket.close();
});

test('an over-long, empty or misattached status is refused, and the last one stays', async () => {
  const author = await server.signUp();
  const status = await author.post('/statuses', { text: 'x'.repeat(140) });
  const refusalOf = async (body: object) => (await author.call('POST', '/statuses', body)).body;
  expect(await refusalOf({ text: 'x'.repeat(141) })).toMatchObject({
    message: 'Use at most 140 characters.',
  });
  expect(await refusalOf({ text: '  ' })).toMatchObject({ code: 'invalid', field: 'text' });
  expect(await refusalOf({ text: 'Hi', episodeId: crypto.randomUUID() })).toMatchObject({
    code: 'not_found',
  });
  expect(await author.get('/me/status')).toEqual({ status });
});

test('a friend can report a status, and staff can remove it', async () => {
  const { author, friend, stranger } = await circle();
  const { id } = await author.post('/statuses', { text: 'Rude words' });
  const complaint = { targetType: 'status', targetId: id, reason: 'harassment' };
  expect((await stranger.call('POST', '/reports', complaint)).status).toBe(404);
  const report = await friend.post('/reports', complaint);
  await (await server.signUpStaff()).post(`/staff/reports/${report.id}`, { action: 'remove' });
  expect((await friend.get('/statuses')).items).toEqual([]);
  expect((await author.get('/me/status')).status).toMatchObject({ state: 'removed', text: '' });
});

test('a status is gone after 24 hours, and its row is swept', async () => {
  const { author, friend } = await circle();
  await author.post('/statuses', { text: 'For a day' });
  server.advanceClock(24 * HOUR_MS - 60_000);
  expect((await friend.get('/statuses')).items).toHaveLength(1);
  server.advanceClock(60_000);
  expect((await friend.get('/statuses')).items).toEqual([]);
  expect(await author.get('/me/status')).toEqual({ status: null });
  await server.worker.settle();
  server.advanceClock(HOUR_MS);
  await server.worker.settle();
  expect(await server.db.selectFrom('statuses').selectAll().execute()).toEqual([]);
});
