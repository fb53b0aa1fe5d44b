import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { RefusalError, type Refusal } from '@/types/refusal';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** What a caller is told about any error, over HTTP, a socket or the command line. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof RefusalError) return { code: error.code, message: error.message, field: error.field };
  if (error instanceof ZodError) {
    const field = error.issues[0]?.path.join('.') || undefined;
    const cause = error.issues[0]?.message ?? 'The input is not valid.';
    // Our own messages are whole sentences; zod's need the field's name to make sense.
    return { code: 'invalid', message: field && !cause.endsWith('.') ? `${field}: ${cause}` : cause, field };
  }
  const { code = '', statusCode = 500, message } = error as Error & { code?: string; statusCode?: number };
  if (statusCode === 413) return { code: 'too_large', message: 'That is larger than this server accepts.' };
  if (statusCode === 415 || statusCode === 406) return { code: 'unsupported_media', message };
  if (statusCode < 500) return { code: 'invalid', message };
  log.error({ err: error }, 'A call failed');
  if (DISK_FULL_CODES.includes(code)) return { code: 'disk_full', message: "The server's disk is full." };
  return { code: 'internal', message: 'Something went wrong on the server. Try again.' };
}
