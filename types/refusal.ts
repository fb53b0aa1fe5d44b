import { z } from 'zod';

export const REFUSAL_STATUS = {
  invalid: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  suspended: 403,
  link_expired: 403,
  not_found: 404,
  conflict: 409,
  details_needed: 409,
  not_set_up: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  disk_full: 507,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
  /** The input at fault, so that a form can show the message beside it. */
  field: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** Thrown on the server to refuse a call or command, and in the app when a call was refused. */
export class RefusalError extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }
}

export function notFound(what: string): never {
  throw new RefusalError('not_found', `That ${what} was not found.`);
}
