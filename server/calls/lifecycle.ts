import { SECOND_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import { enqueue, type Job } from '@/server/jobs/job';
import { usersInRoom } from '@/server/realtime/realtime';
import { canSee } from '@/server/relations/reach';
import { callEnded, type EndReason } from '@/types/calls';
import { callRoom, findCallOf, isRinging, lockCall, membersOf } from './call-rows';
import type { CallRow } from './tables';

export const RING_MS = 45 * SECOND_MS;
export const CHECK_EVERY_MS = 5 * SECOND_MS;
/** Long enough for a socket to reconnect, or a server to restart, under a call that carries on. */
export const ABSENCE_ALLOWED_MS = 30 * SECOND_MS;

/** Every call has one job waiting, so that it ends whichever app or server is killed. */
export function planCheck(context: ServerContext, trx: Trx, callId: string): Promise<void> {
  return enqueue(context, trx, checkCall, callId, { runAt: context.now() + CHECK_EVERY_MS, key: callId });
}

/** The one way that a call ends. `decide` sees the held row, and gives no reason to let it go on. */
export async function endCallIf(
  context: ServerContext,
  callId: string,
  decide: (call: CallRow, trx: Trx) => EndReason | undefined | Promise<EndReason | undefined>,
): Promise<void> {
  const ended = await context.db.transaction().execute(async (trx) => {
    const call = await lockCall(trx, callId);
    const reason = call && (await decide(call, trx));
    if (!call || !reason) return undefined;
    await trx.deleteFrom('calls').where('id', '=', callId).execute();
    return { call, reason };
  });
  if (!ended) return;
  context.realtime.toUsers(membersOf(ended.call), callEnded, { callId, reason: ended.reason });
  context.realtime.io.in(callRoom(callId)).socketsLeave(callRoom(callId));
}

/** Ends the user's call: any, or only one with `otherId`. It reads as a hang-up, which reveals no block. */
export async function endCallOf(context: ServerContext, userId: string, otherId = userId): Promise<void> {
  const call = await findCallOf(context.db, userId);
  if (call && membersOf(call).includes(otherId)) await endCallIf(context, call.id, () => 'hungUp');
}

/** Someone whose app was killed in a call may call again without waiting for the check to notice. */
export async function endCallLeftBy(context: ServerContext, userId: string): Promise<void> {
  const call = await findCallOf(context.db, userId);
  if (!call || (isRinging(call) && call.calleeId === userId)) return;
  if (!(await usersInRoom(context.realtime, callRoom(call.id))).includes(userId))
    await endCallIf(context, call.id, () => 'dropped');
}

export const checkCall: Job<string> = {
  kind: 'check-call',
  async run(context, callId) {
    const presentIds = await usersInRoom(context.realtime, callRoom(callId));
    await endCallIf(context, callId, async (call, trx) => {
      const now = context.now();
      if (isRinging(call) && now >= call.ringsUntil) return 'unanswered';
      // In case the server that took a block died before it could end the call.
      if (!(await canSee(trx, call.callerId, call.calleeId))) return 'hungUp';
      const expectedIds = isRinging(call) ? [call.callerId] : membersOf(call);
      const absentSince = expectedIds.every((id) => presentIds.includes(id))
        ? null
        : (call.absentSince ?? now);
      if (absentSince !== null && now - absentSince >= ABSENCE_ALLOWED_MS) return 'dropped';
      await trx.updateTable('calls').set({ absentSince }).where('id', '=', callId).execute();
      await planCheck(context, trx, callId);
      return undefined;
    });
  },
};
