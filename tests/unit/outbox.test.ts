import { expect, test } from 'vitest';
import { z } from 'zod';
import { UnreachableError } from '@/services/api-client';
import { createOutbox } from '@/services/outbox';
import { memoryStorage } from '@/tests/support/memory-storage';
import { RefusalError } from '@/types/refusal';

/** A write's first letter is its lane. */
function launch(storage = memoryStorage(), failureOf: (write: string) => Error | void = () => undefined) {
  const seen = { sent: [] as string[], refused: [] as string[], delays: [] as number[], faults: 0 };
  const outbox = createOutbox({
    storage,
    schedule: (_task, delayMs) => (seen.delays.push(delayMs), () => undefined),
    onStorageError: () => seen.faults++,
  });
  const queue = outbox.register({
    name: 'note',
    schema: z.string(),
    lane: (write) => write[0],
    refused: (write) => seen.refused.push(write),
    async send(write) {
      const failure = failureOf(write);
      if (failure) throw failure;
      seen.sent.push(write);
    },
  });
  return { outbox, queue, seen };
}

test('writes outlive the app, and leave in order on the next launch, past a damaged one', async () => {
  const storage = memoryStorage();
  const writes = Array.from({ length: 12 }, (_, index) => `a${index}`);
  await Promise.all(writes.map(launch(storage).queue.add));
  await storage.setItem('outbox:cut-short', '{"id":');
  const { outbox, seen } = launch(storage);
  await outbox.drain();
  expect(seen.sent).toEqual(writes);
  expect(outbox.size()).toBe(0);
});

test('a refused write is dropped, and a failing one holds up only its lane', async () => {
  const failures: Record<string, Error> = {
    a1: new RefusalError('not_found', 'Gone.'),
    b1: new RefusalError('internal', 'Broken.'),
  };
  const { outbox, queue, seen } = launch(undefined, (write) => failures[write]);
  await Promise.all(['a1', 'b1', 'a2', 'b2', 'c1'].map(queue.add));
  await outbox.drain();
  expect(seen).toMatchObject({ sent: ['a2', 'c1'], refused: ['a1'] });
  expect(queue.pending()).toEqual(['b1', 'b2']);
});

test('retries back off to a minute', async () => {
  const { outbox, queue, seen } = launch(undefined, () => new UnreachableError());
  await queue.add('a');
  for (let tries = 0; tries < 8; tries++) await outbox.drain();
  expect(seen.delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('with storage full, the fault is reported and the write is still sent', async () => {
  const { outbox, queue, seen } = launch({ ...memoryStorage(), setItem: () => Promise.reject(new Error()) });
  await queue.add('a');
  await outbox.drain();
  expect(seen).toMatchObject({ sent: ['a'], faults: 1 });
});
