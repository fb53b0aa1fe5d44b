import { randomUUID } from 'node:crypto';
import { nameOffence } from '@/rules/report-wording';
import { DAY_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { sessionRoom, userRoom } from '@/server/realtime/realtime';
import { isSigned, sign } from '@/server/signatures';
import type { SignedIn } from '@/types/accounts';
import { RefusalError } from '@/types/refusal';
import { accessTokens } from './access-tokens';
import { signInAgain } from './authenticate';
import type { UserRow } from './tables';
import { loadUser, toAccount } from './users';

const IDLE_SESSION_LIFETIME_MS = 180 * DAY_MS;

function toSignedIn(context: ServerContext, user: UserRow, sessionId: string, generation: number): SignedIn {
  const claim = `${sessionId}.${generation}`;
  return {
    accessToken: accessTokens(context).issue(sessionId),
    refreshToken: `${claim}.${sign(context.secret, 'refresh-token', claim)}`,
    user: toAccount(context, user),
  };
}

export async function startSession(context: ServerContext, user: UserRow): Promise<SignedIn> {
  if (user.state === 'suspended') {
    const why = `This account is suspended for ${nameOffence(user.suspendedFor)}. Only staff can lift that.`;
    throw new RefusalError('suspended', why, 'email');
  }
  if (user.state !== 'active') signInAgain();
  const id = randomUUID();
  await context.db
    .insertInto('sessions')
    .values({ id, userId: user.id, generation: 0, expiresAt: context.now() + IDLE_SESSION_LIFETIME_MS })
    .execute();
  return toSignedIn(context, user, id, 0);
}

/**
 * A token stays good until its successor is used, so a lost response costs nothing.
 * One older than that can only be a copy, and ends the sign-in.
 */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<SignedIn> {
  const { db, now, secret } = context;
  const [id = '', given = '', signature = ''] = refreshToken.split('.');
  if (!isSigned(secret, 'refresh-token', `${id}.${given}`, signature)) signInAgain();
  const generation = Number(given) + 1;
  const session = await db
    .updateTable('sessions')
    .set({ generation, expiresAt: now() + IDLE_SESSION_LIFETIME_MS })
    .where('id', '=', id)
    .where('generation', '<=', generation)
    .where('expiresAt', '>', now())
    .returning('userId')
    .executeTakeFirst();
  const user = session && (await loadUser(db, session.userId));
  if (user?.state === 'active') return toSignedIn(context, user, id, generation);
  await endSession(context, id);
  return signInAgain();
}

export async function endSession(context: ServerContext, sessionId: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  context.realtime.io.in(sessionRoom(sessionId)).disconnectSockets(true);
}

/** Signs a user out everywhere, sockets included. */
export async function endSessionsOf(
  context: ServerContext,
  userId: string,
  keptSessionId = '',
): Promise<void> {
  const ended = await context.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', keptSessionId)
    .returning('id')
    .execute();
  for (const { id } of ended) context.realtime.io.in(sessionRoom(id)).disconnectSockets(true);
}

/** For after a commit that deleted all of the user's sessions. */
export function closeSocketsOf(context: ServerContext, userId: string): void {
  context.realtime.io.in(userRoom(userId)).disconnectSockets(true);
}
