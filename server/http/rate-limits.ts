import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, type RateLimiterAbstract } from 'rate-limiter-flexible';
import type { RateBucket } from '@/types/endpoint';
import { RefusalError } from '@/types/refusal';

type Bucket = RateBucket | 'password' | 'magicLink';

/** Calls allowed per `duration` seconds, for each user, or each network address when signed out. */
const ALLOWANCES: Record<Bucket, { points: number; duration: number }> = {
  general: { points: 3000, duration: 60 },
  auth: { points: 60, duration: 60 },
  post: { points: 240, duration: 60 },
  upload: { points: 60, duration: 60 },
  // These two are per email address, so that changing network does not help a guesser.
  password: { points: 15, duration: 300 },
  magicLink: { points: 5, duration: 900 },
};

export interface RateLimits {
  /** Counts one call, and refuses it when the allowance is spent. */
  spend(bucket: Bucket, key: string): Promise<void>;
}

interface SharedCounts {
  redis: Redis;
  prefix: string;
}

function createLimiter(bucket: Bucket, shared: SharedCounts | undefined): RateLimiterAbstract {
  const local = new RateLimiterMemory(ALLOWANCES[bucket]);
  if (!shared) return local;
  // While Redis is away, each server counts by itself.
  return new RateLimiterRedis({
    ...ALLOWANCES[bucket],
    storeClient: shared.redis,
    keyPrefix: `${shared.prefix}:${bucket}`,
    rejectIfRedisNotReady: true,
    insuranceLimiter: local,
  });
}

export function createRateLimits(enabled: boolean, shared?: SharedCounts): RateLimits {
  const limiters: Partial<Record<Bucket, RateLimiterAbstract>> = {};
  return {
    async spend(bucket, key) {
      if (!enabled) return;
      const limiter = (limiters[bucket] ??= createLimiter(bucket, shared));
      const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
      if (consumedPoints > ALLOWANCES[bucket].points) {
        throw new RefusalError('rate_limited', `Too many tries. Wait ${Math.ceil(msBeforeNext / 1000)} s.`);
      }
    },
  };
}
