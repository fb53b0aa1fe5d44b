import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/rules/time';
import { episodeCardsOf } from '@/server/catalogue/episode-cards';
import type { ServerContext } from '@/server/context';
import type { Trx } from '@/server/db/schema';
import type { Router } from '@/server/http/router';
import { lockPair } from '@/server/relations/changes';
import { requireFriends } from '@/server/relations/reach';
import { MAX_HOSTED_PARTIES, partyEndpoints, type PartyPlan } from '@/types/parties';
import { notFound, RefusalError } from '@/types/refusal';
import { listComments } from './comments';
import { announceParty, cancelParty, planCheck } from './lifecycle';
import { collectInvitations, listParties, readParty } from './listing';
import { hasLapsed, loadOwnParty } from './party-rows';
import type { PartyRow } from './tables';

const FURTHEST_AHEAD_MS = 366 * DAY_MS;

async function requireRoomForParty(trx: Trx, hostId: string): Promise<void> {
  const { count } = await trx
    .selectFrom('parties')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ hostId, isOpen: 1 as const }))
    .executeTakeFirstOrThrow();
  if (count >= MAX_HOSTED_PARTIES)
    throw new RefusalError(
      'conflict',
      `You can host ${MAX_HOSTED_PARTIES} planned parties. Cancel one first.`,
    );
}

async function scheduleParty(context: ServerContext, hostId: string, plan: PartyPlan): Promise<string> {
  const now = context.now();
  const party: PartyRow = {
    ...plan,
    id: randomUUID(),
    hostId,
    startsAt: Date.parse(plan.startsAt),
    state: 'scheduled',
    isOpen: 1,
    positionSec: 0,
    positionAt: now,
    paused: 1,
    revision: 0,
    hostSeenAt: 0,
    hostBeats: 0,
    occupiedAt: now,
    hostCompleted: 0,
    guestCompleted: 0,
  };
  if (hasLapsed(party, now)) throw new RefusalError('invalid', 'That time has passed.', 'startsAt');
  if (party.startsAt > now + FURTHEST_AHEAD_MS)
    throw new RefusalError('invalid', 'Choose a time within a year.', 'startsAt');
  if (!(await episodeCardsOf(context, [plan.episodeId])).has(plan.episodeId)) notFound('episode');
  await context.db.transaction().execute(async (trx) => {
    // Takes turns with a block, which would otherwise miss this party when it cancels the pair's.
    await lockPair(trx, hostId, plan.guestId);
    await requireFriends(trx, hostId, plan.guestId);
    await requireRoomForParty(trx, hostId);
    await trx.insertInto('parties').values(party).execute();
    await planCheck(context, trx, party);
  });
  announceParty(context, party);
  return party.id;
}

export function partyRoutes(router: Router, context: ServerContext): void {
  router.handle(partyEndpoints.schedule, async ({ caller, body }) =>
    readParty(context, caller.id, await scheduleParty(context, caller.id, body)),
  );
  router.handle(partyEndpoints.list, ({ caller, query }) => listParties(context, caller.id, query));
  router.handle(partyEndpoints.read, ({ caller, params }) => readParty(context, caller.id, params.id));
  router.handle(partyEndpoints.cancel, async ({ caller, params }) => {
    await loadOwnParty(context.db, caller.id, params.id);
    await cancelParty(context, params.id);
    return readParty(context, caller.id, params.id);
  });
  router.handle(partyEndpoints.comments, ({ caller, params, query }) =>
    listComments(context, caller.id, params.id, query.cursor),
  );
  router.handle(partyEndpoints.collectInvitations, async ({ caller, body }) => ({
    items: await collectInvitations(context, caller, body.shown),
  }));
}
