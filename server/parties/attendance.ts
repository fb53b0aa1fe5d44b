import { JOIN_AHEAD_MS } from '@/rules/parties';
import { MINUTE_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import type { Connection } from '@/server/realtime/socket-router';
import { requireFriends } from '@/server/relations/reach';
import { partyPresence } from '@/types/parties';
import { RefusalError } from '@/types/refusal';
import { changeAndTellPause, pausedAsOf } from './lifecycle';
import { friendIn, hasLapsed, loadOwnParty, type TimedParty } from './party-rows';
import { partyRoom, presentIn } from './presence';

export function partyIsOver(): never {
  throw new RefusalError('conflict', 'This party is over.');
}

/** The caller's party, if they may take part in it right now. */
export async function loadOpenParty(
  context: ServerContext,
  userId: string,
  partyId: string,
): Promise<TimedParty> {
  const party = await loadOwnParty(context.db, userId, partyId);
  if (!party.isOpen || hasLapsed(party, context.now())) partyIsOver();
  await requireFriends(context.db, userId, friendIn(party, userId));
  if (context.now() < party.startsAt - JOIN_AHEAD_MS)
    throw new RefusalError('conflict', `You can join ${JOIN_AHEAD_MS / MINUTE_MS} minutes before the start.`);
  return party;
}

export async function arrive(
  context: ServerContext,
  { caller, socket }: Connection,
  partyId: string,
): Promise<{ party: TimedParty; presentIds: string[] }> {
  const room = partyRoom(partyId);
  const isNew = !socket.rooms.has(room);
  // Entering before looking means that, of two who arrive together, at least one sees the other.
  await socket.join(room);
  const lookedAt = context.now();
  const alreadyIn = await presentIn(context, partyId, isNew ? socket.id : undefined);
  const presentIds = [...new Set([...alreadyIn, caller.id])];
  const party = await changeAndTellPause(context, partyId, (known) => ({
    occupiedAt: context.now(),
    // A server that was killed could not say that it had lost the host.
    ...(!alreadyIn.includes(known.hostId) &&
      known.hostSeenAt < lookedAt &&
      pausedAsOf(known, known.hostSeenAt)),
    ...(caller.id === known.hostId && { hostSeenAt: context.now(), hostBeats: 0 }),
    ...(known.state === 'scheduled' && presentIds.length === 2 && { state: 'live' }),
  }));
  context.realtime.toRooms(room, partyPresence, { partyId, presentIds });
  return { party: party ?? partyIsOver(), presentIds };
}

export async function depart(context: ServerContext, { socket }: Connection, partyId: string): Promise<void> {
  const leftAt = context.now();
  await socket.leave(partyRoom(partyId));
  const presentIds = await presentIn(context, partyId);
  await changeAndTellPause(context, partyId, (party) => ({
    occupiedAt: leftAt,
    ...(!presentIds.includes(party.hostId) && pausedAsOf(party, leftAt)),
  }));
  context.realtime.toRooms(partyRoom(partyId), partyPresence, { partyId, presentIds });
}
