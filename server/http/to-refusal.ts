import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { RefusalError, type Refusal } from '@/types/refusal';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];
/** PostgreSQL is starting, stopping or full of connections, or the way to it is down. */
const DATABASE_AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|57P0\d|08\w{3}|53300|SQLITE_BUSY)$/;
/** node-postgres gives these no code. */
const DATABASE_AWAY_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** The faults that an operator can mend, told apart from our own. */
export function outageRefusalOf({ code = '', message }: NodeJS.ErrnoException): Refusal | undefined {
  if (DISK_FULL_CODES.includes(code)) return { code: 'disk_full', message: "The server's disk is full." };
  if (DATABASE_AWAY.test(code) || DATABASE_AWAY_MESSAGES.test(message)) {
    return {
      code: 'unavailable',
      message: 'The server cannot reach a service that it needs. Try again shortly.',
    };
  }
  return undefined;
}

/** The multipart parser gives these no status. */
const BROKEN_FORM_MESSAGES = /^(Multipart: |Premature close)|unexpected end of multipart data/i;

export function brokenFormRefusalOf({ message }: Error): Refusal | undefined {
  if (!BROKEN_FORM_MESSAGES.test(message)) return undefined;
  return { code: 'invalid', message: 'The upload did not arrive whole. Send it again.', field: 'file' };
}

/** What a caller is told about any error, over HTTP, a socket or the command line. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof RefusalError) return { code: error.code, message: error.message, field: error.field };
  if (error instanceof ZodError) {
    const field = error.issues[0]?.path.join('.') || undefined;
    const cause = error.issues[0]?.message ?? 'The input is not valid.';
    // Our own messages are whole sentences; zod's need the field's name to make sense.
    return { code: 'invalid', message: field && !cause.endsWith('.') ? `${field}: ${cause}` : cause, field };
  }
  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  if (statusCode === 413) return { code: 'too_large', message: 'That is larger than this server accepts.' };
  if (statusCode === 415 || statusCode === 406) return { code: 'unsupported_media', message };
  if (statusCode < 500) return { code: 'invalid', message };
  const outage = outageRefusalOf(error as Error);
  log.error(outage ? { reason: message } : { err: error }, 'A call failed');
  return outage ?? { code: 'internal', message: 'Something went wrong on the server. Try again.' };
}
