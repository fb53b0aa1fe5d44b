import type { ExpressionBuilder } from 'kysely';
import { projectSlot, type Span } from '@/rules/schedule';
import type { ServerContext } from '@/server/context';
import type { Db, Tables } from '@/server/db/schema';
import type { Audio } from '@/types/common';
import type { ReleaseState } from '@/types/schedule';

/** Whose releases to read: a viewer's library, one title, or with neither, every title. */
export interface Selection {
  followerId?: string;
  titleId?: string;
}

/** One episode at one time: a release, a date that it was delayed from, or a slot's guess. */
export interface Occurrence {
  titleId: string;
  titleName: string;
  coverKey: string | null;
  episodeCount: number | null;
  episode: number | null;
  audio: Audio;
  airsAt: number;
  state: ReleaseState;
  movedTo?: number;
  note?: string | null;
  episodeId?: string | null;
  revision?: number;
}

const TITLE_COLUMNS = [
  'titles.id as titleId',
  'titles.name as titleName',
  'titles.coverKey',
  'titles.episodeCount',
] as const;

const STATE_WHEN_OFF = { postponed: 'delayed', cancelled: 'cancelled' } as const;

function selectedTitles(db: Db, { followerId, titleId }: Selection) {
  const titles = db.selectFrom('titles').select(TITLE_COLUMNS);
  if (titleId) return titles.where('titles.id', '=', titleId);
  if (!followerId) return titles;
  const followed = db.selectFrom('libraryEntries').select('titleId').where('userId', '=', followerId);
  return titles.where('titles.id', 'in', followed);
}

function selectedReleases(db: Db, selection: Selection) {
  return selectedTitles(db, selection)
    .innerJoin('releases', 'releases.titleId', 'titles.id')
    .select(['releases.episode', 'releases.audio', 'releases.airsAt', 'releases.standing', 'releases.note']);
}

export async function knownReleases(
  { db, now }: ServerContext,
  selection: Selection,
  span: Span,
): Promise<Occurrence[]> {
  const rows = await selectedReleases(db, selection)
    .leftJoin('episodes', (join) =>
      join.onRef('episodes.titleId', '=', 'titles.id').onRef('episodes.number', '=', 'releases.episode'),
    )
    .select(['releases.revision', 'episodes.id as episodeId', 'episodes.hasDub'])
    .where('releases.airsAt', '>=', span.from)
    .where('releases.airsAt', '<', span.to)
    .execute();
  const at = now();
  // The rows are completed in place: copying hundreds of them costs as much as reading them.
  return rows.map((row) => {
    if (row.episodeId && (row.audio === 'sub' || row.hasDub))
      return Object.assign(row, { state: 'released' as const });
    const state =
      row.standing === 'on' ? (row.airsAt <= at ? 'aired' : 'scheduled') : STATE_WHEN_OFF[row.standing];
    return Object.assign(row, { episodeId: null, state } as const);
  });
}

async function vacatedDates(db: Db, selection: Selection, span: Span): Promise<Occurrence[]> {
  const rows = await selectedReleases(db, selection)
    .innerJoin('releaseDelays', (join) =>
      join
        .onRef('releaseDelays.titleId', '=', 'releases.titleId')
        .onRef('releaseDelays.episode', '=', 'releases.episode')
        .onRef('releaseDelays.audio', '=', 'releases.audio'),
    )
    .select('wasAt')
    .where('wasAt', '>=', span.from)
    .where('wasAt', '<', span.to)
    .execute();
  return rows.map((row) => ({
    ...row,
    state: 'delayed',
    airsAt: row.wasAt,
    movedTo: row.standing === 'on' ? row.airsAt : undefined,
  }));
}

/** Media that was given a time of its own, and that the schedule does not list. */
async function heldMedia(db: Db, selection: Selection, span: Span): Promise<Occurrence[]> {
  const rows = await selectedTitles(db, selection)
    .innerJoin('episodeMedia', 'episodeMedia.titleId', 'titles.id')
    .leftJoin('releases', (join) =>
      join
        .onRef('releases.titleId', '=', 'titles.id')
        .onRef('releases.episode', '=', 'episodeMedia.number')
        .onRef('releases.audio', '=', 'episodeMedia.audio'),
    )
    .select(['episodeMedia.number as episode', 'episodeMedia.audio', 'heldUntil'])
    .where('releases.airsAt', 'is', null)
    .where('heldUntil', '>=', span.from)
    .where('heldUntil', '<', span.to)
    .execute();
  return rows.map((row) => ({ ...row, state: 'scheduled', airsAt: Number(row.heldUntil) }));
}

function subReleases(eb: ExpressionBuilder<Tables, 'titles'>) {
  return eb.selectFrom('releases').whereRef('releases.titleId', '=', 'titles.id').where('audio', '=', 'sub');
}

async function slotGuesses(db: Db, selection: Selection, span: Span): Promise<Occurrence[]> {
  const titles = await selectedTitles(db, selection)
    .select((eb) => [
      'airingDay',
      'airingTime',
      'timezone',
      subReleases(eb).select('episode').orderBy('episode', 'desc').limit(1).as('lastEpisode'),
      subReleases(eb).select('airsAt').orderBy('airsAt', 'desc').limit(1).as('lastAirsAt'),
      subReleases(eb).select('standing').orderBy('episode', 'desc').limit(1).as('lastStanding'),
    ])
    .where('status', '=', 'airing')
    .where('airingDay', 'is not', null)
    .execute();
  return titles.flatMap(({ airingDay, airingTime, timezone, lastEpisode, lastAirsAt, ...title }) => {
    if (!airingDay || !airingTime || !timezone || title.lastStanding === 'postponed') return [];
    const last = lastEpisode === null ? undefined : { episode: lastEpisode, airsAt: Number(lastAirsAt) };
    return projectSlot({ airingDay, airingTime, timezone }, span, last, title.episodeCount).map(
      (guess): Occurrence => ({ ...title, ...guess, audio: 'sub', state: 'expected' }),
    );
  });
}

export async function readOccurrences(
  context: ServerContext,
  selection: Selection,
  span: Span,
): Promise<Occurrence[]> {
  const [known, held, vacated, guesses] = await Promise.all([
    knownReleases(context, selection, span),
    heldMedia(context.db, selection, span),
    vacatedDates(context.db, selection, span),
    slotGuesses(context.db, selection, span),
  ]);
  const isHeld = (guess: Occurrence): boolean =>
    held.some(
      (one) =>
        one.titleId === guess.titleId &&
        one.audio === 'sub' &&
        one.episode === (guess.episode ?? one.episode),
    );
  return [...known, ...held, ...vacated, ...guesses.filter((guess) => !isHeld(guess))].sort(
    (a, b) => a.airsAt - b.airsAt || (a.episode ?? 0) - (b.episode ?? 0),
  );
}
