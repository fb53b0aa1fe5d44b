import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MAX_PICTURE_BYTES } from '@/server/storage/pictures';
import { formWith, setAvatar } from '@/tests/support/avatars';
import { useServer } from '@/tests/support/server';

const server = useServer();
const statusOf = async (url: string) => (await fetch(server.url + url)).status;

test('an avatar is a small square with no metadata, and replacing or removing it deletes the file', async () => {
  const user = await server.signUp();
  const first = await setAvatar(user);
  const served = Buffer.from(await (await fetch(server.url + first)).arrayBuffer());
  expect(await sharp(served).metadata()).toMatchObject({ width: 256, height: 256 });
  expect(served.includes('Ansel')).toBe(false);

  const second = await setAvatar(user);
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  expect((await user.delete('/me/avatar')).avatarUrl).toBeNull();
  expect(await statusOf(second)).toBe(404);
});

test('a refused upload keeps the avatar', async () => {
  const user = await server.signUp();
  const url = await setAvatar(user);
  expect((await user.call('PUT', '/me/avatar', formWith('not a picture'))).status).toBe(415);
  expect((await user.call('PUT', '/me/avatar', formWith(Buffer.alloc(MAX_PICTURE_BYTES + 1)))).status).toBe(
    413,
  );
  expect((await user.call('PUT', '/me/avatar', new FormData())).status).toBe(400);
  expect((await user.get('/me')).avatarUrl).toBe(url);
  expect(await statusOf(url)).toBe(200);
});

test('of avatars sent at once, only the one in use keeps its file', async () => {
  const user = await server.signUp();
  const urls = new Set(await Promise.all([1, 2, 3].map(() => setAvatar(user))));
  const inUse = (await user.get('/me')).avatarUrl;
  for (const url of urls) expect(await statusOf(url)).toBe(url === inUse ? 200 : 404);
});
