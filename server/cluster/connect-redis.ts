import { Redis, type RedisOptions } from 'ioredis';
import type { Logger } from 'pino';
import { RefusalError } from '@/types/refusal';

const RECONNECT_MS = 250;
const COMMAND_TIMEOUT_MS = 2000;

export interface RedisLink {
  /** Fails at once while Redis is away, so that no call waits for it. */
  client: Redis;
  /** Fires when every connection is back after any was lost. */
  onRecovered(listener: () => void): void;
  disconnect(): void;
}

export async function connectRedis(url: string, log: Logger): Promise<RedisLink> {
  const connections: Redis[] = [];
  const listeners: (() => void)[] = [];
  let lastFault = 'no answer';
  let wasLost = false;

  function open(options: RedisOptions): Redis {
    const connection = new Redis(url, { retryStrategy: () => RECONNECT_MS, ...options });
    connections.push(connection);
    // Only the message: ioredis puts a failed command's arguments, such as the password, on its errors.
    connection.on('error', (error) => (lastFault = error.message));
    connection.on('reconnecting', () => {
      if (!wasLost) log.warn('Lost Redis. Until it is back, live events reach only this server’s users');
      wasLost = true;
    });
    connection.on('ready', () => {
      if (!wasLost || connections.some(({ status }) => status !== 'ready')) return;
      wasLost = false;
      listeners.forEach((listener) => listener());
    });
    return connection;
  }

  const client = open({
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  // The adapter's reader is a duplicate that retries with no pause, so its commands must wait, not fail.
  client.duplicate = () => open({ lazyConnect: true, maxRetriesPerRequest: null });
  await client.connect().catch(() => {
    client.disconnect();
    throw new RefusalError('unavailable', `REDIS_URL could not be reached: ${lastFault}`);
  });
  return {
    client,
    onRecovered: (listener) => void listeners.push(listener),
    disconnect: () => connections.forEach((connection) => connection.disconnect()),
  };
}
