import { shownIdsSchema } from '@/types/alerts';
import { accountStorage } from './account-storage';
import { sessionState } from './session';
import { readStored } from './stored-json';
import { takeTurns } from './turns';

interface WaitingItems<Item> {
  storageName: string;
  /** Tells the server what was shown since the last call, and returns what still waits. */
  collect(shown: string[]): Promise<Item[]>;
  show(item: Item, userId: string): Promise<void>;
}

/** An item waits on the server until the device says it was shown, so a lost answer loses nothing. */
export function showEachOnce<Item extends { id: string }>({
  storageName,
  collect,
  show,
}: WaitingItems<Item>): (userId: string) => Promise<void> {
  const inTurn = takeTurns();
  return (userId) =>
    inTurn(async () => {
      const storage = accountStorage(userId);
      const waiting = await collect(readStored(await storage.getItem(storageName), shownIdsSchema) ?? []);
      const shown: string[] = [];
      for (const item of waiting) {
        if (sessionState.getState().account?.id !== userId) return;
        await show(item, userId);
        shown.push(item.id);
        await storage.setItem(storageName, JSON.stringify(shown));
      }
    });
}
