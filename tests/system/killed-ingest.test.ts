import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DAY_MS } from '@/rules/time';
import { addTitle } from '../support/rows';
import { useServer } from '../support/server';
import { makeClip, makeVideo } from '../support/video';

const server = useServer();

test('a killed ingest leaves no episode, can be run again, and its files are swept', async () => {
  const title = await addTitle(server.db);
  const which = ['--title', String(title.externalId), '--number', '1'];
  const clip = await makeClip(8, '640x360');
  const long = await makeVideo('long.mkv', `-stream_loop 300 -i ${clip} -c copy`);
  const root = server.context.media.pathOf('episodes');
  const folders = () => (existsSync(root) ? readdirSync(root) : []);
  const episodes = () => server.db.selectFrom('episodes').select('number').execute();

  // In a process group of its own, so that its ffmpeg dies with it.
  const child = spawn(
    process.execPath,
    ['dist/server/main.mjs', 'add-episode', long, ...which, '--preset', 'slow'],
    {
      env: { ...process.env, ...server.settings },
      detached: true,
      stdio: 'ignore',
    },
  );
  try {
    await expect
      .poll(() => folders().some((name) => existsSync(`${root}/${name}/video-360.mp4`)), { timeout: 60_000 })
      .toBe(true);
  } finally {
    process.kill(-child.pid!, 'SIGKILL');
    await once(child, 'exit');
  }
  const [abandoned] = folders();
  expect(await episodes()).toEqual([]);

  expect((await server.admin('add-episode', clip, ...which)).exitCode).toBe(0);
  expect(await episodes()).toEqual([{ number: 1 }]);
  server.advanceClock(8 * DAY_MS);
  await expect.poll(folders).not.toContain(abandoned);
  expect(folders()).toHaveLength(1);
});
