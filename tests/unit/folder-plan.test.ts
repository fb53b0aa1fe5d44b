import { expect, it } from 'vitest';
import { planFolder } from '@/server/folder-import/plan-folder';

const TITLES = [
  ['Show'],
  ['Show 2nd Season'],
  ['Mob Psycho 100'],
  ['Frieren: Beyond Journey’s End', 'Sousou no Frieren', '葬送のフリーレン'],
  ['86'],
  ['Twin'],
  ['Twin'],
  ['K-On!'],
  ['K-On!!'],
].map(([name, ...others], index) => ({
  id: `t${index}`,
  externalId: index,
  name,
  altNames: JSON.stringify(others),
}));
const plan = (...names: string[]) =>
  planFolder(
    names.map((name) => `/videos/${name}`),
    TITLES,
  );

it.each([
  ['Show - 03.mkv', 0, 3],
  ['Show S01E03.mp4', 0, 3],
  ['show.s02e03.1080p.WEB.x264.mkv', 1, 3],
  ['Show S2 - 03.mkv', 1, 3],
  ['Show - 1x04 - A Name.avi', 0, 4],
  ['Show - 12.5.mkv', 0, 12.5],
  ['Show - 00.mkv', 0, 0],
  ['Show_Episode_7.mp4', 0, 7],
  ['Show - 03 - Episode 1 Again.mkv', 0, 3],
  ['Show/Season 2/05.mkv', 1, 5],
  ['Show/Episode 05.mkv', 0, 5],
  ['Mob Psycho 100 - 02.mkv', 2, 2],
  ['[Group] Sousou no Frieren - 03v2 (1080p) [1A2B3C4D].mkv', 3, 3],
  ["Frieren - Beyond Journey's End - 28.mkv", 3, 28],
  ['葬送のフリーレン - 01.mp4', 3, 1],
  ['86 - 01.mkv', 4, 1],
  ['Twin [anilist-6]/Twin - 01.mkv', 6, 1],
  ['K-On!! - 01.mkv', 8, 1],
])('matches %s', (name, externalId, number) => {
  expect(plan(name)).toMatchObject({ episodes: [{ title: { externalId }, number }], unmatched: [] });
});

it.each([
  ['Shoe - 01.mkv', 'no title is named "Shoe"'],
  ['Show S03E01.mkv', 'season 3'],
  ['Show S00E01.mkv', 'season 0'],
  ['Show (2019) - 01.mkv', 'no title'],
  ['Twin - 01.mkv', '[anilist-5] or Twin [anilist-6]'],
  ['Mob Psycho 100.mkv', 'no single episode'],
  ['Show - 01-02.mkv', 'no single episode'],
  ['Show S01E01E02.mkv', 'no single episode'],
  ['Show - NCOP.mkv', 'no single episode'],
  ['Show - 01.en.srt', 'no matched video'],
])('reports %s instead of guessing', (name, reason) => {
  expect(plan(name)).toMatchObject({
    episodes: [],
    unmatched: [{ reason: expect.stringContaining(reason) }],
  });
});

it('takes neither of two files for one episode, but takes a dub beside a sub', () => {
  expect(plan('Show - 01.mkv', 'Show S01E01.mp4').episodes).toEqual([]);
  expect(plan('Show - 01.mkv', 'Show - 01 [Dub].mkv').episodes.map(({ audio }) => audio)).toEqual([
    'sub',
    'dub',
  ]);
});

it('gives each video the subtitle files that share its name', () => {
  const suffixes = ['mkv', '5.mkv', 'eng.srt', 'pt-br.ass', 'Spanish.vtt', '5.srt', 'backup.srt', 'nfo'];
  const { episodes, unmatched } = plan(...suffixes.map((suffix) => `Show - 12.${suffix}`));
  expect(episodes.map(({ subtitles }) => subtitles.map(({ lang }) => lang))).toEqual([
    ['en', 'pt-BR', 'es'],
    ['und'],
  ]);
  expect(unmatched).toEqual([{ file: '/videos/Show - 12.backup.srt', reason: '"backup" is not a language' }]);
});
