import type { IncomingMessage, Server as HttpServer } from 'node:http';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import { authenticate, callerOfSession, type Caller } from '@/server/accounts/authenticate';
import type { ServerContext } from '@/server/context';
import { toRefusal } from '@/server/http/to-refusal';
import { RefusalError } from '@/types/refusal';
import type { Acknowledgement, ClientEvent, EventReply } from '@/types/socket-event';
import { sessionRoom, userRoom } from './realtime';

export interface Connection {
  caller: Caller;
  socket: Socket;
}
type ConnectionListener = (connection: Connection) => unknown;
type Handler<E extends ClientEvent> = (
  call: Connection & { payload: z.output<E['payload']> },
) => Promise<EventReply<E>>;

/** Gives socket events the same sign-in check, rate limits and validation as HTTP calls. */
export interface SocketRouter {
  handle<E extends ClientEvent>(event: E, handler: Handler<E>): void;
  onConnect(listener: ConnectionListener): void;
  /** Runs while `socket.rooms` still lists the socket's rooms. */
  onDisconnect(listener: ConnectionListener): void;
}

/** Returns the events that it handles. */
export function attachSockets(httpServer: HttpServer, context: ServerContext): ClientEvent[] {
  const handlers = new Map<string, { event: ClientEvent; handler: (call: never) => Promise<unknown> }>();
  const connectListeners: ConnectionListener[] = [];
  const disconnectListeners: ConnectionListener[] = [];
  const router: SocketRouter = {
    handle: (event, handler) => void handlers.set(event.name, { event, handler }),
    onConnect: (listener) => void connectListeners.push(listener),
    onDisconnect: (listener) => void disconnectListeners.push(listener),
  };
  for (const feature of context.features) feature.sockets?.(router, context);

  async function answer(
    { caller, socket }: Connection,
    name: string,
    input: unknown,
  ): Promise<Acknowledgement> {
    try {
      const entry = handlers.get(name);
      await context.rateLimits.spend(entry?.event.rate ?? 'general', caller.id);
      if (!entry) throw new RefusalError('not_found', 'There is no such event.');
      const payload = entry.event.payload.parse(input);
      const call = { caller: await callerOfSession(context, caller.sessionId), socket, payload };
      const reply = await entry.handler(call as never);
      return { ...entry.event.reply?.parse(reply), ok: true };
    } catch (error) {
      return { ok: false, ...toRefusal(error, context.log) };
    }
  }

  function tell(listeners: ConnectionListener[], connection: Connection): void {
    for (const listener of listeners) {
      (async () => listener(connection))().catch((err) =>
        context.log.warn({ err }, 'A socket listener failed'),
      );
    }
  }

  const { io } = context.realtime;
  io.attach(httpServer);
  // As Socket.IO's tuning guide advises: nothing reads the opening request, and each socket would keep it.
  io.engine.on('connection', (transport: { request: IncomingMessage | null }) => {
    // The upgrade's response still points at the request, so its headers are let go too.
    Object.assign(transport.request ?? {}, { headers: {}, rawHeaders: [] });
    transport.request = null;
  });
  io.use((socket, next) => {
    authenticate(context, socket.handshake.auth.token).then(
      (caller) => {
        socket.data.caller = caller;
        next();
      },
      (error) => {
        const refusal = toRefusal(error, context.log);
        // A refused client stops trying, whereas one whose transport closes comes back by itself.
        if (refusal.code === 'unavailable') socket.conn.close();
        else next(Object.assign(new Error(refusal.message), { data: refusal }));
      },
    );
  });
  io.on('connection', (socket) => {
    const connection: Connection = { caller: socket.data.caller, socket };
    void socket.join([userRoom(connection.caller.id), sessionRoom(connection.caller.sessionId)]);
    // A sign-in that ended during the handshake found no socket in its room to close.
    callerOfSession(context, connection.caller.sessionId).catch(() => socket.conn.close());
    // One at a time, so that a socket's events take effect in the order that they were sent.
    let queue: Promise<unknown> = Promise.resolve();
    socket.onAny((name: string, ...args: unknown[]) => {
      const acknowledge = args.at(-1);
      queue = queue.then(async () => {
        const startedAt = performance.now();
        const result = await answer(connection, name, args[0]);
        const outcome = result.ok ? 'ok' : result.code;
        context.recordCall?.(handlers.has(name) ? name : 'unknown', outcome, performance.now() - startedAt);
        if (typeof acknowledge === 'function') acknowledge(result);
      });
    });
    socket.on('disconnecting', () => tell(disconnectListeners, connection));
    tell(connectListeners, connection);
  });
  return [...handlers.values()].map(({ event }) => event);
}
