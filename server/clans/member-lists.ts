import { MEMBER_COLUMNS, toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, toPage } from '@/server/db/paging';
import { visibleTo } from '@/server/relations/reach';
import type { Member } from '@/types/accounts';
import type { ClanMember } from '@/types/clans';
import type { Paged } from '@/types/common';
import { requireMember, requireModerator, type Seat } from './access';

const PAGE_SIZE = 50;

export async function listMembers(
  context: ServerContext,
  viewer: Seat,
  cursor?: string,
): Promise<Paged<ClanMember>> {
  await requireMember(context.db, viewer);
  const rows = await context.db
    .selectFrom('clanMembers')
    .innerJoin('users', 'users.id', 'clanMembers.userId')
    .select([...MEMBER_COLUMNS, 'clanMembers.role', 'precedence'])
    .where('clanId', '=', viewer.clanId)
    .where(visibleTo(viewer.userId, 'clanMembers.userId'))
    .where(pastCursor(cursor, ['precedence', 'userId'], 'asc'))
    .orderBy('precedence')
    .orderBy('userId')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(
    rows,
    PAGE_SIZE,
    (row) => [row.precedence, row.id],
    (row) => ({ ...toMember(context, row), role: row.role }),
  );
}

export async function listExpelled(
  context: ServerContext,
  viewer: Seat,
  cursor?: string,
): Promise<Paged<Member>> {
  await requireModerator(context.db, viewer);
  const rows = await context.db
    .selectFrom('clanExpulsions as expulsion')
    .innerJoin('users', 'users.id', 'expulsion.userId')
    .select([...MEMBER_COLUMNS, 'expulsion.createdAt'])
    .where('clanId', '=', viewer.clanId)
    .where(visibleTo(viewer.userId, 'expulsion.userId'))
    .where(pastCursor(cursor, ['expulsion.createdAt', 'userId']))
    .orderBy('expulsion.createdAt', 'desc')
    .orderBy('userId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, byTime, (row) => toMember(context, row));
}
