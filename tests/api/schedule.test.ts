import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS } from '@/rules/time';
import { importTitles } from '@/server/catalogue/import-titles';
import { readRecords } from '@/server/imports/read-records';
import type { PreparedMedia } from '@/server/media/prepared-media';
import { publishEpisodes } from '@/server/media/publish';
import { importSchedule } from '@/server/schedule/import-schedule';
import { follow, publishBare } from '@/tests/support/releases';
import { addTitle } from '@/tests/support/rows';
import { REAL_DATA_DIR, realData, scratchDir } from '@/tests/support/scratch';
import { startTestServer, useServer } from '@/tests/support/server';

const server = useServer();
beforeEach(() => server.setClock('2027-01-04T00:00Z'));

const FRIDAYS = { airingDay: 5, airingTime: '15:00', timezone: 'UTC' };
const audios: PreparedMedia['audios'] = [{ audio: 'sub', stem: 'sub' }];
const media = { folderKey: 'episodes/none', durationSec: 60, rungs: [], audios, subtitles: [], notes: [] };
const importFile = async (file: string) => importSchedule(server.context, await readRecords(file), '.');

async function followedShow(fields = {}) {
  const title = await addTitle(server.db, fields);
  const viewer = await server.signUp();
  await follow(server.context, viewer, title);
  return {
    title,
    viewer,
    importRows(...rows: string[]) {
      const file = join(scratchDir(), 'schedule.csv');
      const lines = rows.map((row) => `${title.externalId},${row}`);
      writeFileSync(file, ['externalId,episode,airsAt,audio,note,timezone', ...lines].join('\n'));
      return importFile(file);
    },
    async week(date: string, zone = 'UTC') {
      const { days } = await viewer.get(`/schedule?week=${date}&timezone=${zone}`);
      return days.flatMap((day: any) => day.items.map((item: any) => ({ date: day.date, ...item })));
    },
    reminders: async () => (await viewer.get('/schedule/upcoming')).items.map((item: any) => item.airsAt),
  };
}

test('a slot of Saturday 25:30 in Tokyo is Sunday there and Saturday in Los Angeles', async () => {
  const { week } = await followedShow({ airingDay: 6, airingTime: '25:30', timezone: 'Asia/Tokyo' });
  const row = { airsAt: '2027-01-09T16:30:00.000Z', state: 'expected', episodes: [] };
  expect(await week('2027-01-06', 'Asia/Tokyo')).toMatchObject([{ ...row, date: '2027-01-10' }]);
  expect(await week('2027-01-06', 'America/Los_Angeles')).toMatchObject([{ ...row, date: '2027-01-09' }]);
});

test('a double premiere is one row, the next week is episode 3, and nothing follows the finale', async () => {
  const { title, viewer, week, importRows, reminders } = await followedShow({ ...FRIDAYS, episodeCount: 3 });
  await importRows('1,2027-01-08T15:00Z', '2,2027-01-08T15:00Z');
  expect(await week('2027-01-08')).toMatchObject([
    { episodes: [1, 2], state: 'scheduled', milestone: 'premiere' },
  ]);
  expect(await week('2027-01-15')).toMatchObject([{ episodes: [3], state: 'expected', milestone: 'finale' }]);
  expect(await week('2027-01-22')).toEqual([]);
  server.setClock('2027-01-16T00:00Z');
  await publishBare(server.context, title.id, [1, 2]);
  expect((await viewer.get('/alerts')).items).toMatchObject([{ episodes: [1, 2] }]);
  expect(await reminders()).toEqual([]);
});

test('a title on hiatus has no expected rows', async () => {
  const { week } = await followedShow({ ...FRIDAYS, status: 'hiatus' });
  expect(await week('2027-01-08')).toEqual([]);
});

