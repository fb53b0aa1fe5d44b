import { expect, test } from 'vitest';
import { createApiClient, UnreachableError } from '@/services/api-client';
import { useServer } from '@/tests/support/server';
import { accountEndpoints } from '@/types/accounts';

const server = useServer();

async function deviceWithLapsedToken(answerRefresh = fetch) {
  const user = await server.signUp();
  const device = {
    user,
    refreshes: 0,
    tokens: { userId: user.id, accessToken: 'lapsed', refreshToken: user.refreshToken },
  };
  const client = createApiClient({
    serverUrl: () => server.url,
    tokens: {
      current: () => device.tokens,
      reload: async () => device.tokens,
      renewed: async ({ accessToken, refreshToken }) =>
        void (device.tokens = { userId: user.id, accessToken, refreshToken }),
      lapsed: async () => void (device.tokens = null),
    },
    fetch(url, init) {
      if (!String(url).endsWith('/auth/refresh')) return fetch(url, init);
      device.refreshes++;
      return answerRefresh(url, init);
    },
  });
  return Object.assign(device, { me: () => client.call(accountEndpoints.me, {}) });
}

test('calls that meet a 401 together share one refresh', async () => {
  const device = await deviceWithLapsedToken();
  const accounts = await Promise.all([device.me(), device.me(), device.me()]);
  expect(accounts.map(({ id }) => id)).toEqual(Array(3).fill(device.user.id));
  expect(device.refreshes).toBe(1);
});

test("a Wi-Fi portal's 401 signs nobody out", async () => {
  const device = await deviceWithLapsedToken(async () => new Response('<h1>Log in</h1>', { status: 401 }));
  await expect(device.me()).rejects.toBeInstanceOf(UnreachableError);
  expect(device.tokens).not.toBeNull();
});

test('a refused refresh returns to Sign in', async () => {
  const device = await deviceWithLapsedToken();
  await device.user.post('/auth/logout');
  await expect(device.me()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(device.tokens).toBeNull();
});
