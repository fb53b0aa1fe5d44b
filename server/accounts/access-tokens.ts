import { createSigner, createVerifier } from 'fast-jwt';
import { MINUTE_MS } from '@/rules/time';
import { perContext } from '@/server/context';
import { sign } from '@/server/signatures';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export const accessTokens = perContext(({ secret, now }) => {
  const key = sign(secret, 'access-token', 'key');
  const signToken = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the server's own clock.
  const verifyToken = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  return {
    issue: (sessionId: string): string =>
      signToken({ sid: sessionId, exp: Math.floor((now() + ACCESS_TOKEN_LIFETIME_MS) / 1000) }),
    sessionIdOf(token: unknown): string | undefined {
      try {
        const claims: { sid: string; exp: number } = verifyToken(token as string);
        return claims.exp * 1000 > now() ? claims.sid : undefined;
      } catch {
        return undefined;
      }
    },
  };
});
