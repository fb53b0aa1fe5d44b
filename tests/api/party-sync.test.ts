import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS } from '@/rules/time';
import { BEFORE_JOINING, startPartySync } from '@/services/party-sync';
import { createRealtimeLink, type EventSocket } from '@/services/realtime-link';
import type { TestUser } from '@/tests/support/client';
import { newParty, seat } from '@/tests/support/parties';
import { useServer } from '@/tests/support/server';

const server = useServer();
const PATIENT = { timeout: 15_000 };

/** The app's side of a party on a real socket, with a clock that is hours wrong and a video moved by hand. */
async function device(user: TestUser, partyId: string, isHost: boolean) {
  const socket = await user.connect();
  const seen = { view: BEFORE_JOINING, seeks: [] as number[], sent: [] as string[], closed: [] as string[] };
  socket.onAnyOutgoing((name) => ['party:join', 'party:beat'].includes(name) || seen.sent.push(name));
  const sync = startPartySync({
    link: createRealtimeLink(socket as EventSocket),
    partyId,
    isHost,
    durationSec: 1440,
    seekVideo: (toSec) => seen.seeks.push(toSec),
    onView: (view) => (seen.view = view),
    onClosed: (reason) => seen.closed.push(reason),
    now: () => Date.now() + 5 * HOUR_MS,
  });
  onTestFinished(sync.leave);
  await expect.poll(() => seen.view.isJoined, PATIENT).toBe(true);
  return Object.assign(seen, { sync, socket });
}

async function guestAt600() {
  const party = await newParty(server);
  const hosting = await seat(party.host, party.partyId);
  await hosting.tell('pause', { positionSec: 600 });
  const visiting = await device(party.guest, party.partyId, false);
  visiting.sync.videoReady(true, 600);
  return { ...party, hosting, visiting };
}

test('a drift of 1.9 s makes no seek; one of 2.1 s makes one, with no echo to the host', async () => {
  const { visiting } = await guestAt600();
  visiting.sync.videoAt(601.9);
  visiting.sync.videoAt(598.1);
  expect(visiting.seeks).toEqual([]);
  // The second is a tick from before the seek has landed.
  for (const positionSec of [602.1, 602.35, 600]) visiting.sync.videoAt(positionSec);
  visiting.sync.seekTo(5);
  expect(visiting.seeks).toEqual([600]);
  expect(visiting.sent).toEqual([]);
});

test('a guest whose connection returns is put where the party has got to', async () => {
  const { hosting, visiting } = await guestAt600();
  visiting.socket.disconnect();
  await hosting.tell('play', { positionSec: 600 });
  server.advanceClock(20_000);
  const { at } = await hosting.tell('join');
  visiting.socket.connect();
  await expect.poll(() => visiting.seeks, PATIENT).toHaveLength(1);
  expect(visiting.seeks[0]).toBeGreaterThanOrEqual(620);
  expect(visiting.seeks[0]).toBeLessThan(622 + (server.context.now() - at) / 1000);
  expect(visiting.view.isPaused).toBe(false);
});

test('a guest stopped by a phone call stays stopped, and the party plays on', async () => {
  const { hosting, visiting, read } = await guestAt600();
  await hosting.tell('play', { positionSec: 600 });
  await expect.poll(() => visiting.view.isPaused, PATIENT).toBe(false);
  visiting.sync.setPaused(true);
  expect(visiting.view.isHeld).toBe(true);
  expect((await read()).paused).toBe(false);
  visiting.sync.setPaused(false);
  visiting.sync.videoAt(500);
  expect(visiting.seeks.at(-1)).toBeGreaterThanOrEqual(600);
});

test("the server waits while the host buffers, and follows the host's real position", async () => {
  const { host, partyId, read } = await newParty(server);
  const { sync } = await device(host, partyId, true);
  sync.videoReady(true, 0);
  sync.setPaused(false);
  sync.videoAt(40);
  await expect.poll(async () => (await read()).positionSec, PATIENT).toBeGreaterThanOrEqual(40);
  sync.videoAt(30);
  sync.videoReady(false, 30);
  await expect.poll(read, PATIENT).toMatchObject({ paused: true, positionSec: expect.closeTo(30, 0) });
  sync.videoReady(true, 30);
  await expect.poll(read, PATIENT).toMatchObject({ paused: false });
});

test('a host who loses the connection stops too, and hears of a cancellation on returning', async () => {
  const { host, guest, partyId } = await newParty(server);
  const hosting = await device(host, partyId, true);
  hosting.sync.videoReady(true, 0);
  hosting.sync.setPaused(false);
  hosting.socket.disconnect();
  expect(hosting.view).toMatchObject({ isJoined: false, isPaused: true });
  await guest.post(`/parties/${partyId}/cancel`);
  hosting.socket.connect();
  await expect.poll(() => hosting.closed, PATIENT).toEqual(['This party is over.']);
});
