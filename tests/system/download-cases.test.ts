import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { describeDownload } from '@/rules/download-text';
import { bytesUsed } from '@/rules/downloads';
import { DAY_MS } from '@/rules/time';
import { warnOfExpiry } from '@/services/downloads/expiry-warning';
import { downloadDevice } from '@/tests/support/downloads/device';
import { addShow, LINES, prepareEpisode, publish } from '@/tests/support/downloads/episodes';
import { bytesUnder, filesUnder, phone } from '@/tests/support/downloads/native-file-system';
import { scratchDir } from '@/tests/support/scratch';
import { useServer } from '@/tests/support/server';

const server = useServer();
let media, otherMedia, showId;
beforeAll(async () => {
  [media, otherMedia] = await Promise.all([
    prepareEpisode(server, { seconds: 40 }),
    prepareEpisode(server, { tone: 300 }),
  ]);
  showId = await addShow(server, [media], 27);
});

async function begin({ titleId = showId, audio = 'sub', ...options } = {}) {
  const device = await downloadDevice(server, options);
  const requests = await device.requestsFor(titleId, audio);
  const [first] = requests;
  const offer = await device.offerFor(first);
  const wholeRangesIn = (fraction: number) =>
    Math.floor((offer.bytes * fraction) / offer.rangeBytes) * offer.rangeBytes;
  return {
    device,
    requests,
    first,
    offer,
    id: first.episode.id,
    folder: join(phone.documents, 'downloads', device.user.id, first.episode.id),
    /** Starts the first episode, and holds it at that part of its length. Returns what it has by then. */
    async runUntil(fraction: number) {
      const bytesDone = wholeRangesIn(fraction);
      device.proxy.faultFor = ({ isVideo, from }) =>
        isVideo ? { kind: 'stall', at: () => bytesDone + 9 - from } : undefined;
      await device.engine.add(first);
      await device.reaches(first, { state: 'downloading', bytesDone });
      device.proxy.faultFor = () => undefined;
      device.proxy.passages.length = 0;
      return bytesDone;
    },
    async endsWhole(request = first) {
      await device.reaches(request, { state: 'done' });
      expect(device.hashOf(request)).toBe((await device.offerFor(request)).sha256);
    },
  };
}
async function finished(options = {}) {
  const scene = await begin(options);
  await scene.device.engine.add(scene.first);
  await scene.endsWhole();
  scene.device.proxy.passages.length = 0;
  return scene;
}

