import type { SelectQueryBuilder } from 'kysely';
import { positionAt, UNJOINED_AFTER_MS } from '@/rules/parties';
import type { Db, Tables } from '@/server/db/schema';
import type { PartyTimeline } from '@/types/parties';
import { notFound } from '@/types/refusal';
import type { PartyRow } from './tables';

export type TimedParty = PartyRow & { durationSec: number };

export function selectParties(db: Db): SelectQueryBuilder<Tables, 'parties', TimedParty> {
  return db
    .selectFrom('parties')
    .selectAll('parties')
    .select((eb) =>
      eb
        .selectFrom('episodes')
        .select('durationSec')
        .whereRef('episodes.id', '=', 'parties.episodeId')
        .$asScalar()
        .$notNull()
        .as('durationSec'),
    );
}

/** To anyone but its two members, a party does not exist. */
export async function loadOwnParty(db: Db, userId: string, partyId: string): Promise<TimedParty> {
  const party = await selectParties(db).where('id', '=', partyId).executeTakeFirst();
  return party && membersOf(party).includes(userId) ? party : notFound('party');
}

export function membersOf(party: PartyRow): string[] {
  return [party.hostId, party.guestId];
}

export function friendIn(party: PartyRow, userId: string): string {
  return party.hostId === userId ? party.guestId : party.hostId;
}

export function isFinished(party: PartyRow): boolean {
  return party.hostCompleted === 1 && party.guestCompleted === 1;
}

export function hasLapsed(party: Pick<PartyRow, 'state' | 'startsAt'>, now: number): boolean {
  return party.state === 'scheduled' && now >= party.startsAt + UNJOINED_AFTER_MS;
}

/** As of `at`, or else as the host last gave it. */
export function timelineOf(party: TimedParty, at = party.positionAt): PartyTimeline {
  const stored = { positionSec: party.positionSec, paused: party.paused === 1, at: party.positionAt };
  return { ...stored, positionSec: positionAt(stored, at, party.durationSec), at, revision: party.revision };
}
