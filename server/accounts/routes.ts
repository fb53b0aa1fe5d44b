import type { ServerContext } from '@/server/context';
import type { Router } from '@/server/http/router';
import { MAX_PICTURE_BYTES, readUpload } from '@/server/storage/pictures';
import { accountEndpoints } from '@/types/accounts';
import { setAvatar } from './avatars';
import { deleteAccount } from './deletion';
import { redeemMagicLink, sendMagicLink } from './magic-links';
import { hashPassword, setPassword, userWithPassword } from './passwords';
import { endSession, refreshSession, startSession } from './sessions';
import { announceAccount, createUser, loadUser, savePreferences, toAccount } from './users';

export function accountRoutes(router: Router, context: ServerContext): void {
  const { db } = context;
  router.handle(accountEndpoints.signUp, async ({ body }) => {
    const credentials = {
      email: body.email,
      passwordHash: await hashPassword(body.password),
      emailProvedAt: null,
    };
    return startSession(context, await createUser(context, db, body, credentials));
  });
  router.handle(accountEndpoints.signIn, async ({ body }) =>
    startSession(context, await userWithPassword(context, body.email, body.password)),
  );
  router.handle(accountEndpoints.refresh, ({ body }) => refreshSession(context, body.refreshToken));
  router.handle(accountEndpoints.requestMagicLink, async ({ body }) => ({
    delivery: await sendMagicLink(context, body.email),
  }));
  router.handle(accountEndpoints.redeemMagicLink, async ({ body }) =>
    startSession(context, await redeemMagicLink(context, body.token, body)),
  );
  router.handle(accountEndpoints.signOut, ({ caller }) => endSession(context, caller.sessionId));
  router.handle(accountEndpoints.me, async ({ caller }) => toAccount(context, await loadUser(db, caller.id)));
  router.handle(accountEndpoints.setPassword, async ({ caller, body }) => {
    await setPassword(context, caller, body.password, body.currentPassword);
    return announceAccount(context, caller.id);
  });
  router.handle(accountEndpoints.setAvatar, async ({ caller, request }) => {
    await setAvatar(context, caller.id, await readUpload(request, MAX_PICTURE_BYTES));
    return announceAccount(context, caller.id);
  });
  router.handle(accountEndpoints.removeAvatar, async ({ caller }) => {
    await setAvatar(context, caller.id);
    return announceAccount(context, caller.id);
  });
  router.handle(accountEndpoints.deleteMe, ({ caller }) => deleteAccount(context, caller.id));
  router.handle(accountEndpoints.updateMe, async ({ caller, body }) => {
    await savePreferences(db, caller.id, body);
    return announceAccount(context, caller.id);
  });
}
