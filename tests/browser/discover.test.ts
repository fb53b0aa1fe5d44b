import { beforeAll, expect, test } from 'vitest';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { saveCharacters } from '@/server/characters/save-characters';
import { encodeTrailer, trailerSourceArgs } from '@/server/trailers/trailers';
import { useBrowser } from '@/tests/support/browser';
import { button, field, poster } from '@/tests/support/entry';
import { makePicture } from '@/tests/support/picture';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';
import { makeClip } from '@/tests/support/video';
import { videoTime } from '@/tests/support/watching';

const server = useServer();
const open = useBrowser(server);
const SYNOPSIS = 'Two sisters reopen a ferry.';
let harbour: { id: string; externalId: number };

beforeAll(async () => {
  harbour = await addTitle(server.db, { name: 'Quiet Harbour', genres: ['Comedy'], synopsis: SYNOPSIS });
  await addTitle(server.db, { name: 'Iron Comet', genres: ['Action', 'Drama'] });
  await markCatalogueChanged(server.db);
});

test('Home has genre picks until the library has a title, which then leaves Recommended', async () => {
  const user = await server.signUp();
  const page = await open({ user });
  await page.getByText('Comedy picks').waitFor();
  await button(page, 'All: Recommended').click();
  await expect.poll(() => poster(page, 'Quiet Harbour').count()).toBe(1);
  await user.put(`/library/${harbour.id}`, { status: 'planned' });
  await button(page, 'Back').click();
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await poster(page, 'Quiet Harbour').waitFor({ state: 'hidden' });
  await poster(page, 'Iron Comet').waitFor();
  expect(await page.getByText('Comedy picks').count()).toBe(0);
});

test('staff publish, edit and remove an article, and a viewer reads it and follows its link', async () => {
  const staff = await open({ user: await server.signUpStaff(), path: '/settings' });
  async function attach(buffer: Buffer): Promise<void> {
    const [chooser] = await Promise.all([
      staff.waitForEvent('filechooser'),
      button(staff, /^(Add an|Change the) image$/).click(),
    ]);
    await chooser.setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
    // Not the preview, which the browser drops as soon as it finds that a file is no picture.
    await button(staff, 'Remove the image').waitFor();
  }
  await button(staff, 'Manage news').click();
  await button(staff, 'New article').click();
  await field(staff, 'Article').fill('The ferry sails again in spring.');
  await button(staff, 'Publish').click();
  await staff.getByText('Write a headline.').waitFor();
  await button(staff, 'Back').click();
  await button(staff, 'Keep editing').click();
  await field(staff, 'Headline').fill('A second season');
  await button(staff, 'Link a title').click();
  await button(staff, /^Quiet Harbour/).click();
  await attach(Buffer.from('not a picture'));
  await button(staff, 'Publish').click();
  await staff.getByText('The article is published, but not this image.').waitFor();
  await button(staff, 'Remove the image').click();
  await attach(await makePicture());
  await button(staff, 'Save').click();
  await button(staff, /^A second season/).click();
  await field(staff, 'Headline').fill('Season two is coming');
  await button(staff, 'Save').click();
  await button(staff, /^Season two is coming/).waitFor();

  const user = await server.signUp();
  expect((await user.get('/news')).items).toMatchObject([{ imageUrl: expect.stringContaining('/news/') }]);
  const viewer = await open({ user });
  await button(viewer, /^Season two is coming/).waitFor();
  await button(viewer, 'All: News').click();
  await button(viewer, /^Season two is coming/).click();
  await viewer.getByText('The ferry sails again in spring.').waitFor();
  await button(viewer, /^Quiet Harbour/).click();
  await viewer.getByText(SYNOPSIS).waitFor();

  await button(staff, /^Season two is coming/).click();
  await button(staff, 'Remove the article').click();
  await button(staff, 'Remove').click();
  await button(staff, 'Write the first article').waitFor();
  await viewer.goto('/staff/article');
  await viewer.getByText('Only staff can open this page').waitFor();
});

test('a character is found from Browse, and leads to a title whose row leads back', async () => {
  const positions = new Map([[harbour.externalId, 0]]);
  const cast = [
    { externalId: 1, name: 'Rin O’Hara', description: 'Steers the ferry.', positions },
    { externalId: 2, name: 'Kai Sora' },
  ];
  await server.db.transaction().execute((trx) => saveCharacters(trx, cast, 'replace'));
  const page = await open({ user: await server.signUp(), path: '/browse' });
  await button(page, 'Characters').click();
  await button(page, 'Kai Sora').waitFor();
  await field(page, 'Search characters').fill('ohara rin');
  await button(page, 'Kai Sora').waitFor({ state: 'hidden' });
  await button(page, 'Rin O’Hara, Quiet Harbour').click();
  await page.getByRole('heading', { name: 'Appears in' }).waitFor();
  await button(page, /^Quiet Harbour/).click();
  await page.getByText(SYNOPSIS).waitFor();
  await poster(page, 'Rin O’Hara').click();
  await expect.poll(() => page.getByText('Steers the ferry.').filter({ visible: true }).count()).toBe(1);
});

test('a trailer link opens in the browser, and our own trailer plays in the app', async () => {
  const trailerUrl = `${server.url}/api/health`;
  const title = await addTitle(server.db, { trailerUrl });
  const page = await open({ user: await server.signUp(), path: `/title/${title.id}` });
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Watch the trailer').click(),
  ]);
  await tab.waitForURL(trailerUrl);
  await tab.close();

  await encodeTrailer(server.context, title.id, await trailerSourceArgs(await makeClip(3)));
  await page.reload();
  await button(page, 'Watch the trailer').click();
  await expect.poll(() => videoTime(page)).toBeGreaterThan(0.5);
  await button(page, 'Back').click();
  await page.locator('video').waitFor({ state: 'detached' });
});
