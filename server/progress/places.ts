import { blankProgress } from '@/rules/progress';
import { toInstant } from '@/rules/time';
import { perContext, type ServerContext } from '@/server/context';
import { precompiled } from '@/server/db/portable';
import { toFlag, type Db } from '@/server/db/schema';
import type { Progress } from '@/types/progress';
import type { ProgressRow } from './tables';

/** One viewer's progress in one episode, with what only the server keeps. */
export interface Place extends Pick<ProgressRow, 'userId' | 'playedAt' | 'xpDate'> {
  episodeNumber: number;
  progress: Progress;
}

const CHANGING_COLUMNS = [
  'positionSec',
  'completed',
  'updatedAt',
  'completedAt',
  'resetAt',
  'deviceId',
  'displacedSec',
  'playedAt',
  'xpDate',
] as const;

const selectPlaces = (db: Db, userId: string) =>
  db
    .selectFrom('episodes')
    .leftJoin('progress', (join) =>
      join.onRef('progress.episodeId', '=', 'episodes.id').on('progress.userId', '=', userId),
    )
    .select(['episodes.id', 'episodes.titleId', 'number', 'durationSec'])
    .select(['positionSec', 'completed', 'updatedAt', 'completedAt', 'resetAt'])
    .select(['deviceId', 'displacedSec', 'playedAt', 'xpDate']);

type PlaceRow = Awaited<ReturnType<ReturnType<typeof selectPlaces>['executeTakeFirstOrThrow']>>;

function toPlace(userId: string, row: PlaceRow): Place {
  const progress = blankProgress(row);
  if (row.updatedAt !== null) {
    // The episode's media may have been replaced by a shorter cut.
    progress.positionSec = Math.min(row.positionSec ?? 0, row.durationSec);
    progress.completed = row.completed === 1;
    progress.updatedAt = toInstant(row.updatedAt);
    progress.completedAt = row.completedAt === null ? null : toInstant(row.completedAt);
    progress.resetAt = row.resetAt === null ? null : toInstant(row.resetAt);
    progress.deviceId = row.deviceId;
    progress.displacedSec = row.displacedSec;
  }
  return { userId, episodeNumber: row.number, progress, playedAt: row.playedAt, xpDate: row.xpDate };
}

function toProgressRow({ userId, progress, playedAt, xpDate }: Place): ProgressRow {
  return {
    userId,
    episodeId: progress.episodeId,
    positionSec: progress.positionSec,
    completed: toFlag(progress.completed),
    updatedAt: Date.parse(progress.updatedAt),
    completedAt: progress.completedAt === null ? null : Date.parse(progress.completedAt),
    resetAt: progress.resetAt === null ? null : Date.parse(progress.resetAt),
    deviceId: progress.deviceId,
    displacedSec: progress.displacedSec,
    playedAt,
    xpDate,
  };
}

const ALL_COLUMNS = ['userId', 'episodeId', ...CHANGING_COLUMNS] as const;

const hotQueries = perContext(({ db }) => ({
  load: precompiled(selectPlaces(db, '').where('episodes.id', '=', '')),
  store: precompiled(
    db
      .insertInto('progress')
      .values(Object.fromEntries(ALL_COLUMNS.map((column) => [column, ''])) as unknown as ProgressRow)
      .onConflict((conflict) =>
        conflict
          .columns(['episodeId', 'userId'])
          .doUpdateSet((eb) =>
            Object.fromEntries(CHANGING_COLUMNS.map((column) => [column, eb.ref(`excluded.${column}`)])),
          ),
      ),
  ),
}));

/** Undefined when there is no such episode. */
export async function loadPlace(
  context: ServerContext,
  db: Db,
  userId: string,
  episodeId: string,
): Promise<Place | undefined> {
  const [row] = await hotQueries(context).load(db, userId, episodeId);
  return row && toPlace(userId, row);
}

/** Every episode of a title in order, played or not. */
export async function loadTitlePlaces(db: Db, userId: string, titleId: string): Promise<Place[]> {
  const rows = await selectPlaces(db, userId)
    .where('episodes.titleId', '=', titleId)
    .orderBy('number')
    .execute();
  return rows.map((row) => toPlace(userId, row));
}

export async function storePlace(context: ServerContext, db: Db, place: Place): Promise<void> {
  const row = toProgressRow(place);
  await hotQueries(context).store(db, ...ALL_COLUMNS.map((column) => row[column]));
}
