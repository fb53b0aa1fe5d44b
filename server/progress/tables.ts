import { belongsTo, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';

export interface ProgressRow {
  userId: string;
  episodeId: string;
  titleId: string;
  positionSec: number;
  completed: Flag;
  updatedAt: number;
  completedAt: number | null;
  resetAt: number | null;
  deviceId: string | null;
  displacedSec: number | null;
  /** Whether the position itself is past the threshold; a rewatch is completed but not at the end. */
  atEnd: Flag;
  /** `updatedAt`, or 0 after "Mark unwatched". Orders Continue Watching. */
  activeAt: number;
  /** The last real playback, which marking is not. Orders the history. */
  playedAt: number | null;
  /** The local day that this episode's XP counts for. */
  xpDate: string | null;
}

declare module '@/server/db/schema' {
  interface Tables {
    progress: ProgressRow;
    /** A local day with a completion, and how many episodes earned their XP on it. */
    watchDays: { userId: string; date: string; firstCompletions: number };
    dismissedTitles: { userId: string; titleId: string; dismissedAt: number };
    /** Viewers who completed the latest episode of a title that was not finished at the time. */
    caughtUpTitles: { userId: string; titleId: string };
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('progress')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('episodeId', 'text', belongsTo('episodes'))
    .addColumn('titleId', 'text', required)
    .addColumn('positionSec', 'integer', required)
    .addColumn('completed', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .addColumn('completedAt', 'bigint')
    .addColumn('resetAt', 'bigint')
    .addColumn('deviceId', 'text')
    .addColumn('displacedSec', 'integer')
    .addColumn('atEnd', 'integer', required)
    .addColumn('activeAt', 'bigint', required)
    .addColumn('playedAt', 'bigint')
    .addColumn('xpDate', 'text')
    // Episode first, so that the key also serves the cascade when an episode is removed.
    .addPrimaryKeyConstraint('oneProgressPerEpisode', ['episodeId', 'userId'])
    .execute();
  await db.schema
    .createIndex('progressByTitle')
    .on('progress')
    .columns(['userId', 'titleId', 'activeAt'])
    .execute();
  await db.schema
    .createTable('watchDays')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('date', 'text', required)
    .addColumn('firstCompletions', 'integer', required)
    .addPrimaryKeyConstraint('oneRowPerWatchDay', ['userId', 'date'])
    .execute();
  await db.schema
    .createTable('dismissedTitles')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('dismissedAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneDismissalPerTitle', ['userId', 'titleId'])
    .execute();
  await db.schema
    .createTable('caughtUpTitles')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addPrimaryKeyConstraint('oneCatchUpPerTitle', ['userId', 'titleId'])
    .execute();
}