test('a delay keeps its old date and moves the reminder; a correction does not', async () => {
  const { week, importRows, reminders } = await followedShow(FRIDAYS);
  await importRows('7,2027-02-05T14:00Z');
  expect(await importRows('7,2027-02-05T15:00Z')).toContain('1 moved (0 delayed)');
  expect(await importRows('7,2027-02-12T15:00Z,sub,Golf')).toContain('1 moved (1 delayed)');
  const movedTo = '2027-02-12T15:00:00.000Z';
  expect(await week('2027-02-05')).toMatchObject([
    { state: 'delayed', episodes: [7], movedTo, note: 'Golf' },
  ]);
  expect(await reminders()).toEqual([movedTo]);
  await importRows('7,2027-02-05T15:00Z');
  expect(await week('2027-02-05')).toMatchObject([{ state: 'scheduled', note: 'Golf' }]);
});

test('a dub viewer has both releases, and a sub viewer is reminded of the sub only', async () => {
  const { viewer, week, importRows, reminders } = await followedShow();
  await importRows('12.5,2027-01-09T15:00Z', '12.5,2027-01-23T15:00Z,Dub');
  expect(await reminders()).toHaveLength(1);
  await viewer.patch('/me', { audio: 'dub' });
  expect(await reminders()).toHaveLength(2);
  expect(await week('2027-01-09')).toMatchObject([{ audio: 'sub', episodes: [12.5] }]);
  expect(await week('2027-01-23')).toMatchObject([{ audio: 'dub', episodes: [12.5] }]);
});

test('due at 15:00 and playable at 17:00 is one alert, at 17:00', async () => {
  const { title, viewer, week, importRows } = await followedShow();
  await importRows('0,2027-01-08T15:00Z');
  server.setClock('2027-01-08T17:00Z');
  expect(await week('2027-01-08')).toMatchObject([{ state: 'aired', episodeId: null }]);
  expect((await viewer.get('/alerts')).items).toEqual([]);
  await publishBare(server.context, title.id, [0]);
  expect(await importRows('0,2027-01-08T15:00Z')).toContain('1 unchanged');
  expect(await week('2027-01-08')).toMatchObject([{ state: 'released', behind: 1 }]);
  expect((await viewer.get('/alerts')).items).toMatchObject([
    { episodes: [0], createdAt: expect.stringContaining('T17:0') },
  ]);
});

test('a row of several episodes offers the first that the viewer has not completed', async () => {
  const { title, viewer, week } = await followedShow();
  await publishBare(server.context, title.id, [1, 2]);
  const [first, second] = (await viewer.get(`/titles/${title.id}`)).episodes;
  const complete = ({ id }: { id: string }) =>
    viewer.put(`/progress/${id}`, { positionSec: 1440, updatedAt: '2027-01-04T00:00:00Z' });
  expect(await week('2027-01-04')).toMatchObject([{ episodes: [1, 2], episodeId: first.id }]);
  await complete(first);
  expect(await week('2027-01-04')).toMatchObject([{ episodeId: second.id }]);
  await complete(second);
  expect(await week('2027-01-04')).toMatchObject([{ episodeId: first.id }]);
});

test('media added early is listed, waits through a delay, and then goes live by itself', async () => {
  const { title, viewer, week, importRows } = await followedShow(FRIDAYS);
  await importRows('1,2027-01-08T15:00Z');
  await publishEpisodes(server.context, title.id, [
    { number: 1, media },
    { number: 2, media, releaseAt: Date.parse('2027-01-15T15:00Z') },
  ]);
  expect(await week('2027-01-15')).toMatchObject([{ episodes: [2], state: 'scheduled' }]);
  await importRows('1,2027-01-09T15:00Z');
  server.setClock('2027-01-09T15:00Z');
  const states = async () => (await week('2027-01-08')).map((item: any) => item.state);
  await expect.poll(states, { timeout: 20_000 }).toEqual(['delayed', 'released']);
  expect((await viewer.get('/alerts')).items).toMatchObject([{ episodes: [1] }]);
});

