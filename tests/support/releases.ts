import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@/server/context';
import { inChunks } from '@/server/db/portable';
import { scheduleFeature } from '@/server/schedule/feature';
import type { Audio } from '@/types/common';

/** Makes episodes playable as publishing does, without media behind them. */
export function publishBare(
  context: ServerContext,
  titleId: string,
  numbers: number[],
  audio: Audio = 'sub',
) {
  return context.db.transaction().execute(async (trx) => {
    const hasDub = audio === 'dub' ? 1 : 0;
    const episodes = await trx
      .insertInto('episodes')
      .values(
        numbers.map((number) => ({
          id: randomUUID(),
          titleId,
          number,
          hasDub,
          durationSec: 1440,
          releasedAt: context.now(),
        })),
      )
      .onConflict((conflict) => conflict.columns(['titleId', 'number']).doUpdateSet({ hasDub }))
      .returning(['id', 'number'])
      .execute();
    await scheduleFeature.onPublished!(context, trx, { titleId, audio, episodes });
  });
}

export async function follow(
  context: ServerContext,
  user: { id: string },
  title: { id: string },
  notify: 0 | 1 = 1,
) {
  await context.db
    .insertInto('libraryEntries')
    .values({ userId: user.id, titleId: title.id, status: 'watching', notify, updatedAt: context.now() })
    .execute();
}

/** Many new users with the title's bell on. Returns their ids, in order. */
export async function addFollowers({ db }: ServerContext, titleId: string, count: number): Promise<string[]> {
  const userIds = Array.from({ length: count }, () => randomUUID()).sort();
  const person = { birthYear: 2000, timezone: 'UTC', createdAt: 0 };
  const entry = { titleId, status: 'watching', notify: 1, updatedAt: 0 } as const;
  await db.transaction().execute(async (trx) => {
    for (const ids of inChunks(userIds)) {
      const users = ids.map((id) => ({ ...person, id, email: id, username: id, usernameKey: id }));
      await trx.insertInto('users').values(users).execute();
      await trx
        .insertInto('libraryEntries')
        .values(ids.map((userId) => ({ ...entry, userId })))
        .execute();
    }
  });
  return userIds;
}
