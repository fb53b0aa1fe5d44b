import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '@/rules/time';
import type { Publication } from '@/server/feature';
import { prepareMedia, type MediaSource } from '@/server/media/ingest';
import { holdUntil, publishEpisodes, removeEpisodes } from '@/server/media/publish';
import type { TestUser } from '../support/client';
import { addTitle } from '../support/rows';
import { REAL_DATA_DIR, realData, scratchDir } from '../support/scratch';
import { useServer } from '../support/server';
import { makeClip, makeVideo, tracksAt } from '../support/video';

const SRT = '1\n00:00:01,000 --> 00:00:02,000\nHello there\n';
const server = useServer();
const publications: Publication[] = [];
let viewer: TestUser;
let clip: string;

beforeAll(async () => {
  [viewer, clip] = await Promise.all([server.signUp(), makeClip()]);
  const onPublished = async (_context: unknown, _trx: unknown, one: Publication) =>
    void publications.push(one);
  server.context.features = [...server.context.features, { onPublished }];
});

function fileOf(name: string, content: string | Uint8Array): string {
  const path = join(scratchDir(), name);
  writeFileSync(path, content);
  return path;
}
const prepare = (source: Partial<MediaSource> = {}) =>
  prepareMedia(server.context, { file: clip, audio: 'sub', preset: 'ultrafast', ...source });
const episodesOf = (titleId: string) =>
  server.db.selectFrom('episodes').selectAll().where('titleId', '=', titleId).orderBy('number').execute();
const publishedFor = (titleId: string) => publications.filter((one) => one.titleId === titleId);
const playbackOf = async (titleId: string) => viewer.get(`/episodes/${(await episodesOf(titleId))[0].id}`);
const textAt = async (url: string) => (await fetch(server.url + url)).text();
async function ingest(source: Partial<MediaSource>) {
  const title = await addTitle(server.db);
  await publishEpisodes(server.context, title.id, [{ number: 1, media: await prepare(source) }]);
  return playbackOf(title.id);
}

describe('ingest', () => {
  test('add-episode makes playable HLS with subtitles, and remove-episode takes it away', async () => {
    const title = await addTitle(server.db);
    const which = ['--title', String(title.externalId), '--number', '12.5'];
    const added = await server.admin(
      'add-episode',
      clip,
      ...which,
      '--subtitle',
      `eng=${fileOf('a b.srt', SRT)}`,
    );
    expect(added).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('12.5 (sub) is playable') });
    const episode = await playbackOf(title.id);
    expect(episode).toMatchObject({
      number: 12.5,
      durationSec: 8,
      streams: [
        { audio: 'sub', quality: 'auto' },
        { audio: 'sub', quality: '360' },
      ],
      subtitleTracks: [{ lang: 'en', label: 'English' }],
    });
    expect(await textAt(episode.subtitleTracks[0].url)).toContain('Hello there');
    expect(await tracksAt(server.url + episode.streams[0].url)).toContainEqual(
      expect.objectContaining({ codec_name: 'h264', width: 320, height: 180 }),
    );
    expect((await server.anonymous.call('GET', `/episodes/${episode.id}`)).status).toBe(401);

    expect((await server.admin('remove-episode', ...which)).exitCode).toBe(0);
    expect((await viewer.call('GET', `/episodes/${episode.id}`)).status).toBe(404);
    expect((await fetch(server.url + episode.streams[0].url)).status).toBe(404);
  });

  test('10-bit HEVC with 5.1 sound in two languages becomes 8-bit H.264 with a stereo sub and dub', async () => {
    const file = await makeVideo(
      'hevc.mkv',
      `-f lavfi -i testsrc=s=1280x720:r=2:d=3 -f lavfi -i sine=d=3 -map 0 -map 1 -map 1 -c:v libx265 -preset ultrafast
       -pix_fmt yuv420p10le -c:a ac3 -ac 6 -metadata:s:a:0 language=eng -metadata:s:a:1 language=jpn`,
    );
    const episode = await ingest({ file });
    expect(episode).toMatchObject({ hasDub: true, title: { hasDub: true } });
    expect(episode.streams.map((one: any) => `${one.audio} ${one.quality}`)).toEqual(
      ['sub', 'dub'].flatMap((audio) =>
        ['auto', '720', '480', '360'].map((quality) => `${audio} ${quality}`),
      ),
    );
    expect(await tracksAt(server.url + episode.streams[5].url)).toMatchObject([
      { codec_name: 'aac', channels: 2 },
      { codec_name: 'h264', pix_fmt: 'yuv420p', height: 720, r_frame_rate: '2/1' },
    ]);
  });

  test('a silent source with embedded ASS plays, without its drawings', async () => {
    const ass = fileOf(
      'signs.ass',
      `[Script Info]\nScriptType: v4.00+\n\n[Events]\nFormat: Layer, Start, End, Style, Name, MarginL, MarginR, MarginV, Effect, Text
Dialogue: 0,0:00:01.00,0:00:02.00,Default,,0,0,0,,{\\p1}m 0 0 l 9 9{\\p0}
Dialogue: 0,0:00:01.00,0:00:02.00,Default,,0,0,0,,Hallo\n`,
    );
    const episode = await ingest({
      file: await makeVideo('silent.mkv', `-i ${clip} -i ${ass} -an -c copy -metadata:s:s:0 language=ger`),
    });
    expect(episode.subtitleTracks).toMatchObject([{ lang: 'de' }]);
    const vtt = await textAt(episode.subtitleTracks[0].url);
    expect(vtt).toContain('Hallo');
    expect(vtt).not.toContain('m 0 0');
    expect(await textAt(episode.streams[0].url)).not.toContain('AUDIO');
  });

  test.skipIf(!REAL_DATA_DIR)('finds the eight subtitle tracks of a real MKV', async () => {
    const episode = await ingest({ file: realData('video/elephants-dream-tracks.mkv') });
    expect(episode.hasDub).toBe(false);
    expect(new Set(episode.subtitleTracks.map((track: any) => track.label)).size).toBe(8);
    // The file is cut before its first English line.
    for (const { url } of episode.subtitleTracks.slice(1)) expect(await textAt(url)).toContain('-->');
  });

  test('a bad source is refused by name and leaves no files', async () => {
    await prepare();
    const folders = () => readdirSync(server.context.media.pathOf('episodes'));
    const before = folders();
    const whole = readFileSync(await makeClip(30));
    await expect(prepare({ file: fileOf('half.mkv', whole.subarray(0, whole.length / 2)) })).rejects.toThrow(
      'cut short',
    );
    await expect(prepare({ file: fileOf('notes.mp4', 'not a video') })).rejects.toThrow('could not read');
    await expect(prepare({ file: join(scratchDir(), 'absent.mkv') })).rejects.toThrow('no file');
    await expect(prepare({ subtitles: [{ lang: 'English!', file: clip }] })).rejects.toThrow('language code');
    expect(folders()).toEqual(before);
  });

  test('a staff upload is encoded in the background, and a bad one says why it failed', async () => {
    const [staff, title] = await Promise.all([server.signUpStaff(), addTitle(server.db)]);
    const path = `/staff/titles/${title.id}/episodes?number=1`;
    const formOf = (video: BlobPart) => {
      const form = new FormData();
      form.append('file', new Blob([video]), 'episode.mkv');
      form.append('subtitle.en', new Blob([SRT]), 'episode.srt');
      return form;
    };
    expect((await viewer.call('POST', path, formOf('x'))).status).toBe(403);
    const bad = await staff.post(path, formOf('not a video'));
    const good = await staff.post(path, formOf(new Uint8Array(readFileSync(clip))));
    await expect
      .poll(() => staff.get(`/staff/episode-uploads/${bad.id}`))
      .toMatchObject({ state: 'failed', message: expect.stringContaining('could not read') });
    await expect.poll(() => staff.get(`/staff/episode-uploads/${good.id}`)).toMatchObject({ state: 'done' });
    expect((await playbackOf(title.id)).subtitleTracks).toMatchObject([{ lang: 'en' }]);
  });
});

