import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RefusalError } from '@/types/refusal';
import { videoStem, type PreparedSubtitle, type Rung } from './prepared-media';

export interface Measure {
  durationSec: number;
  peakBitsPerSec: number;
}

/** Reads what ffmpeg really wrote: it can stop short and still report success. */
export async function measureRendition(folder: string, stem: string): Promise<Measure> {
  const playlist = await readFile(join(folder, `${stem}.m3u8`), 'utf8').catch(() => '');
  const segments = [...playlist.matchAll(/#EXTINF:([\d.]+),\s+#EXT-X-BYTERANGE:(\d+)/g)].map((match) => ({
    seconds: Number(match[1]),
    bits: Number(match[2]) * 8,
  }));
  if (segments.length === 0 || !playlist.includes('#EXT-X-ENDLIST')) {
    throw new RefusalError('unsupported_media', 'A track of the file holds nothing playable.');
  }
  return {
    durationSec: segments.reduce((sum, { seconds }) => sum + seconds, 0),
    peakBitsPerSec: Math.ceil(Math.max(...segments.map(({ bits, seconds }) => bits / Math.max(1, seconds)))),
  };
}

export function masterPlaylist(
  rungs: (Rung & Measure)[],
  sound: (Measure & { stem: string }) | undefined,
  subtitles: PreparedSubtitle[],
): string {
  const groups = `${sound ? ',AUDIO="sound"' : ''}${subtitles.length > 0 ? ',SUBTITLES="text"' : ''}`;
  const lines = ['#EXTM3U', '#EXT-X-VERSION:7', '#EXT-X-INDEPENDENT-SEGMENTS'];
  if (sound) {
    lines.push(
      `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="Main",DEFAULT=YES,AUTOSELECT=YES,URI="${sound.stem}.m3u8"`,
    );
  }
  // The app draws cues itself; these are for the system's picture-in-picture, so none is on by default.
  for (const { lang, label, stem } of subtitles) {
    const name = label.replace(/["\r\n]/g, ' ');
    lines.push(
      `#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",NAME="${name}",LANGUAGE="${lang}",DEFAULT=NO,AUTOSELECT=NO,URI="${stem}.m3u8"`,
    );
  }
  for (const rung of rungs) {
    const bandwidth = rung.peakBitsPerSec + (sound?.peakBitsPerSec ?? 0);
    lines.push(`#EXT-X-STREAM-INF:BANDWIDTH=${bandwidth},RESOLUTION=${rung.width}x${rung.height}${groups}`);
    lines.push(`${videoStem(rung)}.m3u8`);
  }
  return `${lines.join('\n')}\n`;
}

export function subtitlePlaylist(stem: string, durationSec: number): string {
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:3',
    `#EXT-X-TARGETDURATION:${durationSec}`,
    '#EXT-X-PLAYLIST-TYPE:VOD',
    `#EXTINF:${durationSec},`,
    `${stem}.vtt`,
    '#EXT-X-ENDLIST\n',
  ].join('\n');
}
