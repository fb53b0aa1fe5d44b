import { createAdapter } from '@socket.io/redis-streams-adapter';
import type { ServerContext } from '@/server/context';
import { createRateLimits } from '@/server/http/rate-limits';
import { sign } from '@/server/signatures';
import { connectRedis } from './connect-redis';

const CATCH_UP_EVENT = 'catch-up';
/** Servers notice that Redis is back at nearly the same moment; this makes one reconnection of it. */
const CATCH_UP_AFTER_MS = 1000;

/** Shares socket events and rate limits with the other servers of this database. */
export async function joinCluster(context: ServerContext, redisUrl: string): Promise<void> {
  const { io } = context.realtime;
  const redis = await connectRedis(redisUrl, context.log);
  // Another install may use the same Redis.
  const prefix = `anime:${sign(context.secret, 'redis', '').slice(0, 12)}`;
  io.adapter(createAdapter(redis.client, { streamName: `${prefix}:events`, channelPrefix: prefix }));
  context.rateLimits = createRateLimits(context.config.RATE_LIMITS, { redis: redis.client, prefix });
  // The adapter reads "from now on" until it has seen an entry, and can miss what comes between two reads.
  io.to(prefix).emit(CATCH_UP_EVENT);

  // Events were missed while Redis was away. A client whose transport closes reconnects and catches up.
  let timer: NodeJS.Timeout | undefined;
  function makeClientsCatchUp(): void {
    clearTimeout(timer);
    timer = setTimeout(() => io.sockets.sockets.forEach((socket) => socket.conn.close()), CATCH_UP_AFTER_MS);
  }
  io.on(CATCH_UP_EVENT, makeClientsCatchUp);
  redis.onRecovered(() => {
    makeClientsCatchUp();
    io.serverSideEmit(CATCH_UP_EVENT);
  });

  context.onClose(async () => {
    clearTimeout(timer);
    await io.sockets.adapter.close();
    redis.disconnect();
  });
}
