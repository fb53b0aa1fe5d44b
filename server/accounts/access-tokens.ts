import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '@/rules/time';
import { perContext } from '@/server/context';
import { sign } from '@/server/signatures';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REMEMBERED_TOKENS = 25_000;

export const accessTokens = perContext(({ secret, now }) => {
  const key = sign(secret, 'access-token', 'key');
  const signToken = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the server's own clock.
  const verifyToken = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  // A playing device sends the same token every 10 s. fast-jwt's own cache hashes it each time.
  const verified = new LRUCache<string, { sid: string; exp: number }>({
    max: REMEMBERED_TOKENS,
    memoMethod: (token) => verifyToken(token),
  });
  return {
    issue: (sessionId: string): string =>
      signToken({ sid: sessionId, exp: Math.floor((now() + ACCESS_TOKEN_LIFETIME_MS) / 1000) }),
    sessionIdOf(token: unknown): string | undefined {
      try {
        const claims = verified.memo(token as string);
        return claims.exp * 1000 > now() ? claims.sid : undefined;
      } catch {
        return undefined;
      }
    },
  };
});
