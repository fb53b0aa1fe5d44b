import { closeSync, createReadStream, fstatSync, openSync, read } from 'node:fs';
import { extname } from 'node:path';
import { promisify } from 'node:util';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { notFound } from '@/types/refusal';

const READ_BUFFER_BYTES = 512 * 1024;
const CONTENT_TYPES: Record<string, string> = {
  '.m3u8': 'application/vnd.apple.mpegurl',
  '.mp4': 'video/mp4',
  '.m4a': 'audio/mp4',
  '.vtt': 'text/vtt; charset=utf-8',
  '.webp': 'image/webp',
  '.jpg': 'image/jpeg',
  '.json': 'application/json',
};

const readAt = promisify(read);

/** Opening and closing take microseconds, less than a trip to the thread pool; only reads go there. */
function openFile(path: string): number {
  try {
    return openSync(path, 'r');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') notFound('file');
    throw error;
  }
}

const MAX_SPARE_BUFFERS = 32;
const spareBuffers: Buffer[] = [];

/** For a short answer, setting up a stream and collecting its buffer cost more than the bytes do. */
async function sendInOneRead(
  reply: FastifyReply,
  file: number,
  start: number,
  length: number,
): Promise<FastifyReply> {
  const buffer = spareBuffers.pop() ?? Buffer.allocUnsafeSlow(READ_BUFFER_BYTES);
  const { bytesRead } = await readAt(file, buffer, 0, length, start).finally(() => closeSync(file));
  // Only once the system has taken every byte may another answer use the buffer.
  reply.raw.once('finish', () => spareBuffers.length < MAX_SPARE_BUFFERS && spareBuffers.push(buffer));
  return reply.send(buffer.subarray(0, bytesRead));
}

/** Sends a file with ETag, Range and If-Range. */
export async function sendFile(
  request: FastifyRequest,
  reply: FastifyReply,
  path: string,
  cacheControl: string,
): Promise<FastifyReply> {
  const type = CONTENT_TYPES[extname(path)] ?? notFound('file');
  const file = openFile(path);
  const { size, mtimeMs } = fstatSync(file);
  const etag = `"${size.toString(36)}-${Math.floor(mtimeMs).toString(36)}"`;
  reply
    .type(type)
    .header('etag', etag)
    .header('accept-ranges', 'bytes')
    .header('cache-control', cacheControl);

  const { range, 'if-range': ifRange = etag, 'if-none-match': ifNoneMatch } = request.headers;
  const ranges = range && ifRange === etag ? parseRange(size, range, { combine: true }) : undefined;
  if (ifNoneMatch === etag || ranges === -1) {
    closeSync(file);
    return ifNoneMatch === etag
      ? reply.code(304).send()
      : reply.code(416).header('content-range', `bytes */${size}`).send();
  }
  const part = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  if (part) reply.code(206).header('content-range', `bytes ${part.start}-${part.end}/${size}`);
  const length = part ? part.end - part.start + 1 : size;
  if (length <= READ_BUFFER_BYTES) return sendInOneRead(reply, file, part?.start ?? 0, length);
  reply.header('content-length', length);
  return reply.send(createReadStream(path, { fd: file, ...part, highWaterMark: READ_BUFFER_BYTES }));
}
