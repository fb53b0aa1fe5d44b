import { mkdirSync } from 'node:fs';
import { pino, type Logger } from 'pino';
import type { Config } from './config';
import { connectDatabase } from './db/connect';
import { migrate } from './db/migrate';
import type { Db } from './db/schema';
import { loadSecret } from './db/server-facts';
import type { Feature } from './feature';
import { createRateLimits, type RateLimits } from './http/rate-limits';
import { createRealtime, type Realtime } from './realtime/realtime';
import { createMediaStore, type MediaStore } from './storage/media-store';

/** What the server and the admin commands share. */
export interface ServerContext {
  config: Config;
  db: Db;
  log: Logger;
  /** Epoch milliseconds. Server code reads the time only here, so that tests can move it. */
  now(): number;
  secret: string;
  media: MediaStore;
  realtime: Realtime;
  rateLimits: RateLimits;
  features: Feature[];
  /** Present when metrics are on. `call` is a route's pattern or an event's name, never what a caller sent. */
  recordCall?(call: string, outcome: string, elapsedMs: number): void;
  /** Registers work to do at shutdown, while the database is still open. */
  onClose(cleanUp: () => unknown): void;
  close(): Promise<void>;
}

export async function openContext(
  config: Config,
  features: Feature[],
  now: () => number = Date.now,
): Promise<ServerContext> {
  for (const folder of [config.DATA_DIR, config.MEDIA_DIR])
    mkdirSync(folder, { recursive: true, mode: 0o700 });
  const log = pino({ level: config.LOG_LEVEL });
  const db = await connectDatabase(config, log);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const secret = await loadSecret(db);
  const cleanUps: (() => unknown)[] = [() => db.destroy()];
  return {
    config,
    db,
    log,
    now,
    secret,
    features,
    media: createMediaStore(config.MEDIA_DIR, secret, now),
    realtime: createRealtime(config.REDIS_URL !== undefined),
    rateLimits: createRateLimits(config.RATE_LIMITS),
    onClose: (cleanUp) => void cleanUps.unshift(cleanUp),
    async close() {
      for (const cleanUp of cleanUps.splice(0)) await cleanUp();
    },
  };
}

/** Gives each server its own copy of in-memory state, such as an index or a prepared query. */
export function perContext<State>(
  create: (context: ServerContext) => State,
): (context: ServerContext) => State {
  const states = new WeakMap<ServerContext, State>();
  return (context) => {
    if (!states.has(context)) states.set(context, create(context));
    return states.get(context) as State;
  };
}
