import { loadUser, toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import type { Db, Trx } from '@/server/db/schema';
import type { CallSide, Ring } from '@/types/calls';
import type { CallRow } from './tables';

export const callRoom = (callId: string): string => `call:${callId}`;
export const isRinging = (call: CallRow): boolean => call.calleeSessionId === null;
export const membersOf = (call: CallRow): string[] => [call.callerId, call.calleeId];
export const readSide = (stored: string): CallSide => JSON.parse(stored);

/** A user is in one call at most. */
export function findCallOf(db: Db, userId: string): Promise<CallRow | undefined> {
  return db
    .selectFrom('calls')
    .selectAll()
    .where((eb) => eb.or({ callerId: userId, calleeId: userId }))
    .executeTakeFirst();
}

export function lockCall(trx: Trx, callId: string): Promise<CallRow | undefined> {
  return locked(trx, trx.selectFrom('calls').selectAll().where('id', '=', callId)).executeTakeFirst();
}

export async function toRing(context: ServerContext, db: Db, call: CallRow): Promise<Ring> {
  const caller = toMember(context, await loadUser(db, call.callerId));
  return { callId: call.id, caller, kind: call.kind, sdp: readSide(call.callerSide).sdp ?? '' };
}
