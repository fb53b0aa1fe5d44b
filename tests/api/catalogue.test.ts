import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { addEpisode, addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();

function formWith(content: Uint8Array | string): FormData {
  const form = new FormData();
  form.set('file', new Blob([Buffer.from(content)]), 'cover.png');
  return form;
}

test('an empty catalogue still offers genres for onboarding', async () => {
  const user = await server.signUp();
  expect(await user.get('/titles')).toEqual({ items: [] });
  expect((await user.get('/genres')).items).toContain('Slice of Life');
});

test('browsing pages through a genre once, playable titles first', async () => {
  const user = await server.signUp();
  for (let count = 0; count < 60; count++) await addTitle(server.db, { genres: ['Mecha'] });
  const playable = await addTitle(server.db, { name: 'Zinc', genres: ['Mecha'] });
  const other = await addTitle(server.db, { genres: ['Slice of Life'] });
  for (const number of [12.5, 0, 2]) await addEpisode(server.db, playable.id, { number });
  await markCatalogueChanged(server.db);

  const first = await user.get('/titles?genre=mecha');
  const second = await user.get(`/titles?genre=mecha&cursor=${first.nextCursor}`);
  const ids = [...first.items, ...second.items].map((title) => title.id);
  expect([ids.length, new Set(ids).size, ids[0], second.nextCursor]).toEqual([
    61,
    61,
    playable.id,
    undefined,
  ]);
  expect((await user.get('/titles?q=slice&genre=&externalId=')).items).toMatchObject([{ id: other.id }]);
  expect((await user.get(`/titles?externalId=${other.externalId}`)).items).toMatchObject([{ id: other.id }]);
  expect((await user.get(`/titles/${playable.id}`)).episodes).toMatchObject([
    { number: 0 },
    { number: 2 },
    { number: 12.5 },
  ]);
});

test('bad requests are refused', async () => {
  const user = await server.signUp();
  expect((await server.anonymous.call('GET', '/titles')).status).toBe(401);
  expect((await user.call('GET', `/titles/${randomUUID()}`)).status).toBe(404);
  for (const query of ['externalId=abc', 'externalId=99999999999', 'cursor=x', `q=${'a'.repeat(201)}`]) {
    expect((await user.call('GET', `/titles?${query}`)).status).toBe(400);
  }
});

test('only staff upload covers, which are resized and replace the old file', async () => {
  const [user, staff, title] = [await server.signUp(), await server.signUpStaff(), await addTitle(server.db)];
  const path = `/staff/titles/${title.id}/cover`;
  const picture = await sharp({ create: { width: 1200, height: 1800, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  expect((await user.call('PUT', path, formWith(picture))).status).toBe(403);
  const old = await staff.put(path, formWith(picture));
  const { coverUrl } = await staff.put(path, formWith(picture));
  expect((await staff.call('PUT', path, formWith('not a picture'))).status).toBe(415);

  const served = await (await fetch(server.url + coverUrl)).arrayBuffer();
  expect(await sharp(served).metadata()).toMatchObject({ format: 'webp', width: 600, height: 900 });
  expect((await fetch(server.url + old.coverUrl)).status).toBe(404);
});
