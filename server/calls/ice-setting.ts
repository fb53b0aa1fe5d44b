import { z } from 'zod';
import { iceServerSchema, type IceServer } from '@/types/calls';

const PLACE = /([\w.-]+|\[[\da-fA-F:]+\])(:\d{1,5})?/.source;
const ICE_URL = new RegExp(`^(stuns?:${PLACE}|turns?:${PLACE}([?]transport=(udp|tcp))?)$`);
const WITH_LOGIN = /^(\w+:)([^:]+):(.+)@([^@]+)$/;

function readListed(entry: string): IceServer {
  const [, scheme, username, password, place] = WITH_LOGIN.exec(entry) ?? [];
  if (!username || !password) return { urls: [entry] };
  return {
    urls: [`${scheme}${place}`],
    username: decodeURIComponent(username),
    credential: decodeURIComponent(password),
  };
}

function readEntries(text: string): unknown {
  if (/^\s*[[{]/.test(text)) return JSON.parse(text);
  const entries = text.split(',').map((entry) => entry.trim());
  return entries.filter(Boolean).map(readListed);
}

const urlSchema = z
  .string()
  .regex(ICE_URL, 'Use an address such as stun:host:3478 or turn:user:password@host:3478.');

// A browser refuses to make any connection when one server is malformed, so that is caught at start-up.
const serverSchema = iceServerSchema
  .extend({ urls: z.preprocess((urls) => [urls].flat(), z.array(urlSchema).min(1)) })
  .refine(
    ({ urls, username, credential }) =>
      (username && credential) || !urls.some((url) => url.startsWith('turn')),
    'A TURN server needs a user and a password.',
  );

/** A JSON array of RTCIceServer, or URLs between commas. No message repeats the text, which holds passwords. */
export const iceSettingSchema = z
  .string()
  .transform((text, issues) => {
    try {
      return readEntries(text);
    } catch {
      issues.addIssue('Use valid JSON, or URLs whose user and password are percent-encoded.');
      return z.NEVER;
    }
  })
  .pipe(z.array(serverSchema));
