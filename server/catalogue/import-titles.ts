import type { ServerContext } from '@/server/context';
import type { PictureOptions, PictureOutcome } from '@/server/imports/copy-pictures';
import type { SourceRecord } from '@/server/imports/read-records';
import { attachCovers } from './import-covers';
import { saveTitles, type SavedTitles } from './save-titles';
import { toTitleRecords } from './title-records';

export interface ImportSummary extends PictureOutcome, Omit<SavedTitles, 'unusedCoverKeys'> {
  adult: number;
  repeated: number;
  covers: number;
  /** What other features did with the same records. */
  notes: string[];
}

/** Imports all of the records or none. */
export async function importTitles(
  context: ServerContext,
  records: SourceRecord[],
  options: PictureOptions,
): Promise<ImportSummary> {
  const { titles, adult, repeated } = toTitleRecords(records);
  const newCoverKeys = (): string[] => titles.flatMap((title) => title.cover?.coverKey ?? []);
  const kept = titles.map((title) => title.source);
  const notes: string[] = [];
  let covers: PictureOutcome;
  let saved: SavedTitles;
  try {
    covers = await attachCovers(context, titles, options);
    options.onProgress?.(`Saving ${titles.length} titles…`);
    saved = await context.db.transaction().execute(async (trx) => {
      const result = await saveTitles(context, trx, titles);
      for (const feature of context.features) {
        const note = await feature.onTitlesImported?.(context, trx, kept);
        if (note) notes.push(note);
      }
      return result;
    });
  } catch (error) {
    for (const key of newCoverKeys()) await context.media.remove(key);
    throw error;
  }
  const { unusedCoverKeys, ...counts } = saved;
  for (const key of unusedCoverKeys) await context.media.remove(key);
  for (const feature of context.features)
    notes.push(...((await feature.afterTitlesImported?.(context, kept, options)) ?? []));
  const unused = new Set(unusedCoverKeys);
  return {
    ...counts,
    ...covers,
    adult,
    repeated,
    notes,
    covers: newCoverKeys().filter((key) => !unused.has(key)).length,
  };
}
