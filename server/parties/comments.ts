import { randomUUID } from 'node:crypto';
import { toInstant } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { byTime, pastCursor, toPage } from '@/server/db/paging';
import { visibleTo } from '@/server/relations/reach';
import type { Paged } from '@/types/common';
import { partyCommented, type PartyComment } from '@/types/parties';
import { loadOwnParty, timelineOf, type TimedParty } from './party-rows';
import { partyRoom } from './presence';
import type { PartyCommentRow } from './tables';

const PAGE_SIZE = 50;

function toComment({ id, partyId, userId, text, atSec, createdAt }: PartyCommentRow): PartyComment {
  return { id, partyId, userId, text, atSec, createdAt: toInstant(createdAt) };
}

/** Sent again with the same `clientId`, it answers with the stored comment and tells nobody. */
export async function addComment(
  context: ServerContext,
  party: TimedParty,
  sent: Pick<PartyCommentRow, 'partyId' | 'userId' | 'clientId' | 'text'>,
): Promise<PartyComment> {
  const id = randomUUID();
  const createdAt = context.now();
  const stored = await context.db
    .insertInto('partyComments')
    .values({
      ...sent,
      id,
      createdAt,
      state: 'live',
      atSec: Math.floor(timelineOf(party, createdAt).positionSec),
    })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'partyId', 'clientId']).doUpdateSet({ clientId: sent.clientId }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  const comment = toComment(stored);
  if (stored.id === id) context.realtime.toRooms(partyRoom(party.id), partyCommented, comment);
  return comment;
}

export async function listComments(
  { db }: ServerContext,
  userId: string,
  partyId: string,
  cursor: string | undefined,
): Promise<Paged<PartyComment>> {
  await loadOwnParty(db, userId, partyId);
  const query = db
    .selectFrom('partyComments')
    .selectAll()
    .where('partyId', '=', partyId)
    .where('state', '=', 'live')
    .where(visibleTo(userId, 'partyComments.userId'))
    .where(pastCursor(cursor, ['createdAt', 'id']))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  return toPage(await query.execute(), PAGE_SIZE, byTime, toComment);
}
