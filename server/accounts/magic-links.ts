import { createHash, randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@/rules/time';
import { isLoopbackOnly, publicUrlOf, type Config } from '@/server/config';
import type { ServerContext } from '@/server/context';
import { newcomerSchema, type Newcomer } from '@/types/accounts';
import { RefusalError } from '@/types/refusal';
import { endSessionsOf } from './sessions';
import type { UserRow } from './tables';
import { createUser, findUserByEmail, loadUser } from './users';

const LINK_LIFETIME_MINUTES = 15;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

async function mailLink(config: Config, smtpUrl: string, to: string, token: string): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const serverUrl = publicUrlOf(config);
  await createTransport(smtpUrl).sendMail({
    from: config.MAIL_FROM ?? `Anime Watching Social <no-reply@${new URL(serverUrl).hostname}>`,
    to,
    subject: 'Your sign-in link',
    text: [
      `Sign in to Anime Watching Social:\n${serverUrl}/magic?token=${token}`,
      `On a phone with the app:\nanimesocial://magic?token=${token}`,
      `The link works once, for ${LINK_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    ].join('\n\n'),
  });
}

export async function sendMagicLink(context: ServerContext, email: string): Promise<'email' | 'console'> {
  const { config, db } = context;
  if (!config.SMTP_URL && !isLoopbackOnly(config)) {
    throw new RefusalError('not_set_up', 'Magic links are not set up on this server. Use a password.');
  }
  await context.rateLimits.spend('magicLink', email);
  const token = randomBytes(32).toString('base64url');
  const expiresAt = context.now() + LINK_LIFETIME_MINUTES * MINUTE_MS;
  await db
    .insertInto('magicLinks')
    .values({ tokenHash: hashOf(token), email, expiresAt })
    .execute();
  if (!config.SMTP_URL) {
    console.log(`Sign-in link for ${email}: ${publicUrlOf(config)}/magic?token=${token}`);
    return 'console';
  }
  await mailLink(config, config.SMTP_URL, email, token).catch((error: Error) => {
    context.log.error({ reason: error.message }, 'A sign-in link could not be mailed');
    throw new RefusalError('unavailable', 'The link could not be mailed. Try again later.');
  });
  return 'email';
}

/** A refusal rolls back, so a newcomer's link is not spent until their details are accepted. */
export async function redeemMagicLink(
  context: ServerContext,
  token: string,
  details: Partial<Newcomer>,
): Promise<UserRow> {
  const { db, now } = context;
  const user = await db.transaction().execute(async (trx) => {
    const link = await trx
      .deleteFrom('magicLinks')
      .where('tokenHash', '=', hashOf(token))
      .where('expiresAt', '>', now())
      .returning('email')
      .executeTakeFirst();
    if (!link) throw new RefusalError('link_expired', 'That link has expired or was already used.');
    const known = await findUserByEmail(trx, link.email);
    if (known) return known;
    if (details.username === undefined) {
      throw new RefusalError(
        'details_needed',
        'Choose a username and confirm your age to finish signing up.',
      );
    }
    const credentials = { email: link.email, passwordHash: null, emailProvedAt: now() };
    return createUser(context, trx, newcomerSchema.parse(details), credentials);
  });
  if (user.emailProvedAt !== null) return user;
  // Whoever set the password never proved the address, and may not be its owner.
  await db.updateTable('users').set({ passwordHash: null }).where('id', '=', user.id).execute();
  await endSessionsOf(context, user.id);
  await db.updateTable('users').set({ emailProvedAt: now() }).where('id', '=', user.id).execute();
  return loadUser(db, user.id);
}
