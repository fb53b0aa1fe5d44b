import type { Generated, Selectable } from 'kysely';
import { belongsTo, defaulting, primary, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';
import type { Audio } from '@/types/common';
import type { EpisodeUpload } from '@/types/episodes';

/** A row exists only once the episode is both playable and released. */
interface EpisodesTable {
  id: string;
  titleId: string;
  /** May be 0 or 12.5. */
  number: number;
  name: string | null;
  durationSec: number;
  releasedAt: number;
  hasDub: Generated<Flag>;
}
export type EpisodeRow = Selectable<EpisodesTable>;

/** The files behind one audio of one episode. It exists before the episode's row while it is held. */
export interface EpisodeMediaRow {
  titleId: string;
  number: number;
  audio: Audio;
  name: string | null;
  /** Several rows may share a folder. */
  folderKey: string;
  /** A `PreparedMedia` as JSON. */
  prepared: string;
  /** Null once released. */
  heldUntil: number | null;
}

declare module '@/server/db/schema' {
  interface Tables {
    episodes: EpisodesTable;
    episodeMedia: EpisodeMediaRow;
    episodeUploads: EpisodeUpload & { createdAt: number };
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('episodes')
    .addColumn('id', 'text', primary)
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('number', 'double precision', required)
    .addColumn('name', 'text')
    .addColumn('durationSec', 'integer', required)
    .addColumn('releasedAt', 'bigint', required)
    .addColumn('hasDub', 'integer', defaulting(0))
    .addUniqueConstraint('oneEpisodePerNumber', ['titleId', 'number'])
    .execute();
  await db.schema
    .createTable('episodeMedia')
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('number', 'double precision', required)
    .addColumn('audio', 'text', required)
    .addColumn('name', 'text')
    .addColumn('folderKey', 'text', required)
    .addColumn('prepared', 'text', required)
    .addColumn('heldUntil', 'bigint')
    .addPrimaryKeyConstraint('oneMediaPerAudio', ['titleId', 'number', 'audio'])
    .execute();
  await db.schema.createIndex('episodeMediaByFolder').on('episodeMedia').column('folderKey').execute();
  await db.schema
    .createTable('episodeUploads')
    .addColumn('id', 'text', primary)
    .addColumn('state', 'text', required)
    .addColumn('message', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
}
