import { describe, expect, test } from 'vitest';
import { clientFor, PASSWORD } from '@/tests/support/client';
import { startTestServer, useServer } from '@/tests/support/server';

const server = useServer();
const post = (path, body) => server.anonymous.call('POST', path, body);
const details = {
  email: 'new@example.com',
  password: PASSWORD,
  username: 'newcomer',
  birthYear: 2000,
  ageConfirmed: true,
};

describe('sign-up', () => {
  test.each([
    [{ ageConfirmed: false }, 'ageConfirmed'],
    [{ birthYear: new Date().getUTCFullYear() - 11 }, 'birthYear'],
    [{ username: 'a b' }, 'username'],
    [{ password: 'short' }, 'password'],
    [{ email: 'nobody' }, 'email'],
    [{ timezone: 'Mars/Olympus' }, 'timezone'],
  ])('refuses %o, naming the field', async (change, field) => {
    expect(await post('/auth/signup', { ...details, ...change })).toMatchObject({
      status: 400,
      body: { code: 'invalid', field },
    });
  });

  test('ignores letter case and spaces, and stores an argon2id hash', async () => {
    const user = await server.signUp({ username: 'Mika', email: ' Mika@Example.com ' });
    expect((await post('/auth/signup', { ...details, username: 'MIKA' })).body.field).toBe('username');
    expect((await post('/auth/signup', { ...details, email: 'MIKA@example.com' })).body.field).toBe('email');
    const signedIn = await post('/auth/login', { email: 'mika@EXAMPLE.com', password: PASSWORD });
    expect(signedIn.body.user).toMatchObject({ id: user.id, username: 'Mika', role: 'user', level: 0 });
    expect(JSON.stringify(signedIn.body)).not.toContain('argon2');
    const row = await server.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.signUp();
  const wrong = await post('/auth/login', { email, password: 'not the password' });
  const unknown = await post('/auth/login', { email: 'unknown@example.com', password: PASSWORD });
  expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
});

test('every route needs a token unless it opts out, and staff routes need staff', async () => {
  const user = await server.signUp();
  for (const { method, path, access } of server.endpoints.filter(({ access }) => access !== 'public')) {
    const filled = path.replace(/:\w+/g, crypto.randomUUID());
    expect((await server.anonymous.call(method, filled)).status, path).toBe(401);
    if (access === 'staff') expect((await user.call(method, filled)).status, path).toBe(403);
  }
});

test('a refresh survives a lost response, and a stale copy ends the sign-in', async () => {
  const { refreshToken: first } = await server.signUp();
  const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
  await refresh(first);
  const second = (await refresh(first)).body.refreshToken;
  expect(second).not.toBe(first);
  const third = (await refresh(second)).body.refreshToken;
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third)).status).toBe(401);
});

test('an access token lapses after 15 minutes', async () => {
  const { accessToken } = await server.signUp();
  server.advanceClock(16 * 60_000);
  expect((await clientFor(server.url, accessToken).call('GET', '/me')).status).toBe(401);
});

test('signing out ends the token and its socket at once', async () => {
  const user = await server.signUp();
  const socket = await user.connect();
  await user.post('/auth/logout');
  expect((await user.call('GET', '/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('PATCH /me changes preferences, never the role or XP', async () => {
  const user = await server.signUp();
  expect(await user.patch('/me', { audio: 'dub', role: 'staff', xp: 900 })).toMatchObject({
    audio: 'dub',
    role: 'user',
    xp: 0,
  });
});

test('grant-staff and revoke-staff hold at once on a running server', async () => {
  const user = await server.signUp();
  expect((await server.admin('grant-staff', user.email.toUpperCase())).stdout).toContain(user.username);
  expect((await user.get('/me')).role).toBe('staff');
  await server.admin('revoke-staff', user.email);
  expect((await user.get('/me')).role).toBe('user');
  expect(await server.admin('grant-staff', 'unknown@example.com')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No account'),
  });
});

test('password guesses are limited', async () => {
  const limited = await startTestServer({ RATE_LIMITS: 'on' });
  const guess = () =>
    limited.anonymous.call('POST', '/auth/login', { email: 'a@example.com', password: 'guess' });
  const statuses = (await Promise.all(Array.from({ length: 16 }, guess))).map(({ status }) => status);
  await limited.close();
  expect(statuses.filter((status) => status === 429)).toHaveLength(1);
});

test('a new password needs the current one, and ends the other sign-ins', async () => {
  const user = await server.signUp();
  const other = (await post('/auth/login', { email: user.email, password: PASSWORD })).body;
  const password = 'a different password';
  expect((await user.call('PUT', '/me/password', { password })).body.field).toBe('currentPassword');
  await user.put('/me/password', { password, currentPassword: PASSWORD });
  expect((await clientFor(server.url, other.accessToken).call('GET', '/me')).status).toBe(401);
  expect((await user.get('/me')).hasPassword).toBe(true);
  expect((await post('/auth/login', { email: user.email, password })).status).toBe(200);
});
