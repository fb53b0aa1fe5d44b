import type { SelectQueryBuilder } from 'kysely';
import { TITLE_SUMMARY_COLUMNS, toTitleSummary } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import { pageOfIds, pastCursor, toPage } from '@/server/db/paging';
import type { Db, Tables } from '@/server/db/schema';
import type { Character, CharacterSummary } from '@/types/characters';
import type { Paged } from '@/types/common';
import { notFound } from '@/types/refusal';
import { characterIndex } from './character-index';

const PAGE_SIZE = 40;

type SummaryRow = Omit<CharacterSummary, 'imageUrl'> & { imageKey: string | null };

function selectSummaries(db: Db): SelectQueryBuilder<Tables, 'characters', SummaryRow> {
  return db
    .selectFrom('characters')
    .select(['characters.id', 'characters.externalId', 'characters.name', 'characters.imageKey'])
    .select((eb) =>
      eb
        .selectFrom('appearances as first')
        .innerJoin('titles', 'titles.externalId', 'first.titleExternalId')
        .select('titles.name')
        .whereRef('first.characterId', '=', 'characters.id')
        .orderBy('first.titleExternalId')
        .limit(1)
        .as('titleName'),
    );
}

function toSummary(context: ServerContext, row: SummaryRow): CharacterSummary {
  const { id, externalId, name, titleName } = row;
  return { id, externalId, name, titleName, imageUrl: context.media.pictureUrlOf(row.imageKey) };
}

export async function searchCharacters(
  context: ServerContext,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Paged<CharacterSummary>> {
  const index = await characterIndex(context);
  const { items: ids, nextCursor } = pageOfIds(
    q?.trim() ? index.search(q) : index.allIds(),
    PAGE_SIZE,
    cursor,
  );
  if (ids.length === 0) return { items: [] };
  const rows = await selectSummaries(context.db).where('characters.id', 'in', ids).execute();
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { items: rows.map((row) => toSummary(context, row)), nextCursor };
}

export async function listCast(
  context: ServerContext,
  titleId: string,
  cursor: string | undefined,
): Promise<Paged<CharacterSummary>> {
  const { db } = context;
  const title = await db
    .selectFrom('titles')
    .select('externalId')
    .where('id', '=', titleId)
    .executeTakeFirst();
  if (!title) notFound('title');
  const query = selectSummaries(db)
    .innerJoin('appearances', 'appearances.characterId', 'characters.id')
    .select('position')
    .where('titleExternalId', '=', title.externalId)
    .where(pastCursor(cursor, ['position', 'characterId'], 'asc'))
    .orderBy('position')
    .orderBy('characterId')
    .limit(PAGE_SIZE + 1);
  return toPage(
    await query.execute(),
    PAGE_SIZE,
    (row) => [row.position, row.id],
    (row) => toSummary(context, row),
  );
}

export async function loadCharacter(context: ServerContext, id: string): Promise<Character> {
  const row = await selectSummaries(context.db)
    .select(['altNames', 'description'])
    .where('characters.id', '=', id)
    .executeTakeFirst();
  if (!row) notFound('character');
  const titles = await context.db
    .selectFrom('appearances')
    .innerJoin('titles', 'titles.externalId', 'appearances.titleExternalId')
    .select(TITLE_SUMMARY_COLUMNS)
    .where('characterId', '=', id)
    .orderBy('titleExternalId')
    .execute();
  return {
    ...toSummary(context, row),
    altNames: JSON.parse(row.altNames),
    description: row.description,
    titles: titles.map((title) => toTitleSummary(context, title)),
  };
}
