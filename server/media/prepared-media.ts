import type { Audio, FixedQuality, Quality } from '@/types/common';

export interface Rung {
  quality: FixedQuality;
  width: number;
  height: number;
}

/** `stem` names the files. It is random, so that a link to the sub does not lead to a dub still held. */
export interface PreparedAudio {
  audio: Audio;
  stem: string;
}

export interface PreparedSubtitle {
  lang: string;
  label: string;
  stem: string;
}

/** A finished, checked folder of HLS files, which no viewer can reach until it is published. */
export interface PreparedMedia {
  folderKey: string;
  durationSec: number;
  /** Largest first. */
  rungs: Rung[];
  audios: PreparedAudio[];
  subtitles: PreparedSubtitle[];
  /** What was left out of the source, for the operator. */
  notes: string[];
}

export const EPISODES_FOLDER = 'episodes';
export const videoStem = (rung: Rung): string => `video-${rung.quality}`;
export const masterName = (audio: PreparedAudio, quality: Quality): string => `${audio.stem}-${quality}.m3u8`;
