import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);

test('a signed-in viewer gets the five tabs, and a banner while offline', async () => {
  const page = await open({ user: await server.signUp() });
  await expect.poll(() => page.getByRole('tab').count()).toBe(5);
  await page.context().setOffline(true);
  await page.getByText('You are offline.').waitFor();
  await page.getByText('This needs a connection').first().waitFor();
  await page.context().setOffline(false);
  await page.getByText('You are offline.').waitFor({ state: 'hidden' });
});
