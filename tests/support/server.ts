import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { accessTokens } from '@/server/accounts/access-tokens';
import { readConfig } from '@/server/config';
import { openContext } from '@/server/context';
import { FEATURES } from '@/server/features';
import { startServer } from '@/server/start-server';
import { clientFor, signUp, type TestUser } from './client';
import { runAdmin } from './program';
import { scratchDir } from './scratch';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function createPostgresDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return clusterUrl.replace(/postgres$/, name);
}

/** Settings for a new, empty install on the database that this test project is for. */
export async function freshSettings(): Promise<Record<string, string>> {
  const onPostgres = process.env.TEST_DATABASE === 'postgres';
  return {
    DATA_DIR: scratchDir(),
    DATABASE_URL: onPostgres ? await createPostgresDatabase(process.env.TEST_POSTGRES_URL!) : '',
    WEB_DIR: resolve('dist/web'),
    PORT: '0',
    DEMO: '0',
    RATE_LIMITS: 'off',
  };
}

/** The real server, in this process, on a free loopback port. Pass another's `settings` to reopen its data. */
export async function startTestServer(
  overrides: Record<string, string> = {},
  features = FEATURES,
  startAt?: number,
) {
  const settings = { ...(await freshSettings()), ...overrides };
  let clockShiftMs = startAt === undefined ? 0 : startAt - Date.now();
  const context = await openContext(readConfig(settings), features, () => Date.now() + clockShiftMs);
  const running = await startServer(context);
  const url = `http://127.0.0.1:${context.config.PORT}`;
  const users: TestUser[] = [];

  async function newUser(details?: Record<string, unknown>): Promise<TestUser> {
    const user = await signUp(url, details);
    users.push(user);
    return user;
  }
  /** The clock keeps running from there. Users made by `signUp` get fresh access tokens. */
  function setClock(instant: number | string): void {
    clockShiftMs = new Date(instant).getTime() - Date.now();
    for (const user of users) {
      const accessToken = accessTokens(context).issue(user.refreshToken.split('.')[0]!);
      Object.assign(user, clientFor(url, accessToken), { accessToken });
    }
  }
  return {
    ...running,
    url,
    settings,
    context,
    db: context.db,
    anonymous: clientFor(url),
    signUp: newUser,
    async signUpStaff(details?: Record<string, unknown>) {
      const user = await newUser(details);
      await context.db.updateTable('users').set({ role: 'staff' }).where('id', '=', user.id).execute();
      return user;
    },
    setClock,
    advanceClock: (ms: number) => setClock(context.now() + ms),
    admin: (...args: string[]) => runAdmin(settings, args),
    close: () => context.close(),
  };
}

/** One server for the tests of a file or a `describe`. Its fields are there once they start. */
export function useServer(overrides?: Record<string, string>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  afterAll(() => server.close?.());
  return server;
}
