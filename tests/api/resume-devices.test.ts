import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/rules/time';
import { household } from '@/tests/support/household';
import { useServer } from '@/tests/support/server';
import type { Network } from '@/tests/support/viewer-device';

const server = useServer();

test('a position reached offline survives a kill, and is sent at launch', async () => {
  const { a, episode, wait, saved } = await household(server);
  await a.play(episode, 300);
  a.link.network = 'offline';
  await a.killAndLaunch();
  const sitting = await a.open(episode);
  expect(sitting.start.positionSec).toBe(300);
  for (const second of [301, 759, 760]) await sitting.moved(episode.id, second);
  expect(a.waiting()).toBe(1);
  wait();
  a.link.network = 'online';
  await a.killAndLaunch();
  expect((await saved()).positionSec).toBe(760);
  expect((await a.open(episode)).start.positionSec).toBe(760);
});

test('a device whose clock is five minutes slow still wins by being later', async () => {
  const { a, b, episode, wait, saved } = await household(server, [0, -5 * MINUTE_MS]);
  await a.play(episode, 500);
  wait(2 * MINUTE_MS);
  b.link.network = 'offline';
  await b.play(episode, 700);
  b.link.network = 'online';
  await b.send();
  expect((await saved()).positionSec).toBe(700);
});

test('a paused player writes nothing, and is offered the place that another device reached', async () => {
  const { a, b, episode, wait, saved } = await household(server);
  const paused = await a.open(episode);
  await paused.moved(episode.id, 300);
  wait();
  await b.play(episode, 900);
  wait();
  await paused.moved(episode.id, 300);
  await a.send();
  expect((await saved()).positionSec).toBe(900);
  a.ledger().accept([await saved()]);
  expect(paused.elsewhereSec()).toBe(900);
  await paused.moved(episode.id, 301);
  expect(paused.elsewhereSec()).toBe(900);
  paused.dismissElsewhere();
  expect(paused.elsewhereSec()).toBeUndefined();
});

test('playing on from a stale position wins, and the displaced one is offered', async () => {
  const { a, b, episode, wait, saved } = await household(server);
  await a.play(episode, 300);
  wait();
  await b.play(episode, 1152);
  wait();
  a.link.network = 'offline';
  await a.play(episode, 320);
  wait();
  const sitting = await a.open(episode);
  await sitting.moved(episode.id, 330);
  a.link.network = 'online';
  await a.send();
  expect((await saved()).positionSec).toBe(330);
  expect(sitting.elsewhereSec()).toBe(1152);
});

test('a late tick from the last episode is not saved for the next', async () => {
  const { a, episodes, saved } = await household(server);
  await (await a.open(episodes[1])).moved(episodes[0].id, 1321);
  await a.send();
  expect(await saved(episodes[1])).toMatchObject({ positionSec: 0, completed: false });
});

test('steady playback is sent every ten seconds', async () => {
  const { a, episode, wait, saved } = await household(server);
  const sitting = await a.open(episode);
  for (let second = 1; second <= 25; second++) {
    wait(1000);
    await sitting.moved(episode.id, second);
  }
  expect(a.link.writesSent).toBe(3);
  expect((await saved()).positionSec).toBe(21);
});

const step = fc.record({
  afterMs: fc.constantFrom(MINUTE_MS, HOUR_MS, 9 * HOUR_MS, 20 * HOUR_MS),
  device: fc.nat(2),
  episode: fc.nat(2),
  network: fc.constantFrom<Network>('online', 'offline', 'offline', 'loses answers', 'delays writes'),
  place: fc.constantFrom(100, 500, 900, 1300, 1400),
  isKilled: fc.boolean(),
  lateWrite: fc.option(fc.nat(), { freq: 2 }),
});
const skew = fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS });

test('three devices on bad clocks and networks end where a model on true time does', async () => {
  const property = fc.asyncProperty(
    fc.tuple(skew, skew, skew),
    fc.array(step, { minLength: 6, maxLength: 16 }),
    async (skews, steps) => {
      const { user, devices, episodes, now, wait, saved } = await household(server, skews);
      const model = episodes.map(() => ({ positionSec: 0, completed: false }));
      const completionDays = new Set<number>();
      const today = () => Math.floor(now() / DAY_MS);
      const delayed = () => devices.flatMap(({ link }) => link.delayed);

      for (const [index, { afterMs, network, place, isKilled, lateWrite, ...at }] of steps.entries()) {
        wait(afterMs);
        const device = devices[at.device];
        // No two steps share a position, so each is a real move.
        const positionSec = place + index;
        device.link.network = network;
        await device.play(episodes[at.episode], positionSec);
        if (isKilled) await device.killAndLaunch();
        if (lateWrite !== null) await delayed()[lateWrite % delayed().length]?.();
        model[at.episode].positionSec = positionSec;
        if (positionSec >= 1296) {
          model[at.episode].completed = true;
          completionDays.add(today());
        }
      }
      for (const device of devices) {
        device.link.network = 'online';
        await device.send();
        expect(device.waiting()).toBe(0);
      }
      for (const deliver of delayed().reverse()) await deliver();

      for (const [index, episode] of episodes.entries()) {
        expect(await saved(episode)).toMatchObject(model[index]);
        for (const device of devices)
          expect((await device.ledger().open(episode)).progress).toMatchObject(model[index]);
      }
      let streakDays = 0;
      const lastDay = completionDays.has(today()) ? today() : today() - 1;
      while (completionDays.has(lastDay - streakDays)) streakDays++;
      const xp = 10 * model.filter(({ completed }) => completed).length;
      expect(await user.get('/me')).toMatchObject({ xp, streakDays });
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 25, endOnFailure: true });
}, 120_000);
