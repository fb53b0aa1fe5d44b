import { randomBytes } from 'node:crypto';
import type { Audio } from '@/types/common';
import { RefusalError } from '@/types/refusal';
import { languageOf } from './languages';
import type { PreparedAudio } from './prepared-media';
import { tracksOf, type Source, type Track } from './probe';

export interface Sound extends PreparedAudio {
  /** 0 is the video file and 1 the separate dub. */
  input: 0 | 1;
  /** Missing for a silent source. */
  track?: Track;
}

function programmeTracks(source: Source): Track[] {
  const all = tracksOf(source, 'audio');
  const main = all.filter(
    (track) => !track.disposition?.comment && !/comment/i.test(track.tags?.title ?? ''),
  );
  return main.length > 0 ? main : all;
}

const isEnglish = (track: Track): boolean => languageOf(track).split('-')[0] === 'en';
const dubAmong = (tracks: Track[]): Track | undefined => tracks.find(isEnglish) ?? tracks[0];

function soundOf(audio: Audio, input: 0 | 1, track?: Track): Sound {
  return { audio, input, track, stem: `${audio}-${randomBytes(8).toString('hex')}` };
}

/** In a file with several languages, Japanese (or else the first) is the sub and English is the dub. */
export function chooseSounds(source: Source, audio: Audio, dubSource?: Source): Sound[] {
  const tracks = programmeTracks(source);
  if (audio === 'dub') return [soundOf('dub', 0, dubAmong(tracks))];
  const original = tracks.find((track) => languageOf(track) === 'ja') ?? tracks[0];
  const sub = soundOf('sub', 0, original);
  if (dubSource) {
    const dub = dubAmong(programmeTracks(dubSource));
    if (!dub) throw new RefusalError('unsupported_media', 'The dub file has no sound.');
    return [sub, soundOf('dub', 1, dub)];
  }
  const english = tracks.find(isEnglish);
  return english && original && !isEnglish(original) ? [sub, soundOf('dub', 0, english)] : [sub];
}
