import type { ReelRow } from './tables';

export const REELS_FOLDER = 'reels';

/** Holds every reel of the episode, so that they go with it in one step. */
export const episodeReelsKey = (episodeId: string): string => `${REELS_FOLDER}/${episodeId}`;

export interface ReelFiles {
  folder: string;
  video: string;
  poster: string;
}

export function filesOf({ id, episodeId }: Pick<ReelRow, 'id' | 'episodeId'>): ReelFiles {
  const folder = `${episodeReelsKey(episodeId)}/${id}`;
  return { folder, video: `${folder}/clip.mp4`, poster: `${folder}/poster.jpg` };
}
