import { sql } from 'kysely';
import { belongsTo, pointsAt, primary, required } from '@/server/db/columns';
import { bytewise } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';
import type { Clan, ClanPost, ClanRole } from '@/types/clans';

export type ClanRow = Omit<Clan, 'titleName' | 'coverUrl' | 'role'> & { createdAt: number };

export interface ClanMemberRow {
  clanId: string;
  userId: string;
  role: ClanRole;
  joinedAt: number;
  /** From `precedenceOf`: the lowest is first in line. */
  precedence: number;
}

export interface ClanPostRow {
  id: string;
  clanId: string;
  authorId: string;
  text: string;
  mediaKey: string | null;
  state: ClanPost['state'];
  createdAt: number;
}

declare module '@/server/db/schema' {
  interface Tables {
    clans: ClanRow;
    /** The words that a search finds a clan by. */
    clanWords: { clanId: string; word: string };
    clanMembers: ClanMemberRow;
    /** Removed members, who cannot rejoin while their row is here. */
    clanExpulsions: { clanId: string; userId: string; createdAt: number };
    clanPosts: ClanPostRow;
  }
}

const INDEXES: [name: string, table: string, ...columns: string[]][] = [
  ['clansBySize', 'clans', 'memberCount', 'id'],
  ['clansByOwner', 'clans', 'ownerId'],
  ['clansByTitle', 'clans', 'titleId'],
  ['clanMembersInOrder', 'clanMembers', 'clanId', 'precedence', 'userId'],
  ['clanMembersByUser', 'clanMembers', 'userId', 'joinedAt', 'clanId'],
  ['clanExpulsionsByTime', 'clanExpulsions', 'clanId', 'createdAt', 'userId'],
  ['clanExpulsionsByUser', 'clanExpulsions', 'userId'],
  ['clanPostsByTime', 'clanPosts', 'clanId', 'createdAt', 'id'],
  ['clanPostsByAuthor', 'clanPosts', 'authorId'],
];

export async function up(db: Db): Promise<void> {
  await db.schema
    .createTable('clans')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('titleId', 'text', pointsAt('titles'))
    .addColumn('genre', 'text')
    .addColumn('ownerId', 'text', pointsAt('users'))
    .addColumn('memberCount', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createTable('clanWords')
    .addColumn('clanId', 'text', belongsTo('clans'))
    .addColumn('word', 'text', required)
    .addPrimaryKeyConstraint('oneRowPerClanWord', ['clanId', 'word'])
    .execute();
  await db.schema
    .createTable('clanMembers')
    .addColumn('clanId', 'text', belongsTo('clans'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('role', 'text', required)
    .addColumn('joinedAt', 'bigint', required)
    .addColumn('precedence', 'bigint', required)
    .addPrimaryKeyConstraint('oneMembershipPerClan', ['clanId', 'userId'])
    .execute();
  await db.schema
    .createTable('clanExpulsions')
    .addColumn('clanId', 'text', belongsTo('clans'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('oneExpulsionPerClan', ['clanId', 'userId'])
    .execute();
  await db.schema
    .createTable('clanPosts')
    .addColumn('id', 'text', primary)
    .addColumn('clanId', 'text', belongsTo('clans'))
    .addColumn('authorId', 'text', belongsTo('users'))
    .addColumn('text', 'text', required)
    .addColumn('mediaKey', 'text')
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  for (const [name, table, ...columns] of INDEXES)
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  await db.schema
    .createIndex('clansByWord')
    .on('clanWords')
    .expression(sql`${bytewise(db, 'word')}, "clanId"`)
    .execute();
}
