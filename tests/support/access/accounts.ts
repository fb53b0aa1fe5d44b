import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@/rules/time';
import { hashPassword } from '@/server/accounts/passwords';
import { formWith, setAvatar } from '../avatars';
import { PASSWORD } from '../client';
import { ROLES, signedIn, type AccessCases, type Deliveries } from './case';
import type { Scene } from './scene';

const ownerSees = '/me';
const passwordHash = hashPassword(PASSWORD);

async function givePassword({ server, caller }: Scene) {
  const changes = { passwordHash: await passwordHash };
  await server.db.updateTable('users').set(changes).where('id', '=', caller.id).execute();
  return { body: { email: caller.email, password: PASSWORD } };
}

async function mailLink({ server, caller, secret }: Scene) {
  const tokenHash = createHash('sha256').update(secret).digest('hex');
  const link = { tokenHash, email: caller.email, expiresAt: server.context.now() + 15 * MINUTE_MS };
  await server.db.insertInto('magicLinks').values(link).execute();
  return { body: { token: secret } };
}

export const accountCases: AccessCases = {
  'GET /health': { statuses: { others: 200 } },
  'GET /openapi.json': { statuses: { others: 200 } },
  'POST /auth/signup': {
    given: ({ secret }) => ({
      body: {
        ...{ email: `${secret}@example.com`, password: PASSWORD, username: secret },
        ...{ birthYear: 2000, ageConfirmed: true, role: 'staff' },
      },
      trace: '"role":"user"',
    }),
    statuses: { others: 200 },
    shownTo: ROLES,
  },
  'POST /auth/login': { given: givePassword, statuses: { suspended: 403, others: 200 } },
  'POST /auth/refresh': {
    given: ({ caller }) => ({ body: { refreshToken: caller.refreshToken } }),
    statuses: { suspended: 401, others: 200 },
  },
  'POST /auth/magic': {
    given: ({ owner }) => ({ body: { email: owner.email }, trace: 'token' }),
    statuses: { others: 200 },
  },
  'POST /auth/magic/redeem': { given: mailLink, statuses: { suspended: 403, others: 200 } },
  'POST /auth/logout': { given: () => ({ ownerSees }), statuses: signedIn(204), changedBy: ['owner'] },
  'GET /me': { given: ({ owner }) => ({ trace: owner.email }), statuses: signedIn(), shownTo: ['owner'] },
  'PATCH /me': {
    given: ({ owner }) => ({ body: { id: owner.id, theme: 'light', audio: 'dub' }, ownerSees }),
    statuses: signedIn(),
    changedBy: ['owner'],
  },
  'DELETE /me': { given: () => ({ ownerSees }), statuses: signedIn(204), changedBy: ['owner'] },
  'PUT /me/password': {
    given: () => ({ body: { password: PASSWORD, currentPassword: PASSWORD }, ownerSees }),
    statuses: signedIn(),
    changedBy: ['owner'],
  },
  'PUT /me/avatar': {
    given: ({ picture }) => ({ body: formWith(picture), ownerSees }),
    statuses: signedIn(),
    changedBy: ['owner'],
  },
  'DELETE /me/avatar': {
    given: ({ owner }) => setAvatar(owner).then(() => ({ ownerSees })),
    statuses: signedIn(),
    changedBy: ['owner'],
  },
  // A link to one file must not open another, whoever holds it.
  'GET /media/:grant/*': {
    async given({ server: { context }, secret }) {
      await context.media.write(`voice/${secret}.m4a`, secret);
      const grant = context.media.urlOf('voice/another.m4a').split('/')[3];
      return { params: { grant, '*': `voice/${secret}.m4a` } };
    },
    statuses: { others: 403 },
  },
};

export const accountDeliveries: Deliveries = {
  'account:changed': {
    given: async ({ owner }) => ({ cause: () => owner.patch('/me', { theme: 'light' }), trace: owner.id }),
    heardBy: ['owner'],
  },
  'account:deleted': {
    given: async ({ owner }) => ({ cause: () => owner.delete('/me'), trace: owner.id }),
    heardBy: ['owner'],
  },
};