test('media that fell due while the server was down goes live at the next start', async () => {
  const first = await startTestServer();
  const [title, viewer] = [await addTitle(first.db), await first.signUp()];
  await follow(first.context, viewer, title);
  await publishEpisodes(first.context, title.id, [{ number: 1, media, releaseAt: Date.now() + HOUR_MS }]);
  await first.close();
  const second = await startTestServer(first.settings);
  second.advanceClock(2 * HOUR_MS);
  await expect
    .poll(() => second.db.selectFrom('alerts').select('userId').execute())
    .toEqual([{ userId: viewer.id }]);
  await second.close();
});

test.each([
  ['2027-01-08 15:00', 'Add an offset'],
  ['03/04/2027 15:00Z', '2027-04-03 or 2027-03-04'],
  ['17/01/27 15:00Z', 'real date'],
  ['2027-01-08 15:00 AM UTC', 'real date'],
  ['2027-02-30T15:00Z', 'real date'],
  ['2027-11-07 01:30,,,America/New_York', 'clocks change'],
  ['2027-03-14 02:30,,,America/New_York', 'clocks change'],
  ['2027-01-08 15:00,,,Mars/Olympus', 'time zone'],
])('%s is refused by row, and nothing is imported', async (cells, advice) => {
  const { week, importRows } = await followedShow();
  await expect(importRows('1,2027-01-08T15:00Z', `2,${cells}`)).rejects.toThrow(
    new RegExp(`Row 3.*${advice}`),
  );
  expect(await week('2027-01-08')).toEqual([]);
});

test('a time is read by its offset or by the row’s zone', async () => {
  const { week, importRows } = await followedShow();
  await importRows(
    '1,2027-01-08 24:30,,,Asia/Tokyo',
    '2,2027-01-08T12:30:00-03:00',
    '３,2027/1/9 0:30,ＳＵＢ,,Asia/Tokyo',
  );
  expect(await week('2027-01-08', 'America/Argentina/Buenos_Aires')).toMatchObject([
    { date: '2027-01-08', episodes: [1, 2, 3], airsAt: '2027-01-08T15:30:00.000Z' },
  ]);
});

test.each([
  '17/01/2027 18:30Z',
  '1/17/2027 6:30:00 PM UTC',
  '17.01.2027 18:30Z',
  '17-Jan-2027 18:30Z',
  '"January 17, 2027, 6:30 pm UTC"',
  '1/18/2027 12:30 AM +06:00',
])('%s can mean one time only, and is read', async (cell) => {
  const { week, importRows } = await followedShow();
  await importRows(`1,${cell}`);
  expect(await week('2027-01-17')).toMatchObject([{ airsAt: '2027-01-17T18:30:00.000Z' }]);
});

test('only staff put a release on a break, which stops the slot and survives an import', async () => {
  const { title, viewer, week, importRows, reminders } = await followedShow(FRIDAYS);
  await importRows('4,2027-01-08T15:00Z');
  const [path, edit] = [`/staff/titles/${title.id}/releases`, { episode: 4, standing: 'postponed' }];
  expect((await viewer.call('PUT', path, edit)).status).toBe(403);
  await (await server.signUpStaff()).put(path, edit);
  expect(await importRows('4,2027-01-09T15:00Z')).toContain('Left as staff set them: 1');
  expect(await week('2027-01-08')).toMatchObject([{ date: '2027-01-08', state: 'delayed', movedTo: null }]);
  expect(await week('2027-01-15')).toEqual([]);
  expect(await reminders()).toEqual([]);
});

test('a slot that staff set survives an import, which still updates the rest', async () => {
  const { title, week } = await followedShow(FRIDAYS);
  const slot = { airingDay: 6, airingTime: '29:59', timezone: 'Asia/Tokyo' };
  await (await server.signUpStaff()).patch(`/staff/titles/${title.id}`, slot);
  const values = { externalId: title.externalId, name: 'Renamed', ...FRIDAYS };
  await importTitles(server.context, [{ place: 'Row 1', values }], { folder: '.' });
  expect(await week('2027-01-08')).toMatchObject([
    { titleName: 'Renamed', airsAt: '2027-01-09T20:59:00.000Z' },
  ]);
});

