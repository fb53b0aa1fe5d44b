import { moderates } from '@/rules/clans';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import type { Db, Trx } from '@/server/db/schema';
import { userRoom } from '@/server/realtime/realtime';
import { clanChanged } from '@/types/clans';
import { notFound, RefusalError } from '@/types/refusal';
import type { ClanMemberRow } from './tables';

export type Seat = Pick<ClanMemberRow, 'clanId' | 'userId'>;

export const CLAN_ROOM_PREFIX = 'clan:';

/** Tells those who have the clan open, and the devices of the members whom the change is about. */
export function announceClan({ realtime }: ServerContext, clanId: string, ...userIds: string[]): void {
  realtime.toRooms([CLAN_ROOM_PREFIX + clanId, ...userIds.map(userRoom)], clanChanged, { clanId });
}

/** Tells everyone that a member has gone, whose devices then hear no more of the clan. */
export function announceDeparture(context: ServerContext, { clanId, userId }: Seat): void {
  announceClan(context, clanId, userId);
  context.realtime.io.in(userRoom(userId)).socketsLeave(CLAN_ROOM_PREFIX + clanId);
}

/** Changes to one clan take turns, which keeps its count and its one owner right. False if it is gone. */
export async function lockClan(trx: Trx, clanId: string): Promise<boolean> {
  const query = trx.selectFrom('clans').select('id').where('id', '=', clanId);
  return (await locked(trx, query).executeTakeFirst()) !== undefined;
}

export function findMember(db: Db, seat: Seat): Promise<ClanMemberRow | undefined> {
  return db
    .selectFrom('clanMembers')
    .selectAll()
    .where((eb) => eb.and(seat))
    .executeTakeFirst();
}

export async function requireMember(db: Db, seat: Seat): Promise<ClanMemberRow> {
  const member = await findMember(db, seat);
  if (member) return member;
  if (!(await db.selectFrom('clans').select('id').where('id', '=', seat.clanId).executeTakeFirst()))
    notFound('clan');
  throw new RefusalError('forbidden', 'Join this clan first.');
}

export async function requireModerator(db: Db, seat: Seat): Promise<ClanMemberRow> {
  const member = await requireMember(db, seat);
  if (moderates(member.role)) return member;
  throw new RefusalError('forbidden', 'Only the clan’s owner and moderators can do that.');
}
