import { importTitles } from '@/server/catalogue/import-titles';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';
import { isAnilistMedia } from '@/server/imports/anilist';
import type { SourceRecord } from '@/server/imports/read-records';
import { RefusalError } from '@/types/refusal';
import { toAiringRecords, type ReleaseRecord } from './release-records';
import { markScheduleChanged, saveRelease } from './releases';

const MAX_UNKNOWN_SHOWN = 20;

async function findTitleIds(trx: Trx, externalIds: number[]): Promise<Map<number, string>> {
  const ids = new Map<number, string>();
  for (const chunk of inChunks(externalIds)) {
    const rows = await trx
      .selectFrom('titles')
      .select(['externalId', 'id'])
      .where('externalId', 'in', chunk)
      .execute();
    for (const row of rows) ids.set(row.externalId, row.id);
  }
  return ids;
}

async function withdrawOthers(
  context: ServerContext,
  trx: Trx,
  titleId: string,
  kept: number[],
): Promise<number> {
  const { numDeletedRows } = await trx
    .deleteFrom('releases')
    .where((eb) => eb.and({ titleId, audio: 'sub', staffEdited: 0 }))
    .where('airsAt', '>', context.now())
    .where('episode', 'not in', kept)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

/** Returns the summary. With `isComplete`, a title's future releases that are not among `records` go. */
async function saveReleases(
  context: ServerContext,
  trx: Trx,
  records: ReleaseRecord[],
  { isComplete }: { isComplete: boolean },
): Promise<string> {
  // Where a file repeats a release, the last row wins, and the earlier ones are not delays.
  const byTitle = new Map<number, Map<string, ReleaseRecord>>();
  for (const record of records) {
    const ofTitle = byTitle.get(record.externalId) ?? new Map<string, ReleaseRecord>();
    byTitle.set(record.externalId, ofTitle.set(`${record.episode} ${record.audio}`, record));
  }
  const titleIds = await findTitleIds(trx, [...byTitle.keys()]);
  const counts = { added: 0, moved: 0, delayed: 0, unchanged: 0, keptForStaff: 0, withdrawn: 0 };
  for (const [externalId, titleId] of titleIds) {
    const releases = [...(byTitle.get(externalId)?.values() ?? [])];
    for (const release of releases)
      counts[await saveRelease(context, trx, { ...release, titleId }, 'import')]++;
    if (isComplete)
      counts.withdrawn += await withdrawOthers(
        context,
        trx,
        titleId,
        releases.map((one) => one.episode),
      );
  }
  await markScheduleChanged(context, trx);

  const { added, moved, delayed, unchanged, keptForStaff, withdrawn } = counts;
  const unknown = [...byTitle.keys()].filter((externalId) => !titleIds.has(externalId));
  const more = unknown.length > MAX_UNKNOWN_SHOWN ? ` and ${unknown.length - MAX_UNKNOWN_SHOWN} more` : '';
  return [
    `Releases: ${added} added, ${moved + delayed} moved (${delayed} delayed), ${withdrawn} withdrawn, ${unchanged} unchanged.`,
    keptForStaff > 0 && `Left as staff set them: ${keptForStaff}.`,
    unknown.length > 0 &&
      `Skipped rows for unknown titles: ${unknown.slice(0, MAX_UNKNOWN_SHOWN).join(', ')}${more}.`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Takes the `airingSchedule` of AniList objects whose titles have just been saved. */
export async function importAiringSchedules(
  context: ServerContext,
  trx: Trx,
  records: SourceRecord[],
): Promise<string | void> {
  const airings = toAiringRecords(records.filter(({ values }) => isAnilistMedia(values)));
  if (airings.length > 0) return saveReleases(context, trx, airings, { isComplete: true });
  // A weekly slot may have changed.
  await markScheduleChanged(context, trx);
}

/** Imports all of the records or none, and returns the summary. */
export async function importSchedule(
  context: ServerContext,
  records: SourceRecord[],
  folder: string,
): Promise<string> {
  const plain = records.filter(({ values }) => !isAnilistMedia(values));
  if (plain.length === records.length) {
    // Loaded here, since a server has no use for its date parser.
    const releases = (await import('./release-rows')).toReleaseRecords(records);
    return context.db
      .transaction()
      .execute((trx) => saveReleases(context, trx, releases, { isComplete: false }));
  }
  if (plain[0]) {
    throw new RefusalError(
      'invalid',
      `Nothing was imported. ${plain[0].place} is not an AniList object like the others.`,
    );
  }
  const { added, updated, adult, notes } = await importTitles(context, records, { folder });
  return [`Titles: ${added} added, ${updated} updated, ${adult} adult left out.`, ...notes].join('\n');
}
