import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { importTitles } from '@/server/catalogue/import-titles';
import { readRecords } from '@/server/imports/read-records';
import type { TestUser } from '@/tests/support/client';
import { addEpisode } from '@/tests/support/rows';
import { REAL_DATA_DIR, realData, scratchDir } from '@/tests/support/scratch';
import { useServer } from '@/tests/support/server';

const server = useServer();
const folder = scratchDir();
let staff: TestUser;
beforeAll(async () => void (staff = await server.signUpStaff()));

function saved(content: string | Buffer, name = 'titles.txt'): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
async function load(content: string | Buffer, options: { encoding?: string; fetchImages?: boolean } = {}) {
  return importTitles(server.context, await readRecords(saved(content), options), { folder, ...options });
}
async function titleOf(externalId: number) {
  const [title] = (await staff.get(`/titles?externalId=${externalId}`)).items;
  return title && staff.get(`/titles/${title.id}`);
}
const picture = () =>
  sharp({ create: { width: 40, height: 60, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();

test('a running server finds what the command imported, and a failure exits non-zero', async () => {
  expect((await staff.get('/titles?q=lantern')).items).toEqual([]);
  const csv =
    'externalId,name,genres,adult,synopsys\n1,Lantern Road,,,\n2,Lantern B,,true,\n3,Lantern C,Hentai,,';
  const { stdout } = await server.admin('import-titles', saved(csv));
  expect(stdout).toMatch(/1 added.*2 adult left out.\nUnknown columns ignored: synopsys/);
  expect((await staff.get('/titles?q=lantern')).items).toMatchObject([{ name: 'Lantern Road' }]);
  expect(await server.admin('import-titles', saved('externalId,name\nx,A'))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Row 2: externalId "x"'),
  });
});

test('reads a sheet as a spreadsheet saves it', async () => {
  await load(
    '\uFEFFMy shows\r\n\r\nExternal ID;NAME;alt_names;Synopsis;episode-count;Has Dub;Airing Day;Airing Time;Status\r\n;;;\r\n' +
      '10; Tide ;潮 | Marée;"<i>Salt</i> &amp; sea.<br><br> Again.";13.0;TRUE;Sat;1:30:00 PM;Airing\r\n',
  );
  expect(await titleOf(10)).toMatchObject({
    name: 'Tide',
    altNames: ['潮', 'Marée'],
    synopsis: 'Salt & sea.\n\nAgain.',
    episodeCount: 13,
    hasDub: true,
    airingDay: 6,
    airingTime: '13:30',
    status: 'airing',
  });
});

test.each([
  ['externalId,name\n21,', 'Row 3: name is missing'],
  ['externalId,name\n21,Hello, world', 'Row 3 has 3 cells'],
  ['externalId,name\n21,"Open', 'Row 3: Quote Not Closed'],
  ['externalId,name\n21,"Open\n22,"Next"', 'Row 3: Invalid Closing Quote'],
  ['externalId,name\n-4,B', 'Row 3: externalId "-4"'],
  ['externalId,name,airingTime\n21,B,30:00', 'Row 3: airingTime "30:00"'],
  ['externalId,name,airingDay\n21,B,0', 'Row 3: airingDay "0"'],
  ['externalId,name,timezone\n21,B,Mars', 'Row 3: timezone "Mars"'],
  ['externalId,name,adult\n21,B,maybe', 'Row 3: adult "maybe"'],
  ['externalId,name,coverUrl\n21,B,gone.png', 'Row 3: coverUrl "gone.png"'],
  ['externalId,name,coverUrl\n21,B,../other.png', 'in or below'],
])('a bad row changes nothing: %j', async (csv, message) => {
  await expect(load(csv.replace('\n', '\n20,Good\n'))).rejects.toThrow(message);
  expect(await titleOf(20)).toBeUndefined();
});

test('a name keeps typed quotes and stays on one line', async () => {
  await load('externalId,name\n25,The "Big"\tWave');
  expect((await titleOf(25)).name).toBe('The "Big" Wave');
});

test('another encoding is refused until it is named', async () => {
  const bytes = Buffer.from('externalId,name\n30,Café', 'latin1');
  await expect(load(bytes)).rejects.toThrow('--encoding');
  await load(bytes, { encoding: 'windows-1252' });
  expect((await titleOf(30)).name).toBe('Café');
});

test('blank keeps, null clears, and staff edits and held dubs survive', async () => {
  await load('externalId,name,synopsis,episodeCount,genres,hasDub\n40,Old,Kept,12,Drama,true');
  const { id } = await titleOf(40);
  await addEpisode(server.db, id, { hasDub: 1 });
  await staff.patch(`/staff/titles/${id}`, { genres: ['Music'] });
  expect(await load('externalId,name,synopsis\n40,Old,')).toMatchObject({ unchanged: 1 });
  await load(
    JSON.stringify([{ externalId: 40, name: 'New', episodeCount: null, genres: ['Horror'], hasDub: false }]),
  );
  expect(await titleOf(40)).toMatchObject({
    id,
    name: 'New',
    synopsis: 'Kept',
    episodeCount: null,
    genres: ['Music'],
    hasDub: true,
  });
});

test('reads AniList objects as an array, lines or a saved page', async () => {
  const media = (id: number) => ({
    id,
    title: { english: null, romaji: 'Shio', native: '潮' },
    status: 'RELEASING',
  });
  await load(JSON.stringify([media(50)]));
  await load([51, 52].map((id) => JSON.stringify(media(id))).join('\r\n'));
  await load(JSON.stringify({ data: { Page: { media: [media(53)] } } }, null, 2));
  for (const id of [50, 51, 52, 53]) {
    expect(await titleOf(id)).toMatchObject({ name: 'Shio', altNames: ['潮'], status: 'airing' });
  }
});

test('a cover file is copied once, and a refused import leaves no copy', async () => {
  saved(await picture(), 'cover.png');
  const csv = 'externalId,name,coverUrl\n60,A,cover.png';
  expect(await load(csv)).toMatchObject({ covers: 1 });
  expect(await load(csv)).toMatchObject({ covers: 0, unchanged: 1 });
  const before = readdirSync(server.context.media.pathOf('covers'));
  await expect(load(`${csv}\n61,B,cover.png\n62,C,gone.png`)).rejects.toThrow('Row 4');
  expect(readdirSync(server.context.media.pathOf('covers'))).toEqual(before);
  expect((await fetch(server.url + (await titleOf(60)).coverUrl)).status).toBe(200);
});

test('links are fetched only when asked, and once; a dead one is reported', async () => {
  const content = await picture();
  const asked: unknown[] = [];
  const host = createServer((request, response) => {
    asked.push(request.url);
    response.writeHead(request.url === '/a.png' ? 200 : 404).end(content);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void host.close());
  await once(host, 'listening');
  const base = `http://127.0.0.1:${(host.address() as AddressInfo).port}`;
  const csv = `externalId,name,coverUrl\n70,A,${base}/a.png\n71,B,${base}/b.png`;

  expect(await load(csv)).toMatchObject({ linksNotFetched: 2 });
  expect([asked, (await titleOf(70)).coverUrl]).toEqual([[], null]);
  expect(await load(csv, { fetchImages: true })).toMatchObject({
    covers: 1,
    failedLinks: [expect.stringMatching(/Row 3.*404/)],
  });
  await load(csv, { fetchImages: true });
  expect(asked.sort()).toEqual(['/a.png', '/b.png', '/b.png']);
  expect((await titleOf(70)).coverUrl).toMatch(/^\/api\/media\//);
});

test.skipIf(!REAL_DATA_DIR)('imports real catalogues', async () => {
  const loadReal = async (name: string) =>
    importTitles(server.context, await readRecords(realData(`catalogue/${name}`)), { folder });
  expect(await loadReal('titles-2026.csv')).toMatchObject({ added: 806, adult: 5 });
  const { added, updated } = await loadReal('anilist-media.jsonl');
  expect(added + updated).toBe(300);
  const synopses = await server.db.selectFrom('titles').select('synopsis').execute();
  expect(synopses.filter(({ synopsis }) => /<\/?(br|i|b)>/.test(synopsis))).toEqual([]);
  expect((await staff.get('/titles?q=sakamato%20days')).items[0].name).toBe('SAKAMOTO DAYS');
});
