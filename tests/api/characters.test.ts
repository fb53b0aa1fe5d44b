import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { importTitles } from '@/server/catalogue/import-titles';
import { importCharacters } from '@/server/characters/import-characters';
import { readRecords } from '@/server/imports/read-records';
import type { TestUser } from '../support/client';
import { makePicture } from '../support/picture';
import { addTitle } from '../support/rows';
import { scratchDir } from '../support/scratch';
import { useServer } from '../support/server';

const server = useServer();
const folder = scratchDir();
let user: TestUser;
beforeAll(async () => void (user = await server.signUp()));

function write(name: string, content: string | Buffer): string {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
const importText = async (text: string) =>
  importCharacters(server.context, await readRecords(write('cast', text)), { folder });
const search = async (text: string) => (await user.get(`/characters?q=${encodeURIComponent(text)}`)).items;
const detailOf = async (name: string) => user.get(`/characters/${(await search(name))[0].id}`);
const portraits = (): string[] => readdirSync(server.context.media.pathOf('portraits'));

it('imports a file with its portraits, repeatably, and a running server finds them', async () => {
  await addTitle(server.db, { externalId: 1, name: 'Harbour' });
  write('rin.png', await makePicture());
  const file = write(
    'cast.csv',
    'External ID,name,alt_names,description,imageUrl,titleExternalIds,age\n' +
      '10,Rin O’Hara-Ito,凛|The Ferrywoman,__Job:__ pilot ~!and thief!~,rin.png,1 | 2,19\n11,Rinko,,,,1,\n',
  );
  expect(await search('rin')).toEqual([]);
  expect((await server.admin('import-characters', file)).stdout.split('\n')).toEqual([
    'Characters: 2 added, 0 updated, 0 unchanged.',
    'Unknown columns ignored: age.',
    'Titles not in the catalogue: 1 (2). They link once imported.',
    'Portraits saved: 1.',
    '',
  ]);
  expect((await importCharacters(server.context, await readRecords(file), { folder }))[0]).toContain(
    '0 updated, 2 unchanged',
  );
  expect(portraits()).toHaveLength(1);

  for (const typed of ['ito rin', 'OHARA', 'rin ohara ito', '凛', 'ferrywomen'])
    expect(await search(typed)).toMatchObject([{ externalId: 10, titleName: 'Harbour' }]);
  await addTitle(server.db, { externalId: 2, name: 'Harbour II' });
  const rin = await detailOf('ohara');
  expect(rin).toMatchObject({
    description: 'Job: pilot',
    titles: [{ name: 'Harbour' }, { name: 'Harbour II' }],
  });
  expect((await fetch(server.url + rin.imageUrl)).status).toBe(200);
});

it('keeps what a row leaves blank, replaces its titles, and clears on null', async () => {
  await importText('externalId,name,description,titleExternalIds\n10,Rin Ito,,2');
  expect(await detailOf('rin ito')).toMatchObject({
    description: 'Job: pilot',
    imageUrl: expect.any(String),
    titles: [{ externalId: 2 }],
  });
  await importText(
    '[{"externalId":10,"name":"Rin Ito","description":null,"imageUrl":null,"titleExternalIds":null}]',
  );
  expect(await detailOf('rin ito')).toMatchObject({ description: '', imageUrl: null, titles: [] });
  expect(portraits()).toEqual([]);
});

it.each([
  ['21,,,1', 'Row 3: name is missing.'],
  ['21,Zed,,"1, 2"', 'Use whole numbers, separated by |.'],
  ['21,Zed,gone.png,1', 'Row 3: imageUrl "gone.png"'],
])('imports nothing from a file with the row %s', async (row, cause) => {
  await expect(
    importText(`externalId,name,imageUrl,titleExternalIds\n20,Yuzu,rin.png,1\n${row}`),
  ).rejects.toThrow(cause);
  expect([await search('yuzu'), portraits()]).toEqual([[], []]);
});

it('takes the characters of AniList Media objects, and their portraits only when asked', async () => {
  const picture = await makePicture();
  let requests = 0;
  const host = createServer((_request, response) => {
    requests++;
    response.end(picture);
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void host.close());
  const image = { large: `http://127.0.0.1:${(host.address() as AddressInfo).port}/kai.png` };
  const kai = { id: 30, name: { full: 'Kai Sora', native: 'カイ', alternativeSpoiler: ['The Mole'] }, image };
  const media = [
    {
      id: 3,
      title: { romaji: 'Sky' },
      characters: { edges: [{ node: { id: 31, name: { first: 'Umi' } } }, { node: kai }] },
    },
    { id: 4, title: { romaji: 'Sky II' }, characters: { nodes: [kai, { name: { full: 'No Id' } }] } },
    {
      id: 5,
      title: { romaji: 'Adult' },
      isAdult: true,
      characters: { nodes: [{ id: 32, name: { full: 'Hidden' } }] },
    },
  ];
  const records = await readRecords(write('media.json', JSON.stringify(media)));
  expect((await importTitles(server.context, records, { folder })).notes).toEqual([
    'Characters: 2 added, 0 updated, 0 unchanged. Left out for want of an id or a name: 1.',
    'Portrait links not copied: 1. Add --fetch-images to copy them.',
  ]);
  expect([requests, await search('hidden'), await search('mole')]).toEqual([0, [], []]);

  for (const part of [records, records.slice(1)])
    await importTitles(server.context, part, { folder, fetchImages: true });
  const { imageUrl, titles } = await detailOf('かい');
  expect([requests, imageUrl[0], titles.map((title: any) => title.name)]).toEqual([
    1,
    '/',
    ['Sky', 'Sky II'],
  ]);
  expect((await user.get(`/titles/${titles[0].id}/characters`)).items).toMatchObject([
    { name: 'Umi' },
    { name: 'Kai Sora' },
  ]);
});

it('pages a search, and a title’s cast in the order of the file', async () => {
  const title = await addTitle(server.db);
  const names = Array.from({ length: 50 }, (_, index) => `Extra ${50 - index}`);
  await importText(
    `externalId,name,titleExternalIds\n${names.map((name, index) => `${100 + index},${name},${title.externalId}`).join('\n')}`,
  );
  async function bothPages(path: string): Promise<string[]> {
    const first = await user.get(path);
    const second = await user.get(`${path}&cursor=${first.nextCursor}`);
    return [...first.items, ...second.items].map((character) => character.name);
  }
  expect(await bothPages(`/titles/${title.id}/characters?`)).toEqual(names);
  expect((await bothPages('/characters?q=extra')).sort()).toEqual([...names].sort());
});
