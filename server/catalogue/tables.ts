import type { Generated, Selectable } from 'kysely';
import { defaulting, primary, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';
import type { TitleStatus } from '@/types/titles';

export interface TitlesTable {
  id: string;
  /** The AniList id where there is one; negative for the demo. */
  externalId: number;
  name: string;
  altNames: Generated<string>;
  synopsis: Generated<string>;
  coverKey: string | null;
  /** The link that an imported cover came from, or its file's hash, so that it is copied once. */
  coverSource: string | null;
  genres: Generated<string>;
  status: TitleStatus | null;
  episodeCount: number | null;
  hasDub: Generated<Flag>;
  trailerUrl: string | null;
  /** A trailer in our own media, which is offered in place of the link. */
  trailerKey: string | null;
  /** 1 is Monday. */
  airingDay: number | null;
  /** HH:MM in `timezone`, up to 29:59 as broadcasters write it. */
  airingTime: string | null;
  timezone: string | null;
  /** The columns that staff have set, which an import leaves alone. */
  staffEdited: Generated<string>;
}
export type TitleRow = Selectable<TitlesTable>;

declare module '@/server/db/schema' {
  interface Tables {
    titles: TitlesTable;
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('titles')
    .addColumn('id', 'text', primary)
    .addColumn('externalId', 'integer', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('altNames', 'text', defaulting('[]'))
    .addColumn('synopsis', 'text', defaulting(''))
    .addColumn('coverKey', 'text')
    .addColumn('coverSource', 'text')
    .addColumn('genres', 'text', defaulting('[]'))
    .addColumn('status', 'text')
    .addColumn('episodeCount', 'integer')
    .addColumn('hasDub', 'integer', defaulting(0))
    .addColumn('trailerUrl', 'text')
    .addColumn('airingDay', 'integer')
    .addColumn('airingTime', 'text')
    .addColumn('timezone', 'text')
    .addColumn('staffEdited', 'text', defaulting('[]'))
    .execute();
  await db.schema.createIndex('titlesByStatus').on('titles').column('status').execute();
}
