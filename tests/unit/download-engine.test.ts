import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '@/rules/time';
import { answer, downloadDevice, downloadRequest } from '@/tests/support/download-device';

const CONTENT = Buffer.from(Array.from({ length: 1000 }, (_, index) => index % 251));
const reaches = (engine, fields) =>
  expect.poll(() => engine.list()[0], { interval: 5 }).toMatchObject(fields);

async function begin(prepare = (_device): unknown => _device) {
  const device = downloadDevice(CONTENT);
  prepare(device);
  const engine = await device.launch();
  const request = downloadRequest();
  await engine.add(request);
  return { device, engine, id: request.episode.id };
}
/** Sends 700 bytes and then loses the network. */
const dropsAt700 = (device) => {
  device.respond = (bytes) => {
    device.hold = 'Waiting for Wi-Fi';
    device.respond = answer;
    return answer(bytes.subarray(0, 700));
  };
};

test("a portal's page is never done: five tries, then failed", async () => {
  const { engine, device } = await begin(
    (device) => (device.respond = () => new Response('<h1>Log in</h1>')),
  );
  await reaches(engine, { state: 'failed', bytesDone: 0 });
  expect(device.requestedFrom).toHaveLength(5);
});

test('a lost network waits, says why, and continues from its bytes after a kill', async () => {
  const { engine, device, id } = await begin(dropsAt700);
  await reaches(engine, { state: 'queued', reason: 'Waiting for Wi-Fi', bytesDone: 640 });
  device.hold = undefined;
  const relaunched = await device.launch();
  relaunched.reconsider();
  await reaches(relaunched, { state: 'done' });
  expect([device.requestedFrom, device.videos.get(id)]).toEqual([[0, 640], CONTENT]);
});

test('a file that changed on the server starts again cleanly', async () => {
  const { engine, device, id } = await begin(dropsAt700);
  await reaches(engine, { state: 'queued', bytesDone: 640 });
  Object.assign(device, { hold: undefined, content: Buffer.alloc(300, 7) });
  engine.reconsider();
  await reaches(engine, { state: 'done' });
  expect(device.videos.get(id)).toEqual(device.content);
});

test('low storage fails by name; Retry and Delete work', async () => {
  const { engine, device, id } = await begin((device) => (device.freeBytes = 10));
  await reaches(engine, { state: 'failed', reason: 'Not enough space' });
  device.freeBytes = 1e10;
  await engine.resume(id);
  await reaches(engine, { state: 'done' });
  await engine.remove(id);
  expect([engine.list(), device.videos.size]).toEqual([[], 0]);
});

test('at launch a row whose file is gone fails, and a file with no row goes', async () => {
  const { engine, device, id } = await begin();
  await reaches(engine, { state: 'done' });
  device.videos.delete(id);
  device.videos.set('orphan', CONTENT);
  expect((await device.launch()).list()).toMatchObject([{ state: 'failed', reason: 'The file is missing' }]);
  expect(device.videos.size).toBe(0);
});

test('the 26th download is refused', async () => {
  const { engine } = await begin((device) => (device.hold = 'Waiting'));
  for (let count = 1; count < 25; count++) await engine.add(downloadRequest());
  await expect(engine.add(downloadRequest())).rejects.toThrow('25 downloads');
});

test('7 days offline expires until the next check; after 30, Retry renews without fetching', async () => {
  const { engine, device, id } = await begin();
  await reaches(engine, { state: 'done' });
  const stateAfter = (days) => ((device.now += days * DAY_MS), engine.list()[0].state);
  expect([stateAfter(6.9), stateAfter(0.2), stateAfter(-5)]).toEqual(['done', 'expired', 'expired']);
  engine.checkedIn(engine.now());
  expect(stateAfter(0)).toBe('done');
  stateAfter(23);
  engine.checkedIn(engine.now());
  expect(stateAfter(0)).toBe('expired');
  await engine.resume(id);
  await reaches(engine, { state: 'done' });
  expect(device.requestedFrom).toEqual([0]);
});

test('through cuts, stalls, damage and kills, done always means the right bytes', async () => {
  const faults = {
    cut: (bytes) => answer(bytes.subarray(0, bytes.length >> 1)),
    damaged: (bytes) => answer(bytes.fill(255, bytes.length >> 1, (bytes.length >> 1) + 1)),
    lapsed: () => answer('{}', 403),
    stalled: () => new Promise(() => undefined),
    fine: answer,
  };
  const plans = fc.array(fc.constantFrom(...Object.keys(faults)), { maxLength: 12 });
  const property = fc.asyncProperty(plans, fc.nat(150), async (plan, killAfter) => {
    const planned = [...plan];
    const { engine: first, device } = await begin(
      (device) => (device.respond = (bytes) => faults[planned.shift() ?? 'fine'](bytes)),
    );
    await first.add(downloadRequest());
    for (let turn = 0; turn < killAfter; turn++) await Promise.resolve();
    const engine = await device.launch();
    engine.reconsider();
    while (engine.list().some(({ state }) => state !== 'done')) {
      for (const { state, episode } of engine.list()) if (state === 'failed') await engine.resume(episode.id);
      await new Promise((resolve) => setTimeout(resolve, 1));
    }
    expect([...device.videos.values()]).toEqual([CONTENT, CONTENT]);
  });
  await fc.assert(property, { seed: 4, numRuns: 100 });
});
