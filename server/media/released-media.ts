import type { Db } from '@/server/db/schema';
import type { Audio } from '@/types/common';
import type { PreparedMedia, PreparedSubtitle } from './prepared-media';

export interface ReleasedMedia extends PreparedMedia {
  audio: Audio;
}

/** The files behind each released audio of an episode, the sub first. */
export async function loadReleasedMedia(db: Db, episodeId: string): Promise<ReleasedMedia[]> {
  const rows = await db
    .selectFrom('episodes')
    .innerJoin('episodeMedia as media', (join) =>
      join.onRef('media.titleId', '=', 'episodes.titleId').onRef('media.number', '=', 'episodes.number'),
    )
    .select(['media.audio', 'media.prepared'])
    .where('episodes.id', '=', episodeId)
    .where('media.heldUntil', 'is', null)
    .orderBy('media.audio', 'desc')
    .execute();
  return rows.map(({ audio, prepared }) => ({ ...(JSON.parse(prepared) as PreparedMedia), audio }));
}

type SubtitleFile = Omit<PreparedSubtitle, 'stem'> & { key: string };

/** Each track once. The sub comes first, so its file wins where both audios carry the same track. */
export function subtitleFilesOf(released: ReleasedMedia[]): SubtitleFile[] {
  const byLabel = new Map<string, SubtitleFile>();
  for (const { folderKey, subtitles } of released) {
    for (const { lang, label, stem } of subtitles) {
      if (!byLabel.has(label)) byLabel.set(label, { lang, label, key: `${folderKey}/${stem}.vtt` });
    }
  }
  return [...byLabel.values()];
}
