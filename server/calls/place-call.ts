import { randomUUID } from 'node:crypto';
import { lockUser } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import type { Connection } from '@/server/realtime/socket-router';
import { requireFriends } from '@/server/relations/reach';
import { callOffered, VOICE_ONLY, type CallKind, type CallSide, type Ring } from '@/types/calls';
import { RefusalError } from '@/types/refusal';
import { callRoom, findCallOf, isRinging, membersOf, toRing } from './call-rows';
import { endCallLeftBy, planCheck, RING_MS } from './lifecycle';
import type { CallRow } from './tables';

function newSide(sdp: string | null): string {
  return JSON.stringify({ sdp, candidates: [], media: VOICE_ONLY } satisfies CallSide);
}

/** Returns the stored call, which is the callee's own if they were already ringing the caller. */
async function storeCall(context: ServerContext, trx: Trx, call: CallRow): Promise<CallRow> {
  // Holding both users, in one order, makes calls that involve either of them take turns.
  const users = [];
  for (const id of membersOf(call).sort()) users.push(await lockUser(trx, id));
  await requireFriends(trx, call.callerId, call.calleeId);
  if (users.some((user) => user?.state !== 'active'))
    throw new RefusalError('forbidden', 'They cannot be called right now.');

  const own = await findCallOf(trx, call.callerId);
  if (own && isRinging(own) && own.callerId === call.calleeId) return own;
  if (own) throw new RefusalError('conflict', 'You are already in a call.');
  if (await findCallOf(trx, call.calleeId))
    throw new RefusalError('conflict', 'Busy in another call. Try again later.');
  await trx.insertInto('calls').values(call).execute();
  await planCheck(context, trx, call.id);
  return call;
}

export async function placeCall(
  context: ServerContext,
  { caller, socket }: Connection,
  { calleeId, kind, sdp }: { calleeId: string; kind: CallKind; sdp: string },
): Promise<{ callId: string; crossing?: Ring }> {
  await endCallLeftBy(context, caller.id);
  const call: CallRow = {
    id: randomUUID(),
    callerId: caller.id,
    calleeId,
    kind,
    callerSessionId: caller.sessionId,
    calleeSessionId: null,
    callerSide: newSide(sdp),
    calleeSide: newSide(null),
    ringsUntil: context.now() + RING_MS,
    absentSince: null,
  };
  // Entering first means that the caller is never missing from a stored call's room.
  await socket.join(callRoom(call.id));
  let ring: Ring | undefined;
  try {
    ring = await context.db
      .transaction()
      .execute(async (trx) => toRing(context, trx, await storeCall(context, trx, call)));
  } finally {
    if (ring?.callId !== call.id) await socket.leave(callRoom(call.id));
  }
  if (ring.callId !== call.id) return { callId: ring.callId, crossing: ring };
  context.realtime.toUsers(calleeId, callOffered, ring);
  return { callId: call.id };
}
