import type { Locator, Page } from 'playwright-core';

/** The page of the feed that has this caption. */
export const reelOn = (page: Page, caption: string): Locator =>
  page.getByRole('group', { name: /^Reel from/ }).filter({ hasText: caption });

/** The ids of the reels whose videos are on the page, and of those among them that are playing. */
export async function clipsOn(page: Page): Promise<{ loaded: string[]; playing: string[] }> {
  const videos = await page.locator('video[src*="/reels/"]').evaluateAll((elements: HTMLVideoElement[]) =>
    elements.map(({ src, readyState, paused, currentTime }) => ({
      id: src.split('/').at(-2)!,
      isLoaded: readyState >= 2,
      isPlaying: !paused && currentTime > 0,
    })),
  );
  return {
    loaded: videos
      .filter(({ isLoaded }) => isLoaded)
      .map(({ id }) => id)
      .sort(),
    playing: videos.filter(({ isPlaying }) => isPlaying).map(({ id }) => id),
  };
}

/** From the Reels tab to the form for a reel of that title's episode 1. */
export async function startReel(page: Page, titleName: string): Promise<void> {
  await page.getByRole('button', { name: 'Create reel' }).click();
  await page.getByRole('button', { name: 'Choose an episode' }).click();
  await page.getByRole('button', { name: new RegExp(`^${titleName}(,|$)`) }).click();
  await page.getByRole('button', { name: /^Episode 1/ }).click();
}
