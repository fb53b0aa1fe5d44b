import { Server } from 'socket.io';
import type { ServerEvent } from '@/types/socket-event';

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Send only after the commit. An admin command has no sockets, so it queues a job that sends. */
export interface Realtime {
  io: Server;
  toUsers<Payload>(userIds: string | string[], event: ServerEvent<Payload>, payload: Payload): void;
  /** To all of a user's sockets but the one that already knows. */
  toOtherDevices<Payload>(
    userId: string,
    ownSocketId: string | undefined,
    event: ServerEvent<Payload>,
    payload: Payload,
  ): void;
  toRooms<Payload>(rooms: string | string[], event: ServerEvent<Payload>, payload: Payload): void;
  toEveryone<Payload>(event: ServerEvent<Payload>, payload: Payload): void;
}

/** `isShared` says that other servers hold sockets too. */
export function createRealtime(isShared: boolean): Realtime {
  const io = new Server({ serveClient: false, maxHttpBufferSize: 128 * 1024, cors: { origin: '*' } });
  const toRooms: Realtime['toRooms'] = (rooms, event, payload) => {
    // Socket.IO reads an empty list of rooms as "everyone".
    if (rooms.length > 0) io.to(rooms).emit(event.name, payload);
  };
  return {
    io,
    toRooms,
    toUsers: (userIds, event, payload) => toRooms([userIds].flat().map(userRoom), event, payload),
    toOtherDevices(userId, ownSocketId = '', event, payload) {
      const room = userRoom(userId);
      const here = io.sockets.adapter.rooms.get(room);
      // Socket.IO encodes an event before it looks for listeners, and most viewers have one device open.
      if (!isShared && (!here || (here.size === 1 && here.has(ownSocketId)))) return;
      io.to(room).except(ownSocketId).emit(event.name, payload);
    },
    toEveryone: (event, payload) => void io.emit(event.name, payload),
  };
}

/** Who has a socket in the room, on any server. The sockets of a server that died are gone with it. */
export async function usersInRoom(
  { io }: Realtime,
  room: string,
  exceptSocketId?: string,
): Promise<string[]> {
  const sockets = await io.in(room).fetchSockets();
  const counted = sockets.filter(({ id }) => id !== exceptSocketId);
  return [...new Set(counted.map(({ data }): string => data.caller.id))];
}
