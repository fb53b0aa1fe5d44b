import fc from 'fast-check';
import { expect, it } from 'vitest';
import { plainDescription } from '@/server/characters/description';

it.each([
  ['__Height:__ 185 cm\n**Age:** 27', 'Height: 185 cm\nAge: 27'],
  ['A pilot. ~!He is\nthe traitor.!~ Likes tea.', 'A pilot. Likes tea.'],
  ['A pilot. ~!Never closed', 'A pilot.'],
  ["<p>A pilot.<span class='markdown_spoiler'><span>Dies</span></span></p>", 'A pilot.'],
  ['Sister of [Rin](https://example.com/Rin_(pilot)). img220(https://example.com/a.png)', 'Sister of Rin.'],
  ['An _ace_ &amp; a *cook*<br>of unit_7_b, 2 * 3 * 4', 'An ace & a cook\nof unit_7_b, 2 * 3 * 4'],
  ['Age < 20 and > 12', 'Age < 20 and > 12'],
  ['One\r\n\r\n\r\n~~~Two~~~', 'One\n\nTwo'],
])('reads %j', (marked, plain) => {
  expect(plainDescription(marked)).toBe(plain);
});

it('never shows a spoiler, whatever markup surrounds it', () => {
  const pieces = fc.constantFrom(
    'word',
    ' ',
    '\n',
    '__',
    '*',
    '<i>',
    '</i>',
    '<br>',
    '[a](b)',
    '&amp;',
    '~!x!~',
    '!',
  );
  const markup = fc.array(pieces).map((parts) => parts.join(''));
  fc.assert(
    fc.property(markup, markup, (before, after) => {
      expect(plainDescription(`${before}~!SECRET\nSECRET!~${after}`)).not.toMatch(/SECRET|~/);
    }),
    { seed: 7, numRuns: 200 },
  );
});