describe('on a bad network', () => {
  test('a connection that always ends at 40% is never done', async () => {
    const { device, first, offer } = await begin();
    device.proxy.faultFor = ({ isVideo, from }) =>
      isVideo ? { kind: 'cut', at: () => 0.4 * offer.bytes - from } : undefined;
    await device.engine.add(first);
    await device.reaches(first, { state: 'failed' });
    expect(device.row(first).bytesDone).toBeLessThanOrEqual(0.4 * offer.bytes);
  });

  test("a Wi-Fi portal's page is never stored, and waiting for it to go spends no try", async () => {
    const { device, first, endsWhole } = await begin();
    for (let time = 0; time < 7; time++) {
      device.proxy.faultFor = ({ path }) => (path.includes('/download?') ? undefined : { kind: 'portal' });
      await (time === 0 ? device.engine.add(first) : device.changeLink({ isOnline: true }));
      await device.reaches(first, { state: 'queued', reason: 'Waiting for a connection', bytesDone: 0 });
    }
    device.proxy.faultFor = () => undefined;
    await device.api.checkConnection();
    await endsWhole();
  });

  test.each(['dropped', 'killed', 'paused'])('%s at 70%, it continues from there', async (how) => {
    const { device, first, id, runUntil, endsWhole } = await begin();
    const bytesDone = await runUntil(0.7);
    if (how === 'dropped') device.proxy.cutAll();
    if (how === 'killed') await device.launch();
    if (how === 'paused') {
      await device.engine.pause(id);
      await device.launch();
      expect(device.row(first)).toMatchObject({ state: 'paused', bytesDone });
      await device.engine.resume(id);
    }
    // The cut may also take the call that asks whether the server is there, which the app repeats.
    await expect.poll(() => device.api.checkConnection().then(() => device.row(first).state)).toBe('done');
    await endsWhole();
    expect(device.videoRequests()[0]).toBe(bytesDone);
  });

  test('stalls end by themselves, and tries count afresh after each bit of progress', async () => {
    const { device, first, offer, endsWhole } = await begin({ stallMs: 1000 });
    const faults = ['cut', 'cut', 'stall', 'cut', 'cut', 'cut', 'cut', 'cut'] as const;
    const left = [...faults];
    device.proxy.faultFor = ({ isVideo }) =>
      isVideo && left.length > 0 ? { kind: left.shift(), at: () => offer.rangeBytes + 1 } : undefined;
    await device.engine.add(first);
    await endsWhole();
    expect(left).toEqual([]);
  });

  test('a server that always fails: five tries, a total that equals the disk, and Delete frees it all', async () => {
    const { device, first, requests, id, offer, endsWhole } = await finished();
    const second = requests[1];
    device.proxy.faultFor = ({ isVideo, from }) =>
      !isVideo
        ? undefined
        : from === 0
          ? { kind: 'corrupt', at: () => offer.rangeBytes }
          : { kind: 'server-error' };
    await device.engine.add(second);
    await device.reaches(second, { state: 'failed', reason: 'Failed after 5 tries' });
    expect(device.videoRequests()).toEqual([0, ...Array(5).fill(offer.rangeBytes)]);
    expect(bytesUsed(device.engine.list())).toBe(bytesUnder(phone.documents));
    await endsWhole(first);
    await Promise.all([id, second.episode.id].map(device.engine.remove));
    expect([filesUnder(phone.documents), await device.storage.names('download:')]).toEqual([[], []]);
  });

  test('a damaged subtitle or cover is fetched again', async () => {
    const { device, first, offer, endsWhole } = await begin();
    const left = new Set(['.vtt', 'webp']);
    device.proxy.faultFor = ({ path }) =>
      left.delete(path.slice(-4)) ? { kind: 'corrupt', at: () => 20 } : undefined;
    await device.engine.add(first);
    await endsWhole();
    expect([left.size, device.hashOf(first, 'track-0.vtt'), device.hashOf(first, 'cover.webp')]).toEqual([
      0,
      offer.subtitleTracks[0].sha256,
      offer.cover.sha256,
    ]);
  });

  test('Wi-Fi turns to cellular at 30%: it says why, and continues by itself', async () => {
    const { device, first, runUntil, endsWhole } = await begin();
    const bytesDone = await runUntil(0.3);
    device.changeLink({ isCellular: true });
    await device.reaches(first, { state: 'queued', reason: 'Waiting for Wi-Fi' });
    expect(device.proxy.passages).toEqual([]);
    device.changeLink({ isCellular: false });
    await endsWhole();
    expect(device.videoRequests()[0]).toBe(bytesDone);
  });
});

describe('when the server changes', () => {
  test('a file that was replaced meanwhile starts again cleanly', async () => {
    const titleId = await addShow(server, [media], 1);
    const { device, first, id, offer, runUntil, endsWhole } = await begin({ titleId });
    await runUntil(0.7);
    await device.engine.pause(id);
    await publish(server, titleId, otherMedia, [1]);
    await device.engine.resume(id);
    await endsWhole();
    expect(device.hashOf(first)).not.toBe(offer.sha256);
    expect(device.videoRequests()[0]).toBe(0);
  });

  test('two downloads meet an expired token and URL together: one refresh, and both continue', async () => {
    const { device, requests, endsWhole } = await begin();
    const both = requests.slice(0, 2);
    device.proxy.faultFor = ({ isVideo }) => {
      if (!isVideo) return;
      device.proxy.faultFor = () => undefined;
      server.advanceClock(DAY_MS);
    };
    await Promise.all(both.map(device.engine.add));
    for (const request of both) await endsWhole(request);
    expect(device.proxy.passages.filter(({ path }) => path === '/api/auth/refresh')).toHaveLength(1);
  });
});

describe('in the queue', () => {
  test('two run at a time; cancelling a queued one leaves no files, and the others intact', async () => {
    const { device, requests, endsWhole } = await begin();
    const [a, other, b] = requests;
    device.proxy.faultFor = ({ isVideo }) =>
      isVideo ? { kind: 'stall', at: (length) => length / 2 } : undefined;
    for (const request of [a, other, b]) await device.engine.add(request);
    await expect.poll(() => device.row(a).bytesDone).toBeGreaterThan(0);
    expect(device.engine.list().map(({ state }) => state)).toEqual(['downloading', 'downloading', 'queued']);
    await device.engine.remove(b.episode.id);
    device.proxy.faultFor = () => undefined;
    await device.launch();
    await endsWhole(a);
    await endsWhole(other);
    expect((await device.files.episodeIds()).sort()).toEqual([a.episode.id, other.episode.id].sort());
  });

  test('deleted while it runs and asked for again at once, it ends whole and outlasts a restart', async () => {
    const { device, first, id, runUntil, endsWhole } = await begin();
    await runUntil(0.5);
    await Promise.all([device.engine.remove(id), device.engine.add(first), device.engine.add(first)]);
    await endsWhole();
    await device.launch();
    expect(device.engine.list()).toMatchObject([{ state: 'done' }]);
  });

  test('the 26th is refused, also in one batch, and a failed one does not count', async () => {
    const { device, requests, folder } = await finished();
    device.changeLink({ isCellular: true });
    const outcomes = await Promise.allSettled(requests.slice(1).map(device.engine.add));
    expect(outcomes.filter(({ status }) => status === 'rejected')).toHaveLength(2);
    rmSync(folder, { recursive: true });
    await device.launch();
    await device.engine.add(requests[25]);
    await expect(device.engine.resume(requests[0].episode.id)).rejects.toThrow('You can keep 25 downloads');
  });
});

