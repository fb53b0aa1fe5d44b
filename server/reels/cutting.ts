import { randomUUID } from 'node:crypto';
import { overrunOf } from '@/rules/reel-draft';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';
import { enqueue, type Job } from '@/server/jobs/job';
import { reelChanged, type NewReel, type ReelStatus } from '@/types/reels';
import { notFound, RefusalError } from '@/types/refusal';
import { cutClip, type Cut } from './cut-clip';
import { filesOf } from './reel-files';

export const MAX_PROCESSING_REELS = 20;
const MAX_ATTEMPTS = 2;

/** The member's reels that wait to be cut, oldest first. No other can join them until commit. */
async function lockQueue(trx: Trx, authorId: string): Promise<Cut[]> {
  await locked(trx, trx.selectFrom('users').select('id').where('id', '=', authorId)).execute();
  const waiting = await trx
    .selectFrom('reels')
    .select(['id', 'episodeId', 'startSec', 'endSec', 'createdAt'])
    .where('authorId', '=', authorId)
    .where('state', '=', 'processing')
    .execute();
  return waiting.sort((a, b) => a.createdAt - b.createdAt);
}

async function nextCut({ db }: ServerContext, authorId: string): Promise<Cut | undefined> {
  return (await db.transaction().execute((trx) => lockQueue(trx, authorId)))[0];
}

/** A failure belongs to this reel and not to the job, which has the member's other reels to cut. */
async function tryCut(context: ServerContext, cut: Cut, signal: AbortSignal): Promise<'live' | 'failed'> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt += 1) {
    try {
      await cutClip(context, cut, signal);
      return 'live';
    } catch (err) {
      signal.throwIfAborted();
      context.log.warn({ err, reelId: cut.id, attempt }, 'A reel could not be cut');
    }
  }
  return 'failed';
}

async function finishCut(
  context: ServerContext,
  authorId: string,
  cut: Cut,
  state: 'live' | 'failed',
): Promise<void> {
  const { id } = cut;
  const outcome = await context.db.transaction().execute(async (trx) => {
    const waiting = await lockQueue(trx, authorId);
    await trx
      .updateTable('reels')
      .set({ state, liveAt: state === 'live' ? context.now() : null })
      .where('id', '=', id)
      .where('state', '=', 'processing')
      .execute();
    if (waiting.some((other) => other.id !== id)) await takeTurn(context, trx, authorId);
    return trx.selectFrom('reels').select('state').where('id', '=', id).executeTakeFirst();
  });
  // The reel, its episode or its author may have gone while it was being cut.
  if (outcome?.state !== 'live') await context.media.remove(filesOf(cut).folder);
  if (outcome) context.realtime.toUsers(authorId, reelChanged, { id, state: outcome.state });
}

/** Each member has one job, which cuts one reel and then goes to the back of the queue, so members take turns. */
export const cutReelJob: Job<string> = {
  kind: 'cut-reel',
  heavy: true,
  async run(context, authorId, signal) {
    const cut = await nextCut(context, authorId);
    if (!cut) return;
    await finishCut(context, authorId, cut, await tryCut(context, cut, signal));
  },
};

function takeTurn(context: ServerContext, trx: Trx, authorId: string): Promise<void> {
  return enqueue(context, trx, cutReelJob, authorId, { key: authorId });
}

export function createReel(context: ServerContext, authorId: string, draft: NewReel): Promise<ReelStatus> {
  return context.db.transaction().execute(async (trx) => {
    // A held episode has no row yet.
    const source = trx
      .selectFrom('episodes')
      .select(['titleId', 'durationSec'])
      .where('id', '=', draft.episodeId);
    const { titleId, durationSec } = (await locked(trx, source).executeTakeFirst()) ?? notFound('episode');
    const overrun = overrunOf(draft.endSec, durationSec);
    if (overrun) throw new RefusalError('invalid', overrun, 'endSec');
    const waiting = await lockQueue(trx, authorId);
    if (waiting.length >= MAX_PROCESSING_REELS) {
      const message = `You have ${MAX_PROCESSING_REELS} reels processing. Wait for one to finish.`;
      throw new RefusalError('rate_limited', message);
    }
    const status = { id: randomUUID(), state: 'processing' } as const;
    await trx
      .insertInto('reels')
      .values({ ...draft, ...status, authorId, titleId, createdAt: context.now() })
      .execute();
    if (waiting.length === 0) await takeTurn(context, trx, authorId);
    return status;
  });
}
