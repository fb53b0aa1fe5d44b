import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { useBrowser } from '../support/browser';
import { runAdmin } from '../support/program';
import { scratchDir } from '../support/scratch';
import { freshSettings, startTestServer, type TestServer } from '../support/server';
import { SAMPLE_SUBTITLE, SAMPLES, writeDevice } from '../support/stored-samples';

describe.for(SAMPLES)('$name', (sample) => {
  const device = sample.device();
  const nextDay = device.recordedAt + 86_400_000;
  const server = {} as TestServer;
  beforeAll(async () => {
    const [settings, file] = [await freshSettings(), join(scratchDir(), 'server.tar')];
    writeFileSync(file, sample.backup());
    expect(await runAdmin(settings, ['restore', file])).toMatchObject({ exitCode: 0 });
    Object.assign(server, await startTestServer(settings, undefined, nextDay));
  });
  afterAll(() => server.close?.());
  const open = useBrowser(server);

  test('its device is still signed in, sends what it had queued, and plays its download in place', async () => {
    const page = await open({ path: '/api/health' });
    await page.clock.setSystemTime(nextDay);
    await writeDevice(page, device);
    const mediaRequests: string[] = [];
    page.on(
      'request',
      (request) =>
        /\/api\/media\/.*(episodes|downloads)\//.test(request.url()) && mediaRequests.push(request.url()),
    );
    await page.goto('/downloads');

    const { userId } = JSON.parse(device.items['sign-in-tokens']);
    const place = server.db.selectFrom('progress').select('positionSec').where('userId', '=', userId);
    await expect.poll(async () => (await place.executeTakeFirst()).positionSec).toBeGreaterThanOrEqual(103);
    if (device.chatId) {
      const messages = server.db.selectFrom('messages').select('text').where('chatId', '=', device.chatId);
      await expect.poll(() => messages.execute()).toEqual([{ text: 'Sent from the plane' }]);
    }

    await page.getByRole('button', { name: /^Night Flight, episode 1/ }).click();
    await page.getByText(SAMPLE_SUBTITLE).waitFor();
    await page.waitForFunction(() => document.querySelector('video')?.currentTime > 103);
    expect(mediaRequests).toEqual([]);
  });
});
