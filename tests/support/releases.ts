import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@/server/context';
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
