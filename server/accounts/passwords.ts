import { hash, verify } from '@node-rs/argon2';
import type { ServerContext } from '@/server/context';
import { RefusalError } from '@/types/refusal';
import type { Caller } from './authenticate';
import { endSessionsOf } from './sessions';
import type { UserRow } from './tables';
import { findUserByEmail, loadUser } from './users';

/** The library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

export async function isPasswordOf(user: UserRow | undefined, password: string): Promise<boolean> {
  if (user?.passwordHash) return verify(user.passwordHash, password.normalize());
  // As slow as a real check, so that timing does not tell which addresses have accounts.
  await hashPassword(password);
  return false;
}

export async function userWithPassword(
  context: ServerContext,
  email: string,
  password: string,
): Promise<UserRow> {
  await context.rateLimits.spend('password', email);
  const user = await findUserByEmail(context.db, email);
  if ((await isPasswordOf(user, password)) && user) return user;
  throw new RefusalError('wrong_credentials', 'That email and password do not match.', 'password');
}

export async function setPassword(
  context: ServerContext,
  caller: Caller,
  password: string,
  currentPassword = '',
): Promise<void> {
  const user = await loadUser(context.db, caller.id);
  await context.rateLimits.spend('password', user.email);
  if (user.passwordHash !== null && !(await isPasswordOf(user, currentPassword))) {
    throw new RefusalError('invalid', 'That is not your current password.', 'currentPassword');
  }
  await context.db
    .updateTable('users')
    .set({ passwordHash: await hashPassword(password) })
    .where('id', '=', user.id)
    .execute();
  await endSessionsOf(context, user.id, caller.sessionId);
}
