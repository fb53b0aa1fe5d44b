import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { EventSocket } from '@/services/realtime-link';
import type { Refusal } from '@/types/refusal';

/**
 * The in-memory stand-in for Socket.IO: every event is acknowledged and echoed to the listeners.
 * `message:send` comes back as `message:new`, once for each client id, as it does from the server.
 */
export class EchoSocket implements EventSocket {
  connected = true;
  /** The next event takes effect, but its acknowledgement never comes. */
  losesNextAnswer = false;
  refusal: Refusal | undefined;
  private readonly emitter = new EventEmitter();
  private readonly messages = new Map<string, object>();

  on(name: string, listener: (payload: never) => void) {
    this.emitter.on(name, listener as () => void);
  }

  off(name: string, listener: (payload: never) => void) {
    this.emitter.off(name, listener as () => void);
  }

  timeout() {
    return { emitWithAck: async (name: string, payload: unknown) => this.answer(name, payload) };
  }

  private answer(name: string, payload: any) {
    if (this.refusal) return { ok: false as const, ...this.refusal };
    if (name !== 'message:send') this.emitter.emit(name, payload);
    else if (!this.messages.has(payload.clientId)) {
      this.messages.set(payload.clientId, { ...payload, id: randomUUID(), seq: this.messages.size + 1 });
      this.emitter.emit('message:new', this.messages.get(payload.clientId));
    }
    if (!this.losesNextAnswer) return { ok: true as const, ...this.messages.get(payload.clientId) };
    this.losesNextAnswer = false;
    throw new Error('operation has timed out');
  }
}
