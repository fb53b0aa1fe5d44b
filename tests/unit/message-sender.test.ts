import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { withArrival } from '@/rules/chats';
import { UnreachableError } from '@/services/api-client';
import { createMessageSender, type Draft } from '@/services/chats/message-sender';
import { createOutbox } from '@/services/outbox';
import { createRealtimeLink } from '@/services/realtime-link';
import { EchoSocket } from '@/tests/support/echo-socket';
import { memoryStorage } from '@/tests/support/memory-storage';
import { messageArrived, type Message } from '@/types/chats';

const channelId = randomUUID();
const text = (words: string): Draft => ({ channelId, clientId: words, type: 'text', text: words });
const voice = (name: string): Draft => ({ channelId, clientId: name, type: 'voice', durationSec: 3 });

function onStorageError(error: unknown): never {
  throw error;
}

/** `launch` starts the app again on the same storage. */
function newDevice() {
  const socket = new EchoSocket();
  const link = createRealtimeLink(socket);
  const storage = memoryStorage();
  const arrived: string[] = [];
  const dropped: string[] = [];
  link.on(messageArrived, ({ clientId }) => arrived.push(clientId));
  function launch() {
    const outbox = createOutbox({ storage, schedule: () => () => undefined, onStorageError });
    const sender = createMessageSender({
      outbox,
      storage,
      onStorageError,
      link: () => link,
      dropRecording: async (name) => void dropped.push(name),
      async uploadVoice(draft) {
        if (!socket.connected) throw new UnreachableError();
        return (await socket.timeout().emitWithAck('message:send', draft)) as unknown as Message;
      },
    });
    return { outbox, sender };
  }
  return { socket, arrived, dropped, launch };
}

test('whatever drops, restarts and lost answers come between, each message arrives once and in order', async () => {
  const step = fc.constantFrom('text', 'voice', 'drop', 'connect', 'restart', 'lose an answer');
  const property = fc.asyncProperty(fc.array(step, { maxLength: 30 }), async (steps) => {
    const { socket, arrived, dropped, launch } = newDevice();
    let app = launch();
    const written: string[] = [];
    for (const [index, action] of steps.entries()) {
      if (action === 'text' || action === 'voice') {
        written.push(`${action} ${index}`);
        await app.sender.send({ text, voice }[action](`${action} ${index}`));
      } else if (action === 'restart') {
        app.outbox.close();
        app = launch();
      } else if (action === 'lose an answer') socket.losesNextAnswer = true;
      else socket.connected = action === 'connect';
      await app.outbox.drain();
    }
    Object.assign(socket, { connected: true, losesNextAnswer: false });
    await app.outbox.drain();
    expect(arrived).toEqual(written);
    expect(dropped).toEqual(written.filter((name) => name.startsWith('voice')));
    expect(app.sender.state.getState()).toEqual({ waiting: [], refused: [] });
  });
  await fc.assert(property, { seed: 6, numRuns: 150 });
});

test('a refused message is kept across a restart, and can be sent again', async () => {
  const { socket, arrived, launch } = newDevice();
  const first = launch();
  socket.refusal = { code: 'forbidden', message: 'Not friends.' };
  await first.sender.send(text('Still there?'));
  const refused = [{ draft: text('Still there?'), reason: 'Not friends.' }];
  await expect.poll(() => first.sender.state.getState()).toEqual({ waiting: [], refused });

  const { sender } = launch();
  await expect.poll(() => sender.state.getState().refused).toEqual(refused);
  socket.refusal = undefined;
  await sender.send(text('Still there?'));
  await expect.poll(() => arrived).toEqual(['Still there?']);
  expect(sender.state.getState().refused).toEqual([]);
});

test('a socket that is down does not hold up writes that go by HTTP', async () => {
  const { socket, launch } = newDevice();
  const { outbox, sender } = launch();
  const sent: number[] = [];
  const others = outbox.register({
    name: 'other',
    schema: z.number(),
    lane: () => 'other',
    send: async (write) => void sent.push(write),
  });
  socket.connected = false;
  await sender.send(text('Hello'));
  await others.add(760);
  await outbox.drain();
  expect(sent).toEqual([760]);
  expect(sender.state.getState().waiting).toEqual([text('Hello')]);
});

test('live messages never leave a gap or a double in the list', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 6 }), { maxLength: 40 }), (places) => {
    const list = places.reduce<{ seq: number }[]>((known, seq) => withArrival(known, { seq }) ?? known, []);
    expect(list.map(({ seq }) => seq)).toEqual(list.map((_, index) => list.length - index));
    expect(list.length > 0).toBe(places.includes(1));
  });
  fc.assert(property, { seed: 6 });
});
