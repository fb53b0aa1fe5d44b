import type { ByteRun } from '@/rules/downloads';

/** A failure that another try cannot mend. Its message is shown as the download's reason. */
export class LastingFailure extends Error {}

export const OUT_OF_SPACE = 'Not enough space';
export const FILE_MISSING = 'The file is missing';

export const COVER_NAME = 'cover.webp';
export const trackName = (index: number): string => `track-${index}.vtt`;

/** Runs of a video that the system fetches while the app is away. They wait beside it, unverified. */
export interface Parcels {
  /** Ends when every run has arrived or failed, or when `signal` aborts. */
  order(episodeId: string, url: string, runs: ByteRun[], signal: AbortSignal): Promise<void>;
  /** A parcel may be shorter than the run that was ordered. */
  list(episodeId: string): ByteRun[];
  /** `run` is counted from the start of the video. */
  read(episodeId: string, parcel: ByteRun, run: ByteRun): Uint8Array<ArrayBuffer>;
  discard(episodeId: string, parcel: ByteRun): void;
}

/** One account's downloaded files. The phone and the web each have their own. */
export interface EpisodeFiles {
  episodeIds(): Promise<string[]>;
  /** How much of the video is there, counted from its start. */
  videoBytes(episodeId: string): Promise<number>;
  /** `bytes` may be overwritten once this has returned. */
  writeVideo(episodeId: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  writeExtra(episodeId: string, name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  hasExtra(episodeId: string, name: string): Promise<boolean>;
  /** Addresses that a player or an image can open with no network. */
  videoUri(episodeId: string): Promise<string>;
  extraUri(episodeId: string, name: string): Promise<string>;
  readExtra(episodeId: string, name: string): Promise<string>;
  remove(episodeId: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Browsers have none. */
  parcels?: Parcels;
}
