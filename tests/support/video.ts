import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { scratchDir } from './scratch';

const run = promisify(execFile);

/** Makes a file with ffmpeg. `recipe` is its arguments, none of which may hold a space. */
export async function makeVideo(name: string, recipe: string): Promise<string> {
  const path = join(scratchDir(), name);
  await run('ffmpeg', ['-v', 'error', ...recipe.split(/\s+/), path]);
  return path;
}

export function makeClip(seconds = 8, size = '320x180'): Promise<string> {
  return makeVideo(
    'clip.mkv',
    `-f lavfi -i testsrc=s=${size}:r=2:d=${seconds} -f lavfi -i sine=d=${seconds} -preset ultrafast -c:v libx264 -c:a aac`,
  );
}

/** The tracks that an independent HLS reader finds at a URL of the test's own server. */
export async function tracksAt(url: string): Promise<Record<string, any>[]> {
  const { stdout } = await run('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', url]);
  return JSON.parse(stdout).streams;
}
