import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** axe-core's serious and critical findings, each with the element at fault. */
export async function accessFaultsOf(page: Page): Promise<string[]> {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations }: axe.AxeResults = await page.evaluate(
    'axe.run({ resultTypes: ["violations"], preload: false })',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')}`));
}

/** Text and controls that reach past the screen's sides. Shelves, which scroll sideways, may. */
export function overflowOf(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const isOnShelf = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isOnShelf(element.parentElement));
    const sticksOut = (element: Element): boolean => {
      const { left, right } = element.getBoundingClientRect();
      return element.checkVisibility() && (left < -1 || right > innerWidth + 1) && !isOnShelf(element);
    };
    const parts = [...document.querySelectorAll('[dir=auto], button, a, input, textarea')].filter(sticksOut);
    const names = parts.map((part) => part.ariaLabel ?? part.textContent ?? '');
    return document.documentElement.scrollWidth > innerWidth ? ['the page', ...names] : names;
  });
}
