import { expect, test } from 'vitest';
import { MAX_PICTURE_BYTES } from '@/server/storage/pictures';
import { openClan, photoWithMetadata, pictureForm } from '@/tests/support/clans';
import type { TestUser } from '@/tests/support/client';
import { readAllPages } from '@/tests/support/members';
import { useServer } from '@/tests/support/server';

const server = useServer();
const statusOf = async (mediaUrl: string) => (await fetch(server.url + mediaUrl)).status;
const postPhoto = async (user: TestUser, clan: string, text = '') =>
  user.post(`${clan}/picture-posts`, pictureForm(await photoWithMetadata(), text));

async function clanOfThree() {
  const [owner, ann, ben] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  return { owner, ann, ben, clan: await openClan(server, owner, ann, ben) };
}

test('members post and read a paged feed, live; outsiders do neither', async () => {
  const { ann, ben, clan } = await clanOfThree();
  const outsider = await server.signUp();
  const clanId = (await ann.get(clan)).id;
  const [inside, outside] = await Promise.all([ben.connect(), outsider.connect()]);
  expect(await inside.emitWithAck('clan:watch', { clanId })).toEqual({ ok: true });
  expect(await outside.emitWithAck('clan:watch', { clanId })).toMatchObject({ ok: false, code: 'forbidden' });
  const texts = Array.from({ length: 25 }, (_, index) => `Post ${index}`);
  for (const text of texts) {
    server.advanceClock(1000);
    await ann.post(`${clan}/posts`, { text });
  }
  expect((await readAllPages(ben, `${clan}/posts`)).map(({ text }) => text)).toEqual(texts.toReversed());
  await expect.poll(() => inside.received('clan:changed')).toHaveLength(25);
  expect((await outsider.call('GET', `${clan}/posts`)).status).toBe(403);
  expect((await outsider.call('POST', `${clan}/posts`, { text: 'Hello' })).status).toBe(403);
  await expect(postPhoto(outsider, clan)).rejects.toThrow('403');
  for (const text of ['', 'x'.repeat(2001)]) {
    expect(await ann.call('POST', `${clan}/posts`, { text })).toMatchObject({
      status: 400,
      body: { field: 'text' },
    });
  }
  inside.close();
  outside.close();
});

test('a picture is judged by its content, limited in size, and loses its metadata', async () => {
  const { ann, clan } = await clanOfThree();
  const text = `${'x\n'.repeat(999)}xx`;
  const post = await postPhoto(ann, clan, text);
  expect(post.text).toBe(text);
  const served = await fetch(server.url + post.mediaUrl);
  expect(served.headers.get('content-type')).toBe('image/webp');
  expect(await served.text()).not.toContain('Secret Name');
  const upload = async (content: Buffer) =>
    (await ann.call('POST', `${clan}/picture-posts`, pictureForm(content, ''))).status;
  expect(await upload(Buffer.from('Not a picture'))).toBe(415);
  expect(await upload(Buffer.alloc(MAX_PICTURE_BYTES + 1))).toBe(413);
  await expect(postPhoto(ann, clan, 'x'.repeat(2001))).rejects.toThrow('at most 2000');
  expect((await ann.get(`${clan}/posts`)).items).toHaveLength(1);
});

test('its author, a moderator or staff can remove a post, and its picture stops being served', async () => {
  const { owner, ann, ben, clan } = await clanOfThree();
  const [own, moderated, reported] = await Promise.all([1, 2, 3].map(() => postPhoto(ann, clan, 'Look')));
  const outsider = await server.signUp();
  const otherClan = await openClan(server, outsider);
  expect((await ben.call('DELETE', `${clan}/posts/${own.id}`)).status).toBe(403);
  expect((await outsider.call('DELETE', `${otherClan}/posts/${own.id}`)).status).toBe(404);
  await ann.delete(`${clan}/posts/${own.id}`);
  await owner.delete(`${clan}/posts/${moderated.id}`);
  const complaint = { targetType: 'clanPost', targetId: reported.id, reason: 'spam' };
  expect((await outsider.call('POST', '/reports', complaint)).status).toBe(404);
  const report = await ben.post('/reports', complaint);
  await (await server.signUpStaff()).post(`/staff/reports/${report.id}`, { action: 'remove' });
  expect((await ann.get(`${clan}/posts`)).items).toMatchObject(
    Array(3).fill({ state: 'removed', text: '', mediaUrl: null }),
  );
  for (const { mediaUrl } of [own, moderated, reported]) expect(await statusOf(mediaUrl)).toBe(404);
});

test('a block hides posts and members both ways, and from nobody else', async () => {
  const { owner, ann, ben, clan } = await clanOfThree();
  for (const user of [ann, ben]) await user.post(`${clan}/posts`, { text: 'Hello' });
  await ann.put(`/blocks/${ben.id}`);
  for (const user of [ann, ben]) {
    expect((await user.get(`${clan}/posts`)).items).toMatchObject([{ author: { id: user.id } }]);
    expect((await user.get(`${clan}/members`)).items).toMatchObject([{ id: owner.id }, { id: user.id }]);
  }
  expect((await owner.get(`${clan}/posts`)).items).toHaveLength(2);
});

test('pictures go with a deleted account, and with a clan that empties', async () => {
  const { owner, ann, ben, clan } = await clanOfThree();
  const [anns, bens] = [await postPhoto(ann, clan), await postPhoto(ben, clan)];
  await ann.delete('/me');
  expect((await owner.get(`${clan}/posts`)).items).toMatchObject([{ id: bens.id }]);
  await expect.poll(() => statusOf(anns.mediaUrl)).toBe(404);
  expect(await statusOf(bens.mediaUrl)).toBe(200);
  for (const user of [ben, owner]) await user.delete(`${clan}/membership`);
  await expect.poll(() => statusOf(bens.mediaUrl)).toBe(404);
});
