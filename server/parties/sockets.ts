import { SECOND_MS } from '@/rules/time';
import type { ServerContext } from '@/server/context';
import { toFlag } from '@/server/db/schema';
import { refusalPastEnd } from '@/server/progress/apply-positions';
import type { Connection, SocketRouter } from '@/server/realtime/socket-router';
import {
  joinParty,
  leaveParty,
  PARTY_ACTIONS,
  partyBeat,
  partyCommands,
  partyMoves,
  sendPartyComment,
  type PartyAction,
  type PartyCommand,
  type PartyTimeline,
} from '@/types/parties';
import { RefusalError } from '@/types/refusal';
import { arrive, depart, loadOpenParty, partyIsOver } from './attendance';
import { addComment } from './comments';
import { changeParty } from './lifecycle';
import { loadOwnParty, timelineOf, type TimedParty } from './party-rows';
import { partyIdsIn, partyRoom } from './presence';

/** A host's stamp is believed for this much delay at most, so that a wrong clock does little harm. */
const LONGEST_DELAY_MS = 5 * SECOND_MS;

export function partySockets(router: SocketRouter, context: ServerContext): void {
  /** Acting in a party is being in it, whether or not `party:join` came first. */
  async function takePart(connection: Connection, party: TimedParty): Promise<TimedParty> {
    if (connection.socket.rooms.has(partyRoom(party.id))) return party;
    return (await arrive(context, connection, party.id)).party;
  }

  async function command(
    connection: Connection,
    action: PartyAction,
    sent: PartyCommand,
  ): Promise<PartyTimeline> {
    const { partyId } = sent;
    const now = context.now();
    const party = await loadOpenParty(context, connection.caller.id, partyId);
    if (party.hostId !== connection.caller.id)
      throw new RefusalError('forbidden', 'Only the host can play, pause or seek.');
    const pastEnd = refusalPastEnd(sent.positionSec, party.durationSec);
    if (pastEnd) throw pastEnd;
    await takePart(connection, party);
    const change = await changeParty(context, partyId, ({ revision }) => ({
      positionSec: Math.min(sent.positionSec, party.durationSec),
      positionAt: Math.round(Math.min(Math.max(sent.at ?? now, now - LONGEST_DELAY_MS), now)),
      ...((action === 'play' || action === 'pause') && { paused: toFlag(action === 'pause') }),
      revision: revision + 1,
      hostSeenAt: context.now(),
    }));
    const timeline = timelineOf(change?.after ?? partyIsOver());
    connection.socket.to(partyRoom(partyId)).emit(partyMoves[action].name, { partyId, ...timeline });
    return timeline;
  }

  for (const action of PARTY_ACTIONS)
    router.handle(partyCommands[action], (call) => command(call, action, call.payload));

  router.handle(joinParty, async (call) => {
    const { id } = await loadOpenParty(context, call.caller.id, call.payload.partyId);
    const { party, presentIds } = await arrive(context, call, id);
    return { ...timelineOf(party, context.now()), presentIds };
  });

  router.handle(partyBeat, async (call) => {
    const party = await takePart(call, await loadOpenParty(context, call.caller.id, call.payload.partyId));
    if (party.hostId === call.caller.id) {
      const heard = { hostSeenAt: context.now(), hostBeats: 1 } as const;
      await context.db.updateTable('parties').set(heard).where('id', '=', party.id).execute();
    }
    return timelineOf(party, context.now());
  });

  router.handle(sendPartyComment, async (call) => {
    const party = await takePart(call, await loadOpenParty(context, call.caller.id, call.payload.partyId));
    return addComment(context, party, { ...call.payload, userId: call.caller.id });
  });

  router.handle(leaveParty, async (call) => {
    const { id } = await loadOwnParty(context.db, call.caller.id, call.payload.partyId);
    if (call.socket.rooms.has(partyRoom(id))) await depart(context, call, id);
  });

  router.onDisconnect((connection) =>
    Promise.all(partyIdsIn(connection.socket.rooms).map((partyId) => depart(context, connection, partyId))),
  );
}
