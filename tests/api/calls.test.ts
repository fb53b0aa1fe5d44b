import { describe, expect, test } from 'vitest';
import { ABSENCE_ALLOWED_MS, CHECK_EVERY_MS, RING_MS } from '@/server/calls/lifecycle';
import { clientFor, PASSWORD, type TestUser } from '@/tests/support/client';
import { report } from '@/tests/support/reportable-posts';
import { befriend } from '@/tests/support/rows';
import { startTestServer, useServer, type TestServer } from '@/tests/support/server';
import { MAX_CANDIDATES } from '@/types/calls';

const server = useServer({ ICE_SERVERS: 'turn:aki:secret@turn.invalid:3478' });
const PATIENT = { timeout: 15_000 };
const OFFER = 'v=0\r\ns=offer\r\n';
const ANSWER = 'v=0\r\ns=answer\r\n';
const candidate = (name: string) => ({ candidate: name, sdpMid: '0', sdpMLineIndex: 0 });

async function phoneOf(user: Pick<TestUser, 'connect'>) {
  const socket = await user.connect();
  const tell = (event: string, fields: object = {}) => socket.emitWithAck(`call:${event}`, fields);
  return Object.assign(socket, {
    tell,
    dial: (callee: { id: string }) => tell('offer', { calleeId: callee.id, kind: 'video', sdp: OFFER }),
    hears: (event: string, payloads: object[]) =>
      expect.poll(() => socket.received(`call:${event}`), PATIENT).toMatchObject(payloads),
  });
}

async function friends(on: TestServer = server) {
  const [aki, ben] = await Promise.all([on.signUp(), on.signUp()]);
  await befriend(on.db, aki, ben);
  return { aki, ben, akis: await phoneOf(aki), bens: await phoneOf(ben) };
}

async function ringing(on?: TestServer) {
  const pair = await friends(on);
  const callId: string = (await pair.akis.dial(pair.ben)).callId;
  return { ...pair, callId };
}

async function talking(on?: TestServer) {
  const call = await ringing(on);
  await call.bens.tell('answer', { callId: call.callId, sdp: ANSWER });
  return call;
}

async function pass(ms: number, on = server) {
  await on.worker.settle();
  on.advanceClock(ms);
  await on.worker.settle();
}

async function loseSocket(socket: Awaited<ReturnType<typeof phoneOf>>) {
  const id = socket.id!;
  socket.close();
  await expect.poll(() => server.context.realtime.io.sockets.sockets.has(id), PATIENT).toBe(false);
}

describe('setting up', () => {
  test('offer, answer, candidates and media reach the other side, with those sent while it rang', async () => {
    const { aki, akis, bens, callId } = await ringing();
    await bens.hears('offer', [{ callId, kind: 'video', sdp: OFFER, caller: { username: aki.username } }]);
    await akis.tell('ice', { callId, candidate: candidate('early') });
    const answered = await bens.tell('answer', { callId, sdp: ANSWER });
    expect(answered).toMatchObject({ ok: true, candidates: [candidate('early')] });
    await akis.hears('answer', [{ callId, sdp: ANSWER }]);
    await akis.tell('ice', { callId, candidate: candidate('late') });
    await bens.tell('ice', { callId, candidate: candidate('back') });
    await bens.tell('media', { callId, media: { isMuted: true, isCameraOn: true } });
    await bens.hears('ice', [{ candidate: candidate('late') }]);
    await akis.hears('ice', [{ candidate: candidate('back') }]);
    await akis.hears('media', [{ media: { isMuted: true, isCameraOn: true } }]);
    await bens.tell('end', { callId });
    await akis.hears('end', [{ callId, reason: 'hungUp' }]);
  });

  test('every device rings, a late one too, and only the first to answer is in the call', async () => {
    const { ben, akis, bens, callId } = await ringing();
    const { accessToken } = await server.anonymous.post('/auth/login', {
      email: ben.email,
      password: PASSWORD,
    });
    const tablet = await phoneOf(clientFor(server.url, accessToken));
    expect(await tablet.tell('ringing')).toMatchObject({ ring: { callId, sdp: OFFER } });
    await bens.tell('answer', { callId, sdp: ANSWER });
    await tablet.hears('end', [{ callId, reason: 'answeredElsewhere' }]);
    expect(await tablet.tell('answer', { callId, sdp: ANSWER })).toMatchObject({ code: 'conflict' });
    expect(await tablet.tell('rejoin', { callId })).toMatchObject({ code: 'not_found' });
    expect(await tablet.tell('ringing')).toEqual({ ok: true });
    await tablet.tell('end', { callId });
    expect(await bens.tell('answer', { callId, sdp: ANSWER })).toMatchObject({ ok: true });
    expect([...akis.received('call:end'), ...bens.received('call:end')]).toEqual([]);
  });

  test('declining and not answering each free both', async () => {
    const { aki, akis, bens, callId } = await ringing();
    await bens.tell('end', { callId });
    const back = await bens.dial(aki);
    await pass(RING_MS);
    for (const phone of [akis, bens])
      await phone.hears('end', [{ reason: 'declined' }, { callId: back.callId, reason: 'unanswered' }]);
    expect(await akis.tell('answer', { callId: back.callId, sdp: ANSWER })).toMatchObject({
      code: 'not_found',
    });
    expect(await bens.dial(aki)).toMatchObject({ ok: true });
  });

  test('someone in a call is busy, and cannot start a second', async () => {
    const { ben, bens } = await talking();
    const cho = await server.signUp();
    await befriend(server.db, ben, cho);
    expect(await (await phoneOf(cho)).dial(ben)).toMatchObject({ message: expect.stringContaining('Busy') });
    expect(await bens.dial(cho)).toMatchObject({ code: 'conflict', message: 'You are already in a call.' });
  });

  test('two who call each other at once get one call', async () => {
    const { aki, ben, akis, bens } = await friends();
    const replies = await Promise.all([akis.dial(ben), bens.dial(aki)]);
    expect(replies[0].callId).toBe(replies[1].callId);
    expect(replies.filter(({ crossing }) => crossing)).toMatchObject([{ crossing: { sdp: OFFER } }]);
  });
});

