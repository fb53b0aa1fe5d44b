import { readdirSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { beforeAll, expect, test } from 'vitest';
import { PALETTES } from '@/constants/palette';
import { useBrowser } from '@/tests/support/browser';
import { download, pressControl } from '@/tests/support/downloads/pages';
import { button, field, finishOnboarding, signUpOnScreen } from '@/tests/support/entry';
import { FRIEND, liveIn, SHOW, WORDS, type LivedIn } from '@/tests/support/lived-in';
import { accessFaultsOf, overflowOf } from '@/tests/support/screen-faults';
import { memberScreens } from '@/tests/support/screens';
import { useServer } from '@/tests/support/server';

interface Visit {
  path: string;
  /** Text that shows once the content has loaded. */
  shows: string;
  signedOut?: boolean;
  /** For a screen that is reached from the one at `path`. */
  reach?(page: Page): Promise<unknown>;
  /** What leads away, where that is not Back. */
  exit?(page: Page): Promise<unknown>;
}

const press = (name: string) => (page: Page) => button(page, name).click();
const openTab = (name: string) => ({ exit: (page: Page) => page.getByRole('tab', { name }).click() });

/** The pages that the phone journey also opens, and what a browser's visit adds to them. */
function visitOf(route: string): Visit {
  const [path, shows] = memberScreens({ ...life, FRIEND, SHOW, WORDS })[route] ?? [route];
  const more: Record<string, Partial<Visit>> = {
    '/': openTab('Browse'),
    '/browse': openTab('Home'),
    '/library': openTab('Home'),
    '/reels': openTab('Home'),
    '/chats': openTab('Home'),
    '/+not-found': { exit: press('Go to Home') },
    '/downloads': {
      path: `/title/${life.title.id}`,
      shows: '1 of 25 downloads',
      reach: (page) => download(page, 1).then(() => press('Downloaded: episode 1')(page)),
    },
    '/watch/[id]': {
      path: `/watch/${life.episode.id}`,
      shows: 'Skip 85 s',
      // Paused, the controls stay.
      reach: (page) => pressControl(page, 'Pause'),
      exit: press('Close player'),
    },
    '/sign-in': { shows: 'Magic link', signedOut: true, exit: press('Create an account') },
    '/sign-up': { shows: 'Year of birth', signedOut: true },
    '/magic': { path: '/magic?token=spent', shows: 'This link no longer works', signedOut: true },
    '/onboarding': {
      path: '/',
      shows: 'Slice of Life',
      signedOut: true,
      reach: (page) => signUpOnScreen(page, 'newcomer'),
      exit: finishOnboarding,
    },
  };
  const visit = { path, shows, ...more[route] };
  if (!visit.shows) throw new Error(`Add ${route} to tests/support/screens.ts.`);
  return { ...visit, shows: visit.shows };
}

const ROUTES = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

const server = useServer();
const open = useBrowser(server);
let life: LivedIn;
beforeAll(async () => void (life = await liveIn(server)));

/** The app paints the document in the theme's page colour once it has drawn that theme. */
async function switchTheme(page: Page, scheme: 'dark' | 'light'): Promise<void> {
  await page.emulateMedia({ colorScheme: scheme });
  const channels = PALETTES[scheme].page.match(/\w\w/g)!.map((hex) => parseInt(hex, 16));
  await expect
    .poll(() => page.evaluate('document.body.style.backgroundColor'))
    .toBe(`rgb(${channels.join(', ')})`);
}

test.each(ROUTES)('%s is accessible, fits 320 dp and has a way out', async (route) => {
  const screen = visitOf(route);
  const user = screen.signedOut ? undefined : life.user;
  const page = await open({ user, path: 'about:blank', viewport: { width: 320, height: 640 } });
  const errors: string[] = [];
  page.on('console', (message) => {
    // Chromium itself logs every refusal, and a spent link is meant to be refused.
    const isExpected = message.location().url.endsWith('/auth/magic/redeem');
    if (message.type() === 'error' && !isExpected) errors.push(`${message.text()} ${message.location().url}`);
  });
  await page.goto(screen.path);
  await screen.reach?.(page);
  const content = page.getByText(screen.shows).filter({ visible: true }).first();
  await content.waitFor();

  for (const scheme of ['dark', 'light'] as const) {
    await switchTheme(page, scheme);
    // Polled, since a fade that is under way lowers contrast.
    await expect.poll(() => accessFaultsOf(page), { message: scheme, timeout: 30_000 }).toEqual([]);
  }
  await expect.poll(() => overflowOf(page)).toEqual([]);

  const address = page.url();
  await (screen.exit ?? press('Back'))(page);
  await expect.poll(async () => page.url() !== address || !(await content.isVisible())).toBe(true);
  expect(errors).toEqual([]);
});

test('a link to something that is not there leads back', async () => {
  const page = await open({ user: life.user, path: '/title/mistyped' });
  await button(page, 'Go back').click();
  await page.getByRole('heading', { name: 'Home' }).waitFor();
});

test('Back asks before it drops a draft, and a form that was saved leaves without asking', async () => {
  const page = await open({ user: life.friend, path: '/clan/new' });
  await field(page, 'Name').fill('Laugh club');
  await page.getByRole('radio', { name: 'Open' }).click();
  for (const name of ['Back', 'Keep editing', 'Create clan']) await button(page, name).click();
  await field(page, 'Write a post').fill('Half a thought');
  for (const name of ['Back', 'Discard']) await button(page, name).click();
  await page.getByRole('heading', { name: 'Home' }).waitFor();
});
