import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { launchChromium, openDevice, type DeviceOptions } from './chromium';

/** Returns `open`, which gives a new device. A test fails if the app threw on any of its devices. */
export function useBrowser(server: { url: string }) {
  let browser: Browser;
  const pages: Awaited<ReturnType<typeof openDevice>>[] = [];
  beforeAll(async () => void (browser = await launchChromium()));
  afterEach(async () => {
    const used = pages.splice(0);
    await Promise.all(used.map((page) => page.context().close()));
    expect(used.flatMap((page) => page.faults)).toEqual([]);
  });
  afterAll(() => browser?.close());
  return async function open(options?: DeviceOptions) {
    const page = await openDevice(browser, server.url, options);
    pages.push(page);
    return page;
  };
}
