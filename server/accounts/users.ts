import { randomUUID } from 'node:crypto';
import { levelOf, shownStreak } from '@/rules/standing';
import { localDate } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import { toFlag, type Db, type Trx } from '@/server/db/schema';
import { accountChanged } from '@/types/account-events';
import { MINIMUM_AGE, type Account, type Member, type Newcomer, type Preferences } from '@/types/accounts';
import { notFound, RefusalError } from '@/types/refusal';
import type { UserRow } from './tables';

export async function loadUser(db: Db, id: string): Promise<UserRow> {
  return (
    (await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst()) ?? notFound('user')
  );
}

/** Holds the user's row until commit. Undefined once their account is deleted. */
export function lockUser(trx: Trx, id: string): Promise<UserRow | undefined> {
  const query = trx.selectFrom('users').selectAll().where('id', '=', id).where('state', '!=', 'deleted');
  return locked(trx, query).executeTakeFirst();
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export const MEMBER_COLUMNS = ['users.id', 'users.username', 'users.avatarKey'] as const;

export function toMember(
  context: ServerContext,
  user: Pick<UserRow, 'id' | 'username' | 'avatarKey'>,
): Member {
  return { id: user.id, username: user.username, avatarUrl: context.media.pictureUrlOf(user.avatarKey) };
}

export function toAccount(context: ServerContext, user: UserRow): Account {
  const { email, role, theme, timezone, audio, quality, subtitleLang, xp, lastWatchDate } = user;
  return {
    ...toMember(context, user),
    ...{ email, role, theme, timezone, audio, quality, subtitleLang, xp, lastWatchDate },
    genres: JSON.parse(user.genres),
    episodeAlerts: user.episodeAlerts === 1,
    chatAlerts: user.chatAlerts === 1,
    hasPassword: user.passwordHash !== null,
    level: levelOf(xp),
    streakDays: shownStreak(user.streakDays, lastWatchDate, localDate(context.now(), timezone)),
  };
}

/** Tells the user's devices about a committed change to their row. */
export async function announceAccount(context: ServerContext, userId: string): Promise<Account> {
  const account = toAccount(context, await loadUser(context.db, userId));
  context.realtime.toUsers(userId, accountChanged, account);
  return account;
}

export async function createUser(
  context: ServerContext,
  db: Db,
  { username, birthYear, timezone = 'UTC' }: Newcomer,
  credentials: Pick<UserRow, 'email' | 'passwordHash' | 'emailProvedAt'>,
): Promise<UserRow> {
  if (new Date(context.now()).getUTCFullYear() - birthYear < MINIMUM_AGE) {
    throw new RefusalError('invalid', `You must be ${MINIMUM_AGE} or over to join.`, 'birthYear');
  }
  const profile = { username, usernameKey: username.toLowerCase(), birthYear, timezone };
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), ...credentials, ...profile, createdAt: context.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) return user;
  throw (await findUserByEmail(db, credentials.email))
    ? new RefusalError('conflict', 'That email already has an account. Sign in instead.', 'email')
    : new RefusalError('conflict', 'That username is taken.', 'username');
}

export async function savePreferences(db: Db, userId: string, changes: Partial<Preferences>): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const { genres, episodeAlerts, chatAlerts, ...plain } = changes;
  await db
    .updateTable('users')
    .set({
      ...plain,
      genres: genres && JSON.stringify([...new Set(genres)]),
      episodeAlerts: episodeAlerts === undefined ? undefined : toFlag(episodeAlerts),
      chatAlerts: chatAlerts === undefined ? undefined : toFlag(chatAlerts),
    })
    .where('id', '=', userId)
    .execute();
}
