import { outranks, precedenceOf } from '@/rules/clans';
import { signInAgain } from '@/server/accounts/authenticate';
import { lockUser } from '@/server/accounts/users';
import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import { removeFilesAfterCommit } from '@/server/storage/remove-files';
import type { ClanRole, GivenRole } from '@/types/clans';
import { notFound, RefusalError } from '@/types/refusal';
import { announceClan, announceDeparture, findMember, lockClan, requireModerator, type Seat } from './access';
import type { ClanMemberRow } from './tables';

/** An account that is being deleted must not take a seat after its seats have been given up. */
export async function holdAccount(trx: Trx, userId: string): Promise<void> {
  if ((await lockUser(trx, userId))?.state !== 'active') signInAgain();
}

async function changeCount(trx: Trx, clanId: string, step: 1 | -1): Promise<void> {
  await trx
    .updateTable('clans')
    .set((eb) => ({ memberCount: eb('memberCount', '+', step) }))
    .where('id', '=', clanId)
    .execute();
}

export async function seatMember(trx: Trx, seat: Seat, role: ClanRole, joinedAt: number): Promise<void> {
  await trx
    .insertInto('clanMembers')
    .values({ ...seat, role, joinedAt, precedence: precedenceOf(role, joinedAt) })
    .execute();
  await changeCount(trx, seat.clanId, 1);
}

async function unseatMember(trx: Trx, { clanId, userId }: Seat): Promise<void> {
  await trx
    .deleteFrom('clanMembers')
    .where((eb) => eb.and({ clanId, userId }))
    .execute();
  await changeCount(trx, clanId, -1);
}

async function giveRole(
  trx: Trx,
  { clanId, userId, joinedAt }: ClanMemberRow,
  role: ClanRole,
  now: number,
): Promise<void> {
  const precedence = precedenceOf(role, role === 'member' ? joinedAt : now);
  await trx
    .updateTable('clanMembers')
    .set({ role, precedence })
    .where((eb) => eb.and({ clanId, userId }))
    .execute();
}

/** To the longest-serving moderator, or else member. With nobody left, the clan goes. */
async function passOn(context: ServerContext, trx: Trx, clanId: string): Promise<void> {
  const heir = await trx
    .selectFrom('clanMembers')
    .selectAll()
    .where('clanId', '=', clanId)
    .orderBy('precedence')
    .orderBy('userId')
    .limit(1)
    .executeTakeFirst();
  if (heir) {
    await giveRole(trx, heir, 'owner', context.now());
    await trx.updateTable('clans').set({ ownerId: heir.userId }).where('id', '=', clanId).execute();
    return;
  }
  const pictures = await trx
    .selectFrom('clanPosts')
    .select('mediaKey')
    .where('clanId', '=', clanId)
    .where('mediaKey', 'is not', null)
    .execute();
  await removeFilesAfterCommit(
    context,
    trx,
    pictures.map(({ mediaKey }) => mediaKey),
  );
  await trx.deleteFrom('clans').where('id', '=', clanId).execute();
}

export async function joinClan(context: ServerContext, seat: Seat): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    await holdAccount(trx, seat.userId);
    if (!(await lockClan(trx, seat.clanId))) notFound('clan');
    if (
      await trx
        .selectFrom('clanExpulsions')
        .select('userId')
        .where((eb) => eb.and(seat))
        .executeTakeFirst()
    ) {
      throw new RefusalError(
        'forbidden',
        'You were removed from this clan. Only its moderators can let you back.',
      );
    }
    if (!(await findMember(trx, seat))) await seatMember(trx, seat, 'member', context.now());
  });
  announceClan(context, seat.clanId, seat.userId);
}

/** Leaving again, or leaving a clan that has gone, changes nothing. */
export async function leaveClan(context: ServerContext, seat: Seat): Promise<void> {
  const hasLeft = await context.db.transaction().execute(async (trx) => {
    await lockClan(trx, seat.clanId);
    const member = await findMember(trx, seat);
    if (member) await unseatMember(trx, seat);
    if (member?.role === 'owner') await passOn(context, trx, seat.clanId);
    return member !== undefined;
  });
  if (hasLeft) announceDeparture(context, seat);
}

export async function leaveEveryClan(context: ServerContext, userId: string): Promise<void> {
  const seats = await context.db
    .selectFrom('clanMembers')
    .select(['clanId', 'userId'])
    .where('userId', '=', userId)
    .execute();
  for (const seat of seats) await leaveClan(context, seat);
}

async function manageMember(
  context: ServerContext,
  actor: Seat,
  userId: string,
  change: (trx: Trx, member: ClanMemberRow) => Promise<void>,
): Promise<void> {
  const { clanId } = actor;
  await context.db.transaction().execute(async (trx) => {
    await lockClan(trx, clanId);
    const { role } = await requireModerator(trx, actor);
    const member = (await findMember(trx, { clanId, userId })) ?? notFound('member');
    if (!outranks(role, member.role))
      throw new RefusalError('forbidden', 'You can only manage members of lower rank.');
    await change(trx, member);
  });
}

export async function setRole(
  context: ServerContext,
  actor: Seat,
  userId: string,
  role: GivenRole,
): Promise<void> {
  await manageMember(context, actor, userId, async (trx, member) => {
    if (member.role !== role) await giveRole(trx, member, role, context.now());
  });
  announceClan(context, actor.clanId, userId);
}

export async function expel(context: ServerContext, actor: Seat, userId: string): Promise<void> {
  await manageMember(context, actor, userId, async (trx, member) => {
    await unseatMember(trx, member);
    await trx
      .insertInto('clanExpulsions')
      .values({ clanId: actor.clanId, userId, createdAt: context.now() })
      .execute();
  });
  announceDeparture(context, { clanId: actor.clanId, userId });
}

export async function readmit(context: ServerContext, actor: Seat, userId: string): Promise<void> {
  const { clanId } = await requireModerator(context.db, actor);
  await context.db
    .deleteFrom('clanExpulsions')
    .where((eb) => eb.and({ clanId, userId }))
    .execute();
  announceClan(context, clanId);
}
