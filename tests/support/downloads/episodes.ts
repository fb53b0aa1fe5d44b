import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { saveCover } from '@/server/catalogue/covers';
import { prepareMedia } from '@/server/media/ingest';
import type { PreparedMedia } from '@/server/media/prepared-media';
import { publishEpisodes } from '@/server/media/publish';
import { addTitle } from '@/tests/support/rows';
import type { TestServer } from '@/tests/support/server';
import { makeVideo } from '@/tests/support/video';

export const LINES = { en: 'A line on the plane', es: 'Una línea en el avión' };

/** Small media with a sub, a dub and two subtitle tracks. Another `tone` gives other bytes. */
export async function prepareEpisode({ context }: TestServer, { seconds = 12, tone = 440 } = {}) {
  const sound = (hertz: number) => `-f lavfi -i sine=f=${hertz}:d=${seconds}:r=8000`;
  const [file, dubFile] = await Promise.all([
    makeVideo(
      'episode.mp4',
      `-f lavfi -i testsrc=s=160x90:r=1:d=${seconds} ${sound(tone)} -preset ultrafast`,
    ),
    makeVideo('dub.m4a', sound(tone * 2)),
  ]);
  const subtitles = Object.entries(LINES).map(([lang, line]) => {
    writeFileSync(`${file}.${lang}.srt`, `1\n00:00:00,000 --> 00:59:00,000\n${line}\n`);
    return { lang, file: `${file}.${lang}.srt` };
  });
  return prepareMedia(context, { file, dubFile, subtitles, audio: 'sub', preset: 'ultrafast' });
}

export function publish({ context }: TestServer, titleId: string, media: PreparedMedia, numbers: number[]) {
  return publishEpisodes(
    context,
    titleId,
    numbers.map((number) => ({ number, media })),
  );
}

/** A title with a cover, whose episodes take turns at the given media. */
export async function addShow(server: TestServer, media: PreparedMedia[], count: number, fields = {}) {
  const picture = sharp({ create: { width: 60, height: 90, channels: 3, background: '#c0642d' } });
  const coverKey = await saveCover(server.context, await picture.png().toBuffer());
  const { id } = await addTitle(server.db, { name: 'Night Flight', coverKey, ...fields });
  const episodes = Array.from({ length: count }, (_, index) => ({
    number: index + 1,
    media: media[index % media.length],
  }));
  await publishEpisodes(server.context, id, episodes);
  return id;
}
