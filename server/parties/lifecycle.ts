import { UNJOINED_AFTER_MS } from '@/rules/parties';
import { MINUTE_MS, SECOND_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import type { Trx } from '@/server/db/schema';
import { enqueue, type Job } from '@/server/jobs/job';
import { partyChanged, partyMoves } from '@/types/parties';
import { hasLapsed, isFinished, membersOf, selectParties, timelineOf, type TimedParty } from './party-rows';
import { partyRoom, presentIn } from './presence';
import type { PartyRow } from './tables';

const CHECK_PLAYING_MS = 5 * SECOND_MS;
const CHECK_PAUSED_MS = MINUTE_MS;
/** A dead connection takes the socket layer up to 45 s to notice; missing beats tell sooner. */
const HOST_SILENT_MS = 15 * SECOND_MS;
const ABANDONED_AFTER_MS = { live: 60 * MINUTE_MS, ended: MINUTE_MS };

export type PartyChanges = Partial<PartyRow>;

/** Every open party has one job waiting, so that its deadlines outlive any server. */
export function planCheck(context: ServerContext, trx: Trx, party: PartyRow): Promise<void> {
  const whilePaused =
    party.state === 'scheduled' ? party.startsAt + UNJOINED_AFTER_MS : context.now() + CHECK_PAUSED_MS;
  const runAt = party.paused ? whilePaused : context.now() + CHECK_PLAYING_MS;
  return enqueue(context, trx, checkParty, party.id, { runAt, key: party.id });
}

export function announceParty({ realtime }: ServerContext, party: PartyRow): void {
  const { id: partyId, state } = party;
  const isOpen = party.isOpen === 1;
  realtime.toUsers(membersOf(party), partyChanged, { partyId, state, isOpen, isFinished: isFinished(party) });
  if (!isOpen) realtime.io.in(partyRoom(partyId)).socketsLeave(partyRoom(partyId));
}

/** The one way that a party changes: with its row held, and only while it is open. */
export async function changeParty(
  context: ServerContext,
  partyId: string,
  decide: (party: TimedParty, trx: Trx) => PartyChanges | Promise<PartyChanges>,
): Promise<{ before: TimedParty; after: TimedParty } | undefined> {
  const change = await context.db.transaction().execute(async (trx) => {
    const before = await locked(trx, selectParties(trx).where('id', '=', partyId)).executeTakeFirst();
    if (!before?.isOpen) return undefined;
    const changes = await decide(before, trx);
    if (Object.keys(changes).length > 0)
      await trx.updateTable('parties').set(changes).where('id', '=', partyId).execute();
    const after = { ...before, ...changes };
    if (after.isOpen) await planCheck(context, trx, after);
    return { before, after };
  });
  if (change && (change.before.state !== change.after.state || !change.after.isOpen))
    announceParty(context, change.after);
  return change;
}

/** Like `changeParty`, for a change that may find the host gone and so pause the party. */
export async function changeAndTellPause(
  context: ServerContext,
  partyId: string,
  decide: (party: TimedParty) => PartyChanges,
): Promise<TimedParty | undefined> {
  const change = await changeParty(context, partyId, decide);
  if (change?.after.paused && !change.before.paused)
    context.realtime.toRooms(partyRoom(partyId), partyMoves.pause, { partyId, ...timelineOf(change.after) });
  return change?.after;
}

export function pausedAsOf(party: TimedParty, at: number): PartyChanges {
  if (party.paused) return {};
  return { paused: 1, positionSec: timelineOf(party, at).positionSec, revision: party.revision + 1 };
}

function closed(party: TimedParty, state: 'ended' | 'cancelled', now: number): PartyChanges {
  return { ...pausedAsOf(party, now), isOpen: 0, state: isFinished(party) ? 'ended' : state };
}

export async function cancelParty(context: ServerContext, partyId: string): Promise<void> {
  await changeParty(context, partyId, (party) => closed(party, 'cancelled', context.now()));
}

/** Cancels the user's open parties: all of them, or those with `otherId`. */
export async function cancelPartiesOf(
  context: ServerContext,
  userId: string,
  otherId?: string,
): Promise<void> {
  const open = await context.db
    .selectFrom('parties')
    .selectAll()
    .where((eb) => eb.or([eb.and({ hostId: userId, isOpen: 1 }), eb.and({ guestId: userId, isOpen: 1 })]))
    .execute();
  for (const party of open) {
    if (otherId === undefined || membersOf(party).includes(otherId)) await cancelParty(context, party.id);
  }
}

function afterCheck(party: TimedParty, presentIds: string[], checkedAt: number): PartyChanges {
  if (hasLapsed(party, checkedAt)) return closed(party, 'cancelled', checkedAt);
  const isHostThere = party.hostBeats
    ? checkedAt - party.hostSeenAt < HOST_SILENT_MS
    : presentIds.includes(party.hostId) || party.hostSeenAt >= checkedAt;
  const ofHost = isHostThere
    ? !party.hostBeats && { hostSeenAt: checkedAt }
    : pausedAsOf(party, party.hostSeenAt);
  if (presentIds.length > 0) return { ...ofHost, occupiedAt: checkedAt };
  const allowedMs = ABANDONED_AFTER_MS[isFinished(party) ? 'ended' : 'live'];
  const isAbandoned = party.state !== 'scheduled' && checkedAt - party.occupiedAt >= allowedMs;
  return isAbandoned ? closed(party, 'ended', party.hostSeenAt) : { ...ofHost };
}

export const checkParty: Job<string> = {
  kind: 'check-party',
  async run(context, partyId) {
    const checkedAt = context.now();
    const presentIds = await presentIn(context, partyId);
    await changeAndTellPause(context, partyId, (party) => afterCheck(party, presentIds, checkedAt));
  },
};
