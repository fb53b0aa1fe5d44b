import type { Generated } from 'kysely';
import { belongsTo, defaulting, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';

export interface ProgressRow {
  userId: string;
  episodeId: string;
  positionSec: number;
  completed: Flag;
  updatedAt: number;
  completedAt: number | null;
  resetAt: number | null;
  deviceId: string | null;
  displacedSec: number | null;
  /** The last real playback, which marking is not. Orders the history. */
  playedAt: number | null;
  /** The local day that this episode's XP counts for. */
  xpDate: string | null;
}

/** Where a viewer last was in a title, kept beside `progress` so that Home never reads a long history. */
interface TitleBookmarksTable {
  userId: string;
  titleId: string;
  /** A number, not an id, so that the bookmark outlives a removed episode. */
  episodeNumber: number;
  /** Whether the position itself is past the threshold; a rewatch is completed but not at the end. */
  atEnd: Flag;
  /** 0 when no episode is under way. */
  activeAt: number;
  dismissedAt: Generated<number>;
}

declare module '@/server/db/schema' {
  interface Tables {
    progress: ProgressRow;
    /** A local day with a completion, and how many episodes earned their XP on it. */
    watchDays: { userId: string; date: string; firstCompletions: number };
    titleBookmarks: TitleBookmarksTable;
    /** Viewers who completed the latest episode of a title that was not finished at the time. */
    caughtUpTitles: { userId: string; titleId: string };
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('progress')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('episodeId', 'text', belongsTo('episodes'))
    .addColumn('positionSec', 'integer', required)
    .addColumn('completed', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('completedAt', 'bigint')
    .addColumn('resetAt', 'bigint')
    .addColumn('deviceId', 'text')
    .addColumn('displacedSec', 'integer')
    .addColumn('playedAt', 'bigint')
    .addColumn('xpDate', 'text')
    // Episode first, so that the key also serves the cascade when an episode is removed.
    .addPrimaryKeyConstraint('oneProgressPerEpisode', ['episodeId', 'userId'])
    .execute();
  await db.schema.createIndex('progressByUser').on('progress').column('userId').execute();
  await db.schema
    .createTable('watchDays')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('date', 'text', required)
    .addColumn('firstCompletions', 'integer', required)
    .addPrimaryKeyConstraint('oneRowPerWatchDay', ['userId', 'date'])
    .execute();
  await db.schema
    .createTable('titleBookmarks')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('episodeNumber', 'double precision', required)
    .addColumn('atEnd', 'integer', required)
    .addColumn('activeAt', 'bigint', required)
    .addColumn('dismissedAt', 'bigint', defaulting(0))
    .addPrimaryKeyConstraint('oneBookmarkPerTitle', ['userId', 'titleId'])
    .execute();
  await db.schema
    .createTable('caughtUpTitles')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addPrimaryKeyConstraint('oneCatchUpPerTitle', ['userId', 'titleId'])
    .execute();
}
