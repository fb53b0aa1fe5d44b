import type { Cue } from '@/rules/cues';
import { RefusalError } from '@/types/refusal';
import { decodeSubtitles } from './decode-subtitles';
import { readAss } from './read-ass';
import { readSrt } from './read-srt';
import { readWebVtt } from './read-webvtt';
import { writeWebVtt } from './write-webvtt';

export interface SubtitleSource {
  /** What a refusal calls the file. */
  name: string;
  encoding?: string;
}

/** Typesetters stack one sign on several layers for its outline and glow. */
function withoutRepeats(cues: Cue[]): Cue[] {
  return [...new Map(cues.map((cue) => [JSON.stringify(cue), cue])).values()];
}

function readCues(text: string): Cue[] {
  if (text.startsWith('WEBVTT')) return readWebVtt(text);
  if (/^\[(Script Info|Events)\]/im.test(text)) return withoutRepeats(readAss(text));
  const cues = readSrt(text);
  if (cues.length === 0) throw new Error('it holds no SRT, ASS or WebVTT subtitles');
  return cues;
}

/** Converts SRT, ASS, SSA or WebVTT, told apart by content, to the plain WebVTT that players get. */
export function toWebVtt(bytes: Uint8Array, { name, encoding }: SubtitleSource): string {
  const text = decodeSubtitles(bytes, name, encoding).trimStart();
  try {
    return writeWebVtt(readCues(text));
  } catch (error) {
    throw new RefusalError('invalid', `${name} cannot be read: ${(error as Error).message}.`);
  }
}
