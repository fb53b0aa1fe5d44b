import { sql } from 'kysely';
import { JOIN_AHEAD_MS, PARTY_XP } from '@/rules/parties';
import { announceAccount } from '@/server/accounts/users';
import { perContext, type ServerContext } from '@/server/context';
import { precompiled } from '@/server/db/portable';
import type { Completion } from '@/server/feature';
import { changeParty } from './lifecycle';
import { isFinished, membersOf } from './party-rows';
import { presentIn } from './presence';

async function completeIn(context: ServerContext, partyId: string, userId: string): Promise<void> {
  const change = await changeParty(context, partyId, async (party, trx) => {
    if (party.state !== 'live') return {};
    const done = party.hostId === userId ? ({ hostCompleted: 1 } as const) : ({ guestCompleted: 1 } as const);
    if (!isFinished({ ...party, ...done })) return done;
    // In the order that progress writes lock users. The XP is only ever added, and is outside the daily cap.
    for (const id of membersOf(party).sort()) {
      await trx
        .updateTable('users')
        .set((eb) => ({ xp: eb('xp', '+', PARTY_XP) }))
        .where('id', '=', id)
        .execute();
    }
    return { ...done, state: 'ended' };
  });
  if (change && change.before.state !== change.after.state)
    for (const id of membersOf(change.after)) await announceAccount(context, id);
}

// Asked on every tick of an episode's last minutes.
const unfinishedQuery = perContext(({ db }) =>
  precompiled(
    db
      .selectFrom('parties')
      .select('id')
      .where((eb) => eb.and({ episodeId: '', state: sql.lit('live' as const) }))
      .where((eb) =>
        eb.or([
          eb.and({ hostId: '', hostCompleted: eb.lit(0) }),
          eb.and({ guestId: '', guestCompleted: eb.lit(0) }),
        ]),
      )
      .where('startsAt', '<=', 0),
  ),
);

/** A completion counts for a party when the viewer is in it at the time. */
export async function countCompletion(
  context: ServerContext,
  { userId, episodeId, at }: Completion,
): Promise<void> {
  const parties = await unfinishedQuery(context)(context.db, episodeId, userId, userId, at + JOIN_AHEAD_MS);
  for (const { id } of parties) {
    if ((await presentIn(context, id)).includes(userId)) await completeIn(context, id, userId);
  }
}
