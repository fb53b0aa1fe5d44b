import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { publishEpisodes } from '@/server/media/publish';
import { MAX_PROCESSING_REELS } from '@/server/reels/cutting';
import { addCuttableEpisode } from '@/tests/support/cuttable-episode';
import { addReelRows, postReel, stateOf, wholeFeed } from '@/tests/support/reels';
import { useServer } from '@/tests/support/server';
import { makeClip, makeVideo, tracksAt } from '@/tests/support/video';

const server = useServer();
const SLOW = { timeout: 60_000 };
let clip: string;
beforeAll(async () => void (clip = await makeClip(8, '160x90')));

const decode = (url: string, args: string): Buffer =>
  execFileSync('ffmpeg', ['-v', 'error', '-i', url, ...args.split(' '), '-']);
const pathOf = (videoUrl: string): string =>
  server.context.media.pathOf(videoUrl.replace(/.*?\/reels\//, 'reels/'));

function reelFilesOf(episodeId: string): string[] {
  const folder = server.context.media.pathOf(`reels/${episodeId}`);
  const names = existsSync(folder) ? readdirSync(folder, { recursive: true, encoding: 'utf8' }) : [];
  return names.filter((name) => name.includes('.'));
}

describe('cutting a reel', () => {
  it('starts and ends on the very frame, between key frames, with its sound in step', async () => {
    // Each frame shows its number in binary as nine bars; a tone sounds from 9 s on.
    const bars = "geq=lum='255*mod(floor(N/pow(2,floor(X/16))),2)':cb=128:cr=128";
    const source = await makeVideo(
      'numbered.mp4',
      `-f lavfi -i color=s=144x32:r=24:d=15,${bars} -f lavfi -i aevalsrc='sin(2000*t)*gte(t,9)':d=15 -preset ultrafast`,
    );
    const episode = await addCuttableEpisode(server.context, source);
    const author = await server.signUp();
    const socket = await author.connect();
    const posted = await author.post('/reels', {
      episodeId: episode.id,
      startSec: 8,
      endSec: 13,
      caption: 'Bars',
    });
    expect(posted).toEqual({ id: expect.any(String), state: 'processing' });
    await expect
      .poll(() => socket.received('reel:changed'), SLOW)
      .toContainEqual({ id: posted.id, state: 'live' });
    socket.close();

    const [reel] = (await author.get('/reels')).items;
    expect(reel).toMatchObject({ id: posted.id, authorId: author.id, caption: 'Bars' });
    const tracks = await tracksAt(server.url + reel.videoUrl);
    expect(tracks.map((track) => track.codec_name)).toEqual(['h264', 'aac']);
    for (const track of tracks) expect(Number(track.duration)).toBeCloseTo(5, 1);
    expect((await fetch(server.url + reel.posterUrl)).headers.get('content-type')).toBe('image/jpeg');

    const pixels = decode(pathOf(reel.videoUrl), '-vf scale=9:1:flags=area -pix_fmt gray -f rawvideo');
    const numbers = Array.from({ length: pixels.length / 9 }, (_, frame) =>
      [...pixels.subarray(frame * 9, frame * 9 + 9)].reduce(
        (sum, bar, bit) => sum + (bar > 128 ? 2 ** bit : 0),
        0,
      ),
    );
    expect(numbers).toEqual(Array.from({ length: 120 }, (_, frame) => 8 * 24 + frame));
    const samples = decode(pathOf(reel.videoUrl), '-ac 1 -ar 8000 -f u8');
    expect(samples.findIndex((sample) => Math.abs(sample - 128) > 40) / 8000).toBeCloseTo(1, 1);
  });

  it('cuts a silent episode up to its last second', async () => {
    const silent = await makeVideo('silent.mp4', '-f lavfi -i testsrc=s=160x90:r=10:d=7.6 -preset ultrafast');
    const episode = await addCuttableEpisode(server.context, silent);
    const reel = await postReel(await server.signUp(), episode, { startSec: 3, endSec: 8 });
    const tracks = await tracksAt(server.url + reel.videoUrl);
    expect(tracks.map((track) => [track.codec_type, Number(track.duration)])).toEqual([['video', 5]]);
  });

  it('refuses bad times, a long caption, and an episode that is not out', async () => {
    const episode = await addCuttableEpisode(server.context, clip);
    await publishEpisodes(server.context, episode.titleId, [
      { number: 2, media: episode.media, releaseAt: Date.now() + 86_400_000 },
    ]);
    const author = await server.signUp();
    expect((await author.get(`/titles/${episode.titleId}`)).episodes).toHaveLength(1);
    const refusalOf = async (fields: object) =>
      (await author.call('POST', '/reels', { episodeId: episode.id, startSec: 0, endSec: 5, ...fields }))
        .body;
    for (const fields of [{ endSec: 4 }, { endSec: 61 }, { startSec: 7, endSec: 1 }, { endSec: 9 }])
      expect(await refusalOf(fields)).toMatchObject({ code: 'invalid', field: 'endSec' });
    expect(await refusalOf({ startSec: -1 })).toMatchObject({ code: 'invalid', field: 'startSec' });
    expect(await refusalOf({ caption: 'x'.repeat(151) })).toMatchObject({
      code: 'invalid',
      field: 'caption',
    });
    expect(await refusalOf({ episodeId: crypto.randomUUID() })).toMatchObject({ code: 'not_found' });
    expect((await author.get('/me/reels')).items).toEqual([]);
  });

  it("fails a reel whose source is damaged, tells the author, and goes on to the author's next", async () => {
    const [damaged, sound] = [
      await addCuttableEpisode(server.context, clip),
      await addCuttableEpisode(server.context, clip),
    ];
    writeFileSync(server.context.media.pathOf(`${damaged.media.folderKey}/video-360.mp4`), 'not a video');
    const author = await server.signUp();
    const socket = await author.connect();
    const { id } = await author.post('/reels', { episodeId: damaged.id, startSec: 0, endSec: 5 });
    await postReel(author, sound);
    await expect.poll(() => socket.received('reel:changed')).toContainEqual({ id, state: 'failed' });
    socket.close();
    expect(await stateOf(author, id)).toBe('failed');
    expect(await wholeFeed(author)).not.toContain(id);
    expect(reelFilesOf(damaged.id)).toEqual([]);
  });

  it("caps one member's waiting reels, and lets another member's go ahead of them", async () => {
    const episode = await addCuttableEpisode(server.context, clip);
    const [busy, other] = [await server.signUp(), await server.signUp()];
    const draft = { episodeId: episode.id, startSec: 0, endSec: 5 };
    const ids = await addReelRows(server.db, episode, busy.id, MAX_PROCESSING_REELS);
    await server.db
      .updateTable('reels')
      .set({ state: 'processing', liveAt: null })
      .where('id', 'in', ids)
      .execute();
    expect((await busy.call('POST', '/reels', draft)).body.code).toBe('rate_limited');
    await server.db.deleteFrom('reels').where('id', 'in', ids).execute();

    await Promise.all(ids.map(() => busy.post('/reels', draft)));
    const busyJobs = server.db.selectFrom('jobs').select('id').where('payload', 'like', `%${busy.id}%`);
    expect(await busyJobs.execute()).toHaveLength(1);
    await postReel(other, episode);
    const { items } = await busy.get('/me/reels');
    expect(items.filter((reel: any) => reel.state === 'processing').length).toBeGreaterThan(0);

    // Deleting them, one in the middle of its cut, leaves only the other member's files.
    for (const { id } of items) await busy.delete(`/reels/${id}`);
    await expect.poll(() => busyJobs.execute(), SLOW).toEqual([]);
    await expect.poll(() => reelFilesOf(episode.id), SLOW).toHaveLength(2);
  });

  it('leaves no file when the episode is removed, and cuts no more from it', async () => {
    const episode = await addCuttableEpisode(server.context, clip);
    const author = await server.signUp();
    const reel = await postReel(author, episode);
    expect(await wholeFeed(author)).toContain(reel.id);
    const removal = await server.admin(
      'remove-episode',
      '--title',
      String(episode.title.externalId),
      '--number',
      '1',
    );
    expect(removal.exitCode, removal.stderr).toBe(0);
    expect(reelFilesOf(episode.id)).toEqual([]);
    expect(await wholeFeed(author)).not.toContain(reel.id);
    expect(
      (await author.call('POST', '/reels', { episodeId: episode.id, startSec: 0, endSec: 5 })).status,
    ).toBe(404);
  });
});
