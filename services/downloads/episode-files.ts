export class OutOfSpaceError extends Error {
  constructor() {
    super('Not enough space');
  }
}

export const COVER_NAME = 'cover.webp';
export const trackName = (index: number): string => `track-${index}.vtt`;

/** One account's downloaded files. The phone and the web each have their own. */
export interface EpisodeFiles {
  episodeIds(): Promise<string[]>;
  /** How much of the video is there, counted from its start. */
  videoBytes(episodeId: string): Promise<number>;
  writeVideo(episodeId: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  writeExtra(episodeId: string, name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Addresses that a player or an image can open with no network. */
  videoUri(episodeId: string): Promise<string>;
  extraUri(episodeId: string, name: string): Promise<string>;
  readExtra(episodeId: string, name: string): Promise<string>;
  remove(episodeId: string): Promise<void>;
  freeBytes(): Promise<number>;
}
