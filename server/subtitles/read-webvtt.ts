import webvtt from 'webvtt-parser';
import { isNearTop, parseCues, readSpans, readTiming, type Cue } from '@/rules/cues';

/** Reads WebVTT as a browser does. A file whose times all have short fractions is read leniently. */
export function readWebVtt(text: string): Cue[] {
  const { cues } = new webvtt.WebVTTParser().parse(text, 'metadata');
  const timingLines = text.split('\n').filter((line) => line.includes('-->'));
  if (cues.length === 0 && timingLines.every(readTiming)) return parseCues(text);
  return cues.map((cue) => ({
    startSec: cue.startTime,
    endSec: cue.endTime,
    top: cue.linePosition !== 'auto' && isNearTop(cue.linePosition, !cue.snapToLines),
    spans: readSpans(cue.text),
  }));
}
