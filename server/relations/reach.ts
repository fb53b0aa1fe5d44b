import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Db, Tables } from '@/server/db/schema';
import { RefusalError } from '@/types/refusal';

// The one answer to "may A see or reach B?", for HTTP and sockets alike.

export function orderedPair(userId: string, otherId: string): { userA: string; userB: string } {
  return userId < otherId ? { userA: userId, userB: otherId } : { userA: otherId, userB: userId };
}

/** A condition for any list: the user in `userColumn` still exists, and neither has blocked the other. */
export function visibleTo(viewerId: string | Expression<string>, userColumn: string): Expression<SqlBool> {
  const other = sql.ref(userColumn);
  return sql<SqlBool>`(
    not exists (select 1 from "blocks" "own" where "own"."blockerId" = ${viewerId} and "own"."blockedId" = ${other})
    and not exists (select 1 from "blocks" "their" where "their"."blockerId" = ${other} and "their"."blockedId" = ${viewerId})
    and not exists (select 1 from "users" "gone" where "gone"."id" = ${other} and "gone"."state" = 'deleted')
  )`;
}

/** Everyone whom a block hides from the viewer, as a query to run or to nest. */
export function blockedEitherWay(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<Tables, 'blocks', { id: string }> {
  return db
    .selectFrom('blocks')
    .select('blockedId as id')
    .where('blockerId', '=', viewerId)
    .unionAll(db.selectFrom('blocks').select('blockerId as id').where('blockedId', '=', viewerId));
}

export async function canSee(db: Db, viewerId: string, otherId: string): Promise<boolean> {
  const query = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', otherId)
    .where(visibleTo(viewerId, 'users.id'));
  return (await query.executeTakeFirst()) !== undefined;
}

/** Each of the users beside each of their accepted friends, who may be messaged, called or invited. */
export function friendPairsOf(
  db: Db,
  userIds: string[],
): SelectQueryBuilder<Tables, 'friendships', { userId: string; friendId: string }> {
  const side = (own: 'userA' | 'userB', other: 'userA' | 'userB') =>
    db
      .selectFrom('friendships')
      .select((eb) => [eb.ref(own).as('userId'), eb.ref(other).as('friendId')])
      .where(own, 'in', userIds)
      .where('state', '=', 'accepted')
      .where((eb) => visibleTo(eb.ref(`friendships.${own}`), `friendships.${other}`));
  return side('userA', 'userB').unionAll(side('userB', 'userA'));
}

export async function friendIdsOf(db: Db, userId: string): Promise<string[]> {
  return (await friendPairsOf(db, [userId]).execute()).map(({ friendId }) => friendId);
}

/** The refusal is the same for a stranger and a block, so that it does not reveal the block. */
export async function requireFriends(db: Db, userId: string, otherId: string): Promise<void> {
  const friendship = await db
    .selectFrom('friendships')
    .select('state')
    .where((eb) => eb.and({ ...orderedPair(userId, otherId), state: 'accepted' as const }))
    .where(visibleTo(userId, userId < otherId ? 'friendships.userB' : 'friendships.userA'))
    .executeTakeFirst();
  if (!friendship) throw new RefusalError('forbidden', 'You can only do that with a friend.');
}

/** For a list's rows: the user in `userColumn` is the viewer's accepted friend. Use it beside `visibleTo`. */
export function friendOf(viewerId: string, userColumn: string): RawBuilder<SqlBool> {
  const other = sql.ref(userColumn);
  return sql<SqlBool>`exists (
    select 1 from "friendships" "tie" where "tie"."state" = 'accepted' and (
      ("tie"."userA" = ${viewerId} and "tie"."userB" = ${other}) or ("tie"."userA" = ${other} and "tie"."userB" = ${viewerId})
    )
  )`;
}