test('weekly at 15:00Z is 10:00 in New York on 7 March and 11:00 on 14 March', async () => {
  const { week } = await followedShow({ ...FRIDAYS, airingDay: 7 });
  const timeZone = 'America/New_York';
  const rows = [...(await week('2027-03-07', timeZone)), ...(await week('2027-03-14', timeZone))];
  const localTime = (instant: string) => format(new TZDate(instant, timeZone), 'HH:mm');
  expect(rows.map((row) => `${row.date} ${localTime(row.airsAt)}`)).toEqual([
    '2027-03-07 10:00',
    '2027-03-14 11:00',
  ]);
});

test('a whole season that drops at once is one row, and a cancelled release has no reminder', async () => {
  const { title, week, importRows, reminders } = await followedShow({ episodeCount: 3 });
  await importRows(...[1, 2, 3].map((episode) => `${episode},2027-01-08T15:00Z`));
  expect(await week('2027-01-08')).toMatchObject([{ episodes: [1, 2, 3], milestone: 'season' }]);
  const staff = await server.signUpStaff();
  for (const episode of [1, 2, 3])
    await staff.put(`/staff/titles/${title.id}/releases`, { episode, standing: 'cancelled' });
  expect(await week('2027-01-08')).toMatchObject([{ episodes: [1, 2, 3], state: 'cancelled' }]);
  expect(await reminders()).toEqual([]);
});

test('a calendar event keeps its UID through a delay, until the link is revoked', async () => {
  const { viewer, importRows } = await followedShow({ name: 'Tea; Cake, 茶' });
  const { path } = await viewer.post('/schedule/calendar');
  async function events() {
    const calendar = new ICAL.Component(ICAL.parse(await (await fetch(server.url + path)).text()));
    return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
  }
  await importRows('7,2027-02-05T15:00Z');
  const [before] = await events();
  await importRows('7,2027-02-12T15:00Z');
  expect(
    (await events()).map((event) => [event.uid, event.sequence, event.summary, `${event.startDate}`]),
  ).toEqual([[before.uid, 1, 'Tea; Cake, 茶: Ep 7 · Sub', '2027-02-12T15:00:00Z']]);
  await viewer.delete('/schedule/calendar');
  expect((await fetch(server.url + path)).status).toBe(404);
});

test.skipIf(!REAL_DATA_DIR)(
  'three saved schedules leave each release once, at its latest time',
  async () => {
    const expected = new Map<string, number>();
    for (const day of ['2026-07-18', '2026-07-25', '2026-08-01']) {
      server.setClock(day);
      const file = realData(`schedule/anilist-${day}.json`);
      await importFile(file);
      for (const { values } of await readRecords(file)) {
        const { id, isAdult, genres, airingSchedule } = values as any;
        if (isAdult || genres?.includes('Hentai') || !airingSchedule?.nodes?.length) continue;
        for (const [key, at] of expected)
          if (key.startsWith(`${id} `) && at > Date.parse(day)) expected.delete(key);
        for (const node of airingSchedule.nodes) expected.set(`${id} ${node.episode}`, node.airingAt * 1000);
      }
    }
    const rows = await server.db
      .selectFrom('releases')
      .innerJoin('titles', 'titles.id', 'releases.titleId')
      .select(['externalId', 'episode', 'airsAt'])
      .where('externalId', '<', 9_000_000)
      .execute();
    expect(rows).toHaveLength(expected.size);
    expect(new Map(rows.map((row) => [`${row.externalId} ${row.episode}`, row.airsAt]))).toEqual(expected);
  },
  120_000,
);
