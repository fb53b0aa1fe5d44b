import { randomUUID } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { STAFF_PAGE_SIZE } from '@/server/safety/queue';
import { setAvatar } from '@/tests/support/avatars';
import { PASSWORD, type TestUser } from '@/tests/support/client';
import { report, useServerWithPosts } from '@/tests/support/reportable-posts';

const { server, addPost } = useServerWithPosts();
let staff: TestUser, colleague: TestUser, reporter: TestUser, author: TestUser;
beforeAll(async () => {
  [staff, colleague] = [await server.signUpStaff(), await server.signUpStaff()];
  [reporter, author] = [await server.signUp(), await server.signUp()];
});

const asTarget = ({ id }: TestUser) => ({ targetType: 'user', targetId: id });
const statusOf = async (url: string) => (await fetch(server.url + url)).status;
const decide = (by: TestUser, id: string, action: string, more = {}) =>
  by.call('POST', `/staff/reports/${id}`, { action, ...more });
const listed = async (id: string, state = 'open') =>
  (await staff.get(`/staff/reports?state=${state}`)).items.find((item: any) => item.id === id);

test('content that its author deletes is still previewed, until the report is resolved', async () => {
  const post = await addPost(author, 'Rude words', ['m4a', 'a voice']);
  const filed = await report(reporter, post.target, { note: ' Listen to the end ' });
  expect(filed).toEqual({ id: expect.any(String), state: 'open' });
  await post.deleteAsAuthor();

  const item = await listed(filed.id);
  expect(item).toMatchObject({
    ...post.target,
    note: 'Listen to the end',
    author: { username: author.username },
    reporter: { username: reporter.username },
    preview: { text: 'Rude words', media: { kind: 'voice' } },
  });
  expect(await (await fetch(server.url + item.preview.media.url)).text()).toBe('a voice');
  expect((await decide(staff, filed.id, 'remove')).body).toEqual({ id: filed.id, state: 'actioned' });
  expect(await statusOf(item.preview.media.url)).toBe(404);
  expect(await listed(filed.id, 'actioned')).toMatchObject({
    reviewerId: staff.id,
    preview: { text: null, media: null },
  });
});

test('a removal stops the file at once, reaches open screens and resolves the other reports of it', async () => {
  const post = await addPost(author, 'Spam', ['mp4', 'a clip']);
  const [first, second] = [await report(reporter, post.target), await report(colleague, post.target)];
  const unrelated = await report(reporter, (await addPost(author, 'Other')).target);
  const sockets = [await author.connect(), await colleague.connect()] as const;
  onTestFinished(() => sockets.forEach((socket) => socket.close()));
  const secondCopy = (await listed(second.id)).preview.media.url;
  expect(await statusOf(post.url)).toBe(200);

  await decide(staff, first.id, 'remove');
  expect([await statusOf(post.url), await statusOf(secondCopy)]).toEqual([404, 404]);
  expect(await listed(second.id, 'actioned')).toBeDefined();
  expect(await listed(unrelated.id)).toBeDefined();
  await expect.poll(() => sockets[0].received('content:removed')).toEqual([post.target]);
  await expect.poll(() => sockets[1].received('reports:changed')).not.toEqual([]);
  expect(sockets[0].received('reports:changed')).toEqual([]);
});

test('dismissing keeps the content, its file and the other reports', async () => {
  const post = await addPost(author, 'Fine', ['webp', 'a picture']);
  const [first, second] = [await report(reporter, post.target), await report(colleague, post.target)];
  expect((await decide(staff, first.id, 'dismiss')).body.state).toBe('dismissed');
  expect([post.isLive(), await statusOf(post.url)]).toEqual([true, 200]);
  expect(await statusOf((await listed(second.id)).preview.media.url)).toBe(200);
});

test('of two staff acting at once, one verdict stands and the other is told', async () => {
  for (let round = 0; round < 5; round++) {
    const post = await addPost(author, 'Contested');
    const { id } = await report(reporter, post.target);
    const [removal, dismissal] = await Promise.all([
      decide(staff, id, 'remove'),
      decide(colleague, id, 'dismiss'),
    ]);
    expect([removal.status, dismissal.status].sort()).toEqual([200, 409]);
    expect(post.isLive()).toBe(dismissal.status === 200);

    const { target } = await addPost(author, 'Reported twice');
    const [one, other] = [await report(reporter, target), await report(reporter, target)];
    const answers = await Promise.all([
      decide(staff, one.id, 'remove'),
      decide(colleague, other.id, 'remove'),
    ]);
    expect(answers.map(({ body }) => body.state)).toEqual(['actioned', 'actioned']);
  }
});

