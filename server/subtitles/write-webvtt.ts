import type { Cue, CueSpan } from '@/rules/cues';
import { HOUR_MS, SECOND_MS, toInstant } from '@/rules/time';

function stampOf(seconds: number): string {
  const ms = Math.round(Math.max(0, seconds) * SECOND_MS);
  return String(Math.floor(ms / HOUR_MS)).padStart(2, '0') + toInstant(ms % HOUR_MS).slice(13, 23);
}

function markupOf({ text, italic, bold }: CueSpan): string {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  if (!text.trim()) return escaped;
  const slanted = italic ? `<i>${escaped}</i>` : escaped;
  return bold ? `<b>${slanted}</b>` : slanted;
}

/** Karaoke and colour changes split a line into many runs that look the same here. */
function joinAlike(spans: readonly CueSpan[]): CueSpan[] {
  const joined: CueSpan[] = [];
  for (const span of spans) {
    const last = joined.at(-1);
    if (last?.italic === span.italic && last.bold === span.bold) last.text += span.text;
    else joined.push({ ...span });
  }
  return joined;
}

/** Writes cues in order of their start, leaving out those that would show nothing. */
export function writeWebVtt(cues: readonly Cue[]): string {
  const blocks = [...cues]
    .sort((one, other) => one.startSec - other.startSec)
    .flatMap((cue) => {
      // A blank line would end the cue.
      const lines = joinAlike(cue.spans).map(markupOf).join('').split('\n');
      const text = lines.filter((line) => line.trim()).join('\n');
      const timing = `${stampOf(cue.startSec)} --> ${stampOf(cue.endSec)}${cue.top ? ' line:0' : ''}`;
      return text ? [`${timing}\n${text}`] : [];
    });
  return `${['WEBVTT', ...blocks].join('\n\n')}\n`;
}
