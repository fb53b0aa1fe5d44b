import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);

test('a list behind another page draws no more rows, and keeps its place', async () => {
  for (let number = 1000; number < 1300; number++) await addTitle(server.db, { name: `Series ${number}` });
  const page = await open({ user: await server.signUp(), path: '/browse' });
  const drawn = page.locator('[role=link][aria-label^="Series"]');
  const chosen = page.getByRole('link', { name: 'Series 1007' });
  await page.getByRole('link', { name: 'Series 1000' }).waitFor();
  await chosen.evaluate((poster) => poster.scrollIntoView({ block: 'center' }));
  const place = await chosen.boundingBox();

  await chosen.click();
  await page.getByText('No episodes here yet').waitFor();
  expect(await drawn.count()).toBeLessThan(30);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => chosen.boundingBox()).toEqual(place);
});