describe('on the disk', () => {
  test('a dub is stored with both subtitle tracks and the cover', async () => {
    const { device, first, id, offer } = await finished({ audio: 'dub' });
    expect(offer.sha256).not.toBe((await device.offerFor({ ...first, audio: 'sub' })).sha256);
    expect(device.row(first)).toMatchObject({
      audio: 'dub',
      hasCover: true,
      tracks: [{ lang: 'en' }, { lang: 'es' }],
    });
    expect(await device.files.readExtra(id, 'track-1.vtt')).toContain(LINES.es);
  });

  test('the documents folder moves: everything opens, and nothing is fetched', async () => {
    const { device, id, endsWhole } = await finished();
    const moved = join(scratchDir(), 'Documents');
    renameSync(phone.documents, moved);
    phone.documents = moved;
    await device.launch();
    await endsWhole();
    expect(await device.files.videoUri(id)).toContain(moved);
    expect(await device.files.readExtra(id, 'track-0.vtt')).toContain(LINES.en);
    expect(device.proxy.passages).toEqual([]);
  });

  test('low storage fails before a byte is fetched', async () => {
    const { device, first } = await begin();
    phone.capacityBytes = 1e6;
    await device.engine.add(first);
    await device.reaches(first, { state: 'failed', reason: 'Not enough space' });
    expect(device.videoRequests()).toEqual([]);
  });

  test.each(['Retry', 'Delete'])(
    'the disk fills mid-write: "Not enough space", and %s works',
    async (action) => {
      const { device, first, id, offer, endsWhole } = await begin();
      device.proxy.faultFor = ({ isVideo }) =>
        void (isVideo && (phone.capacityBytes = 2.5 * offer.rangeBytes));
      await device.engine.add(first);
      await device.reaches(first, {
        state: 'failed',
        reason: 'Not enough space',
        bytesDone: 2 * offer.rangeBytes,
      });
      if (action === 'Delete') {
        await device.engine.remove(id);
        return expect(filesUnder(phone.documents)).toEqual([]);
      }
      device.proxy.faultFor = () => undefined;
      phone.capacityBytes = Infinity;
      await device.engine.resume(id);
      await endsWhole();
    },
  );

  test.each(['video.mp4', 'track-1.vtt'])(
    'a row whose %s is gone fails, and Retry mends it',
    async (name) => {
      const { device, first, id, folder, endsWhole } = await finished();
      for (const notice of [device.launch, () => device.engine.checkFiles(id)]) {
        rmSync(join(folder, name));
        await notice();
        expect(device.row(first)).toMatchObject({ state: 'failed', reason: 'The file is missing' });
        await device.engine.resume(id);
        await endsWhole();
      }
    },
  );

  test("launch removes files with no record, and opens the first release's records", async () => {
    const { device, first, id, folder } = await finished();
    mkdirSync(join(folder, '../orphan'));
    writeFileSync(join(folder, '../orphan/video.mp4'), 'left behind');
    const asFirstStored = {
      ...JSON.parse(await device.storage.getItem(`download:${id}`)),
      extraBytes: undefined,
    };
    await device.storage.setItem(`download:${id}`, JSON.stringify(asFirstStored));
    await device.launch();
    expect([await device.files.episodeIds(), device.row(first).state]).toEqual([[id], 'done']);
  });
});

