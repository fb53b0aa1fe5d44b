import type { Generated, Selectable } from 'kysely';
import { belongsTo, defaulting, primary, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';

/** A row exists only once the episode is both playable and released. */
interface EpisodesTable {
  id: string;
  titleId: string;
  /** May be 0 or 12.5. */
  number: number;
  name: string | null;
  durationSec: number;
  releasedAt: number;
  hasDub: Generated<Flag>;
}
export type EpisodeRow = Selectable<EpisodesTable>;

declare module '@/server/db/schema' {
  interface Tables {
    episodes: EpisodesTable;
  }
}

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('episodes')
    .addColumn('id', 'text', primary)
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('number', 'double precision', required)
    .addColumn('name', 'text')
    .addColumn('durationSec', 'integer', required)
    .addColumn('releasedAt', 'bigint', required)
    .addColumn('hasDub', 'integer', defaulting(0))
    .addUniqueConstraint('oneEpisodePerNumber', ['titleId', 'number'])
    .execute();
}
