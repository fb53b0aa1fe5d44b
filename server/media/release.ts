import { randomUUID } from 'node:crypto';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import type { ServerContext } from '@/server/context';
import { locked } from '@/server/db/portable';
import { toFlag, type Trx } from '@/server/db/schema';
import type { Publication } from '@/server/feature';
import { enqueue, type Job } from '@/server/jobs/job';
import type { PreparedMedia } from './prepared-media';
import type { EpisodeMediaRow } from './tables';

/** Makes changes to one title's media take turns. False if the title is gone. */
export async function lockTitle(trx: Trx, titleId: string): Promise<boolean> {
  const query = trx.selectFrom('titles').select('id').where('id', '=', titleId);
  return (await locked(trx, query).executeTakeFirst()) !== undefined;
}

/** Creates or updates the episode that released media belongs to, and returns its id. */
export async function saveEpisode(context: ServerContext, trx: Trx, row: EpisodeMediaRow): Promise<string> {
  const { titleId, number, name, audio } = row;
  const { durationSec } = JSON.parse(row.prepared) as PreparedMedia;
  const hasDub = toFlag(audio === 'dub');
  const { id } = await trx
    .insertInto('episodes')
    .values({ id: randomUUID(), titleId, number, name, durationSec, hasDub, releasedAt: context.now() })
    .onConflict((conflict) =>
      conflict.columns(['titleId', 'number']).doUpdateSet({
        name: name ?? undefined,
        // Progress is measured against the sub, which a dub of another length must not change.
        ...(hasDub ? { hasDub } : { durationSec }),
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Releases all of a locked title's media whose time has come, and books the next release. */
export async function releaseDue(context: ServerContext, trx: Trx, titleId: string): Promise<void> {
  const now = context.now();
  const held = await trx
    .selectFrom('episodeMedia')
    .selectAll()
    .where('titleId', '=', titleId)
    .where('heldUntil', 'is not', null)
    .orderBy('number')
    .execute();
  const publications: Publication[] = [];
  for (const audio of ['sub', 'dub'] as const) {
    const episodes: Publication['episodes'] = [];
    for (const row of held.filter((one) => one.audio === audio && Number(one.heldUntil) <= now)) {
      episodes.push({ id: await saveEpisode(context, trx, row), number: row.number });
    }
    if (episodes.length > 0) publications.push({ titleId, audio, episodes });
  }
  await trx
    .updateTable('episodeMedia')
    .set({ heldUntil: null })
    .where('titleId', '=', titleId)
    .where('heldUntil', '<=', now)
    .execute();
  if (publications.some(({ audio }) => audio === 'dub')) {
    await trx.updateTable('titles').set({ hasDub: 1 }).where('id', '=', titleId).execute();
    await markCatalogueChanged(trx);
  }
  for (const publication of publications) {
    for (const feature of context.features) await feature.onPublished?.(context, trx, publication);
  }
  const later = held.map((row) => Number(row.heldUntil)).filter((instant) => instant > now);
  if (later.length > 0) await bookRelease(context, trx, titleId, Math.min(...later));
}

export function bookRelease(context: ServerContext, trx: Trx, titleId: string, runAt: number): Promise<void> {
  return enqueue(context, trx, releaseHeldMedia, titleId, { runAt, key: `${titleId}:${runAt}` });
}

export const releaseHeldMedia: Job<string> = {
  kind: 'release-held-media',
  run: (context, titleId) =>
    context.db.transaction().execute(async (trx) => {
      if (await lockTitle(trx, titleId)) await releaseDue(context, trx, titleId);
    }),
};
