import type { ServerContext } from '@/server/context';

const ROOM_PREFIX = 'party:';

export const partyRoom = (partyId: string): string => ROOM_PREFIX + partyId;

export function partyIdsIn(rooms: Set<string>): string[] {
  return [...rooms]
    .filter((room) => room.startsWith(ROOM_PREFIX))
    .map((room) => room.slice(ROOM_PREFIX.length));
}

/** Who is in the party, on any server. The sockets of a server that died are gone with it. */
export async function presentIn(
  context: ServerContext,
  partyId: string,
  exceptSocketId?: string,
): Promise<string[]> {
  const sockets = await context.realtime.io.in(partyRoom(partyId)).fetchSockets();
  const counted = sockets.filter(({ id }) => id !== exceptSocketId);
  return [...new Set(counted.map(({ data }): string => data.caller.id))];
}
