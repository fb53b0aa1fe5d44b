import { toInstant } from '@/rules/time';
import type { Caller } from '@/server/accounts/authenticate';
import { toMember } from '@/server/accounts/users';
import { episodeCardsOf } from '@/server/catalogue/episode-cards';
import type { ServerContext } from '@/server/context';
import { pastCursor, toPage } from '@/server/db/paging';
import { toFlag } from '@/server/db/schema';
import { visibleTo } from '@/server/relations/reach';
import { MAX_COLLECTED } from '@/types/alerts';
import type { Paged } from '@/types/common';
import type { Party, PartyShelf } from '@/types/parties';
import { notFound } from '@/types/refusal';
import { friendIn, isFinished, loadOwnParty, selectParties, timelineOf, type TimedParty } from './party-rows';

const PAGE_SIZE = 30;

async function toParties(context: ServerContext, userId: string, rows: TimedParty[]): Promise<Party[]> {
  if (rows.length === 0) return [];
  const episodes = await episodeCardsOf(
    context,
    rows.map((row) => row.episodeId),
  );
  const friends = await context.db
    .selectFrom('users')
    .select(['id', 'username', 'avatarKey'])
    .where(
      'id',
      'in',
      rows.map((row) => friendIn(row, userId)),
    )
    .where(visibleTo(userId, 'users.id'))
    .execute();
  return rows.flatMap((row) => {
    const episode = episodes.get(row.episodeId);
    const friend = friends.find(({ id }) => id === friendIn(row, userId));
    if (!episode || !friend) return [];
    return {
      ...row,
      ...timelineOf(row, context.now()),
      startsAt: toInstant(row.startsAt),
      isOpen: row.isOpen === 1,
      isFinished: isFinished(row),
      friend: toMember(context, friend),
      episode,
    };
  });
}

export async function readParty(context: ServerContext, userId: string, partyId: string): Promise<Party> {
  const [party] = await toParties(context, userId, [await loadOwnParty(context.db, userId, partyId)]);
  return party ?? notFound('party');
}

export async function listParties(
  context: ServerContext,
  userId: string,
  { shelf, cursor }: { shelf: PartyShelf; cursor?: string },
): Promise<Paged<Party>> {
  const isOpen = shelf === 'open';
  const order = isOpen ? 'asc' : 'desc';
  // One read for each role, so that each walks its own index.
  function inRole(own: 'hostId' | 'guestId', other: 'hostId' | 'guestId'): Promise<TimedParty[]> {
    return selectParties(context.db)
      .where(own, '=', userId)
      .where('isOpen', '=', toFlag(isOpen))
      .where(visibleTo(userId, `parties.${other}`))
      .where(pastCursor(cursor, ['startsAt', 'id'], order))
      .orderBy('startsAt', order)
      .orderBy('id', order)
      .limit(PAGE_SIZE + 1)
      .execute();
  }
  const rows = [...(await inRole('hostId', 'guestId')), ...(await inRole('guestId', 'hostId'))];
  rows.sort((a, b) => a.startsAt - b.startsAt || (a.id < b.id ? -1 : 1));
  if (!isOpen) rows.reverse();
  const page = toPage(
    rows,
    PAGE_SIZE,
    (row) => [row.startsAt, row.id],
    (row) => row,
  );
  return { ...page, items: await toParties(context, userId, page.items) };
}

/** An invitation waits for each sign-in until that device names it in `shown`. */
export async function collectInvitations(
  context: ServerContext,
  { id, sessionId }: Caller,
  shown: string[],
): Promise<Party[]> {
  const { db } = context;
  const given = db.selectFrom('partyInvitations').select('partyId').where('sessionId', '=', sessionId);
  const waiting = await selectParties(db)
    .where((eb) => eb.and({ guestId: id, isOpen: 1 as const, state: 'scheduled' as const }))
    .where('id', 'not in', given)
    .orderBy('startsAt')
    .limit(MAX_COLLECTED)
    .execute();
  const delivered = waiting.filter((party) => shown.includes(party.id));
  if (delivered.length > 0)
    await db
      .insertInto('partyInvitations')
      .values(delivered.map((party) => ({ sessionId, partyId: party.id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  const unshown = waiting.filter((party) => !shown.includes(party.id));
  return toParties(context, id, unshown);
}
