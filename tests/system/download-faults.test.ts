import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bytesUsed } from '@/rules/downloads';
import { downloadDevice } from '@/tests/support/downloads/device';
import { addShow, prepareEpisode } from '@/tests/support/downloads/episodes';
import { bytesUnder, filesUnder, phone } from '@/tests/support/downloads/native-file-system';
import type { Fault, Passage } from '@/tests/support/downloads/proxy';
import { useServer } from '@/tests/support/server';

const SEED = 4;
const DEVICES = 9;
const EPISODES = 25;
const FAULT_RATE = 0.3;
const NAMES = ['cover.webp', 'track-0.vtt', 'track-1.vtt', 'video.mp4'];

const server = useServer();
const draws = fc.sample(fc.noBias(fc.nat(999)), { seed: SEED, numRuns: 20_000 });
let drawn = 0;
const random = () => draws[drawn++ % draws.length] / 1000;
const pick = <Item>(items: Item[]): Item => items[Math.floor(random() * items.length)];
const met: Record<string, number> = {};
const count = (what: string) => (met[what] = (met[what] ?? 0) + 1);

function randomFault({ path }: Passage): Fault | undefined {
  const isMedia = path.includes('/media/');
  if (random() > FAULT_RATE || !(isMedia || path.includes('/download?'))) return undefined;
  const kind = isMedia
    ? pick([
        'cut',
        'cut',
        'cut',
        'corrupt',
        'corrupt',
        'corrupt',
        'lapsed-link',
        'lapsed-link',
        'portal',
        'stall',
      ] as const)
    : pick(['cut', 'lapsed-token', 'portal', 'server-error'] as const);
  const fraction = random();
  count(kind);
  const hitsBody = kind === 'cut' || kind === 'stall' || kind === 'corrupt';
  return hitsBody ? { kind, at: (length) => length * fraction } : { kind };
}

async function runDevice(titleId: string, platform: string, audio: string): Promise<number> {
  const device = await downloadDevice(server, { platform, stallMs: 150 });
  const requests = await device.requestsFor(titleId, audio);
  const offers = await Promise.all(requests.map(device.offerFor));
  const verified = new Set<number>();

  /** Looks at each download as soon as it says done, or at all of them again. */
  function checkDone(): void {
    for (const [index, request] of requests.entries()) {
      if (verified.has(index) || device.row(request).state !== 'done') continue;
      const { cover, subtitleTracks, sha256 } = offers[index];
      const wanted = [cover, ...subtitleTracks, { sha256 }].map((file) => file.sha256);
      expect(NAMES.map((name) => device.hashOf(request, name))).toEqual(wanted);
      verified.add(index);
    }
  }
  /** What the app and its viewer do: probe for the server, reopen the app, and press Retry. */
  async function carryOn(): Promise<void> {
    await sleep(5);
    if (!device.link.isOnline) await device.api.checkConnection();
    if (device.isKilled()) {
      count('kill');
      await device.launch();
    }
    for (const { state, episode } of device.engine.list())
      if (state === 'failed') void device.engine.resume(episode.id);
    checkDone();
  }

  device.proxy.faultFor = randomFault;
  await Promise.all(requests.map(device.engine.add));
  // The faults stop with some downloads unfinished.
  while (verified.size < EPISODES - 3) {
    if (device.stepsToLive === Infinity) device.stepsToLive = 1 + Math.floor(random() * 300);
    if (random() < 0.1) device.setAway(random() < 0.4);
    await carryOn();
  }
  device.proxy.faultFor = () => undefined;
  device.stepsToLive = Infinity;
  device.setAway(false);
  while (verified.size < EPISODES) await carryOn();

  // Looked at before a restart could tidy up, and again after one.
  for (const turn of ['before', 'after']) {
    const wanted = requests.flatMap(({ episode }) =>
      NAMES.map((name) => join('downloads', device.user.id, episode.id, name)),
    );
    expect(filesUnder(phone.documents), turn).toEqual(wanted.sort());
    expect(bytesUsed(device.engine.list())).toBe(bytesUnder(phone.documents));
    verified.clear();
    checkDone();
    expect(verified.size).toBe(EPISODES);
    await device.launch();
  }
  if (phone.tasksStarted > 0) count('background');
  return verified.size;
}

test('through random faults and kills, 225 downloads are never done wrongly, leave no orphan, and all finish', async () => {
  const media = await Promise.all([300, 500].map((tone) => prepareEpisode(server, { tone })));
  const titleId = await addShow(server, media, EPISODES);
  let done = 0;
  for (let index = 0; index < DEVICES; index++)
    done += await runDevice(titleId, index % 2 ? 'android' : 'ios', pick(['sub', 'dub']));
  expect(done).toBe(225);
  for (const kind of [
    'cut',
    'stall',
    'corrupt',
    'lapsed-link',
    'lapsed-token',
    'portal',
    'kill',
    'background',
  ])
    expect(met[kind], kind).toBeGreaterThanOrEqual(5);
}, 300_000);
