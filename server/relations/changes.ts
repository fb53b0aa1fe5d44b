import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import type { Tables, Trx } from '@/server/db/schema';
import { notFound, RefusalError } from '@/types/refusal';
import { MAX_FRIENDS, relationChanged } from '@/types/relations';
import { canSee, orderedPair } from './reach';

type FriendshipState = Tables['friendships']['state'];

/** Holds both users' rows, so that whatever depends on where they stand takes turns. False if one is gone. */
export async function lockPair(trx: Trx, userId: string, otherId: string): Promise<boolean> {
  const both = trx.selectFrom('users').select('id').where('id', 'in', [userId, otherId]).orderBy('id');
  return (await locked(trx, both).execute()).length === 2;
}

function changePair<Result>(
  context: ServerContext,
  userId: string,
  otherId: string,
  change: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  if (userId === otherId) throw new RefusalError('invalid', 'Choose someone other than yourself.', 'userId');
  return context.db.transaction().execute(async (trx) => {
    if (!(await lockPair(trx, userId, otherId))) notFound('user');
    return change(trx);
  });
}

function announce({ realtime }: ServerContext, userId: string, otherId: string): void {
  realtime.toUsers(userId, relationChanged, { userId: otherId });
  realtime.toUsers(otherId, relationChanged, { userId });
}

async function announceEnd(context: ServerContext, userId: string, otherId: string): Promise<void> {
  announce(context, userId, otherId);
  await Promise.all(context.features.map((feature) => feature.onFriendshipEnded?.(context, userId, otherId)));
}

async function requireRoomForFriend(trx: Trx, userId: string): Promise<void> {
  const { count } = await trx
    .selectFrom('friendships')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    // Spelled out, so that the indexes skip the requests that others sent, which have no limit.
    .where((eb) =>
      eb.or(
        [{ userA: userId }, { userB: userId }].flatMap((side) => [
          eb.and({ ...side, state: 'accepted' }),
          eb.and({ ...side, state: 'pending', requestedBy: userId }),
        ]),
      ),
    )
    .executeTakeFirstOrThrow();
  if (count >= MAX_FRIENDS) {
    throw new RefusalError(
      'conflict',
      `You can have ${MAX_FRIENDS} friends and sent requests. Remove one first.`,
    );
  }
}

function deleteFriendship(
  trx: Trx,
  userId: string,
  otherId: string,
): Promise<{ state: FriendshipState } | undefined> {
  return trx
    .deleteFrom('friendships')
    .where((eb) => eb.and(orderedPair(userId, otherId)))
    .returning('state')
    .executeTakeFirst();
}

/** Sends a request, or accepts theirs. Asking again changes nothing. */
export async function addFriend(
  context: ServerContext,
  userId: string,
  otherId: string,
): Promise<FriendshipState> {
  const pair = orderedPair(userId, otherId);
  const { state, isNew } = await changePair(context, userId, otherId, async (trx) => {
    if (!(await canSee(trx, userId, otherId))) notFound('user');
    const current = await trx
      .selectFrom('friendships')
      .select(['state', 'requestedBy'])
      .where((eb) => eb.and(pair))
      .executeTakeFirst();
    if (current?.state === 'accepted' || current?.requestedBy === userId)
      return { state: current.state, isNew: false };
    await requireRoomForFriend(trx, userId);
    const saved = await trx
      .insertInto('friendships')
      .values({ ...pair, state: 'pending', requestedBy: userId, createdAt: context.now() })
      .onConflict((conflict) => conflict.columns(['userA', 'userB']).doUpdateSet({ state: 'accepted' }))
      .returning('state')
      .executeTakeFirstOrThrow();
    return { state: saved.state, isNew: true };
  });
  if (isNew) announce(context, userId, otherId);
  return state;
}

/** Declines, cancels or unfriends, whichever there is to do. */
export async function removeFriend(context: ServerContext, userId: string, otherId: string): Promise<void> {
  const removed = await changePair(context, userId, otherId, (trx) => deleteFriendship(trx, userId, otherId));
  if (removed?.state === 'accepted') await announceEnd(context, userId, otherId);
  else if (removed) announce(context, userId, otherId);
}

export async function block(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  await changePair(context, blockerId, blockedId, async (trx) => {
    await deleteFriendship(trx, blockerId, blockedId);
    await trx
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: context.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  // Also for a repeat, which finishes what a call that broke half-way left undone.
  await announceEnd(context, blockerId, blockedId);
}

export async function unblock(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  const { numDeletedRows } = await context.db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .executeTakeFirst();
  if (numDeletedRows > 0) announce(context, blockerId, blockedId);
}