describe('publishing', () => {
  test('episodes added together are announced once, and share files until the last is removed', async () => {
    const [title, media] = await Promise.all([addTitle(server.db), prepare()]);
    await publishEpisodes(
      server.context,
      title.id,
      [2, 0].map((number) => ({ number, media })),
    );
    expect(publishedFor(title.id)).toMatchObject([
      { audio: 'sub', episodes: [{ number: 0 }, { number: 2 }] },
    ]);
    expect((await playbackOf(title.id)).next.number).toBe(2);
    for (const { id } of await episodesOf(title.id)) {
      expect(existsSync(server.context.media.pathOf(media.folderKey))).toBe(true);
      await removeEpisodes(server.context, [id]);
    }
    expect(existsSync(server.context.media.pathOf(media.folderKey))).toBe(false);
  });

  test('replacing media keeps the episode, announces nothing and frees the old files later', async () => {
    const [title, first, second] = await Promise.all([addTitle(server.db), prepare(), prepare()]);
    await publishEpisodes(server.context, title.id, [{ number: 1, name: 'Pilot', media: first }]);
    const before = await episodesOf(title.id);
    await publishEpisodes(server.context, title.id, [{ number: 1, media: second }]);
    expect(await episodesOf(title.id)).toEqual(before);
    expect(publishedFor(title.id)).toHaveLength(1);
    expect((await playbackOf(title.id)).streams[0].url).toContain(second.folderKey);
    server.advanceClock(DAY_MS);
    await expect.poll(() => existsSync(server.context.media.pathOf(first.folderKey))).toBe(false);
  });

  test('early media is held until its time, and a held dub can be moved', async () => {
    const [title, sub, dub] = await Promise.all([addTitle(server.db), prepare(), prepare({ audio: 'dub' })]);
    const releaseAt = server.context.now() + HOUR_MS;
    await publishEpisodes(
      server.context,
      title.id,
      [sub, dub].map((media) => ({ number: 1, media, releaseAt })),
    );
    expect(await episodesOf(title.id)).toEqual([]);
    const slot = { titleId: title.id, number: 1, audio: 'dub' as const };
    await server.db.transaction().execute((trx) => holdUntil(server.context, trx, slot, releaseAt + DAY_MS));

    server.setClock(releaseAt);
    await expect.poll(() => episodesOf(title.id)).toMatchObject([{ hasDub: 0 }]);
    expect((await playbackOf(title.id)).streams).toHaveLength(2);
    server.advanceClock(DAY_MS);
    await expect.poll(() => episodesOf(title.id)).toMatchObject([{ hasDub: 1 }]);
    expect(publishedFor(title.id).map((one) => one.audio)).toEqual(['sub', 'dub']);
  });

  test('media answers ranges until its URL lapses, and asking again renews it', async () => {
    const episode = await ingest({});
    const videoOf = (playback: any) => new URL('video-360.mp4', server.url + playback.streams[0].url);
    const part = await fetch(videoOf(episode), { headers: { range: 'bytes=4-7' } });
    expect([part.status, await part.text()]).toEqual([206, 'ftyp']);
    const headers = { 'if-none-match': part.headers.get('etag')! };
    server.advanceClock(DAY_MS);
    expect((await fetch(videoOf(episode), { headers })).status).toBe(403);
    expect((await fetch(videoOf(await playbackOf(episode.titleId)), { headers })).status).toBe(304);
  });
});
