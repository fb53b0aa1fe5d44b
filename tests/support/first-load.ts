import type { Page } from 'playwright-core';

export const FIRST_LOAD_BUDGET = 900_000;

/** What the page has fetched so far, pictures of titles aside, with the bytes that crossed the network. */
export function fetchedFiles(page: Page): Promise<{ path: string; bytes: number }[]> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .map(({ name, transferSize }) => ({ path: new URL(name).pathname, bytes: transferSize }))
      .filter(({ path }) => !path.startsWith('/api/media/'));
  });
}
