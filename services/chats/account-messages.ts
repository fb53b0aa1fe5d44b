import { accountWrites } from '@/services/account-writes';
import { uploadVoiceNote } from '@/services/chats-api';
import { reportError } from '@/services/crash-reports';
import { openRecordings } from '@/services/device/recordings';
import type { Outbox } from '@/services/outbox';
import { realtime } from '@/services/realtime';
import { RefusalError } from '@/types/refusal';
import { createKeptMessages, type KeptMessages } from './kept-messages';
import { createMessageSender, type MessageSender } from './message-sender';

export interface AccountMessages {
  sender: MessageSender;
  kept: KeptMessages;
}

const byOutbox = new WeakMap<Outbox, AccountMessages>();

/** Lasts as long as the account's outbox does. */
export function accountMessages(userId: string): AccountMessages {
  const { outbox, storage } = accountWrites(userId);
  const recordings = openRecordings(userId);
  const messages = byOutbox.get(outbox) ?? {
    kept: createKeptMessages(storage, reportError),
    sender: createMessageSender({
      outbox,
      storage,
      link: realtime,
      dropRecording: recordings.remove,
      onStorageError: reportError,
      async uploadVoice({ channelId, clientId }) {
        const uri = await recordings.uriOf(clientId);
        if (!uri) throw new RefusalError('not_found', 'The recording is no longer on this device.');
        return uploadVoiceNote(channelId, clientId, uri);
      },
    }),
  };
  byOutbox.set(outbox, messages);
  return messages;
}

export function eraseRecordings(userId: string): Promise<void> {
  return openRecordings(userId).removeAll();
}
