import type { z } from 'zod';
import { RefusalError } from '@/types/refusal';
import type { Acknowledgement, ClientEvent, EventReply, ServerEvent } from '@/types/socket-event';
import { UnreachableError } from './api-client';

const ACKNOWLEDGE_WITHIN_MS = 10_000;

/** The part of a Socket.IO socket that the app uses, so that an in-memory emitter can stand in for it. */
export interface EventSocket {
  connected: boolean;
  on(name: string, listener: (payload: never) => void): unknown;
  off(name: string, listener: (payload: never) => void): unknown;
  timeout(ms: number): { emitWithAck(name: string, payload: unknown): Promise<Acknowledgement> };
}

export interface RealtimeLink {
  isConnected(): boolean;
  on<Payload>(event: ServerEvent<Payload>, listener: (payload: Payload) => void): () => void;
  /** Fires on every connection. Events sent while away are gone, so catch up here. */
  onConnect(listener: () => void): () => void;
  onDisconnect(listener: () => void): () => void;
  /** Never buffers: a write that must arrive goes through the outbox. */
  send<E extends ClientEvent>(event: E, payload: z.input<E['payload']>): Promise<EventReply<E>>;
}

export function createRealtimeLink(socket: EventSocket): RealtimeLink {
  function listen(name: string, listener: (payload: never) => void): () => void {
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  }
  return {
    isConnected: () => socket.connected,
    on: (event, listener) => listen(event.name, listener),
    onConnect: (listener) => listen('connect', listener),
    onDisconnect: (listener) => listen('disconnect', listener),
    async send(event, payload) {
      if (!socket.connected) throw new UnreachableError();
      const answer = await socket
        .timeout(ACKNOWLEDGE_WITHIN_MS)
        .emitWithAck(event.name, payload)
        .catch(() => Promise.reject(new UnreachableError()));
      if (!answer.ok) throw new RefusalError(answer.code, answer.message, answer.field);
      return answer as EventReply<typeof event>;
    },
  };
}
