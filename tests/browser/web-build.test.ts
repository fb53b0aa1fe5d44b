import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page, Route } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import { FONTS } from '@/constants/typography';
import { useBrowser } from '@/tests/support/browser';
import { startChat } from '@/tests/support/chats';
import { PASSWORD } from '@/tests/support/client';
import { FIRST_LOAD_BUDGET, fetchedFiles } from '@/tests/support/first-load';
import { keptIconPoints } from '@/tests/support/icons';
import { addEpisode, addTitle } from '@/tests/support/rows';
import { scratchDir } from '@/tests/support/scratch';
import { startTestServer, useServer } from '@/tests/support/server';

const LAZY_SCRIPT = /\/parts-\w+\.js$/;

const server = useServer();
const open = useBrowser(server);

async function openSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Download quality' }).click();
}
const sheetOn = (page: Page) => page.getByRole('heading', { name: 'Download quality' });

/** The texts that `family` draws as a character it lacks, or leaves to the system's font. */
function notDrawnBy(page: Page, family: string, texts: string[]): Promise<string[]> {
  return page.evaluate(
    async ({ family, texts }) => {
      await document.fonts.load(`24px "${family}"`, texts.join(''));
      return texts.filter((text) => {
        const [own, ...missing] = [
          [family, text],
          // A private-use character, so that it draws the family's own box whatever fonts the system has.
          [family, '\uf8fe'],
          ['no such font', text],
        ].map(([name, drawn]) => {
          const canvas = document.createElement('canvas');
          Object.assign(canvas.getContext('2d')!, { font: `24px "${name}"` }).fillText(drawn!, 4, 30);
          return canvas.toDataURL();
        });
        return missing.includes(own!);
      });
    },
    { family, texts },
  );
}

test('the first load is within its budget, also where the browser accepts only gzip', async () => {
  const page = await open();
  await page.getByRole('button', { name: 'Create an account' }).waitFor();
  const files = await fetchedFiles(page);
  expect(files.filter(({ path }) => path.endsWith('.woff2'))).toHaveLength(3);
  const scripts = files.filter(({ path }) => path.endsWith('.js'));
  expect(scripts).toHaveLength(1);
  const gzipped = readFileSync(`dist/web${scripts[0]!.path}.gz`).length;
  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  expect(total - scripts[0]!.bytes + gzipped).toBeLessThan(FIRST_LOAD_BUDGET);
});

test('the fonts draw every icon that the source names and the alphabets of Roboto', async () => {
  const page = await open();
  // The app declares the icon font as it starts.
  await page.getByRole('button', { name: 'Create an account' }).waitFor();
  const icons = keptIconPoints().map((point) => String.fromCodePoint(point));
  const leftOut = String.fromCodePoint(0xf16e0); // abacus
  expect(await notDrawnBy(page, 'material-community', [...icons, leftOut])).toEqual([leftOut]);
  for (const family of Object.values(FONTS))
    expect(await notDrawnBy(page, family, [...'aéō…€ЖΩệ', 'あ'])).toEqual(['あ']);
});

test('a sheet whose code cannot be fetched says so, and opens at the next try', async () => {
  const page = await open({ user: await server.signUp() });
  await page.route(LAZY_SCRIPT, (route) => route.abort());
  await page.goto('/settings');
  await openSheet(page);
  await page.getByText('The server could not be reached.').waitFor();
  await page.unroute(LAZY_SCRIPT);
  await openSheet(page);
  await sheetOn(page).waitFor();
});

test('a sheet whose answer comes before its code shows that answer', async () => {
  const { aki, ben } = await startChat(server);
  const title = await addTitle(server.db);
  await addEpisode(server.db, title.id);
  const page = await open({ user: aki });
  const held: Route[] = [];
  await page.route(LAZY_SCRIPT, (route) => void held.push(route));
  await page.goto(`/title/${title.id}`);
  await page.getByRole('button', { name: 'Share episode 1 to a chat' }).click();
  await page.getByText(ben.username).waitFor({ state: 'attached' });
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await Promise.all(held.map((route) => route.continue()));
  await page.getByRole('button', { name: ben.username }).waitFor();
});

/** The build, with other hashes in its scripts' names. */
function writeOlderBuild(folder: string): void {
  const renamed = (text: string): string => text.replace(/\b(entry|parts)-[0-9a-f]{32}\.js/g, '$1-old.js');
  cpSync('dist/web', folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|html)$/.test(name)) continue;
    const text = readFileSync(join(folder, name), 'utf8');
    rmSync(join(folder, name));
    writeFileSync(join(folder, renamed(name)), renamed(text));
  }
}

test('a tab left open across an upgrade takes the new build when its own scripts are gone', async () => {
  const WEB_DIR = scratchDir();
  writeOlderBuild(WEB_DIR);
  const upgraded = await startTestServer({ WEB_DIR });
  onTestFinished(upgraded.close);
  const user = await upgraded.signUp();
  await user.patch('/me', { genres: ['Action', 'Comedy', 'Drama'] });
  const page = await open({ baseURL: upgraded.url });
  await page.getByLabel('Email', { exact: true }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);

  rmSync(WEB_DIR, { recursive: true });
  cpSync('dist/web', WEB_DIR, { recursive: true });
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Sign in' }).click()]);
  await page.getByRole('button', { name: 'Settings' }).click();
  await openSheet(page);
  await sheetOn(page).waitFor();
});
