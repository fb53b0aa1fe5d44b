import { readSpans, readTiming, type Cue } from '@/rules/cues';

/** SRT files often borrow ASS overrides, above all `{\an8}`. */
function withoutOverrides(markup: string): string {
  return markup
    .replace(/\{[^{}]*\\p[1-9][^{}]*\}[^]*?(?:\{[^{}]*\\p0[^{}]*\}|$)/g, '')
    .replace(/\{\\([ib])([01])\}/g, (_, tag: string, on: string) => (on === '1' ? `<${tag}>` : `</${tag}>`))
    .replace(/\{\\[^{}]*\}/g, '')
    .replace(/\\N|<br\s*\/?>/g, '\n')
    .replace(/\\h/g, '\u00a0');
}

/** SRT as people save it: cues may lack numbers, or hold blank lines. Throws on a time it cannot read. */
export function readSrt(text: string): Cue[] {
  const blocks: { timing: Omit<Cue, 'spans'>; lines: string[] }[] = [];
  text.split('\n').forEach((line, index) => {
    const timing = readTiming(line);
    const previous = blocks.at(-1)?.lines;
    if (timing) {
      if (previous && /^\s*\d+\s*$/.test(previous.at(-1) ?? '')) previous.pop();
      blocks.push({ timing, lines: [] });
    } else if (/^\s*-?\d+:\d.*-->/.test(line)) {
      throw new Error(`line ${index + 1} has a time that is not like 00:01:02,500`);
    } else {
      previous?.push(line);
    }
  });
  return blocks.map(({ timing, lines }) => {
    const markup = lines.join('\n').trim();
    const top = timing.top || /\{[^{}]*\\an[789]/.test(markup);
    return { ...timing, top, spans: readSpans(withoutOverrides(markup)) };
  });
}
