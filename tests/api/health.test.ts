import { expect, test } from 'vitest';
import { useServer } from '@/tests/support/server';

const server = useServer();

test('/health needs no token, and the OpenAPI document lists every route', async () => {
  expect(await server.anonymous.get('/health')).toEqual({ ok: true });
  const { paths } = await server.anonymous.get('/openapi.json');
  expect(Object.values(paths).flatMap((methods) => Object.keys(methods as object))).toHaveLength(
    server.endpoints.length,
  );
});

test('the token that signs HTTP calls in also opens a socket', async () => {
  const socket = await (await server.signUp()).connect();
  expect(await socket.emitWithAck('no:such-event', {})).toMatchObject({ ok: false, code: 'not_found' });
  await expect(server.anonymous.connect()).rejects.toThrow('Sign in');
});

test("no HTTP cache may keep the API's answers", async () => {
  const user = await server.signUp();
  expect((await user.call('GET', '/me')).headers.get('cache-control')).toBe('no-store');
});
