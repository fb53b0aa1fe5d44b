import { belongsTo, primary, required } from '@/server/db/columns';
import type { Db } from '@/server/db/schema';

export interface CharacterRow {
  id: string;
  /** The AniList id where there is one; negative for the demo. */
  externalId: number;
  name: string;
  altNames: string;
  description: string;
  imageKey: string | null;
  /** The link that the portrait came from, or its file's hash, so that it is copied once. */
  imageSource: string | null;
}

/** Names the title by its external id, so that the two can be imported in either order. */
export interface AppearanceRow {
  characterId: string;
  titleExternalId: number;
  position: number;
}

declare module '@/server/db/schema' {
  interface Tables {
    characters: CharacterRow;
    appearances: AppearanceRow;
  }
}

export async function up({ schema }: Db): Promise<void> {
  await schema
    .createTable('characters')
    .addColumn('id', 'text', primary)
    .addColumn('externalId', 'integer', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('altNames', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('imageKey', 'text')
    .addColumn('imageSource', 'text')
    .execute();
  await schema
    .createTable('appearances')
    .addColumn('characterId', 'text', belongsTo('characters'))
    .addColumn('titleExternalId', 'integer', required)
    .addColumn('position', 'bigint', required)
    .addPrimaryKeyConstraint('oneAppearancePerTitle', ['characterId', 'titleExternalId'])
    .execute();
  await schema
    .createIndex('appearancesByTitle')
    .on('appearances')
    .columns(['titleExternalId', 'position', 'characterId'])
    .execute();
}
