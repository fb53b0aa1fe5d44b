import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '@/server/context';
import { toRefusal } from '@/server/http/to-refusal';
import { enqueue, type Job } from '@/server/jobs/job';
import type { Audio } from '@/types/common';
import type { EpisodeUpload } from '@/types/episodes';
import { notFound, RefusalError } from '@/types/refusal';
import { prepareMedia } from './ingest';
import { languageTag } from './languages';
import { publishEpisodes } from './publish';
import { UPLOADS_FOLDER } from './unused-media';

const UPLOAD_LIMITS = { fileSize: 20 * 1024 ** 3, files: 40 };
const VIDEO_NAME = 'video';

interface UploadDetails {
  titleId: string;
  number: number;
  audio: Audio;
  releaseAt?: number;
  encoding?: string;
}

interface StoredUpload extends UploadDetails {
  id: string;
  subtitles: { lang: string; name: string }[];
}

const folderKeyOf = (id: string): string => `${UPLOADS_FOLDER}/${id}`;

async function finish(context: ServerContext, { id, ...outcome }: EpisodeUpload): Promise<void> {
  await context.db.updateTable('episodeUploads').set(outcome).where('id', '=', id).execute();
  await context.media.remove(folderKeyOf(id));
}

export function findUpload({ db }: ServerContext, id: string): Promise<EpisodeUpload | undefined> {
  return db
    .selectFrom('episodeUploads')
    .select(['id', 'state', 'message'])
    .where('id', '=', id)
    .executeTakeFirst();
}

export const ingestUpload: Job<StoredUpload> = {
  kind: 'ingest-upload',
  heavy: true,
  // Trying again does not mend a bad file. A shutdown is not counted as a try.
  maxAttempts: 1,
  async run(context, { id, titleId, number, audio, releaseAt, encoding, subtitles }, signal) {
    if ((await findUpload(context, id))?.state !== 'processing') return;
    const folder = context.media.pathOf(folderKeyOf(id));
    const media = await prepareMedia(context, {
      file: join(folder, VIDEO_NAME),
      subtitles: subtitles.map(({ lang, name }) => ({ lang, file: join(folder, name) })),
      audio,
      encoding,
      signal,
    });
    await publishEpisodes(context, titleId, [{ number, media, releaseAt }]);
    await finish(context, { id, state: 'done', message: media.notes.join(' ') || null });
  },
  giveUp: (context, { id }, error) =>
    finish(context, { id, state: 'failed', message: toRefusal(error, context.log).message }),
};

async function storeParts(request: FastifyRequest, folder: string): Promise<StoredUpload['subtitles']> {
  const subtitles: StoredUpload['subtitles'] = [];
  let hasVideo = false;
  for await (const part of request.files({ limits: UPLOAD_LIMITS })) {
    const lang = languageTag(/^subtitle\.(.+)$/.exec(part.fieldname)?.[1] ?? '');
    if (!lang && (part.fieldname !== 'file' || hasVideo)) {
      throw new RefusalError(
        'invalid',
        'Send one video as "file", and subtitles as "subtitle.en" and so on.',
      );
    }
    const extension = extname(part.filename ?? '')
      .replace(/[^.\w]/g, '')
      .slice(0, 8);
    const name = lang ? `subtitle-${subtitles.length + 1}-${lang}${extension}` : VIDEO_NAME;
    // Not `pipeline`, which waits for ever on a part that was cut short.
    await writeFile(join(folder, name), part.file);
    if (part.file.truncated) throw new RefusalError('too_large', 'A file may be at most 20 GB.');
    if (lang) subtitles.push({ lang, name });
    else hasVideo = true;
  }
  if (!hasVideo) throw new RefusalError('invalid', 'Attach the video as "file".', 'file');
  return subtitles;
}

/** Streams the files to disk and queues the encode, which outlives the request and a restart. */
export async function acceptUpload(
  context: ServerContext,
  request: FastifyRequest,
  details: UploadDetails,
): Promise<EpisodeUpload> {
  const { db, media } = context;
  const title = await db
    .selectFrom('titles')
    .select('id')
    .where('id', '=', details.titleId)
    .executeTakeFirst();
  if (!title) notFound('title');
  const upload: EpisodeUpload = { id: randomUUID(), state: 'processing', message: null };
  const folder = media.pathOf(folderKeyOf(upload.id));
  await mkdir(folder, { recursive: true });
  try {
    const subtitles = await storeParts(request, folder);
    await db.transaction().execute(async (trx) => {
      await trx
        .insertInto('episodeUploads')
        .values({ ...upload, createdAt: context.now() })
        .execute();
      await enqueue(context, trx, ingestUpload, { ...details, id: upload.id, subtitles });
    });
  } catch (error) {
    await media.remove(folderKeyOf(upload.id));
    throw error;
  }
  return upload;
}
