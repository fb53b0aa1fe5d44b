export interface CueSpan {
  /** Line breaks are `\n`. */
  text: string;
  italic: boolean;
  bold: boolean;
}

export interface Cue {
  startSec: number;
  endSec: number;
  top: boolean;
  spans: CueSpan[];
}

const STAMP = String.raw`(?:\d+:)?\d{1,2}:\d{1,2}(?:[.,]\d{1,3})?`;
const TIMING = new RegExp(String.raw`^\s*(${STAMP})\s*-->\s*(${STAMP})(.*)$`);
// Only tags that subtitles use, so that "<sighs>" and "x < y" stay as text.
const TAG = /(<\/?(?:[ibusc]|v|font|lang|ruby|rt)(?:[\s.][^<>]*)?>|<\d[\d:.]+>)/i;
const ENTITIES = new Map(
  Object.entries({
    amp: '&',
    lt: '<',
    gt: '>',
    quot: '"',
    apos: "'",
    nbsp: '\u00a0',
    lrm: '\u200e',
    rlm: '\u200f',
  }),
);
const LAST_CODE_POINT = 0x10ffff;
const TOP_LINES = 5;
const TOP_PERCENT = 40;

function toSeconds(stamp: string): number {
  const parts = stamp.replace(',', '.').split(':');
  return Math.round(parts.reduce((total, part) => total * 60 + Number(part), 0) * 1000) / 1000;
}

/** Reads a `start --> end` line of WebVTT or SRT, forgiving short or missing fractions. */
export function readTiming(line: string): Omit<Cue, 'spans'> | undefined {
  const [, start, end, settings = ''] = TIMING.exec(line) ?? [];
  if (!start || !end) return undefined;
  const [, position, percent] = /\bline:(-?[\d.]+)(%?)/.exec(settings) ?? [];
  const top = position !== undefined && isNearTop(Number(position), percent === '%');
  return { startSec: toSeconds(start), endSec: toSeconds(end), top };
}

/** WebVTT counts lines from the top, or from the bottom when negative. */
export function isNearTop(position: number, isPercent: boolean): boolean {
  return position >= 0 && position < (isPercent ? TOP_PERCENT : TOP_LINES);
}

function decodeEntities(text: string): string {
  return text.replace(/&(?:([a-z]+)|#(\d+|x[\da-f]+));/gi, (whole, name?: string, digits?: string) => {
    if (name) return ENTITIES.get(name) ?? whole;
    const code = Number(`0${digits}`);
    return code > 0 && code <= LAST_CODE_POINT ? String.fromCodePoint(code) : whole;
  });
}

/** Turns a cue's marked-up text into runs of one style. A tag left open ends with the cue. */
export function readSpans(markup: string): CueSpan[] {
  const spans: CueSpan[] = [];
  const style = { italic: false, bold: false };
  markup.split(TAG).forEach((piece, index) => {
    if (index % 2 === 0) {
      if (piece) spans.push({ text: decodeEntities(piece), ...style });
      return;
    }
    const [, closing, name] = /^<(\/?)(\w+)/.exec(piece.toLowerCase()) ?? [];
    if (name === 'i') style.italic = !closing;
    if (name === 'b') style.bold = !closing;
  });
  return spans;
}

/** Reads the WebVTT that the server writes. */
export function parseCues(vtt: string): Cue[] {
  const cues: Cue[] = [];
  for (const block of vtt.replace(/\r\n?/g, '\n').split(/\n{2,}/)) {
    const lines = block.trim().split('\n');
    const timingAt = lines.findIndex((line) => line.includes('-->'));
    const timing = readTiming(lines[timingAt] ?? '');
    const spans = readSpans(lines.slice(timingAt + 1).join('\n'));
    if (timing && spans.length > 0) cues.push({ ...timing, spans });
  }
  return cues;
}

/** Every cue on screen at a moment: a long sign stays while lines of speech come and go. */
export function cuesAt(cues: readonly Cue[], sec: number): Cue[] {
  return cues.filter((cue) => cue.startSec <= sec && sec < cue.endSec);
}
