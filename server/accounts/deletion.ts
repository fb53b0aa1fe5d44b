import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@/server/context';
import { emptyWriteAheadLog, eraseRowInChunks } from '@/server/db/erase-rows';
import { enqueue, type Job } from '@/server/jobs/job';
import { removeFilesAfterCommit, removeFilesJob } from '@/server/storage/remove-files';
import { accountDeleted } from '@/types/account-events';
import { relationChanged } from '@/types/relations';
import { closeSocketsOf } from './sessions';
import { lockUser } from './users';

/** Each row goes last, so that a job that is run again still knows whom to tell. */
async function endFriendships(context: ServerContext, userId: string, signal: AbortSignal): Promise<void> {
  const { db, features, realtime } = context;
  const pairs = await db
    .selectFrom('friendships')
    .select(['userA', 'userB'])
    .where((eb) => eb.or({ userA: userId, userB: userId }))
    .execute();
  for (const pair of pairs) {
    const otherId = pair.userA === userId ? pair.userB : pair.userA;
    for (const feature of features) await feature.onFriendshipEnded?.(context, userId, otherId);
    realtime.toUsers(otherId, relationChanged, { userId });
    await db
      .deleteFrom('friendships')
      .where((eb) => eb.and(pair))
      .execute();
    await new Promise(setImmediate);
    signal.throwIfAborted();
  }
}

/** Waiting work about the user has nothing left to do, except where it removes their files. */
async function forgetJobsAbout({ db }: ServerContext, userId: string): Promise<void> {
  await db
    .deleteFrom('jobs')
    .where((eb) => eb('id', 'like', `%${userId}%`).or('payload', 'like', `%${userId}%`))
    .where('kind', 'not in', [eraseAccountJob.kind, removeFilesJob.kind])
    .execute();
}

export const eraseAccountJob: Job<string> = {
  kind: 'erase-account',
  async run(context, userId, signal) {
    // Again, in case the server that took the request died before it could.
    closeSocketsOf(context, userId);
    await endFriendships(context, userId, signal);
    for (const feature of context.features) await feature.eraseUser?.(context, userId);
    await eraseRowInChunks(context.db, 'users', userId, signal);
    await forgetJobsAbout(context, userId);
    await emptyWriteAheadLog(context.db);
  },
};

/** Signs the user out, hides them and frees their address and username at once. A job erases the rest. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    if (!user) return;
    // Neither an address nor a username can look like this, so it takes nobody's.
    const vacated = randomUUID();
    await trx
      .updateTable('users')
      .set({
        state: 'deleted',
        email: vacated,
        username: 'Deleted user',
        usernameKey: vacated,
        passwordHash: null,
        avatarKey: null,
      })
      .where('id', '=', userId)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
    await trx.deleteFrom('magicLinks').where('email', '=', user.email).execute();
    await removeFilesAfterCommit(context, trx, [user.avatarKey]);
    await enqueue(context, trx, eraseAccountJob, userId, { key: userId });
  });
  context.realtime.toUsers(userId, accountDeleted, { id: userId });
  closeSocketsOf(context, userId);
}
