import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { button, chooseFromMenu, PATIENT, untilConnected } from '@/tests/support/chat-page';
import { startChat } from '@/tests/support/chats';
import type { TestUser } from '@/tests/support/client';
import { addPlayableTitle } from '@/tests/support/playable-title';
import { useServer } from '@/tests/support/server';
import { fakeTray } from '@/tests/support/tray';

const server = useServer();
const open = useBrowser(server);
const BOTH = ['microphone', 'camera'];

/** Keeps hold of every connection and captured track that the app makes. */
async function openWatched(user: TestUser, path: string, permissions: string[]) {
  const page = await open({ user, path: '/api/health', permissions });
  const tray = await fakeTray(page, 'granted');
  await page.addInitScript(`
    Object.assign(window, { connections: [], captured: [] });
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(settings) { super(settings); connections.push(this); }
    };
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await capture(wanted);
      captured.push(Object.assign(stream.getTracks()[0], { facing: wanted.video?.facingMode }));
      return stream;
    };`);
  await page.goto(path);
  return Object.assign(page, { tray });
}

async function openPair(akisPermissions = BOTH, bensPermissions = BOTH) {
  const { aki, ben, chatId } = await startChat(server);
  const [akis, bens] = await Promise.all([
    openWatched(aki, `/chat/${chatId}`, akisPermissions),
    openWatched(ben, '/chats', bensPermissions),
  ]);
  await Promise.all([untilConnected(server, aki), untilConnected(server, ben)]);
  return { aki, ben, akis, bens };
}

const liveDevices = (page: Page) =>
  page.evaluate(
    `captured.filter((track) => track.readyState === 'live').map((track) => track.facing ?? 'microphone')`,
  );

async function expectBytesToArrive(page: Page, kind: 'audio' | 'video') {
  const received = () =>
    page.evaluate<number>(`connections.at(-1).getStats().then((stats) =>
      [...stats.values()].find((one) => one.type === 'inbound-rtp' && one.kind === '${kind}')?.bytesReceived ?? 0)`);
  await page.getByRole('timer').waitFor();
  await expect.poll(received, PATIENT).toBeGreaterThan(await received());
}

/** A notice passes in seconds, so the looking starts before its cause. */
const expectNotice = (page: Page, text: string, cause: Promise<unknown>) =>
  Promise.all([page.getByText(text).waitFor(), cause]);

async function expectReleased(page: Page) {
  await expect.poll(() => liveDevices(page), PATIENT).toEqual([]);
  expect(await page.evaluate(`connections.every((one) => one.signalingState === 'closed')`)).toBe(true);
}

test('a video call carries sound and picture both ways, outlasts a lost socket, and frees the devices', async () => {
  const { aki, akis, bens } = await openPair();
  await chooseFromMenu(akis, 'Video call');
  await expect.poll(bens.tray.bodies, PATIENT).toEqual(['Incoming video call']);
  expect(await liveDevices(bens)).toEqual([]);
  await button(bens, 'Accept').click();
  for (const page of [akis, bens]) {
    await expectBytesToArrive(page, 'audio');
    await expectBytesToArrive(page, 'video');
    await page.waitForFunction(
      `[...document.querySelectorAll('video')].filter((one) => one.videoWidth).length === 2`,
    );
  }

  for (const socket of server.context.realtime.io.sockets.sockets.values()) socket.conn.close();
  await button(akis, 'Mute').click();
  await bens.getByText('Their microphone is muted').waitFor();
  expect(await akis.evaluate('captured[0].enabled')).toBe(false);
  await button(akis, 'Flip camera').click();
  await expect.poll(() => liveDevices(akis), PATIENT).toEqual(['microphone', 'environment']);
  await expectBytesToArrive(bens, 'video');
  await button(akis, 'Stop camera').click();
  await bens.getByRole('img', { name: `${aki.username}'s camera` }).waitFor({ state: 'detached' });
  expect(await liveDevices(akis)).toEqual(['microphone']);

  await expectNotice(akis, 'Call ended.', button(bens, 'Hang up').click());
  await Promise.all([akis, bens].map(expectReleased));
});

test('a declined call is told so; a voice call can turn a camera on; Escape asks before ending', async () => {
  const { akis, bens } = await openPair();
  await chooseFromMenu(akis, 'Voice call');
  await expectNotice(akis, 'Call declined.', button(bens, 'Decline').click());
  await expectReleased(akis);

  await chooseFromMenu(akis, 'Voice call');
  await button(bens, 'Accept').click();
  await expectBytesToArrive(akis, 'audio');
  expect(await liveDevices(bens)).toEqual(['microphone']);
  await button(bens, 'Start camera').click();
  await expectBytesToArrive(akis, 'video');
  await akis.keyboard.press('Escape');
  await button(akis, 'End call').click();
  await Promise.all([akis, bens].map(expectReleased));
});

test('a denied camera continues as voice, and a denied microphone shows the prompt', async () => {
  const { akis, bens } = await openPair(['microphone'], []);
  await chooseFromMenu(akis, 'Video call');
  await akis.getByText(/^Voice only/).waitFor();
  await expectNotice(akis, 'Call declined.', button(bens, 'Accept').click());
  await bens.getByText('Enable microphone in settings').waitFor();

  await bens.context().grantPermissions(['microphone']);
  await chooseFromMenu(akis, 'Video call');
  await button(bens, 'Accept').click();
  for (const page of [akis, bens]) {
    await expectBytesToArrive(page, 'audio');
    expect(await liveDevices(page)).toEqual(['microphone']);
  }
});

test('the episode pauses when a call rings, and a cancelled call shows as missed', async () => {
  const title = await addPlayableTitle(
    server,
    '-f lavfi -i color=s=160x90:r=2:d=120',
    '1\n00:00:01,000 --> 00:00:02,000\nHello\n',
  );
  const episode = await server.db
    .selectFrom('episodes')
    .select('id')
    .where('titleId', '=', title.id)
    .executeTakeFirstOrThrow();
  const { aki, ben } = await startChat(server);
  const [bens, calling] = await Promise.all([
    open({ user: ben, path: `/watch/${episode.id}` }),
    aki.connect(),
  ]);
  await bens.waitForFunction(`document.querySelector('video')?.currentTime > 0`);
  await untilConnected(server, ben);
  const { callId } = await calling.emitWithAck('call:offer', { calleeId: ben.id, kind: 'voice', sdp: 'v=0' });
  await button(bens, 'Accept').waitFor();
  await bens.keyboard.press('Enter');
  await bens.waitForFunction(`document.querySelector('video').paused`);
  await expectNotice(bens, 'Missed voice call', calling.emitWithAck('call:end', { callId }));
  calling.close();
});
