import { sql, type InferResult } from 'kysely';
import { blankProgress } from '@/rules/progress';
import { toInstant } from '@/rules/time';
import { perContext, type ServerContext } from '@/server/context';
import { precompiledForRows } from '@/server/db/portable';
import { toFlag, type Db } from '@/server/db/schema';
import type { Progress } from '@/types/progress';
import { notFound } from '@/types/refusal';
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

export interface PlaceKey {
  userId: string;
  episodeId: string;
}

// prettier-ignore
const PLACE_COLUMNS = ['episodes.id', 'episodes.titleId', 'number', 'durationSec', ...CHANGING_COLUMNS] as const;

const selectTitlePlaces = (db: Db, userId: string, titleId: string) =>
  db
    .selectFrom('episodes')
    .leftJoin('progress', (join) =>
      join.onRef('progress.episodeId', '=', 'episodes.id').on('progress.userId', '=', userId),
    )
    .select(PLACE_COLUMNS)
    .where('episodes.titleId', '=', titleId)
    .orderBy('number');

type PlaceRow = InferResult<ReturnType<typeof selectTitlePlaces>>[number];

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

const BLANK_ROW = Object.fromEntries(ALL_COLUMNS.map((column) => [column, ''])) as unknown as ProgressRow;

const hotQueries = perContext(({ db }) => ({
  load: precompiledForRows((count) =>
    db
      // Both databases give these names to the columns of a list of values.
      .selectFrom(
        sql<{
          column1: string;
          column2: string;
        }>`(values ${sql.join(Array(count).fill(sql`(${''}, ${''})`))})`.as('wanted'),
      )
      .innerJoin('episodes', 'episodes.id', 'wanted.column2')
      .leftJoin('progress', (join) =>
        join.onRef('progress.episodeId', '=', 'episodes.id').onRef('progress.userId', '=', 'wanted.column1'),
      )
      .select(['wanted.column1 as userId', ...PLACE_COLUMNS]),
  ),
  store: precompiledForRows((count) =>
    db
      .insertInto('progress')
      .values(Array<ProgressRow>(count).fill(BLANK_ROW))
      .onConflict((conflict) =>
        conflict
          .columns(['episodeId', 'userId'])
          .doUpdateSet((eb) =>
            Object.fromEntries(CHANGING_COLUMNS.map((column) => [column, eb.ref(`excluded.${column}`)])),
          ),
      ),
  ),
}));

/** In no order, and without the episodes that do not exist. */
export async function loadPlaces(context: ServerContext, db: Db, keys: PlaceKey[]): Promise<Place[]> {
  const rows = await hotQueries(context).load(
    db,
    keys.map(({ userId, episodeId }) => [userId, episodeId]),
  );
  return rows.map((row) => toPlace(row.userId, row));
}

export async function requirePlace(
  context: ServerContext,
  userId: string,
  episodeId: string,
): Promise<Place> {
  return (await loadPlaces(context, context.db, [{ userId, episodeId }]))[0] ?? notFound('episode');
}

/** Every episode of a title in order, played or not. */
export async function loadTitlePlaces(db: Db, userId: string, titleId: string): Promise<Place[]> {
  return (await selectTitlePlaces(db, userId, titleId).execute()).map((row) => toPlace(userId, row));
}

/** Takes each place at most once. */
export async function storePlaces(context: ServerContext, db: Db, places: Place[]): Promise<void> {
  await hotQueries(context).store(
    db,
    places.map(toProgressRow).map((row) => ALL_COLUMNS.map((column) => row[column])),
  );
}
