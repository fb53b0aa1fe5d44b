import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { useBrowser } from '../support/browser';
import { write } from '../support/chat-page';
import { ACTIVITIES } from '../support/full-life';
import { addPlayableTitle } from '../support/playable-title';
import { scratchDir } from '../support/scratch';
import { useServer } from '../support/server';
import { readDevice, SAMPLE_SUBTITLE, SAMPLES_FOLDER } from '../support/stored-samples';

const SOURCES = '-f lavfi -i color=s=160x90:r=1:d=300 -f lavfi -i anullsrc=r=8000:cl=mono -t 300';

// Run once for each new stored format: RECORD_SAMPLE=format-3 npx vitest run tests/browser/record-sample
describe.runIf(process.env.RECORD_SAMPLE)('a new stored sample', () => {
  const server = useServer();
  const open = useBrowser(server);

  test('holds a server that has been used, and a device with a download and unsent writes', async () => {
    const title = await addPlayableTitle(
      server,
      SOURCES,
      `1\n00:00:00,000 --> 00:05:00,000\n${SAMPLE_SUBTITLE}\n`,
    );
    const [viewer, user, friend] = [await server.signUp(), await server.signUpStaff(), await server.signUp()];
    const episode = { ...(await viewer.get(`/titles/${title.id}`)).episodes[0], titleId: title.id };
    for (const activity of ACTIVITIES) await activity({ server, user, friend, episode, words: 'sample' });
    await viewer.put(`/progress/${episode.id}`, { positionSec: 100, updatedAt: new Date().toISOString() });
    await viewer.post(`/friends/${friend.id}`);
    await friend.post(`/friends/${viewer.id}`);
    const chatId = (await viewer.post('/chats', { userId: friend.id })).id;

    const page = await open({ user: viewer, path: `/title/${title.id}`, serviceWorkers: 'allow' });
    await page.getByRole('button', { name: 'Download episode 1' }).click();
    await page.getByRole('button', { name: 'Downloaded: episode 1' }).waitFor();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.goto(`/chat/${chatId}`);
    await page.getByText('No messages', { exact: true }).last().waitFor();
    await page.context().setOffline(true);
    await write(page, 'Sent from the plane');
    await page.goto('/downloads');
    await page.getByRole('button', { name: /^Night Flight, episode 1/ }).click();
    await page.waitForFunction(() => document.querySelector('video')?.currentTime > 105);
    const device = { recordedAt: Date.now(), episodeId: episode.id, chatId, ...(await readDevice(page)) };

    const backup = join(scratchDir(), 'server.tar');
    expect((await server.admin('backup', backup)).exitCode).toBe(0);
    const folder = join(SAMPLES_FOLDER, process.env.RECORD_SAMPLE);
    mkdirSync(folder);
    writeFileSync(join(folder, 'server.tar.gz'), gzipSync(readFileSync(backup)));
    writeFileSync(join(folder, 'device.json.gz'), gzipSync(JSON.stringify(device)));
  });
});
