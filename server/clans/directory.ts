import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { searchWords } from '@/rules/search-text';
import { loadTitleSummaries } from '@/server/catalogue/title-summaries';
import type { ServerContext } from '@/server/context';
import { pastCursor, toPage } from '@/server/db/paging';
import { bytewise } from '@/server/db/portable';
import type { Db, Tables } from '@/server/db/schema';
import type { Clan } from '@/types/clans';
import type { Paged } from '@/types/common';
import { notFound } from '@/types/refusal';
import type { ClanRow } from './tables';

const PAGE_SIZE = 30;
const MAX_WORD_LENGTH = 40;
const MAX_SEARCH_WORDS = 8;
/** Up to this many matches are fetched and sorted. With more, walking the clans by size soon fills a page. */
const FEW_MATCHES = 500;

export function clanWordsOf(text: string): string[] {
  return [...new Set(searchWords(text).map((word) => [...word].slice(0, MAX_WORD_LENGTH).join('')))];
}

function clansWithWord(db: Db, prefix: string): SelectQueryBuilder<Tables, 'clanWords', { clanId: string }> {
  const word = bytewise(db, 'word');
  return db
    .selectFrom('clanWords')
    .select('clanId')
    .where(word, '>=', prefix)
    .where(word, '<', `${prefix}\u{10FFFF}`);
}

async function matching(db: Db, prefix: string): Promise<Expression<SqlBool>> {
  const matches = await clansWithWord(db, prefix)
    .limit(FEW_MATCHES + 1)
    .execute();
  if (matches.length === 0) return sql`1 = 0`;
  if (matches.length <= FEW_MATCHES)
    return sql`"clans"."id" in (${sql.join(matches.map(({ clanId }) => clanId))})`;
  // A scalar subquery, because planners rewrite `exists` into a join that reads every match.
  return sql`${clansWithWord(db, prefix).where('clanId', '=', sql.ref<string>('clans.id')).limit(1)} is not null`;
}

/** Adds what a row lacks: its title, and the viewer's role. */
async function describer(
  context: ServerContext,
  userId: string,
  rows: ClanRow[],
): Promise<(row: ClanRow) => Clan> {
  const titles = await loadTitleSummaries(
    context,
    rows.flatMap(({ titleId }) => titleId ?? []),
  );
  const seats = await context.db
    .selectFrom('clanMembers')
    .select(['clanId', 'role'])
    .where('userId', '=', userId)
    // The blank keeps the list valid when there are no rows.
    .where('clanId', 'in', ['', ...rows.map(({ id }) => id)])
    .execute();
  return (row) => {
    const title = titles.get(row.titleId ?? '');
    const role = seats.find(({ clanId }) => clanId === row.id)?.role ?? null;
    return { ...row, titleName: title?.name ?? null, coverUrl: title?.coverUrl ?? null, role };
  };
}

export async function loadClan(context: ServerContext, userId: string, clanId: string): Promise<Clan> {
  const row =
    (await context.db.selectFrom('clans').selectAll().where('id', '=', clanId).executeTakeFirst()) ??
    notFound('clan');
  return (await describer(context, userId, [row]))(row);
}

export async function discoverClans(
  context: ServerContext,
  userId: string,
  text: string,
  cursor?: string,
): Promise<Paged<Clan>> {
  let query = context.db
    .selectFrom('clans')
    .selectAll()
    .where(pastCursor(cursor, ['memberCount', 'id']))
    .orderBy('memberCount', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  for (const prefix of clanWordsOf(text).slice(0, MAX_SEARCH_WORDS))
    query = query.where(await matching(context.db, prefix));
  const rows = await query.execute();
  return toPage(rows, PAGE_SIZE, (row) => [row.memberCount, row.id], await describer(context, userId, rows));
}

export async function listJoinedClans(
  context: ServerContext,
  userId: string,
  cursor?: string,
): Promise<Paged<Clan>> {
  const rows = await context.db
    .selectFrom('clanMembers')
    .innerJoin('clans', 'clans.id', 'clanMembers.clanId')
    .selectAll('clans')
    .select('joinedAt')
    .where('userId', '=', userId)
    .where(pastCursor(cursor, ['joinedAt', 'clanId']))
    .orderBy('joinedAt', 'desc')
    .orderBy('clanId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, (row) => [row.joinedAt, row.id], await describer(context, userId, rows));
}
