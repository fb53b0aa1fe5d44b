import { z } from 'zod';
import type { KeyValueStorage } from './account-storage';
import { isTemporary, UnreachableError } from './api-client';
import { readStored } from './stored-json';

const PREFIX = 'outbox:';
const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 60_000;

const entrySchema = z.object({ id: z.string(), order: z.number(), kind: z.string(), write: z.unknown() });
type Entry = z.infer<typeof entrySchema>;

/** One sort of write. `send` must be safe to repeat, since an answer can be lost. */
export interface WriteKind<Write> {
  name: string;
  schema: z.ZodType<Write>;
  /** Writes of one lane arrive in order; one that is stuck holds up only its own lane. */
  lane(write: Write): string;
  /** Given, the waiting writes of a lane become one, which must have the effect of both. */
  fold?(older: Write, newer: Write): Write;
  send(write: Write): Promise<void>;
  /** The server will never take this write, and it has left the outbox. */
  refused?(write: Write, error: unknown): void;
}

export interface WriteQueue<Write> {
  /** Resolves once the write is on the device. It leaves with the next `drain`. */
  add(write: Write): Promise<void>;
  pending(): Write[];
}

export interface OutboxOptions {
  storage: KeyValueStorage;
  /** Runs `task` later, and returns what cancels it. */
  schedule(task: () => void, delayMs: number): () => void;
  onStorageError(error: unknown): void;
}

export interface Outbox {
  /** Resolves once the writes left by an earlier launch are read. */
  ready: Promise<void>;
  register<Write>(kind: WriteKind<Write>): WriteQueue<Write>;
  /** Tries everything that waits, and retries with backoff what fails. Never rejects. */
  drain(): Promise<void>;
  size(): number;
  subscribe(listener: () => void): () => void;
  close(): void;
}

/** Each write has a storage name of its own, so that two browser tabs never overwrite each other's. */
export function createOutbox({ storage, schedule, onStorageError }: OutboxOptions): Outbox {
  const kinds = new Map<string, WriteKind<unknown>>();
  const listeners = new Set<() => void>();
  let entries: Entry[] = [];
  let lastOrder = 0;
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry: (() => void) | undefined;
  let isClosed = false;

  function setEntries(next: Entry[]): void {
    entries = next;
    listeners.forEach((listener) => listener());
  }

  async function restore(): Promise<void> {
    const texts = await Promise.all((await storage.names(PREFIX)).map((name) => storage.getItem(name)));
    const stored = texts.flatMap((text) => readStored(text, entrySchema) ?? []);
    stored.sort((one, other) => one.order - other.order);
    lastOrder = stored.at(-1)?.order ?? 0;
    setEntries(stored);
  }
  const ready = restore().catch(onStorageError);

  async function remove(gone: Entry[]): Promise<void> {
    if (gone.length === 0) return;
    setEntries(entries.filter((entry) => !gone.includes(entry)));
    await Promise.all(gone.map(({ id }) => storage.removeItem(PREFIX + id))).catch(onStorageError);
  }

  function register<Write>(kind: WriteKind<Write>): WriteQueue<Write> {
    kinds.set(kind.name, kind);
    const ofKind = (): Entry[] =>
      entries.filter((entry) => entry.kind === kind.name && kind.schema.safeParse(entry.write).success);
    return {
      pending: () => ofKind().map((entry) => entry.write as Write),
      async add(added) {
        await ready;
        if (isClosed) return;
        const { fold, lane } = kind;
        const replaced = fold ? ofKind().filter((entry) => lane(entry.write as Write) === lane(added)) : [];
        const write = replaced.reduce((newer, entry) => fold!(entry.write as Write, newer), added);
        const order = ++lastOrder;
        const id = `${order}-${Math.random().toString(36).slice(2)}`;
        const entry = { id, order, kind: kind.name, write };
        setEntries([...entries.filter((other) => !replaced.includes(other)), entry]);
        try {
          await storage.setItem(PREFIX + id, JSON.stringify(entry));
        } catch (error) {
          // The write can still be sent from memory, and the older ones stay on the device.
          return onStorageError(error);
        }
        await remove(replaced);
      },
    };
  }

  /** False when something has to be tried again. */
  async function sendWaiting(): Promise<boolean> {
    const stuckLanes = new Set<string>();
    for (const entry of entries) {
      const kind = kinds.get(entry.kind);
      if (isClosed) return true;
      if (!kind) continue;
      if (!kind.schema.safeParse(entry.write).success) {
        await remove([entry]);
        continue;
      }
      const lane = kind.lane(entry.write);
      if (stuckLanes.has(lane)) continue;
      try {
        await kind.send(entry.write);
        await remove([entry]);
      } catch (error) {
        if (error instanceof UnreachableError) return false;
        if (isTemporary(error)) stuckLanes.add(lane);
        else {
          await remove([entry]);
          kind.refused?.(entry.write, error);
        }
      }
    }
    return stuckLanes.size === 0;
  }

  let lastPass: Promise<void> = ready;
  let isPassWaiting = false;
  function drain(): Promise<void> {
    if (isPassWaiting) return lastPass;
    isPassWaiting = true;
    return (lastPass = lastPass.then(async () => {
      isPassWaiting = false;
      cancelRetry?.();
      if (await sendWaiting()) retryMs = FIRST_RETRY_MS;
      else if (!isClosed) {
        cancelRetry = schedule(() => void drain(), retryMs);
        retryMs = Math.min(retryMs * 2, SLOWEST_RETRY_MS);
      }
    }));
  }

  return {
    ready,
    register,
    drain,
    size: () => entries.length,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close() {
      isClosed = true;
      cancelRetry?.();
    },
  };
}
