import { SERVER_TIME_HEADER } from '@/types/endpoint';
import type { Download, DownloadOffer } from '@/types/downloads';
import { COVER_NAME, OutOfSpaceError, trackName, type EpisodeFiles } from './episode-files';

/** Bounds what a fetch with no back-pressure, as on phones, can pile up in memory. */
const RANGES_PER_REQUEST = 32;
const SPARE_BYTES = 50_000_000;

export interface TransferTools {
  files: EpisodeFiles;
  askForOffer(download: Download, signal: AbortSignal): Promise<DownloadOffer>;
  fetchMedia(url: string, init: RequestInit): Promise<Response>;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
  stallMs: number;
}

const toHex = (digest: ArrayBuffer): string =>
  Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Yields a body in pieces of exactly `size`; the last may be shorter. */
async function* piecesOf(
  response: Response,
  size: number,
  onBytes: () => void,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const reader = response.body?.getReader();
  let piece = new Uint8Array(size);
  let filled = 0;
  for (let read = await reader?.read(); read && !read.done; read = await reader?.read()) {
    onBytes();
    for (let rest = read.value; rest.length > 0;) {
      const taken = rest.subarray(0, size - filled);
      piece.set(taken, filled);
      filled += taken.length;
      rest = rest.subarray(taken.length);
      if (filled < size) continue;
      yield piece;
      [piece, filled] = [new Uint8Array(size), 0];
    }
  }
  if (filled > 0) yield piece.slice(0, filled);
}

/** One try at a download, from the bytes that it has. It returns only when every byte is verified and stored. */
export async function transfer(
  tools: TransferTools,
  download: Download,
  record: (changes: Partial<Download>) => Promise<void>,
  stop: AbortSignal,
): Promise<void> {
  const { files } = tools;
  const { id } = download.episode;
  const offer = await tools.askForOffer(download, stop);
  const { bytes, rangeBytes, sha256, quality, audio } = offer;

  const stored = download.sha256 === sha256 ? Math.min(download.bytesDone, await files.videoBytes(id)) : 0;
  let bytesDone = stored === bytes ? bytes : stored - (stored % rangeBytes);
  await record({ bytes, bytesDone, sha256, quality, audio });
  if (bytesDone === 0) await files.remove(id);
  const requireSpace = async (): Promise<void> => {
    if (bytesDone < bytes && (await files.freeBytes()) < bytes - bytesDone + SPARE_BYTES)
      throw new OutOfSpaceError();
  };

  const requests = new AbortController();
  const abort = (): void => requests.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  const stillAlive = (): void => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abort, tools.stallMs);
  };
  async function get(url: string, headers?: Record<string, string>): Promise<Response> {
    if (stop.aborted) abort();
    stillAlive();
    const response = await tools.fetchMedia(url, { headers, signal: requests.signal, cache: 'no-store' });
    // A Wi-Fi portal answers 200 too, but without our header.
    if (!response.ok || !response.headers.has(SERVER_TIME_HEADER)) throw new Error('That was not the file.');
    return response;
  }
  const saveExtra = async (url: string, name: string): Promise<void> =>
    files.writeExtra(id, name, new Uint8Array(await (await get(url)).arrayBuffer()));

  stop.addEventListener('abort', abort);
  try {
    while (bytesDone < bytes) {
      await requireSpace();
      const end = Math.min(bytes, bytesDone + rangeBytes * RANGES_PER_REQUEST);
      for await (const piece of piecesOf(
        await get(offer.url, { range: `bytes=${bytesDone}-${end - 1}` }),
        rangeBytes,
        stillAlive,
      )) {
        if (toHex(await tools.sha256(piece)) !== offer.rangeHashes[bytesDone / rangeBytes])
          throw new Error('A range was damaged.');
        await files.writeVideo(id, bytesDone, piece).catch(async (error) => {
          await requireSpace();
          throw error;
        });
        bytesDone += piece.length;
        await record({ bytesDone });
      }
      if (bytesDone < end) throw new Error('The answer ended early.');
    }
    for (const [index, { url }] of offer.subtitleTracks.entries()) await saveExtra(url, trackName(index));
    // A cover that has gone from the server must not cost the episode.
    const { coverUrl } = download.title;
    const hasCover =
      coverUrl !== null &&
      (await saveExtra(coverUrl, COVER_NAME).then(
        () => true,
        () => false,
      ));
    await record({ hasCover, tracks: offer.subtitleTracks.map(({ lang, label }) => ({ lang, label })) });
  } finally {
    clearTimeout(stallTimer);
    stop.removeEventListener('abort', abort);
    abort();
  }
}
