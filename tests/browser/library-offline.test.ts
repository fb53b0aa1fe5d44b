import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { follow } from '@/tests/support/releases';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);

test('library changes made offline show at once, survive a reload, and merge with newer ones', async () => {
  const user = await server.signUp();
  const names = ['Moved', 'Muted', 'Removed', 'Contested'];
  const titles = await Promise.all(names.map((name) => addTitle(server.db, { name })));
  for (const title of titles) await follow(server.context, user, title);
  const page = await open({ user, path: '/library', serviceWorkers: 'allow' });
  const poster = (name: string) => page.getByRole('link', { name, exact: true });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Contested'));
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await page.getByText('You are offline.').last().waitFor();
  async function choose(name: string, option: string) {
    await page.getByRole('button', { name: `Options for ${name}` }).click();
    await page.getByLabel(option, { exact: true }).last().click();
  }
  await choose('Muted', 'Turn alerts off');
  await choose('Moved', 'Plan to watch');
  await choose('Removed', 'Remove from library');
  await choose('Contested', 'Remove from library');
  await poster('Contested').waitFor({ state: 'hidden' });

  await page.reload();
  await poster('Muted').waitFor();
  await expect.poll(() => page.getByRole('button', { name: /^Options for/ }).count()).toBe(1);
  await page.getByRole('radio', { name: 'Plan to watch' }).click();
  await poster('Moved').waitFor();
  expect((await user.get('/library')).items).toHaveLength(4);

  // A minute later, on another device.
  server.advanceClock(60_000);
  await user.put(`/library/${titles[3].id}`, { status: 'planned' });
  await page.context().setOffline(false);
  await poster('Contested').waitFor();
  const library = async () =>
    (await user.get('/library')).items.map(
      (entry: any) => `${entry.title.name} ${entry.status} ${entry.notify}`,
    );
  await expect
    .poll(library)
    .toEqual(['Contested planned true', 'Moved planned true', 'Muted watching false']);
});
