import type { Generated, Selectable } from 'kysely';
import { belongsTo, defaulting, primary, required } from '@/server/db/columns';
import type { Db, Flag } from '@/server/db/schema';
import type { ReelState } from '@/types/reels';

interface ReelsTable {
  id: string;
  /** Null for the demo's own reels. */
  authorId: string | null;
  episodeId: string;
  /** The episode's title, repeated here so that ranking needs no join. */
  titleId: string;
  startSec: number;
  endSec: number;
  caption: string;
  likeCount: Generated<number>;
  commentCount: Generated<number>;
  state: ReelState;
  createdAt: number;
  liveAt: number | null;
}
export type ReelRow = Selectable<ReelsTable>;

interface ReelInteractionsTable {
  userId: string;
  reelId: string;
  /** The furthest that the viewer got. */
  watchedPct: Generated<number>;
  liked: Generated<Flag>;
  /** When the viewer first met the reel. It never changes, which keeps a feed's order steady. */
  seenAt: number;
}

export interface ReelCommentRow {
  id: string;
  reelId: string;
  authorId: string;
  text: string;
  state: 'live' | 'removed';
  createdAt: number;
}

declare module '@/server/db/schema' {
  interface Tables {
    reels: ReelsTable;
    reelInteractions: ReelInteractionsTable;
    reelComments: ReelCommentRow;
  }
}

const INDEXES: [name: string, table: string, columns: string[]][] = [
  ['reelsByLiveAt', 'reels', ['liveAt', 'id']],
  ['reelsByAuthor', 'reels', ['authorId', 'createdAt', 'id']],
  ['reelsByAuthorState', 'reels', ['authorId', 'state']],
  ['reelsByEpisode', 'reels', ['episodeId']],
  ['reelsByTitle', 'reels', ['titleId']],
  ['reelInteractionsByReel', 'reelInteractions', ['reelId']],
  ['reelHistory', 'reelInteractions', ['userId', 'seenAt', 'reelId']],
  ['reelLikes', 'reelInteractions', ['userId', 'liked', 'seenAt', 'reelId']],
  ['reelCommentsByReel', 'reelComments', ['reelId', 'state', 'createdAt', 'id']],
  ['reelCommentsByAuthor', 'reelComments', ['authorId', 'reelId', 'state']],
];

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('reels')
    .addColumn('id', 'text', primary)
    .addColumn('authorId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('episodeId', 'text', belongsTo('episodes'))
    .addColumn('titleId', 'text', belongsTo('titles'))
    .addColumn('startSec', 'integer', required)
    .addColumn('endSec', 'integer', required)
    .addColumn('caption', 'text', required)
    .addColumn('likeCount', 'integer', defaulting(0))
    .addColumn('commentCount', 'integer', defaulting(0))
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('liveAt', 'bigint')
    .execute();
  await db.schema
    .createTable('reelInteractions')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('reelId', 'text', belongsTo('reels'))
    .addColumn('watchedPct', 'integer', defaulting(0))
    .addColumn('liked', 'integer', defaulting(0))
    .addColumn('seenAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneInteractionPerReel', ['userId', 'reelId'])
    .execute();
  await db.schema
    .createTable('reelComments')
    .addColumn('id', 'text', primary)
    .addColumn('reelId', 'text', belongsTo('reels'))
    .addColumn('authorId', 'text', belongsTo('users'))
    .addColumn('text', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  for (const [name, table, columns] of INDEXES)
    await db.schema.createIndex(name).on(table).columns(columns).execute();
}
