import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { fixedQualitySchema, type Audio } from '@/types/common';
import type { Download, DownloadRequest } from '@/types/downloads';
import { titleSummarySchema, type EpisodeSummary, type TitleSummary } from '@/types/titles';

export const settingsSchema = z.object({
  quality: fixedQualitySchema.default('720'),
  wifiOnly: z.boolean().default(true),
  keepNextReady: z.boolean().default(false),
});
export type DownloadSettings = z.infer<typeof settingsSchema>;
export const DEFAULT_SETTINGS: DownloadSettings = settingsSchema.parse({});

export interface DownloadsState {
  /** Undefined until the records have been read and checked against the files. */
  downloads?: Download[];
  /** Set when the device's storage would not be read. */
  cannotOpen?: boolean;
  now: number;
  lastCheckAt: number;
  settings: DownloadSettings;
  /** The episode that is open in the player, which nothing may delete by itself. */
  playingId?: string;
}

/** The signed-in account's downloads, as screens show them. */
export const downloadsState = createStore<DownloadsState>(() => ({
  now: 0,
  lastCheckAt: 0,
  settings: DEFAULT_SETTINGS,
}));

export function requestFor(title: TitleSummary, episode: EpisodeSummary, audio: Audio): DownloadRequest {
  // Parsing drops the rest of a title's details, such as its list of episodes.
  return {
    title: titleSummarySchema.parse(title),
    episode,
    audio,
    quality: downloadsState.getState().settings.quality,
  };
}
