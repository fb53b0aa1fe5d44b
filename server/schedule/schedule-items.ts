import { toInstant } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';
import type { ScheduleItem } from '@/types/schedule';
import type { Occurrence } from './occurrences';

type Following = Pick<ScheduleItem, 'libraryStatus' | 'notify' | 'behind'>;
const NOT_FOLLOWED: Following = { libraryStatus: null, notify: false, behind: 0 };

function milestoneOf(episodes: number[], episodeCount: number | null): ScheduleItem['milestone'] {
  const ends = episodeCount !== null && episodes.includes(episodeCount);
  if (episodes.includes(1)) return ends && episodes.length > 1 ? 'season' : 'premiere';
  return ends ? 'finale' : null;
}

async function readFollowing(db: Db, userId: string): Promise<Map<string, Following>> {
  const rows = await db
    .selectFrom('libraryEntries')
    .select((eb) => [
      'titleId',
      'status',
      'notify',
      eb
        .selectFrom('episodes')
        .select((episodes) => episodes.fn.countAll().as('count'))
        .whereRef('episodes.titleId', '=', 'libraryEntries.titleId')
        .where('libraryEntries.status', '=', 'watching')
        .where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('progress')
                .select('episodeId')
                .whereRef('episodeId', '=', 'episodes.id')
                .where((row) => row.and({ 'progress.userId': userId, completed: 1 })),
            ),
          ),
        )
        .as('behind'),
    ])
    .where('userId', '=', userId)
    .execute();
  return new Map(
    rows.map((row) => [
      row.titleId,
      { libraryStatus: row.status, notify: row.notify === 1, behind: Number(row.behind) },
    ]),
  );
}

type Group = [Occurrence, ...Occurrence[]];

/** Which episodes the viewer has completed, among the rows that have more than one to choose from. */
async function readCompleted(db: Db, userId: string, groups: Group[]): Promise<Set<string>> {
  const ids = groups.flatMap((group) =>
    group.length > 1 ? group.flatMap((one) => one.episodeId ?? []) : [],
  );
  const completed = new Set<string>();
  for (const chunk of inChunks(ids)) {
    const rows = await db
      .selectFrom('progress')
      .select('episodeId')
      .where((row) => row.and({ userId, completed: 1 }))
      .where('episodeId', 'in', chunk)
      .execute();
    for (const { episodeId } of rows) completed.add(episodeId);
  }
  return completed;
}

/** Joins episodes that come out together into one row, and adds the viewer's standing with the title. */
export async function toScheduleItems(
  context: ServerContext,
  userId: string,
  occurrences: Occurrence[],
): Promise<ScheduleItem[]> {
  const following = await readFollowing(context.db, userId);
  const groups = new Map<string, Group>();
  for (const one of occurrences) {
    const key = `${one.titleId} ${one.audio} ${one.airsAt} ${one.state} ${one.movedTo}`;
    if (!groups.get(key)?.push(one)) groups.set(key, [one]);
  }
  const completed = await readCompleted(context.db, userId, [...groups.values()]);
  return [...groups.values()].map((group) => {
    const [{ titleId, titleName, coverKey, episodeCount, audio, airsAt, state, movedTo }] = group;
    const { episodeId } = group.find((one) => !completed.has(one.episodeId ?? '')) ?? group[0];
    const episodes = group.map((one) => one.episode).filter((episode) => episode !== null);
    const { libraryStatus, notify, behind } = following.get(titleId) ?? NOT_FOLLOWED;
    return {
      titleId,
      titleName,
      coverUrl: context.media.pictureUrlOf(coverKey),
      episodes,
      audio,
      airsAt: toInstant(airsAt),
      state,
      movedTo: movedTo === undefined ? null : toInstant(movedTo),
      note: group.find((one) => one.note)?.note ?? null,
      milestone: milestoneOf(episodes, episodeCount),
      episodeId: episodeId ?? null,
      libraryStatus,
      notify,
      behind,
    };
  });
}
