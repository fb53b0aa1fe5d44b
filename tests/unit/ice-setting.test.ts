import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readConfig } from '@/server/config';

const read = (ICE_SERVERS?: string) => readConfig({ ICE_SERVERS }).ICE_SERVERS;

test('no server is a default, and a list means the same as its JSON', () => {
  expect(read()).toEqual([]);
  const servers = [
    { urls: ['stun:[::1]:3478'] },
    { urls: ['turns:turn.invalid:5349?transport=tcp'], username: 'aki', credential: 'p@ss:word' },
  ];
  expect(read('stun:[::1]:3478, turns:aki:p@ss:word@turn.invalid:5349?transport=tcp,')).toEqual(servers);
  expect(read(JSON.stringify([{ urls: 'stun:[::1]:3478' }, servers[1]]))).toEqual(servers);
});

test('any percent-encoded user and password come back whole', () => {
  const text = fc.string({ minLength: 1, unit: 'grapheme' });
  const property = fc.property(text, text, (username, credential) => {
    const listed = `turn:${encodeURIComponent(username)}:${encodeURIComponent(credential)}@turn.invalid`;
    expect(read(listed)).toEqual([{ urls: ['turn:turn.invalid'], username, credential }]);
  });
  fc.assert(property, { seed: 7, numRuns: 100 });
});

test.each([
  'turn.invalid',
  'turn:turn.invalid',
  'stun://turn.invalid',
  'stun:turn.invalid?transport=udp',
  'turn:aki:hunter2%@turn.invalid',
  'https:aki:hunter2@turn.invalid',
  '[{"credential": hunter2',
  '[{"urls": []}]',
  '{"urls": "stun:turn.invalid"}',
])('%s stops the start, without showing a password', (text) => {
  expect(() => read(text)).toThrow(/^(?!.*hunter2).*ICE_SERVERS/);
});
