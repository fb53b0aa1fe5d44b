import { z } from 'zod';
import { searchKey } from '@/rules/search-text';
import { anilistTitleValues, isAnilistMedia } from '@/server/imports/anilist';
import { toBoolean, toClockTime, toList, toNumber, toWeekday } from '@/server/imports/cells';
import { parseRecords } from '@/server/imports/parse-records';
import type { SourceRecord } from '@/server/imports/read-records';
import { toOneLine, toPlainText } from '@/server/imports/text-cells';
import { externalIdSchema, titleFieldsSchema } from '@/types/catalogue';
import type { IncomingTitle } from './save-titles';

export interface TitleRecord extends IncomingTitle {
  source: SourceRecord;
  /** A link, or a file beside the import; null removes the cover. */
  coverUrl?: string | null;
}

const toLowerCase = (value: unknown): unknown => (typeof value === 'string' ? value.toLowerCase() : value);

/** Checking a zone is slow, and a file names the same few again and again. */
const checkedZones = new Map<string, boolean>();
function isKnownZone(zone: string): boolean {
  if (!checkedZones.has(zone)) checkedZones.set(zone, fields.timezone.safeParse(zone).success);
  return checkedZones.get(zone) === true;
}

const fields = titleFieldsSchema.shape;
const rowSchema = z.object({
  externalId: z.preprocess(toNumber, externalIdSchema.min(0, 'Negative ids belong to the demo catalogue.')),
  name: z.preprocess(toOneLine, fields.name.unwrap()),
  altNames: z.preprocess(toList, fields.altNames).optional(),
  synopsis: z.preprocess(toPlainText, fields.synopsis).optional(),
  coverUrl: z.string().max(2000).nullish(),
  genres: z.preprocess(toList, fields.genres).optional(),
  status: z.preprocess(toLowerCase, fields.status).optional(),
  episodeCount: z.preprocess(toNumber, fields.episodeCount).optional(),
  hasDub: z.preprocess(toBoolean, fields.hasDub).optional(),
  trailerUrl: fields.trailerUrl,
  airingDay: z.preprocess(toWeekday, fields.airingDay).optional(),
  airingTime: z.preprocess(toClockTime, fields.airingTime).optional(),
  timezone: z.string().refine(isKnownZone, 'Use a time zone such as Asia/Tokyo.').nullish(),
  adult: z.preprocess(toBoolean, z.boolean('Use true or false.').nullish()).optional(),
});
export const TITLE_COLUMNS = Object.keys(rowSchema.shape);

/** Checks every record, leaves adult titles out, and merges rows that repeat an id, the later winning. */
export function toTitleRecords(records: SourceRecord[]): {
  titles: TitleRecord[];
  adult: number;
  repeated: number;
} {
  const rows = parseRecords(records, rowSchema, (values) =>
    isAnilistMedia(values) ? anilistTitleValues(values) : values,
  );
  const titles = new Map<number, TitleRecord>();
  const adultIds = new Set<number>();
  rows.forEach(({ externalId, adult, coverUrl, ...given }, position) => {
    if (adult || given.genres?.some((genre) => searchKey(genre) === 'hentai')) adultIds.add(externalId);
    const earlier = titles.get(externalId);
    titles.set(externalId, {
      externalId,
      source: records[position]!,
      fields: { ...earlier?.fields, ...given },
      coverUrl: coverUrl === undefined ? earlier?.coverUrl : coverUrl,
    });
  });
  return {
    titles: [...titles.values()].filter((title) => !adultIds.has(title.externalId)),
    adult: adultIds.size,
    repeated: rows.length - titles.size,
  };
}
