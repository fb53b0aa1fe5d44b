import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { addTitle } from '../support/rows';
import { useServer } from '../support/server';
import { makeClip, makeVideo, tracksAt } from '../support/video';

const server = useServer();
const LINK = 'https://example.com/trailer';

it('serves an added trailer as one MP4 in place of the link, until it is removed', async () => {
  const title = await addTitle(server.db, { trailerUrl: LINK });
  const user = await server.signUp();
  const trailerUrl = async (): Promise<string> => (await user.get(`/titles/${title.id}`)).trailerUrl;
  const files = (): string[] => readdirSync(server.context.media.pathOf('trailers'));
  const run = (...args: string[]) => server.admin(...args, '--title', `${title.externalId}`);

  expect(
    (await run('add-trailer', await makeVideo('silent.mkv', '-f lavfi -i color=s=64x36:r=2:d=1'))).exitCode,
  ).toBe(0);
  expect((await run('add-trailer', await makeClip(1, '1920x1080'))).exitCode).toBe(0);
  const refused = await run('add-trailer', await makeVideo('sound.wav', '-f lavfi -i sine=d=1'));
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no video') });
  expect(await trailerUrl()).toMatch(/^\/.*\.mp4$/);
  expect(await tracksAt(server.url + (await trailerUrl()))).toMatchObject([
    { codec_name: 'h264', height: 720 },
    { codec_name: 'aac' },
  ]);
  expect(files()).toHaveLength(1);

  await run('remove-trailer');
  expect([await trailerUrl(), files()]).toEqual([LINK, []]);
});
