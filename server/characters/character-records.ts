import { z } from 'zod';
import { toList, toNumber } from '@/server/imports/cells';
import { parseRecords } from '@/server/imports/parse-records';
import type { SourceRecord } from '@/server/imports/read-records';
import { toOneLine } from '@/server/imports/text-cells';
import { externalIdSchema, titleFieldsSchema } from '@/types/catalogue';
import { plainDescription } from './description';
import type { IncomingCharacter } from './save-characters';

export interface CharacterRecord extends IncomingCharacter {
  place: string;
  /** A link, or a file beside the import; null removes the portrait. */
  imageUrl?: string | null;
}

const toDescription = (value: unknown): unknown =>
  typeof value === 'string' ? plainDescription(value) : value;
const toIdList = (value: unknown): unknown => toList(typeof value === 'number' ? [value] : value);
const toId = (value: unknown): unknown => toNumber(typeof value === 'string' ? value.trim() : value);

const limits = titleFieldsSchema.shape;
const titleIdsSchema = z.array(z.preprocess(toId, z.int32('Use whole numbers, separated by |.'))).max(500);
const rowSchema = z.object({
  externalId: z.preprocess(toNumber, externalIdSchema.min(0, 'Negative ids belong to the demo catalogue.')),
  name: z.preprocess(toOneLine, limits.name.unwrap()),
  altNames: z.preprocess(toList, limits.altNames).optional(),
  description: z.preprocess(toDescription, limits.synopsis).optional(),
  imageUrl: z.string().max(2000).nullish(),
  titleExternalIds: z.preprocess(toIdList, titleIdsSchema.nullable()).optional(),
});
export const CHARACTER_COLUMNS = Object.keys(rowSchema.shape);

/** Checks every record. Where rows repeat an id, their titles add up and otherwise the later values win. */
export function toCharacterRecords(records: SourceRecord[]): CharacterRecord[] {
  const characters = new Map<number, CharacterRecord>();
  parseRecords(records, rowSchema).forEach(({ titleExternalIds, ...given }, position) => {
    const character = { ...characters.get(given.externalId), ...given, place: records[position]!.place };
    if (titleExternalIds !== undefined) character.positions ??= new Map();
    for (const titleExternalId of titleExternalIds ?? []) character.positions?.set(titleExternalId, position);
    characters.set(given.externalId, character);
  });
  return [...characters.values()];
}
