import { writeFileSync } from 'node:fs';
import { expect } from 'vitest';
import { addTitle } from './rows';
import type { TestServer } from './server';
import { makeVideo } from './video';

/** A title whose episode 1 went in through `add-episode`, with English subtitles. */
export async function addPlayableTitle(server: TestServer, sources: string, srt: string) {
  const video = await makeVideo('episode.mp4', `${sources} -preset ultrafast`);
  writeFileSync(`${video}.srt`, srt);
  const title = await addTitle(server.db, { name: 'Night Flight' });
  const options = ['--title', String(title.externalId), '--number', '1', '--subtitle', `en=${video}.srt`];
  const added = await server.admin('add-episode', video, ...options);
  expect(added.exitCode, added.stderr).toBe(0);
  return title;
}
