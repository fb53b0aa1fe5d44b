import type { ServerContext } from '@/server/context';
import type { Db, Trx } from '@/server/db/schema';
import { pictureLines, refuseBadFiles, type PictureOptions } from '@/server/imports/copy-pictures';
import { unknownColumns } from '@/server/imports/parse-records';
import type { SourceRecord } from '@/server/imports/read-records';
import { anilistCharacters } from './anilist-characters';
import { CHARACTER_COLUMNS, toCharacterRecords, type CharacterRecord } from './character-records';
import { attachPortraits } from './portraits';
import { saveCharacters, type SavedCharacters, type TitlesMode } from './save-characters';

const MAX_IDS_SHOWN = 10;

const countsLine = ({ added, updated, unchanged }: SavedCharacters): string =>
  `Characters: ${added} added, ${updated} updated, ${unchanged} unchanged.`;

const newPortraitKeys = (characters: CharacterRecord[]): string[] =>
  characters.flatMap((character) => character.portrait?.imageKey ?? []);

/** Whether the save works or not, no file is left that nothing names. */
async function commit(
  context: ServerContext,
  characters: CharacterRecord[],
  mode: TitlesMode,
  check?: () => void,
): Promise<SavedCharacters> {
  let unusedKeys = newPortraitKeys(characters);
  try {
    check?.();
    const saved = await context.db.transaction().execute((trx) => saveCharacters(trx, characters, mode));
    unusedKeys = saved.unusedImageKeys;
    return saved;
  } finally {
    for (const key of unusedKeys) await context.media.remove(key);
  }
}

async function unknownTitlesLine(db: Db, characters: CharacterRecord[]): Promise<string | false> {
  const unknown = new Set(characters.flatMap(({ positions }) => [...(positions?.keys() ?? [])]));
  for (const title of await db.selectFrom('titles').select('externalId').execute())
    unknown.delete(title.externalId);
  const shown = [...unknown].slice(0, MAX_IDS_SHOWN).join(', ') + (unknown.size > MAX_IDS_SHOWN ? '…' : '');
  return (
    unknown.size > 0 && `Titles not in the catalogue: ${unknown.size} (${shown}). They link once imported.`
  );
}

/** Imports all of a file's records or none, and returns the summary's lines. */
export async function importCharacters(
  context: ServerContext,
  records: SourceRecord[],
  options: PictureOptions,
): Promise<string[]> {
  const characters = toCharacterRecords(records);
  const portraits = await attachPortraits(context, characters, options);
  const saved = await commit(context, characters, 'replace', () => refuseBadFiles(portraits));
  const repeated = records.length - characters.length;
  const ignored = unknownColumns(records, CHARACTER_COLUMNS);
  return [
    countsLine(saved),
    repeated > 0 && `Rows that repeat an externalId: ${repeated}. Their titles were put together.`,
    ignored.length > 0 && `Unknown columns ignored: ${ignored.join(', ')}.`,
    await unknownTitlesLine(context.db, characters),
    ...pictureLines('Portrait', newPortraitKeys(characters).length, portraits),
  ].filter((line) => line !== false);
}

export async function importCastOfMedia(trx: Trx, records: SourceRecord[]): Promise<string | void> {
  const { found, unnamed } = anilistCharacters(records);
  if (found.length + unnamed === 0) return;
  const counts = countsLine(await saveCharacters(trx, toCharacterRecords(found), 'add'));
  return unnamed > 0 ? `${counts} Left out for want of an id or a name: ${unnamed}.` : counts;
}

/** Apart from the rest, because fetching must not hold the import's transaction open. */
export async function importPortraitsOfMedia(
  context: ServerContext,
  records: SourceRecord[],
  options: PictureOptions,
): Promise<string[]> {
  const characters = toCharacterRecords(anilistCharacters(records).found);
  if (characters.length === 0) return [];
  const portraits = await attachPortraits(context, characters, options);
  const pictured = characters.filter((character) => character.portrait);
  if (pictured.length > 0) await commit(context, pictured, 'add');
  return pictureLines('Portrait', pictured.length, portraits);
}
