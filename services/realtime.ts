import { io, type Socket } from 'socket.io-client';
import type { Refusal } from '@/types/refusal';
import { refreshTokens } from './api';
import { connectionState } from './connection';
import { probeServer } from './connection-watch';
import { createRealtimeLink, type EventSocket, type RealtimeLink } from './realtime-link';
import { sessionState } from './session';

const RETRY_REFUSED_MS = 2000;

interface Realtime {
  link: RealtimeLink;
  socket: Socket;
  serverUrl: string;
}
let current: Realtime | undefined;

function currentRealtime(): Realtime {
  const { serverUrl } = sessionState.getState();
  if (current?.serverUrl !== serverUrl) {
    const socket = io(serverUrl, {
      autoConnect: false,
      // WebSocket alone needs no sticky sessions when there are several servers.
      transports: ['websocket'],
      reconnectionDelay: 500,
      reconnectionDelayMax: 10_000,
      auth: (give) => give({ token: sessionState.getState().tokens?.accessToken }),
    });
    current = { socket, serverUrl, link: createRealtimeLink(socket as EventSocket) };
  }
  return current;
}

export function realtime(): RealtimeLink {
  return currentRealtime().link;
}

/** Undefined while the socket is not connected. */
export function ownSocketId(): string | undefined {
  return current?.socket.id;
}

/** Keeps the socket connected until the returned function is called. */
export function keepRealtimeConnected(): () => void {
  const { socket } = currentRealtime();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isWanted = true;

  // Socket.IO backs off and retries a dropped connection by itself, but not one that the server refused.
  async function recover(needsToken: boolean): Promise<void> {
    const { tokens } = sessionState.getState();
    const renewed = needsToken && tokens && (await refreshTokens(tokens).catch(() => undefined));
    if (isWanted) timer = setTimeout(() => socket.connect(), renewed ? 0 : RETRY_REFUSED_MS);
  }
  const onError = (error: Error & { data?: Refusal }): void => {
    if (!socket.active) void recover(error.data?.code === 'unauthenticated');
    // An answer that was already on its way when the link went may have passed for being online.
    else if (connectionState.getState().isOnline) probeServer();
  };
  const onDisconnect = (): void => (socket.active ? probeServer() : void recover(true));
  socket.on('connect_error', onError).on('disconnect', onDisconnect).connect();

  const stopFollowing = connectionState.subscribe(({ isOnline }, before) => {
    if (isOnline && !before.isOnline && !socket.connected) {
      socket.off('disconnect', onDisconnect).disconnect().on('disconnect', onDisconnect).connect();
    }
  });
  return () => {
    isWanted = false;
    clearTimeout(timer);
    stopFollowing();
    socket.off('connect_error', onError).off('disconnect', onDisconnect).disconnect();
  };
}
