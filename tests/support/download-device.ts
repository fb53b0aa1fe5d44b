import { createHash, randomUUID } from 'node:crypto';
import { openDownloadEngine } from '@/services/downloads/engine';

export const RANGE_BYTES = 64;
const sha256 = (bytes) => createHash('sha256').update(bytes).digest();

export function downloadRequest() {
  const title = {
    id: randomUUID(),
    externalId: 1,
    name: 'Show',
    genres: [],
    hasDub: false,
    coverUrl: null,
    status: null,
    episodeCount: null,
    airingDay: null,
    airingTime: null,
    timezone: null,
  };
  const episode = {
    id: randomUUID(),
    titleId: title.id,
    number: 1,
    name: null,
    durationSec: 1440,
    releasedAt: '2027-01-01T00:00:00.000Z',
    hasDub: false,
  };
  return { title, episode, quality: '720', audio: 'sub' };
}

export const answer = (body, status = 206) =>
  new Response(body, { status, headers: { 'x-server-time': '1' } });

/** The real engine on storage and a network held in memory, which outlast `launch()` as a disk outlasts a kill. */
export function downloadDevice(content: Buffer) {
  const stored = new Map<string, string>();
  const videos = new Map<string, Buffer>();
  let launches = 0;
  const device = {
    content,
    videos,
    now: Date.UTC(2027, 0, 1),
    freeBytes: 1e10,
    hold: undefined as string | undefined,
    requestedFrom: [] as number[],
    respond: (bytes: Buffer): Response | Promise<Response> => answer(bytes),
    launch() {
      const launch = ++launches;
      // An engine from before a kill can touch nothing again.
      const live =
        (work) =>
        async (...args) =>
          launch === launches ? work(...args) : new Promise(() => undefined);
      return openDownloadEngine({
        storage: {
          getItem: live((name) => stored.get(name) ?? null),
          setItem: live((name, value) => stored.set(name, value)),
          removeItem: live((name) => stored.delete(name)),
          names: live((prefix) => [...stored.keys()].filter((name) => name.startsWith(prefix))),
        },
        files: {
          episodeIds: live(() => [...videos.keys()]),
          videoBytes: live((id) => videos.get(id)?.length ?? 0),
          writeVideo: live((id, offset, bytes) =>
            videos.set(id, Buffer.concat([videos.get(id)?.subarray(0, offset) ?? Buffer.of(), bytes])),
          ),
          remove: live((id) => videos.delete(id)),
          freeBytes: live(() => device.freeBytes),
        },
        askForOffer: live(() => ({
          url: '/video.mp4',
          bytes: device.content.length,
          sha256: sha256(device.content).toString('hex'),
          rangeBytes: RANGE_BYTES,
          rangeHashes: Array.from({ length: Math.ceil(device.content.length / RANGE_BYTES) }, (_, index) =>
            sha256(device.content.subarray(index * RANGE_BYTES, (index + 1) * RANGE_BYTES)).toString('hex'),
          ),
          quality: '720',
          audio: 'sub',
          subtitleTracks: [],
        })),
        fetchMedia: live((_url, { headers, signal }) => {
          const [from, to] = headers.range.match(/\d+/g).map(Number);
          device.requestedFrom.push(from);
          const aborted = new Promise((_, reject) =>
            signal.aborted ? reject(signal.reason) : signal.addEventListener('abort', reject),
          );
          return Promise.race([aborted, device.respond(Buffer.from(device.content.subarray(from, to + 1)))]);
        }),
        sha256: async (bytes) => new Uint8Array(sha256(bytes)).buffer,
        deviceNow: () => device.now,
        holdReason: () => device.hold,
        onChange: () => undefined,
        firstBackoffMs: 1,
        stallMs: 20,
      });
    },
  };
  return device;
}
