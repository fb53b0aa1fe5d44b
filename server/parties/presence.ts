import type { ServerContext } from '@/server/context';
import { usersInRoom } from '@/server/realtime/realtime';

const ROOM_PREFIX = 'party:';

export const partyRoom = (partyId: string): string => ROOM_PREFIX + partyId;

export function partyIdsIn(rooms: Set<string>): string[] {
  return [...rooms]
    .filter((room) => room.startsWith(ROOM_PREFIX))
    .map((room) => room.slice(ROOM_PREFIX.length));
}

export function presentIn(
  context: ServerContext,
  partyId: string,
  exceptSocketId?: string,
): Promise<string[]> {
  return usersInRoom(context.realtime, partyRoom(partyId), exceptSocketId);
}
