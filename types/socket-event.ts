import type { z } from 'zod';
import type { RateBucket } from './endpoint';
import type { Refusal } from './refusal';

/** An event that the app sends and the server acknowledges. */
export interface ClientEvent {
  name: string;
  payload: z.ZodType;
  /** Fields that join `ok: true` in the acknowledgement. */
  reply?: z.ZodType<object>;
  rate?: RateBucket;
}

/** An event that the server sends to the app. */
export interface ServerEvent<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

export type EventReply<E extends ClientEvent> = E['reply'] extends z.ZodType ? z.output<E['reply']> : void;
export type Acknowledgement = { ok: true } | ({ ok: false } & Refusal);

export function clientEvent<const E extends ClientEvent>(definition: E): E {
  return definition;
}

export function serverEvent<Payload>(name: string, payload: z.ZodType<Payload>): ServerEvent<Payload> {
  return { name, payload };
}
