import { z } from 'zod';
import type { KeyValueStorage } from '@/services/account-storage';
import { readStored } from '@/services/stored-json';
import { takeTurns } from '@/services/turns';
import { messageSchema, type Message } from '@/types/chats';

const PREFIX = 'chat-messages:';
const KEPT_PER_CHAT = 100;

/** Each chat's newest messages, for opening it offline. Apart from the query cache, which is small. */
export interface KeptMessages {
  read(chatId: string): Promise<Message[] | undefined>;
  /** A change that returns undefined leaves the copy as it is. */
  change(chatId: string, change: (kept: Message[]) => Message[] | undefined): Promise<void>;
  changeEvery(change: (kept: Message[]) => Message[] | undefined): Promise<void>;
  forget(chatId: string): Promise<void>;
}

export function createKeptMessages(
  storage: KeyValueStorage,
  onError: (error: unknown) => void,
): KeptMessages {
  // One at a time, so that two changes never start from the same copy.
  const inTurn = takeTurns();
  const write = (task: () => Promise<void>): Promise<void> => inTurn(task).catch(onError);

  const load = async (name: string): Promise<Message[] | undefined> =>
    readStored(await storage.getItem(name), z.array(messageSchema));

  async function rewrite(name: string, change: (kept: Message[]) => Message[] | undefined): Promise<void> {
    const changed = change((await load(name)) ?? []);
    if (changed) await storage.setItem(name, JSON.stringify(changed.slice(0, KEPT_PER_CHAT)));
  }

  return {
    read: (chatId) => inTurn(() => load(PREFIX + chatId)),
    change: (chatId, change) => write(() => rewrite(PREFIX + chatId, change)),
    changeEvery: (change) =>
      write(async () => {
        for (const name of await storage.names(PREFIX)) await rewrite(name, change);
      }),
    forget: (chatId) => write(() => storage.removeItem(PREFIX + chatId)),
  };
}
