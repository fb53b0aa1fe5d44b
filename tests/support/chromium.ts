import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { findChromium, findProgram } from '@/scripts/processes.mjs';
import { clientFor, PASSWORD, type TestUser } from './client';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

export function chromiumOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      '--allow-loopback-in-peer-connection',
      // Covers what request routing cannot see, such as a service worker's own requests.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

export const launchChromium = (): Promise<Browser> => chromium.launch(chromiumOptions());

/** Chromium without its own windows, where that is installed. It opens a profile in half the time, but has no devices. */
export const launchHeadlessShell = (): Promise<Browser> =>
  chromium.launch({
    ...chromiumOptions(),
    executablePath: process.env.CHROMIUM ?? findProgram('chromium-headless-shell') ?? findChromium(),
  });

/** What a browser stores once it is signed in as this user, past onboarding. */
export async function signInItems(url: string, user: TestUser) {
  if ((await user.get('/me')).genres.length === 0)
    await user.patch('/me', { genres: ['Action', 'Comedy', 'Drama'] });
  const { user: account, ...tokens } = await clientFor(url).post('/auth/login', {
    email: user.email,
    password: PASSWORD,
  });
  return [
    { name: 'sign-in-tokens', value: JSON.stringify({ userId: user.id, ...tokens }) },
    { name: `account:${user.id}:profile`, value: JSON.stringify(account) },
  ];
}

export interface DeviceOptions extends BrowserContextOptions {
  /** Starts signed in as this user, past onboarding, with a sign-in of its own. */
  user?: TestUser;
  path?: string;
}

/** A browser profile of its own at phone size. `page.faults` collects uncaught errors. */
export async function openDevice(
  browser: Browser,
  url: string,
  { user, path = '/', ...options }: DeviceOptions = {},
): Promise<Page & { faults: string[] }> {
  const localStorage = user ? await signInItems(url, user) : [];
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    timezoneId: 'UTC',
    locale: 'en-GB',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  });
  await context.route(
    (target) => target.protocol.startsWith('http') && !LOOPBACK.includes(target.hostname),
    (route) => route.abort(),
  );
  const page = await context.newPage();
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  await page.goto(path);
  return Object.assign(page, { faults });
}
