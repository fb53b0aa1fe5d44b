import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '@/server/context';
import { MAX_PICTURE_BYTES, readWholeFile, savePicture, type PictureShape } from '@/server/storage/pictures';
import { postTextSchema, type ClanPost } from '@/types/clans';
import { RefusalError } from '@/types/refusal';
import { requireMember, type Seat } from './access';
import { addPost } from './posts';

const POST_PICTURE: PictureShape = { width: 1600, height: 1600, fit: 'inside' };
const LIMITS = { fileSize: MAX_PICTURE_BYTES, files: 1, fields: 4 };

/** One folder an author, so that erasing them also takes a file whose post was never saved. */
export function pictureFolderOf(userId: string): string {
  return `clan-posts/${userId}`;
}

async function readForm(request: FastifyRequest): Promise<{ text: string; picture: Buffer }> {
  let picture: Buffer | undefined;
  let text = '';
  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'file') picture = await readWholeFile(request, part);
    // A form sends each line break as two characters, which must not count against the limit.
    else if (part.fieldname === 'text') text = String(part.value).replaceAll('\r\n', '\n');
  }
  if (!picture) throw new RefusalError('invalid', 'Attach a file.', 'file');
  return { ...z.object({ text: postTextSchema }).parse({ text }), picture };
}

export async function addPicturePost(
  context: ServerContext,
  author: Seat,
  request: FastifyRequest,
): Promise<ClanPost> {
  await requireMember(context.db, author);
  const { text, picture } = await readForm(request);
  const mediaKey = await savePicture(context, pictureFolderOf(author.userId), picture, POST_PICTURE);
  try {
    return await addPost(context, author, text, mediaKey);
  } catch (error) {
    await context.media.remove(mediaKey);
    throw error;
  }
}
