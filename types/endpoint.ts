import type { z } from 'zod';

/** Which allowance a call draws on; the sizes are in server/http/rate-limits.ts. */
export type RateBucket = 'general' | 'auth' | 'post' | 'upload';

/** One HTTP call. The server's validation, the OpenAPI document and the app's client all read this. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below /api, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Left out, any signed-in user may call it. */
  access?: 'public' | 'staff';
  rate?: RateBucket;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Left out, the answer is 204. */
  response?: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E]: E[P] extends z.ZodType ? z.input<E[P]> : never;
};
export type ParsedInput<E extends Endpoint> = {
  [P in Part & keyof E]: E[P] extends z.ZodType ? z.output<E[P]> : never;
};
export type EndpointResult<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : void;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export const API_PREFIX = '/api';
/** The server's clock in epoch milliseconds, sent with every answer. */
export const SERVER_TIME_HEADER = 'x-server-time';
