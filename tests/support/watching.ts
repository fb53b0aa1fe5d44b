import type { Page } from 'playwright-core';
import { beforeAll, expect } from 'vitest';
import { toInstant } from '@/rules/time';
import { prepareMedia } from '@/server/media/ingest';
import { publishEpisodes } from '@/server/media/publish';
import { button } from './entry';
import { addTitle } from './rows';
import type { TestServer } from './server';
import { makeVideo } from './video';

export const PATIENT = { timeout: 30_000 };
/** Complete from 810 s. */
export const LENGTH_SEC = 900;

export const videoTime = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

export async function pauseAfter(page: Page, sec: number): Promise<void> {
  await expect.poll(() => videoTime(page), PATIENT).toBeGreaterThan(sec);
  await page.keyboard.press('k');
  await button(page, 'Play').waitFor();
}

/** Publishes a title of three subbed episodes. Returns a maker of viewers, each with its episode 3. */
export function useViewers(server: TestServer) {
  let titleId: string;
  beforeAll(async () => {
    const file = await makeVideo(
      'episode.mkv',
      `-f lavfi -i color=s=160x90:r=1 -f lavfi -i anullsrc=r=8000:cl=mono -t ${LENGTH_SEC} -preset ultrafast -c:v libx264 -c:a aac`,
    );
    const media = await prepareMedia(server.context, { file, audio: 'sub', preset: 'ultrafast' });
    titleId = (await addTitle(server.db)).id;
    await publishEpisodes(
      server.context,
      titleId,
      [1, 2, 3].map((number) => ({ number, media })),
    );
  });

  return async function newViewer() {
    const user = await server.signUp({ timezone: 'UTC' });
    const title = await user.get(`/titles/${titleId}`);
    const episode = title.episodes[2];
    const save = (positionSec: number, at = server.context.now(), episodeId = episode.id) =>
      user.put(`/progress/${episodeId}`, { positionSec, updatedAt: toInstant(at) });
    const saved = async () => (await user.get(`/progress/${episode.id}`)).positionSec;
    return { user, title, episode, save, saved };
  };
}
