import { MINUTE_MS } from '@/rules/time';
import type { Feature } from '@/server/feature';
import type { Job } from '@/server/jobs/job';
import { friendIdsOf } from '@/server/relations/reach';
import type { Reportable } from '@/server/safety/reportable';
import { statusEndpoints } from '@/types/statuses';
import { clearStatus, listStatuses, ownStatus, postStatus } from './statuses';

/** Reads already leave expired statuses out; this takes their text off the disk. */
const sweepStatuses: Job<null> = {
  kind: 'sweep-statuses',
  everyMs: 5 * MINUTE_MS,
  async run({ db, now }) {
    await db.deleteFrom('statuses').where('expiresAt', '<=', now()).execute();
  },
};

const reportableStatus: Reportable = {
  async read({ db, now }, reporterId, id) {
    const status = await db
      .selectFrom('statuses')
      .select(['userId', 'text'])
      .where((eb) => eb.and({ id, state: 'live' }))
      .where('expiresAt', '>', now())
      .executeTakeFirst();
    if (!status || ![reporterId, ...(await friendIdsOf(db, reporterId))].includes(status.userId))
      return undefined;
    return { authorId: status.userId, text: status.text, mediaKey: null };
  },
  async remove(_context, trx, id) {
    const status = await trx
      .updateTable('statuses')
      .set({ state: 'removed', text: '', episodeId: null })
      .where((eb) => eb.and({ id, state: 'live' }))
      .returning('userId')
      .executeTakeFirst();
    return status && { mediaKeys: [], audience: [status.userId, ...(await friendIdsOf(trx, status.userId))] };
  },
};

export const statusesFeature: Feature = {
  jobs: [sweepStatuses],
  reportable: { status: reportableStatus },
  routes(router, context) {
    router.handle(statusEndpoints.list, ({ caller, query }) =>
      listStatuses(context, caller.id, query.cursor),
    );
    router.handle(statusEndpoints.own, async ({ caller }) => ({
      status: await ownStatus(context, caller.id),
    }));
    router.handle(statusEndpoints.post, ({ caller, body }) => postStatus(context, caller.id, body));
    router.handle(statusEndpoints.clear, ({ caller }) => clearStatus(context, caller.id));
  },
};
