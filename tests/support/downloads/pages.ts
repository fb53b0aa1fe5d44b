import { expect } from 'vitest';
import type { Page } from 'playwright-core';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** What the page's video is playing from, and where it is. */
export const videoOf = (page: Page) =>
  page.evaluate(() => {
    const video = document.querySelector('video');
    return {
      sec: video && video.readyState >= 2 && !video.seeking ? video.currentTime : -1,
      src: video?.src,
    };
  });

/** On Title Detail. */
export async function download(page: Page, number: number) {
  await button(page, `Download episode ${number}`).click();
  await button(page, `Downloaded: episode ${number}`).waitFor();
}

/** Presses a button that opens the player, and returns the position of the first frame. */
export async function play(page: Page, name: RegExp): Promise<number> {
  await page.evaluate(() => {
    delete window.firstSec;
    const note = ({ target }) => (window.firstSec ??= target.currentTime);
    document.addEventListener('playing', note, { capture: true, once: true });
  });
  await button(page, name).first().click();
  await expect.poll(() => page.evaluate(() => window.firstSec)).toBeDefined();
  return page.evaluate(() => window.firstSec);
}

/** Presses one of the player's controls, which fade while it plays. */
export async function pressControl(page: Page, name: string | RegExp) {
  const press = async () => {
    if (await button(page, 'Show controls').isVisible())
      await button(page, 'Show controls').dispatchEvent('click');
    await button(page, name).click({ timeout: 2000 });
    return true;
  };
  await expect.poll(press).toBe(true);
}

/** Waits for the service worker, without which an offline reload finds no app. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}
