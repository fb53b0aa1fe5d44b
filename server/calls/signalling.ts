import type { Caller } from '@/server/accounts/authenticate';
import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import { userRoom } from '@/server/realtime/realtime';
import type { Connection, SocketRouter } from '@/server/realtime/socket-router';
import { requireFriends } from '@/server/relations/reach';
import {
  answerCall,
  askForRing,
  callAnswered,
  callEnded,
  callMediaChanged,
  candidateArrived,
  endCall,
  MAX_CANDIDATES,
  offerCall,
  rejoinCall,
  sendCallMedia,
  sendCandidate,
  type CallSide,
} from '@/types/calls';
import { notFound, RefusalError } from '@/types/refusal';
import type { ServerEvent } from '@/types/socket-event';
import { callRoom, findCallOf, isRinging, lockCall, readSide, toRing } from './call-rows';
import { endCallIf } from './lifecycle';
import { placeCall } from './place-call';
import type { CallRow } from './tables';

const FACING = { callerSide: 'calleeSide', calleeSide: 'callerSide' } as const;
type SideColumn = keyof typeof FACING;

/** Only the sign-in that called and the one that answered are in a call. */
function sideOf(call: CallRow, { sessionId }: Caller): SideColumn | undefined {
  if (call.callerSessionId === sessionId) return 'callerSide';
  return call.calleeSessionId === sessionId ? 'calleeSide' : undefined;
}

async function takeCall(trx: Trx, { caller }: Connection, callId: string, sdp: string): Promise<CallRow> {
  const call = await lockCall(trx, callId);
  if (call?.calleeId !== caller.id) notFound('call');
  await requireFriends(trx, caller.id, call.callerId);
  const side = readSide(call.calleeSide);
  // The same answer again is a device that never heard the acknowledgement.
  if (!isRinging(call) && !(sideOf(call, caller) && side.sdp === sdp))
    throw new RefusalError('conflict', 'Answered on another device.');
  const taken = { calleeSessionId: caller.sessionId, calleeSide: JSON.stringify({ ...side, sdp }) };
  await trx.updateTable('calls').set(taken).where('id', '=', callId).execute();
  return call;
}

/** Everything signalled is stored before it is relayed, so a side that answers or rejoins later misses nothing. */
export function callSockets(router: SocketRouter, context: ServerContext): void {
  const { db } = context;

  function relay<Payload extends { callId: string }>(
    { caller, socket }: Connection,
    event: ServerEvent<Payload>,
    payload: Payload,
  ): void {
    socket.to(callRoom(payload.callId)).except(userRoom(caller.id)).emit(event.name, payload);
  }

  function changeOwnSide(
    { caller }: Connection,
    callId: string,
    change: (side: CallSide) => Partial<CallSide>,
  ): Promise<void> {
    return db.transaction().execute(async (trx) => {
      const call = (await lockCall(trx, callId)) ?? notFound('call');
      const column = sideOf(call, caller) ?? notFound('call');
      const side = readSide(call[column]);
      const changed = JSON.stringify({ ...side, ...change(side) });
      await trx.updateTable('calls').set(column, changed).where('id', '=', callId).execute();
    });
  }

  async function enter({ caller, socket }: Connection, callId: string): Promise<CallSide> {
    async function readOtherSide(): Promise<CallSide> {
      const call = await findCallOf(db, caller.id);
      if (call?.id !== callId) notFound('call');
      return readSide(call[FACING[sideOf(call, caller) ?? notFound('call')]]);
    }
    await readOtherSide();
    await socket.join(callRoom(callId));
    // Read again from inside the room: whatever is stored after this is also relayed to this socket.
    return readOtherSide();
  }

  router.handle(offerCall, (connection) => placeCall(context, connection, connection.payload));

  router.handle(answerCall, async (connection) => {
    const { callId, sdp } = connection.payload;
    const call = await db.transaction().execute((trx) => takeCall(trx, connection, callId, sdp));
    relay(connection, callAnswered, { callId, sdp });
    connection.socket
      .to(userRoom(call.calleeId))
      .emit(callEnded.name, { callId, reason: 'answeredElsewhere' });
    return enter(connection, callId);
  });

  router.handle(rejoinCall, (connection) => enter(connection, connection.payload.callId));

  router.handle(sendCandidate, async (connection) => {
    const { callId, candidate } = connection.payload;
    await changeOwnSide(connection, callId, ({ candidates }) => {
      if (candidates.length >= MAX_CANDIDATES)
        throw new RefusalError('too_large', `A call takes at most ${MAX_CANDIDATES} candidates a side.`);
      return { candidates: [...candidates, candidate] };
    });
    relay(connection, candidateArrived, connection.payload);
  });

  router.handle(sendCallMedia, async (connection) => {
    const { callId, media } = connection.payload;
    await changeOwnSide(connection, callId, () => ({ media }));
    relay(connection, callMediaChanged, connection.payload);
  });

  router.handle(endCall, async ({ caller, payload }) => {
    if ((await findCallOf(db, caller.id))?.id !== payload.callId) notFound('call');
    await endCallIf(context, payload.callId, (call) => {
      if (isRinging(call) && call.calleeId === caller.id) return 'declined';
      // A late "Decline" on one device must not end the call that another has answered.
      if (!sideOf(call, caller)) return undefined;
      return payload.hasFailed ? 'dropped' : 'hungUp';
    });
  });

  router.handle(askForRing, async ({ caller }) => {
    const call = await findCallOf(db, caller.id);
    return call?.calleeId === caller.id && isRinging(call) ? { ring: await toRing(context, db, call) } : {};
  });
}
