import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { cuesAt, parseCues, type Cue } from '@/rules/cues';
import { toWebVtt } from '@/server/subtitles/to-webvtt';
import { REAL_DATA_DIR, realData } from '../support/scratch';

const convert = (content: string | Buffer, encoding?: string): Cue[] =>
  parseCues(toWebVtt(Buffer.from(content), { name: 'show.srt', encoding }));
const textOf = (cue: Cue): string => cue.spans.map((span) => span.text).join('');
const srt = (text: string): string => `1\n00:00:01,000 --> 00:00:02,000\n${text}\n`;
const ass = (...events: string[]): string =>
  ['[Script Info]', '[Events]', 'Format: Layer, Start, End, Style, Text', ...events].join('\n');
const assLine = (text: string): string => ass(`Dialogue: 0,0:00:01.00,0:00:02.00,Default,${text}`);

describe.each([
  ['ASS', assLine],
  ['SRT', srt],
])('overrides in %s', (_, fileOf) => {
  it('puts two lines at the top, without braces', () => {
    const cues = convert(fileOf(String.raw`{\an8}Hi,\Nyou`));
    expect(cues.map((cue) => [cue.top, textOf(cue)])).toEqual([[true, 'Hi,\nyou']]);
  });

  it('shows nothing for a drawing', () => {
    expect(convert(fileOf(String.raw`{\p1}m 0 0 l 9 9{\p0}`))).toEqual([]);
    expect(convert(fileOf(String.raw`{\p1}m 0 0{\c&HFF&}l 9 9{\p0}Hi`)).map(textOf)).toEqual(['Hi']);
  });

  it('keeps italics and bold', () => {
    expect(convert(fileOf(String.raw`{\i1}so{\i0}{\b1} loud`))[0].spans).toEqual([
      { text: 'so', italic: true, bold: false },
      { text: ' loud', italic: false, bold: true },
    ]);
  });

  it('keeps text that looks like markup, and text after a blank line', () => {
    const cues = convert(fileOf(String.raw`<sighs> A & B --> C\N\Nagain`));
    expect(cues.map(textOf)).toEqual(['<sighs> A & B --> C\nagain']);
  });
});

it('shows a sign and a line that overlap, a layered sign once, and no comment', () => {
  const cues = convert(
    ass(
      'Dialogue: 0,0:16:11.00,0:16:29.00,Default,Sign',
      'Dialogue: 1,0:16:11.00,0:16:29.00,Default,Sign',
      'Comment: 0,0:16:11.00,0:16:29.00,Default,Check this',
      'Dialogue: 0,0:16:12.00,0:16:14.00,Default,Line{editor note}',
    ),
  );
  expect(cuesAt(cues, 973).map(textOf)).toEqual(['Sign', 'Line']);
  expect(cuesAt(cues, 974).map(textOf)).toEqual(['Sign']);
});

describe('bad input', () => {
  it('names the encoding option for a file that is not UTF-8, and reads it when told', () => {
    const western = Buffer.from(srt('Caf\xe9\x85'), 'latin1');
    expect(() => convert(western)).toThrow(/show\.srt.*--encoding/);
    expect(convert(western, 'windows-1252').map(textOf)).toEqual(['Café…']);
    expect(() => convert(Buffer.from(srt('Hi'), 'utf16le'))).toThrow('--encoding');
    expect(() => convert(western, 'martian')).toThrow('not a known encoding');
  });

  it('refuses other files, and names the line of a broken time', () => {
    expect(() => convert('A shopping list')).toThrow('no SRT, ASS or WebVTT');
    expect(() => convert(`${srt('Hi')}\n2\n00:00:xx --> 00:00:04,000\nLost`)).toThrow('line 6');
  });
});

describe.skipIf(!REAL_DATA_DIR)('real files', () => {
  const read = (path: string): Buffer => readFileSync(realData(`subtitles/${path}`));

  it.each(['in.srt', 'in.ssa', 'in.vtt', 'in-non-utf8.srt', 'in-non-utf8.vtt'])(
    'reads example-%s',
    (name) => {
      const cues = convert(read(`astisub/example-${name}`));
      expect(cues).toHaveLength(6);
      expect([cues[1].startSec, textOf(cues[1])]).toEqual([124.08, 'MAN:\nHow did we end up here?']);
    },
  );

  it.each(['astisub', 'sintel'])('loses no cue of %s, and leaves no markup', (folder) => {
    for (const name of readdirSync(realData(`subtitles/${folder}`))) {
      const bytes = read(`${folder}/${name}`);
      const written = bytes
        .toString('latin1')
        .replaceAll('\0', '')
        .match(/-->|Dialogue:/g);
      const texts = convert(bytes).map(textOf);
      expect(texts, name).toHaveLength(written!.length);
      expect(texts.join('\n'), name).not.toMatch(/<\/?\w+|[{}\r\ufffd]|&\w+;/);
    }
  });

  it('shows no attached image as text', () => {
    expect(convert(read('pysubs2/subtitle_with_attached_images_aegisub.ass'))).toEqual([]);
  });

  it('agrees with the web platform tests', () => {
    const expected: Record<string, any> = JSON.parse(read('wpt-file-parsing/expected.json').toString());
    for (const [name, { cueCount, cues: facts }] of Object.entries(expected)) {
      const cues = convert(read(`wpt-file-parsing/${name}`));
      if (cueCount !== null) expect.soft(cues.length, name).toBe(cueCount);
      const found = cues.map((cue) => ({ text: textOf(cue), startTime: cue.startSec, endTime: cue.endSec }));
      // Cue ids are not kept.
      for (const fact of Object.values<any>(facts)) {
        delete fact.id;
        expect.soft(found, name).toContainEqual(expect.objectContaining(fact));
      }
    }
  });
});
