import type { Browser } from 'playwright-core';
import { afterAll, afterEach, expect } from 'vitest';
import { launchChromium, launchHeadlessShell, openDevice, type DeviceOptions } from './chromium';

/** Returns `open`, which gives a new device. A test fails if the app threw on any of its devices. */
export function useBrowser(server: { url: string }) {
  const browsers: { whole?: Promise<Browser>; shell?: Promise<Browser> } = {};
  const pages: Awaited<ReturnType<typeof openDevice>>[] = [];
  afterEach(async () => {
    const used = pages.splice(0);
    await Promise.all(used.map((page) => page.context().close()));
    expect(used.flatMap((page) => page.faults)).toEqual([]);
  });
  afterAll(() => Promise.all(Object.values(browsers).map(async (browser) => (await browser).close())));
  return async function open(options?: DeviceOptions) {
    const browser = options?.permissions
      ? (browsers.whole ??= launchChromium())
      : (browsers.shell ??= launchHeadlessShell());
    const page = await openDevice(await browser, server.url, options);
    pages.push(page);
    return page;
  };
}
