import { stat } from 'node:fs/promises';
import { RefusalError } from '@/types/refusal';
import { inputArgs, runTool } from './ffmpeg';

/** One track, in ffprobe's own words. */
export interface Track {
  index: number;
  codec_type: string;
  codec_name?: string;
  profile?: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  avg_frame_rate?: string;
  channels?: number;
  duration?: string;
  disposition?: Record<string, number>;
  tags?: Record<string, string>;
  side_data_list?: { rotation?: number }[];
}

export interface Source {
  file: string;
  tracks: Track[];
  /** Missing in recordings that were written as a stream. */
  durationSec?: number;
}

export interface Size {
  width: number;
  height: number;
}

export async function probe(file: string): Promise<Source> {
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new RefusalError('not_found', `There is no file at ${file}.`);
  const report = await runTool('ffprobe', [
    '-show_streams',
    '-show_format',
    '-of',
    'json',
    ...inputArgs(file),
  ]);
  const { streams = [], format } = JSON.parse(report) as {
    streams?: Track[];
    format?: { duration?: string };
  };
  return { file, tracks: streams, durationSec: Number(format?.duration) || undefined };
}

export function tracksOf(source: Source, type: 'video' | 'audio' | 'subtitle'): Track[] {
  return source.tracks.filter((track) => track.codec_type === type && !track.disposition?.attached_pic);
}

/** Reads `16:9` or `24000/1001`; undefined for ffprobe's ways of saying "unknown". */
export function ratioOf(text = ''): number | undefined {
  const [above = 0, below = 0] = text.split(/[:/]/).map(Number);
  return above > 0 && below > 0 ? above / below : undefined;
}

/** The picture as it is shown, after wide pixels and rotation. */
export function shownSize({ width = 0, height = 0, ...track }: Track): Size {
  const shownWidth = width * (ratioOf(track.sample_aspect_ratio) ?? 1);
  const isOnItsSide = track.side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isOnItsSide ? { width: height, height: shownWidth } : { width: shownWidth, height };
}

/** The track's own length where the file states one, since subtitles or sound may outlast the picture. */
export function statedDuration(source: Source, track: Track): number | undefined {
  const tag = Object.entries(track.tags ?? {}).find(([name]) => /^DURATION(-|$)/.test(name))?.[1];
  const tagged = tag?.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  // The shortest is believed: trimming a file leaves its old tags behind.
  const lengths = [track.duration, tagged, source.durationSec].map(Number).filter((seconds) => seconds > 0);
  return lengths.length > 0 ? Math.min(...lengths) : undefined;
}
