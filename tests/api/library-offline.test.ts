import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withWaitingChanges } from '@/rules/library';
import { DAY_MS } from '@/rules/time';
import { household } from '@/tests/support/household';
import { useServer } from '@/tests/support/server';
import type { Network } from '@/tests/support/viewer-device';
import type { LibraryChange } from '@/types/library';

const server = useServer();

async function libraryHousehold(skews?: number[]) {
  const home = await household(server, skews);
  const title = await home.user.get(`/titles/${home.title.id}`);
  type Device = typeof home.a;
  return {
    ...home,
    library: async () => (await home.user.get('/library')).items,
    async choose(device: Device, network: Network, change: Omit<LibraryChange, 'updatedAt'>) {
      home.wait();
      device.link.network = network;
      await device.library().add({ ...change, titleId: title.id, title });
      await device.send();
    },
    async reconnect(device: Device) {
      home.wait();
      device.link.network = 'online';
      await device.send();
    },
  };
}

test('changes made offline show at once, survive a kill and reach the server later', async () => {
  const { a, title, choose, reconnect, library } = await libraryHousehold();
  await choose(a, 'offline', { status: 'planned' });
  await choose(a, 'offline', { notify: false });
  await choose(a, 'offline', { status: 'watching' });
  await a.killAndLaunch();
  const expected = [{ status: 'watching', notify: false, title: { name: title.name } }];
  expect(withWaitingChanges([], a.library().state.getState().waiting)).toMatchObject(expected);
  expect(await library()).toEqual([]);
  await reconnect(a);
  expect(await library()).toMatchObject(expected);
  expect(a.library().state.getState().waiting).toEqual([]);
});

test('muting on one device does not undo a move on another', async () => {
  const { a, b, choose, reconnect, library } = await libraryHousehold();
  await choose(a, 'online', { status: 'planned' });
  await choose(a, 'offline', { notify: false });
  await choose(b, 'online', { status: 'watching' });
  await reconnect(a);
  expect(await library()).toMatchObject([{ status: 'watching', notify: false }]);
});

test('neither an older move nor older playback brings back a removed title', async () => {
  const { a, user, title, episode, choose, wait, reconnect, library } = await libraryHousehold();
  await choose(a, 'offline', { status: 'planned' });
  await a.play(episode, 30);
  wait();
  await user.delete(`/library/${title.id}`);
  await reconnect(a);
  expect(await library()).toEqual([]);
});

test('an older removal loses to starting the title on another device', async () => {
  const { a, b, episode, choose, wait, reconnect, library } = await libraryHousehold();
  await choose(a, 'online', { status: 'planned' });
  await choose(a, 'offline', { status: null });
  wait();
  await b.play(episode, 30);
  await reconnect(a);
  expect(await library()).toMatchObject([{ status: 'watching' }]);
});

test('a change to a title that is gone is dropped, and the viewer is told', async () => {
  const { a, title, choose, reconnect } = await libraryHousehold();
  const refusals: unknown[] = [];
  a.library().follow({ merged: () => undefined, refused: (error) => refusals.push(error) });
  await choose(a, 'offline', { status: 'planned' });
  await server.db.deleteFrom('titles').where('id', '=', title.id).execute();
  await reconnect(a);
  expect(refusals).toMatchObject([{ code: 'not_found' }]);
  expect(a.waiting()).toBe(0);
});

test('on bad clocks and networks, the list is the one chosen last', async () => {
  const step = fc.record({
    device: fc.nat(1),
    network: fc.constantFrom<Network>('online', 'offline', 'loses answers', 'delays writes'),
    status: fc.constantFrom('watching', 'completed', 'planned', null),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 6 }), async (steps) => {
    const { devices, choose, reconnect, library } = await libraryHousehold([DAY_MS, -DAY_MS]);
    for (const { device, network, status } of steps) await choose(devices[device], network, { status });
    for (const device of devices) await reconnect(device);
    for (const deliver of devices.flatMap(({ link }) => link.delayed).reverse()) await deliver();
    expect((await library())[0]?.status ?? null).toBe(steps.at(-1)?.status);
  });
  await fc.assert(property, { seed: 5, numRuns: 12, endOnFailure: true });
});