describe('who may', () => {
  test('only an accepted friend can be called, and only its two can touch a call', async () => {
    const { aki, akis, callId } = await ringing();
    const stranger = await server.signUp();
    await stranger.post(`/friends/${aki.id}`);
    const theirs = await phoneOf(stranger);
    for (const callee of [aki, stranger])
      expect(await theirs.dial(callee)).toMatchObject({ code: 'forbidden' });
    const fields = {
      callId,
      sdp: ANSWER,
      candidate: candidate('x'),
      media: { isMuted: true, isCameraOn: true },
    };
    for (const event of ['answer', 'ice', 'media', 'rejoin', 'end'])
      expect(await theirs.tell(event, fields)).toMatchObject({ code: 'not_found' });
    expect(await akis.tell('answer', fields)).toMatchObject({ code: 'not_found' });
  });

  const endings: Record<string, (aki: TestUser, ben: TestUser) => Promise<unknown>> = {
    'a block': (aki, ben) => ben.put(`/blocks/${aki.id}`),
    'an unfriending': (aki, ben) => ben.delete(`/friends/${aki.id}`),
    'a deletion': (_aki, ben) => ben.delete('/me'),
    async 'a suspension'(aki, ben) {
      const { id } = await report(aki, { targetType: 'user', targetId: ben.id });
      await (await server.signUpStaff()).post(`/staff/reports/${id}`, { action: 'suspend' });
    },
  };
  test.each(Object.keys(endings))('%s ends the call and prevents the next', async (name) => {
    const { aki, ben, akis, callId } = await talking();
    await endings[name]!(aki, ben);
    await akis.hears('end', [{ callId, reason: 'hungUp' }]);
    expect(await akis.dial(ben)).toMatchObject({ code: 'forbidden' });
  });

  test('bad signals are refused, and the call goes on', async () => {
    const { akis, bens, callId } = await ringing();
    for (const sdp of ['', 'a\0b', 'a'.repeat(60_001)])
      expect(await bens.tell('answer', { callId, sdp })).toMatchObject({ code: 'invalid' });
    const send = () => akis.tell('ice', { callId, candidate: candidate('x') });
    await Promise.all(Array.from({ length: MAX_CANDIDATES }, send));
    expect(await send()).toMatchObject({ code: 'too_large' });
    expect((await bens.tell('answer', { callId, sdp: ANSWER })).candidates).toHaveLength(MAX_CANDIDATES);
  });

  test('the ICE servers are given only to someone signed in', async () => {
    expect((await server.anonymous.call('GET', '/calls/ice-servers')).status).toBe(401);
    expect(await (await server.signUp()).get('/calls/ice-servers')).toEqual({
      iceServers: [{ urls: ['turn:turn.invalid:3478'], username: 'aki', credential: 'secret' }],
    });
  });
});

describe('lost sockets', () => {
  test('a caller who reconnects gets what they missed, and the call outlasts the allowance', async () => {
    const { aki, akis, bens, callId } = await ringing();
    await loseSocket(akis);
    await bens.tell('answer', { callId, sdp: ANSWER });
    await bens.tell('ice', { callId, candidate: candidate('missed') });
    await pass(CHECK_EVERY_MS);
    const again = await phoneOf(aki);
    expect(await again.tell('rejoin', { callId })).toMatchObject({
      sdp: ANSWER,
      candidates: [candidate('missed')],
    });
    await pass(ABSENCE_ALLOWED_MS + RING_MS);
    await bens.tell('ice', { callId, candidate: candidate('next') });
    await again.hears('ice', [{ candidate: candidate('next') }]);
  });

  test('a killed app ends its call after the allowance, or at once if it calls again', async () => {
    const { aki, ben, akis, bens } = await talking();
    await loseSocket(akis);
    const restarted = await phoneOf(aki);
    const { callId } = await restarted.dial(ben);
    await bens.tell('answer', { callId, sdp: ANSWER });
    await loseSocket(restarted);
    await pass(CHECK_EVERY_MS);
    await pass(ABSENCE_ALLOWED_MS);
    await bens.hears('end', [{ reason: 'dropped' }, { callId, reason: 'dropped' }]);
  });

  test('a call outlives its server, and one that nobody comes back to is cleared', async () => {
    const first = await startTestServer();
    const [kept] = [await talking(first), await talking(first)];
    await first.close();
    const second = await startTestServer(first.settings);
    try {
      for (const { accessToken } of [kept.aki, kept.ben])
        await (await phoneOf(clientFor(second.url, accessToken))).tell('rejoin', { callId: kept.callId });
      await pass(CHECK_EVERY_MS, second);
      await pass(ABSENCE_ALLOWED_MS, second);
      expect(await second.db.selectFrom('calls').select('id').execute()).toEqual([{ id: kept.callId }]);
    } finally {
      await second.close();
    }
  });
});
