import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { toInstant } from '@/rules/time';
import { waitingChangeSchema } from '@/types/library';
import type { LibraryChange, LibraryEntry, WaitingChange } from '@/types/library';
import type { Outbox } from './outbox';

export interface LibraryAnswers {
  /** The entry as the server now has it. Called just before the change stops waiting. */
  merged(titleId: string, entry: LibraryEntry | null): void;
  refused(error: unknown): void;
}

export interface LibraryQueue {
  state: StoreApi<{ waiting: WaitingChange[] }>;
  /** Resolves once the change is on the device. `seen` is the entry that the viewer was looking at. */
  add(change: Omit<WaitingChange, 'updatedAt'>, seen?: Pick<LibraryEntry, 'updatedAt'>): Promise<void>;
  /** Returns the way to stop listening. */
  follow(answers: LibraryAnswers): () => void;
}

interface LibraryQueueOptions {
  outbox: Outbox;
  save(titleId: string, change: LibraryChange): Promise<LibraryEntry | null>;
  now(): number;
}

/** Every library change goes by the outbox, so it is the same with and without a connection. */
export function createLibraryQueue({ outbox, save, now }: LibraryQueueOptions): LibraryQueue {
  const followers = new Set<LibraryAnswers>();
  const state = createStore(() => ({ waiting: [] as WaitingChange[] }));
  const queue = outbox.register<WaitingChange>({
    name: 'library',
    schema: waitingChangeSchema,
    lane: ({ titleId }) => `library:${titleId}`,
    async send({ titleId, status, notify, updatedAt }) {
      const entry = await save(titleId, { status, notify, updatedAt });
      followers.forEach((follower) => follower.merged(titleId, entry));
    },
    refused: (_change, error) => followers.forEach((follower) => follower.refused(error)),
  });
  outbox.subscribe(() => {
    const waiting = queue.pending();
    // The outbox also changes with each second of playback.
    if (!shallow(waiting, state.getState().waiting)) state.setState({ waiting });
  });

  let lastStamp = 0;
  return {
    state,
    async add(change, seen) {
      await outbox.ready;
      // Later than anything that the viewer has seen, even if the clock is behind.
      const known = [seen, ...queue.pending()].map((one) => (one ? Date.parse(one.updatedAt) : 0));
      lastStamp = Math.max(now(), Math.max(lastStamp, ...known) + 1);
      await queue.add({ ...change, updatedAt: toInstant(lastStamp) });
      void outbox.drain();
    },
    follow(answers) {
      followers.add(answers);
      return () => void followers.delete(answers);
    },
  };
}
