import { expect, test } from 'vitest';
import { chooseStream, chooseTrack, withRenewedGrant } from '@/rules/playback';

const streams = (['auto', '360', '720'] as const).map((quality) => ({
  audio: 'sub' as const,
  quality,
  url: `/${quality}.m3u8`,
}));
const tracks = ['de', 'en', 'pt-BR'].map((lang) => ({ lang, label: lang, url: `/${lang}.vtt` }));

test.each([
  ['auto', 'auto'],
  ['1080', '720'],
  ['720', '720'],
  ['480', '360'],
] as const)('wanting %s plays %s, and subbed where there is no dub', (wanted, quality) => {
  expect(chooseStream(streams, 'dub', wanted)).toMatchObject({ audio: 'sub', quality });
});

test.each([
  [null, 'sub', 'en'],
  [null, 'dub', undefined],
  ['off', 'sub', undefined],
  ['de', 'dub', 'de'],
  ['pt', 'sub', 'pt-BR'],
  ['fr', 'sub', 'en'],
] as const)('subtitle choice %s with %s audio shows %s', (wanted, audio, lang) => {
  expect(chooseTrack(tracks, wanted, audio)?.lang).toBe(lang);
});

test('only URLs under the lapsing grant move to the renewed one', () => {
  const renew = (url: string) => withRenewedGrant(url, '/api/media/old/e/a.m3u8', '/api/media/new/e/a.m3u8');
  expect(renew('/api/media/old/e/7.m4s')).toBe('/api/media/new/e/7.m4s');
  expect(renew('/api/media/other/f/7.m4s')).toBe('/api/media/other/f/7.m4s');
});
