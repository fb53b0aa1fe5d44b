import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS, SECOND_MS, toInstant } from '@/rules/time';
import { clientFor, PASSWORD, type TestUser } from '@/tests/support/client';
import { newParty, seat } from '@/tests/support/parties';
import { report } from '@/tests/support/reportable-posts';
import { befriend } from '@/tests/support/rows';
import { startTestServer, useServer } from '@/tests/support/server';
import { MAX_HOSTED_PARTIES } from '@/types/parties';

const server = useServer();
const PATIENT = { timeout: 15_000 };

async function liveParty() {
  const party = await newParty(server);
  const hosting = await seat(party.host, party.partyId);
  const visiting = await seat(party.guest, party.partyId);
  await Promise.all([hosting.tell('join'), visiting.tell('join')]);
  return { ...party, hosting, visiting };
}

async function pass(ms: number): Promise<void> {
  server.advanceClock(ms);
  await server.worker.settle();
}

describe('scheduling', () => {
  test('both members list the party, and nobody else can read, cancel or join it', async () => {
    const { host, guest, partyId } = await newParty(server);
    expect((await host.get('/parties')).items).toMatchObject([
      { id: partyId, state: 'scheduled', friend: { id: guest.id } },
    ]);
    expect((await guest.get('/parties')).items).toMatchObject([{ id: partyId, friend: { id: host.id } }]);
    const stranger = await server.signUp();
    expect((await stranger.call('GET', `/parties/${partyId}`)).status).toBe(404);
    expect((await stranger.call('GET', `/parties/${partyId}/comments`)).status).toBe(404);
    expect((await stranger.call('POST', `/parties/${partyId}/cancel`)).status).toBe(404);
    expect(await (await seat(stranger, partyId)).tell('join')).toMatchObject({
      ok: false,
      code: 'not_found',
    });
  });

  test('it takes an accepted friend, a released episode and a time that is not long past', async () => {
    const { host, plan } = await newParty(server);
    const asked = await server.signUp();
    await host.post(`/friends/${asked.id}`);
    const refusalOf = async (changes: object) =>
      (await host.call('POST', '/parties', { ...plan, ...changes })).body;
    expect(await refusalOf({ guestId: asked.id })).toMatchObject({ code: 'forbidden' });
    expect(await refusalOf({ guestId: host.id })).toMatchObject({ code: 'forbidden' });
    expect(await refusalOf({ episodeId: host.id })).toMatchObject({ code: 'not_found' });
    const now = server.context.now();
    for (const startsAt of ['tonight', toInstant(now - DAY_MS), toInstant(now + 400 * DAY_MS)])
      expect(await refusalOf({ startsAt })).toMatchObject({ code: 'invalid', field: 'startsAt' });
  });

  test('each sign-in of a guest who was offline is given the invitation until it has shown it', async () => {
    const { host, guest, partyId } = await newParty(server);
    const { accessToken } = await server.anonymous.post('/auth/login', {
      email: guest.email,
      password: PASSWORD,
    });
    for (const device of [guest, clientFor(server.url, accessToken)]) {
      const collect = async (...shown: string[]) =>
        (await device.post('/parties/invitations/collect', { shown })).items;
      expect([await collect(), await collect()]).toMatchObject([[{ id: partyId }], [{ id: partyId }]]);
      expect([await collect(partyId), await collect()]).toEqual([[], []]);
    }
    expect((await host.post('/parties/invitations/collect')).items).toEqual([]);
  });

  test('the list pages through hosted and visited parties in order of their start', async () => {
    const { host, guest, plan, partyId } = await newParty(server);
    const ids = [partyId];
    for (let day = 1; day <= 33; day++) {
      const [from, to] = day % 2 ? [guest, host] : [host, guest];
      const startsAt = toInstant(server.context.now() + day * DAY_MS);
      ids.push((await from.post('/parties', { ...plan, guestId: to.id, startsAt })).id);
    }
    const first = await host.get('/parties');
    const second = await host.get(`/parties?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  });

  test.each(['host', 'guest'] as const)('the %s can cancel, which closes it for both', async (who) => {
    const party = await liveParty();
    expect(await party[who].post(`/parties/${party.partyId}/cancel`)).toMatchObject({ state: 'cancelled' });
    for (const socket of [party.hosting, party.visiting]) {
      await expect.poll(() => socket.received('party:changed').at(-1)).toMatchObject({ isOpen: false });
      expect(await socket.tell('join')).toMatchObject({ ok: false, code: 'conflict' });
    }
    expect((await party.host.get('/parties')).items).toEqual([]);
    expect((await party.host.get('/parties?shelf=past')).items).toHaveLength(1);
  });

  test.each([
    ['a block', (user: TestUser, other: TestUser) => user.put(`/blocks/${other.id}`)],
    ['an unfriending', (user: TestUser, other: TestUser) => user.delete(`/friends/${other.id}`)],
  ])('%s cancels their parties and closes the open one', async (_, end) => {
    const { host, guest, plan, hosting } = await liveParty();
    await host.post('/parties', plan);
    await end(guest, host);
    await expect
      .poll(() => hosting.received('party:changed').filter(({ state }) => state === 'cancelled'))
      .toHaveLength(2);
    expect(await hosting.tell('comment', { clientId: '1', text: 'Hello?' })).toMatchObject({ ok: false });
    expect((await host.call('POST', '/parties', plan)).status).toBe(403);
  });
});

describe('deadlines', () => {
  test('joining opens 10 minutes before the start', async () => {
    const { guest, partyId } = await newParty(server, { startsInMs: 11 * MINUTE_MS });
    const visiting = await seat(guest, partyId);
    expect(await visiting.tell('join')).toMatchObject({ ok: false, code: 'conflict' });
    await pass(MINUTE_MS);
    expect(await visiting.tell('join')).toMatchObject({ ok: true, positionSec: 0, paused: true });
  });

  test('a party that the two were only in by turns is cancelled after 60 minutes, across a restart', async () => {
    const first = await startTestServer();
    const { host, guest, partyId } = await newParty(first);
    for (const user of [host, guest]) {
      const socket = await seat(user, partyId);
      await socket.tell('join');
      await socket.tell('leave');
    }
    await first.close();
    const second = await startTestServer(first.settings);
    const stateAfter = async (ms: number) => {
      second.advanceClock(ms);
      await second.worker.settle();
      return (await second.db.selectFrom('parties').select('state').executeTakeFirstOrThrow()).state;
    };
    expect([await stateAfter(58 * MINUTE_MS), await stateAfter(2 * MINUTE_MS)]).toEqual([
      'scheduled',
      'cancelled',
    ]);
    await second.close();
  });

  test('a live party lasts while someone is in it, and ends an hour after both have left', async () => {
    const { hosting, visiting, read } = await liveParty();
    await hosting.tell('leave');
    await pass(90 * MINUTE_MS);
    await visiting.tell('leave');
    await pass(58 * MINUTE_MS);
    expect((await read()).state).toBe('live');
    await pass(2 * MINUTE_MS);
    expect(await read()).toMatchObject({ state: 'ended', isOpen: false, isFinished: false });
  });
});

describe('playback', () => {
  test("the host's play, seek and pause reach the guest without an echo, and the guest's are refused", async () => {
    const { hosting, visiting, partyId } = await liveParty();
    const moves = [
      ['play', 10],
      ['seek', 290],
      ['pause', 300],
    ] as const;
    for (const [action, positionSec] of moves) {
      expect(await hosting.tell(action, { positionSec })).toMatchObject({ ok: true });
      await expect.poll(() => visiting.received(`party:${action}`)).toMatchObject([{ partyId, positionSec }]);
      expect(await visiting.tell(action, { positionSec: 5 })).toMatchObject({ ok: false, code: 'forbidden' });
    }
    for (const positionSec of [-1, 9000, 'start'])
      expect(await hosting.tell('seek', { positionSec })).toMatchObject({ ok: false, code: 'invalid' });
    expect(await hosting.tell('join')).toMatchObject({ positionSec: 300, paused: true });
    expect(moves.flatMap(([action]) => hosting.received(`party:${action}`))).toEqual([]);
  });

  test('a guest who drops at 600 and returns 20 s later is at 620, and the host never moves', async () => {
    const { guest, hosting, visiting, partyId } = await liveParty();
    const { at } = await hosting.tell('play', { positionSec: 600 });
    visiting.disconnect();
    await pass(20 * SECOND_MS);
    const rejoined = await (await seat(guest, partyId)).tell('join');
    expect(rejoined.paused).toBe(false);
    expect(rejoined.positionSec).toBeGreaterThanOrEqual(620);
    expect(rejoined.positionSec).toBeCloseTo(600 + (rejoined.at - at) / SECOND_MS);
    expect([...hosting.received('party:seek'), ...hosting.received('party:pause')]).toEqual([]);
  });

  test('the host goes on at once when the guest never becomes ready', async () => {
    const { host, partyId, read } = await newParty(server);
    await (await seat(host, partyId)).tell('play', { positionSec: 0 });
    await pass(10 * SECOND_MS);
    expect(await read()).toMatchObject({ paused: false });
    expect((await read()).positionSec).toBeGreaterThanOrEqual(10);
  });

  test('losing the host pauses it, but not while another of their devices is in', async () => {
    const { host, hosting, visiting, partyId, read } = await liveParty();
    const second = await seat(host, partyId);
    await second.tell('join');
    await hosting.tell('play', { positionSec: 100 });
    await second.tell('leave');
    expect((await read()).paused).toBe(false);
    hosting.disconnect();
    await expect.poll(() => visiting.received('party:pause'), PATIENT).toHaveLength(1);
    await pass(MINUTE_MS);
    const { positionSec } = visiting.received('party:pause')[0];
    expect(await second.tell('join')).toMatchObject({ paused: true, positionSec });
  });

  test('a host whose beats stop is lost, and the party pauses where they were last heard', async () => {
    const { hosting, visiting } = await liveParty();
    await hosting.tell('play', { positionSec: 100 });
    const heard = await hosting.tell('beat');
    await pass(20 * SECOND_MS);
    await expect.poll(() => visiting.received('party:pause'), PATIENT).toHaveLength(1);
    expect(visiting.received('party:pause')[0].positionSec).toBeLessThanOrEqual(heard.positionSec);
  });
});

test('comments reach both with their place in the episode, once each, and are kept', async () => {
  const { host, guest, hosting, visiting, partyId } = await liveParty();
  await hosting.tell('pause', { positionSec: 61.5 });
  const comment = { clientId: 'a', text: '猫'.repeat(200) };
  const { id } = await visiting.tell('comment', comment);
  expect(await visiting.tell('comment', comment)).toMatchObject({ ok: true, id });
  for (const text of ['x'.repeat(201), ' '])
    expect(await visiting.tell('comment', { clientId: 'b', text })).toMatchObject({
      ok: false,
      code: 'invalid',
    });
  const stored = [{ id, userId: guest.id, text: comment.text, atSec: 61 }];
  await expect.poll(() => hosting.received('party:comment')).toMatchObject(stored);
  expect((await host.get(`/parties/${partyId}/comments`)).items).toMatchObject(stored);
});

describe('finishing', () => {
  const complete = (user: TestUser, episodeId: string) =>
    user.put(`/progress/${episodeId}`, { positionSec: 1400, updatedAt: toInstant(server.context.now()) });
  const xpOf = (...users: TestUser[]) => Promise.all(users.map(async (user) => (await user.get('/me')).xp));

  test('both completing it gives each 5 XP once, and the credits stay in step', async () => {
    const { host, guest, hosting, visiting, episodeId, read } = await liveParty();
    await complete(host, episodeId);
    expect(await xpOf(host, guest)).toEqual([10, 0]);
    await Promise.all([guest, host, guest, guest].map((user) => complete(user, episodeId)));
    expect(await xpOf(host, guest)).toEqual([15, 15]);
    expect(await read()).toMatchObject({ state: 'ended', isFinished: true });
    expect(await hosting.tell('pause', { positionSec: 1410 })).toMatchObject({ ok: true });
    await Promise.all([hosting.tell('leave'), visiting.tell('leave')]);
    await pass(2 * MINUTE_MS);
    expect(await hosting.tell('join')).toMatchObject({ ok: false });
  });

  test('completing it alone after leaving, or marking it watched, does not finish the party', async () => {
    const { host, guest, visiting, episodeId, read } = await liveParty();
    await complete(host, episodeId);
    await guest.put(`/progress/${episodeId}/watched`, {
      watched: true,
      updatedAt: toInstant(server.context.now()),
    });
    await visiting.tell('leave');
    await complete(guest, episodeId);
    expect(await xpOf(host, guest)).toEqual([10, 10]);
    expect((await read()).state).toBe('live');
  });
});

test('only its party can report a comment, and its removal reaches both', async () => {
  const [{ guest, partyId, hosting, visiting }, staff] = await Promise.all([
    liveParty(),
    server.signUpStaff(),
  ]);
  const rude = { clientId: '1', text: 'Rude words' };
  const target = { targetType: 'comment', targetId: (await hosting.tell('comment', rude)).id };
  await expect(report(staff, target)).rejects.toThrow('404');
  const { id } = await report(guest, target);
  expect((await staff.get('/staff/reports')).items).toMatchObject([{ id, preview: { text: rude.text } }]);
  await staff.post(`/staff/reports/${id}`, { action: 'remove' });
  for (const socket of [hosting, visiting])
    await expect.poll(() => socket.received('content:removed')).toEqual([target]);
  await hosting.tell('comment', rude);
  expect((await guest.get(`/parties/${partyId}/comments`)).items).toEqual([]);
});

test('a block that crosses an invitation leaves no party open', async () => {
  const { host, guest, plan } = await newParty(server);
  for (let round = 0; round < 10; round += 1) {
    const invite = () => host.call('POST', '/parties', plan);
    await Promise.all([invite(), guest.put(`/blocks/${host.id}`), invite(), invite()]);
    await guest.delete(`/blocks/${host.id}`);
    expect((await guest.get('/parties')).items).toEqual([]);
    await befriend(server.db, host, guest);
  }
});

test('a member hosts a limited number of parties at once', async () => {
  const { host, plan, partyId } = await newParty(server);
  const answers = await Promise.all(
    Array.from({ length: MAX_HOSTED_PARTIES }, () => host.call('POST', '/parties', plan)),
  );
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([{ status: 409 }]);
  await host.post(`/parties/${partyId}/cancel`);
  expect(await host.post('/parties', plan)).toMatchObject({ state: 'scheduled' });
});