describe.each(['ios', 'android'])('in the background on %s', (platform) => {
  test('the system takes over from the bytes that the app has, and what it brings is verified', async () => {
    const { device, first, runUntil, endsWhole, folder } = await begin({ platform });
    const bytesDone = await runUntil(0.3);
    let isDamaged = false;
    device.proxy.faultFor = ({ isVideo }) =>
      isVideo && !isDamaged && (isDamaged = true) ? { kind: 'corrupt', at: () => 100 } : undefined;
    device.setAway(true);
    await endsWhole();
    expect([phone.tasksStarted, Math.min(...device.videoRequests())]).toEqual([
      device.videoRequests().length,
      bytesDone,
    ]);
    expect(filesUnder(folder)).toEqual(['cover.webp', 'track-0.vtt', 'track-1.vtt', 'video.mp4']);
    expect(bytesUsed([device.row(first)])).toBe(bytesUnder(folder));
  });

  test.each(['comes back', 'is killed'])(
    'when the app %s, parcels that arrived are not fetched again',
    async (how) => {
      const { device, first, offer, folder, endsWhole } = await begin({ platform });
      const parcelBytes = 4 * offer.rangeBytes;
      device.proxy.faultFor = ({ isVideo, from }) =>
        isVideo && from === 0 ? { kind: 'stall', at: () => 9 } : undefined;
      device.setAway(true);
      await device.engine.add(first);
      await expect
        .poll(() => bytesUnder(folder))
        .toBeGreaterThanOrEqual(offer.bytes - parcelBytes + (platform === 'ios' ? 0 : 9));
      device.proxy.faultFor = () => undefined;
      Object.assign(device.proxy, { passages: [], videoBytes: 0 });
      if (how === 'is killed') device.kill();
      device.setAway(false);
      if (how === 'is killed') await device.launch();
      await endsWhole();
      expect([device.videoRequests(), device.proxy.videoBytes]).toEqual([[0], parcelBytes]);
    },
  );

  test("a portal's pages, which the system takes for the file, fail and leave nothing", async () => {
    const { device, first, folder } = await begin({ platform });
    device.proxy.faultFor = ({ isVideo }) => (isVideo ? { kind: 'portal' } : undefined);
    device.setAway(true);
    await device.engine.add(first);
    await device.reaches(first, { state: 'failed', bytesDone: 0 });
    expect(filesUnder(folder)).toEqual([]);
  });
});

describe('on a controlled clock', () => {
  async function timed() {
    const scene = await finished();
    const { device, first } = scene;
    return {
      ...scene,
      checkIn: () => device.engine.clock.checkedIn(device.engine.clock.read().now),
      shownAfter(days: number) {
        device.now += days * DAY_MS;
        const { now, lastCheckAt } = device.engine.clock.read();
        return `${device.row(first).state}: ${describeDownload(device.row(first), now, lastCheckAt)}`;
      },
    };
  }

  test('7 days without a check: a warning 48 h ahead, then expired until the next check', async () => {
    const { device, id, shownAfter, checkIn } = await timed();
    const warnings = [];
    const warn = () =>
      warnOfExpiry(device.engine, device.storage, async ({ body }) => void warnings.push(body));
    expect(shownAfter(4.75)).toBe('done: Valid for 25 days');
    await warn();
    expect(shownAfter(0.25)).toBe('done: Go online within 48 h to keep it');
    await warn();
    await warn();
    expect(warnings).toEqual(['1 download will expire within 48 hours. Go online once to keep watching.']);
    expect(shownAfter(2)).toBe('expired: Go online once to play this again');
    device.changeLink({ isOnline: false });
    await expect(device.engine.resume(id)).rejects.toThrow('Waiting for a connection');
    checkIn();
    expect([shownAfter(0), device.proxy.passages]).toEqual(['done: Valid for 23 days', []]);
  });

  test('30 days from completion: a warning, then expired; Retry renews without fetching the video', async () => {
    const { device, id, shownAfter, checkIn, endsWhole } = await timed();
    shownAfter(29);
    checkIn();
    expect([shownAfter(0), shownAfter(1)]).toEqual([
      'done: Expires in 24 h',
      'expired: Expired after 30 days. Retry to renew',
    ]);
    checkIn();
    expect(shownAfter(0)).toContain('expired');
    await device.engine.resume(id);
    await endsWhole();
    expect([shownAfter(0), device.videoRequests()]).toEqual(['done: Valid for 30 days', []]);
  });

  test('setting the clock back gains nothing, also across a restart', async () => {
    const { device, shownAfter } = await timed();
    expect(shownAfter(6)).toContain('within 24 h');
    await device.engine.clock.save();
    device.now -= 100 * DAY_MS;
    await device.launch();
    expect([shownAfter(0), shownAfter(1)]).toEqual([
      expect.stringContaining('within 24 h'),
      expect.stringContaining('expired'),
    ]);
  });

  test('a clock that falls to 1970 and is put right costs nothing, also across a restart', async () => {
    const { device, shownAfter } = await timed();
    expect(shownAfter(1)).toBe('done: Valid for 29 days');
    const rightTime = device.now;
    device.now = 0;
    await device.engine.clock.save();
    device.now = rightTime;
    await device.launch();
    expect([shownAfter(1), shownAfter(5)]).toEqual([
      'done: Valid for 28 days',
      expect.stringContaining('expired'),
    ]);
  });
});
