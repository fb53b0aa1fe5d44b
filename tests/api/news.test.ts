import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { makePicture } from '../support/picture';
import { addTitle } from '../support/rows';
import { useServer } from '../support/server';

const server = useServer();
const STORY = { headline: 'A second season', body: 'It starts in spring.' };
const storedImages = (): string[] => readdirSync(server.context.media.pathOf('news'));

function formOf(content: Buffer | string): FormData {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(Buffer.from(content))]), 'picture.png');
  return form;
}

it('lets staff publish, edit and remove, and viewers only read', async () => {
  const [staff, viewer] = [await server.signUpStaff(), await server.signUp()];
  const [first, second] = [await addTitle(server.db), await addTitle(server.db)];
  const { id, publishedAt } = await staff.post('/staff/news', {
    ...STORY,
    titleIds: [second.id, first.id, second.id],
  });
  expect(await viewer.get(`/news/${id}`)).toMatchObject({
    ...STORY,
    titles: [{ id: second.id }, { id: first.id }],
  });
  expect((await viewer.call('POST', '/staff/news', STORY)).status).toBe(403);
  for (const method of ['PATCH', 'DELETE'])
    expect((await viewer.call(method, `/staff/news/${id}`, STORY)).status).toBe(403);

  await staff.patch(`/staff/news/${id}`, { titleIds: [first.id] });
  await staff.patch(`/staff/news/${id}`, { headline: 'Delayed' });
  expect(await viewer.get(`/news/${id}`)).toMatchObject({
    ...STORY,
    headline: 'Delayed',
    publishedAt,
    titles: [{ id: first.id }],
  });
  await staff.delete(`/staff/news/${id}`);
  expect((await viewer.call('GET', `/news/${id}`)).status).toBe(404);
  expect((await viewer.get('/news')).items).toEqual([]);
});

it.each([
  ['headline', { headline: '  ' }],
  ['body', { body: 'x'.repeat(20_001) }],
  ['titleIds', { titleIds: [randomUUID()] }],
])('refuses a bad %s, and publishes nothing', async (field, bad) => {
  const staff = await server.signUpStaff();
  expect(await staff.call('POST', '/staff/news', { ...STORY, ...bad })).toMatchObject({
    status: 400,
    body: { field },
  });
  expect((await staff.get('/news')).items).toEqual([]);
});

it('keeps one image for an article, and none once it is removed', async () => {
  const staff = await server.signUpStaff();
  const path = `/staff/news/${(await staff.post('/staff/news', STORY)).id}`;
  const picture = formOf(await makePicture());
  await staff.put(`${path}/image`, picture);
  const { imageUrl } = await staff.put(`${path}/image`, picture);
  expect((await staff.call('PUT', `${path}/image`, formOf('not a picture'))).status).toBe(415);
  expect((await staff.call('PUT', `/staff/news/${randomUUID()}/image`, picture)).status).toBe(404);
  await expect.poll(storedImages).toHaveLength(1);
  expect((await fetch(server.url + imageUrl)).headers.get('content-type')).toBe('image/webp');
  expect((await staff.delete(`${path}/image`)).imageUrl).toBeNull();
  await staff.put(`${path}/image`, picture);
  await staff.delete(path);
  await expect.poll(storedImages).toEqual([]);
});

it('keeps an article when its author’s account is deleted', async () => {
  const [staff, viewer] = [await server.signUpStaff(), await server.signUp()];
  const { id, authorId } = await staff.post('/staff/news', STORY);
  expect(authorId).toBe(staff.id);
  await staff.delete('/me');
  await expect.poll(() => viewer.get(`/news/${id}`)).toMatchObject({ ...STORY, authorId: null });
});

it('pages newest first, through articles of one instant', async () => {
  await server.db.deleteFrom('newsArticles').execute();
  const rows = Array.from({ length: 30 }, (_, index) => ({
    ...STORY,
    id: randomUUID(),
    publishedAt: index === 0 ? 2000 : 1000,
  }));
  await server.db.insertInto('newsArticles').values(rows).execute();
  const viewer = await server.signUp();
  const first = await viewer.get('/news');
  const second = await viewer.get(`/news?cursor=${first.nextCursor}`);
  expect(first.items[0].id).toBe(rows[0].id);
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    rows.map(({ id }) => id).sort(),
  );
});
