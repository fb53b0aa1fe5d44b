import { MEMBER_COLUMNS, toMember } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, readCursor, toPage, type Cursor } from '@/server/db/paging';
import { bytewise } from '@/server/db/portable';
import type { Member } from '@/types/accounts';
import type { Paged } from '@/types/common';
import type { Direction, Person, Relation } from '@/types/relations';
import { friendPairsOf, visibleTo } from './reach';

const PAGE_SIZE = 50;

const byName = ({ username }: { username: string }): Cursor => [0, username.toLowerCase()];
const lastNameOf = (cursor: string | undefined): string => readCursor(cursor)?.[1] ?? '';

async function relationsWith(
  { db }: ServerContext,
  userId: string,
  otherIds: string[],
): Promise<Map<string, Relation>> {
  if (otherIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('friendships')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('userA', '=', userId).and('userB', 'in', otherIds),
        eb('userB', '=', userId).and('userA', 'in', otherIds),
      ]),
    )
    .execute();
  return new Map(
    rows.map(({ userA, userB, state, requestedBy }) => {
      const request = requestedBy === userId ? 'sent' : 'received';
      return [userA === userId ? userB : userA, state === 'accepted' ? 'friend' : request];
    }),
  );
}

export async function searchPeople(
  context: ServerContext,
  userId: string,
  text: string,
  cursor?: string,
): Promise<Paged<Person>> {
  const prefix = text.replace(/^@/, '').toLowerCase();
  if (!/^\w+$/.test(prefix)) return { items: [] };
  const name = bytewise(context.db, 'users.usernameKey');
  const lastName = lastNameOf(cursor);
  const rows = await context.db
    .selectFrom('users')
    .select(MEMBER_COLUMNS)
    // A range, so that the index finds it: "~" sorts after all that a username may hold.
    .where((eb) => (lastName < prefix ? eb(name, '>=', prefix) : eb(name, '>', lastName)))
    .where(name, '<', `${prefix}~`)
    .where('users.id', '<>', userId)
    .where(visibleTo(userId, 'users.id'))
    .orderBy(name)
    .limit(PAGE_SIZE + 1)
    .execute();
  const relations = await relationsWith(
    context,
    userId,
    rows.map(({ id }) => id),
  );
  return toPage(rows, PAGE_SIZE, byName, (row) => ({
    ...toMember(context, row),
    relation: relations.get(row.id) ?? 'none',
  }));
}

export async function listFriends(
  context: ServerContext,
  userId: string,
  cursor?: string,
): Promise<Paged<Person>> {
  const rows = await context.db
    .selectFrom(friendPairsOf(context.db, [userId]).as('pair'))
    .innerJoin('users', 'users.id', 'pair.friendId')
    .select(MEMBER_COLUMNS)
    // By an expression, or the planner may walk every username in order to find a few friends.
    .where((eb) => eb(eb.fn<string>('lower', ['users.username']), '>', lastNameOf(cursor)))
    .orderBy((eb) => eb.fn('lower', ['users.username']))
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, byName, (row) => ({ ...toMember(context, row), relation: 'friend' }));
}

export async function listRequests(
  context: ServerContext,
  userId: string,
  direction: Direction,
  cursor?: string,
): Promise<Paged<Person>> {
  const side = (own: 'userA' | 'userB', other: 'userA' | 'userB') =>
    context.db
      .selectFrom('friendships')
      .innerJoin('users', 'users.id', `friendships.${other}`)
      .select([...MEMBER_COLUMNS, 'friendships.createdAt'])
      .where(own, '=', userId)
      .where('friendships.state', '=', 'pending')
      .where('requestedBy', direction === 'sent' ? '=' : '<>', userId)
      .where(visibleTo(userId, 'users.id'))
      .where(pastCursor(cursor, ['friendships.createdAt', other]))
      .orderBy('friendships.createdAt', 'desc')
      .orderBy(other, 'desc')
      .limit(PAGE_SIZE + 1);
  const rows = await context.db
    .selectFrom(side('userA', 'userB').as('first'))
    .selectAll()
    .unionAll(context.db.selectFrom(side('userB', 'userA').as('second')).selectAll())
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return toPage(rows, PAGE_SIZE, byTime, (row) => ({ ...toMember(context, row), relation: direction }));
}

export async function listBlocked(
  context: ServerContext,
  userId: string,
  cursor?: string,
): Promise<Paged<Member>> {
  const rows = await context.db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select([...MEMBER_COLUMNS, 'blocks.createdAt'])
    .where('blockerId', '=', userId)
    .where('users.state', '<>', 'deleted')
    .where(pastCursor(cursor, ['blocks.createdAt', 'blockedId']))
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, byTime, (row) => toMember(context, row));
}
