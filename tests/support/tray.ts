import type { Page } from 'playwright-core';

/** Headless Chromium has no notification tray to look in or click. Takes effect at the next page load. */
export async function fakeTray(page: Page, permission: 'granted' | 'denied' | 'default') {
  await page.addInitScript(`
    window.tray = [];
    window.Notification = class {
      static permission = '${permission}';
      static async requestPermission() { return (this.permission = 'granted'); }
      constructor(title, options) { window.tray.push(Object.assign(this, { title }, options)); }
      close() {}
    };`);
  return {
    bodies: () => page.evaluate<string[]>('tray.map((one) => one.body)'),
    tapFirst: () => page.evaluate('tray[0].onclick()'),
  };
}
