import { sql } from 'kysely';
import { perContext, type ServerContext } from '@/server/context';
import { precompiled } from '@/server/db/portable';
import { RefusalError } from '@/types/refusal';
import { accessTokens } from './access-tokens';
import type { UserRow } from './tables';

export interface Caller extends Pick<UserRow, 'id' | 'role' | 'timezone'> {
  sessionId: string;
}

export function signInAgain(): never {
  throw new RefusalError('unauthenticated', 'Sign in to continue.');
}

const callerQuery = perContext(({ db }) =>
  precompiled(
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'users.role', 'users.timezone', 'sessions.id as sessionId'])
      .where('sessions.id', '=', '')
      .where((eb) => eb('users.state', '=', sql.lit('active' as const))),
  ),
);

/** Read for every call, so that a sign-out, a suspension or a change of role holds at once. */
export async function callerOfSession(context: ServerContext, sessionId: string): Promise<Caller> {
  const [caller] = await callerQuery(context)(context.db, sessionId);
  return caller ?? signInAgain();
}

export async function authenticate(context: ServerContext, token: unknown): Promise<Caller> {
  return callerOfSession(context, accessTokens(context).sessionIdOf(token) ?? signInAgain());
}
