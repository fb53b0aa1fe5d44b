import { expect, it } from 'vitest';
import { cuesAt, parseCues } from '@/rules/cues';
import { useServer } from '../support/server';
import { tracksAt } from '../support/video';

const server = useServer({ DEMO: '1' });

it('plays a 24-minute demo episode in every quality and both languages, with subtitles', async () => {
  const user = await server.signUp();
  const [title] = (await user.get('/titles?externalId=-1')).items;
  const [episode] = (await user.get(`/titles/${title.id}`)).episodes;
  expect(episode.durationSec).toBe(1440);

  const { streams, subtitleTracks } = await user.get(`/episodes/${episode.id}`);
  expect(streams).toHaveLength(10);
  const dub = streams.find((stream: any) => stream.audio === 'dub' && stream.quality === '1080');
  expect(await tracksAt(new URL(dub.url, server.url).href)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ height: 1080 }),
      expect.objectContaining({ codec_name: 'aac' }),
    ]),
  );

  expect(subtitleTracks.map((track: any) => track.lang)).toEqual(['en', 'es']);
  const cues = parseCues(await (await fetch(new URL(subtitleTracks[0].url, server.url))).text());
  expect(cuesAt(cues, 1382).map((cue) => cue.top)).toEqual([true, false]);
});
