import { accountStorage, type KeyValueStorage } from './account-storage';
import { reportError } from './crash-reports';
import { saveLibraryChange } from './library-api';
import { createLibraryQueue, type LibraryQueue } from './library-queue';
import { createOutbox, type Outbox } from './outbox';
import * as api from './progress-api';
import { createProgressLedger, type ProgressLedger } from './progress-ledger';
import { serverClock, sessionState } from './session';

export interface AccountWrites {
  outbox: Outbox;
  ledger: ProgressLedger;
  library: LibraryQueue;
  /** The account's storage, which takes no more writes once the sign-in has ended. */
  storage: KeyValueStorage;
}

let current: (AccountWrites & { userId: string }) | undefined;

// Closed as the sign-in ends, so that one account's writes never leave with another's token.
sessionState.subscribe(({ account }) => {
  if (account?.id === current?.userId) return;
  current?.outbox.close();
  current = undefined;
});

function schedule(task: () => void, delayMs: number): () => void {
  const timer = setTimeout(task, delayMs);
  return () => clearTimeout(timer);
}

/** The signed-in account's one outbox, and what writes to it. */
export function accountWrites(userId: string): AccountWrites {
  if (current?.userId === userId) return current;
  const isSignedIn = (): boolean => sessionState.getState().account?.id === userId;
  const own = accountStorage(userId);
  const storage: KeyValueStorage = {
    ...own,
    // An answer may come after sign-out has cleared the account's storage.
    setItem: async (name, value) => (isSignedIn() ? own.setItem(name, value) : undefined),
  };
  const outbox = createOutbox({ storage, schedule, onStorageError: reportError });
  const ledger = createProgressLedger({
    outbox,
    storage,
    api,
    now: serverClock.now,
    onStorageError: reportError,
  });
  const library = createLibraryQueue({ outbox, save: saveLibraryChange, now: serverClock.now });
  if (isSignedIn()) current = { userId, outbox, ledger, library, storage };
  else outbox.close();
  return { outbox, ledger, library, storage };
}