test('a suspended user is signed out everywhere and told why, until it is lifted', async () => {
  const user = await server.signUp();
  const socket = await user.connect();
  const post = await addPost(user, 'Threat');
  const { id } = await report(reporter, post.target);
  const signIn = () =>
    server.anonymous.call('POST', '/auth/login', { email: user.email, password: PASSWORD });

  expect((await decide(staff, id, 'suspend', { alsoRemove: true })).body.state).toBe('actioned');
  expect(post.isLive()).toBe(false);
  expect((await user.call('GET', '/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(user.connect()).rejects.toThrow('Sign in');
  expect(await signIn()).toMatchObject({
    status: 403,
    body: { code: 'suspended', message: expect.stringContaining('harassment') },
  });
  expect((await staff.get('/staff/suspensions')).items).toMatchObject([
    { id: user.id, reason: 'harassment' },
  ]);

  await staff.delete(`/staff/suspensions/${user.id}`);
  expect((await staff.get('/staff/suspensions')).items).toEqual([]);
  // A retry of the old verdict must not suspend them again.
  await decide(staff, id, 'suspend');
  expect((await signIn()).status).toBe(200);
  expect((await user.call('GET', '/me')).status).toBe(401);
});

test('staff cannot suspend themselves, and the report stays open', async () => {
  const { id } = await report(reporter, asTarget(staff));
  expect((await decide(staff, id, 'suspend')).status).toBe(403);
  expect(await listed(id)).toBeDefined();
});

test('a block stops neither from reporting the other, and removing takes a user’s picture', async () => {
  const [blocker, blocked] = [await server.signUp(), await server.signUp()];
  const avatarUrl = await setAvatar(blocked);
  await server.db
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: 0 })
    .execute();
  const [withPicture, without] = [
    await report(blocker, asTarget(blocked)),
    await report(blocked, asTarget(blocker)),
  ];

  expect((await decide(staff, without.id, 'remove')).status).toBe(400);
  expect((await decide(staff, withPicture.id, 'remove')).status).toBe(200);
  expect([(await blocked.get('/me')).avatarUrl, await statusOf(avatarUrl)]).toEqual([null, 404]);
});

test('a report outlives its reporter’s account, without their name or note', async () => {
  const leaver = await server.signUp();
  const { id } = await report(leaver, asTarget(author), { note: 'In my own words' });
  await leaver.delete('/me');
  await expect.poll(() => listed(id)).toMatchObject({ reporter: null, note: null });
});

test('bad reports and callers who are not staff are refused', async () => {
  const refusalOf = async (changes: object) =>
    (await reporter.call('POST', '/reports', { ...asTarget(author), reason: 'spam', ...changes })).body;
  expect(await refusalOf({ reason: 'boring' })).toMatchObject({ code: 'invalid', field: 'reason' });
  expect(await refusalOf({ note: 'x'.repeat(1001) })).toMatchObject({ code: 'invalid', field: 'note' });
  expect(await refusalOf({ targetId: reporter.id })).toMatchObject({ code: 'invalid' });
  expect(await refusalOf({ targetId: randomUUID() })).toMatchObject({ code: 'not_found' });
  expect(await refusalOf({ targetType: 'comment' })).toMatchObject({ code: 'not_found' });

  const { id } = await report(reporter, asTarget(author));
  expect((await decide(reporter, id, 'dismiss')).status).toBe(403);
  for (const path of ['/staff/reports', '/staff/suspensions'])
    expect((await reporter.call('GET', path)).status).toBe(403);
  expect((await decide(staff, randomUUID(), 'dismiss')).status).toBe(404);
});

test('the queue is paged, with no report lost or doubled', async () => {
  const filed = await Promise.all(
    Array.from({ length: STAFF_PAGE_SIZE + 1 }, () => report(reporter, asTarget(author))),
  );
  const first = await staff.get('/staff/reports');
  const second = await staff.get(`/staff/reports?cursor=${first.nextCursor}`);
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids).toEqual(expect.arrayContaining(filed.map(({ id }) => id)));
});
