import { randomUUID } from 'node:crypto';
import { inChunks } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';
import { markCharactersChanged } from './character-index';
import type { AppearanceRow, CharacterRow } from './tables';

/** A field left out keeps its value, and null clears it. */
export interface IncomingCharacter {
  externalId: number;
  name: string;
  altNames?: string[] | null;
  description?: string | null;
  portrait?: Pick<CharacterRow, 'imageKey' | 'imageSource'>;
  /** Their place in the cast of each title, by its external id. */
  positions?: Map<number, number>;
}
export interface SavedCharacters {
  added: number;
  updated: number;
  unchanged: number;
  /** Files to remove once the transaction has committed. */
  unusedImageKeys: string[];
}
/** A Media object knows only its own cast, so its titles are added; a file's row lists them all. */
export type TitlesMode = 'add' | 'replace';

const BLANK = { altNames: '[]', description: '', imageKey: null, imageSource: null };

function merged(stored: CharacterRow | undefined, incoming: IncomingCharacter): CharacterRow {
  const { externalId, name, altNames, description, portrait } = incoming;
  return {
    ...(stored ?? { ...BLANK, id: randomUUID() }),
    externalId,
    name,
    ...(altNames !== undefined && { altNames: JSON.stringify([...new Set(altNames)]) }),
    ...(description !== undefined && { description: description ?? '' }),
    ...portrait,
  };
}

/** Returns the ids of the characters whose titles changed. */
async function saveAppearances(
  trx: Trx,
  positionsById: Map<string, Map<number, number>>,
  mode: TitlesMode,
): Promise<Set<string>> {
  if (positionsById.size === 0) return new Set();
  const keyOf = (row: AppearanceRow): string => `${row.characterId} ${row.titleExternalId}`;
  const stored = await trx
    .selectFrom('appearances')
    .selectAll()
    .where('characterId', 'in', [...positionsById.keys()])
    .execute();
  const storedPositions = new Map(stored.map((row) => [keyOf(row), row.position]));
  const written = [...positionsById]
    .flatMap(([characterId, positions]) =>
      [...positions].map(([titleExternalId, position]) => ({ characterId, titleExternalId, position })),
    )
    .filter((row) => storedPositions.get(keyOf(row)) !== row.position);
  for (const rows of inChunks(written)) {
    await trx
      .insertInto('appearances')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['characterId', 'titleExternalId'])
          .doUpdateSet((eb) => ({ position: eb.ref('excluded.position') })),
      )
      .execute();
  }
  const dropped = stored.filter(
    (row) => mode === 'replace' && !positionsById.get(row.characterId)?.has(row.titleExternalId),
  );
  for (const row of dropped) {
    await trx
      .deleteFrom('appearances')
      .where((eb) => eb.and(row))
      .execute();
  }
  const gained = written.filter((row) => !storedPositions.has(keyOf(row)));
  return new Set([...gained, ...dropped].map((row) => row.characterId));
}

/** Adds or updates characters, whose external ids must be distinct. */
export async function saveCharacters(
  trx: Trx,
  characters: IncomingCharacter[],
  mode: TitlesMode,
): Promise<SavedCharacters> {
  // First, because its row lock makes two imports take turns.
  await markCharactersChanged(trx);
  const saved: SavedCharacters = { added: 0, updated: 0, unchanged: 0, unusedImageKeys: [] };
  for (const chunk of inChunks(characters)) {
    const externalIds = chunk.map((character) => character.externalId);
    const rows = await trx
      .selectFrom('characters')
      .selectAll()
      .where('externalId', 'in', externalIds)
      .execute();
    const stored = new Map(rows.map((row) => [row.externalId, row]));
    const newRows: CharacterRow[] = [];
    const editedIds = new Set<string>();
    const positionsById = new Map<string, Map<number, number>>();
    for (const character of chunk) {
      const before = stored.get(character.externalId);
      const row = merged(before, character);
      if (character.positions) positionsById.set(row.id, character.positions);
      if (!before) newRows.push(row);
      else if (JSON.stringify(before) !== JSON.stringify(row)) {
        const { id, ...columns } = row;
        await trx.updateTable('characters').set(columns).where('id', '=', id).execute();
        editedIds.add(id);
        if (before.imageKey && before.imageKey !== row.imageKey) saved.unusedImageKeys.push(before.imageKey);
      }
    }
    if (newRows.length > 0) await trx.insertInto('characters').values(newRows).execute();
    const relinkedIds = await saveAppearances(trx, positionsById, mode);
    const updated = rows.filter(({ id }) => editedIds.has(id) || relinkedIds.has(id)).length;
    saved.added += newRows.length;
    saved.updated += updated;
    saved.unchanged += rows.length - updated;
  }
  return saved;
}
