import { randomUUID } from 'node:crypto';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '@/server/context';
import { RefusalError } from '@/types/refusal';

export const MAX_PICTURE_BYTES = 15 * 1024 * 1024;
const MAX_PICTURE_PIXELS = 64_000_000;
// SVG is left out: it can name other files, and can be made to draw for minutes.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

export interface PictureShape {
  width: number;
  height: number;
  /** `cover` crops to the shape; `inside` keeps the whole picture. */
  fit: 'cover' | 'inside';
}

export async function readWholeFile(request: FastifyRequest, part: MultipartFile): Promise<Buffer> {
  const content = await part.toBuffer();
  // The library misses a file whose limit falls exactly between two chunks, and hands over its first part.
  if (part.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError();
  return content;
}

/** The one file of a multipart request. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const part = await request.file({ limits: { fileSize: maxBytes, files: 1 } });
  if (!part) throw new RefusalError('invalid', 'Attach a file.', 'file');
  return readWholeFile(request, part);
}

/** Judges a picture by its content, redraws it without metadata, and returns its new key in `folder`. */
export async function savePicture(
  context: ServerContext,
  folder: string,
  content: Uint8Array,
  shape: PictureShape,
): Promise<string> {
  // Loaded on first use, which keeps an idle server small.
  const { default: sharp } = await import('sharp');
  // No picture is read twice, so the library's cache would only hold memory.
  sharp.cache(false);
  let redrawn: Buffer;
  try {
    const picture = sharp(content, { limitInputPixels: MAX_PICTURE_PIXELS });
    if (!ACCEPTED_FORMATS.includes((await picture.metadata()).format)) throw new Error('Unaccepted format');
    redrawn = await picture
      .rotate()
      .resize({ ...shape, withoutEnlargement: true })
      .webp({ quality: 82 })
      .toBuffer();
  } catch {
    throw new RefusalError(
      'unsupported_media',
      'Use a JPEG, PNG, WebP, AVIF or GIF picture of at most 64 megapixels.',
    );
  }
  const key = `${folder}/${randomUUID()}.webp`;
  await context.media.write(key, redrawn);
  return key;
}
