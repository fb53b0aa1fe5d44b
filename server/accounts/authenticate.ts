import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { perContext, type ServerContext } from '@/server/context';
import { precompiledForRows } from '@/server/db/portable';
import { RefusalError } from '@/types/refusal';
import { accessTokens } from './access-tokens';
import type { UserRow } from './tables';

export interface Caller extends Pick<UserRow, 'id' | 'role' | 'timezone'> {
  sessionId: string;
}

export function signInAgain(): never {
  throw new RefusalError('unauthenticated', 'Sign in to continue.');
}

const callers = perContext(({ db }) => {
  const query = precompiledForRows((count) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'users.role', 'users.timezone', 'sessions.id as sessionId'])
      .where('sessions.id', 'in', Array<string>(count).fill(''))
      .where((eb) => eb('users.state', '=', sql.lit('active' as const))),
  );
  async function loadCallers(sessionIds: readonly string[]): Promise<(Caller | undefined)[]> {
    const found = await query(
      db,
      sessionIds.map((id) => [id]),
    );
    const bySession = new Map(found.map((caller) => [caller.sessionId, caller]));
    return sessionIds.map((id) => bySession.get(id));
  }
  // Calls that arrive in one turn of the event loop share a statement.
  return new DataLoader(loadCallers, { cache: false, batchScheduleFn: setImmediate });
});

/** Read for every call, so that a sign-out, a suspension or a change of role holds at once. */
export async function callerOfSession(context: ServerContext, sessionId: string): Promise<Caller> {
  return (await callers(context).load(sessionId)) ?? signInAgain();
}

export async function authenticate(context: ServerContext, token: unknown): Promise<Caller> {
  return callerOfSession(context, accessTokens(context).sessionIdOf(token) ?? signInAgain());
}
