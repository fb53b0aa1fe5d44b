import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { afterAll, beforeAll } from 'vitest';
import { startPostgres } from '@/scripts/local-postgres.mjs';
import { startRedis } from '@/scripts/local-redis.mjs';
import { readConfig } from '@/server/config';
import { openContext } from '@/server/context';
import { FEATURES } from '@/server/features';
import { spawnServer } from './program';
import { freshSettings } from './server';

/** Deals connections to the servers in turn, and skips one that has died. */
async function startBalancer(servers: Awaited<ReturnType<typeof spawnServer>>[]) {
  const open = new Set<Socket>();
  let turn = 0;
  const balancer = createServer((client) => {
    const alive = servers.filter(({ child }) => !child.killed);
    const upstream = connect(Number(new URL(alive[turn++ % alive.length].url).port), '127.0.0.1');
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      open.add(from);
      from.on('error', () => undefined).on('close', () => (open.delete(from), to.destroy()));
      from.pipe(to);
    }
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(balancer.address() as AddressInfo).port}`,
    close: () => (open.forEach((socket) => socket.destroy()), balancer.close()),
  };
}

async function startCluster(overrides: Record<string, string>) {
  const [postgres, redis] = await Promise.all([startPostgres({ durable: true }), startRedis()]);
  const settings = {
    ...(await freshSettings()),
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    ...overrides,
  };
  // Together, so that both meet a database with no tables.
  const servers = await Promise.all([spawnServer(settings), spawnServer(settings)]);
  const balancer = await startBalancer(servers);
  // As an admin command has it: the database, with no sockets and no worker.
  const context = await openContext(readConfig({ ...settings, LOG_LEVEL: 'silent' }), FEATURES);
  async function close() {
    balancer.close();
    await Promise.all([context.close(), ...servers.map((server) => server.stop('SIGKILL'))]);
    await Promise.all([postgres.remove(), redis.halt()]);
  }
  return { url: balancer.url, servers, postgres, redis, settings, context, db: context.db, close };
}

/** Two server processes that share PostgreSQL, Redis and a media folder, behind one address. */
export function useCluster(overrides: Record<string, string> = {}) {
  const cluster = {} as Awaited<ReturnType<typeof startCluster>>;
  beforeAll(async () => void Object.assign(cluster, await startCluster(overrides)));
  afterAll(() => cluster.close?.());
  return cluster;
}
