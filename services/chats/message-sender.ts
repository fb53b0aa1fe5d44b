import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/account-storage';
import { UnreachableError } from '@/services/api-client';
import type { Outbox } from '@/services/outbox';
import type { RealtimeLink } from '@/services/realtime-link';
import { readStored } from '@/services/stored-json';
import { outgoingMessageSchema, sendMessage, type Message } from '@/types/chats';
import { RefusalError } from '@/types/refusal';

const REFUSED_NAME = 'refused-messages';

/** Its recording is kept on the device under its `clientId`. */
const voiceDraftSchema = z.object({
  channelId: z.string(),
  clientId: z.string(),
  type: z.literal('voice'),
  durationSec: z.number(),
});
export type VoiceDraft = z.infer<typeof voiceDraftSchema>;

const draftSchema = z.union([outgoingMessageSchema, voiceDraftSchema]);
export type Draft = z.infer<typeof draftSchema>;

const refusedSchema = z.object({ draft: draftSchema, reason: z.string() });

export interface Unsent {
  waiting: Draft[];
  /** Kept until the user sends each again or deletes it, so that nothing they wrote is lost. */
  refused: z.infer<typeof refusedSchema>[];
}

export interface MessageSenderOptions {
  outbox: Outbox;
  storage: KeyValueStorage;
  link(): RealtimeLink;
  uploadVoice(draft: VoiceDraft): Promise<Message>;
  dropRecording(clientId: string): Promise<void>;
  onStorageError(error: unknown): void;
}

export interface MessageSender {
  state: StoreApi<Unsent>;
  /** Resolves once the message is on the device. Also sends a refused one again. */
  send(draft: Draft): Promise<void>;
  discard(draft: Draft): Promise<void>;
  onStored(listener: (message: Message) => void): () => void;
  onRefused(listener: (error: unknown) => void): () => void;
}

/** Every message goes through the outbox, in one lane for each chat. */
export function createMessageSender(options: MessageSenderOptions): MessageSender {
  const { outbox, storage, link, uploadVoice, dropRecording, onStorageError } = options;
  const state = createStore<Unsent>(() => ({ waiting: [], refused: [] }));
  const storedListeners = new Set<(message: Message) => void>();
  const refusedListeners = new Set<(error: unknown) => void>();

  const restored = storage.getItem(REFUSED_NAME).then((text) => {
    state.setState({ refused: readStored(text, z.array(refusedSchema)) ?? [] });
  }, onStorageError);

  /** With no reason, the draft leaves the refused ones. */
  async function setRefusal(draft: Draft, reason?: string): Promise<void> {
    await restored;
    const before = state.getState().refused;
    const others = before.filter((one) => one.draft.clientId !== draft.clientId);
    if (reason === undefined && others.length === before.length) return;
    const refused = reason === undefined ? others : [...others, { draft, reason }];
    state.setState({ refused });
    await storage.setItem(REFUSED_NAME, JSON.stringify(refused)).catch(onStorageError);
  }

  async function transmit(draft: Draft): Promise<Message> {
    if (draft.type === 'voice') return uploadVoice(draft);
    return link()
      .send(sendMessage, draft)
      .catch((error: unknown) => {
        // HTTP may still work without the socket, so only this chat's lane waits.
        throw error instanceof UnreachableError ? new RefusalError('unavailable', error.message) : error;
      });
  }

  const queue = outbox.register<Draft>({
    name: 'message',
    schema: draftSchema,
    lane: (draft) => `chat:${draft.channelId}`,
    async send(draft) {
      const message = await transmit(draft);
      storedListeners.forEach((listener) => listener(message));
      if (draft.type === 'voice') await dropRecording(draft.clientId).catch(onStorageError);
    },
    refused(draft, error) {
      void setRefusal(draft, (error as Error).message);
      refusedListeners.forEach((listener) => listener(error));
    },
  });
  const showWaiting = (): void => state.setState({ waiting: queue.pending() });
  outbox.subscribe(showWaiting);
  showWaiting();

  const listenTo =
    <Listener>(listeners: Set<Listener>) =>
    (listener: Listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    };
  return {
    state,
    onStored: listenTo(storedListeners),
    onRefused: listenTo(refusedListeners),
    async send(draft) {
      // The outbox would drop a draft that it cannot read, without a word.
      await queue.add(draftSchema.parse(draft));
      await setRefusal(draft);
      void outbox.drain();
    },
    async discard(draft) {
      await setRefusal(draft);
      if (draft.type === 'voice') await dropRecording(draft.clientId);
    },
  };
}
