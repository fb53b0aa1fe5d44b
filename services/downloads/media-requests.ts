import type { ByteRun } from '@/rules/downloads';
import { SERVER_TIME_HEADER } from '@/types/endpoint';

export interface MediaLink {
  /** Makes one of the server's URLs absolute. */
  locate(url: string): string;
  fetchMedia(url: string, init: RequestInit): Promise<Response>;
  /** This much silence ends a request. */
  stallMs: number;
}

const READ_BYTES = 256 * 1024;

/** Reads into one buffer where the platform can. A new one for each read piles up until it is collected. */
function readerOf(body: ReadableStream<Uint8Array>): () => Promise<ReadableStreamReadResult<Uint8Array>> {
  try {
    const reader = body.getReader({ mode: 'byob' });
    let buffer = new ArrayBuffer(READ_BYTES);
    return async () => {
      const read = await reader.read(new Uint8Array(buffer));
      buffer = read.value?.buffer ?? buffer;
      return read;
    };
  } catch {
    const reader = body.getReader();
    return () => reader.read();
  }
}

/** A file, or a run of it, in the pieces that the network brings. Each piece may overwrite the one before. */
export async function* receive(
  { locate, fetchMedia, stallMs }: MediaLink,
  url: string,
  stop: AbortSignal,
  run?: ByteRun,
): AsyncGenerator<Uint8Array> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  // Raced, because a phone's pending read is not sure to end when its request is aborted.
  let giveUp: (() => void) | undefined;
  request.signal.addEventListener('abort', () => giveUp?.());
  function unlessSilent<Result>(step: () => Promise<Result>): Promise<Result> {
    const timer = setTimeout(abort, stallMs);
    return new Promise<Result>((resolve, reject) => {
      giveUp = () => reject(new Error('The request was stopped.'));
      if (request.signal.aborted) giveUp();
      else step().then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  }

  stop.addEventListener('abort', abort);
  if (stop.aborted) abort();
  let isWhole = false;
  try {
    const headers = run && { range: `bytes=${run.offset}-${run.offset + run.bytes - 1}` };
    const response = await unlessSilent(() =>
      fetchMedia(locate(url), { headers, signal: request.signal, cache: 'no-store' }),
    );
    // A Wi-Fi portal answers 200 too, but without our header.
    if (!response.ok || !response.body || !response.headers.has(SERVER_TIME_HEADER))
      throw new Error('That was not the file.');
    const readMore = readerOf(response.body);
    for (let read; !(read = await unlessSilent(readMore)).done;) yield read.value;
    isWhole = true;
  } finally {
    stop.removeEventListener('abort', abort);
    if (!isWhole) abort();
  }
}

/** Regroups bytes into pieces of exactly `size`, but for the last. Each piece overwrites the one before. */
export async function* inPiecesOf(
  size: number,
  source: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const piece = new Uint8Array(size);
  let filled = 0;
  for await (let rest of source) {
    while (rest.length > 0) {
      const taken = rest.subarray(0, size - filled);
      piece.set(taken, filled);
      filled += taken.length;
      rest = rest.subarray(taken.length);
      if (filled < size) continue;
      yield piece;
      filled = 0;
    }
  }
  if (filled > 0) yield piece.slice(0, filled);
}

/** For files that are small enough to hold, such as subtitles. */
export async function joined(source: AsyncIterable<Uint8Array>): Promise<Uint8Array<ArrayBuffer>> {
  const pieces: Uint8Array[] = [];
  for await (const piece of source) pieces.push(piece.slice());
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}
