import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { MINUTE_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { readUpload } from '@/server/storage/pictures';
import { notFound, RefusalError } from '@/types/refusal';
import { convertVoice } from './convert-voice';
import { admitMessage, deliverMessage, type Envelope } from './deliver';
import { requireMembership } from './membership';
import type { MessageRow } from './tables';

const MAX_RECORDING_BYTES = 8 * 1024 * 1024;
const URL_LIFETIME_MS = 10 * MINUTE_MS;

export const voiceFolderOf = (chatId: string): string => `voice/${chatId}`;

export async function deliverVoiceNote(
  context: ServerContext,
  envelope: Envelope,
  request: FastifyRequest,
): Promise<MessageRow> {
  const earlier = await admitMessage(context.db, envelope);
  const recording = await readUpload(request, MAX_RECORDING_BYTES);
  if (earlier) return earlier;
  const { aac, durationSec } = await convertVoice(recording);
  const voiceKey = `${voiceFolderOf(envelope.chatId)}/${randomUUID()}.m4a`;
  await context.media.write(voiceKey, aac);
  try {
    const row = await deliverMessage(context, envelope, { type: 'voice', voiceKey, durationSec });
    // Another try of the same note finished first.
    if (row.voiceKey !== voiceKey) await context.media.remove(voiceKey);
    return row;
  } catch (error) {
    // After any other error, the message may have been stored.
    if (error instanceof RefusalError) await context.media.remove(voiceKey);
    throw error;
  }
}

export async function voiceUrlOf(
  { db, media }: ServerContext,
  userId: string,
  chatId: string,
  messageId: string,
): Promise<string> {
  const { clearedSeq } = await requireMembership(db, userId, chatId);
  const message = await db
    .selectFrom('messages')
    .select('voiceKey')
    .where('id', '=', messageId)
    .where('chatId', '=', chatId)
    .where('seq', '>', clearedSeq)
    .executeTakeFirst();
  return media.urlOf(message?.voiceKey ?? notFound('voice note'), { lifetimeMs: URL_LIFETIME_MS });
}
