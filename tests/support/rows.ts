import { randomUUID } from 'node:crypto';
import type { Db } from '@/server/db/schema';
import { orderedPair } from '@/server/relations/reach';

let nextExternalId = 9_000_000;

export function addTitle(db: Db, { genres = ['Action'], ...fields }: Record<string, any> = {}) {
  const externalId = nextExternalId++;
  return db
    .insertInto('titles')
    .values({
      id: randomUUID(),
      externalId,
      name: `Show ${externalId}`,
      status: 'airing',
      genres: JSON.stringify(genres),
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A released episode with no media behind it. */
export function addEpisode(db: Db, titleId: string, fields: Record<string, any> = {}) {
  return db
    .insertInto('episodes')
    .values({
      id: randomUUID(),
      titleId,
      number: 1,
      durationSec: 1440,
      releasedAt: Date.now() - 86_400_000,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function befriend(db: Db, user: { id: string }, other: { id: string }) {
  await db
    .insertInto('friendships')
    .values({
      ...orderedPair(user.id, other.id),
      state: 'accepted',
      requestedBy: user.id,
      createdAt: Date.now(),
    })
    .execute();
}
