import type { Audio, Quality } from '@/types/common';
import type { Stream, SubtitleTrack } from '@/types/episodes';

export const SUBTITLES_OFF = 'off';
export const SKIP_SEC = 10;
/** The usual length of an opening, less a moment to react. */
export const OPENING_SEC = 85;

/** The wanted audio if the episode has it, at the best quality that does not exceed the wanted one. */
export function chooseStream(streams: Stream[], audio: Audio, quality: Quality): Stream | undefined {
  const inAudio = streams.filter((stream) => stream.audio === audio);
  const candidates = inAudio.length > 0 ? inAudio : streams;
  const fitting = candidates
    .filter((stream) => Number(stream.quality) <= Number(quality))
    .sort((a, b) => Number(b.quality) - Number(a.quality));
  return fitting[0] ?? candidates.find((stream) => stream.quality === 'auto') ?? candidates[0];
}

/** Without a usable choice, the original audio gets subtitles and a dub gets none. */
export function chooseTrack(
  tracks: SubtitleTrack[],
  wanted: string | null,
  audio: Audio,
): SubtitleTrack | undefined {
  if (wanted === SUBTITLES_OFF) return undefined;
  const inLanguage = (lang: string): SubtitleTrack | undefined =>
    tracks.find((track) => track.lang === lang) ??
    tracks.find((track) => track.lang.split('-')[0] === lang.split('-')[0]);
  const chosen = wanted === null ? undefined : inLanguage(wanted);
  return chosen ?? (audio === 'dub' ? undefined : (inLanguage('en') ?? tracks[0]));
}

const GRANT = /\/media\/[^/]+\//;

/** Moves a playlist's or segment's URL from the grant that its stream was loaded with to the newest. */
export function withRenewedGrant(url: string, loadedUrl: string, renewedUrl: string): string {
  const lapsing = GRANT.exec(loadedUrl)?.[0];
  const renewed = GRANT.exec(renewedUrl)?.[0];
  return lapsing && renewed ? url.replace(lapsing, renewed) : url;
}

export const AUDIO_NAMES: Record<Audio, string> = { sub: 'Sub', dub: 'Dub' };

export function qualityName(quality: Quality): string {
  return quality === 'auto' ? 'Auto' : `${quality}p`;
}
